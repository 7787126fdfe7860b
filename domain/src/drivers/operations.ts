import { z } from 'zod';

import {
  convertKhmerDigits,
  coordinatesSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  SECOND_MS,
} from '../common';
import { vehicleSchema } from '../orders/documents';

export const OFFER_TIMEOUT_MS = 30 * SECOND_MS;
export const DISPATCH_RADIUS_METERS = 5000;

/** `1ab 2345` becomes `1AB-2345`. A personalized plate is only upper-cased. */
export const plateSchema = createTextSchema(2, 20).transform((plate) =>
  convertKhmerDigits(plate)
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .replace(/^(\d) ?([A-Z]{1,2})[ .–-]*(\d{4})$/, '$1$2-$3'),
);

export const driverOperations = {
  /** Creates the application, or changes the vehicle, which needs a new approval. */
  saveDriverProfile: {
    input: z.object({ vehicle: vehicleSchema, plate: plateSchema }),
    output: emptySchema,
  },
  goOnline: { input: z.object({ position: coordinatesSchema }), output: emptySchema },
  goOffline: { input: emptySchema, output: emptySchema },
  acceptOffer: { input: z.object({ orderId: idSchema }), output: emptySchema },
  declineOffer: { input: z.object({ orderId: idSchema }), output: emptySchema },
  /** Minutes until the nearest idle driver of each vehicle reaches `pickup`; null without one. */
  getPickupEtas: {
    input: z.object({ pickup: coordinatesSchema }),
    output: z.record(vehicleSchema, z.number().nullable()),
  },
};
