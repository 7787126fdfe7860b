import {
  CAMBODIA_BOUNDS,
  DEFAULT_KHR_RATE,
  getPriceBoundsCents,
  toRadians,
  type AdFilters,
} from '@super-delivery/domain';
import type { Query } from 'firebase-admin/firestore';

import { getListings, listingSchema, UNPRICED_CENTS } from './listings';
import type { BackendContext } from '../core/context';

/** Slightly under the true 111.19, so that the box contains the whole circle. */
const KILOMETERS_PER_DEGREE = 111;
/** Greater than every `sortKey`, which starts with a digit. */
const FIRST_PAGE_CURSOR = '~';

function getBoundingBox(area: AdFilters['area']): typeof CAMBODIA_BOUNDS {
  if (!area) return CAMBODIA_BOUNDS;
  const { lat, lng } = area.center;
  const latDelta = area.radiusKm / KILOMETERS_PER_DEGREE;
  const lngDelta = latDelta / Math.cos(toRadians(lat));
  return {
    south: lat - latDelta,
    north: lat + latDelta,
    west: lng - lngDelta,
    east: lng + lngDelta,
  };
}

/** Widens the range by the ratio of `khrRate` to the rate at which riel prices are indexed. */
function getIndexedPriceBounds(priceRange: AdFilters['priceRange'], khrRate: number) {
  if (!priceRange) return { minCents: UNPRICED_CENTS, maxCents: Infinity };
  const { minCents, maxCents } = getPriceBoundsCents(priceRange, khrRate);
  const rateRatio = khrRate / DEFAULT_KHR_RATE;
  return {
    minCents: Math.floor(minCents * Math.min(1, rateRatio)),
    maxCents: Math.ceil(maxCents * Math.max(1, rateRatio)),
  };
}

/**
 * Returns a query, newest first, for a superset of the listings after `cursor` that match `filters`.
 * Firestore evaluates the ranges in the index and bills one read per 1,000 entries that it scans.
 * Every range is always present, so that four composite indexes serve all mixes of filters.
 */
export function buildListingQuery(
  context: BackendContext,
  filters: AdFilters,
  parameters: { searchToken: string | null; khrRate: number; cursor: string | null },
): Query {
  const { south, north, west, east } = getBoundingBox(filters.area);
  const { minCents, maxCents } = getIndexedPriceBounds(filters.priceRange, parameters.khrRate);
  let query: Query = getListings(context);
  if (filters.category) query = query.where('category', '==', filters.category);
  if (parameters.searchToken) {
    query = query.where('searchTokens', 'array-contains', parameters.searchToken);
  }
  return query
    .where('sortKey', '<', parameters.cursor ?? FIRST_PAGE_CURSOR)
    .where('indexedPriceCents', '>=', minCents)
    .where('indexedPriceCents', '<=', maxCents)
    .where('lat', '>=', south)
    .where('lat', '<=', north)
    .where('lng', '>=', west)
    .where('lng', '<=', east)
    .orderBy('sortKey', 'desc')
    .select(...Object.keys(listingSchema.shape));
}
