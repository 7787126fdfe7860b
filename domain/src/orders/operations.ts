import { z } from 'zod';

import {
  centsSchema,
  createCodeSchema,
  emptySchema,
  idSchema,
  locationSchema,
  mobileNumberSchema,
  nameSchema,
  noteSchema,
  photoUrlSchema,
  requestIdSchema,
} from '../common';
import { MERCHANT_CANCEL_REASONS, parcelSizeSchema, payerSchema, vehicleSchema } from './documents';
import { PARTY_ACTIONS } from './transitions';

export const MAX_CART_LINE_COUNT = 100;
export const MAX_QUANTITY = 99;
export const MAX_ACTIVE_ORDER_COUNT = 10;
export const MAX_ORDERS_PER_HOUR = 60;
/** Each parcel sends one SMS at pickup, so this is the sender's SMS quota. */
export const MAX_PARCELS_PER_DAY = 100;
export const MAX_CODE_REGENERATIONS_PER_DAY = 20;
export const ORDER_HISTORY_PAGE_SIZE = 20;
export const PREP_MINUTE_OPTIONS = [10, 15, 20, 30, 45] as const;
export const DELIVERY_CODE_LENGTH = 4;
export const MAX_DELIVERY_CODE_ATTEMPT_COUNT = 5;

const creationFields = {
  requestId: requestIdSchema,
  dropoff: locationSchema,
  /** The total that the client displayed. A mismatch is refused with `price_changed`. */
  expectedTotalCents: centsSchema,
};
const creationOutputSchema = z.object({ orderId: z.string() });
const actionFields = { requestId: requestIdSchema, orderId: idSchema };
const starsSchema = z.number().int().min(1).max(5).nullable();

export const receiverSchema = z.object({ name: nameSchema, phone: mobileNumberSchema });

export const orderOperations = {
  createDeliveryOrder: {
    input: z.object({
      ...creationFields,
      storeId: idSchema,
      items: z
        .array(
          z.object({
            productId: idSchema,
            qty: z.number().int().min(1).max(MAX_QUANTITY),
            note: noteSchema,
          }),
        )
        .min(1)
        .max(MAX_CART_LINE_COUNT),
      note: noteSchema,
      receiver: receiverSchema.nullable(),
      cardMessage: noteSchema,
    }),
    output: creationOutputSchema,
  },
  createRideOrder: {
    input: z.object({ ...creationFields, pickup: locationSchema, vehicle: vehicleSchema }),
    output: creationOutputSchema,
  },
  createExpressOrder: {
    input: z.object({
      ...creationFields,
      pickup: locationSchema,
      receiver: receiverSchema,
      parcelSize: parcelSizeSchema,
      parcelPhotoUrl: photoUrlSchema.nullable(),
      payer: payerSchema,
      note: noteSchema,
    }),
    output: creationOutputSchema,
  },
  /** Creates a new order from a ride or parcel that ended in `no_driver`. */
  retryOrder: {
    input: z.object({
      ...actionFields,
      vehicle: vehicleSchema.nullable(),
      expectedTotalCents: centsSchema,
    }),
    output: creationOutputSchema,
  },
  /** The one status action operation, and the only operation that the app queues offline. */
  transitionOrder: {
    input: z.object({
      ...actionFields,
      action: z.enum(PARTY_ACTIONS),
      /** Required for `accept`. */
      prepMinutes: z.number().int().min(1).max(180).optional(),
      /** Required for a merchant's `reject` and `cancel`. */
      reason: z.enum(MERCHANT_CANCEL_REASONS).optional(),
      note: noteSchema.optional(),
    }),
    output: emptySchema,
  },
  /** A wrong code is refused with `delivery_code_incorrect` and `count`, the attempts left. */
  deliverParcel: {
    input: z.object({ ...actionFields, code: createCodeSchema(DELIVERY_CODE_LENGTH) }),
    output: emptySchema,
  },
  regenerateDeliveryCode: { input: z.object(actionFields), output: emptySchema },
  removeOrderItem: {
    input: z.object({ orderId: idSchema, lineId: idSchema }),
    output: emptySchema,
  },
  /** Returns a party's phone number to another party of an active order. */
  getOrderPhone: {
    input: z.object({
      orderId: idSchema,
      party: z.enum(['customer', 'driver', 'store', 'receiver']),
    }),
    output: z.object({ phone: z.string() }),
  },
  rateOrder: {
    input: z.object({
      orderId: idSchema,
      storeStars: starsSchema,
      driverStars: starsSchema,
      comment: noteSchema,
    }),
    output: emptySchema,
  },
};
