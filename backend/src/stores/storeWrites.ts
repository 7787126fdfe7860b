import type { Store } from '@super-delivery/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';
import type { BackendContext } from '../core/context';
import { queryStoreShards } from './indexing/productIndex';
import { addToDirectory, removeFromDirectory } from './indexing/storeDirectory';

/**
 * Returns a function that writes `nextStore` and its directory entry: call it after the
 * transaction's last read. `previousStore` must have been read in `transaction`.
 */
export async function prepareStoreWrite(
  context: BackendContext,
  transaction: Transaction,
  previousStore: Store | undefined,
  nextStore: Store,
): Promise<() => void> {
  const shards = await transaction.get(queryStoreShards(context, nextStore.id).count());
  return () => {
    transaction.set(getCollection(context, 'stores').doc(nextStore.id), nextStore, { merge: true });
    if (previousStore) removeFromDirectory(context, transaction, previousStore);
    addToDirectory(context, transaction, nextStore, shards.data().count);
  };
}
