import { readFile } from 'node:fs/promises';

import type { Coordinates, Language, PlaceKind } from '@super-delivery/domain';
import { sortedIndexBy } from 'es-toolkit/compat';

import { METERS_PER_LATITUDE_DEGREE } from './proximity';
import { createTextColumn, type TextColumn } from './textColumn';

/** One entry of the file that the build generates. */
export interface Place extends Coordinates {
  kind: PlaceKind;
  names: Record<Language, string>;
  /** From 0 to 25. */
  importance: number;
  /** `joinKeys` of the search keys of every name and alias. */
  searchKeys: string;
  /** `joinKeys` of their phonetic suffix keys. */
  phoneticKeys: string;
  /** Indexes, in the same list, of the places that contain this one. Each can be its own index. */
  areaIndex: number | null;
  cityIndex: number | null;
  provinceIndex: number | null;
}

export interface PlaceIndex {
  places: Place[];
  searchKeys: TextColumn;
  phoneticKeys: TextColumn;
  /** Sorted from south to north. */
  placesByLatitude: Place[];
}

export function createPlaceIndex(places: Place[]): PlaceIndex {
  return {
    places,
    searchKeys: createTextColumn(places.map(({ searchKeys }) => searchKeys)),
    phoneticKeys: createTextColumn(places.map(({ phoneticKeys }) => phoneticKeys)),
    placesByLatitude: [...places].sort((first, second) => first.lat - second.lat),
  };
}

const indexesByPath = new Map<string, PlaceIndex>();

/** Reads the file on first use, so that a cold start for any other operation does not wait. */
export async function loadPlaceIndex(filePath: string): Promise<PlaceIndex> {
  const placeIndex =
    indexesByPath.get(filePath) ??
    createPlaceIndex(JSON.parse(await readFile(filePath, 'utf8')) as Place[]);
  indexesByPath.set(filePath, placeIndex);
  return placeIndex;
}

export function getPlaces({ places }: PlaceIndex, indexes: (number | null)[]): Place[] {
  return indexes
    .map((index) => (index === null ? undefined : places[index]))
    .filter((place) => place !== undefined);
}

/** Returns the places from `meters` south to `meters` north of `position`, at any longitude. */
export function listLatitudeBand(
  { placesByLatitude }: PlaceIndex,
  position: Coordinates,
  meters: number,
): Place[] {
  const findOffset = (northMeters: number) =>
    sortedIndexBy<Coordinates>(
      placesByLatitude,
      { ...position, lat: position.lat + northMeters / METERS_PER_LATITUDE_DEGREE },
      ({ lat }) => lat,
    );
  return placesByLatitude.slice(findOffset(-meters), findOffset(meters));
}

/** Returns the area and the city of `place`, or its province outside a city. */
export function getEnclosingPlaces(placeIndex: PlaceIndex, place: Place): Place[] {
  return getPlaces(placeIndex, [place.areaIndex, place.cityIndex ?? place.provinceIndex]);
}

/** Joins the names with commas, without repeating one. */
export function formatNames(places: Place[], language: Language): string {
  return [...new Set(places.map(({ names }) => names[language]))].join(', ');
}
