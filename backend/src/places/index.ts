import { reverseGeocode } from './reverseGeocode';
import { searchPlaces } from './searchPlaces';
import type { Feature } from '../core/feature';

export const placesFeature: Feature = { operations: [searchPlaces, reverseGeocode] };
