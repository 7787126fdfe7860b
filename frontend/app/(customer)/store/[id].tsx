export { StoreScreen as default } from '../../../src/features/stores/StoreScreen';
