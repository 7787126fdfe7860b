import {
  getPrepEndTime,
  getStatusTime,
  MERCHANT_CANCEL_REASONS,
  MINUTE_MS,
  SECOND_MS,
  type Order,
  type OrderStatus,
} from '@super-delivery/domain';
import { sortBy } from 'es-toolkit';

export const QUEUE_STAGES = ['new', 'preparing', 'ready'] as const;
export type QueueStage = (typeof QUEUE_STAGES)[number];

export const STAGE_STATUSES: Record<QueueStage, OrderStatus> = {
  new: 'placed',
  preparing: 'accepted',
  ready: 'ready',
};

const CANCELLATION_NOTICE_DURATION_MS = 30 * MINUTE_MS;

type TimedOrder = Pick<Order, 'status' | 'statusHistory' | 'prepMinutes'>;
type CancelledOrder = Pick<Order, 'status' | 'statusHistory' | 'cancelReason'>;

/** Keeps the sequence of `orders`, except in `preparing`, which is sorted by prep end time. */
export function groupOrdersByStage<T extends TimedOrder>(orders: T[]): Record<QueueStage, T[]> {
  const selectOrders = (stage: QueueStage) =>
    orders.filter(({ status }) => status === STAGE_STATUSES[stage]);
  return {
    new: selectOrders('new'),
    preparing: sortBy(selectOrders('preparing'), [(order) => getPrepEndTime(order) ?? Infinity]),
    ready: selectOrders('ready'),
  };
}

/** True when someone other than the merchant recently ended an order that was still in the store. */
export function needsCancellationNotice(order: CancelledOrder, now: number): boolean {
  const endedAt = getStatusTime(order, order.status) ?? 0;
  return (
    now - endedAt < CANCELLATION_NOTICE_DURATION_MS &&
    getStatusTime(order, 'picked_up') === null &&
    !MERCHANT_CANCEL_REASONS.some((reason) => reason === order.cancelReason)
  );
}

/** Formats a duration as `9:05`. A negative duration is `0:00`. */
export function formatCountdown(remainingMs: number): string {
  const secondCount = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
