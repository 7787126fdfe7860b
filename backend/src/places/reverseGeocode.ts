import {
  formatCoordinates,
  type Coordinates,
  type Language,
  type OperationOutput,
  type ParsedInput,
} from '@super-delivery/domain';
import { minBy } from 'es-toolkit';

import {
  formatNames,
  getEnclosingPlaces,
  getPlaces,
  listLatitudeBand,
  loadPlaceIndex,
  type Place,
  type PlaceIndex,
} from './placeIndex';
import { getPlaceGroup, MAX_AREA_METERS } from './placeKinds';
import { estimateMeters, findNearest } from './proximity';
import { defineOperation } from '../core/operation';

const MAX_LANDMARK_METERS = 300;
const MAX_PROVINCE_METERS = 25_000;
/** A better-known landmark wins over a nearer one by this distance per point of importance. */
const METERS_PER_IMPORTANCE_POINT = 8;

const WORDS: Record<Language, { near: string; country: string }> = {
  en: { near: 'Near', country: 'Cambodia' },
  km: { near: 'ជិត', country: 'កម្ពុជា' },
};

function findLandmark(placeIndex: PlaceIndex, position: Coordinates): Place | undefined {
  const candidates = listLatitudeBand(placeIndex, position, MAX_LANDMARK_METERS).filter(
    (place) =>
      estimateMeters(position, place) <= MAX_LANDMARK_METERS &&
      ['point', 'street'].includes(getPlaceGroup(place.kind)),
  );
  return minBy(
    candidates,
    (place) => estimateMeters(position, place) - place.importance * METERS_PER_IMPORTANCE_POINT,
  );
}

/** The list has no boundaries, so a position takes the area and the city of the nearest place. */
function findEnclosingPlaces(placeIndex: PlaceIndex, position: Coordinates): Place[] {
  const band = listLatitudeBand(placeIndex, position, MAX_AREA_METERS);
  const nearby =
    findNearest(band, position, MAX_AREA_METERS, ({ areaIndex }) => areaIndex !== null) ??
    findNearest(band, position, MAX_AREA_METERS, ({ kind }) => kind !== 'province');
  if (nearby) return getEnclosingPlaces(placeIndex, nearby);
  const distant = findNearest(placeIndex.places, position, MAX_PROVINCE_METERS);
  return getPlaces(placeIndex, [distant?.provinceIndex ?? null]);
}

export function describePosition(
  placeIndex: PlaceIndex,
  { position, language }: ParsedInput<'reverseGeocode'>,
): OperationOutput<'reverseGeocode'> {
  const { near, country } = WORDS[language];
  const enclosingPlaces = findEnclosingPlaces(placeIndex, position);
  const areaText = formatNames(enclosingPlaces, language);
  const landmark = findLandmark(placeIndex, position);
  const text = landmark
    ? `${near} ${formatNames([landmark, ...enclosingPlaces], language)}`
    : areaText;
  return { text: text || formatCoordinates(position), areaText: areaText || country };
}

export const reverseGeocode = defineOperation('reverseGeocode', 'user', async (context, input) =>
  describePosition(await loadPlaceIndex(context.placeFilePath), input),
);
