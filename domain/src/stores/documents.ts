import { z } from 'zod';

import { approvalStatusSchema, timeSchema } from '../common';

export const STORE_CATEGORIES = ['food', 'flowers', 'groceries', 'shop'] as const;
export const storeCategorySchema = z.enum(STORE_CATEGORIES);
export type StoreCategory = z.infer<typeof storeCategorySchema>;

const minuteOfDaySchema = z.number().int().min(0).max(1439);

/** Daily hours in minutes after Phnom Penh midnight. `closesAt < opensAt` spans midnight. */
export const openingHoursSchema = z.object({
  opensAt: minuteOfDaySchema,
  closesAt: minuteOfDaySchema,
});
export type OpeningHours = z.infer<typeof openingHoursSchema>;

/** `stores/{ownerId}`: a merchant has one store, under the merchant's uid. */
export const storeSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  category: storeCategorySchema,
  name: z.string(),
  photoUrl: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  addressText: z.string(),
  isOpen: z.boolean(),
  openingHours: openingHoursSchema.nullable(),
  minOrder: z.number(),
  deliveryRadiusKm: z.number(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  approvalStatus: approvalStatusSchema,
  approvalReason: z.string().nullable(),
  createdAt: timeSchema,
});
export type Store = z.infer<typeof storeSchema>;

/** `storeContacts/{storeId}`, readable by the owner only. */
export const storeContactSchema = z.object({ id: z.string(), phone: z.string() });

export const sectionSchema = z.object({
  id: z.string(),
  storeId: z.string(),
  name: z.string(),
  sort: z.number(),
});
export type Section = z.infer<typeof sectionSchema>;

export const productSchema = z.object({
  id: z.string(),
  storeId: z.string(),
  sectionId: z.string(),
  name: z.string(),
  description: z.string(),
  priceUsd: z.number(),
  photoUrl: z.string().nullable(),
  available: z.boolean(),
  sort: z.number(),
});
export type Product = z.infer<typeof productSchema>;

/** `favourites/{userId}_{storeId}`, written by the owner. */
export const favouriteSchema = z.object({
  id: z.string(),
  userId: z.string(),
  storeId: z.string(),
  createdAt: timeSchema,
});

export const storeDocuments = {
  stores: storeSchema,
  storeContacts: storeContactSchema,
  sections: sectionSchema,
  products: productSchema,
  favourites: favouriteSchema,
};
