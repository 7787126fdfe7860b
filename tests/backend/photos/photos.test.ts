import { randomUUID } from 'node:crypto';

import { preparePhotoChange } from '@super-delivery/backend/src/photos/references';
import { DAY_MS } from '@super-delivery/domain';
import sharp from 'sharp';

import { readBasePort } from '../../../dev/cli/environment';
import { getFunctionsUrl, LOOPBACK_HOST, PROJECT_ID } from '../../../dev/emulatorAddresses';
import { createUser } from '../../../dev/seed/accounts';
import { setUpBackend } from '../../support/testBackend';

// The emulated `photos` function serves the main project.
const backend = setUpBackend(PROJECT_ID);
const OWNER_ID = 'owner';

async function uploadPhoto(requestId = randomUUID()) {
  const jpeg = await sharp({ create: { width: 900, height: 600, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  return (
    await backend.call(OWNER_ID, 'uploadPhoto', { requestId, base64: jpeg.toString('base64') })
  ).photoUrl;
}

function fetchPhoto(photoUrl: string) {
  return fetch(`${getFunctionsUrl(LOOPBACK_HOST, readBasePort())}${photoUrl}`);
}

function changeReferences(previousUrls: string[], nextUrls: string[], ownerId = OWNER_ID) {
  return backend.context.firestore.runTransaction(async (transaction) => {
    const applyChange = await preparePhotoChange(backend.context, transaction, {
      ownerId,
      previousUrls,
      nextUrls,
    });
    applyChange();
  });
}

beforeEach(() => createUser(backend, { id: OWNER_ID }));

it('serves a thumbnail of an upload', async () => {
  const response = await fetchPhoto(`${await uploadPhoto()}/thumbnail`);

  expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({
    format: 'jpeg',
    width: 520,
  });
});

it('forbids shared caches to store a photo', async () => {
  const response = await fetchPhoto(await uploadPhoto());

  expect(response.headers.get('cache-control')).toMatch(/^private, max-age=/);
});

it('returns the same photo for a repeated requestId', async () => {
  const requestId = randomUUID();

  expect(await uploadPhoto(requestId)).toBe(await uploadPhoto(requestId));
});

it('refuses an upload of more than 5 MB', async () => {
  const base64 = Buffer.alloc(5 * 1024 * 1024 + 3).toString('base64');

  await expect(
    backend.call(OWNER_ID, 'uploadPhoto', { requestId: randomUUID(), base64 }),
  ).rejects.toMatchObject({
    errorReason: 'photo_too_large',
  });
});

it("refuses a reference to another user's photo", async () => {
  await expect(changeReferences([], [await uploadPhoto()], 'other-user')).rejects.toMatchObject({
    errorReason: 'photo_missing',
  });
});

it('stops serving a photo that loses its last reference', async () => {
  const photoUrl = await uploadPhoto();
  await changeReferences([], [photoUrl]);

  await changeReferences([photoUrl], []);

  expect((await fetchPhoto(photoUrl)).status).toBe(404);
});

it('serves a photo that keeps another reference', async () => {
  const photoUrl = await uploadPhoto();
  await changeReferences([], [photoUrl]);
  await changeReferences([], [photoUrl]);

  await changeReferences([photoUrl], []);

  expect((await fetchPhoto(photoUrl)).status).toBe(200);
});

it.each([
  { dayCount: 6, isReferenced: false, expectedStatus: 200 },
  { dayCount: 7, isReferenced: false, expectedStatus: 404 },
  { dayCount: 7, isReferenced: true, expectedStatus: 200 },
])(
  'answers $expectedStatus after $dayCount days when isReferenced is $isReferenced',
  async ({ dayCount, isReferenced, expectedStatus }) => {
    const photoUrl = await uploadPhoto();
    if (isReferenced) await changeReferences([], [photoUrl]);
    await backend.advanceTime(dayCount * DAY_MS);

    await backend.runDailyJobs();

    expect((await fetchPhoto(photoUrl)).status).toBe(expectedStatus);
  },
);
