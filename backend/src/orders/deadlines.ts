import { changeOrder } from './changeOrder';
import { applyAction } from './statusChanges';
import type { BackendContext } from '../core/context';
import { forEachDocument } from '../core/forEachDocument';
import { dispatchOrder } from '../dispatch/dispatchOrder';
import {
  getDispatchStates,
  hasExpiredOffer,
  isTimedOut,
  needsOffer,
  readOrderState,
} from '../dispatch/dispatchState';
import { closeOffer } from '../dispatch/offers';

/** Compares every deadline with the clock, so an early, late or repeated call is harmless. */
async function applyDueDeadlines(context: BackendContext, orderId: string): Promise<void> {
  // Most calls find their deadline already met or only repeat a search, and need no locks.
  const state = await readOrderState(context, orderId);
  const now = context.clock.now();
  if (needsOffer(state, now)) {
    await dispatchOrder(context, orderId);
  } else if (isTimedOut(state, now) || hasExpiredOffer(state, now)) {
    await changeOrder(context, orderId, (change) => {
      const { order } = change;
      if (isTimedOut(change, change.now)) {
        order.cancelReason = order.status === 'placed' ? 'merchant_timeout' : 'no_driver';
        applyAction(change, 'system', 'time_out');
      } else if (hasExpiredOffer(change, change.now)) {
        closeOffer(change, 'expired');
      }
    });
  }
}

/** The task of one deadline. An order that has ended has no dispatch state. */
export async function processOrderDeadline(
  context: BackendContext,
  orderId: string,
): Promise<void> {
  const { exists } = await getDispatchStates(context).doc(orderId).get();
  if (exists) await applyDueDeadlines(context, orderId);
}

/** Covers lost tasks, and searches again for every job that still waits for a driver. */
export async function sweepOrderDeadlines(context: BackendContext): Promise<void> {
  const dueStates = getDispatchStates(context).where('deadlineAt', '<=', context.clock.now());
  await forEachDocument(dueStates, ({ id }) => applyDueDeadlines(context, id));
}
