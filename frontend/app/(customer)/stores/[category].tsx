export { StoreListScreen as default } from '../../../src/features/stores/StoreListScreen';
