import { randomUUID } from 'node:crypto';

import { getCollection } from '@super-delivery/backend/src/core/collections';
import { toRadians, type Coordinates, type OperationInput } from '@super-delivery/domain';

import type { LocalBackend } from '../../dev/localBackend';
import { TEST_POSITION } from '../../dev/testLogins';

const KM_PER_DEGREE = 111.195;

export function offsetPosition(northKm: number, eastKm = 0, origin = TEST_POSITION): Coordinates {
  return {
    lat: origin.lat + northKm / KM_PER_DEGREE,
    lng: origin.lng + eastKm / (KM_PER_DEGREE * Math.cos(toRadians(origin.lat))),
  };
}

export function buildStoreInput(
  overrides: Partial<OperationInput<'saveStore'>> = {},
): OperationInput<'saveStore'> {
  return {
    ...TEST_POSITION,
    name: 'Bopha Kitchen',
    category: 'food',
    photoUrl: null,
    addressText: 'Street 57, BKK 1',
    phone: '023 222 333',
    minOrder: 5,
    deliveryRadiusKm: 5,
    openingHours: null,
    ...overrides,
  };
}

export function buildProductInput(
  sectionId: string,
  overrides: Partial<OperationInput<'saveProduct'>> = {},
): OperationInput<'saveProduct'> {
  return {
    requestId: randomUUID(),
    productId: null,
    sectionId,
    name: 'Fish amok',
    description: 'Steamed coconut curry',
    priceUsd: 5.5,
    photoUrl: null,
    available: true,
    ...overrides,
  };
}

export async function createFavourite(backend: LocalBackend, userId: string, storeId: string) {
  const id = `${userId}_${storeId}`;
  await getCollection(backend.context, 'favourites')
    .doc(id)
    .set({ id, userId, storeId, createdAt: backend.clock.now() });
}

/** Follows `nextCursor` to the last page and returns the items of all pages. */
export async function readAllPages<Item>(
  readPage: (cursor: string | null) => Promise<{ items: Item[]; nextCursor: string | null }>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page = await readPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return items;
}
