import type { Coordinates } from '@super-delivery/domain';
import {
  projectCoordinates,
  type Point,
} from '@super-delivery/frontend/src/features/map/projection';

/** Paths use points at this zoom level, where one unit is about 4.7 m. */
export const DRAWING_ZOOM = 14;
export const METERS_PER_UNIT = 4.68;
// Small values near the city keep paths precise in 32-bit floats.
const ORIGIN = projectCoordinates({ lat: 11.56, lng: 104.92 }, DRAWING_ZOOM);

export const BASEMAP_FILE_NAME = 'basemap.json';

/** SVG path data by the `layer` property of the GeoJSON features. */
export type Basemap = Partial<Record<string, string>>;

export function toDrawingPoint(position: Coordinates): Point {
  const { x, y } = projectCoordinates(position, DRAWING_ZOOM);
  return { x: x - ORIGIN.x, y: y - ORIGIN.y };
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function createLinePath(positions: Coordinates[]): string {
  return `M${positions.map(toDrawingPoint).map(formatPoint).join('L')}`;
}

/** Rounds each corner with a quadratic curve between the midpoints of its segments. */
export function createCurvePath(positions: Coordinates[]): string {
  const points = positions.map(toDrawingPoint);
  return points
    .map((point, index) => {
      const next = points[index + 1];
      if (index === 0) return `M${formatPoint(point)}`;
      if (!next) return `L${formatPoint(point)}`;
      const midpoint = { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 };
      return `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
    })
    .join('');
}
