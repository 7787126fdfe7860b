import { MAX_SECTION_COUNT, OperationError } from '@super-delivery/domain';

import { querySections, readNextSort } from './ordering';
import { requireOwnData, requireOwnStore } from './ownership';
import { getCollection } from '../../core/collections';
import { deriveDocumentId } from '../../core/hashing';
import { defineOperation } from '../../core/operation';

export const saveSection = defineOperation(
  'saveSection',
  'merchant',
  async (context, { requestId, sectionId, name }, merchant) => {
    const id = sectionId ?? deriveDocumentId(merchant.id, requestId);
    const reference = getCollection(context, 'sections').doc(id);

    await context.firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(reference);
      if (sectionId !== null || snapshot.exists) {
        requireOwnData(snapshot, merchant);
        transaction.update(reference, { name });
        return;
      }

      const store = await requireOwnStore(context, transaction, merchant);
      const sections = querySections(context, store.id);
      if ((await transaction.get(sections.count())).data().count >= MAX_SECTION_COUNT) {
        throw new OperationError(
          'section_limit_reached',
          `stores/${store.id} already has ${MAX_SECTION_COUNT} sections`,
          { limit: MAX_SECTION_COUNT },
        );
      }
      const sort = await readNextSort(transaction, sections);
      transaction.create(reference, { id, storeId: store.id, name, sort });
    });
    return { sectionId: id };
  },
);
