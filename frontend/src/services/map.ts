import type { Coordinates, Vehicle } from '@super-delivery/domain';
import type { ComponentType } from 'react';

export type MapMarker = { id: string; position: Coordinates } & (
  | { kind: 'store' | 'home' | 'person' | 'parcel' | 'flag' }
  | { kind: 'driver'; vehicle: Vehicle; heading: number }
);

/** The map moves whenever the camera's value changes. `zoom` is a Mapbox zoom level. */
export type MapCamera = ({ center: Coordinates; zoom: number } | { fit: Coordinates[] }) & {
  /** Change it to return to the same camera after the user moved the map. */
  revision?: number;
};

export interface MapViewProps {
  camera: MapCamera;
  markers?: MapMarker[];
  /** Points that a dotted line joins, in sequence. */
  route?: Coordinates[];
  /** A shaded circle, for an area whose exact position is private. */
  area?: { center: Coordinates; radiusMeters: number };
  /** Heights, in points, that other content covers. The camera centres between them. */
  insets?: { top: number; bottom: number };
  /** Defaults to true. */
  isInteractive?: boolean;
  /** Called when a user's gesture ends, with the coordinates at the centre between `insets`. */
  onCenterChange?: (center: Coordinates) => void;
  /** Called when the map fails before its first successful load. */
  onLoadError?: () => void;
}

/** Fills its parent. */
export type MapViewComponent = ComponentType<MapViewProps>;
