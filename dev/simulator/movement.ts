import { calculateStraightLineMeters, toRadians, type Coordinates } from '@super-delivery/domain';

/** Returns the position `stepMeters` from `origin` towards `target`, without passing it. */
export function moveTowards(
  origin: Coordinates,
  target: Coordinates,
  stepMeters: number,
): Coordinates {
  const fraction = Math.min(1, stepMeters / calculateStraightLineMeters(origin, target));
  return {
    lat: origin.lat + (target.lat - origin.lat) * fraction,
    lng: origin.lng + (target.lng - origin.lng) * fraction,
  };
}

/** Returns degrees clockwise from north, from 0 to 360. */
export function calculateHeading(origin: Coordinates, target: Coordinates): number {
  const east = (target.lng - origin.lng) * Math.cos(toRadians(origin.lat));
  return ((Math.atan2(east, target.lat - origin.lat) * 180) / Math.PI + 360) % 360;
}
