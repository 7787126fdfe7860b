import { DAY_MS, SECOND_MS } from '@super-delivery/domain';
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import { sortBy, throttle } from 'es-toolkit';
import { z } from 'zod';

import type { Unsubscribe } from './backendClient';
import { getCachedDataSchema } from './queryKeys';
import { readUserValue, writeUserValue } from './userStorage';

const CACHE_NAME = 'queries';
const MAX_AGE_MS = 14 * DAY_MS;
const WRITE_INTERVAL_MS = SECOND_MS;
/** A UTF-16 code unit is at most 3 bytes of UTF-8, so the entry stays under Android's 2 MB. */
export const MAX_CACHE_LENGTH = 600_000;

const entrySchema = z.object({
  queryKey: z.array(z.unknown()),
  data: z.unknown(),
  updatedAt: z.number(),
});
type CacheEntry = z.infer<typeof entrySchema>;

function toCacheEntry({ queryKey, state }: Query): CacheEntry {
  const entry = { queryKey: [...queryKey], data: state.data, updatedAt: state.dataUpdatedAt };
  if (queryKey[0] !== 'operationPages' && queryKey[0] !== 'documentPages') return entry;
  // A restored list refetches each of its pages, so only the first is kept.
  const { pages, pageParams } = state.data as InfiniteData<unknown>;
  return { ...entry, data: { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } };
}

/** Selects the entries that fit: those on screen first, then the most recently updated. */
function selectCacheEntries(queryClient: QueryClient): CacheEntry[] {
  const queries = sortBy(
    queryClient.getQueryCache().findAll({ predicate: (query) => query.state.data !== undefined }),
    [(query) => (query.getObserversCount() > 0 ? 0 : 1), (query) => -query.state.dataUpdatedAt],
  );
  const entries: CacheEntry[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const entry of queries.map(toCacheEntry)) {
    const { length } = JSON.stringify(entry);
    if (length >= remainingLength) continue;
    entries.push(entry);
    remainingLength -= length + 1;
  }
  return entries;
}

/** Fills `queryClient` from the open user's storage, discarding expired and corrupt entries. */
export function restoreQueries(queryClient: QueryClient): void {
  for (const { queryKey, data, updatedAt } of readUserValue(CACHE_NAME, z.array(entrySchema)) ??
    []) {
    const result = getCachedDataSchema(queryKey).safeParse(data);
    if (result.success && Date.now() - updatedAt < MAX_AGE_MS) {
      queryClient.setQueryData(queryKey, result.data, { updatedAt });
    }
  }
}

export function persistQueries(queryClient: QueryClient, uid: string): Unsubscribe {
  const writeCache = throttle(
    () => void writeUserValue(uid, CACHE_NAME, selectCacheEntries(queryClient)),
    WRITE_INTERVAL_MS,
    { edges: ['trailing'] },
  );
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated' || type === 'removed') writeCache();
  });
  return () => {
    unsubscribe();
    writeCache.flush();
  };
}
