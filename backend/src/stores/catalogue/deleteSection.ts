import type { User } from '@super-delivery/domain';
import { uniqBy } from 'es-toolkit';

import { querySectionProducts } from './ordering';
import { requireOwnData } from './ownership';
import { removeProducts } from './productRemoval';
import { getCollection } from '../../core/collections';
import type { BackendContext } from '../../core/context';
import { defineOperation } from '../../core/operation';

const PRODUCT_BATCH_SIZE = 100;

/** The section is deleted only when empty, so a retry completes an interrupted deletion. */
function deleteNextBatch(context: BackendContext, merchant: User, sectionId: string) {
  return context.firestore.runTransaction(async (transaction) => {
    const section = await transaction.get(getCollection(context, 'sections').doc(sectionId));
    if (!section.exists) return { isComplete: true };
    const { storeId } = requireOwnData(section, merchant);
    const query = querySectionProducts(context, storeId, sectionId).orderBy('sort');
    const { docs } = await transaction.get(query.limit(PRODUCT_BATCH_SIZE));
    if (docs.length === 0) {
      transaction.delete(section.ref);
      return { isComplete: true };
    }

    // A transaction releases one reference per photo, so a later batch takes duplicates.
    const products = uniqBy(
      docs.map((document) => document.data()),
      ({ id, photoUrl }) => photoUrl ?? id,
    );
    await removeProducts(context, transaction, merchant, products);
    return { isComplete: false };
  });
}

export const deleteSection = defineOperation(
  'deleteSection',
  'merchant',
  async (context, { sectionId }, merchant) => {
    for (;;) {
      const { isComplete } = await deleteNextBatch(context, merchant, sectionId);
      if (isComplete) return {};
    }
  },
);
