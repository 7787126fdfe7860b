import { JOB_POSITION_INTERVAL_MS } from '@super-delivery/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapMarker } from '../../services/map';

/** 25 frames a second: each frame is a React render and a native marker update. */
const FRAME_INTERVAL_MS = 40;
/** A turn completes in this fraction of the move, so that the marker faces where it goes. */
const TURN_FRACTION = 0.25;

export interface Pose {
  lat: number;
  lng: number;
  heading: number;
}

/** Turns through the smaller angle. `progress` is from 0 to 1. */
export function interpolatePose(from: Pose, to: Pose, progress: number): Pose {
  const turnDegrees = ((to.heading - from.heading + 540) % 360) - 180;
  return {
    lat: from.lat + (to.lat - from.lat) * progress,
    lng: from.lng + (to.lng - from.lng) * progress,
    heading: (from.heading + turnDegrees * Math.min(1, progress / TURN_FRACTION) + 360) % 360,
  };
}

/** Moves a driver to each new position over one publishing interval. Other markers are unchanged. */
export function useAnimatedMarker(marker: MapMarker): MapMarker {
  const isAnimated = !useReducedMotion() && marker.kind === 'driver';
  const { lat, lng } = marker.position;
  const heading = marker.kind === 'driver' ? marker.heading : 0;
  const [pose, setPose] = useState<Pose>({ lat, lng, heading });
  const getPose = useEffectEvent(() => pose);

  useEffect(() => {
    const from = getPose();
    const isAtTarget = from.lat === lat && from.lng === lng && from.heading === heading;
    if (!isAnimated || isAtTarget) return undefined;
    const startTime = Date.now();
    const timer = setInterval(() => {
      const progress = Math.min(1, (Date.now() - startTime) / JOB_POSITION_INTERVAL_MS);
      setPose(interpolatePose(from, { lat, lng, heading }, progress));
      if (progress === 1) clearInterval(timer);
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [heading, isAnimated, lat, lng]);

  return isAnimated ? { ...marker, position: pose, heading: pose.heading } : marker;
}
