export { MerchantOrdersScreen as default } from '../../../src/features/merchant/MerchantOrdersScreen';
