export { CatalogueScreen as default } from '../../../src/features/catalogue/CatalogueScreen';
