export { StoreSettingsScreen as default } from '../../src/features/merchant/store/StoreSettingsScreen';
