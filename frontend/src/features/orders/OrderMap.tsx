import {
  PHNOM_PENH_CENTRE,
  type Coordinates,
  type DriverState,
  type OrderType,
} from '@super-delivery/domain';
import { useState } from 'react';

import type { MapMarker, MapViewProps } from '../../services/map';
import { useServices } from '../../services/ServicesContext';

const IDLE_ZOOM = 14;
const MARKER_KINDS = {
  delivery: { pickup: 'store', dropoff: 'home' },
  ride: { pickup: 'person', dropoff: 'flag' },
  express: { pickup: 'parcel', dropoff: 'flag' },
} as const;

export interface Trip {
  id: string;
  type: OrderType;
  pickup: Coordinates;
  dropoff: Coordinates;
  nextStop: 'pickup' | 'dropoff';
}

function createDriverMarker(driver: DriverState | null): MapMarker | null {
  if (!driver || driver.lat === null || driver.lng === null) return null;
  const { lat, lng, vehicle, heading } = driver;
  return { id: 'driver', kind: 'driver', position: { lat, lng }, vehicle, heading };
}

/** Returns the first `position` seen since `key` last changed. */
function useFirstPosition(key: string, position: Coordinates | undefined) {
  const [first, setFirst] = useState<{ key: string; position: Coordinates } | null>(null);
  if (position && first?.key !== key) setFirst({ key, position });
  return first?.key === key ? first.position : undefined;
}

interface OrderMapProps {
  /** Without a trip, the map centres on the driver. */
  trip: Trip | null;
  driver: DriverState | null;
  insets: MapViewProps['insets'];
}

export function OrderMap({ trip, driver, insets }: OrderMapProps) {
  const { MapView } = useServices();
  const driverMarker = createDriverMarker(driver);
  const driverMarkers = driverMarker ? [driverMarker] : [];
  const position = driverMarker?.position;
  // The camera frames the first position only. Following later ones would undo the user's pan.
  const origin = useFirstPosition(`${trip?.id}:${driver?.id}`, position);

  if (!trip) {
    const camera = { center: position ?? PHNOM_PENH_CENTRE, zoom: IDLE_ZOOM };
    return <MapView camera={camera} markers={driverMarkers} insets={insets} />;
  }
  const { type, pickup, dropoff, nextStop } = trip;
  return (
    <MapView
      camera={{ fit: origin && nextStop === 'pickup' ? [origin, pickup] : [pickup, dropoff] }}
      markers={[
        { id: 'pickup', kind: MARKER_KINDS[type].pickup, position: pickup },
        { id: 'dropoff', kind: MARKER_KINDS[type].dropoff, position: dropoff },
        ...driverMarkers,
      ]}
      route={position ? [position, trip[nextStop]] : [pickup, dropoff]}
      insets={insets}
    />
  );
}
