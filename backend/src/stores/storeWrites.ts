import type { Store } from '@super-delivery/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';
import type { BackendContext } from '../core/context';
import { writeDigests } from './indexing/nameDigests';
import { getShardId, readNameShards } from './indexing/productIndex';
import { addToDirectory, removeFromDirectory } from './indexing/storeDirectory';

/**
 * Returns a function that writes `nextStore` and keeps it in the shared indexes only while it is
 * approved: call it after the transaction's last read, which must include `previousStore`.
 */
export async function prepareStoreWrite(
  context: BackendContext,
  transaction: Transaction,
  previousStore: Store | undefined,
  nextStore: Store,
): Promise<() => void> {
  const shards = await readNameShards(context, transaction, nextStore.id);
  const wasListed = previousStore?.approvalStatus === 'approved';
  const isListed = nextStore.approvalStatus === 'approved';
  return () => {
    transaction.set(getCollection(context, 'stores').doc(nextStore.id), nextStore, { merge: true });
    if (wasListed) removeFromDirectory(context, transaction, previousStore);
    if (isListed) addToDirectory(context, transaction, nextStore, shards.length);
    if (isListed === wasListed) return;
    const changes = shards.map((shard, shardIndex) => ({
      shardId: getShardId(nextStore.id, shardIndex),
      shard: isListed ? shard : null,
    }));
    writeDigests(context, transaction, changes);
  };
}
