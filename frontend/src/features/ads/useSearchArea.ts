import {
  isInCambodia,
  type AdFilters,
  type AdRadiusKm,
  type Coordinates,
} from '@super-delivery/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocationService } from '../../services/location';
import { useServices } from '../../services/ServicesContext';
import { pickLocation } from '../addresses/pickLocation';
import { useDeliveryAddress } from '../addresses/useDeliveryAddress';

type SearchCenter = Coordinates &
  ({ source: 'device' } | { source: 'saved_address' | 'picker'; text: string });

/** Returns null without permission, without a fix, and outside Cambodia. */
async function locateDevice(locationService: LocationService): Promise<SearchCenter | null> {
  if ((await locationService.requestPermission()) !== 'granted') return null;
  const fix = await locationService.getCurrentFix().catch(() => null);
  return fix && isInCambodia(fix) ? { lat: fix.lat, lng: fix.lng, source: 'device' } : null;
}

/** The "near me" filter. Its centre is the phone, else the saved address, else a picked place. */
export function useSearchArea() {
  const { t } = useTranslation();
  const { locationService } = useServices();
  const { address } = useDeliveryAddress();
  const [selection, setSelection] = useState<{ center: SearchCenter; radiusKm: AdRadiusKm }>();
  const [activity, setActivity] = useState<'idle' | 'locating' | 'picking'>('idle');

  async function pickCenter(radiusKm: AdRadiusKm) {
    setActivity('picking');
    const location = await pickLocation({
      title: t('ads.filters.pickCenter'),
      fallbackCenter: selection?.center,
    });
    setActivity('idle');
    if (location) setSelection({ radiusKm, center: { ...location, source: 'picker' } });
  }

  /** A null `radiusKm` selects all of Cambodia. */
  async function selectRadius(radiusKm: AdRadiusKm | null) {
    if (radiusKm === null) return setSelection(undefined);
    if (selection) return setSelection({ ...selection, radiusKm });
    setActivity('locating');
    const deviceCenter = await locateDevice(locationService);
    setActivity('idle');
    if (deviceCenter) setSelection({ radiusKm, center: deviceCenter });
    else if (address) setSelection({ radiusKm, center: { ...address, source: 'saved_address' } });
    else await pickCenter(radiusKm);
  }

  const filter: AdFilters['area'] = selection
    ? {
        center: { lat: selection.center.lat, lng: selection.center.lng },
        radiusKm: selection.radiusKm,
      }
    : null;
  return { selection, filter, activity, selectRadius, pickCenter };
}

export type SearchArea = ReturnType<typeof useSearchArea>;
