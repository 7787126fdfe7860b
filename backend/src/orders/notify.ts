import type { NotificationPayload, OrderActor, OrderStatus } from '@super-delivery/domain';

import type { OrderChange } from './orderChange';
import { getPartyIds, type Party } from './parties';
import { addNotification } from '../notifications/addNotification';

type OrderEvent = Extract<NotificationPayload, { kind: 'order_event' }>['event'];
type Scope = Pick<OrderChange, 'context' | 'transaction' | 'order'>;

const STATUS_RECIPIENTS: Record<OrderStatus, Party[]> = {
  placed: ['merchant'],
  accepted: ['customer'],
  ready: ['customer', 'driver'],
  requested: [],
  driver_assigned: ['customer'],
  arrived: ['customer'],
  in_progress: ['customer'],
  picked_up: ['customer', 'receiver'],
  delivered: ['customer', 'receiver'],
  completed: ['customer'],
  rejected: ['customer', 'merchant'],
  cancelled: ['customer', 'merchant', 'driver', 'receiver'],
  no_driver: ['customer', 'receiver'],
};

function notifyUsers(
  { context, transaction, order }: Scope,
  userIds: (string | null)[],
  subject:
    { kind: 'order_status'; status: OrderStatus } | { kind: 'order_event'; event: OrderEvent },
): void {
  const orderFields = {
    orderId: order.id,
    orderType: order.type,
    displayNumber: order.displayNumber,
  };
  for (const userId of userIds) {
    if (userId !== null)
      addNotification(context, transaction, userId, { ...subject, ...orderFields });
  }
}

/** Notifies the parties that the current status concerns, except the one who caused it. */
export function notifyStatus(scope: Scope, actor: OrderActor): void {
  const { status } = scope.order;
  const partyIds = getPartyIds(scope.order);
  const userIds = STATUS_RECIPIENTS[status]
    .filter((party) => party !== actor)
    .map((party) => partyIds[party]);
  notifyUsers(scope, userIds, { kind: 'order_status', status });
}

/** Null entries of `userIds`, which are absent parties, are skipped. */
export function notifyEvent(scope: Scope, event: OrderEvent, userIds: (string | null)[]): void {
  notifyUsers(scope, userIds, { kind: 'order_event', event });
}
