export { SectionsScreen as default } from '../../src/features/catalogue/SectionsScreen';
