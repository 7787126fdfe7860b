import type { PlaceKind } from '@super-delivery/domain';

export type PlaceGroup = 'province' | 'district' | 'city' | 'area' | 'street' | 'point';

/** A place farther away than this does not name the area of a position. */
export const MAX_AREA_METERS = 3000;

export function getPlaceGroup(kind: PlaceKind): PlaceGroup {
  switch (kind) {
    case 'province':
    case 'district':
    case 'city':
    case 'street':
      return kind;
    case 'commune':
    case 'neighborhood':
    case 'town':
    case 'village':
      return 'area';
    default:
      return 'point';
  }
}
