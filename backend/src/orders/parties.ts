import { OperationError, type Order, type OrderActor } from '@super-delivery/domain';

export type Party = 'customer' | 'merchant' | 'driver' | 'receiver';

export function getPartyIds(order: Order): Record<Party, string | null> {
  return {
    customer: order.customerId,
    merchant: order.storeId,
    driver: order.driverId,
    receiver: order.receiverId,
  };
}

/** Returns which of `parties` the user is, or refuses the operation. */
export function requireParty<Allowed extends Party>(
  order: Order,
  userId: string,
  parties: Allowed[],
): Allowed {
  const partyIds = getPartyIds(order);
  const party = parties.find((candidate) => partyIds[candidate] === userId);
  if (party) return party;
  throw new OperationError(
    'permission_denied',
    `caller must be the ${parties.join(' or ')} of orders/${order.id}`,
  );
}

export function createStatusError(
  order: Order,
  actor: OrderActor | Party,
  action: string,
): OperationError {
  return new OperationError(
    'order_status_changed',
    `${actor} cannot ${action} when type is ${order.type} and status is ${order.status}`,
    { status: order.status },
  );
}
