export { MyAdsScreen as default } from '../../src/features/ads/MyAdsScreen';
