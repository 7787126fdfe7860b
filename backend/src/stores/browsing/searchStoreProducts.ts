import { compact } from 'es-toolkit';

import {
  decodeStartKey,
  encodeStartKey,
  listShardCandidates,
  normalizeQuery,
  readProductMatches,
  SHARD_BATCH_SIZE,
} from './nameSearch';
import { PAGE_SIZE, scanPage } from './scanPage';
import { readDocuments, requireCatalogueAccess } from './storeReads';
import { defineOperation } from '../../core/operation';
import { queryStoreShards } from '../indexing/productIndex';

/** 150 per page, less the caller's profile, the store, the shard count and the results. */
const READ_BUDGET = 150 - 3 - PAGE_SIZE;

export const searchStoreProducts = defineOperation(
  'searchStoreProducts',
  'user',
  async (context, { storeId, query, cursor }, user) => {
    const normalizedQuery = normalizeQuery(query);
    const startKey = decodeStartKey(cursor);
    await requireCatalogueAccess(context, storeId, user);
    const shards = await queryStoreShards(context, storeId).count().get();

    const { matches, nextKey } = await scanPage({
      candidates: listShardCandidates(storeId, shards.data().count),
      startKey,
      batchSize: SHARD_BATCH_SIZE,
      readBudget: READ_BUDGET,
      readBatch: (batch) => readProductMatches(context, batch, normalizedQuery),
    });
    const productIds = compact(matches.map(({ productId }) => productId));
    return {
      items: await readDocuments(context, 'products', productIds),
      nextCursor: encodeStartKey(nextKey),
    };
  },
);
