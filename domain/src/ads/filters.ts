import { z } from 'zod';

import {
  calculateStraightLineMeters,
  coordinatesSchema,
  createTextSchema,
  normalizeSearchText,
  toCents,
  type Currency,
} from '../common';
import { MAX_AD_DESCRIPTION_LENGTH, MAX_AD_PRICES, MAX_AD_TITLE_LENGTH } from './content';
import { adCategorySchema, currencySchema, type Ad } from './documents';

export const AD_RADII_KM = [5, 10, 25] as const;
export type AdRadiusKm = (typeof AD_RADII_KM)[number];

/** Normalization expands some scripts. This bound keeps an ad under Firestore's 40,000 index entries. */
const MAX_SEARCH_TEXT_LENGTH = MAX_AD_TITLE_LENGTH + 1 + MAX_AD_DESCRIPTION_LENGTH;

const priceBoundSchema = z.number().min(0).max(MAX_AD_PRICES.KHR).nullable();

/** A null filter, or an empty `query`, matches every ad. */
export const adFiltersSchema = z.object({
  category: adCategorySchema.nullable(),
  query: createTextSchema(0, MAX_AD_TITLE_LENGTH),
  area: z.object({ center: coordinatesSchema, radiusKm: z.literal(AD_RADII_KM) }).nullable(),
  priceRange: z
    .object({ currency: currencySchema, min: priceBoundSchema, max: priceBoundSchema })
    .nullable(),
});
export type AdFilters = z.infer<typeof adFiltersSchema>;
export type AdPriceRange = NonNullable<AdFilters['priceRange']>;

export const NO_AD_FILTERS: AdFilters = { category: null, query: '', area: null, priceRange: null };

/** Converts dollars or riel to cents without rounding, so that a range in riel stays exact. */
export function convertToExactCents(amount: number, currency: Currency, khrRate: number): number {
  return currency === 'USD' ? toCents(amount) : (amount * 100) / khrRate;
}

/** Returns the inclusive bounds of `range` in cents. */
export function getPriceBoundsCents({ currency, min, max }: AdPriceRange, khrRate: number) {
  return {
    minCents: convertToExactCents(min ?? 0, currency, khrRate),
    maxCents: max === null ? Infinity : convertToExactCents(max, currency, khrRate),
  };
}

export function getSearchTerms(text: string): string[] {
  return normalizeSearchText(text).split(' ').filter(Boolean);
}

export function getAdSearchText({ title, description }: Pick<Ad, 'title' | 'description'>): string {
  const codePoints = Array.from(normalizeSearchText(`${title} ${description}`));
  return codePoints.slice(0, MAX_SEARCH_TEXT_LENGTH).join('');
}

export type FilterableAd = Pick<Ad, 'category' | 'price' | 'currency' | 'lat' | 'lng'> & {
  /** The result of `getAdSearchText`. */
  searchText: string;
};

function isInPriceRange({ price, currency }: FilterableAd, range: AdPriceRange, khrRate: number) {
  if (price === null) return false;
  const { minCents, maxCents } = getPriceBoundsCents(range, khrRate);
  const cents = convertToExactCents(price, currency, khrRate);
  return cents >= minCents && cents <= maxCents;
}

/** Every term of `filters.query` must occur in the title or the description, in any order. */
export function createAdMatcher({ category, query, area, priceRange }: AdFilters, khrRate: number) {
  const terms = getSearchTerms(query);
  return (ad: FilterableAd): boolean =>
    (category === null || ad.category === category) &&
    terms.every((term) => ad.searchText.includes(term)) &&
    (area === null || calculateStraightLineMeters(area.center, ad) <= area.radiusKm * 1000) &&
    (priceRange === null || isInPriceRange(ad, priceRange, khrRate));
}
