import { querySections, swapWithNeighbour } from './ordering';
import { requireOwnData } from './ownership';
import { getCollection } from '../../core/collections';
import { defineOperation } from '../../core/operation';

export const moveSection = defineOperation(
  'moveSection',
  'merchant',
  async (context, { sectionId, direction }, merchant) => {
    await context.firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(getCollection(context, 'sections').doc(sectionId));
      const { storeId } = requireOwnData(snapshot, merchant);
      await swapWithNeighbour(transaction, snapshot, querySections(context, storeId), direction);
    });
    return {};
  },
);
