import {
  calculateStraightLineMeters,
  isStoreOpen,
  isWithinDeliveryRadius,
  normalizeSearchText,
  STORE_CATEGORIES,
  TOP_RATING_THRESHOLD,
  type Coordinates,
  type Product,
  type Store,
  type StoreCategory,
} from '@super-delivery/domain';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { createLocalBackend } from '../../../dev/localBackend';
import { createUser } from '../../../dev/seed/accounts';
import { buildProduct, createCatalogue, createStore } from '../../../dev/seed/stores';
import { createFavourite, offsetPosition, readAllPages } from '../../support/storeFixtures';
import { getWorkerProjectId } from '../../support/testBackend';

const SEED = 20_270_110;
const STORE_COUNT = 120;
const USER_ID = 'customer';
const WORDS = ['Rice', 'fried', 'Café', 'phở', 'noodle', '🍜', 'បាយ\u200bឆា', 'ត្រី', 'តារា', '១២'];

// The properties only read, so they share one data set.
const backend = createLocalBackend(getWorkerProjectId());
const stores: Store[] = [];
const products: Product[] = [];
const favouriteIds: string[] = [];

const offsetKmArbitrary = fc.integer({ min: -90, max: 90 }).map((tenths) => tenths / 10);
const positionArbitrary = fc
  .tuple(offsetKmArbitrary, offsetKmArbitrary)
  .map(([northKm, eastKm]) => offsetPosition(northKm, eastKm));
const minuteArbitrary = fc.integer({ min: 0, max: 1439 });
const categoryArbitrary = fc.constantFrom(...STORE_CATEGORIES);
const categoryFilterArbitrary = fc.option(categoryArbitrary, { freq: 2 });
const nameArbitrary = fc
  .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 4 })
  .map((words) => words.join(' '));
const queryArbitrary = fc
  .tuple(nameArbitrary, fc.nat(3), fc.integer({ min: 2, max: 24 }))
  .map(([name, start, length]) => [...name].slice(start, start + length).join(''))
  .filter((query) => [...normalizeSearchText(query)].length >= 2);

const storeArbitrary = fc.record({
  position: positionArbitrary,
  fields: fc.record({
    name: nameArbitrary,
    category: categoryArbitrary,
    isOpen: fc.boolean(),
    openingHours: fc.option(fc.record({ opensAt: minuteArbitrary, closesAt: minuteArbitrary })),
    deliveryRadiusKm: fc.integer({ min: 3, max: 15 }),
    ratingAvg: fc.constantFrom(0, 4.4, 4.5, 5),
    approvalStatus: fc.constantFrom('approved', 'approved', 'approved', 'pending', 'suspended'),
  }),
  productNames: fc.array(nameArbitrary, { maxLength: 6 }),
  isFavourite: fc.boolean(),
});

beforeAll(async () => {
  await backend.reset();
  await createUser(backend, { id: USER_ID });
  const samples = fc.sample(storeArbitrary, { seed: SEED, numRuns: STORE_COUNT, unbiased: true });
  for (const [index, { position, fields, productNames, isFavourite }] of samples.entries()) {
    const store = await createStore(backend, { id: `store-${index}`, ...position, ...fields });
    const catalogue = productNames.map((name) => buildProduct(store.id, { name }));
    await createCatalogue(backend, store.id, [], catalogue);
    stores.push(store);
    products.push(...catalogue);
    if (isFavourite) favouriteIds.push(store.id);
  }
  await Promise.all(favouriteIds.map((storeId) => createFavourite(backend, USER_ID, storeId)));
});

afterAll(() => backend.context.firestore.terminate());

/** Returns the approved stores that deliver to `near`, nearest first. */
function scanStores(near: Coordinates, category: StoreCategory | null): Store[] {
  const deliveringStores = stores
    .filter((store) => store.approvalStatus === 'approved' && isWithinDeliveryRadius(store, near))
    .filter((store) => category === null || store.category === category);
  return sortBy(deliveringStores, [(store) => calculateStraightLineMeters(store, near), 'id']);
}

function filterByName<Item extends { name: string }>(items: Item[], query: string): Item[] {
  return items.filter(({ name }) => normalizeSearchText(name).includes(normalizeSearchText(query)));
}

it('returns from listStores what a full scan returns', async () => {
  const inputArbitrary = fc.record({
    near: positionArbitrary,
    category: categoryFilterArbitrary,
    filter: fc.constantFrom('all', 'top_rated', 'favourites'),
  });
  const property = fc.asyncProperty(inputArbitrary, fc.nat(), async (input, now) => {
    backend.clock.setTime(now);
    const filteredStores = scanStores(input.near, input.category)
      .filter((store) => input.filter !== 'top_rated' || store.ratingAvg >= TOP_RATING_THRESHOLD)
      .filter((store) => input.filter !== 'favourites' || favouriteIds.includes(store.id));
    const expectedStores = sortBy(filteredStores, [(store) => (isStoreOpen(store, now) ? 0 : 1)]);

    const items = await readAllPages((cursor) =>
      backend.call(USER_ID, 'listStores', { ...input, cursor }),
    );
    expect(items).toEqual(expectedStores);
  });
  await fc.assert(property, { seed: SEED, numRuns: 30 });
});

it('returns from searchCatalogue what a full scan returns', async () => {
  const inputArbitrary = fc.record({
    query: queryArbitrary,
    near: positionArbitrary,
    category: categoryFilterArbitrary,
  });
  const property = fc.asyncProperty(inputArbitrary, async (input) => {
    const deliveringStores = scanStores(input.near, input.category);
    const expectedItems = [
      ...filterByName(deliveringStores, input.query).map((store) => ({ store, product: null })),
      ...deliveringStores.flatMap((store) => {
        const catalogue = products.filter(({ storeId }) => storeId === store.id);
        return filterByName(catalogue, input.query).map((product) => ({ store, product }));
      }),
    ];

    const items = await readAllPages((cursor) =>
      backend.call(USER_ID, 'searchCatalogue', { ...input, cursor }),
    );
    expect(items.map(({ store }) => store.id)).toEqual(expectedItems.map(({ store }) => store.id));
    expect(items).toEqual(expect.arrayContaining(expectedItems));
  });
  await fc.assert(property, { seed: SEED, numRuns: 40 });
});
