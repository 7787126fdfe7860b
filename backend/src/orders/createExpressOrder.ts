import {
  calculateExpressFeeCents,
  calculateStraightLineMeters,
  DAY_MS,
  MAX_PARCELS_PER_DAY,
  type ParsedInput,
} from '@super-delivery/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { OrderDraft } from './buildOrder';
import { createOrder, type CreationRequest } from './createOrder';
import { getCollection } from '../core/collections';
import type { BackendContext } from '../core/context';
import { defineOperation } from '../core/operation';
import { checkQuota, type Quota } from '../core/quota';
import { preparePhotoChange } from '../photos/references';

type Parcel = Omit<ParsedInput<'createExpressOrder'>, keyof CreationRequest>;

const PARCEL_QUOTA: Quota = { name: 'parcels', limit: MAX_PARCELS_PER_DAY, windowMs: DAY_MS };

/** Only a customer account has the screens that track a parcel. */
async function findCustomerId(context: BackendContext, phone: string): Promise<string | null> {
  const { docs } = await getCollection(context, 'users')
    .where('phone', '==', phone)
    .where('role', '==', 'customer')
    .where('deletionRequestedAt', '==', null)
    .limit(1)
    .get();
  return docs[0]?.id ?? null;
}

export async function prepareExpressDraft(
  context: BackendContext,
  transaction: Transaction,
  senderId: string,
  parcel: Parcel,
): Promise<OrderDraft> {
  const { pickup, dropoff, receiver, parcelSize, parcelPhotoUrl, payer, note } = parcel;
  const [receiverId, recordUse] = await Promise.all([
    findCustomerId(context, receiver.phone),
    checkQuota(context, transaction, PARCEL_QUOTA, senderId),
  ]);
  return {
    fields: {
      type: 'express',
      pickup,
      dropoff,
      receiverId: receiverId === senderId ? null : receiverId,
      receiverName: receiver.name,
      parcelSize,
      parcelPhotoUrl,
      payer,
      note,
    },
    subtotalCents: 0,
    feeCents: calculateExpressFeeCents(parcelSize, calculateStraightLineMeters(pickup, dropoff)),
    receiverPhone: receiver.phone,
    writes: [recordUse],
  };
}

export const createExpressOrder = defineOperation(
  'createExpressOrder',
  'customer',
  (context, input, user) =>
    createOrder(context, user, input, async (transaction) => {
      const draft = await prepareExpressDraft(context, transaction, user.id, input);
      const referencePhoto = await preparePhotoChange(context, transaction, {
        ownerId: user.id,
        previousUrls: [],
        nextUrls: input.parcelPhotoUrl ? [input.parcelPhotoUrl] : [],
      });
      return { ...draft, writes: [...(draft.writes ?? []), referencePhoto] };
    }),
);
