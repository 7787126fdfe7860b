import { changeOrder } from './changeOrder';
import { applyAction } from './statusChanges';
import type { BackendContext } from '../core/context';
import { forEachDocument } from '../core/forEachDocument';
import { getDispatchStates, getTimeoutTime } from '../dispatch/dispatchState';
import { closeOffer } from '../dispatch/offers';

/** Compares every deadline with the clock, so an early, late or repeated call is harmless. */
function applyDueDeadlines(context: BackendContext, orderId: string): Promise<void> {
  return changeOrder(context, orderId, (change) => {
    const { order, dispatch, now } = change;
    if (now >= (getTimeoutTime(change) ?? Infinity)) {
      order.cancelReason = order.status === 'placed' ? 'merchant_timeout' : 'no_driver';
      applyAction(change, 'system', 'time_out');
    } else if (dispatch.offer && now >= dispatch.offer.expiresAt) {
      closeOffer(change, 'expired');
    }
  });
}

export async function processOrderDeadline(
  context: BackendContext,
  orderId: string,
): Promise<void> {
  // Most deadlines are met before their task runs; this read spares those tasks a transaction.
  const deadlineAt: unknown = (await getDispatchStates(context).doc(orderId).get()).get(
    'deadlineAt',
  );
  if (typeof deadlineAt === 'number' && deadlineAt <= context.clock.now()) {
    await applyDueDeadlines(context, orderId);
  }
}

/** Covers lost tasks, and searches again for every job that still waits for a driver. */
export async function sweepOrderDeadlines(context: BackendContext): Promise<void> {
  const dueStates = getDispatchStates(context).where('deadlineAt', '<=', context.clock.now());
  await forEachDocument(dueStates, ({ id }) => applyDueDeadlines(context, id));
}
