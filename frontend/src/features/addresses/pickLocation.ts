import type { Coordinates, Location } from '@super-delivery/domain';
import { router } from 'expo-router';

/** `areaText` names only the neighbourhood and the city. */
export type PickedLocation = Location & { areaText: string };

export interface PickerOptions {
  title: string;
  initial?: Location | null;
  /** The position of a typed address when no pin is set. Defaults to the centre of Phnom Penh. */
  fallbackCenter?: Coordinates;
  asksForNote?: boolean;
  /** Defaults to true. */
  offersSavedAddresses?: boolean;
}

export interface PickerRequest extends PickerOptions {
  /** Opens on the search list, where one tap returns a saved or recent place. */
  isTripStop: boolean;
  /** Only the first call has an effect. */
  resolve: (location: PickedLocation | null) => void;
}

let pendingRequest: PickerRequest | null = null;

export function getPickerRequest(): PickerRequest | null {
  return pendingRequest;
}

async function openPicker(options: Omit<PickerRequest, 'resolve'>) {
  // A double tap must not stack two pickers.
  if (pendingRequest) return null;
  const location = await new Promise<PickedLocation | null>((resolve) => {
    pendingRequest = { ...options, resolve };
    router.push('/pick-location');
  });
  pendingRequest = null;
  return location;
}

/** Opens the location picker. Resolves to null when the user leaves it without a choice. */
export function pickLocation(options: PickerOptions): Promise<PickedLocation | null> {
  return openPicker({ ...options, isTripStop: false });
}

/** Opens the location picker for a pickup or a drop-off. */
export async function pickTripStop(options: PickerOptions): Promise<Location | null> {
  const location = await openPicker({ ...options, asksForNote: true, isTripStop: true });
  return location && toLocation(location);
}

/** Drops every other field of an address or a picked location. */
export function toLocation({ lat, lng, text, note, isApproximate }: Location): Location {
  return { lat, lng, text, note, isApproximate };
}
