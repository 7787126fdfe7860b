import { z } from 'zod';

import {
  coordinatesSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  noteSchema,
  phoneNumberSchema,
  photoUrlSchema,
  reasonSchema,
  requestIdSchema,
} from '../common';
import { openingHoursSchema, productSchema, storeCategorySchema, storeSchema } from './documents';

export const MAX_SECTION_COUNT = 100;
export const MAX_PRODUCT_COUNT = 5000;
export const MAX_PRICE_USD = 10_000;
export const MAX_DELIVERY_RADIUS_KM = 15;
export const MIN_SEARCH_LENGTH = 2;
export const TOP_RATING_THRESHOLD = 4.5;

const cursorSchema = z.string().max(2000).nullable();
const searchQuerySchema = createTextSchema(MIN_SEARCH_LENGTH, MAX_NAME_LENGTH);
const usdSchema = z.number().min(0).max(MAX_PRICE_USD).multipleOf(0.01);
const directionSchema = z.enum(['up', 'down']);

export const storeOperations = {
  /** Approved stores that deliver to `near`: open first, then nearest first. */
  listStores: {
    input: z.object({
      near: coordinatesSchema,
      category: storeCategorySchema.nullable(),
      filter: z.enum(['all', 'top_rated', 'favourites']),
      cursor: cursorSchema.default(null),
    }),
    output: z.object({ items: z.array(storeSchema), nextCursor: cursorSchema }),
  },
  /**
   * Store names, then product names, that contain `query`, each from the nearest store first.
   * `product` is null for a store name match.
   */
  searchCatalogue: {
    input: z.object({
      query: searchQuerySchema,
      near: coordinatesSchema,
      category: storeCategorySchema.nullable(),
      cursor: cursorSchema.default(null),
    }),
    output: z.object({
      items: z.array(z.object({ store: storeSchema, product: productSchema.nullable() })),
      nextCursor: cursorSchema,
    }),
  },
  /** Products of one store whose name contains `query`. */
  searchStoreProducts: {
    input: z.object({
      storeId: idSchema,
      query: searchQuerySchema,
      cursor: cursorSchema.default(null),
    }),
    output: z.object({ items: z.array(productSchema), nextCursor: cursorSchema }),
  },
  /** Every approved store that the caller favourited, in alphabetical order. */
  listFavouriteStores: {
    input: emptySchema,
    output: z.object({ stores: z.array(storeSchema) }),
  },
  /** Current state of the given products. Deleted products are absent from the output. */
  getProducts: {
    input: z.object({ storeId: idSchema, productIds: z.array(idSchema).min(1).max(100) }),
    output: z.object({ products: z.array(productSchema) }),
  },
  /** A new store is closed and pending. Saving a rejected store makes it pending again. */
  saveStore: {
    input: coordinatesSchema.safeExtend({
      name: nameSchema,
      category: storeCategorySchema,
      photoUrl: photoUrlSchema.nullable(),
      addressText: reasonSchema,
      phone: phoneNumberSchema,
      minOrder: usdSchema,
      deliveryRadiusKm: z.number().min(0.5).max(MAX_DELIVERY_RADIUS_KM),
      openingHours: openingHoursSchema.nullable(),
    }),
    output: emptySchema,
  },
  /** Creates a section when `sectionId` is null, and renames it otherwise. */
  saveSection: {
    input: z.object({
      requestId: requestIdSchema,
      sectionId: idSchema.nullable(),
      name: nameSchema,
    }),
    output: z.object({ sectionId: z.string() }),
  },
  moveSection: {
    input: z.object({ sectionId: idSchema, direction: directionSchema }),
    output: emptySchema,
  },
  /** Deletes a section and its products. */
  deleteSection: { input: z.object({ sectionId: idSchema }), output: emptySchema },
  /** Creates a product when `productId` is null, and updates it otherwise. */
  saveProduct: {
    input: z.object({
      requestId: requestIdSchema,
      productId: idSchema.nullable(),
      sectionId: idSchema,
      name: nameSchema,
      description: noteSchema,
      priceUsd: usdSchema.min(0.01),
      photoUrl: photoUrlSchema.nullable(),
      available: z.boolean(),
    }),
    output: z.object({ productId: z.string() }),
  },
  moveProduct: {
    input: z.object({ productId: idSchema, direction: directionSchema }),
    output: emptySchema,
  },
  deleteProduct: { input: z.object({ productId: idSchema }), output: emptySchema },
};
