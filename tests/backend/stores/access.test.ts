import { randomUUID } from 'node:crypto';

import type { Product } from '@super-delivery/domain';

import { createPhoto, createSection } from './fixtures';
import { createUser } from '../../../dev/seed/accounts';
import { createProduct, createStore } from '../../../dev/seed/stores';
import { buildProductInput, buildStoreInput } from '../../support/storeFixtures';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();
/** A product of a pending store. */
let product: Product;
let otherMerchantId: string;

beforeEach(async () => {
  const store = await createStore(backend, { approvalStatus: 'pending' });
  product = await createProduct(backend, store.id, { name: 'Fish amok' });
  otherMerchantId = (await createStore(backend)).id;
});

const catalogueWrites: Record<string, (uid: string) => Promise<unknown>> = {
  saveSection: (uid) =>
    backend.call(uid, 'saveSection', {
      requestId: randomUUID(),
      sectionId: product.sectionId,
      name: 'Renamed',
    }),
  moveSection: (uid) =>
    backend.call(uid, 'moveSection', { sectionId: product.sectionId, direction: 'up' }),
  deleteSection: (uid) => backend.call(uid, 'deleteSection', { sectionId: product.sectionId }),
  saveProduct: (uid) => backend.call(uid, 'saveProduct', buildProductInput(product.sectionId)),
  moveProduct: (uid) =>
    backend.call(uid, 'moveProduct', { productId: product.id, direction: 'up' }),
  deleteProduct: (uid) => backend.call(uid, 'deleteProduct', { productId: product.id }),
};

describe.each(Object.entries(catalogueWrites))('%s', (_name, callOperation) => {
  it('accepts the owner of a pending store', async () => {
    await expect(callOperation(product.storeId)).resolves.toBeInstanceOf(Object);
  });

  it('refuses another merchant', async () => {
    await expect(callOperation(otherMerchantId)).rejects.toMatchObject({
      errorReason: 'permission_denied',
    });
  });
});

it("refuses to move another merchant's product into the caller's section", async () => {
  const sectionId = await createSection(backend, otherMerchantId);
  const input = buildProductInput(sectionId, { productId: product.id });
  await expect(backend.call(otherMerchantId, 'saveProduct', input)).rejects.toMatchObject({
    errorReason: 'permission_denied',
  });
});

it("refuses another merchant's photo on a product", async () => {
  const photoUrl = await createPhoto(backend, otherMerchantId);
  const input = buildProductInput(product.sectionId, { photoUrl });
  await expect(backend.call(product.storeId, 'saveProduct', input)).rejects.toMatchObject({
    errorReason: 'photo_missing',
  });
});

it("refuses another merchant's photo on a store", async () => {
  const input = buildStoreInput({ photoUrl: await createPhoto(backend, otherMerchantId) });
  await expect(backend.call(product.storeId, 'saveStore', input)).rejects.toMatchObject({
    errorReason: 'photo_missing',
  });
});

it.each(['customer', 'driver'] as const)('refuses saveStore for a %s', async (role) => {
  const { id } = await createUser(backend, { role });
  await expect(backend.call(id, 'saveStore', buildStoreInput())).rejects.toMatchObject({
    errorReason: 'permission_denied',
  });
});

it('lets the owner search a pending store', async () => {
  const { storeId } = product;
  const { items } = await backend.call(storeId, 'searchStoreProducts', { storeId, query: 'amok' });
  expect(items).toEqual([product]);
});

it('refuses searchStoreProducts on a pending store for another user', async () => {
  const input = { storeId: product.storeId, query: 'amok' };
  await expect(backend.call(otherMerchantId, 'searchStoreProducts', input)).rejects.toMatchObject({
    errorReason: 'not_found',
  });
});

it('refuses getProducts on a pending store for another user', async () => {
  const input = { storeId: product.storeId, productIds: [product.id] };
  await expect(backend.call(otherMerchantId, 'getProducts', input)).rejects.toMatchObject({
    errorReason: 'not_found',
  });
});

it('omits from getProducts a product of a store other than storeId', async () => {
  const input = { storeId: otherMerchantId, productIds: [product.id] };
  expect(await backend.call(otherMerchantId, 'getProducts', input)).toEqual({ products: [] });
});
