import {
  calculateStraightLineMeters,
  formatCoordinates,
  type Location,
} from '@super-delivery/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapMarker } from '../../services/map';
import { isSamePlace, useKnownPlaces } from '../addresses/knownPlaces';
import { pickTripStop } from '../addresses/pickLocation';
import { useCurrentPosition } from '../addresses/useCurrentPosition';
import { useReverseGeocode } from '../addresses/useReverseGeocode';

export type StopName = 'pickup' | 'dropoff';
type Stops = Record<StopName, Location | null>;

/** Returns the phone's position as a stop. At a saved address, that address with its note. */
function useCurrentStop(): { stop: Location | null; isLoading: boolean } {
  const { position, isLocating } = useCurrentPosition({ isAutomatic: true });
  const savedStop = useKnownPlaces().saved.find(
    ({ location }) => position && !location.isApproximate && isSamePlace(location, position),
  )?.location;
  const geocode = useReverseGeocode(position && !savedStop ? position : null);
  if (savedStop) return { stop: savedStop, isLoading: false };
  if (!position || geocode.isLoading)
    return { stop: null, isLoading: isLocating || geocode.isLoading };
  const text = geocode.description?.text ?? formatCoordinates(position);
  return { stop: { ...position, text, note: '', isApproximate: false }, isLoading: false };
}

/** The two stops of a ride or a parcel. The pickup defaults to the phone's position. */
export function useTrip(pickupMarkerKind: 'person' | 'parcel') {
  const { t } = useTranslation();
  const current = useCurrentStop();
  const [chosenStops, setChosenStops] = useState<Partial<Stops>>({});
  const { pickup = current.stop, dropoff = null } = chosenStops;
  const stops: Stops = { pickup, dropoff };
  const hasApproximateStop = [pickup, dropoff].some((stop) => stop?.isApproximate);

  function setStop(name: StopName, location: Location) {
    setChosenStops((previous) => ({ ...previous, [name]: location }));
  }

  async function pickStop(name: StopName) {
    const location = await pickTripStop({
      title: t(`booking.pickerTitles.${name}`),
      initial: stops[name],
      fallbackCenter: pickup ?? dropoff ?? undefined,
    });
    if (location) setStop(name, location);
  }

  function findBlockingReason(): string | null {
    if (!pickup) return t('booking.pickupMissing');
    if (!dropoff) return t('booking.dropoffMissing');
    // A typed address has its fallback pin on the other stop.
    return !hasApproximateStop && isSamePlace(pickup, dropoff) ? t('booking.samePlace') : null;
  }

  const markers: MapMarker[] = [];
  if (pickup) markers.push({ id: 'pickup', kind: pickupMarkerKind, position: pickup });
  if (dropoff) markers.push({ id: 'dropoff', kind: 'flag', position: dropoff });
  const positions = markers.map(({ position: { lat, lng } }) => ({ lat, lng }));

  return {
    ...stops,
    isLocating: current.isLoading,
    straightLineMeters: pickup && dropoff ? calculateStraightLineMeters(pickup, dropoff) : null,
    hasApproximateStop,
    blockingReason: findBlockingReason(),
    mapProps: { camera: { fit: positions }, markers, route: positions },
    setStop,
    pickStop,
    swapStops: () => setChosenStops({ pickup: dropoff, dropoff: pickup }),
  };
}

export type Trip = ReturnType<typeof useTrip>;
