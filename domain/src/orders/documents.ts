import { z } from 'zod';

import { locationSchema, timeSchema } from '../common';
import { storeCategorySchema } from '../stores/documents';

export const orderTypeSchema = z.enum(['delivery', 'ride', 'express']);
export type OrderType = z.infer<typeof orderTypeSchema>;

export const VEHICLES = ['moto', 'tuk_tuk', 'car'] as const;
export const vehicleSchema = z.enum(VEHICLES);
export type Vehicle = z.infer<typeof vehicleSchema>;

export const PARCEL_SIZES = ['S', 'M', 'L'] as const;
export const parcelSizeSchema = z.enum(PARCEL_SIZES);
export type ParcelSize = z.infer<typeof parcelSizeSchema>;

export const payerSchema = z.enum(['sender', 'receiver']);

export const orderStatusSchema = z.enum([
  'placed',
  'accepted',
  'ready',
  'requested',
  'driver_assigned',
  'arrived',
  'in_progress',
  'picked_up',
  'delivered',
  'completed',
  'rejected',
  'cancelled',
  'no_driver',
]);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

export const MERCHANT_CANCEL_REASONS = ['sold_out', 'too_busy', 'closing', 'other'] as const;

export const cancelReasonSchema = z.enum([
  ...MERCHANT_CANCEL_REASONS,
  'customer_cancelled',
  'merchant_timeout',
  'no_driver',
  'no_show',
  'undeliverable',
  'admin_cancelled',
]);
export type CancelReason = z.infer<typeof cancelReasonSchema>;

export const orderItemSchema = z.object({
  /** Unique within the order: one product can have several lines with different notes. */
  lineId: z.string(),
  productId: z.string(),
  name: z.string(),
  photoUrl: z.string().nullable(),
  qty: z.number(),
  unitPrice: z.number(),
  note: z.string(),
});
export type OrderItem = z.infer<typeof orderItemSchema>;

/** `orders/{id}`, written by the server only. Amounts are USD. */
export const orderSchema = z.object({
  id: z.string(),
  type: orderTypeSchema,
  displayNumber: z.string(),
  status: orderStatusSchema,
  statusHistory: z.array(z.object({ status: orderStatusSchema, at: timeSchema })),
  /** False once `status` is terminal. */
  isActive: z.boolean(),
  customerId: z.string(),
  customerName: z.string(),
  storeId: z.string().nullable(),
  storeName: z.string().nullable(),
  storeCategory: storeCategorySchema.nullable(),
  driverId: z.string().nullable(),
  driver: z.object({ name: z.string(), vehicle: vehicleSchema, plate: z.string() }).nullable(),
  /** The account that owns the receiver's phone number. Express only. */
  receiverId: z.string().nullable(),
  /** The parcel's receiver, or the recipient of a delivery ordered for someone else. */
  receiverName: z.string().nullable(),
  items: z.array(orderItemSchema),
  /** Lines that the merchant removed as sold out. */
  removedItems: z.array(orderItemSchema),
  note: z.string(),
  cardMessage: z.string(),
  pickup: locationSchema,
  dropoff: locationSchema,
  straightLineMeters: z.number(),
  vehicle: vehicleSchema.nullable(),
  parcelSize: parcelSizeSchema.nullable(),
  parcelPhotoUrl: z.string().nullable(),
  payer: payerSchema.nullable(),
  subtotal: z.number(),
  fee: z.number(),
  total: z.number(),
  khrRate: z.number(),
  paymentMethod: z.literal('cash'),
  prepMinutes: z.number().nullable(),
  /** Estimated time of arrival at `dropoff`. */
  etaAt: timeSchema,
  cancelReason: cancelReasonSchema.nullable(),
  cancelNote: z.string(),
  rating: z
    .object({
      storeStars: z.number().nullable(),
      driverStars: z.number().nullable(),
      comment: z.string(),
    })
    .nullable(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});
export type Order = z.infer<typeof orderSchema>;

/** `deliveryCodes/{orderId}`, readable by the sender and the receiver and never by the driver. */
export const deliveryCodeSchema = z.object({
  id: z.string(),
  code: z.string(),
  failedAttemptCount: z.number(),
  readerIds: z.array(z.string()),
});

/** `orderContacts/{orderId}`, unreadable by clients. */
export const orderContactSchema = z.object({ id: z.string(), receiverPhone: z.string() });

/** `dailyTotals/{userId}_{dayStart}`: a driver's or merchant's completed orders on one day. */
export const dailyTotalSchema = z.object({
  id: z.string(),
  userId: z.string(),
  dayStart: timeSchema,
  orderCount: z.number(),
  /** Fees for a driver; subtotals for a merchant. */
  earnedCents: z.number(),
  cashPaidCents: z.number(),
  cashCollectedCents: z.number(),
});
export type DailyTotal = z.infer<typeof dailyTotalSchema>;

export const orderDocuments = {
  orders: orderSchema,
  deliveryCodes: deliveryCodeSchema,
  orderContacts: orderContactSchema,
  dailyTotals: dailyTotalSchema,
};
