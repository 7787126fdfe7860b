import { getCollection } from '@super-delivery/backend/src/core/collections';
import type { Store } from '@super-delivery/domain';

import { createPhoto, readReferenceCount, searchNames } from './fixtures';
import { createUser } from '../../../dev/seed/accounts';
import { createProduct, createStore } from '../../../dev/seed/stores';
import { buildStoreInput, offsetPosition } from '../../support/storeFixtures';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();

async function readStore(storeId: string): Promise<Store | undefined> {
  return (await getCollection(backend.context, 'stores').doc(storeId).get()).data();
}

it('creates a closed, pending and unrated store under the uid of the merchant', async () => {
  const { id } = await createUser(backend, { role: 'merchant' });
  await backend.call(id, 'saveStore', buildStoreInput());
  expect(await readStore(id)).toMatchObject({
    ownerId: id,
    name: 'Bopha Kitchen',
    isOpen: false,
    approvalStatus: 'pending',
    ratingCount: 0,
  });
});

it('stores the phone number in storeContacts only', async () => {
  const { id } = await createUser(backend, { role: 'merchant' });
  await backend.call(id, 'saveStore', buildStoreInput({ phone: '012 345 678' }));
  const { firestore } = backend.context;
  expect((await firestore.doc(`storeContacts/${id}`).get()).data()).toEqual({
    phone: '+85512345678',
  });
  expect((await firestore.doc(`stores/${id}`).get()).data()).not.toHaveProperty('phone');
});

it('ignores approval, rating and owner fields in the input', async () => {
  const { id } = await createUser(backend, { role: 'merchant' });
  const input = {
    ...buildStoreInput(),
    approvalStatus: 'approved',
    ratingAvg: 5,
    ownerId: 'other',
  };
  await backend.call(id, 'saveStore', input);
  expect(await readStore(id)).toMatchObject({
    approvalStatus: 'pending',
    ratingAvg: 0,
    ownerId: id,
  });
});

it('keeps the rating and isOpen of an existing store', async () => {
  const { id } = await createStore(backend, { ratingAvg: 4.5, ratingCount: 8 });
  await backend.call(id, 'saveStore', buildStoreInput({ minOrder: 7 }));
  expect(await readStore(id)).toMatchObject({ minOrder: 7, ratingAvg: 4.5, isOpen: true });
});

it.each(['approved', 'suspended'] as const)('keeps approvalStatus %s', async (approvalStatus) => {
  const { id } = await createStore(backend, { approvalStatus });
  await backend.call(id, 'saveStore', buildStoreInput());
  expect(await readStore(id)).toMatchObject({ approvalStatus });
});

it('returns a rejected store to pending', async () => {
  const { id } = await createStore(backend, { approvalStatus: 'rejected', approvalReason: 'Pin' });
  await backend.call(id, 'saveStore', buildStoreInput());
  expect(await readStore(id)).toMatchObject({ approvalStatus: 'pending', approvalReason: null });
});

it('makes a renamed store searchable by its new name only', async () => {
  const { id } = await createStore(backend, { name: 'Lotus Grill' });
  await backend.call(id, 'saveStore', buildStoreInput({ name: 'Lotus Bakery' }));
  expect(await searchNames(backend, id, 'lotus')).toEqual(['Lotus Bakery']);
  expect(await searchNames(backend, id, 'grill')).toEqual([]);
});

it('lists a store once after its category changes', async () => {
  const { id } = await createStore(backend, { category: 'food' });
  await createProduct(backend, id, { name: 'Kitchen knife' });
  await backend.call(id, 'saveStore', buildStoreInput({ category: 'shop' }));
  expect(await searchNames(backend, id, 'kitchen')).toEqual(['Bopha Kitchen', 'Kitchen knife']);
});

it('stops listing a store at its previous position', async () => {
  const { id } = await createStore(backend);
  await backend.call(id, 'saveStore', buildStoreInput(offsetPosition(100)));
  expect(await searchNames(backend, id, 'bopha')).toEqual([]);
});

it('deletes the previous photo when the photo is replaced', async () => {
  const { id } = await createStore(backend);
  const previousUrl = await createPhoto(backend, id);
  const nextUrl = await createPhoto(backend, id);
  await backend.call(id, 'saveStore', buildStoreInput({ photoUrl: previousUrl }));
  await backend.call(id, 'saveStore', buildStoreInput({ photoUrl: nextUrl }));
  expect(await readReferenceCount(backend, previousUrl)).toBeUndefined();
  expect(await readReferenceCount(backend, nextUrl)).toBe(1);
});

it.each([
  [{ name: ' ' }, 'required'],
  [{ lat: 48.85, lng: 2.35 }, 'outside_cambodia'],
  [{ deliveryRadiusKm: 16 }, 'number_too_large'],
  [{ minOrder: -1 }, 'number_too_small'],
  [{ phone: '123' }, 'phone_invalid'],
])('refuses %j with %s', async (overrides, errorReason) => {
  const { id } = await createUser(backend, { role: 'merchant' });
  await expect(backend.call(id, 'saveStore', buildStoreInput(overrides))).rejects.toMatchObject({
    errorReason,
  });
});
