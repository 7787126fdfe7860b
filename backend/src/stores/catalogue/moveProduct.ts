import { querySectionProducts, swapWithNeighbour } from './ordering';
import { requireOwnData } from './ownership';
import { getCollection } from '../../core/collections';
import { defineOperation } from '../../core/operation';

export const moveProduct = defineOperation(
  'moveProduct',
  'merchant',
  async (context, { productId, direction }, merchant) => {
    await context.firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(getCollection(context, 'products').doc(productId));
      const { storeId, sectionId } = requireOwnData(snapshot, merchant);
      const siblings = querySectionProducts(context, storeId, sectionId);
      await swapWithNeighbour(transaction, snapshot, siblings, direction);
    });
    return {};
  },
);
