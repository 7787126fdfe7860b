import type { Coordinates } from '@super-delivery/domain';
import type {
  LocationFix,
  LocationPermission,
  LocationService,
} from '@super-delivery/frontend/src/services/location';

import { TEST_POSITION } from './testLogins';

export interface FakeLocation extends LocationService {
  setPosition(position: Coordinates, heading?: number): void;
  setPermission(permission: LocationPermission): void;
  isTracking(): boolean;
}

export function createFakeLocation(): FakeLocation {
  let permission: LocationPermission = 'undetermined';
  let pose = { ...TEST_POSITION, heading: 0 };
  let onFix: ((fix: LocationFix) => void) | undefined;
  const createFix = (): LocationFix => ({ ...pose, time: Date.now() });

  return {
    getPermission: () => Promise.resolve(permission),
    requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return Promise.resolve(permission);
    },
    getCurrentFix: () =>
      permission === 'granted'
        ? Promise.resolve(createFix())
        : Promise.reject(new Error(`location permission is ${permission}`)),
    startTracking(options) {
      onFix = options.onFix;
      onFix(createFix());
      return Promise.resolve();
    },
    stopTracking() {
      onFix = undefined;
      return Promise.resolve();
    },
    setPosition({ lat, lng }, heading = 0) {
      pose = { lat, lng, heading };
      onFix?.(createFix());
    },
    setPermission(value) {
      permission = value;
    },
    isTracking: () => onFix !== undefined,
  };
}
