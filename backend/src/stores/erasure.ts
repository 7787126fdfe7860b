import type { Store } from '@super-delivery/domain';
import type { Query } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';
import type { BackendContext } from '../core/context';
import { deleteQueryResults } from '../core/paging';
import { queryStoreShards } from './indexing/productIndex';
import { prepareStoreWrite } from './storeWrites';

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
    ].map((query: Query) => deleteQueryResults(query)),
  );
  await getCollection(context, 'storeContacts').doc(userId).delete();
  await getCollection(context, 'stores').doc(userId).delete();
}
