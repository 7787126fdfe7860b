import type { DriverState, Order } from '@super-delivery/domain';

import { useLiveDocument } from '../../services/liveData';

/**
 * Listens to the position of the order's driver. The caller renders again on every position, so
 * only the map and the ETA call it.
 */
export function useTrackedDriver(order: Order): DriverState | null {
  const isTracking = order.type !== 'delivery' || order.status === 'picked_up';
  const { data } = useLiveDocument('driverStates', isTracking ? order.driverId : null);
  // The cache can hold this driver's position from an earlier order.
  return data?.activeOrderId === order.id ? data : null;
}
