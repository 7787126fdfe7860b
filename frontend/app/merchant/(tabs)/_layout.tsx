export { MerchantTabs as default } from '../../../src/features/merchant/MerchantTabs';
