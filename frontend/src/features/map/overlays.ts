import { toRadians, type Coordinates } from '@super-delivery/domain';
import { range, windowed } from 'es-toolkit';

import { colors } from '../../theme';

export const ROUTE_STYLE = { color: colors.primary, width: 4, dotSpacing: 9 };
export const AREA_STYLE = { color: colors.highlight, fillOpacity: 0.2, outlineWidth: 2 };

const ARC_SEGMENT_COUNT = 24;
/** The height of an arc, as a fraction of its chord. */
const ARC_HEIGHT_RATIO = 0.07;
const CIRCLE_STEP_DEGREES = 6;
const METERS_PER_LATITUDE_DEGREE = 111_195;

function createArc(from: Coordinates, to: Coordinates): Coordinates[] {
  const latDelta = to.lat - from.lat;
  const lngDelta = to.lng - from.lng;
  return range(ARC_SEGMENT_COUNT + 1).map((index) => {
    const progress = index / ARC_SEGMENT_COUNT;
    const offset = 4 * progress * (1 - progress) * ARC_HEIGHT_RATIO;
    return {
      lat: from.lat + latDelta * progress - lngDelta * offset,
      lng: from.lng + lngDelta * progress + latDelta * offset,
    };
  });
}

/** Joins `stops` with arcs, so that the line is not mistaken for a road route. */
export function createRouteLine(stops: Coordinates[]): Coordinates[] {
  return windowed(stops, 2).flatMap(([from, to]) => (from && to ? createArc(from, to) : []));
}

/** Returns a closed ring. */
export function createCircleRing(center: Coordinates, radiusMeters: number): Coordinates[] {
  const latRadius = radiusMeters / METERS_PER_LATITUDE_DEGREE;
  const lngRadius = latRadius / Math.cos(toRadians(center.lat));
  return [...range(0, 360, CIRCLE_STEP_DEGREES), 0].map((degrees) => ({
    lat: center.lat + latRadius * Math.sin(toRadians(degrees)),
    lng: center.lng + lngRadius * Math.cos(toRadians(degrees)),
  }));
}
