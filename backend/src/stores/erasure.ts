import type { Store } from '@super-delivery/domain';
import type { Query } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';
import type { BackendContext } from '../core/context';
import { queryStoreShards } from './indexing/productIndex';
import { prepareStoreWrite } from './storeWrites';

const DELETE_PAGE_SIZE = 500;

/** Closes and suspends the store, if it exists. */
export async function hideStore(context: BackendContext, storeId: string): Promise<void> {
  await context.firestore.runTransaction(async (transaction) => {
    const store = (await transaction.get(getCollection(context, 'stores').doc(storeId))).data();
    if (!store) return;
    const hiddenStore: Store = { ...store, isOpen: false, approvalStatus: 'suspended' };
    const writeStore = await prepareStoreWrite(context, transaction, store, hiddenStore);
    writeStore();
  });
}

async function deleteMatchingDocuments(query: Query): Promise<void> {
  for (;;) {
    const page = await query.select().limit(DELETE_PAGE_SIZE).get();
    const batch = query.firestore.batch();
    for (const document of page.docs) batch.delete(document.ref);
    await batch.commit();
    if (page.size < DELETE_PAGE_SIZE) return;
  }
}

/** Deletes the user's favourites, store and catalogue, except for photos. Idempotent. */
export async function eraseStoreData(context: BackendContext, userId: string): Promise<void> {
  await hideStore(context, userId);
  const favourites = getCollection(context, 'favourites');
  await Promise.all(
    [
      favourites.where('userId', '==', userId),
      favourites.where('storeId', '==', userId),
      getCollection(context, 'products').where('storeId', '==', userId),
      getCollection(context, 'sections').where('storeId', '==', userId),
      queryStoreShards(context, userId),
    ].map(deleteMatchingDocuments),
  );
  await getCollection(context, 'storeContacts').doc(userId).delete();
  await getCollection(context, 'stores').doc(userId).delete();
}
