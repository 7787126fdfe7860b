import type { DriverState, Order } from '@super-delivery/domain';

import { useLiveDocument } from '../../services/liveData';
import { useCurrentUser } from '../../services/session';
import { getNextStop } from '../orders/nextStop';
import { isIncomingParcel } from '../orders/orderText';

/**
 * Listens to the position of the order's driver. The caller renders again on every position, so
 * only the map and the ETA call it.
 */
export function useTrackedDriver(order: Order): DriverState | null {
  const user = useCurrentUser();
  const isWaitingAtPickup = order.type !== 'delivery' && !isIncomingParcel(order, user.id);
  const isTracking = isWaitingAtPickup || getNextStop(order) === 'dropoff';
  const { data } = useLiveDocument('driverStates', isTracking ? order.driverId : null);
  // The cache can hold this driver's position from an earlier order.
  return data?.activeOrderId === order.id ? data : null;
}
