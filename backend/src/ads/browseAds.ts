import {
  adSummarySchema,
  createAdMatcher,
  DEFAULT_KHR_RATE,
  isAdVisible,
  type AdSummary,
} from '@super-delivery/domain';

import { buildListingQuery } from './listingQuery';
import { listingSchema } from './listings';
import { selectSearchToken } from './searchTokens';
import { readSettings } from '../core/collections';
import { defineOperation } from '../core/operation';

const TARGET_ITEM_COUNT = 16;
/** The second batch is read only when the first has too few matches. Their sum is the read budget. */
const BATCH_SIZES = [24, 40];

export const browseAds = defineOperation('browseAds', 'customer', async (context, input) => {
  const [searchToken, khrRate] = await Promise.all([
    selectSearchToken(context, input.query),
    input.priceRange ? readSettings(context).then(({ khrRate }) => khrRate) : DEFAULT_KHR_RATE,
  ]);
  const matchesFilters = createAdMatcher(input, khrRate);
  const now = context.clock.now();
  const items: AdSummary[] = [];
  let { cursor } = input;

  for (const batchSize of BATCH_SIZES) {
    const query = buildListingQuery(context, input, { searchToken, khrRate, cursor });
    const { docs } = await query.limit(batchSize).get();
    const listings = docs.map((document) => listingSchema.parse(document.data()));
    items.push(
      ...listings
        .filter((listing) => isAdVisible(listing, now) && matchesFilters(listing))
        .map((listing) => adSummarySchema.parse(listing)),
    );
    cursor = listings[batchSize - 1]?.sortKey ?? null;
    if (cursor === null || items.length >= TARGET_ITEM_COUNT) break;
  }
  return { items, nextCursor: cursor };
});
