import { createContext, use } from 'react';

import type { BackendClient, Unsubscribe } from './backendClient';
import type { LocationService } from './location';
import type { MapViewComponent } from './map';
import type { PushService } from './push';

export interface NetworkService {
  subscribe(onChange: (hasNetwork: boolean) => void): Unsubscribe;
}

/** Everything outside the app. Each entry point passes its own implementations. */
export interface Services {
  backend: BackendClient;
  MapView: MapViewComponent;
  locationService: LocationService;
  networkService: NetworkService;
  pushService: PushService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
