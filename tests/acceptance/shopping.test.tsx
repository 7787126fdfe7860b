import { getCollection } from '@super-delivery/backend/src/core/collections';
import {
  MAX_PRODUCT_COUNT,
  MAX_SECTION_COUNT,
  OperationError,
  type OperationInput,
  type OperationName,
} from '@super-delivery/domain';
import * as cartStore from '@super-delivery/frontend/src/features/cart/cartStore';
import { range, sum } from 'es-toolkit';
import { fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

import { offsetPosition } from '../../dev/seed/orders';
import { buildProduct, createCatalogue, createProduct, createStore } from '../../dev/seed/stores';
import { TEST_POSITION } from '../../dev/testLogins';
import { closeApp, navigateTo, renderApp, setUpAppBackend } from '../support/renderApp';
import {
  addFavourite,
  createDeliveredOrder,
  createShoppingFixture,
  placeFixtureOrder,
  updateProduct,
  type ShoppingFixture,
} from '../support/shopping';

const POSITION_4_KM_AWAY = offsetPosition(TEST_POSITION, 4000);

const backend = setUpAppBackend();
afterEach(() => jest.restoreAllMocks());

async function pressTestId(testId: string) {
  fireEvent.press(await screen.findByTestId(testId));
}

async function openHome({ customer }: ShoppingFixture, options?: { hasNetwork: boolean }) {
  const app = await renderApp(customer.id, options);
  await screen.findByTestId('home-screen');
  return app;
}

async function fillCart(fixture: ShoppingFixture) {
  const app = await openHome(fixture);
  navigateTo(`/store/${fixture.store.id}`);
  await pressTestId(`add-product-${fixture.product.id}`);
  await screen.findByTestId('view-cart');
  return app;
}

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

describe('browsing', () => {
  it('acceptance check 2: typing "noodle" suggests Riverside Noodle', async () => {
    const fixture = await createShoppingFixture(backend);
    await createStore(backend, { name: 'Bopha Kitchen' });
    await openHome(fixture);
    await pressTestId('tile-food');
    await pressTestId('open-search');

    fireEvent.changeText(await screen.findByTestId('search-input'), 'noodle');

    const suggestions = await screen.findAllByTestId(/^store-row-/);
    expect(suggestions).toEqual([screen.getByTestId(`store-row-${fixture.store.id}`)]);
    expect(suggestions[0]).toHaveTextContent(/Riverside Noodle/);
  });

  it('opens the product sheet from a product suggestion', async () => {
    const fixture = await createShoppingFixture(backend);
    await openHome(fixture);
    await pressTestId('home-search');
    fireEvent.changeText(await screen.findByTestId('search-input'), 'KUY');

    await pressTestId(`product-result-${fixture.product.id}`);

    expect(await screen.findByTestId('product-sheet')).toHaveTextContent(/Beef kuy teav/);
  });

  it('acceptance check 3: 20 favourites show as 20 alphabetical rows', async () => {
    const fixture = await createShoppingFixture(backend);
    const names = range(20).map((index) => `Store ${String.fromCharCode(65 + index)}`);
    for (const name of [...names].reverse()) {
      const store = await createStore(backend, { id: name.replace(' ', '-'), name });
      await addFavourite(backend, fixture.customer.id, store.id);
    }
    await openHome(fixture);

    await pressTestId('open-favourites');

    const list = within(await screen.findByTestId('favourites-screen'));
    await list.findByText('Store T');
    expect(list.getAllByTestId(/^store-row-/)).toHaveLength(20);
    expect(list.getAllByText(/^Store [A-Z]$/).map((text) => text.children[0])).toEqual(names);
    expect(list.queryByLabelText('Loading')).not.toBeOnTheScreen();
  });

  it('lists a store under Favourites after its heart is pressed', async () => {
    const fixture = await createShoppingFixture(backend);
    await openHome(fixture);

    await pressTestId(`favourite-${fixture.store.id}`);
    await screen.findByLabelText('Remove Riverside Noodle from favourites');
    await pressTestId('open-favourites');

    expect(await screen.findByTestId(`store-row-${fixture.store.id}`)).toBeOnTheScreen();
  });

  it('opens a store with 5,000 products in at most 200 document reads', async () => {
    const fixture = await createShoppingFixture(backend);
    const { id: storeId } = await createStore(backend, { category: 'groceries' });
    const sections = range(MAX_SECTION_COUNT).map((sort) => ({
      id: `aisle-${sort}`,
      storeId,
      name: `Aisle ${sort}`,
      sort,
    }));
    const products = range(MAX_PRODUCT_COUNT).map((sort) =>
      buildProduct(storeId, { sectionId: `aisle-${sort % MAX_SECTION_COUNT}`, sort }),
    );
    await createCatalogue(backend, storeId, sections, products);
    const app = await openHome(fixture);
    const subscribeToQuery = jest.spyOn(app.backend, 'subscribeToQuery');
    const readPage = jest.spyOn(app.backend, 'readPage');

    navigateTo(`/store/${storeId}`);
    await screen.findByTestId(`product-${products[0]?.id}`);

    // Jest's viewport is tall enough to request further pages, which a phone does on scrolling.
    const firstPageCalls = readPage.mock.calls.filter(([, , cursor]) => cursor === null);
    const limits = [...subscribeToQuery.mock.calls, ...firstPageCalls]
      .filter(([collectionName]) => ['sections', 'products'].includes(collectionName))
      .map(([, description]) => description.limit);
    expect(1 + sum(limits)).toBeLessThanOrEqual(200);
  });
});

describe('cart', () => {
  it('renders one product row again for one cart change', async () => {
    const fixture = await createShoppingFixture(backend);
    const coffee = await createProduct(backend, fixture.store.id, { name: 'Iced coffee' });
    await createProduct(backend, fixture.store.id, { name: 'Spring rolls' });
    await fillCart(fixture);
    // Each product row calls this hook once per render.
    const useProductQuantity = jest.spyOn(cartStore, 'useProductQuantity');

    await pressTestId(`add-product-${coffee.id}`);

    await within(screen.getByTestId('view-cart')).findByText('$7.00');
    expect(useProductQuantity.mock.calls).toEqual([[coffee.id]]);
  });

  it.each([
    ['confirmation-confirm', '$9.00'],
    ['confirmation-cancel', '$3.50'],
  ])(
    'after %s for a second store shows a subtotal of %s',
    async (buttonTestId, expectedSubtotal) => {
      const fixture = await createShoppingFixture(backend);
      const florist = await createStore(backend, { category: 'flowers' });
      const roses = await createProduct(backend, florist.id, { priceUsd: 9 });
      await fillCart(fixture);
      navigateTo(`/store/${florist.id}`);

      await pressTestId(`add-product-${roses.id}`);
      await pressTestId(buttonTestId);

      await waitFor(() =>
        expect(screen.getByTestId('view-cart')).toHaveTextContent(expectedSubtotal, {
          exact: false,
        }),
      );
    },
  );

  it('restores the cart after a restart', async () => {
    const fixture = await createShoppingFixture(backend);
    await fillCart(fixture);
    await closeApp();

    await openHome(fixture);

    expect(screen.getByTestId('home-cart')).toHaveTextContent(/Riverside Noodle · 1 item · \$3.50/);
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
});
