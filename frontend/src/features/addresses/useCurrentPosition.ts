import { isInCambodia, type Coordinates } from '@super-delivery/domain';
import { useQuery } from '@tanstack/react-query';
import { attemptAsync } from 'es-toolkit';
import { useId } from 'react';

import type { LocationService } from '../../services/location';
import { useServices } from '../../services/ServicesContext';

export type PositionFailure = 'locationDenied' | 'locationUnavailable' | 'locationOutside';

interface PositionResult {
  position?: Coordinates;
  failure?: PositionFailure;
}

async function findCurrentPosition(locationService: LocationService): Promise<PositionResult> {
  const permission = await locationService.requestPermission();
  if (permission !== 'granted') return { failure: 'locationDenied' };
  const [, fix] = await attemptAsync(() => locationService.getCurrentFix());
  if (!fix) return { failure: 'locationUnavailable' };
  if (!isInCambodia(fix)) return { failure: 'locationOutside' };
  return { position: { lat: fix.lat, lng: fix.lng } };
}

/** Asks for the permission and the position: once on mount if `isAutomatic`, and on `locate`. */
export function useCurrentPosition({ isAutomatic }: { isAutomatic: boolean }) {
  const { locationService } = useServices();
  const instanceId = useId();
  const { data, isFetching, refetch } = useQuery({
    // Screens in one stack do not share a result: a new fix must not move another screen's pin.
    queryKey: ['currentPosition', instanceId],
    queryFn: () => findCurrentPosition(locationService),
    enabled: isAutomatic,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
  return {
    ...data,
    isLocating: isFetching,
    locate: async (): Promise<PositionResult> => (await refetch()).data ?? {},
  };
}
