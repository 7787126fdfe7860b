import { randomUUID } from 'node:crypto';

import { MAX_SECTION_COUNT } from '@super-delivery/domain';
import { range } from 'es-toolkit';

import {
  createPhoto,
  createSection,
  readProductNames,
  readReferenceCount,
  readSectionNames,
  searchNames,
} from './fixtures';
import { createUser } from '../../../dev/seed/accounts';
import { buildProduct, createCatalogue, createStore } from '../../../dev/seed/stores';
import { buildProductInput } from '../../support/storeFixtures';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();
let storeId: string;

beforeEach(async () => {
  storeId = (await createStore(backend)).id;
});

describe('saveSection', () => {
  it('appends a new section', async () => {
    for (const name of ['Rice', 'Drinks']) await createSection(backend, storeId, name);
    expect(await readSectionNames(backend, storeId)).toEqual(['Rice', 'Drinks']);
  });

  it('creates one section for a repeated requestId', async () => {
    const input = { requestId: randomUUID(), sectionId: null, name: 'Rice' };
    const firstOutput = await backend.call(storeId, 'saveSection', input);
    expect(await backend.call(storeId, 'saveSection', input)).toEqual(firstOutput);
    expect(await readSectionNames(backend, storeId)).toEqual(['Rice']);
  });

  it('renames a section without moving it', async () => {
    const sectionId = await createSection(backend, storeId, 'Rice');
    await createSection(backend, storeId, 'Drinks');
    await backend.call(storeId, 'saveSection', { requestId: randomUUID(), sectionId, name: 'បាយ' });
    expect(await readSectionNames(backend, storeId)).toEqual(['បាយ', 'Drinks']);
  });

  it('refuses to rename a deleted section', async () => {
    const input = { requestId: randomUUID(), sectionId: 'deleted', name: 'Rice' };
    await expect(backend.call(storeId, 'saveSection', input)).rejects.toMatchObject({
      errorReason: 'not_found',
    });
  });

  it('refuses a merchant without a store', async () => {
    const merchant = await createUser(backend, { role: 'merchant' });
    await expect(createSection(backend, merchant.id)).rejects.toMatchObject({
      errorReason: 'store_required',
    });
  });

  it('accepts MAX_SECTION_COUNT sections and refuses the next', async () => {
    const sections = range(MAX_SECTION_COUNT - 1).map((sort) => ({
      id: `section-${sort}`,
      storeId,
      name: 'Aisle',
      sort,
    }));
    await createCatalogue(backend, storeId, sections, []);
    await createSection(backend, storeId);
    await expect(createSection(backend, storeId)).rejects.toMatchObject({
      errorReason: 'section_limit_reached',
      parameters: { limit: MAX_SECTION_COUNT },
    });
  });
});

describe('moveSection', () => {
  it.each([
    ['B', 'up', ['B', 'A', 'C']],
    ['B', 'down', ['A', 'C', 'B']],
    ['A', 'up', ['A', 'B', 'C']],
    ['C', 'down', ['A', 'B', 'C']],
  ] as const)('moves %s %s to give %j', async (sectionId, direction, expectedNames) => {
    const sections = ['A', 'B', 'C'].map((id, sort) => ({ id, storeId, name: id, sort }));
    await createCatalogue(backend, storeId, sections, []);
    await backend.call(storeId, 'moveSection', { sectionId, direction });
    expect(await readSectionNames(backend, storeId)).toEqual(expectedNames);
  });
});

describe('deleteSection', () => {
  it('deletes the section and more than one batch of products', async () => {
    const sectionId = await createSection(backend, storeId);
    const products = range(250).map((sort) => buildProduct(storeId, { sectionId, sort }));
    await createCatalogue(backend, storeId, [], products);
    await backend.call(storeId, 'deleteSection', { sectionId });
    expect(await readSectionNames(backend, storeId)).toEqual([]);
    expect(await readProductNames(backend, storeId, sectionId)).toEqual([]);
  });

  it('leaves the products of other sections searchable', async () => {
    const sectionId = await createSection(backend, storeId);
    const otherId = await createSection(backend, storeId);
    await backend.call(storeId, 'saveProduct', buildProductInput(sectionId, { name: 'Hot tea' }));
    await backend.call(storeId, 'saveProduct', buildProductInput(otherId, { name: 'Iced tea' }));
    await backend.call(storeId, 'deleteSection', { sectionId });
    expect(await searchNames(backend, storeId, 'tea')).toEqual(['Iced tea']);
  });

  it('deletes a photo that two of its products share', async () => {
    const sectionId = await createSection(backend, storeId);
    const photoUrl = await createPhoto(backend, storeId);
    await backend.call(storeId, 'saveProduct', buildProductInput(sectionId, { photoUrl }));
    await backend.call(storeId, 'saveProduct', buildProductInput(sectionId, { photoUrl }));
    await backend.call(storeId, 'deleteSection', { sectionId });
    expect(await readReferenceCount(backend, photoUrl)).toBeUndefined();
  });

  it('succeeds when repeated', async () => {
    const sectionId = await createSection(backend, storeId);
    await backend.call(storeId, 'deleteSection', { sectionId });
    await expect(backend.call(storeId, 'deleteSection', { sectionId })).resolves.toEqual({});
  });
});
