import { canReassignOrder } from '@super-delivery/domain';

import { changeOrder } from './changeOrder';
import { notifyEvent } from './notify';
import { createStatusError } from './parties';
import { applyAction } from './statusChanges';
import type { BackendContext } from '../core/context';

/** Ends an order in any active status. Repeating the call has no effect. */
export function cancelOrderAsAdmin(context: BackendContext, orderId: string): Promise<void> {
  return changeOrder(context, orderId, (change) => {
    if (change.order.cancelReason === 'admin_cancelled') return;
    applyAction(change, 'admin', 'cancel');
    change.order.cancelReason = 'admin_cancelled';
  });
}

/** Takes a job from its driver before pickup and restarts dispatch without that driver. */
export function reassignOrder(context: BackendContext, orderId: string): Promise<void> {
  return changeOrder(context, orderId, (change) => {
    const { order } = change;
    if (!canReassignOrder(order)) throw createStatusError(order, 'admin', 'reassign');
    notifyEvent(change, 'job_reassigned', [order.driverId]);
    applyAction(change, 'driver', 'release');
  });
}
