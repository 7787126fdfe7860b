import { calculateStraightLineMeters, getStartOfDay, MINUTE_MS, type Coordinates } from '../common';
import type { OpeningHours, Store } from './documents';

/** A store without opening hours is always within them. */
export function isWithinOpeningHours(openingHours: OpeningHours | null, now: number): boolean {
  if (!openingHours) return true;
  const { opensAt, closesAt } = openingHours;
  const minuteOfDay = (now - getStartOfDay(now)) / MINUTE_MS;
  return opensAt < closesAt
    ? minuteOfDay >= opensAt && minuteOfDay < closesAt
    : minuteOfDay >= opensAt || minuteOfDay < closesAt;
}

export function isStoreOpen(store: Pick<Store, 'isOpen' | 'openingHours'>, now: number): boolean {
  return store.isOpen && isWithinOpeningHours(store.openingHours, now);
}

export function isWithinDeliveryRadius(
  store: Pick<Store, 'lat' | 'lng' | 'deliveryRadiusKm'>,
  destination: Coordinates,
): boolean {
  return calculateStraightLineMeters(store, destination) <= store.deliveryRadiusKm * 1000;
}
