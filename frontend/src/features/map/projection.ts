import { PHNOM_PENH_CENTRE, toRadians, type Coordinates } from '@super-delivery/domain';
import { clamp } from 'es-toolkit';

import type { MapCamera } from '../../services/map';

export interface Point {
  x: number;
  y: number;
}

export interface Viewport extends Coordinates {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export const MIN_ZOOM = 5;
export const MAX_ZOOM = 18;
const MAX_FIT_ZOOM = 14;
/** Keeps the largest marker inside the visible area. */
const FIT_PADDING = 48;
/** A small map gives up padding, so that the positions keep this share of it. */
const MIN_FIT_RATIO = 0.6;
/** The width of the world, in points, at Mapbox's zoom level 0. */
const WORLD_SIZE = 512;

/** Returns the Web Mercator position, in points at `zoom`. */
export function projectCoordinates({ lat, lng }: Coordinates, zoom: number): Point {
  const worldSize = WORLD_SIZE * 2 ** zoom;
  return {
    x: (lng / 360) * worldSize,
    y: (-Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI)) * worldSize,
  };
}

export function unprojectPoint({ x, y }: Point, zoom: number): Coordinates {
  const worldSize = WORLD_SIZE * 2 ** zoom;
  return {
    lat: (Math.atan(Math.sinh((-y / worldSize) * 2 * Math.PI)) * 180) / Math.PI,
    lng: (x / worldSize) * 360,
  };
}

function measureRange(values: number[]): { middle: number; length: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { middle: (min + max) / 2, length: max - min };
}

function calculateFitZoom(visibleLength: number, lengthAtZoomZero: number): number {
  const fitLength = Math.max(1, visibleLength * MIN_FIT_RATIO, visibleLength - 2 * FIT_PADDING);
  return Math.log2(fitLength / lengthAtZoomZero);
}

/** `visibleSize` is the size of the map less its insets. */
export function calculateViewport(camera: MapCamera, visibleSize: Size): Viewport {
  if ('center' in camera) {
    return { lat: camera.center.lat, lng: camera.center.lng, zoom: camera.zoom };
  }
  const positions = camera.fit.length > 0 ? camera.fit : [PHNOM_PENH_CENTRE];
  const points = positions.map((position) => projectCoordinates(position, 0));
  const xRange = measureRange(points.map(({ x }) => x));
  const yRange = measureRange(points.map(({ y }) => y));
  const zoom = Math.min(
    calculateFitZoom(visibleSize.width, xRange.length),
    calculateFitZoom(visibleSize.height, yRange.length),
  );
  return {
    ...unprojectPoint({ x: xRange.middle, y: yRange.middle }, 0),
    zoom: clamp(zoom, MIN_ZOOM, MAX_FIT_ZOOM),
  };
}
