import { getCollection } from '@super-delivery/backend/src/core/collections';
import { OperationError, type OperationInput, type OperationName } from '@super-delivery/domain';
import { range } from 'es-toolkit';
import { fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

import { offsetPosition } from '../../dev/seed/orders';
import { createProduct } from '../../dev/seed/stores';
import { TEST_POSITION } from '../../dev/testLogins';
import { closeApp, setUpAppBackend } from '../support/renderApp';
import {
  createDeliveredOrder,
  createShoppingFixture,
  placeFixtureOrder,
  updateProduct,
  type ShoppingFixture,
} from '../support/shopping';
import { fillCart, openHome, pressTestId } from '../support/shoppingScreens';

const POSITION_4_KM_AWAY = offsetPosition(TEST_POSITION, 4000);

const backend = setUpAppBackend();
afterEach(() => jest.restoreAllMocks());

async function openCheckout() {
  await pressTestId('view-cart');
  await pressTestId('go-to-checkout');
  await screen.findByTestId('delivery-fee');
}

async function listOrders() {
  const snapshot = await getCollection(backend.context, 'orders').orderBy('createdAt').get();
  return snapshot.docs.map((document) => document.data());
}

function waitForTracking() {
  return screen.findByTestId('tracking-status-placed');
}

describe('checkout', () => {
  it('acceptance check 4: a $3.00 subtotal under a $5 minimum disables Place Order', async () => {
    const fixture = await createShoppingFixture(backend, { minOrder: 5 });
    await updateProduct(backend, fixture.product.id, { priceUsd: 3 });
    await fillCart(fixture);

    await openCheckout();

    expect(screen.getByTestId('place-order')).toBeDisabled();
    expect(screen.getByText('The minimum order is $5.00. Add $2.00 more.')).toBeOnTheScreen();
  });

  it('acceptance check 5: the fee for 4 km straight-line is $2.25', async () => {
    await fillCart(await createShoppingFixture(backend, POSITION_4_KM_AWAY));

    await openCheckout();

    expect(screen.getByText('Delivery · 5.2 km')).toBeOnTheScreen();
    expect(screen.getByTestId('delivery-fee')).toHaveTextContent('$2.25');
  });

  it('acceptance check 11: offline, Home shows cached orders and Checkout is disabled', async () => {
    const fixture = await createShoppingFixture(backend);
    await placeFixtureOrder(backend, fixture);
    await fillCart(fixture);
    await screen.findByTestId('active-order-banner', { includeHiddenElements: true });
    await closeApp();

    await openHome(fixture, { hasNetwork: false });

    expect(screen.getByTestId('offline-banner')).toBeOnTheScreen();
    expect(screen.getByTestId('active-order-banner')).toHaveTextContent(/Riverside Noodle/);
    await pressTestId('home-cart');
    expect(await screen.findByTestId('place-order')).toBeDisabled();
    expect(screen.getByText('You are offline. Connect to continue.')).toBeOnTheScreen();
  });

  it.each([
    ['problem-closed', { isOpen: false }],
    ['problem-out-of-range', { ...POSITION_4_KM_AWAY, deliveryRadiusKm: 3 }],
  ])('shows %s and disables Place Order', async (noticeTestId, overrides) => {
    await fillCart(await createShoppingFixture(backend, overrides));

    await openCheckout();

    expect(screen.getByTestId(noticeTestId)).toBeOnTheScreen();
    expect(screen.getByTestId('place-order')).toBeDisabled();
  });

  it('offers the new price after the server refuses a changed one', async () => {
    const fixture = await createShoppingFixture(backend);
    await fillCart(fixture);
    await openCheckout();
    await updateProduct(backend, fixture.product.id, { priceUsd: 4 });
    await pressTestId('place-order');
    await screen.findByText('Beef kuy teav is now $4.00 (was $3.50).');

    fireEvent.press(screen.getByText('Use the new prices'));

    expect(screen.getByRole('button', { name: 'Place Order · $5.00' })).toBeOnTheScreen();
  });

  it('removes only the sold-out line', async () => {
    const fixture = await createShoppingFixture(backend);
    const coffee = await createProduct(backend, fixture.store.id, { priceUsd: 1.5 });
    await fillCart(fixture);
    await pressTestId(`add-product-${coffee.id}`);
    await updateProduct(backend, fixture.product.id, { available: false });
    await openCheckout();

    fireEvent.press(await screen.findByText('Remove from cart'));

    expect(screen.getByTestId('subtotal')).toHaveTextContent('$1.50');
  });

  it('sends the recipient and card message of a flower order', async () => {
    await fillCart(await createShoppingFixture(backend, { category: 'flowers' }));
    await openCheckout();
    await pressTestId('checkout-receiver');
    fireEvent.changeText(await screen.findByTestId('receiver-name-input'), 'Maly');
    fireEvent.changeText(screen.getByTestId('receiver-phone-input'), '០១២៣៤៥៦៧៨');
    await pressTestId('save-receiver');
    await screen.findByText('For Maly');
    await pressTestId('checkout-card-message');
    fireEvent.changeText(await screen.findByTestId('note-input'), 'Happy birthday');
    await pressTestId('save-note');
    await within(screen.getByTestId('checkout-card-message')).findByText('Happy birthday');

    await pressTestId('place-order');

    await waitForTracking();
    expect(await listOrders()).toMatchObject([
      { receiverName: 'Maly', cardMessage: 'Happy birthday' },
    ]);
  });

  it('creates one order for five taps on Place Order', async () => {
    await fillCart(await createShoppingFixture(backend));
    await openCheckout();
    const button = screen.getByTestId('place-order');

    range(5).forEach(() => fireEvent.press(button));

    await waitForTracking();
    expect(await listOrders()).toHaveLength(1);
  });

  describe('after a lost response', () => {
    /** Submits the cart without an answer and closes the app. Returns the withheld request. */
    async function interruptSubmission(fixture: ShoppingFixture) {
      const app = await fillCart(fixture);
      await openCheckout();
      const callOperation = app.backend.callOperation.bind(app.backend);
      const spy = jest.spyOn(app.backend, 'callOperation');
      spy.mockImplementation((name, input) =>
        name === 'createDeliveryOrder'
          ? Promise.reject(new OperationError('network_unavailable', 'response lost'))
          : callOperation<OperationName>(name, input),
      );
      await pressTestId('place-order');
      await screen.findByTestId('place-order-error');
      await closeApp();
      const [, input] = spy.mock.calls.find(([name]) => name === 'createDeliveryOrder') ?? [];
      return input as OperationInput<'createDeliveryOrder'>;
    }

    it('reuses the request ID for a retry after a restart', async () => {
      const fixture = await createShoppingFixture(backend);
      const delayedRequest = await interruptSubmission(fixture);
      await openHome(fixture);
      await pressTestId('home-cart');
      await screen.findByTestId('delivery-fee');

      await pressTestId('place-order');
      await waitForTracking();
      await backend.call(fixture.customer.id, 'createDeliveryOrder', delayedRequest);

      expect(await listOrders()).toHaveLength(1);
    });

    it('empties the cart after a restart when the server created the order', async () => {
      const fixture = await createShoppingFixture(backend);
      const request = await interruptSubmission(fixture);
      backend.clock.setTime(Date.now());
      await backend.call(fixture.customer.id, 'createDeliveryOrder', request);

      await openHome(fixture);

      await screen.findByTestId('active-order-banner');
      await waitFor(() => expect(screen.queryByTestId('home-cart')).not.toBeOnTheScreen());
    });
  });

  it('places a reorder at current prices in two taps', async () => {
    const fixture = await createShoppingFixture(backend);
    await createDeliveredOrder(backend, fixture);
    await updateProduct(backend, fixture.product.id, { priceUsd: 4 });
    await openHome(fixture);

    await pressTestId('home-reorder');
    await screen.findByTestId('delivery-fee');
    await pressTestId('place-order');

    await waitForTracking();
    expect(await listOrders()).toMatchObject([{ subtotal: 7 }, { subtotal: 8 }]);
  });
});
