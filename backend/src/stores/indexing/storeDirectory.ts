import {
  calculateStraightLineMeters,
  isWithinDeliveryRadius,
  normalizeSearchText,
  type Coordinates,
  type Store,
  type StoreCategory,
} from '@super-delivery/domain';
import { pick } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { BackendContext } from '../../core/context';

/** At least 16 km in Cambodia, so a cell and its 8 neighbours cover MAX_DELIVERY_RADIUS_KM. */
const CELL_SIZE_DEGREES = 0.15;
const NEIGHBOUR_OFFSETS = [-1, 0, 1];
const COPIED_FIELDS = ['id', 'lat', 'lng', 'deliveryRadiusKm', 'openingHours'] as const;

/** Omits `isOpen` and the rating, which are written without updating the directory. */
interface DirectoryEntry extends Pick<Store, (typeof COPIED_FIELDS)[number]> {
  searchText: string;
  productShardCount: number;
}

/** `storeDirectories/{cell}_{category}`: the approved stores of one category in one grid cell. */
interface DirectoryDocument {
  cell: string;
  category: StoreCategory;
  /** JSON by store ID. One string has far fewer index entries than a nested map. */
  entries?: Record<string, string>;
}

export interface NearbyStore extends DirectoryEntry {
  straightLineMeters: number;
}

function getCell({ lat, lng }: Coordinates, rowOffset = 0, columnOffset = 0): string {
  const row = Math.floor(lat / CELL_SIZE_DEGREES) + rowOffset;
  const column = Math.floor(lng / CELL_SIZE_DEGREES) + columnOffset;
  return `${row}_${column}`;
}

function getDirectories({ firestore }: BackendContext) {
  return firestore.collection('storeDirectories');
}

function writeEntry(
  context: BackendContext,
  transaction: Transaction,
  store: Store,
  value: string | FieldValue,
): void {
  const cell = getCell(store);
  transaction.set(
    getDirectories(context).doc(`${cell}_${store.category}`),
    { cell, category: store.category, entries: { [store.id]: value } },
    { merge: true },
  );
}

/** Adds or replaces the entry of `store`, which must be approved. */
export function addToDirectory(
  context: BackendContext,
  transaction: Transaction,
  store: Store,
  productShardCount: number,
): void {
  const entry: DirectoryEntry = {
    ...pick(store, COPIED_FIELDS),
    searchText: normalizeSearchText(store.name),
    productShardCount,
  };
  writeEntry(context, transaction, store, JSON.stringify(entry));
}

export function removeFromDirectory(
  context: BackendContext,
  transaction: Transaction,
  store: Store,
): void {
  writeEntry(context, transaction, store, FieldValue.delete());
}

/** Returns every approved store that delivers to `destination`, from at most 36 documents. */
export async function findDeliveringStores(
  context: BackendContext,
  destination: Coordinates,
  category: StoreCategory | null,
): Promise<{ stores: NearbyStore[]; readCount: number }> {
  const cells = NEIGHBOUR_OFFSETS.flatMap((rowOffset) =>
    NEIGHBOUR_OFFSETS.map((columnOffset) => getCell(destination, rowOffset, columnOffset)),
  );
  const query = getDirectories(context).where('cell', 'in', cells);
  const snapshot = await (category ? query.where('category', '==', category) : query).get();
  const stores = snapshot.docs
    .flatMap((document) => Object.values((document.data() as DirectoryDocument).entries ?? {}))
    .map((json) => JSON.parse(json) as DirectoryEntry)
    .filter((entry) => isWithinDeliveryRadius(entry, destination))
    .map((entry) => ({
      ...entry,
      straightLineMeters: calculateStraightLineMeters(entry, destination),
    }));
  return { stores, readCount: Math.max(snapshot.size, 1) };
}
