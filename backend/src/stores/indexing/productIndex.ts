import type { Store } from '@super-delivery/domain';
import { isEqual, sortBy, uniq } from 'es-toolkit';
import type { QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import type { BackendContext } from '../../core/context';
import { createIndexTokens } from '../../search/ngrams';
import { applyNameChange, type NameChange, type NameShard } from './nameShards';
import { addToDirectory } from './storeDirectory';

/** `productNameShards/{storeId}_{shardIndex}`: product names of one store, with their n-grams. */
interface ShardDocument {
  storeId: string;
  shardIndex: number;
  namesJson: string;
  tokens: string[];
}

function getShardCollection({ firestore }: BackendContext) {
  return firestore.collection('productNameShards');
}

export function getShardId(storeId: string, shardIndex: number): string {
  return `${storeId}_${shardIndex}`;
}

export function queryStoreShards(context: BackendContext, storeId: string) {
  return getShardCollection(context).where('storeId', '==', storeId);
}

export function queryShardsWithToken(context: BackendContext, token: string) {
  return getShardCollection(context).where('tokens', 'array-contains', token);
}

export function parseShard(snapshot: QueryDocumentSnapshot): NameShard {
  return JSON.parse(snapshot.get('namesJson') as string) as NameShard;
}

/** Returns every shard of a store, by shard index. MAX_PRODUCT_COUNT bounds the query. */
export async function readNameShards(
  context: BackendContext,
  transaction: Transaction,
  storeId: string,
): Promise<NameShard[]> {
  const query = queryStoreShards(context, storeId).select('shardIndex', 'namesJson');
  const { docs } = await transaction.get(query);
  return sortBy(docs, [(document) => document.get('shardIndex') as number]).map(parseShard);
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
  for (const [shardIndex, shard] of nextShards.entries()) {
    if (isEqual(shard, shards[shardIndex])) continue;
    const document: ShardDocument = {
      storeId: store.id,
      shardIndex,
      namesJson: JSON.stringify(shard),
      tokens: uniq(shard.flatMap(({ searchText }) => createIndexTokens(searchText))),
    };
    transaction.set(getShardCollection(context).doc(getShardId(store.id, shardIndex)), document);
  }
  if (nextShards.length > shards.length) {
    addToDirectory(context, transaction, store, nextShards.length);
  }
}
