import { calculateStraightLineMeters, getStartOfDay, MINUTE_MS, type Coordinates } from '../common';
import type { Store } from './documents';

export function isStoreOpen(store: Pick<Store, 'isOpen' | 'openingHours'>, now: number): boolean {
  if (!store.isOpen || !store.openingHours) return store.isOpen;
  const { opensAt, closesAt } = store.openingHours;
  const minuteOfDay = (now - getStartOfDay(now)) / MINUTE_MS;
  return opensAt < closesAt
    ? minuteOfDay >= opensAt && minuteOfDay < closesAt
    : minuteOfDay >= opensAt || minuteOfDay < closesAt;
}

export function isWithinDeliveryRadius(
  store: Pick<Store, 'lat' | 'lng' | 'deliveryRadiusKm'>,
  destination: Coordinates,
): boolean {
  return calculateStraightLineMeters(store, destination) <= store.deliveryRadiusKm * 1000;
}
