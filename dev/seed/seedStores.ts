import { randomBytes } from 'node:crypto';

import { savePhoto, toPhotoUrl } from '@super-delivery/backend/src/photos/photoStorage';
import { preparePhotoChange } from '@super-delivery/backend/src/photos/references';
import type { Product, Section, StoreCategory } from '@super-delivery/domain';
import { compact, memoize } from 'es-toolkit';

import { readDataDirectory } from '../cli/environment';
import type { LocalBackend } from '../localBackend';
import { TEST_LOGINS } from '../testLogins';
import { createUser } from './accounts';
import { encodeSeedPhoto, type SeedPhoto } from './photos';
import { SAMPLE_STORES, type SampleStore } from './sampleStores';
import { createCatalogue, createStore } from './stores';

const TINTS: Record<StoreCategory, string> = {
  food: '#FFE9E2',
  flowers: '#FCE8F0',
  groceries: '#E7F4DF',
  shop: '#E6EFFC',
};

// Encoding takes most of the seeding time, and many products share an illustration.
const encodeOnce = memoize(encodeSeedPhoto, {
  getCacheKey: ({ emoji, tint, dataFile }: SeedPhoto) =>
    (readDataDirectory() && dataFile) || `${emoji}${tint}`,
});

async function createPhoto(
  backend: LocalBackend,
  { fields }: SampleStore,
  emoji: string,
  dataFile?: string,
): Promise<string> {
  const photo = { emoji, tint: TINTS[fields.category], dataFile: dataFile && `${dataFile}.jpg` };
  const photoId = randomBytes(16).toString('hex');
  await savePhoto(backend.context, fields.id, photoId, await encodeOnce(photo));
  return toPhotoUrl(photoId);
}

function buildSections({ fields, sections }: SampleStore): Section[] {
  return Object.keys(sections).map((name, sort) => ({
    id: `${fields.id}_${sort}`,
    storeId: fields.id,
    name,
    sort,
  }));
}

function buildProducts(backend: LocalBackend, sample: SampleStore, section: Section) {
  return (sample.sections[section.name] ?? []).map(
    async ([name, description, priceUsd, emoji, dataFile], sort): Promise<Product> => ({
      id: `${section.id}_${sort}`,
      storeId: section.storeId,
      sectionId: section.id,
      name,
      description,
      priceUsd,
      photoUrl: await createPhoto(backend, sample, emoji, dataFile),
      available: !sample.soldOutNames?.includes(name),
      sort,
    }),
  );
}

async function seedStore(backend: LocalBackend, sample: SampleStore): Promise<void> {
  const { id, name } = sample.fields;
  if (id !== TEST_LOGINS.merchant.id) await createUser(backend, { id, name, role: 'merchant' });
  const sections = buildSections(sample);
  const [photoUrl, ...products] = await Promise.all([
    createPhoto(backend, sample, ...sample.cover),
    ...sections.flatMap((section) => buildProducts(backend, sample, section)),
  ]);
  await createStore(backend, { ...sample.fields, photoUrl });
  await createCatalogue(backend, id, sections, products);

  await backend.context.firestore.runTransaction(async (transaction) => {
    const writePhotos = await preparePhotoChange(backend.context, transaction, {
      ownerId: id,
      previousUrls: [],
      nextUrls: compact([photoUrl, ...products.map((product) => product.photoUrl)]),
    });
    writePhotos();
  });
}

export async function seedStores(backend: LocalBackend): Promise<void> {
  await Promise.all(SAMPLE_STORES.map((sample) => seedStore(backend, sample)));
}
