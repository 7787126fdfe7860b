import { randomBytes, randomUUID } from 'node:crypto';

import { getCollection } from '@super-delivery/backend/src/core/collections';
import {
  getPhotoRecords,
  savePhoto,
  toPhotoId,
  toPhotoUrl,
} from '@super-delivery/backend/src/photos/photoStorage';

import type { LocalBackend } from '../../../dev/localBackend';
import { TEST_POSITION } from '../../../dev/testLogins';
import { readAllPages } from '../../support/storeFixtures';

export async function createPhoto(backend: LocalBackend, ownerId: string): Promise<string> {
  const photoId = randomBytes(16).toString('hex');
  const bytes = Buffer.from('jpeg');
  await savePhoto(backend.context, ownerId, photoId, { full: bytes, thumbnail: bytes });
  return toPhotoUrl(photoId);
}

/** Returns undefined when the photo is deleted. */
export async function readReferenceCount(backend: LocalBackend, photoUrl: string) {
  const snapshot = await getPhotoRecords(backend.context).doc(toPhotoId(photoUrl)).get();
  return snapshot.data()?.referenceCount;
}

export async function createSection(backend: LocalBackend, merchantId: string, name = 'Mains') {
  const input = { requestId: randomUUID(), sectionId: null, name };
  return (await backend.call(merchantId, 'saveSection', input)).sectionId;
}

export async function readSectionNames(backend: LocalBackend, storeId: string) {
  const query = getCollection(backend.context, 'sections').where('storeId', '==', storeId);
  return (await query.orderBy('sort').get()).docs.map((document) => document.data().name);
}

export async function readProductNames(backend: LocalBackend, storeId: string, sectionId: string) {
  const query = getCollection(backend.context, 'products')
    .where('storeId', '==', storeId)
    .where('sectionId', '==', sectionId);
  return (await query.orderBy('sort').get()).docs.map((document) => document.data().name);
}

/** Returns the product or store name of every search result at TEST_POSITION. */
export async function searchNames(backend: LocalBackend, userId: string, query: string) {
  const items = await readAllPages((cursor) =>
    backend.call(userId, 'searchCatalogue', { query, near: TEST_POSITION, category: null, cursor }),
  );
  return items.map(({ store, product }) => (product ?? store).name);
}
