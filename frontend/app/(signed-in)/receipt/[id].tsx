export { ReceiptScreen as default } from '../../../src/features/orders/ReceiptScreen';
