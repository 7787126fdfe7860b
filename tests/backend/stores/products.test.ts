import { MAX_PRODUCT_COUNT, type OperationInput } from '@super-delivery/domain';
import { chunk, range } from 'es-toolkit';

import {
  createPhoto,
  createSection,
  readProductNames,
  readReferenceCount,
  searchNames,
} from './fixtures';
import { buildProduct, createCatalogue, createStore } from '../../../dev/seed/stores';
import { buildProductInput } from '../../support/storeFixtures';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();
let storeId: string;
let sectionId: string;

beforeEach(async () => {
  storeId = (await createStore(backend)).id;
  sectionId = await createSection(backend, storeId);
});

async function saveProduct(overrides: Partial<OperationInput<'saveProduct'>> = {}) {
  const input = buildProductInput(sectionId, overrides);
  return (await backend.call(storeId, 'saveProduct', input)).productId;
}

describe('saveProduct', () => {
  it('stores no derived field on the product document', async () => {
    const productId = await saveProduct({ priceUsd: 1.15 });
    const snapshot = await backend.context.firestore.doc(`products/${productId}`).get();
    expect(snapshot.data()).toEqual({
      storeId,
      sectionId,
      name: 'Fish amok',
      description: 'Steamed coconut curry',
      priceUsd: 1.15,
      photoUrl: null,
      available: true,
      sort: 0,
    });
  });

  it('creates one product for a repeated requestId', async () => {
    const input = buildProductInput(sectionId);
    expect(await saveProduct(input)).toBe(await saveProduct(input));
    expect(await searchNames(backend, storeId, 'amok')).toEqual(['Fish amok']);
  });

  it('indexes both of two concurrently created products', async () => {
    await Promise.all([saveProduct({ name: 'Hot tea' }), saveProduct({ name: 'Iced tea' })]);
    expect(await searchNames(backend, storeId, 'tea')).toEqual(['Hot tea', 'Iced tea']);
  });

  it('keeps the position of an edited product', async () => {
    const productId = await saveProduct({ name: 'First' });
    await saveProduct({ name: 'Second' });
    await saveProduct({ productId, name: 'Edited' });
    expect(await readProductNames(backend, storeId, sectionId)).toEqual(['Edited', 'Second']);
  });

  it('appends a product to the section that it moves to', async () => {
    const otherId = await createSection(backend, storeId);
    const productId = await saveProduct({ name: 'Moved' });
    await saveProduct({ name: 'Existing', sectionId: otherId });
    await saveProduct({ productId, name: 'Moved', sectionId: otherId });
    expect(await readProductNames(backend, storeId, otherId)).toEqual(['Existing', 'Moved']);
  });

  it('makes a renamed product searchable by its new name only', async () => {
    const productId = await saveProduct({ name: 'Fish amok' });
    await saveProduct({ productId, name: 'Tofu amok' });
    expect(await searchNames(backend, storeId, 'amok')).toEqual(['Tofu amok']);
    expect(await searchNames(backend, storeId, 'fish')).toEqual([]);
  });

  it('deletes a photo that the product no longer shows', async () => {
    const photoUrl = await createPhoto(backend, storeId);
    const productId = await saveProduct({ photoUrl });
    await saveProduct({ productId, photoUrl: null });
    expect(await readReferenceCount(backend, photoUrl)).toBeUndefined();
  });

  it.each([
    [{ productId: 'deleted' }, 'not_found'],
    [{ sectionId: 'deleted' }, 'not_found'],
    [{ priceUsd: 0 }, 'number_too_small'],
    [{ priceUsd: 1.005 }, 'invalid_input'],
    [{ name: 'a'.repeat(81) }, 'text_too_long'],
  ])('refuses %j with %s', async (overrides, errorReason) => {
    await expect(saveProduct(overrides)).rejects.toMatchObject({ errorReason });
  });

  it('accepts MAX_PRODUCT_COUNT products and refuses the next', async () => {
    const products = range(MAX_PRODUCT_COUNT - 1).map(() => buildProduct(storeId, { name: 'Egg' }));
    for (const batch of chunk(products, 1000)) await createCatalogue(backend, storeId, [], batch);
    await saveProduct();
    await expect(saveProduct()).rejects.toMatchObject({
      errorReason: 'product_limit_reached',
      parameters: { limit: MAX_PRODUCT_COUNT },
    });
  });
});

describe('moveProduct', () => {
  it.each([
    ['up', ['B', 'A', 'C']],
    ['down', ['A', 'C', 'B']],
  ] as const)('moves a product %s within its section', async (direction, expectedNames) => {
    await saveProduct({ name: 'A' });
    const productId = await saveProduct({ name: 'B' });
    await saveProduct({ name: 'C' });
    await backend.call(storeId, 'moveProduct', { productId, direction });
    expect(await readProductNames(backend, storeId, sectionId)).toEqual(expectedNames);
  });
});

describe('deleteProduct', () => {
  it('deletes the product and its photo', async () => {
    const photoUrl = await createPhoto(backend, storeId);
    const productId = await saveProduct({ photoUrl });
    await backend.call(storeId, 'deleteProduct', { productId });
    expect(await readProductNames(backend, storeId, sectionId)).toEqual([]);
    expect(await readReferenceCount(backend, photoUrl)).toBeUndefined();
  });

  it('succeeds when repeated', async () => {
    const productId = await saveProduct();
    await backend.call(storeId, 'deleteProduct', { productId });
    await expect(backend.call(storeId, 'deleteProduct', { productId })).resolves.toEqual({});
  });
});

describe('getProducts', () => {
  it('returns each existing product once', async () => {
    const productId = await saveProduct();
    const productIds = [productId, 'deleted', productId];
    const { products } = await backend.call(storeId, 'getProducts', { storeId, productIds });
    expect(products.map(({ id }) => id)).toEqual([productId]);
  });
});
