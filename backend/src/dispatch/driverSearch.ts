import {
  calculateStraightLineMeters,
  DISPATCH_RADIUS_METERS,
  MAX_POSITION_AGE_MS,
  toRadians,
  type Coordinates,
  type DriverState,
  type Vehicle,
} from '@super-delivery/domain';
import { sortBy } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';
import type { BackendContext } from '../core/context';

/** Small steps keep the first non-empty one from reading a whole district. */
const SEARCH_RADII_METERS = [600, 1200, 2200, 3500, DISPATCH_RADIUS_METERS];
const MAX_DRIVERS_PER_STEP = 200;
/** Slightly below the true value, so that a bounding box contains its whole circle. */
const METERS_PER_DEGREE = 111_000;

export interface NearbyDriver {
  driverId: string;
  straightLineMeters: number;
}

/** Narrows `query` to documents whose `lat` and `lng` are in the square around a circle. */
export function filterByBoundingBox<T>(query: Query<T>, center: Coordinates, radiusMeters: number) {
  const latDelta = radiusMeters / METERS_PER_DEGREE;
  const lngDelta = latDelta / Math.cos(toRadians(center.lat));
  return query
    .where('lat', '>=', center.lat - latDelta)
    .where('lat', '<=', center.lat + latDelta)
    .where('lng', '>=', center.lng - lngDelta)
    .where('lng', '<=', center.lng + lngDelta);
}

export function getDriverPosition({ lat, lng }: DriverState): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function isDriverIdle(driver: DriverState): boolean {
  return driver.online && driver.approvalStatus === 'approved' && driver.activeOrderId === null;
}

export function queryIdleDrivers(context: BackendContext) {
  return getCollection(context, 'driverStates')
    .where('online', '==', true)
    .where('activeOrderId', '==', null);
}

/**
 * Yields the idle drivers with a current position within the dispatch radius, nearest first. A
 * wider radius is read only when the caller asks for more. A null `vehicle` matches any.
 */
export async function* findIdleDrivers(
  context: BackendContext,
  center: Coordinates,
  vehicle: Vehicle | null,
): AsyncGenerator<NearbyDriver> {
  const idleDrivers = queryIdleDrivers(context)
    .where('updatedAt', '>=', context.clock.now() - MAX_POSITION_AGE_MS)
    .limit(MAX_DRIVERS_PER_STEP);
  const query = vehicle ? idleDrivers.where('vehicle', '==', vehicle) : idleDrivers;
  const yieldedIds = new Set<string>();

  for (const radiusMeters of SEARCH_RADII_METERS) {
    const { docs } = await filterByBoundingBox(query, center, radiusMeters).get();
    const drivers = docs.flatMap((snapshot) => {
      const position = getDriverPosition(snapshot.data());
      if (!position || !isDriverIdle(snapshot.data()) || yieldedIds.has(snapshot.id)) return [];
      const straightLineMeters = calculateStraightLineMeters(center, position);
      return straightLineMeters <= radiusMeters
        ? { driverId: snapshot.id, straightLineMeters }
        : [];
    });
    for (const driver of sortBy(drivers, ['straightLineMeters'])) {
      yieldedIds.add(driver.driverId);
      yield driver;
    }
  }
}
