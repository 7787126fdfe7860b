import { JOB_POSITION_INTERVAL_MS, SECOND_MS } from '@super-delivery/domain';
import { maxBy, withTimeout } from 'es-toolkit';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type {
  LocationFix,
  LocationPermission,
  LocationService,
  TrackingOptions,
} from '../services/location';
import { colors } from '../theme';

export const TRACKING_TASK_NAME = 'driver-location';
export const FIX_TIMEOUT_MS = 15 * SECOND_MS;
/** A cached fix this recent and this accurate saves the seconds that a new one takes. */
const CACHED_FIX_LIMITS = { maxAge: 10 * SECOND_MS, requiredAccuracy: 50 };
/** Below this speed, in metres per second, the reported heading is noise. */
const MIN_HEADING_SPEED = 1;

function toPermission({ status }: Location.LocationPermissionResponse): LocationPermission {
  if (status === Location.PermissionStatus.GRANTED) return 'granted';
  return status === Location.PermissionStatus.DENIED ? 'denied' : 'undetermined';
}

async function stopLocationUpdates(): Promise<void> {
  // Stopping a task that is not registered throws.
  if (await TaskManager.isTaskRegisteredAsync(TRACKING_TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TRACKING_TASK_NAME);
  }
}

/**
 * Call it once, at the top level of the entry module: the system can start the app without any
 * view to run the task, which must be defined by then.
 */
export function createExpoLocationService(): LocationService {
  let onFix: TrackingOptions['onFix'] | null = null;
  let lastHeading = 0;

  function toFix({ coords, timestamp }: Location.LocationObject): LocationFix {
    // A phone at rest reports a heading of -1 on iOS and 0 on Android.
    const { heading, speed } = coords;
    if (heading !== null && heading >= 0 && (speed ?? 0) >= MIN_HEADING_SPEED)
      lastHeading = heading;
    return {
      lat: coords.latitude,
      lng: coords.longitude,
      heading: lastHeading,
      time: Math.round(timestamp),
    };
  }

  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
    TRACKING_TASK_NAME,
    async ({ data, error }) => {
      // The system restores the task after the app was terminated, when nothing publishes its fixes.
      if (!onFix) return stopLocationUpdates();
      // An error is a temporary loss of signal. The server skips a driver whose position is old.
      const latest = error ? undefined : maxBy(data.locations, ({ timestamp }) => timestamp);
      if (latest) onFix(toFix(latest));
    },
  );

  return {
    getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
    // Updates that start in the foreground continue in the background on both platforms with this
    // permission, so the app never asks for "Always".
    requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
    async getCurrentFix() {
      const cached = await Location.getLastKnownPositionAsync(CACHED_FIX_LIMITS);
      const readPosition = () =>
        Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
      return toFix(cached ?? (await withTimeout(readPosition, FIX_TIMEOUT_MS)));
    },
    async startTracking(options) {
      onFix = options.onFix;
      await Location.startLocationUpdatesAsync(TRACKING_TASK_NAME, {
        accuracy: Location.Accuracy.High,
        // Android only.
        timeInterval: JOB_POSITION_INTERVAL_MS,
        distanceInterval: 0,
        foregroundService: {
          notificationTitle: options.notificationTitle,
          notificationBody: options.notificationBody,
          notificationColor: colors.primary,
          killServiceOnDestroy: true,
        },
        // iOS only. A pause would suspend the app, and the driver would stop receiving offers.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        activityType: Location.ActivityType.AutomotiveNavigation,
      });
    },
    async stopTracking() {
      onFix = null;
      await stopLocationUpdates();
    },
  };
}
