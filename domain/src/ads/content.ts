import { z } from 'zod';

import {
  coordinatesSchema,
  createTextSchema,
  formatKhr,
  formatUsd,
  photoUrlSchema,
  reasonSchema,
  toCents,
  toUsd,
  type Coordinates,
  type Currency,
} from '../common';
import { addReasonIssue } from '../errors';
import { adCategorySchema, currencySchema, type AdCategory } from './documents';

export const MIN_AD_TITLE_LENGTH = 5;
export const MAX_AD_TITLE_LENGTH = 80;
export const MAX_AD_DESCRIPTION_LENGTH = 2000;
export const MAX_AD_PHOTO_COUNT = 8;
export const MAX_AD_PRICES: Record<Currency, number> = { USD: 100_000_000, KHR: 400_000_000_000 };

/** A grid of 0.005°, about 550 m. */
const GRID_CELLS_PER_DEGREE = 200;

/** Returns the nearest grid point, so that an ad does not reveal its owner's house. */
export function snapAdPosition({ lat, lng }: Coordinates): Coordinates {
  const snapDegrees = (degrees: number) =>
    Math.round(degrees * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE;
  return { lat: snapDegrees(lat), lng: snapDegrees(lng) };
}

/** Formats dollars or riel. Whole dollars have no decimals: `$1,150`, `$3.50`, `40,000៛`. */
export function formatAdAmount(amount: number, currency: Currency): string {
  return currency === 'KHR' ? formatKhr(amount) : formatUsd(toCents(amount)).replace(/\.00$/, '');
}

export function isAdPriceOptional(category: AdCategory | null): boolean {
  return category === 'jobs';
}

/** Adds an issue at the path `price` unless `price` is valid for `category` and `currency`. */
export function validateAdPrice(
  ad: { category: AdCategory | null; price: number | null; currency: Currency },
  context: z.core.$RefinementCtx,
): void {
  const { category, price, currency } = ad;
  const path = ['price'];
  if (price === null) {
    if (!isAdPriceOptional(category)) addReasonIssue(context, 'required', {}, path);
  } else if (price > MAX_AD_PRICES[currency]) {
    const limit = formatAdAmount(MAX_AD_PRICES[currency], currency);
    addReasonIssue(context, 'number_too_large', { limit }, path);
  } else if (price !== (currency === 'KHR' ? Math.round(price) : toUsd(toCents(price)))) {
    addReasonIssue(context, 'amount_invalid', {}, path);
  }
}

export const adAreaSchema = coordinatesSchema.safeExtend({ areaText: reasonSchema });

/** Everything that an owner enters. */
export const adContentSchema = z
  .object({
    category: adCategorySchema,
    title: createTextSchema(MIN_AD_TITLE_LENGTH, MAX_AD_TITLE_LENGTH),
    description: createTextSchema(0, MAX_AD_DESCRIPTION_LENGTH),
    price: z.number().min(0).nullable(),
    currency: currencySchema,
    photos: z.array(photoUrlSchema).max(MAX_AD_PHOTO_COUNT),
    area: adAreaSchema,
  })
  .superRefine(validateAdPrice);
export type AdContent = z.infer<typeof adContentSchema>;
