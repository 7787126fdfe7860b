import type { Order } from '@super-delivery/domain';

/** Returns the stop that the driver of an active order is heading to, or waiting at. */
export function getNextStop({ status }: Pick<Order, 'status'>): 'pickup' | 'dropoff' {
  return status === 'picked_up' || status === 'in_progress' ? 'dropoff' : 'pickup';
}
