export { AdDetailScreen as default } from '../../../src/features/ads/AdDetailScreen';
