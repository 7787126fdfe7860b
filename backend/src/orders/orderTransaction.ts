import { estimateArrivalTime, type Order } from '@super-delivery/domain';
import { cloneDeep, difference, isEqual, pickBy, uniq } from 'es-toolkit';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { runAfterCommit } from '../core/afterCommit';
import { getCollection, requireData } from '../core/collections';
import type { BackendContext } from '../core/context';
import { deriveDocumentId } from '../core/hashing';
import {
  getDispatchStates,
  listDeadlines,
  parseDispatchState,
  serializeDispatchState,
  type OrderState,
} from '../dispatch/dispatchState';

/** An open transaction over one order. Changes to `order` and `dispatch` are saved at its end. */
export interface OrderChange extends OrderState {
  context: BackendContext;
  transaction: Transaction;
  now: number;
  /** Hashes of the requests already applied. Stored on the order, outside its schema. */
  requestKeys: string[];
  /** The driver whose offer or job this change ends. */
  freedDriverId: string | null;
}

/** Returns false if the request was already applied. Otherwise records it with the change. */
export function recordRequest(change: OrderChange, userId: string, requestId: string): boolean {
  const requestKey = deriveDocumentId(userId, requestId);
  if (change.requestKeys.includes(requestKey)) return false;
  change.requestKeys.push(requestKey);
  return true;
}

/** Schedules a task for each deadline in the future. A past one is the caller's to handle. */
export async function scheduleDeadlines(
  context: BackendContext,
  orderId: string,
  deadlines: number[],
): Promise<void> {
  const task = { name: 'processOrderDeadline', documentId: orderId } as const;
  const futureDeadlines = uniq(deadlines).filter((time) => time > context.clock.now());
  await runAfterCommit('schedule', orderId, () =>
    Promise.all(futureDeadlines.map((time) => context.taskScheduler.schedule(task, time))),
  );
}

type StoredState = Pick<OrderChange, 'order' | 'dispatch' | 'requestKeys'>;

async function readState(
  context: BackendContext,
  transaction: Transaction,
  orderId: string,
): Promise<StoredState> {
  const [orderSnapshot, dispatchSnapshot] = (await transaction.getAll(
    getCollection(context, 'orders').doc(orderId),
    getDispatchStates(context).doc(orderId),
  )) as [DocumentSnapshot<Order>, DocumentSnapshot];
  return {
    order: requireData(orderSnapshot),
    dispatch: parseDispatchState(dispatchSnapshot.data()),
    requestKeys: (orderSnapshot.get('requestKeys') as string[] | undefined) ?? [],
  };
}

function saveChange(change: OrderChange, previous: StoredState): void {
  const { context, transaction, order, dispatch, requestKeys, now } = change;
  const hasProgressed =
    order.status !== previous.order.status || order.driverId !== previous.order.driverId;
  if (hasProgressed && order.isActive)
    order.etaAt = estimateArrivalTime(order, dispatch.pickupEtaAt, now);

  const changedFields = pickBy(order, (value, key) => !isEqual(value, previous.order[key]));
  if (Object.keys(changedFields).length > 0 || !isEqual(requestKeys, previous.requestKeys)) {
    const reference = context.firestore.collection('orders').doc(order.id);
    transaction.update(reference, { ...changedFields, requestKeys, updatedAt: now });
  }

  const dispatchReference = getDispatchStates(context).doc(order.id);
  if (!order.isActive) {
    if (previous.order.isActive) transaction.delete(dispatchReference);
  } else if (!isEqual(serializeDispatchState(change), serializeDispatchState(previous))) {
    transaction.set(dispatchReference, serializeDispatchState(change));
  }
}

/**
 * Runs `apply` in a transaction, saves what it changed and schedules the deadlines that it added.
 * Operations use `changeOrder`, which also continues dispatch.
 */
export async function runOrderTransaction<Result>(
  context: BackendContext,
  orderId: string,
  apply: (change: OrderChange) => Result | Promise<Result>,
): Promise<{ result: Result; change: OrderChange }> {
  const { result, change, previous } = await context.firestore.runTransaction(
    async (transaction) => {
      const previous = await readState(context, transaction, orderId);
      const now = context.clock.now();
      const change: OrderChange = {
        ...cloneDeep(previous),
        context,
        transaction,
        now,
        freedDriverId: null,
      };
      const result = await apply(change);
      saveChange(change, previous);
      return { result, change, previous };
    },
  );
  await scheduleDeadlines(
    context,
    orderId,
    difference(listDeadlines(change), listDeadlines(previous)),
  );
  return { result, change };
}
