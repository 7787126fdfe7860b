import { hashWithSecret } from '@super-delivery/backend/src/core/hashing';

import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();
const UID = 'new-user';
const PHONE = '+85512345678';
const input = { name: ' Maly Heng ', role: 'driver', language: 'km' } as const;

async function readProfile() {
  return (await backend.context.firestore.doc(`users/${UID}`).get()).data();
}

beforeEach(() => backend.context.auth.createUser({ uid: UID, phoneNumber: PHONE }));

it('creates the profile with the verified phone number', async () => {
  await backend.call(UID, 'createProfile', input);

  expect(await readProfile()).toMatchObject({
    authId: UID,
    name: 'Maly Heng',
    role: 'driver',
    phone: PHONE,
  });
});

it('keeps the first role', async () => {
  await backend.call(UID, 'createProfile', input);

  await backend.call(UID, 'createProfile', { ...input, role: 'merchant' });

  expect(await readProfile()).toMatchObject({ role: 'driver' });
});

it('ignores isAdmin in the input', async () => {
  const forgedInput = { ...input, isAdmin: true };

  await backend.call(UID, 'createProfile', forgedInput);

  expect(await readProfile()).toMatchObject({ isAdmin: false });
});

it('suspends a new account whose number was suspended', async () => {
  await backend.context.firestore
    .doc(`suspendedPhones/${hashWithSecret(backend.context, PHONE)}`)
    .set({});

  await backend.call(UID, 'createProfile', input);

  expect(await readProfile()).toMatchObject({ isSuspended: true });
});

it('refuses the token of a deleted Auth user', async () => {
  await backend.context.auth.deleteUser(UID);

  await expect(backend.call(UID, 'createProfile', input)).rejects.toMatchObject({
    errorReason: 'unauthenticated',
  });
});
