export { PostAdScreen as default } from '../../src/features/ads/PostAdScreen';
