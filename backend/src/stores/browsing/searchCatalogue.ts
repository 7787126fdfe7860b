import { compact, keyBy, partition } from 'es-toolkit';

import {
  decodeStartKey,
  encodeStartKey,
  listShardCandidates,
  normalizeQuery,
  readProductMatches,
  SHARD_BATCH_SIZE,
  type NameMatch,
  type ShardCandidate,
} from './nameSearch';
import { createSortKey, PAGE_SIZE, scanPage } from './scanPage';
import { readDocuments } from './storeReads';
import type { BackendContext } from '../../core/context';
import { defineOperation } from '../../core/operation';
import { findMatchingShardIds } from '../indexing/nameDigests';
import { findDeliveringStores, type NearbyStore } from '../indexing/storeDirectory';

/** 150 per page, less the caller's profile and the store and product of each result. */
const READ_BUDGET = 150 - 1 - 2 * PAGE_SIZE;
const STORE_NAME_RANK = 0;
const PRODUCT_NAME_RANK = 1;

function listStoreNameMatches(stores: NearbyStore[], normalizedQuery: string): NameMatch[] {
  return stores
    .filter(({ searchText }) => searchText.includes(normalizedQuery))
    .map(({ id, straightLineMeters }) => ({
      key: createSortKey(STORE_NAME_RANK, straightLineMeters, id),
      storeId: id,
      productId: null,
    }));
}

async function findMatchingShards(
  context: BackendContext,
  stores: NearbyStore[],
  normalizedQuery: string,
): Promise<{ shards: ShardCandidate[]; readCount: number }> {
  const shards = stores.flatMap(({ id, productShardCount, straightLineMeters }) => {
    const keyPrefix = createSortKey(PRODUCT_NAME_RANK, straightLineMeters, id);
    return listShardCandidates(id, productShardCount, keyPrefix);
  });
  const allIds = shards.map(({ shardId }) => shardId);
  const { shardIds, readCount } = await findMatchingShardIds(context, allIds, normalizedQuery);
  return { shards: shards.filter(({ shardId }) => shardIds.has(shardId)), readCount };
}

/** Drops a match whose store was unlisted, or whose product was deleted, during the search. */
async function readItems(context: BackendContext, matches: NameMatch[]) {
  const storeIds = matches.map(({ storeId }) => storeId);
  const productIds = compact(matches.map(({ productId }) => productId));
  const [stores, products] = await Promise.all([
    readDocuments(context, 'stores', storeIds),
    readDocuments(context, 'products', productIds),
  ]);
  const storesById = keyBy(stores, ({ id }) => id);
  const productsById = keyBy(products, ({ id }) => id);
  return matches.flatMap(({ storeId, productId }) => {
    const store = storesById[storeId];
    const product = productId === null ? null : productsById[productId];
    return store?.approvalStatus === 'approved' && product !== undefined ? { store, product } : [];
  });
}

export const searchCatalogue = defineOperation(
  'searchCatalogue',
  'user',
  async (context, input) => {
    const normalizedQuery = normalizeQuery(input.query);
    const startKey = decodeStartKey(input.cursor);
    const directory = await findDeliveringStores(context, input.near, input.category);
    const digestMatches = await findMatchingShards(context, directory.stores, normalizedQuery);

    const { matches, nextKey } = await scanPage<NameMatch | ShardCandidate, NameMatch>({
      candidates: [
        ...listStoreNameMatches(directory.stores, normalizedQuery),
        ...digestMatches.shards,
      ],
      startKey,
      batchSize: SHARD_BATCH_SIZE,
      readBudget: READ_BUDGET - directory.readCount - digestMatches.readCount,
      async readBatch(batch) {
        const [shards, storeMatches] = partition(batch, (candidate) => 'shardId' in candidate);
        const products = await readProductMatches(context, shards, normalizedQuery);
        return { matches: [...storeMatches, ...products.matches], readCount: products.readCount };
      },
    });
    return { items: await readItems(context, matches), nextCursor: encodeStartKey(nextKey) };
  },
);
