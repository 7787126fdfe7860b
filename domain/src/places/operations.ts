import { z } from 'zod';

import { coordinatesSchema, createTextSchema, MAX_NOTE_LENGTH } from '../common';
import { languageSchema } from '../users/documents';

export const MIN_PLACE_QUERY_LENGTH = 2;
export const MAX_PLACE_RESULT_COUNT = 10;

export const PLACE_KINDS = [
  'province',
  'district',
  'commune',
  'city',
  'town',
  'village',
  'neighborhood',
  'street',
  'airport',
  'bank',
  'bar',
  'cafe',
  'clinic',
  'fuel',
  'government',
  'hospital',
  'hotel',
  'landmark',
  'mall',
  'market',
  'pagoda',
  'park',
  'pharmacy',
  'residence',
  'restaurant',
  'school',
  'shop',
  'supermarket',
  'transport',
  'university',
  'worship',
] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

const placeResultSchema = z.object({
  kind: z.enum(PLACE_KINDS),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** The neighbourhood and the city. */
  areaText: z.string(),
  /** The name followed by the parts of `areaText` that it does not repeat. */
  text: z.string(),
});
export type PlaceResult = z.infer<typeof placeResultSchema>;

export const placeOperations = {
  searchPlaces: {
    input: z.object({
      query: createTextSchema(MIN_PLACE_QUERY_LENGTH, MAX_NOTE_LENGTH),
      near: coordinatesSchema,
      language: languageSchema,
    }),
    output: z.object({ places: z.array(placeResultSchema) }),
  },
  /** `text` is "Near <landmark>, <sangkat>, <city>", less the parts that are unknown. */
  reverseGeocode: {
    input: z.object({ position: coordinatesSchema, language: languageSchema }),
    output: z.object({ text: z.string(), areaText: z.string() }),
  },
};
