import { readDocuments, requireCatalogueAccess } from './storeReads';
import { defineOperation } from '../../core/operation';

export const getProducts = defineOperation(
  'getProducts',
  'user',
  async (context, { storeId, productIds }, user) => {
    await requireCatalogueAccess(context, storeId, user);
    const products = await readDocuments(context, 'products', productIds);
    return { products: products.filter((product) => product.storeId === storeId) };
  },
);
