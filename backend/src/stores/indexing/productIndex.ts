import type { Store } from '@super-delivery/domain';
import { isEqual, sortBy } from 'es-toolkit';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { writeDigests } from './nameDigests';
import { applyNameChange, type NameChange, type NameShard } from './nameShards';
import { addToDirectory } from './storeDirectory';
import type { BackendContext } from '../../core/context';

/** `productNameShards/{storeId}_{shardIndex}`: product IDs and normalized names of one store. */
interface ShardDocument {
  storeId: string;
  shardIndex: number;
  names: NameShard;
}

function getShardCollection({ firestore }: BackendContext) {
  return firestore.collection('productNameShards');
}

function getNames(snapshot: DocumentSnapshot): NameShard {
  return (snapshot.data() as ShardDocument | undefined)?.names ?? [];
}

export function getShardId(storeId: string, shardIndex: number): string {
  return `${storeId}_${shardIndex}`;
}

export function queryStoreShards(context: BackendContext, storeId: string) {
  return getShardCollection(context).where('storeId', '==', storeId);
}

/** Returns the shards in the order of `shardIds`. A missing shard is empty. */
export async function readShardsById(
  context: BackendContext,
  shardIds: string[],
): Promise<NameShard[]> {
  if (shardIds.length === 0) return [];
  const references = shardIds.map((shardId) => getShardCollection(context).doc(shardId));
  return (await context.firestore.getAll(...references)).map(getNames);
}

/** Returns every shard of a store, by shard index. MAX_PRODUCT_COUNT bounds the query. */
export async function readNameShards(
  context: BackendContext,
  transaction: Transaction,
  storeId: string,
): Promise<NameShard[]> {
  const { docs } = await transaction.get(queryStoreShards(context, storeId));
  return sortBy(docs, [(document) => document.get('shardIndex') as number]).map(getNames);
}

/** Writes the shards that `change` modifies. `shards` must have been read in `transaction`. */
export function writeNameChange(
  context: BackendContext,
  transaction: Transaction,
  store: Store,
  shards: NameShard[],
  change: NameChange,
): void {
  const nextShards = applyNameChange(shards, change);
  const changes = nextShards
    .map((shard, shardIndex) => ({ shardId: getShardId(store.id, shardIndex), shardIndex, shard }))
    .filter(({ shard, shardIndex }) => !isEqual(shard, shards[shardIndex]));

  for (const { shardId, shardIndex, shard } of changes) {
    const document: ShardDocument = { storeId: store.id, shardIndex, names: shard };
    transaction.set(getShardCollection(context).doc(shardId), document);
  }
  if (store.approvalStatus !== 'approved') return;
  writeDigests(context, transaction, changes);
  if (nextShards.length > shards.length) {
    addToDirectory(context, transaction, store, nextShards.length);
  }
}
