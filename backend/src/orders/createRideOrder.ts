import {
  calculateRideFareCents,
  calculateStraightLineMeters,
  type ParsedInput,
} from '@super-delivery/domain';

import type { OrderDraft } from './buildOrder';
import { createOrder, type CreationRequest } from './createOrder';
import { defineOperation } from '../core/operation';

type Ride = Omit<ParsedInput<'createRideOrder'>, keyof CreationRequest>;

export function buildRideDraft({ pickup, dropoff, vehicle }: Ride): OrderDraft {
  return {
    fields: { type: 'ride', pickup, dropoff, vehicle },
    subtotalCents: 0,
    feeCents: calculateRideFareCents(vehicle, calculateStraightLineMeters(pickup, dropoff)),
    receiverPhone: null,
  };
}

export const createRideOrder = defineOperation(
  'createRideOrder',
  'customer',
  (context, input, user) => createOrder(context, user, input, () => buildRideDraft(input)),
);
