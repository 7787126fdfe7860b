import {
  adSummarySchema,
  convertToExactCents,
  DEFAULT_KHR_RATE,
  getAdSearchText,
  SOLD_AD_WINDOW_MS,
  summarizeAd,
  type Ad,
} from '@super-delivery/domain';
import { uniq } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';

import { getCollection } from '../core/collections';
import type { BackendContext } from '../core/context';
import { deleteQueryResults } from '../core/paging';
import { createIndexTokens } from '../search/ngrams';

/** The `indexedPriceCents` of an ad without a price, which is below every price range. */
export const UNPRICED_CENTS = -1;
const TIME_DIGIT_COUNT = 15;

/**
 * `adListings/{adId}`, unreadable by clients: what browsing needs to find, verify and show an ad.
 * The stored document also has `searchTokens`, which only queries use.
 */
export const listingSchema = adSummarySchema.extend({
  /** Unique and ordered by `createdAt`, so that it is also the page cursor. */
  sortKey: z.string(),
  searchText: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** At `DEFAULT_KHR_RATE`, so that a change of the rate rewrites no listing. */
  indexedPriceCents: z.number(),
});
export type Listing = z.infer<typeof listingSchema>;

/** A transaction or a write batch. */
interface DocumentWriter {
  set<Data extends object>(reference: DocumentReference<Data>, data: Data): unknown;
  delete(reference: DocumentReference): unknown;
}

export function getListings({ firestore }: BackendContext) {
  return firestore.collection('adListings');
}

function createListing(ad: Ad): Listing {
  return {
    ...summarizeAd(ad),
    sortKey: `${String(ad.createdAt).padStart(TIME_DIGIT_COUNT, '0')}_${ad.id}`,
    searchText: getAdSearchText(ad),
    lat: ad.lat,
    lng: ad.lng,
    indexedPriceCents:
      ad.price === null
        ? UNPRICED_CENTS
        : convertToExactCents(ad.price, ad.currency, DEFAULT_KHR_RATE),
  };
}

/** Writes `ad` and its listing atomically. Every change of an ad goes through this function. */
export function writeAd(context: BackendContext, writer: DocumentWriter, ad: Ad): void {
  const listingReference = getListings(context).doc(ad.id);
  writer.set(getCollection(context, 'ads').doc(ad.id), ad);
  if (ad.state === 'removed') {
    writer.delete(listingReference);
    return;
  }
  const listing = createListing(ad);
  const searchTokens = uniq(listing.searchText.split(' ').flatMap(createIndexTokens));
  writer.set(listingReference, { ...listing, searchTokens });
}

/** Keeps expired sold ads from using the read budget of `browseAds`, which also checks the window. */
export function deleteExpiredListings(context: BackendContext): Promise<void> {
  const cutoffTime = context.clock.now() - SOLD_AD_WINDOW_MS;
  return deleteQueryResults(getListings(context).where('soldAt', '<=', cutoffTime));
}
