import { MARKER_SIZE, MarkerBadge } from '@super-delivery/frontend/src/features/map/MarkerBadge';
import { useAnimatedMarker } from '@super-delivery/frontend/src/features/map/markerMotion';
import {
  AREA_STYLE,
  createCircleRing,
  createRouteLine,
  ROUTE_STYLE,
} from '@super-delivery/frontend/src/features/map/overlays';
import {
  calculateViewport,
  type Point,
  type Size,
} from '@super-delivery/frontend/src/features/map/projection';
import { useMapSize } from '@super-delivery/frontend/src/features/map/useMapSize';
import type { MapMarker, MapViewProps } from '@super-delivery/frontend/src/services/map';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';

import { BasemapLayers, MAP_COLORS } from './BasemapLayers';
import { createLinePath, DRAWING_ZOOM, toDrawingPoint } from './drawing';
import { Labels } from './Labels';
import { usePreviewMapState } from './previewMapState';
import { useViewport } from './useViewport';

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

type Locate = (position: MapMarker['position']) => Point;

function Marker({ marker, locate }: { marker: MapMarker; locate: Locate }) {
  const animatedMarker = useAnimatedMarker(marker);
  const { x, y } = locate(animatedMarker.position);
  return (
    <View style={[styles.marker, { left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 }]}>
      <MarkerBadge marker={animatedMarker} />
    </View>
  );
}

function MapCanvas({ size, ...props }: MapViewProps & { size: Size }) {
  const { camera, markers = [], route = [], area, isInteractive = true, onCenterChange } = props;
  const { top, bottom } = props.insets ?? { top: 0, bottom: 0 };
  const visibleHeight = size.height - top - bottom;
  const basemap = usePreviewMapState((state) => state.basemap);
  const { viewport, gesture, zoomBy } = useViewport({
    cameraViewport: calculateViewport(camera, { width: size.width, height: visibleHeight }),
    cameraKey: JSON.stringify(camera),
    isInteractive,
    onCenterChange,
  });

  const scale = 2 ** (viewport.zoom - DRAWING_ZOOM);
  const center = toDrawingPoint(viewport);
  const offsetX = size.width / 2 - center.x * scale;
  const offsetY = top + visibleHeight / 2 - center.y * scale;
  const locate: Locate = (position) => {
    const { x, y } = toDrawingPoint(position);
    return { x: offsetX + x * scale, y: offsetY + y * scale };
  };
  // react-native-web forwards onWheel, which React Native's types do not declare.
  const wheelProps = isInteractive && {
    onWheel: ({ deltaY }: { deltaY: number }) => zoomBy(-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL),
  };

  return (
    <GestureDetector gesture={gesture} touchAction={isInteractive ? 'none' : 'auto'}>
      <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} {...wheelProps}>
        <Svg {...size}>
          <G transform={`translate(${offsetX} ${offsetY}) scale(${scale})`}>
            <BasemapLayers basemap={basemap} zoom={viewport.zoom} />
            {area && (
              <Path
                d={createLinePath(createCircleRing(area.center, area.radiusMeters))}
                fill={AREA_STYLE.color}
                fillOpacity={AREA_STYLE.fillOpacity}
                stroke={AREA_STYLE.color}
                strokeWidth={AREA_STYLE.outlineWidth / scale}
              />
            )}
            {route.length > 1 && (
              <Path
                d={createLinePath(createRouteLine(route))}
                fill="none"
                stroke={ROUTE_STYLE.color}
                strokeWidth={ROUTE_STYLE.width / scale}
                strokeDasharray={[0.01 / scale, ROUTE_STYLE.dotSpacing / scale]}
                strokeLinecap="round"
              />
            )}
          </G>
          <Labels
            zoom={viewport.zoom}
            size={size}
            locate={locate}
            markerPositions={markers.map(({ position }) => position)}
          />
        </Svg>
        {markers.map((marker) => (
          <Marker key={marker.id} marker={marker} locate={locate} />
        ))}
      </View>
    </GestureDetector>
  );
}

/** Stands in for the Mapbox adapter where its native module and token are unavailable. */
export function PreviewMap(props: MapViewProps) {
  const { size, onLayout } = useMapSize();
  const isFailing = usePreviewMapState((state) => state.isFailing);
  const reportLoadError = useEffectEvent(() => props.onLoadError?.());
  useEffect(() => {
    if (isFailing) reportLoadError();
  }, [isFailing]);

  return (
    <View style={styles.map} testID="map" onLayout={onLayout}>
      {size && !isFailing && <MapCanvas {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: MAP_COLORS.land },
  marker: { position: 'absolute', pointerEvents: 'none' },
});
