import type { Feature } from '../core/feature';
import { getProducts } from './browsing/getProducts';
import { listFavouriteStores } from './browsing/listFavouriteStores';
import { listStores } from './browsing/listStores';
import { searchCatalogue } from './browsing/searchCatalogue';
import { searchStoreProducts } from './browsing/searchStoreProducts';
import { deleteProduct } from './catalogue/deleteProduct';
import { deleteSection } from './catalogue/deleteSection';
import { moveProduct } from './catalogue/moveProduct';
import { moveSection } from './catalogue/moveSection';
import { saveProduct } from './catalogue/saveProduct';
import { saveSection } from './catalogue/saveSection';
import { saveStore } from './saveStore';

export const storesFeature: Feature = {
  operations: [
    listStores,
    searchCatalogue,
    searchStoreProducts,
    listFavouriteStores,
    getProducts,
    saveStore,
    saveSection,
    moveSection,
    deleteSection,
    saveProduct,
    moveProduct,
    deleteProduct,
  ],
};
