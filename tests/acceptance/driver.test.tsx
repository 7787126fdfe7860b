import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { advanceOrder, offsetPosition, readDeliveryCode, readOrder } from '../../dev/seed/orders';
import { TEST_POSITION } from '../../dev/testLogins';
import { createOrderFixtures } from '../support/orderFixtures';
import { closeApp, navigateTo, renderApp, setUpAppBackend } from '../support/renderApp';

const backend = setUpAppBackend();
const fixtures = createOrderFixtures(backend);

async function pressWhenEnabled(testId: string) {
  await waitFor(() => expect(screen.getByTestId(testId)).toBeEnabled());
  fireEvent.press(screen.getByTestId(testId));
}

async function submitDeliveryCode(code: string) {
  fireEvent.changeText(await screen.findByTestId('delivery-code-input'), code);
  await pressWhenEnabled('confirm-delivery-code');
}

it('acceptance check 9: a wrong delivery code is refused and the right one delivers', async () => {
  const driverId = await fixtures.createDriver();
  const { orderId } = await fixtures.sendParcel();
  await advanceOrder(backend, orderId, 'picked_up');
  const code = await readDeliveryCode(backend, orderId);
  await renderApp(driverId);
  await pressWhenEnabled('job-action');

  await submitDeliveryCode(code === '0000' ? '1111' : '0000');
  await screen.findByText('That code is not right. Tries left: 4.');
  expect((await readOrder(backend, orderId)).status).toBe('picked_up');

  await submitDeliveryCode(code);
  await screen.findByTestId('job-done');
  expect((await readOrder(backend, orderId)).status).toBe('delivered');
});

it('applies two offline status actions exactly once after a restart and reconnection', async () => {
  const driverId = await fixtures.createDriver();
  const { orderId } = await fixtures.requestRide();
  await advanceOrder(backend, orderId, 'driver_assigned');
  const firstLaunch = await renderApp(driverId);
  await screen.findByTestId('job-status-driver_assigned');
  firstLaunch.setHasNetwork(false);
  await pressWhenEnabled('job-action');
  await pressWhenEnabled('job-action');
  await closeApp();

  const secondLaunch = await renderApp(driverId, { hasNetwork: false });
  await screen.findByTestId('job-status-in_progress');
  expect(screen.getByTestId('pending-action')).toBeOnTheScreen();
  const callOperation = jest.spyOn(secondLaunch.backend, 'callOperation');
  secondLaunch.setHasNetwork(true);
  await waitFor(() => expect(screen.queryByTestId('pending-action')).not.toBeOnTheScreen());

  const { statusHistory } = await readOrder(backend, orderId);
  expect(statusHistory.map(({ status }) => status)).toEqual([
    'requested',
    'driver_assigned',
    'arrived',
    'in_progress',
  ]);
  expect(callOperation.mock.calls.filter(([name]) => name === 'transitionOrder')).toHaveLength(2);
});

it('performs one status action for a double tap', async () => {
  const driverId = await fixtures.createDriver();
  const { orderId } = await fixtures.requestRide();
  await advanceOrder(backend, orderId, 'driver_assigned');
  await renderApp(driverId);

  await pressWhenEnabled('job-action');
  fireEvent.press(screen.getByTestId('job-action'));

  expect(screen.getByTestId('job-status-arrived')).toBeOnTheScreen();
});

it('returns the driver to idle after a release', async () => {
  const driverId = await fixtures.createDriver();
  const { orderId } = await fixtures.requestRide();
  await advanceOrder(backend, orderId, 'driver_assigned');
  await renderApp(driverId);

  await pressWhenEnabled('job-release');
  await pressWhenEnabled('confirmation-confirm');

  await screen.findByTestId('driver-idle');
  expect((await readOrder(backend, orderId)).driverId).toBeNull();
});

it('keeps the driver offline and explains a denied location permission', async () => {
  const driverId = await fixtures.createDriver(0, { online: false });
  const { locationService } = await renderApp(driverId);
  locationService.setPermission('denied');

  await pressWhenEnabled('online-toggle');

  await screen.findByTestId('location-denied');
  expect((await fixtures.readDriver(driverId)).online).toBe(false);
});

it.each(['/driver/earnings', '/notifications'])('opens an offer from %s', async (path) => {
  const driverId = await fixtures.createDriver();
  await renderApp(driverId);
  await screen.findByTestId('driver-online');
  navigateTo(path);
  expect(screen.queryByTestId('driver-home')).not.toBeOnTheScreen();

  await fixtures.requestRide();

  expect(await screen.findByTestId('offer-card')).toBeVisible();
});

it('publishes the position while another screen is open', async () => {
  const driverId = await fixtures.createDriver();
  const { orderId } = await fixtures.requestRide();
  await advanceOrder(backend, orderId, 'driver_assigned');
  const { locationService } = await renderApp(driverId);
  await screen.findByTestId('job-action');
  navigateTo('/notifications');
  const position = offsetPosition(TEST_POSITION, 500);

  locationService.setPosition(position);

  await waitFor(async () => expect(await fixtures.readDriver(driverId)).toMatchObject(position));
});

it('stops location tracking on going offline', async () => {
  const { locationService } = await renderApp(await fixtures.createDriver());
  await waitFor(() => expect(locationService.isTracking()).toBe(true));

  await pressWhenEnabled('online-toggle');

  await waitFor(() => expect(locationService.isTracking()).toBe(false));
});

it('stops location tracking on sign-out', async () => {
  const app = await renderApp(await fixtures.createDriver());
  await waitFor(() => expect(app.locationService.isTracking()).toBe(true));

  await act(() => app.backend.signOut());

  await waitFor(() => expect(app.locationService.isTracking()).toBe(false));
});
