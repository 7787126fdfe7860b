import { readSettings } from '@super-delivery/backend/src/core/collections';
import { fireEvent, screen } from 'expo-router/testing-library';

import { createUser } from '../../dev/seed/accounts';
import { createAdmin, createReportedAd, readUser } from '../support/adminFixtures';
import { createOrderFixtures } from '../support/orderFixtures';
import { navigateTo, renderApp, setUpAppBackend } from '../support/renderApp';

const backend = setUpAppBackend();
const fixtures = createOrderFixtures(backend);

async function press(testId: string) {
  fireEvent.press(await screen.findByTestId(testId));
}

async function openAdministration() {
  await renderApp((await createAdmin(backend)).id);
  await press('tab-account');
  await press('account-admin');
}

it('shows no Administration row without isAdmin', async () => {
  await renderApp((await createUser(backend)).id);

  await press('tab-account');

  await screen.findByTestId('account-screen');
  expect(screen.queryByTestId('account-admin')).not.toBeOnTheScreen();
});

it('removes an approved driver from the pending list', async () => {
  const driverId = await fixtures.createDriver(100, { approvalStatus: 'pending', online: false });
  await openAdministration();
  await press('admin-drivers');

  await press(`approve-${driverId}`);

  expect(await screen.findByText('All reviewed')).toBeOnTheScreen();
});

it("suspends a reported ad's owner", async () => {
  const { owner, reportId } = await createReportedAd(backend);
  await openAdministration();
  await press('admin-reports');
  await press(`report-${reportId}`);

  await press('suspend-user');
  fireEvent.changeText(await screen.findByTestId('admin-reason'), 'Scam');
  await press('submit-reason');

  await screen.findByTestId('reinstate-user');
  expect((await readUser(backend, owner.id)).isSuspended).toBe(true);
});

it('cancels an active order', async () => {
  const { orderId } = await fixtures.placeDelivery();
  await openAdministration();
  await press('admin-orders');
  await press(`admin-order-${orderId}`);

  await press('admin-cancel-order');
  await press('confirmation-confirm');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it('saves a KHR rate typed in Khmer digits', async () => {
  await openAdministration();
  navigateTo('/admin/settings');

  fireEvent.changeText(await screen.findByTestId('settings-khr-rate'), '៤,១០០');
  await press('save-settings');

  await screen.findByText('The settings are saved.');
  expect((await readSettings(backend.context)).khrRate).toBe(4100);
});
