import { readFile } from 'node:fs/promises';

import type { Coordinates, Language, PlaceKind } from '@super-delivery/domain';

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

export type PlaceIndex = readonly Place[];

const indexesByPath = new Map<string, PlaceIndex>();

/** Reads the file on first use, so that a cold start for any other operation does not wait. */
export async function loadPlaceIndex(filePath: string): Promise<PlaceIndex> {
  const places =
    indexesByPath.get(filePath) ?? (JSON.parse(await readFile(filePath, 'utf8')) as PlaceIndex);
  indexesByPath.set(filePath, places);
  return places;
}

export function getPlaces(places: PlaceIndex, indexes: (number | null)[]): Place[] {
  return indexes.flatMap((index) => (index === null ? [] : (places[index] ?? [])));
}

/** Returns the area and the city of `place`, or its province outside a city. */
export function getEnclosingPlaces(places: PlaceIndex, place: Place): Place[] {
  return getPlaces(places, [place.areaIndex, place.cityIndex ?? place.provinceIndex]);
}

/** Joins the names with commas, without repeating one. */
export function formatNames(places: Place[], language: Language): string {
  return [...new Set(places.map(({ names }) => names[language]))].join(', ');
}
