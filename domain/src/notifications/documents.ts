import { z } from 'zod';

import { approvalStatusSchema, timeSchema } from '../common';
import { orderStatusSchema, orderTypeSchema } from '../orders/documents';

const orderFields = { orderId: z.string(), orderType: orderTypeSchema, displayNumber: z.string() };

/** Holds facts and no sentences: the app renders it in the reader's current language. */
export const notificationPayloadSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('order_status'), ...orderFields, status: orderStatusSchema }),
  z.object({
    kind: z.literal('order_event'),
    ...orderFields,
    event: z.enum([
      'driver_assigned',
      'driver_released',
      'item_removed',
      'incoming_parcel',
      'code_locked',
      'job_reassigned',
    ]),
  }),
  z.object({
    kind: z.literal('message'),
    adId: z.string(),
    buyerId: z.string(),
    senderId: z.string(),
    senderName: z.string(),
    preview: z.string(),
  }),
  z.object({ kind: z.literal('approval'), status: approvalStatusSchema }),
  z.object({ kind: z.literal('ad_removed'), adId: z.string() }),
]);
export type NotificationPayload = z.infer<typeof notificationPayloadSchema>;

/** `notifications/{id}`. The owner writes `isRead`; the server writes the rest. */
export const notificationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  payload: notificationPayloadSchema,
  isRead: z.boolean(),
  createdAt: timeSchema,
});
export type Notification = z.infer<typeof notificationSchema>;
