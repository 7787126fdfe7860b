import { estimateRoadMeters, MINUTE_MS } from '../common';
import type { Order } from './documents';
import { getStatusTime } from './transitions';

/** 20 km/h, an average for city traffic. */
const METERS_PER_MINUTE = 20_000 / 60;
export const DEFAULT_PREP_MINUTES = 15;
/** Assumed time for a driver to reach the pickup, until one is assigned. */
const DEFAULT_APPROACH_MS = 5 * MINUTE_MS;
const ETA_ROUNDING_MINUTES = 5;
const ETA_RANGE_MINUTES = 10;

export function estimateTravelMinutes(straightLineMeters: number): number {
  return Math.max(1, Math.ceil(estimateRoadMeters(straightLineMeters) / METERS_PER_MINUTE));
}

/** Returns the range that a store card shows before an order exists. */
export function estimateDeliveryMinutes(straightLineMeters: number): { min: number; max: number } {
  const minutes = DEFAULT_PREP_MINUTES + estimateTravelMinutes(straightLineMeters);
  const min = Math.round(minutes / ETA_ROUNDING_MINUTES) * ETA_ROUNDING_MINUTES;
  return { min, max: min + ETA_RANGE_MINUTES };
}

/** Returns when the prep time ends, or null before the merchant accepts. */
export function getPrepEndTime(order: Pick<Order, 'statusHistory' | 'prepMinutes'>): number | null {
  const acceptedAt = getStatusTime(order, 'accepted');
  if (acceptedAt === null || order.prepMinutes === null) return null;
  return acceptedAt + order.prepMinutes * MINUTE_MS;
}

type EtaFields = Pick<Order, 'status' | 'statusHistory' | 'prepMinutes' | 'straightLineMeters'>;

/**
 * Returns `etaAt` of an active order. `pickupEtaAt` is when the assigned driver is expected at the
 * pickup, or null without a driver.
 */
export function estimateArrivalTime(
  order: EtaFields,
  pickupEtaAt: number | null,
  now: number,
): number {
  const tripMs = estimateTravelMinutes(order.straightLineMeters) * MINUTE_MS;
  if (['arrived', 'in_progress', 'picked_up'].includes(order.status)) return now + tripMs;
  const isInPreparation = order.status === 'placed' || order.status === 'accepted';
  const readyAt = isInPreparation
    ? (getPrepEndTime(order) ?? now + DEFAULT_PREP_MINUTES * MINUTE_MS)
    : now;
  return Math.max(now, readyAt, pickupEtaAt ?? now + DEFAULT_APPROACH_MS) + tripMs;
}
