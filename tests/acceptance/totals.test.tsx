import { fireEvent, screen, within } from 'expo-router/testing-library';

import { createUser } from '../../dev/seed/accounts';
import { advanceOrder, buildDeliveryInput, createOnlineDriver } from '../../dev/seed/orders';
import { createProduct, createStore } from '../../dev/seed/stores';
import { renderApp, setUpAppBackend } from '../support/renderApp';

const backend = setUpAppBackend();

/** Completes one delivery with a subtotal of $3.50 and a fee of $2.25. */
async function completeDelivery() {
  const store = await createStore(backend);
  const product = await createProduct(backend, store.id, { priceUsd: 3.5 });
  const driverId = await createOnlineDriver(backend);
  const customer = await createUser(backend);
  const input = buildDeliveryInput(store, [product]);
  const { orderId } = await backend.call(customer.id, 'createDeliveryOrder', input);
  await advanceOrder(backend, orderId, 'delivered');
  return { merchantId: store.id, driverId };
}

it("shows the subtotal of a delivered order in the merchant's sales", async () => {
  await renderApp((await completeDelivery()).merchantId);

  fireEvent.press(await screen.findByTestId('tab-sales'));

  expect(await screen.findByTestId('day-total')).toHaveTextContent(/^Today\$3\.50/);
  expect(within(await screen.findByTestId('order-row')).getByText('$3.50')).toBeOnTheScreen();
});

it("shows the fee and the cash of a delivered order in the driver's earnings", async () => {
  await renderApp((await completeDelivery()).driverId);

  fireEvent.press(await screen.findByTestId('tab-earnings'));

  expect(await screen.findByTestId('day-total')).toHaveTextContent(
    /^Today\$2\.25.*Paid to stores\$3\.50Cash collected\$5\.75$/,
  );
});
