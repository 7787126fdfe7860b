import type { Coordinates } from '@super-delivery/domain';
import {
  MAX_ZOOM,
  MIN_ZOOM,
  projectCoordinates,
  unprojectPoint,
  type Viewport,
} from '@super-delivery/frontend/src/features/map/projection';
import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

interface ViewportOptions {
  /** Applies until the user moves the map, and again whenever `cameraKey` changes. */
  cameraViewport: Viewport;
  cameraKey: string;
  isInteractive: boolean;
  onCenterChange?: (center: Coordinates) => void;
}

function panViewport(viewport: Viewport, deltaX: number, deltaY: number): Viewport {
  const { x, y } = projectCoordinates(viewport, viewport.zoom);
  return { ...viewport, ...unprojectPoint({ x: x - deltaX, y: y - deltaY }, viewport.zoom) };
}

export function useViewport(options: ViewportOptions) {
  const { cameraViewport, cameraKey, isInteractive, onCenterChange } = options;
  const [moved, setMoved] = useState<{ cameraKey: string; viewport: Viewport } | null>(null);
  const [drag, setDrag] = useState({ x: 0, y: 0 });
  const getRestingViewport = (state: typeof moved) =>
    state?.cameraKey === cameraKey ? state.viewport : cameraViewport;
  const restingViewport = getRestingViewport(moved);

  function zoomBy(levelDelta: number) {
    setMoved((state) => {
      const viewport = getRestingViewport(state);
      const zoom = clamp(viewport.zoom + levelDelta, MIN_ZOOM, MAX_ZOOM);
      return { cameraKey, viewport: { ...viewport, zoom } };
    });
  }

  const pan = Gesture.Pan()
    .onUpdate(({ translationX, translationY }) => setDrag({ x: translationX, y: translationY }))
    .onEnd(({ translationX, translationY }) => {
      const viewport = panViewport(restingViewport, translationX, translationY);
      setMoved((state) => ({
        cameraKey,
        viewport: { ...viewport, zoom: getRestingViewport(state).zoom },
      }));
      setDrag({ x: 0, y: 0 });
      onCenterChange?.({ lat: viewport.lat, lng: viewport.lng });
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => zoomBy(Math.log2(scaleChange)));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => zoomBy(1));
  const gestures = [pan, pinch, doubleTap].map((gesture) =>
    gesture.runOnJS(true).enabled(isInteractive),
  );

  return {
    viewport: panViewport(restingViewport, drag.x, drag.y),
    gesture: Gesture.Simultaneous(...gestures),
    zoomBy,
  };
}
