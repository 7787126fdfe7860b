import { z } from 'zod';

import { CURRENCIES, timeSchema } from '../common';

export const AD_CATEGORIES = [
  'items',
  'cars',
  'property',
  'clothes',
  'furniture',
  'appliances',
  'jobs',
  'services',
] as const;
export const adCategorySchema = z.enum(AD_CATEGORIES);
export type AdCategory = z.infer<typeof adCategorySchema>;

export const AD_STATES = ['active', 'sold', 'removed'] as const;
export const adStateSchema = z.enum(AD_STATES);
export type AdState = z.infer<typeof adStateSchema>;

export const currencySchema = z.enum(CURRENCIES);

/** `ads/{id}`, written only by the server. `price` is in dollars or riel, as `currency` says. */
export const adSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  category: adCategorySchema,
  title: z.string(),
  description: z.string(),
  price: z.number().nullable(),
  currency: currencySchema,
  photos: z.array(z.string()),
  lat: z.number(),
  lng: z.number(),
  areaText: z.string(),
  state: adStateSchema,
  soldAt: timeSchema.nullable(),
  removedBy: z.enum(['owner', 'admin']).nullable(),
  createdAt: timeSchema,
});
export type Ad = z.infer<typeof adSchema>;

/** The fields that a card in a grid shows. */
export const adSummarySchema = adSchema
  .pick({
    id: true,
    category: true,
    title: true,
    price: true,
    currency: true,
    areaText: true,
    state: true,
    soldAt: true,
    createdAt: true,
  })
  .extend({ photoUrl: z.string().nullable() });
export type AdSummary = z.infer<typeof adSummarySchema>;

export function summarizeAd(ad: Ad): AdSummary {
  return adSummarySchema.parse({ ...ad, photoUrl: ad.photos[0] ?? null });
}

/** `threads/{adId}_{buyerId}`. Each participant writes only their own read marker and count. */
export const threadSchema = z.object({
  id: z.string(),
  adId: z.string(),
  /** A copy, which keeps the thread readable after the ad is hidden. */
  ad: adSummarySchema,
  buyerId: z.string(),
  sellerId: z.string(),
  participantIds: z.array(z.string()),
  buyerName: z.string(),
  sellerName: z.string(),
  lastMessagePreview: z.string(),
  lastSenderId: z.string(),
  lastMessageAt: timeSchema,
  /** `sentAt` of the last message that the participant has seen. */
  buyerReadAt: timeSchema,
  sellerReadAt: timeSchema,
  buyerUnreadCount: z.number(),
  sellerUnreadCount: z.number(),
});
export type Thread = z.infer<typeof threadSchema>;

/** `messages/{id}`, written only by the server. `sentAt` strictly increases within a thread. */
export const messageSchema = z.object({
  id: z.string(),
  adId: z.string(),
  buyerId: z.string(),
  sellerId: z.string(),
  senderId: z.string(),
  requestId: z.string(),
  text: z.string(),
  sentAt: timeSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** `blocks/{userId}_{blockedUserId}`, readable only by `userId`. */
export const blockSchema = z.object({
  id: z.string(),
  userId: z.string(),
  blockedUserId: z.string(),
  blockedUserName: z.string(),
  createdAt: timeSchema,
});
export type Block = z.infer<typeof blockSchema>;

export const adDocuments = {
  ads: adSchema,
  threads: threadSchema,
  messages: messageSchema,
  blocks: blockSchema,
};
