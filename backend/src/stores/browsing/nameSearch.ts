import { normalizeSearchText, OperationError } from '@super-delivery/domain';
import { range } from 'es-toolkit';
import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { BackendContext } from '../../core/context';
import { decodeCursor, encodeCursor } from '../../search/cursor';
import { getShardId, parseShard, queryShardsWithToken } from '../indexing/productIndex';
import { createSortKey } from './scanPage';

/** The most values that an `in` filter takes. */
export const SHARD_BATCH_SIZE = 30;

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
 * Reads the shards of `batch` that hold `token`, and returns their products whose name contains
 * `normalizedQuery`. Within a shard, the earliest occurrence and then the shortest name sort first.
 */
export async function readProductMatches(
  context: BackendContext,
  batch: ShardCandidate[],
  normalizedQuery: string,
  token: string,
): Promise<{ matches: NameMatch[]; readCount: number }> {
  if (batch.length === 0) return { matches: [], readCount: 0 };
  const shardIds = batch.map(({ shardId }) => shardId);
  const { docs } = await queryShardsWithToken(context, token)
    .where(FieldPath.documentId(), 'in', shardIds)
    .select('namesJson')
    .get();
  const shardsById = new Map(docs.map((document) => [document.id, parseShard(document)]));

  const matches = batch.flatMap(({ key, storeId, shardId }) =>
    (shardsById.get(shardId) ?? [])
      .filter(({ searchText }) => searchText.includes(normalizedQuery))
      .map(({ productId, searchText }) => ({
        key: key + createSortKey(searchText.indexOf(normalizedQuery), searchText.length, productId),
        storeId,
        productId,
      })),
  );
  return { matches, readCount: Math.max(docs.length, 1) };
}
