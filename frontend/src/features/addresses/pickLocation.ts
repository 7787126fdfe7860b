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
  /** Opens on the search list instead of the map. */
  startsWithSearch?: boolean;
  /** Defaults to true. */
  offersSavedAddresses?: boolean;
}

export interface PickerRequest extends PickerOptions {
  /** Only the first call has an effect. */
  resolve: (location: PickedLocation | null) => void;
}

let pendingRequest: PickerRequest | null = null;

export function getPickerRequest(): PickerRequest | null {
  return pendingRequest;
}

/** Opens the location picker. Resolves to null when the user leaves it without a choice. */
export async function pickLocation(options: PickerOptions): Promise<PickedLocation | null> {
  // A double tap must not stack two pickers.
  if (pendingRequest) return null;
  const location = await new Promise<PickedLocation | null>((resolve) => {
    pendingRequest = { ...options, resolve };
    router.push('/pick-location');
  });
  pendingRequest = null;
  return location;
}
