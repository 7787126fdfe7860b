import { eraseStoreData, hideStore } from '@super-delivery/backend/src/stores/erasure';

import { searchNames } from './fixtures';
import { createUser } from '../../../dev/seed/accounts';
import { createProduct, createStore } from '../../../dev/seed/stores';
import { createFavourite } from '../../support/storeFixtures';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();

/** Returns the paths of the documents whose path or content contains `text`. */
async function findDocumentsContaining(text: string): Promise<string[]> {
  const collections = await backend.context.firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter((document) => JSON.stringify([document.id, document.data()]).includes(text))
    .map((document) => document.ref.path);
}

it('removes a hidden store and its products from search', async () => {
  const store = await createStore(backend, { name: 'Tea House' });
  await createProduct(backend, store.id, { name: 'Green tea' });
  await hideStore(backend.context, store.id);
  expect(await searchNames(backend, store.id, 'tea')).toEqual([]);
});

it('leaves no store data that refers to the merchant', async () => {
  const store = await createStore(backend);
  await createProduct(backend, store.id);
  await createFavourite(backend, 'customer', store.id);
  await eraseStoreData(backend.context, store.id);
  expect(await findDocumentsContaining(store.id)).toEqual([`users/${store.id}`]);
});

it('deletes the favourites of a user without a store', async () => {
  const user = await createUser(backend);
  await createFavourite(backend, user.id, 'any-store');
  await eraseStoreData(backend.context, user.id);
  expect(await findDocumentsContaining(user.id)).toEqual([`users/${user.id}`]);
});

it('leaves other stores searchable', async () => {
  const erasedStore = await createStore(backend, { name: 'Tea House' });
  const store = await createStore(backend, { name: 'Tea Garden' });
  await createProduct(backend, store.id, { name: 'Green tea' });
  await eraseStoreData(backend.context, erasedStore.id);
  expect(await searchNames(backend, store.id, 'tea')).toEqual(['Tea Garden', 'Green tea']);
});
