import type { DriverState } from '@super-delivery/domain';
import { useState } from 'react';

import { projectOrder, useActionQueue, type ProjectedOrder } from '../../services/actionQueue';
import { useLiveDocument } from '../../services/liveData';

export interface Job extends ProjectedOrder {
  /** True from a release until the listener loses access to the order. */
  isReleased: boolean;
}

/**
 * Listens to the driver's current job with its queued actions applied. An ended job remains until
 * `dismissJob`. A released or reassigned job disappears, because the rules then deny it.
 */
export function useJob({ activeOrderId }: DriverState) {
  const [orderId, setOrderId] = useState(activeOrderId);
  if (activeOrderId !== null && activeOrderId !== orderId) setOrderId(activeOrderId);

  const query = useLiveDocument('orders', orderId);
  const actions = useActionQueue((state) => state.actions);
  const order = query.data && projectOrder(query.data, 'driver', actions);
  const hasQueuedRelease = actions.some(
    (queued) => queued.orderId === orderId && queued.action === 'release',
  );
  const job: Job | null = order
    ? { ...order, isReleased: hasQueuedRelease || order.status === 'requested' }
    : null;
  return { job, query, dismissJob: () => setOrderId(null) };
}
