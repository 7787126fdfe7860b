import { getCollection } from '@super-delivery/backend/src/core/collections';
import { isStoreOpen, type StoreCategory } from '@super-delivery/domain';
import { range } from 'es-toolkit';
import type { Page } from 'playwright-core';

import type { LocalBackend } from '../../../dev/localBackend';
import { createAddress, createUser } from '../../../dev/seed/accounts';
import { buildProduct, createCatalogue, createStore } from '../../../dev/seed/stores';
import { TEST_POSITION } from '../../../dev/testLogins';
import { failOperation, findByTestId, holdOperation, navigateTo } from '../../support/browser';
import {
  createDeliveredOrder,
  createShoppingFixture,
  placeFixtureOrder,
  updateProduct,
} from '../../support/shopping';
import type { ScenarioTools } from '../scenario';

/** Far from the seeded stores, so that the scenarios' own stores appear in no other screenshot. */
const KRATIE_POSITION = { lat: 12.4881, lng: 106.0188 };

function createStepRunner(page: Page, capture: ScenarioTools['capture']) {
  return {
    press: (testId: string | RegExp) => findByTestId(page, testId).click(),
    /** Waits for `testId`, then captures the screen. */
    captureWhen: async (testId: string | RegExp, name: string) => {
      await findByTestId(page, testId).waitFor();
      await capture(page, name);
    },
    scrollBy: async (distance: number) => {
      await page.mouse.move(160, 400);
      await page.mouse.wheel(0, distance);
    },
  };
}

async function findOpenStoreId(backend: LocalBackend, uid: string, category: StoreCategory) {
  const input = { near: TEST_POSITION, category, filter: 'all' } as const;
  const { items } = await backend.call(uid, 'listStores', input);
  // The stores that other scenarios create are unrated and have a single section.
  const store = items.find((item) => item.ratingCount > 0 && isStoreOpen(item, Date.now()));
  if (!store) throw new Error(`the seed has no open store in category ${category}`);
  return store.id;
}

export async function captureBrowsing({ backend, openApp, capture }: ScenarioTools) {
  const customer = await createUser(backend);
  const page = await openApp(customer.id);
  const { press, captureWhen, scrollBy } = createStepRunner(page, capture);
  await captureWhen(/^store-card-/, 'home-new-account');
  await scrollBy(600);
  await capture(page, 'home-address-invitation');
  await press('open-favourites');
  await captureWhen('favourites-empty', 'favourites-empty');
  await press('back');

  await createAddress(backend, customer.id);
  const releaseList = await holdOperation(page, 'listStores');
  await press('tile-food');
  await captureWhen('query-loading', 'store-list-loading');
  await releaseList();
  await press(/^favourite-/);
  await captureWhen(/^store-card-/, 'store-list');
  const stopFailing = await failOperation(page, 'listStores');
  await press('filter-top_rated');
  await captureWhen('query-error', 'store-list-error');
  await stopFailing();
  await navigateTo(page, '/stores/flowers');
  await press('filter-favourites');
  await captureWhen('stores-empty', 'store-list-empty');
  await press('filter-all');
  await press(/^favourite-/);
  await navigateTo(page, '/favourites');
  await captureWhen(/^store-row-/, 'favourites');

  await navigateTo(page, '/search');
  await findByTestId(page, 'search-input').fill('noodle');
  await captureWhen(/^store-row-/, 'search-results');
  await findByTestId(page, 'search-input').press('Enter');
  await findByTestId(page, 'search-input').fill('zzyzx');
  await captureWhen('search-empty', 'search-empty');
  await findByTestId(page, 'search-input').fill('');
  await captureWhen('recent-searches', 'search-start');
}

export async function captureOrdering({ backend, openApp, capture }: ScenarioTools) {
  const customer = await createUser(backend);
  await createAddress(backend, customer.id);
  const page = await openApp(customer.id);
  const { press, captureWhen, scrollBy } = createStepRunner(page, capture);
  const openStore = async (category: StoreCategory) =>
    navigateTo(page, `/store/${await findOpenStoreId(backend, customer.id, category)}`);

  await openStore('food');
  await press(/^add-product-/);
  await press(/^add-product-/);
  await captureWhen('view-cart', 'store');
  await page
    .getByTestId(/^section-/)
    .nth(1)
    .click();
  await capture(page, 'store-collapsed');
  await scrollBy(-2000);
  await press(/^product-/);
  await findByTestId(page, 'product-note-input').fill('No chilli');
  await captureWhen('product-sheet', 'product-sheet');
  await press('add-to-cart');
  await press('view-cart');
  await captureWhen('go-to-checkout', 'cart-sheet');
  await press('go-to-checkout');
  await captureWhen('delivery-fee', 'checkout');
  await press('checkout-receiver');
  await press('save-receiver');
  await capture(page, 'checkout-receiver');
  await findByTestId(page, 'receiver-name-input').fill('Maly Heng');
  await findByTestId(page, 'receiver-phone-input').fill('012 345 678');
  await press('save-receiver');
  await press('checkout-note');
  await captureWhen('note-input', 'checkout-note');
  await press('save-note');
  await page.context().setOffline(true);
  await scrollBy(1000);
  await captureWhen('offline-banner', 'checkout-offline');
  await page.context().setOffline(false);

  await openStore('groceries');
  await press(/^product-/);
  await press('add-to-cart');
  await captureWhen('confirmation-confirm', 'cart-second-store');
  await press('confirmation-confirm');
  await capture(page, 'store-grid');
  await press('search-store');
  await captureWhen('search-input', 'store-search-start');
  await findByTestId(page, 'search-input').fill('an');
  await captureWhen(/^product-/, 'store-search');
}

export async function captureProblems({ backend, openApp, capture }: ScenarioTools) {
  const fixture = await createShoppingFixture(backend, KRATIE_POSITION);
  const { customer, store, product } = fixture;
  fixture.address = await createAddress(backend, customer.id, KRATIE_POSITION);
  await createDeliveredOrder(backend, fixture);
  const orderId = await placeFixtureOrder(backend, fixture);
  const storeDocument = getCollection(backend.context, 'stores').doc(store.id);
  const page = await openApp(customer.id);
  const { press, captureWhen, scrollBy } = createStepRunner(page, capture);

  await captureWhen('home-reorder', 'home-with-orders');
  await getCollection(backend.context, 'orders').doc(orderId).delete();
  await press('home-reorder');
  await storeDocument.update({ minOrder: 10 });
  await captureWhen('problem-minimum', 'checkout-minimum');
  await storeDocument.update({ minOrder: 0 });
  await updateProduct(backend, product.id, { priceUsd: 4 });
  await press('place-order');
  await captureWhen('problem-price', 'checkout-price-changed');
  await press('back');
  await captureWhen('home-cart', 'home-with-cart');
  await updateProduct(backend, product.id, { available: false });
  await storeDocument.update({ isOpen: false });
  await press('home-cart');
  await captureWhen('problem-sold-out', 'checkout-sold-out-and-closed');
  await findByTestId(page, 'problem-sold-out').getByRole('button').click();
  await captureWhen('cart-empty', 'checkout-empty');
  await navigateTo(page, `/store/${store.id}`);
  await captureWhen(/^product-/, 'store-closed');
  await storeDocument.update({ approvalStatus: 'suspended' });
  await captureWhen('store-hidden', 'store-hidden');

  const market = await createStore(backend, {
    ...KRATIE_POSITION,
    category: 'shop',
    name: 'Mekong Mart',
  });
  await navigateTo(page, `/store/${market.id}`);
  await captureWhen('catalogue-empty', 'store-empty');
  await createLargeCatalogue(backend, market.id);
  await findByTestId(page, /^product-/).waitFor();
  await findByTestId(page, /^product-/).hover();
  await scrollBy(900);
  await page.getByTestId(`section-${market.id}-1`).nth(1).click();
  await captureWhen(/^product-/, 'store-paged');
  await scrollBy(10_000);
  await findByTestId(page, 'next-section').scrollIntoViewIfNeeded();
  await capture(page, 'store-section-end');
}

function createLargeCatalogue(backend: LocalBackend, storeId: string) {
  const sections = ['Kitchen', 'Bathroom', 'Stationery', 'Toys', 'Tools'].map((name, sort) => ({
    id: `${storeId}-${sort}`,
    storeId,
    name,
    sort,
  }));
  const products = sections.flatMap(({ id: sectionId, name }) =>
    range(20).map((sort) =>
      buildProduct(storeId, { sectionId, sort, name: `${name} ${sort + 1}` }),
    ),
  );
  return createCatalogue(backend, storeId, sections, products);
}
