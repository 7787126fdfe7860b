export { CheckoutScreen as default } from '../../src/features/cart/CheckoutScreen';
