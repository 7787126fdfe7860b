import { isWithinOpeningHours, TOP_RATING_THRESHOLD, type Store } from '@super-delivery/domain';
import { groupBy, sumBy } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import { z } from 'zod';

import { createSortKey, scanPage } from './scanPage';
import { readFavouriteStoreIds } from './storeReads';
import { getCollection } from '../../core/collections';
import { defineOperation } from '../../core/operation';
import { decodeCursor, encodeCursor } from '../../search/cursor';
import { findDeliveringStores, type NearbyStore } from '../indexing/storeDirectory';

/** 100 per page, less the caller's profile and the two extra queries that a batch can need. */
const READ_BUDGET = 97;
const BATCH_SIZE = 20;
const OPEN_RANK = 0;
const CLOSED_RANK = 1;

/** `listedAt` fixes the time for all pages, so a store that reaches closing time is not repeated. */
const positionSchema = z.object({ startKey: z.string(), listedAt: z.number() });

/** A position in the list, which the store takes if its `isOpen` field meets the condition. */
interface Candidate {
  key: string;
  storeId: string;
  condition: 'switched_on' | 'switched_off' | 'any';
}

function listCandidates(store: NearbyStore, listedAt: number): Candidate[] {
  const storeId = store.id;
  const openKey = createSortKey(OPEN_RANK, store.straightLineMeters, storeId);
  const closedKey = createSortKey(CLOSED_RANK, store.straightLineMeters, storeId);
  if (!isWithinOpeningHours(store.openingHours, listedAt)) {
    return [{ key: closedKey, storeId, condition: 'any' }];
  }
  return [
    { key: openKey, storeId, condition: 'switched_on' },
    { key: closedKey, storeId, condition: 'switched_off' },
  ];
}

/** Firestore evaluates the conditions, so a candidate that fails them costs no read. */
async function readMatches(stores: Query<Store>, batch: Candidate[]) {
  const groups = Object.entries(groupBy(batch, ({ condition }) => condition));
  const results = await Promise.all(
    groups.map(async ([condition, candidates]) => {
      const storeIds = candidates.map(({ storeId }) => storeId);
      const query =
        condition === 'any' ? stores : stores.where('isOpen', '==', condition === 'switched_on');
      const { docs } = await query.where('ownerId', 'in', storeIds).get();
      return candidates.flatMap(({ key, storeId }) =>
        docs
          .filter(({ id }) => id === storeId)
          .map((document) => ({ key, store: document.data() })),
      );
    }),
  );
  return {
    matches: results.flat(),
    readCount: sumBy(results, (matches) => Math.max(matches.length, 1)),
  };
}

export const listStores = defineOperation('listStores', 'user', async (context, input, user) => {
  const { startKey, listedAt } = input.cursor
    ? decodeCursor(input.cursor, positionSchema)
    : { startKey: '', listedAt: context.clock.now() };
  const [directory, favouriteIds] = await Promise.all([
    findDeliveringStores(context, input.near, input.category),
    input.filter === 'favourites' ? readFavouriteStoreIds(context, user.id) : null,
  ]);
  const allStores = getCollection(context, 'stores');
  const stores =
    input.filter === 'top_rated'
      ? allStores.where('ratingAvg', '>=', TOP_RATING_THRESHOLD)
      : allStores;

  const { matches, nextKey } = await scanPage({
    candidates: directory.stores
      .filter(({ id }) => !favouriteIds || favouriteIds.includes(id))
      .flatMap((store) => listCandidates(store, listedAt)),
    startKey,
    batchSize: BATCH_SIZE,
    readBudget: READ_BUDGET - directory.readCount - (favouriteIds?.length ?? 0),
    readBatch: (batch) => readMatches(stores, batch),
  });
  return {
    items: matches.map(({ store }) => store).filter((store) => store.approvalStatus === 'approved'),
    nextCursor: nextKey === null ? null : encodeCursor({ startKey: nextKey, listedAt }),
  };
});
