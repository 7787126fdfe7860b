export { StoreSearchScreen as default } from '../../../src/features/search/StoreSearchScreen';
