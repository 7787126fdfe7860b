import { randomUUID } from 'node:crypto';

import { getCollection, requireData } from '@super-delivery/backend/src/core/collections';
import {
  readNameShards,
  writeNameChange,
} from '@super-delivery/backend/src/stores/indexing/productIndex';
import { prepareStoreWrite } from '@super-delivery/backend/src/stores/storeWrites';
import type { Product, Section, Store } from '@super-delivery/domain';
import { Mutex } from 'es-toolkit';

import type { LocalBackend } from '../localBackend';
import { TEST_POSITION } from '../testLogins';
import { createUser } from './accounts';

// Competing transactions wait seconds for the emulator's locks, so fixtures run one at a time.
const fixtureMutex = new Mutex();

async function runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
  await fixtureMutex.acquire();
  try {
    return await task();
  } finally {
    fixtureMutex.release();
  }
}

/** Returns an approved, open restaurant at TEST_POSITION, without writing it. */
export function buildStore(id: string, overrides: Partial<Store> = {}): Store {
  return {
    id,
    ownerId: id,
    category: 'food',
    name: 'Bopha Kitchen',
    photoUrl: null,
    ...TEST_POSITION,
    addressText: 'Street 57, BKK 1',
    isOpen: true,
    openingHours: null,
    minOrder: 0,
    deliveryRadiusKm: 10,
    ratingAvg: 0,
    ratingCount: 0,
    approvalStatus: 'approved',
    approvalReason: null,
    createdAt: Date.now(),
    ...overrides,
  };
}

/** Returns an available product in the store's default section, without writing it. */
export function buildProduct(storeId: string, overrides: Partial<Product> = {}): Product {
  return {
    id: randomUUID(),
    storeId,
    sectionId: `${storeId}_menu`,
    name: 'Beef kuy teav',
    description: '',
    priceUsd: 3.5,
    photoUrl: null,
    available: true,
    sort: 0,
    ...overrides,
  };
}

/** Creates a store and its contact. Creates the merchant too, unless `overrides.id` is given. */
export async function createStore(
  backend: LocalBackend,
  overrides: Partial<Store> = {},
): Promise<Store> {
  const { context } = backend;
  const id =
    overrides.id ?? (await createUser(backend, { role: 'merchant', name: 'Bopha Lim' })).id;
  const store = buildStore(id, { createdAt: backend.clock.now(), ...overrides });
  await runExclusively(() =>
    context.firestore.runTransaction(async (transaction) => {
      const previous = await transaction.get(getCollection(context, 'stores').doc(id));
      const writeStore = await prepareStoreWrite(context, transaction, previous.data(), store);
      writeStore();
      transaction.set(getCollection(context, 'storeContacts').doc(id), {
        id,
        phone: '+85523222333',
      });
    }),
  );
  return store;
}

async function writeCatalogue(
  { context }: LocalBackend,
  storeId: string,
  sections: Section[],
  products: Product[],
): Promise<void> {
  await context.firestore.runTransaction(async (transaction) => {
    const store = requireData(await transaction.get(getCollection(context, 'stores').doc(storeId)));
    const shards = await readNameShards(context, transaction, storeId);
    for (const section of sections) {
      transaction.set(getCollection(context, 'sections').doc(section.id), section);
    }
    for (const product of products) {
      transaction.set(getCollection(context, 'products').doc(product.id), product);
    }
    writeNameChange(context, transaction, store, shards, { savedProducts: products });
  });
}

/** Adds `sections` and `products` to an existing store, in one transaction. */
export function createCatalogue(
  backend: LocalBackend,
  storeId: string,
  sections: Section[],
  products: Product[],
): Promise<void> {
  return runExclusively(() => writeCatalogue(backend, storeId, sections, products));
}

/** Appends a product to its section, which is created as "Menu" when it does not exist. */
export function createProduct(
  backend: LocalBackend,
  storeId: string,
  overrides: Partial<Product> = {},
): Promise<Product> {
  return runExclusively(async () => {
    const siblings = await getCollection(backend.context, 'products')
      .where('storeId', '==', storeId)
      .count()
      .get();
    const product = buildProduct(storeId, { sort: siblings.data().count, ...overrides });
    const section = await getCollection(backend.context, 'sections').doc(product.sectionId).get();
    const newSections = section.exists ? [] : [{ id: section.id, storeId, name: 'Menu', sort: 0 }];
    await writeCatalogue(backend, storeId, newSections, [product]);
    return product;
  });
}
