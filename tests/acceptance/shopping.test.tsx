import { MAX_PRODUCT_COUNT, MAX_SECTION_COUNT } from '@super-delivery/domain';
import * as cartStore from '@super-delivery/frontend/src/features/cart/cartStore';
import { range, sum } from 'es-toolkit';
import { fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

import { buildProduct, createCatalogue, createProduct, createStore } from '../../dev/seed/stores';
import { closeApp, navigateTo, setUpAppBackend } from '../support/renderApp';
import { addFavourite, createShoppingFixture } from '../support/shopping';
import { fillCart, openHome, pressTestId } from '../support/shoppingScreens';

const backend = setUpAppBackend();
afterEach(() => jest.restoreAllMocks());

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
});
