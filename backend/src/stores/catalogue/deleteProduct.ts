import { requireOwnData } from './ownership';
import { removeProducts } from './productRemoval';
import { getCollection } from '../../core/collections';
import { defineOperation } from '../../core/operation';

export const deleteProduct = defineOperation(
  'deleteProduct',
  'merchant',
  async (context, { productId }, merchant) => {
    await context.firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(getCollection(context, 'products').doc(productId));
      if (!snapshot.exists) return;
      await removeProducts(context, transaction, merchant, [requireOwnData(snapshot, merchant)]);
    });
    return {};
  },
);
