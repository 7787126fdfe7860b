import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCollection } from '@super-delivery/backend/src/core/collections';
import { enqueueOrderAction } from '@super-delivery/frontend/src/services/actionQueue';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createUser } from '../../dev/seed/accounts';
import { createAd } from '../../dev/seed/ads';
import { readUser } from '../support/adminFixtures';
import { createEmulatorClient } from '../support/emulatorClient';
import { createOrderFixtures } from '../support/orderFixtures';
import { closeApp, navigateTo, renderApp, setUpAppBackend } from '../support/renderApp';

const backend = setUpAppBackend();
const fixtures = createOrderFixtures(backend);

async function press(testId: string) {
  fireEvent.press(await screen.findByTestId(testId));
}

async function openAccount(uid: string) {
  const app = await renderApp(uid);
  await press('tab-account');
  await screen.findByTestId('account-screen');
  return app;
}

async function requestDeletion() {
  await press('account-delete');
  await press('delete-account');
  await press('confirmation-confirm');
}

it('acceptance check 12: deleting the account signs out and removes its ads from browse', async () => {
  const [seller, visitor] = [await createUser(backend), await createUser(backend)];
  await createAd(backend, seller.id, { title: 'Road bicycle' });
  await createAd(backend, (await createUser(backend)).id, { title: 'Rattan sofa' });
  await openAccount(seller.id);

  await requestDeletion();

  expect(await screen.findByTestId('sign-in-screen')).toBeOnTheScreen();
  await screen.findByText('Your account has been deleted.');
  await closeApp();
  await renderApp(visitor.id);
  await screen.findByTestId('tab-account');
  navigateTo('/ads');
  expect(await screen.findByText('Rattan sofa')).toBeOnTheScreen();
  expect(screen.queryByText('Road bicycle')).not.toBeOnTheScreen();
});

it('names the active order that blocks a deletion', async () => {
  await openAccount((await fixtures.placeDelivery()).customerId);

  await requestDeletion();

  expect(await screen.findByText(/You have an order in progress/)).toBeOnTheScreen();
});

it('refuses a write with the ID token of a deleted account', async () => {
  const { id } = await createUser(backend);
  const client = await createEmulatorClient(id);
  await client.callOperation('deleteAccount', {});

  const error = await client
    .updateDocument('users', id, { name: 'Back again' })
    .catch((reason: unknown) => reason);
  await client.close();

  expect(error).toMatchObject({ errorReason: 'permission_denied' });
});

it('shows a changed name on Account', async () => {
  await openAccount((await createUser(backend)).id);

  await press('account-profile');
  fireEvent.changeText(await screen.findByTestId('profile-name'), ' Maly Heng ');
  await press('save-profile');

  await screen.findByText('Your name is saved.');
  expect(await screen.findByTestId('account-profile')).toHaveTextContent(/Maly Heng/);
});

it('saves the selected language to the profile', async () => {
  const { id } = await createUser(backend);
  await openAccount(id);

  await press('account-language');
  await press('language-option-km');

  expect(await screen.findByText('ចាកចេញ')).toBeOnTheScreen();
  await waitFor(async () => expect((await readUser(backend, id)).language).toBe('km'));
});

it("erases the user's caches on sign-out", async () => {
  const { id } = await createUser(backend);
  await openAccount(id);
  const listUserKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.includes(id));
  await waitFor(async () => expect(await listUserKeys()).not.toEqual([]));

  await press('sign-out');
  await press('confirmation-confirm');

  await screen.findByTestId('sign-in-screen');
  expect(await listUserKeys()).toEqual([]);
});

it('warns about an unsent action before sign-out', async () => {
  const { customerId, orderId } = await fixtures.placeDelivery();
  const app = await openAccount(customerId);
  app.setHasNetwork(false);
  act(() => enqueueOrderAction({ orderId, action: 'cancel' }));

  await press('sign-out');

  expect(await screen.findByText(/has not been sent yet/)).toBeOnTheScreen();
  await press('confirmation-cancel');
});

it('takes an online driver offline on sign-out', async () => {
  const driverId = await fixtures.createDriver();
  await renderApp(driverId);
  await screen.findByText('You are online');
  await press('tab-account');

  await press('sign-out');
  await press('confirmation-confirm');

  await screen.findByTestId('sign-in-screen');
  expect((await fixtures.readDriver(driverId)).online).toBe(false);
});

it('replaces the app with the suspended screen when the user is suspended', async () => {
  const { id } = await createUser(backend);
  await openAccount(id);

  await getCollection(backend.context, 'users').doc(id).update({ isSuspended: true });

  expect(await screen.findByText('Your account is suspended')).toBeOnTheScreen();
});
