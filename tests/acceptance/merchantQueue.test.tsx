import type { Order } from '@super-delivery/domain';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createUser } from '../../dev/seed/accounts';
import { buildDeliveryInput, performAction, readOrder } from '../../dev/seed/orders';
import { createProduct, createStore } from '../../dev/seed/stores';
import { renderApp, setUpAppBackend } from '../support/renderApp';

const backend = setUpAppBackend();

/** Opens the queue of a store that has one placed order of $3.50 and $1.50. */
async function openQueue() {
  const store = await createStore(backend);
  const products = [
    await createProduct(backend, store.id, { name: 'Beef kuy teav', priceUsd: 3.5 }),
    await createProduct(backend, store.id, { name: 'Iced coffee', priceUsd: 1.5 }),
  ];
  const customer = await createUser(backend);
  const input = buildDeliveryInput(store, products);
  const { orderId } = await backend.call(customer.id, 'createDeliveryOrder', input);
  const app = await renderApp(store.id);
  await screen.findByTestId('accept-order');
  return { ...app, orderId, customerId: customer.id };
}

function waitForStoredOrder(orderId: string, expectedFields: Partial<Order>) {
  return waitFor(async () => {
    expect(await readOrder(backend, orderId)).toMatchObject(expectedFields);
  });
}

it('accepts an order with the selected prep time', async () => {
  const { orderId } = await openQueue();

  fireEvent.press(screen.getByTestId('prep-30'));
  fireEvent.press(screen.getByTestId('accept-order'));

  await waitForStoredOrder(orderId, { status: 'accepted', prepMinutes: 30 });
  expect(await screen.findByText('Preparing · 1')).toBeOnTheScreen();
});

it('rejects an order with the selected reason', async () => {
  const { orderId } = await openQueue();

  fireEvent.press(screen.getByTestId('reject-order'));
  fireEvent.press(await screen.findByTestId('reason-too_busy'));
  fireEvent.press(screen.getByTestId('submit-reason'));

  await waitForStoredOrder(orderId, { status: 'rejected', cancelReason: 'too_busy' });
});

it('cancels an accepted order with a reason and a note', async () => {
  const { orderId } = await openQueue();
  fireEvent.press(screen.getByTestId('accept-order'));
  fireEvent.press(screen.getByTestId('queue-preparing'));

  fireEvent.press(await screen.findByTestId('order-options'));
  fireEvent.press(await screen.findByTestId('end-order'));
  fireEvent.press(await screen.findByTestId('reason-other'));
  fireEvent.changeText(screen.getByTestId('reason-note'), 'Power cut');
  fireEvent.press(screen.getByTestId('submit-reason'));

  await waitForStoredOrder(orderId, { status: 'cancelled', cancelNote: 'Power cut' });
});

it('lowers the subtotal when a sold-out line is removed', async () => {
  await openQueue();

  fireEvent.press(screen.getByTestId('order-options'));
  fireEvent.press(await screen.findByLabelText('Remove Iced coffee'));
  fireEvent.press(await screen.findByTestId('confirmation-confirm'));

  await screen.findByText('Sold out');
  expect(screen.getByText('$3.50')).toBeOnTheScreen();
});

it('shows a notice when the customer cancels', async () => {
  const { orderId, customerId } = await openQueue();

  await performAction(backend, customerId, orderId, 'cancel');

  expect(await screen.findByTestId('cancellation-notice')).toHaveTextContent(
    /Cancelled by the customer/,
  );
});

it('sends an offline accept and mark ready after reconnecting', async () => {
  const { orderId, setHasNetwork } = await openQueue();
  setHasNetwork(false);
  fireEvent.press(screen.getByTestId('accept-order'));
  await screen.findByText('Waiting to send');
  fireEvent.press(screen.getByTestId('mark-ready'));
  await screen.findByText('Ready · 1');

  setHasNetwork(true);

  await waitForStoredOrder(orderId, { status: 'ready' });
});
