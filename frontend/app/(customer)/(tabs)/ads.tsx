export { BrowseAdsScreen as default } from '../../../src/features/ads/BrowseAdsScreen';
