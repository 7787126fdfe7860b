import { estimateArrivalTime } from '@super-delivery/domain';
import { cloneDeep, difference, isEqual, pickBy } from 'es-toolkit';

import type { OrderChange } from './orderChange';
import { runAfterCommit } from '../core/afterCommit';
import type { BackendContext } from '../core/context';
import { dispatchOrder, dispatchWaitingJobs } from '../dispatch/dispatchOrder';
import {
  getDispatchStates,
  listDeadlines,
  needsOffer,
  readOrderState,
  scheduleDeadlines,
  serializeDispatchState,
  type OrderState,
} from '../dispatch/dispatchState';

function saveChange(change: OrderChange, previous: OrderState & { requestKeys: string[] }): void {
  const { context, transaction, order, dispatch, requestKeys, now } = change;
  const hasProgressed =
    order.status !== previous.order.status || order.driverId !== previous.order.driverId;
  if (hasProgressed && order.isActive) {
    order.etaAt = estimateArrivalTime(order, dispatch.pickupEtaAt, now);
  }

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

async function continueDispatch(change: OrderChange): Promise<void> {
  const { context, order, freedDriverId, now } = change;
  // Other jobs come first, or one that a lone driver keeps ignoring would block them all.
  if (freedDriverId) await dispatchWaitingJobs(context, freedDriverId, order.id);
  if (needsOffer(change, now)) await dispatchOrder(context, order.id);
}

/**
 * Runs `apply` in a transaction and saves what it changed. After the commit, schedules the new
 * deadlines and makes the offers that the change allows.
 */
export async function changeOrder<Result>(
  context: BackendContext,
  orderId: string,
  apply: (change: OrderChange) => Result | Promise<Result>,
): Promise<Result> {
  const { result, change, newDeadlines } = await context.firestore.runTransaction(
    async (transaction) => {
      const { order, dispatch, requestKeys } = await readOrderState(context, orderId, transaction);
      const previous = { order, dispatch, requestKeys };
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
      return {
        result,
        change,
        newDeadlines: difference(listDeadlines(change), listDeadlines(previous)),
      };
    },
  );
  await Promise.all([
    scheduleDeadlines(context, orderId, newDeadlines),
    runAfterCommit('dispatch', orderId, () => continueDispatch(change)),
  ]);
  return result;
}
