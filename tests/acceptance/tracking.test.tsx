import { DRIVER_SEARCH_TIMEOUT_MS } from '@super-delivery/domain';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createUser } from '../../dev/seed/accounts';
import {
  advanceOrder,
  performAction,
  readDeliveryCode,
  readOrder,
  RECEIVER_PHONE,
} from '../../dev/seed/orders';
import { createOrderFixtures } from '../support/orderFixtures';
import { navigateTo, renderApp, setUpAppBackend } from '../support/renderApp';

const backend = setUpAppBackend();
const fixtures = createOrderFixtures(backend);

async function openTracking(userId: string) {
  await renderApp(userId);
  fireEvent.press(await screen.findByTestId('active-order-banner'));
  await screen.findByTestId('tracking-screen');
}

// The benchmark measures the latency that this check limits to 3 s.
it('acceptance check 6: tracking shows accepted when the merchant accepts with 15 min', async () => {
  const { orderId, customerId, storeId } = await fixtures.placeDelivery();
  await openTracking(customerId);
  await screen.findByTestId('tracking-status-placed');

  await performAction(backend, storeId, orderId, 'accept', { prepMinutes: 15 });

  expect(await screen.findByText('Accepted · 15 min')).toBeOnTheScreen();
});

it('acceptance check 7: the Cancel button is hidden once the order is accepted', async () => {
  const { orderId, customerId } = await fixtures.placeDelivery();
  await openTracking(customerId);
  await screen.findByTestId('cancel-order');

  await advanceOrder(backend, orderId, 'accepted');

  await screen.findByTestId('tracking-status-accepted');
  expect(screen.queryByTestId('cancel-order')).not.toBeOnTheScreen();
});

it('acceptance check 8: a ride without a driver ends in no_driver and offers retry', async () => {
  const { customerId } = await fixtures.requestRide();
  await openTracking(customerId);
  await screen.findByTestId('tracking-status-requested');

  await backend.advanceTime(DRIVER_SEARCH_TIMEOUT_MS);

  await screen.findByTestId('tracking-status-no_driver');
  expect(screen.getByTestId('retry-order')).toBeEnabled();
});

it('retries a no_driver ride with another vehicle at its fare', async () => {
  const { customerId } = await fixtures.requestRide();
  await openTracking(customerId);
  await backend.advanceTime(DRIVER_SEARCH_TIMEOUT_MS);

  fireEvent.press(await screen.findByTestId('retry-vehicle-car'));
  fireEvent.press(screen.getByTestId('retry-order'));

  await screen.findByTestId('tracking-status-requested');
  expect(screen.getByText('$4.16')).toBeOnTheScreen();
});

it('shows the delivery code to a receiver with an account', async () => {
  const receiver = await createUser(backend, { phone: RECEIVER_PHONE });
  const { orderId } = await fixtures.sendParcel();

  await openTracking(receiver.id);

  const expectedCode = await readDeliveryCode(backend, orderId);
  expect(await screen.findByTestId('delivery-code')).toHaveTextContent(expectedCode);
});

it('saves the store and driver ratings of a delivered order', async () => {
  await fixtures.createDriver();
  const { orderId, customerId } = await fixtures.placeDelivery();
  await openTracking(customerId);
  await advanceOrder(backend, orderId, 'delivered');

  fireEvent.press(await screen.findByTestId('rate-store-5'));
  fireEvent.press(screen.getByTestId('rate-driver-4'));
  fireEvent.press(screen.getByTestId('submit-rating'));

  await screen.findByTestId('rating-summary');
  const { rating } = await readOrder(backend, orderId);
  expect(rating).toEqual({ storeStars: 5, driverStars: 4, comment: '' });
});

it('moves an order to the history when it ends', async () => {
  const { orderId, customerId } = await fixtures.requestRide();
  await renderApp(customerId);
  await screen.findByTestId('active-order-banner');
  navigateTo('/orders');
  await screen.findByText('In progress');
  await waitFor(() => expect(screen.queryByTestId('query-loading')).not.toBeOnTheScreen());

  await performAction(backend, customerId, orderId, 'cancel');

  expect(await screen.findByTestId('order-row')).toHaveTextContent(/Cancelled/);
});
