export { ProductScreen as default } from '../../../src/features/catalogue/ProductScreen';
