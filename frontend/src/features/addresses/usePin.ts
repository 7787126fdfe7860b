import { PHNOM_PENH_CENTRE, type Coordinates } from '@super-delivery/domain';
import { useState } from 'react';

import type { PickerRequest } from './pickLocation';
import { useCurrentPosition } from './useCurrentPosition';
import { i18n } from '../../i18n';
import type { MapCamera } from '../../services/map';
import { showToast } from '../../services/toast';

export const PIN_ZOOM = 14.6;

export interface Pin extends Coordinates {
  /** Missing texts come from reverse geocoding. */
  text?: string;
  areaText?: string;
  note?: string;
  isApproximate?: boolean;
}

/** The picker's pin: the user's choice, else the phone's position, else an approximate centre. */
export function usePin({ initial, fallbackCenter = PHNOM_PENH_CENTRE, isTripStop }: PickerRequest) {
  const current = useCurrentPosition({ isAutomatic: !initial && !isTripStop });
  const [chosenPin, setChosenPin] = useState<Pin | null>(initial ?? null);
  const [jump, setJump] = useState<{ target: Coordinates; revision: number } | null>(null);
  const fallbackPin: Pin = {
    lat: fallbackCenter.lat,
    lng: fallbackCenter.lng,
    isApproximate: true,
  };
  const defaultPin: Pin = current.position ?? fallbackPin;
  const origin = initial ?? defaultPin;
  const { lat, lng } = jump?.target ?? origin;
  const camera: MapCamera = { center: { lat, lng }, zoom: PIN_ZOOM, revision: jump?.revision ?? 0 };

  /** Sets the pin and brings the camera to it. */
  function jumpTo(pin: Pin) {
    setChosenPin(pin);
    setJump((previous) => ({ target: pin, revision: (previous?.revision ?? 0) + 1 }));
  }

  /** Sets the pin where the user left the map. A late GPS fix must not move the camera then. */
  function dragTo(center: Coordinates) {
    setChosenPin(center);
    setJump((previous) => previous ?? { target: origin, revision: 0 });
  }

  async function jumpToCurrentPosition() {
    const { position, failure = 'locationUnavailable' } = await current.locate();
    if (position) jumpTo(position);
    else showToast(i18n.t(`addresses.picker.${failure}`));
  }

  return {
    pin: chosenPin ?? defaultPin,
    camera,
    /** Where the picker opened. Search results are ranked from here. */
    origin: { lat: origin.lat, lng: origin.lng },
    isLocating: current.isLocating,
    positionFailure: current.failure,
    jumpTo,
    dragTo,
    jumpToFallback: () => jumpTo(fallbackPin),
    jumpToCurrentPosition,
  };
}
