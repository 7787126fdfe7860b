import Mapbox, {
  Camera,
  FillLayer,
  LineLayer,
  MapView,
  MarkerView,
  ShapeSource,
  StyleURL,
  type MapState,
} from '@rnmapbox/maps';
import type { Coordinates } from '@super-delivery/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MarkerBadge } from '../features/map/MarkerBadge';
import { useAnimatedMarker } from '../features/map/markerMotion';
import {
  AREA_STYLE,
  createCircleRing,
  createRouteLine,
  ROUTE_STYLE,
} from '../features/map/overlays';
import { calculateViewport, MAX_ZOOM, MIN_ZOOM, type Size } from '../features/map/projection';
import { useMapSize } from '../features/map/useMapSize';
import type { MapMarker, MapViewProps } from '../services/map';
import { colors, durationsMs, spacing } from '../theme';

/** Mapbox GL misshapes Khmer text, so the basemap's labels are English in both languages. */
const LABEL_LOCALE = { locale: 'en' };
const NO_INSETS = { top: 0, bottom: 0 };

/** Call it once, before any map renders. */
export function configureMapbox(accessToken: string): void {
  // On Android, setTelemetryEnabled creates a map view, which throws without a token.
  void Mapbox.setAccessToken(accessToken).then(() => Mapbox.setTelemetryEnabled(false));
}

function toPosition({ lat, lng }: Coordinates): [number, number] {
  return [lng, lat];
}

function Marker({ marker }: { marker: MapMarker }) {
  const animatedMarker = useAnimatedMarker(marker);
  return (
    <MarkerView allowOverlap coordinate={toPosition(animatedMarker.position)} pointerEvents="none">
      <MarkerBadge marker={animatedMarker} />
    </MarkerView>
  );
}

function Overlays({ area, route = [] }: Pick<MapViewProps, 'area' | 'route'>) {
  return (
    <>
      {area && (
        <ShapeSource
          id="area"
          shape={{
            type: 'Polygon',
            coordinates: [createCircleRing(area.center, area.radiusMeters).map(toPosition)],
          }}
        >
          <FillLayer
            id="area-fill"
            style={{ fillColor: AREA_STYLE.color, fillOpacity: AREA_STYLE.fillOpacity }}
          />
          <LineLayer
            id="area-outline"
            style={{ lineColor: AREA_STYLE.color, lineWidth: AREA_STYLE.outlineWidth }}
          />
        </ShapeSource>
      )}
      {route.length > 1 && (
        <ShapeSource
          id="route"
          shape={{ type: 'LineString', coordinates: createRouteLine(route).map(toPosition) }}
        >
          <LineLayer
            id="route-line"
            style={{
              lineColor: ROUTE_STYLE.color,
              lineWidth: ROUTE_STYLE.width,
              lineCap: 'round',
              // In multiples of the line width.
              lineDasharray: [0, ROUTE_STYLE.dotSpacing / ROUTE_STYLE.width],
            }}
          />
        </ShapeSource>
      )}
    </>
  );
}

function MeasuredMap({ size, ...props }: MapViewProps & { size: Size }) {
  const { camera, markers = [], insets = NO_INSETS, isInteractive = true } = props;
  const cameraRef = useRef<Camera>(null);
  const hasLoadedRef = useRef(false);
  const isMovedByUserRef = useRef(false);
  const hasUnreportedGestureRef = useRef(false);
  const isMotionReduced = useReducedMotion();

  const viewport = calculateViewport(camera, {
    width: size.width,
    height: size.height - insets.top - insets.bottom,
  });
  const padding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: 0,
    paddingRight: 0,
  };
  const cameraStop = { centerCoordinate: toPosition(viewport), zoomLevel: viewport.zoom, padding };
  const [initialStop] = useState(cameraStop);
  const cameraKey = JSON.stringify(camera);

  // Camera's own props would move the map on every render, because it compares them by identity.
  const moveCamera = useEffectEvent(() =>
    cameraRef.current?.setCamera({
      ...(isMovedByUserRef.current ? { padding } : cameraStop),
      animationMode: 'easeTo',
      animationDuration: isMotionReduced ? 0 : durationsMs.slow,
    }),
  );
  useEffect(() => {
    isMovedByUserRef.current = false;
  }, [cameraKey]);
  useEffect(() => {
    moveCamera();
  }, [cameraKey, insets.top, insets.bottom, size.width, size.height]);

  function handleCameraChanged({ gestures }: MapState) {
    if (!gestures.isGestureActive) return;
    isMovedByUserRef.current = true;
    hasUnreportedGestureRef.current = true;
  }

  // After a fling, the idle event no longer says that a gesture caused it.
  function handleMapIdle({ properties }: MapState) {
    const [lng, lat] = properties.center;
    if (!hasUnreportedGestureRef.current || lat === undefined || lng === undefined) return;
    hasUnreportedGestureRef.current = false;
    props.onCenterChange?.({ lat, lng });
  }

  const ornamentBottom = insets.bottom + spacing.sm;
  return (
    <MapView
      style={styles.map}
      styleURL={StyleURL.Street}
      localizeLabels={LABEL_LOCALE}
      // Android's SurfaceView ignores rounded corners and screen transitions.
      surfaceView={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: ornamentBottom, left: spacing.md }}
      attributionPosition={{ bottom: ornamentBottom, right: spacing.md }}
      onCameraChanged={handleCameraChanged}
      onMapIdle={handleMapIdle}
      onDidFinishLoadingMap={() => {
        hasLoadedRef.current = true;
      }}
      // It also fires for one missing tile of a map that works.
      onMapLoadingError={() => {
        if (!hasLoadedRef.current) props.onLoadError?.();
      }}
      testID="mapbox"
    >
      <Camera
        ref={cameraRef}
        defaultSettings={initialStop}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      <Overlays area={props.area} route={props.route} />
      {markers.map((marker) => (
        <Marker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}

export function MapboxMapView(props: MapViewProps) {
  const { size, onLayout } = useMapSize();
  return (
    <View style={styles.map} onLayout={onLayout} testID="map">
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, backgroundColor: colors.surfaceMuted } });
