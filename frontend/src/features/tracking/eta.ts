import {
  calculateStraightLineMeters,
  estimateTravelMinutes,
  MAX_POSITION_AGE_MS,
  type DriverState,
  type Order,
} from '@super-delivery/domain';

import { getNextStop } from '../orders/nextStop';
import { calculateRemainingMinutes } from '../orders/orderText';

export type Eta = number | 'late' | 'unknown';

/** Returns the minutes until the event that the customer waits for: the pickup or the drop-off. */
export function estimateEta(
  order: Pick<Order, 'type' | 'status' | 'pickup' | 'dropoff' | 'etaAt'>,
  driver: Pick<DriverState, 'lat' | 'lng' | 'updatedAt'> | null,
  now: number,
): Eta {
  if (['placed', 'requested', 'arrived'].includes(order.status)) return 'unknown';
  const nextStop = getNextStop(order);
  if (driver?.lat != null && driver.lng !== null && now - driver.updatedAt <= MAX_POSITION_AGE_MS) {
    const position = { lat: driver.lat, lng: driver.lng };
    return estimateTravelMinutes(calculateStraightLineMeters(position, order[nextStop]));
  }
  // `etaAt` is the arrival at the drop-off, so it does not estimate a pickup.
  if (order.type !== 'delivery' && nextStop === 'pickup') return 'unknown';
  return calculateRemainingMinutes(order.etaAt, now) ?? 'late';
}
