import { MINUTE_MS, type Order } from '@super-delivery/domain';
import { createContext, use, useMemo } from 'react';
import { z } from 'zod';

import {
  groupOrdersByStage,
  needsCancellationNotice,
  STAGE_STATUSES,
  type QueueStage,
} from './queueRules';
import { projectOrder, useActionQueue, type ProjectedOrder } from '../../../services/actionQueue';
import { useLiveDocuments } from '../../../services/liveData';
import type { QueryState } from '../../../services/queryState';
import { useServerTime } from '../../../services/serverClock';
import { useCurrentUser } from '../../../services/session';
import { createUserStore } from '../../../services/userStorage';

const MAX_QUEUE_LENGTH = 200;
const MAX_CANCELLATION_COUNT = 10;

interface OrderQueueState extends QueryState<Record<QueueStage, ProjectedOrder[]>> {
  /** Orders whose rejection or cancellation is queued. */
  endingOrders: ProjectedOrder[];
  /** Orders that another party ended, until the merchant dismisses their notice. */
  cancellations: Order[];
}

const useDismissedCancellations = createUserStore(
  'dismissedCancellations',
  z.object({ orderIds: z.array(z.string()) }),
  { orderIds: [] },
);

export function dismissCancellation(orderId: string): void {
  useDismissedCancellations.setState(({ orderIds }) => ({
    orderIds: [...orderIds, orderId].slice(-MAX_CANCELLATION_COUNT),
  }));
}

function useCancellations(storeId: string): Order[] {
  const now = useServerTime(MINUTE_MS);
  const { orderIds } = useDismissedCancellations();
  const { data = [] } = useLiveDocuments('orders', {
    where: [
      ['storeId', '==', storeId],
      ['status', 'in', ['cancelled', 'rejected']],
    ],
    orderBy: ['updatedAt', 'desc'],
    limit: MAX_CANCELLATION_COUNT,
  });
  return data.filter(
    (order) => needsCancellationNotice(order, now) && !orderIds.includes(order.id),
  );
}

/** Listens to the store's orders, oldest first, with the merchant's queued actions applied. */
export function useOrderQueueSubscription(): OrderQueueState {
  const storeId = useCurrentUser().id;
  const actions = useActionQueue((state) => state.actions);
  const query = useLiveDocuments('orders', {
    where: [
      ['storeId', '==', storeId],
      ['status', 'in', Object.values(STAGE_STATUSES)],
    ],
    orderBy: ['createdAt', 'asc'],
    limit: MAX_QUEUE_LENGTH,
  });
  const orders = useMemo(
    () => query.data?.map((order) => projectOrder(order, 'merchant', actions)),
    [query.data, actions],
  );
  return {
    ...query,
    data: orders && groupOrdersByStage(orders),
    endingOrders: orders?.filter((order) => !order.isActive) ?? [],
    cancellations: useCancellations(storeId),
  };
}

export const OrderQueueContext = createContext<OrderQueueState | null>(null);

export function useOrderQueue(): OrderQueueState {
  const queue = use(OrderQueueContext);
  if (!queue) throw new Error('useOrderQueue requires an OrderQueueContext provider');
  return queue;
}
