import { z } from 'zod';

import { approvalStatusSchema, locationSchema, timeSchema } from '../common';
import { orderTypeSchema, parcelSizeSchema, vehicleSchema } from '../orders/documents';

/** `driverStates/{uid}`. The driver writes the fields of `DriverPosition`; the server the rest. */
export const driverStateSchema = z.object({
  id: z.string(),
  driverId: z.string(),
  vehicle: vehicleSchema,
  plate: z.string(),
  approvalStatus: approvalStatusSchema,
  approvalReason: z.string().nullable(),
  online: z.boolean(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  heading: z.number(),
  /** Time of the GPS fix on the server's clock. */
  updatedAt: timeSchema,
  activeOrderId: z.string().nullable(),
  /** Users who track the current job and may read this document. */
  trackerIds: z.array(z.string()),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  createdAt: timeSchema,
});
export type DriverState = z.infer<typeof driverStateSchema>;

/** `offers/{driverId}`: the one job that a driver can accept now. Amounts are USD. */
export const offerSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  orderType: orderTypeSchema,
  storeName: z.string().nullable(),
  parcelSize: parcelSizeSchema.nullable(),
  pickup: locationSchema,
  dropoff: locationSchema,
  pickupStraightLineMeters: z.number(),
  tripStraightLineMeters: z.number(),
  fee: z.number(),
  cashToPay: z.number(),
  cashToCollect: z.number(),
  khrRate: z.number(),
  expiresAt: timeSchema,
});
export type Offer = z.infer<typeof offerSchema>;

export const driverDocuments = { driverStates: driverStateSchema, offers: offerSchema };
