import { normalizeSearchText, OperationError } from '@super-delivery/domain';
import { range } from 'es-toolkit';
import { z } from 'zod';

import { createSortKey } from './scanPage';
import type { BackendContext } from '../../core/context';
import { decodeCursor, encodeCursor } from '../../search/cursor';
import { getShardId, readShardsById } from '../indexing/productIndex';

export const SHARD_BATCH_SIZE = 10;

const positionSchema = z.strictObject({ startKey: z.string() });

export interface ShardCandidate {
  key: string;
  storeId: string;
  shardId: string;
}

export interface NameMatch {
  key: string;
  storeId: string;
  /** Null when the store's own name matches. */
  productId: string | null;
}

export function decodeStartKey(cursor: string | null): string {
  return cursor ? decodeCursor(cursor, positionSchema).startKey : '';
}

export function encodeStartKey(startKey: string | null): string | null {
  return startKey === null ? null : encodeCursor({ startKey });
}

export function normalizeQuery(query: string): string {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery !== '') return normalizedQuery;
  throw new OperationError('required', 'query is empty after normalization', { field: 'query' });
}

export function listShardCandidates(
  storeId: string,
  shardCount: number,
  keyPrefix = '',
): ShardCandidate[] {
  return range(shardCount).map((shardIndex) => ({
    key: keyPrefix + createSortKey(shardIndex),
    storeId,
    shardId: getShardId(storeId, shardIndex),
  }));
}

/**
 * Returns the products of `batch` whose name contains `normalizedQuery`. Within a shard, the
 * earliest occurrence and then the shortest name sort first.
 */
export async function readProductMatches(
  context: BackendContext,
  batch: ShardCandidate[],
  normalizedQuery: string,
): Promise<{ matches: NameMatch[]; readCount: number }> {
  const shardIds = batch.map(({ shardId }) => shardId);
  const shards = await readShardsById(context, shardIds);
  const matches = batch.flatMap(({ key, storeId }, index) =>
    (shards[index] ?? [])
      .filter(({ searchText }) => searchText.includes(normalizedQuery))
      .map(({ productId, searchText }) => ({
        key: key + createSortKey(searchText.indexOf(normalizedQuery), searchText.length, productId),
        storeId,
        productId,
      })),
  );
  return { matches, readCount: batch.length };
}
