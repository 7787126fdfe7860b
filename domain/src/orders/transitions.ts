import { MINUTE_MS } from '../common';
import type { Order, OrderStatus, OrderType } from './documents';

export const MERCHANT_TIMEOUT_MS = 10 * MINUTE_MS;
export const DRIVER_SEARCH_TIMEOUT_MS = 5 * MINUTE_MS;
/** How long a delivery waits for a driver after `ready`. */
export const DELIVERY_SEARCH_TIMEOUT_MS = 30 * MINUTE_MS;
/** How long before the end of the prep time a delivery's dispatch starts. */
export const DISPATCH_LEAD_TIME_MS = 10 * MINUTE_MS;
export const NO_SHOW_DELAY_MS = 5 * MINUTE_MS;

export type OrderActor = 'customer' | 'merchant' | 'driver' | 'admin' | 'system';

/** Actions that a party requests through `transitionOrder`. */
export const PARTY_ACTIONS = [
  'accept',
  'reject',
  'mark_ready',
  'cancel',
  'arrive',
  'start',
  'complete',
  'pick_up',
  'deliver',
  'release',
  'report_no_show',
  'report_undeliverable',
] as const;
export type PartyAction = (typeof PARTY_ACTIONS)[number];
export type OrderAction = PartyAction | 'deliver_with_code' | 'assign_driver' | 'time_out';

interface Transition {
  actor: OrderActor;
  action: OrderAction;
  from: OrderStatus[];
  to: OrderStatus;
}

// prettier-ignore
export const ORDER_TRANSITIONS: Record<OrderType, Transition[]> = {
  delivery: [
    { actor: 'customer', action: 'cancel', from: ['placed'], to: 'cancelled' },
    { actor: 'merchant', action: 'accept', from: ['placed'], to: 'accepted' },
    { actor: 'merchant', action: 'reject', from: ['placed'], to: 'rejected' },
    { actor: 'merchant', action: 'mark_ready', from: ['accepted'], to: 'ready' },
    { actor: 'merchant', action: 'cancel', from: ['accepted', 'ready'], to: 'cancelled' },
    { actor: 'driver', action: 'pick_up', from: ['ready'], to: 'picked_up' },
    { actor: 'driver', action: 'deliver', from: ['picked_up'], to: 'delivered' },
    { actor: 'driver', action: 'release', from: ['accepted'], to: 'accepted' },
    { actor: 'driver', action: 'release', from: ['ready'], to: 'ready' },
    { actor: 'driver', action: 'report_undeliverable', from: ['picked_up'], to: 'cancelled' },
    { actor: 'system', action: 'time_out', from: ['placed'], to: 'rejected' },
    { actor: 'system', action: 'time_out', from: ['ready'], to: 'cancelled' },
    { actor: 'admin', action: 'cancel', from: ['placed', 'accepted', 'ready', 'picked_up'], to: 'cancelled' },
  ],
  ride: [
    { actor: 'customer', action: 'cancel', from: ['requested', 'driver_assigned', 'arrived'], to: 'cancelled' },
    { actor: 'driver', action: 'arrive', from: ['driver_assigned'], to: 'arrived' },
    { actor: 'driver', action: 'start', from: ['arrived'], to: 'in_progress' },
    { actor: 'driver', action: 'complete', from: ['in_progress'], to: 'completed' },
    { actor: 'driver', action: 'release', from: ['driver_assigned', 'arrived'], to: 'requested' },
    { actor: 'driver', action: 'report_no_show', from: ['arrived'], to: 'cancelled' },
    { actor: 'system', action: 'assign_driver', from: ['requested'], to: 'driver_assigned' },
    { actor: 'system', action: 'time_out', from: ['requested'], to: 'no_driver' },
    { actor: 'admin', action: 'cancel', from: ['requested', 'driver_assigned', 'arrived', 'in_progress'], to: 'cancelled' },
  ],
  express: [
    { actor: 'customer', action: 'cancel', from: ['requested', 'driver_assigned'], to: 'cancelled' },
    { actor: 'driver', action: 'pick_up', from: ['driver_assigned'], to: 'picked_up' },
    { actor: 'driver', action: 'deliver_with_code', from: ['picked_up'], to: 'delivered' },
    { actor: 'driver', action: 'release', from: ['driver_assigned'], to: 'requested' },
    { actor: 'driver', action: 'report_undeliverable', from: ['picked_up'], to: 'cancelled' },
    { actor: 'system', action: 'assign_driver', from: ['requested'], to: 'driver_assigned' },
    { actor: 'system', action: 'time_out', from: ['requested'], to: 'no_driver' },
    { actor: 'admin', action: 'cancel', from: ['requested', 'driver_assigned', 'picked_up'], to: 'cancelled' },
  ],
};

/** The statuses of an order that succeeds, in sequence. */
export const SUCCESS_PATHS: Record<OrderType, OrderStatus[]> = {
  delivery: ['placed', 'accepted', 'ready', 'picked_up', 'delivered'],
  ride: ['requested', 'driver_assigned', 'arrived', 'in_progress', 'completed'],
  express: ['requested', 'driver_assigned', 'picked_up', 'delivered'],
};

export function isSuccessStatus(status: OrderStatus): boolean {
  return status === 'delivered' || status === 'completed';
}

export function isTerminalStatus(status: OrderStatus): boolean {
  return isSuccessStatus(status) || ['rejected', 'cancelled', 'no_driver'].includes(status);
}

/** Returns the status after `action`, or null when `actor` cannot perform it now. */
export function getNextStatus(
  order: Pick<Order, 'type' | 'status'>,
  actor: OrderActor,
  action: OrderAction,
): OrderStatus | null {
  const transition = ORDER_TRANSITIONS[order.type].find(
    (candidate) =>
      candidate.actor === actor &&
      candidate.action === action &&
      candidate.from.includes(order.status),
  );
  return transition?.to ?? null;
}

export function canPerformAction(
  order: Pick<Order, 'type' | 'status'>,
  actor: OrderActor,
  action: OrderAction,
): boolean {
  return getNextStatus(order, actor, action) !== null;
}

/** A line can be removed as long as the store still holds the order. */
export function canRemoveOrderItem(order: Pick<Order, 'type' | 'status'>): boolean {
  return (
    canPerformAction(order, 'merchant', 'reject') || canPerformAction(order, 'merchant', 'cancel')
  );
}

/** An administrator can take a job from its driver whenever that driver could release it. */
export function canReassignOrder(order: Pick<Order, 'type' | 'status' | 'driverId'>): boolean {
  return order.driverId !== null && canPerformAction(order, 'driver', 'release');
}

/** Returns when the order last entered `status`, or null if it never did. */
export function getStatusTime(
  order: Pick<Order, 'statusHistory'>,
  status: OrderStatus,
): number | null {
  return order.statusHistory.filter((entry) => entry.status === status).pop()?.at ?? null;
}
