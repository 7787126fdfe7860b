import { randomUUID } from 'node:crypto';

import { AD_QUOTA } from '@super-delivery/backend/src/ads/saveAd';
import type { OperationInput, User } from '@super-delivery/domain';
import { range } from 'es-toolkit';

import { createUser } from '../../../dev/seed/accounts';
import { createAd } from '../../../dev/seed/ads';
import { createSeedPhoto } from '../../../dev/seed/photos';
import { browseAllAds, buildAdInput, readAd } from '../../support/adFixtures';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();
let owner: User;

beforeEach(async () => {
  owner = await createUser(backend);
});

function saveAd(overrides: Partial<OperationInput<'saveAd'>> = {}, userId = owner.id) {
  return backend.call(userId, 'saveAd', buildAdInput(overrides));
}

it('stores the position snapped to the grid', async () => {
  const { adId } = await saveAd({ area: { lat: 11.5519, lng: 104.9235, areaText: 'BKK 1' } });

  expect(await readAd(backend, adId)).toMatchObject({ lat: 11.55, lng: 104.925 });
});

it('ignores ownerId, state and createdAt in the input', async () => {
  const forgedInput = { ...buildAdInput(), ownerId: 'other', state: 'sold', createdAt: 1 };

  const { adId } = await backend.call(owner.id, 'saveAd', forgedInput);

  expect(await readAd(backend, adId)).toMatchObject({
    ownerId: owner.id,
    state: 'active',
    createdAt: backend.clock.now(),
  });
});

it('keeps search data off the ad document', async () => {
  const { adId } = await saveAd();

  const snapshot = await backend.context.firestore.doc(`ads/${adId}`).get();

  expect(Object.keys(snapshot.data() ?? {}).filter((field) => /search/i.test(field))).toEqual([]);
});

it('creates one ad from concurrent requests with the same requestId', async () => {
  const requestId = randomUUID();

  await Promise.all(range(2).map(() => saveAd({ requestId })));

  expect(await browseAllAds(backend, owner.id)).toHaveLength(1);
});

it('applies the latest content when a creation is repeated', async () => {
  const requestId = randomUUID();
  await saveAd({ requestId });

  await saveAd({ requestId, title: 'Mountain bicycle' });

  expect(await browseAllAds(backend, owner.id)).toMatchObject([{ title: 'Mountain bicycle' }]);
});

it('finds an edited ad only by its new title', async () => {
  const { adId } = await saveAd();

  await saveAd({ adId, title: 'Acoustic guitar' });

  expect(await browseAllAds(backend, owner.id, { query: 'guitar' })).toHaveLength(1);
  expect(await browseAllAds(backend, owner.id, { query: 'bicycle' })).toHaveLength(0);
});

it('keeps the state and the times of an edited ad', async () => {
  const { id, soldAt, createdAt } = await createAd(backend, owner.id, { state: 'sold' });
  await backend.advanceTime(1000);

  await saveAd({ adId: id, price: 99 });

  expect(await readAd(backend, id)).toMatchObject({ price: 99, state: 'sold', soldAt, createdAt });
});

it("refuses to edit another user's ad", async () => {
  const { adId } = await saveAd();
  const otherUser = await createUser(backend);

  await expect(saveAd({ adId }, otherUser.id)).rejects.toMatchObject({
    errorReason: 'permission_denied',
  });
});

it('refuses to edit a removed ad', async () => {
  const { id } = await createAd(backend, owner.id, { state: 'removed' });

  await expect(saveAd({ adId: id })).rejects.toMatchObject({ errorReason: 'ad_unavailable' });
});

it('refuses an unknown adId', async () => {
  await expect(saveAd({ adId: 'unknown' })).rejects.toMatchObject({ errorReason: 'not_found' });
});

it("refuses another user's photo", async () => {
  const photoUrl = await createSeedPhoto(backend, 'other', { emoji: '🚲', tint: '#E6EFFC' });

  await expect(saveAd({ photos: [photoUrl] })).rejects.toMatchObject({
    errorReason: 'photo_missing',
  });
});

it('names the field and the limit of invalid input', async () => {
  await expect(saveAd({ title: 'a'.repeat(81) })).rejects.toMatchObject({
    errorReason: 'text_too_long',
    parameters: { field: 'title', limit: 80 },
  });
});

it.each([
  ['characters that normalization expands', 'ﷺ한'.repeat(1000)],
  ['a lone surrogate', 'broken \ud83d text'],
])('stores a description with %s', async (_name, description) => {
  await saveAd({ description });

  expect(await browseAllAds(backend, owner.id, { query: description.slice(0, 2) })).toHaveLength(1);
});

it('refuses a creation over the hourly quota', async () => {
  for (let count = 0; count < AD_QUOTA.limit; count++) await saveAd();

  await expect(saveAd()).rejects.toMatchObject({
    errorReason: 'rate_limited',
    parameters: { limit: 60 },
  });
});
