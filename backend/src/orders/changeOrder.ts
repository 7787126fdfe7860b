import { runOrderTransaction, type OrderChange } from './orderTransaction';
import { runAfterCommit } from '../core/afterCommit';
import type { BackendContext } from '../core/context';
import { dispatchOrder, dispatchWaitingJobs } from '../dispatch/dispatchOrder';

/** Commits the change that `apply` makes to an order, then makes the offers that it allows. */
export async function changeOrder<Result>(
  context: BackendContext,
  orderId: string,
  apply: (change: OrderChange) => Result | Promise<Result>,
): Promise<Result> {
  const { result, change } = await runOrderTransaction(context, orderId, apply);
  await runAfterCommit('dispatch', orderId, async () => {
    // Other jobs come first, or one that a lone driver keeps ignoring would block them all.
    if (change.freedDriverId) await dispatchWaitingJobs(context, change.freedDriverId, orderId);
    await dispatchOrder(context, change);
  });
  return result;
}
