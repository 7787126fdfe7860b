export interface Coordinates {
  lat: number;
  lng: number;
}

export const CAMBODIA_BOUNDS = { south: 9.9, north: 14.7, west: 102.3, east: 107.65 };
export const PHNOM_PENH_CENTRE: Coordinates = { lat: 11.5564, lng: 104.9282 };

const EARTH_RADIUS_METERS = 6_371_000;
const ROAD_DISTANCE_FACTOR = 1.3;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function isInCambodia({ lat, lng }: Coordinates): boolean {
  const { south, north, west, east } = CAMBODIA_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

/** Returns the haversine distance, rounded to the metre. */
export function calculateStraightLineMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine)));
}

/** Returns the distance that fees, fares and displayed distances use. Radii are straight-line. */
export function estimateRoadMeters(straightLineMeters: number): number {
  return Math.round(straightLineMeters * ROAD_DISTANCE_FACTOR);
}
