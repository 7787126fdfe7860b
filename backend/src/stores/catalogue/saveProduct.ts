import { MAX_PRODUCT_COUNT, OperationError } from '@super-delivery/domain';
import { compact } from 'es-toolkit';

import { querySectionProducts, readNextSort } from './ordering';
import { requireOwnData, requireOwnStore } from './ownership';
import { getCollection } from '../../core/collections';
import { deriveDocumentId } from '../../core/hashing';
import { defineOperation } from '../../core/operation';
import { preparePhotoChange } from '../../photos/references';
import { readNameShards, writeNameChange } from '../indexing/productIndex';

export const saveProduct = defineOperation(
  'saveProduct',
  'merchant',
  async (context, { requestId, productId, ...details }, merchant) => {
    const id = productId ?? deriveDocumentId(merchant.id, requestId);
    const reference = getCollection(context, 'products').doc(id);
    const sectionReference = getCollection(context, 'sections').doc(details.sectionId);

    await context.firestore.runTransaction(async (transaction) => {
      const store = await requireOwnStore(context, transaction, merchant);
      const section = requireOwnData(await transaction.get(sectionReference), merchant);
      const snapshot = await transaction.get(reference);
      const isNew = productId === null && !snapshot.exists;
      const previous = isNew ? null : requireOwnData(snapshot, merchant);

      const shards = await readNameShards(context, transaction, store.id);
      if (isNew && shards.flat().length >= MAX_PRODUCT_COUNT) {
        throw new OperationError(
          'product_limit_reached',
          `stores/${store.id} already has ${MAX_PRODUCT_COUNT} products`,
          { limit: MAX_PRODUCT_COUNT },
        );
      }
      const sort =
        previous?.sectionId === section.id
          ? previous.sort
          : await readNextSort(transaction, querySectionProducts(context, store.id, section.id));
      const writePhotos = await preparePhotoChange(context, transaction, {
        ownerId: merchant.id,
        previousUrls: compact([previous?.photoUrl]),
        nextUrls: compact([details.photoUrl]),
      });

      const product = { id, storeId: store.id, sort, ...details };
      transaction.set(reference, product);
      writePhotos();
      if (product.name !== previous?.name) {
        writeNameChange(context, transaction, store, shards, { savedProducts: [product] });
      }
    });
    return { productId: id };
  },
);
