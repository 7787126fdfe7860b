import {
  calculateStraightLineMeters,
  locationSchema,
  type Address,
  type Coordinates,
  type Location,
} from '@super-delivery/domain';
import { z } from 'zod';

import { toLocation } from './pickLocation';
import { useSavedAddresses } from './useDeliveryAddress';
import type { IconName } from '../../components';
import { en } from '../../i18n/en';
import { km } from '../../i18n/km';
import { createUserStore } from '../../services/userStorage';

const MAX_RECENT_COUNT = 6;
/** About the error of a phone's GPS between buildings. */
const SAME_PLACE_METERS = 40;

export const SUGGESTED_LABELS = ['home', 'work', 'family'] as const;
const LABEL_ICONS = { home: 'home', work: 'briefcase', family: 'heart' } as const;

/** A saved address or a recent place, as a list row. */
export interface KnownPlace {
  key: string;
  icon: IconName;
  title: string;
  subtitle: string;
  location: Location;
}

const useRecentStore = createUserStore(
  'recentPlaces',
  z.object({ locations: z.array(locationSchema) }),
  { locations: [] },
);

export function isSamePlace(first: Coordinates, second: Coordinates): boolean {
  return calculateStraightLineMeters(first, second) <= SAME_PLACE_METERS;
}

export function addRecentPlace(location: Location): void {
  if (location.isApproximate) return;
  useRecentStore.setState(({ locations }) => ({
    locations: [
      toLocation(location),
      ...locations.filter((other) => !isSamePlace(other, location)),
    ].slice(0, MAX_RECENT_COUNT),
  }));
}

/** A label keeps its icon in either language, because it is stored as the user saw it. */
export function getAddressIcon({ label }: Pick<Address, 'label'>): IconName {
  const suggestion = SUGGESTED_LABELS.find((key) =>
    [en, km].some(({ addresses }) => addresses.labels[key] === label),
  );
  return suggestion ? LABEL_ICONS[suggestion] : 'location';
}

/** Splits "Russian Market, Toul Tom Poung, Phnom Penh" at its first comma. */
export function splitPlaceText(text: string): { title: string; subtitle: string } {
  const [title = text, ...rest] = text.split(', ');
  // A house number or a latitude says nothing by itself.
  return /^(#|house|ផ្ទះ|\d)/i.test(title)
    ? { title: text, subtitle: '' }
    : { title, subtitle: rest.join(', ') };
}

/** Returns the saved addresses, and the recent places that are not among them. */
export function useKnownPlaces(): { saved: KnownPlace[]; recent: KnownPlace[] } {
  const addresses = useSavedAddresses().data ?? [];
  const locations = useRecentStore((state) => state.locations);
  return {
    saved: addresses.map((address, index) => ({
      key: `saved-${index}`,
      icon: getAddressIcon(address),
      title: address.label,
      subtitle: address.text,
      location: toLocation(address),
    })),
    recent: locations
      .filter((location) => !addresses.some((address) => isSamePlace(address, location)))
      .map((location, index) => ({
        key: `recent-${index}`,
        icon: 'time-outline',
        ...splitPlaceText(location.text),
        location,
      })),
  };
}
