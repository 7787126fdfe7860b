import { setStoreApproval } from '@super-delivery/backend/src/stores/storeStatus';
import { range } from 'es-toolkit';

import { searchNames } from './fixtures';
import { createUser } from '../../../dev/seed/accounts';
import {
  buildProduct,
  createCatalogue,
  createProduct,
  createStore,
} from '../../../dev/seed/stores';
import { TEST_POSITION } from '../../../dev/testLogins';
import { offsetPosition, readAllPages } from '../../support/storeFixtures';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();
let userId: string;

beforeEach(async () => {
  userId = (await createUser(backend)).id;
});

const MATCH_CASES: [query: string, name: string, isMatch: boolean][] = [
  ['noodle', 'Riverside Noodle', true],
  ['OODL', 'Riverside Noodle', true],
  [' noodle ', 'Riverside Noodle', true],
  ['cafe', 'Café Phở', true],
  ['pho', 'Café Phở', true],
  ['បាយឆា', 'បាយ\u200bឆា', true],
  ['ស\u17d2ត\u17d2រី', 'ស\u17d2រ\u17d2តី', true],
  ['ត្រី', 'តារា', false],
  ['noodle', '🍜 Noodle', true],
  ['🍜 n', '🍜 Noodle', true],
  ['១០៦', 'Cafe 106', true],
  ['e\u0301', 'Café', true],
  ['riverside soup', 'Riverside Noodle Soup', false],
];

describe.each(MATCH_CASES)('query %j on name %j', (query, name, isMatch) => {
  const expectedNames = isMatch ? [name] : [];
  const verb = isMatch ? 'matches' : 'does not match';

  it(`${verb} the store and the product in searchCatalogue`, async () => {
    const store = await createStore(backend, { name });
    await createProduct(backend, store.id, { name });
    expect(await searchNames(backend, userId, query)).toEqual([...expectedNames, ...expectedNames]);
  });

  it(`${verb} the product in searchStoreProducts`, async () => {
    const { id: storeId } = await createStore(backend);
    await createProduct(backend, storeId, { name });
    const { items } = await backend.call(userId, 'searchStoreProducts', { storeId, query });
    expect(items.map((product) => product.name)).toEqual(expectedNames);
  });
});

it('returns store names before products, each from the nearest store first', async () => {
  const far = await createStore(backend, { name: 'Far Tea', ...offsetPosition(3) });
  const near = await createStore(backend, { name: 'Near Tea', ...offsetPosition(1) });
  await createProduct(backend, far.id, { name: 'Green tea' });
  await createProduct(backend, near.id, { name: 'Jasmine tea' });
  expect(await searchNames(backend, userId, 'tea')).toEqual([
    'Near Tea',
    'Far Tea',
    'Jasmine tea',
    'Green tea',
  ]);
});

it('orders the products of a store by match position, then by length', async () => {
  const store = await createStore(backend);
  for (const name of ['Fried rice', 'Rice paper', 'Rice']) {
    await createProduct(backend, store.id, { name });
  }
  expect(await searchNames(backend, userId, 'rice')).toEqual(['Rice', 'Rice paper', 'Fried rice']);
});

it('finds products that were added before the store was approved', async () => {
  const store = await createStore(backend, { approvalStatus: 'pending' });
  await createProduct(backend, store.id, { name: 'Fish amok' });
  await setStoreApproval(backend.context, store.id, 'approved', null);
  expect(await searchNames(backend, userId, 'amok')).toEqual(['Fish amok']);
});

it('returns the current availability of a product', async () => {
  const store = await createStore(backend);
  const product = await createProduct(backend, store.id, { name: 'Fish amok' });
  await backend.context.firestore.doc(`products/${product.id}`).update({ available: false });
  const input = { query: 'amok', near: TEST_POSITION, category: null };
  const { items } = await backend.call(userId, 'searchCatalogue', input);
  expect(items).toEqual([{ store, product: { ...product, available: false } }]);
});

it('pages through the matches of several shards without repeats or gaps', async () => {
  const { id: storeId } = await createStore(backend);
  const products = range(90).map((index) =>
    buildProduct(storeId, { name: `Rice ${index}`.padEnd(80, '.') }),
  );
  await createCatalogue(backend, storeId, [], products);
  const items = await readAllPages((cursor) =>
    backend.call(userId, 'searchStoreProducts', { storeId, query: 'rice', cursor }),
  );
  expect(items.map(({ id }) => id).sort()).toEqual(products.map(({ id }) => id).sort());
});

it('finds a product in a shard that was added after the store was approved', async () => {
  const { id: storeId } = await createStore(backend);
  const products = range(40).map(() => buildProduct(storeId, { name: 'x'.repeat(75) }));
  await createCatalogue(backend, storeId, [], products);
  await createProduct(backend, storeId, { name: 'Fish amok' });
  expect(await searchNames(backend, userId, 'amok')).toEqual(['Fish amok']);
});

it('keeps the names of a pending store out of the shared digests', async () => {
  const store = await createStore(backend, { approvalStatus: 'pending' });
  await createProduct(backend, store.id);
  const digests = await backend.context.firestore.collection('productNameDigests').get();
  expect(digests.size).toBe(0);
});

it.each([
  [{ query: 'a' }, 'text_too_short'],
  [{ query: '\u0301\u0301' }, 'required'],
  [{ cursor: 'malformed' }, 'invalid_input'],
])('refuses %j with %s', async (overrides, errorReason) => {
  const input = { query: 'rice', near: TEST_POSITION, category: null, ...overrides };
  await expect(backend.call(userId, 'searchCatalogue', input)).rejects.toMatchObject({
    errorReason,
  });
});
