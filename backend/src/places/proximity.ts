import type { Coordinates } from '@super-delivery/domain';

export const METERS_PER_LATITUDE_DEGREE = 111_195;
/** At 12.3° N, the middle of Cambodia. The error is at most 1% at its borders. */
const METERS_PER_LONGITUDE_DEGREE = 108_640;

/** A planar distance, cheap enough to calculate for thousands of places on each request. */
export function estimateMeters(from: Coordinates, to: Coordinates): number {
  const northMeters = (to.lat - from.lat) * METERS_PER_LATITUDE_DEGREE;
  const eastMeters = (to.lng - from.lng) * METERS_PER_LONGITUDE_DEGREE;
  return Math.sqrt(northMeters * northMeters + eastMeters * eastMeters);
}

export function findNearest<T extends Coordinates>(
  candidates: readonly T[],
  position: Coordinates,
  maxMeters: number,
  isEligible: (candidate: T) => boolean = () => true,
): T | undefined {
  let nearest: T | undefined;
  let nearestMeters = maxMeters;
  for (const candidate of candidates) {
    const meters = estimateMeters(position, candidate);
    if (meters < nearestMeters && isEligible(candidate)) {
      nearest = candidate;
      nearestMeters = meters;
    }
  }
  return nearest;
}
