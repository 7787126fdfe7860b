import type { Coordinates } from '@super-delivery/domain';

export interface LocationFix extends Coordinates {
  /** Degrees clockwise from north. */
  heading: number;
  /** Epoch milliseconds on the phone's clock. */
  time: number;
}

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface TrackingOptions {
  /** Text of Android's foreground service notification. */
  notificationTitle: string;
  notificationBody: string;
  onFix: (fix: LocationFix) => void;
}

export interface LocationService {
  /** Shows no prompt. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Rejects without permission or when the phone has no fix. */
  getCurrentFix(): Promise<LocationFix>;
  /** Reports fixes in the foreground and the background until `stopTracking`. */
  startTracking(options: TrackingOptions): Promise<void>;
  stopTracking(): Promise<void>;
}
