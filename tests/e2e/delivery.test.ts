import { randomInt } from 'node:crypto';

import { getCollection } from '@super-delivery/backend/src/core/collections';
import { formatPhoneNumber, SIGN_IN_CODE_LENGTH } from '@super-delivery/domain';
import type { Browser, Page } from 'playwright-core';

import { createLocalBackend } from '../../dev/localBackend';
import { createDriverState, createUser } from '../../dev/seed/accounts';
import { createProduct, createStore } from '../../dev/seed/stores';
import { findByTestId, launchBrowser, openApp } from '../support/browser';
import { readSmsCode } from '../support/sms';

const JOURNEY_TIMEOUT_MS = 400_000;

const backend = createLocalBackend();
let browser: Browser;
let driverId: string;

beforeAll(async () => {
  browser = await launchBrowser();
  driverId = (await createUser(backend, { role: 'driver', name: 'Dara Sok' })).id;
  await createDriverState(backend, driverId, { plate: '1KH-7788' });
});
afterAll(async () => {
  await browser.close();
  await getCollection(backend.context, 'driverStates').doc(driverId).update({ online: false });
  await backend.context.firestore.terminate();
});

async function clickInOrder(page: Page, testIds: string[]) {
  for (const testId of testIds) await findByTestId(page, testId).click();
}

async function signUpAsCustomer(page: Page) {
  const phone = `+85597${randomInt(2_000_000, 9_999_999)}`;
  await findByTestId(page, 'phone-input').fill(formatPhoneNumber(phone));
  await findByTestId(page, 'sign-in').click();
  await findByTestId(page, 'code-input').waitFor();
  await findByTestId(page, 'code-input').fill(await readSmsCode(phone, SIGN_IN_CODE_LENGTH));
  await findByTestId(page, 'name-input').fill('Maly Heng');
  await clickInOrder(page, ['role-customer', 'create-profile']);
}

async function saveCurrentLocation(page: Page) {
  await clickInOrder(page, ['address-chip', 'add-address']);
  await clickInOrder(page, ['place-search', 'use-current-location', 'confirm-location']);
  await findByTestId(page, 'address-note').fill('Green gate');
  await findByTestId(page, 'save-address').click();
}

it(
  'takes an order from sign-in to delivered and rated',
  async () => {
    const store = await createStore(backend, { name: 'Sothy Noodle', minOrder: 5 });
    const product = await createProduct(backend, store.id, { priceUsd: 3.5 });
    const merchantPage = await openApp(browser, store.ownerId);
    const driverPage = await openApp(browser, driverId);
    const customerPage = await openApp(browser, null);

    await signUpAsCustomer(customerPage);
    await saveCurrentLocation(customerPage);
    await clickInOrder(customerPage, ['tile-food', `store-card-${store.id}`]);
    await clickInOrder(customerPage, [`add-product-${product.id}`, 'quantity-increase']);
    await clickInOrder(customerPage, ['view-cart', 'go-to-checkout', 'place-order']);
    await findByTestId(customerPage, 'tracking-status-placed').waitFor();

    await clickInOrder(merchantPage, ['prep-15', 'accept-order']);
    await findByTestId(customerPage, 'tracking-status-accepted').waitFor();
    await findByTestId(driverPage, 'go-online').click();
    await clickInOrder(merchantPage, ['queue-preparing', 'mark-ready']);

    await findByTestId(driverPage, 'accept-offer').click();
    await findByTestId(customerPage, 'driver-card').getByText('1KH-7788').waitFor();
    await findByTestId(driverPage, 'job-action').click();
    await findByTestId(customerPage, 'tracking-status-picked_up').waitFor();
    await findByTestId(driverPage, 'job-action').click();

    await findByTestId(customerPage, 'tracking-status-delivered').waitFor();
    await clickInOrder(customerPage, ['rate-store-5', 'rate-driver-4', 'submit-rating']);
    await findByTestId(customerPage, 'rating-summary').waitFor();

    const orders = await getCollection(backend.context, 'orders')
      .where('storeId', '==', store.id)
      .get();
    expect(orders.docs.map((order) => order.data())).toMatchObject([
      {
        status: 'delivered',
        customerName: 'Maly Heng',
        driverId,
        dropoff: { note: 'Green gate' },
        total: 8,
        rating: { storeStars: 5, driverStars: 4 },
      },
    ]);
  },
  JOURNEY_TIMEOUT_MS,
);
