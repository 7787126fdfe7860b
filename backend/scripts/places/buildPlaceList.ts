import type { Coordinates, PlaceKind } from '@super-delivery/domain';
import { compact, uniq } from 'es-toolkit';

import type { PlaceRow } from './placeRows';
import type { Place } from '../../src/places/placeIndex';
import { getPlaceGroup, MAX_AREA_METERS, type PlaceGroup } from '../../src/places/placeKinds';
import { estimateMeters, findNearest } from '../../src/places/proximity';
import {
  createPhoneticKey,
  createPhoneticSuffixKeys,
  createSearchKey,
  joinKeys,
} from '../../src/places/searchKeys';

const KIND_IMPORTANCE: Partial<Record<PlaceKind, number>> = {
  city: 15,
  airport: 15,
  mall: 10,
  market: 10,
  hospital: 8,
  university: 8,
  district: 8,
  transport: 6,
  town: 6,
  commune: 6,
  street: 6,
  landmark: 5,
  pagoda: 5,
  neighborhood: 4,
  supermarket: 4,
  government: 3,
  park: 3,
  school: 3,
};
/** Added to the project's own entries, which are the places that people name most. */
const PROJECT_LIST_IMPORTANCE = 10;
const MAX_CITY_METERS = 8000;
/** Rows of different lists with one name and group are one place within this distance. */
const MAX_DUPLICATE_METERS: Record<PlaceGroup, number> = {
  province: Infinity,
  district: 10_000,
  city: 10_000,
  area: 3000,
  street: 300,
  point: 500,
};

interface Entry extends Coordinates {
  row: PlaceRow;
  index: number;
  group: PlaceGroup;
  importance: number;
  keys: string[];
  parent?: Entry;
}

function isSamePlace(entry: Entry, row: PlaceRow): boolean {
  const isSameGroup =
    entry.group === getPlaceGroup(row.kind) || (entry.group === 'city' && row.kind === 'town');
  return isSameGroup && estimateMeters(entry, row) <= MAX_DUPLICATE_METERS[entry.group];
}

/** A row that repeats a place of an earlier list adds only its names to that place. */
function mergeLists(lists: PlaceRow[][]): Entry[] {
  const entries: Entry[] = [];
  const entriesById = new Map<string, Entry>();
  const earlierEntriesByKey = new Map<string, Entry[]>();
  const getMergeKeys = (keys: string[]) => keys.map((key) => createPhoneticKey(key) || key);

  for (const [listIndex, rows] of lists.entries()) {
    const firstIndex = entries.length;
    for (const row of rows) {
      const names = compact([row.nameEn, row.nameKm, ...(row.aliases ?? [])]);
      const keys = compact(uniq(names.map(createSearchKey)));
      let entry = getMergeKeys(keys)
        .flatMap((key) => earlierEntriesByKey.get(key) ?? [])
        .find((candidate) => isSamePlace(candidate, row));
      if (!entry) {
        const importance =
          (KIND_IMPORTANCE[row.kind] ?? 0) + (listIndex === 0 ? PROJECT_LIST_IMPORTANCE : 0);
        const group = getPlaceGroup(row.kind);
        entry = {
          row,
          lat: row.lat,
          lng: row.lng,
          index: entries.length,
          group,
          importance,
          keys: [],
        };
        entries.push(entry);
      }
      entry.keys.push(...keys);
      entriesById.set(row.id, entry);
    }
    for (const entry of entries.slice(firstIndex)) {
      entry.parent = entriesById.get(entry.row.parentId ?? '');
      for (const key of uniq(getMergeKeys(entry.keys))) {
        earlierEntriesByKey.set(key, [...(earlierEntriesByKey.get(key) ?? []), entry]);
      }
    }
  }
  return entries;
}

/** Returns `entry` and its ancestors, from the nearest to the root. */
function listLineage(entry: Entry): Entry[] {
  const lineage = [entry];
  for (let ancestor = entry.parent; ancestor; ancestor = ancestor.parent) {
    if (lineage.includes(ancestor)) throw new Error(`parentId of "${entry.row.id}" forms a cycle`);
    lineage.push(ancestor);
  }
  return lineage;
}

function findProvince(entry: Entry): Entry | undefined {
  return listLineage(entry).find(({ group }) => group === 'province');
}

/** `lists` are in order of precedence, and the first is the project's own. */
export function buildPlaceList(lists: PlaceRow[][]): Place[] {
  const entries = mergeLists(lists);
  const areas = entries.filter(({ group }) => group === 'area');
  const cities = entries.filter(({ group }) => group === 'city');

  const communes = areas.filter(({ row }) => row.kind === 'commune');

  /** A village or town names the area only where no sangkat or commune is near. */
  function findArea(entry: Entry): Entry | undefined {
    if (entry.group === 'province' || entry.group === 'district') return undefined;
    return (
      listLineage(entry).find(({ row }) => row.kind === 'commune') ??
      findNearest(communes, entry, MAX_AREA_METERS) ??
      findNearest(areas, entry, MAX_AREA_METERS)
    );
  }

  return entries.map((entry) => {
    const { row, keys } = entry;
    const area = findArea(entry);
    const province = findProvince(entry) ?? (area && findProvince(area));
    const city = findNearest(cities, entry, MAX_CITY_METERS, (candidate) =>
      province ? findProvince(candidate) === province : true,
    );
    return {
      kind: row.kind,
      names: { en: row.nameEn, km: row.nameKm || row.nameEn },
      lat: row.lat,
      lng: row.lng,
      importance: entry.importance,
      searchKeys: joinKeys(keys),
      phoneticKeys: joinKeys(keys.flatMap(createPhoneticSuffixKeys)),
      areaIndex: entry.group === 'city' ? null : (area?.index ?? null),
      cityIndex: city?.index ?? null,
      provinceIndex: province?.index ?? null,
    };
  });
}
