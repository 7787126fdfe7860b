import { createExpoLocationService } from './expoLocationService';
import { createFirestorePushService } from './firestorePushService';
import { configureMapbox, MapboxMapView } from './MapboxMapView';
import { createNetInfoNetworkService } from './netInfoNetworkService';
import { requireVariable } from './requireVariable';
import type { BackendClient } from '../services/backendClient';
import type { Services } from '../services/ServicesContext';

/** The real map, GPS, network state and push delivery of a phone. */
export function createDeviceServices(backend: BackendClient): Services {
  configureMapbox(
    requireVariable('EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN', process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN),
  );
  return {
    backend,
    MapView: MapboxMapView,
    locationService: createExpoLocationService(),
    networkService: createNetInfoNetworkService(),
    pushService: createFirestorePushService(backend),
  };
}
