import {
  DAY_MS,
  formatUsd,
  HOUR_MS,
  MAX_ACTIVE_ORDER_COUNT,
  MAX_ORDERS_PER_HOUR,
  OperationError,
  type Order,
  type OrderType,
  type User,
} from '@super-delivery/domain';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { buildOrder, type OrderDraft } from './buildOrder';
import { generateDeliveryCode } from './deliveryCodes';
import { notifyEvent, notifyStatus } from './notify';
import { runAfterCommit } from '../core/afterCommit';
import { getCollection, readSettings } from '../core/collections';
import type { BackendContext } from '../core/context';
import { deriveDocumentId } from '../core/hashing';
import { checkQuota, type Quota } from '../core/quota';
import { dispatchOrder } from '../dispatch/dispatchOrder';
import {
  getDispatchStates,
  listDeadlines,
  needsOffer,
  parseDispatchState,
  scheduleDeadlines,
  serializeDispatchState,
} from '../dispatch/dispatchState';

const ORDER_QUOTA: Quota = { name: 'orders', limit: MAX_ORDERS_PER_HOUR, windowMs: HOUR_MS };
const CONTACT_RETENTION_MS = 30 * DAY_MS;

export interface CreationRequest {
  requestId: string;
  expectedTotalCents: number;
}

function requireExpectedTotal(
  { subtotalCents, feeCents }: OrderDraft,
  expectedTotalCents: number,
): void {
  const totalCents = subtotalCents + feeCents;
  if (totalCents === expectedTotalCents) return;
  throw new OperationError(
    'price_changed',
    `expectedTotalCents must be ${totalCents}, received ${expectedTotalCents}`,
    {
      totalCents,
      total: formatUsd(totalCents),
    },
  );
}

async function readActiveOrderTypes(
  context: BackendContext,
  customerId: string,
): Promise<OrderType[]> {
  const { docs } = await getCollection(context, 'orders')
    .where('customerId', '==', customerId)
    .where('isActive', '==', true)
    .limit(MAX_ACTIVE_ORDER_COUNT)
    .get();
  return docs.map((snapshot) => snapshot.data().type);
}

function requireCapacity(activeTypes: OrderType[], type: OrderType): void {
  if (type === 'ride' && activeTypes.includes('ride')) {
    throw new OperationError('ride_already_active', 'customer already has an active ride');
  }
  if (activeTypes.length >= MAX_ACTIVE_ORDER_COUNT) {
    throw new OperationError(
      'too_many_active_orders',
      `customer already has ${activeTypes.length} active orders`,
      {
        limit: MAX_ACTIVE_ORDER_COUNT,
      },
    );
  }
}

/** Writes what the driver, who can read the order, must not see. */
function createPrivateDocuments(
  { firestore }: BackendContext,
  transaction: Transaction,
  order: Order,
  receiverPhone: string,
): void {
  const deleteAt = Timestamp.fromMillis(order.createdAt + CONTACT_RETENTION_MS);
  transaction.create(firestore.collection('orderContacts').doc(order.id), {
    receiverPhone,
    deleteAt,
  });
  if (order.type !== 'express') return;
  transaction.create(firestore.collection('deliveryCodes').doc(order.id), {
    code: generateDeliveryCode(),
    failedAttemptCount: 0,
    readerIds: [order.customerId, order.receiverId].filter((id) => id !== null),
    deleteAt,
  });
}

/** Creates an order once per `requestId` and starts its dispatch. A repeat skips `prepareDraft`. */
export async function createOrder(
  context: BackendContext,
  customer: User,
  request: CreationRequest,
  prepareDraft: (transaction: Transaction) => OrderDraft | Promise<OrderDraft>,
): Promise<{ orderId: string }> {
  const orderId = deriveDocumentId(customer.id, request.requestId);
  const reference = getCollection(context, 'orders').doc(orderId);

  const state = await context.firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return null;
    // Every creation writes the customer's quota document, so its lock serializes their creations
    // and the active orders can be counted without locking them.
    const recordUse = await checkQuota(context, transaction, ORDER_QUOTA, customer.id);
    const [draft, activeTypes, { khrRate }] = await Promise.all([
      prepareDraft(transaction),
      readActiveOrderTypes(context, customer.id),
      readSettings(context),
    ]);
    requireCapacity(activeTypes, draft.fields.type);
    requireExpectedTotal(draft, request.expectedTotalCents);

    const order = buildOrder(orderId, customer, draft, khrRate, context.clock.now());
    const newState = { order, dispatch: parseDispatchState() };
    transaction.create(reference, order);
    transaction.set(getDispatchStates(context).doc(orderId), serializeDispatchState(newState));
    if (draft.receiverPhone)
      createPrivateDocuments(context, transaction, order, draft.receiverPhone);
    for (const write of [recordUse, ...(draft.writes ?? [])]) write();
    notifyStatus({ context, transaction, order }, 'customer');
    notifyEvent({ context, transaction, order }, 'incoming_parcel', [order.receiverId]);
    return newState;
  });

  if (state) {
    await Promise.all([
      scheduleDeadlines(context, orderId, listDeadlines(state)),
      needsOffer(state, context.clock.now()) &&
        runAfterCommit('dispatch', orderId, () => dispatchOrder(context, orderId)),
    ]);
  }
  return { orderId };
}
