import { randomInt } from 'node:crypto';

import { getCollection } from '@super-delivery/backend/src/core/collections';
import { SIGN_IN_CODE_LENGTH } from '@super-delivery/domain';
import type { Browser, Page } from 'playwright-core';
import sharp from 'sharp';

import { createLocalBackend } from '../../dev/localBackend';
import { createAddress, createUser } from '../../dev/seed/accounts';
import { TEST_LOGINS } from '../../dev/testLogins';
import { findByTestId, findByText, launchBrowser, navigateTo, openApp } from '../support/browser';
import { readSmsCode } from '../support/sms';

const JOURNEY_TIMEOUT_MS = 420_000;
const MERCHANT_PHONE = `+85596${randomInt(2_000_000, 9_999_999)}`;
const STORE_NAME = 'Malis Kitchen';
const PRODUCT_NAME = 'Num banh chok';

const backend = createLocalBackend();
let browser: Browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(async () => {
  await browser.close();
  await backend.context.firestore.terminate();
});

async function signUpMerchant(page: Page) {
  await findByTestId(page, 'phone-input').fill(MERCHANT_PHONE);
  await findByTestId(page, 'sign-in').click();
  const codeInput = findByTestId(page, 'code-input');
  await codeInput.waitFor();
  await codeInput.fill(await readSmsCode(MERCHANT_PHONE, SIGN_IN_CODE_LENGTH));
  await findByTestId(page, 'name-input').fill('Malis Touch');
  await findByTestId(page, 'role-merchant').click();
  await findByTestId(page, 'create-profile').click();
}

async function setUpStore(page: Page) {
  await findByTestId(page, 'store-setup').getByRole('button').click();
  await findByTestId(page, 'store-name').fill(STORE_NAME);
  await findByTestId(page, 'store-location').click();
  await findByTestId(page, 'place-search').click();
  await findByTestId(page, 'use-current-location').click();
  await findByTestId(page, 'confirm-location').click();
  await findByTestId(page, 'save-store').click();
  await findByTestId(page, 'store-pending').waitFor();
}

async function addProductWithPhoto(page: Page) {
  await findByTestId(page, 'tab-catalogue').click();
  await findByTestId(page, 'add-product').click();
  const buffer = await sharp({
    create: { width: 1600, height: 1200, channels: 3, background: 'tan' },
  })
    .png()
    .toBuffer();
  const fileChooser = page.waitForEvent('filechooser');
  await findByTestId(page, 'photo-library').click();
  await (await fileChooser).setFiles({ name: 'dish.png', mimeType: 'image/png', buffer });
  await findByTestId(page, 'photo-remove').waitFor();
  await findByTestId(page, 'product-name').fill(PRODUCT_NAME);
  await findByTestId(page, 'product-price').fill('10,000៛');
  await findByTestId(page, 'add-section').click();
  await findByTestId(page, 'section-name').fill('Breakfast');
  await findByTestId(page, 'save-section').click();
  await findByTestId(page, 'section-sheet').waitFor({ state: 'hidden' });
  await findByTestId(page, 'save-product').click();
  await findByTestId(page, 'catalogue-product').waitFor();
}

async function orderFirstProduct(storeId: string) {
  const customer = await createUser(backend);
  await createAddress(backend, customer.id);
  const page = await openApp(browser, customer.id);
  await navigateTo(page, `/store/${storeId}`);
  await findByText(page, PRODUCT_NAME).click();
  await findByTestId(page, 'add-to-cart').click();
  await findByTestId(page, 'view-cart').click();
  await findByTestId(page, 'go-to-checkout').click();
  await findByTestId(page, 'place-order').click();
}

it(
  'takes a new merchant from sign-in to an order of the first product',
  async () => {
    const page = await openApp(browser, null);
    await signUpMerchant(page);
    await setUpStore(page);
    await addProductWithPhoto(page);
    const { uid: storeId } = await backend.context.auth.getUserByPhoneNumber(MERCHANT_PHONE);
    await backend.call(TEST_LOGINS.admin.id, 'reviewApplication', {
      subject: 'store',
      id: storeId,
      status: 'approved',
      reason: '',
    });
    await findByTestId(page, 'tab-orders').click();
    await findByTestId(page, 'store-open').click();

    await orderFirstProduct(storeId);

    expect(await findByTestId(page, /^queue-order-/).innerText()).toContain(PRODUCT_NAME);
    const orders = await getCollection(backend.context, 'orders')
      .where('storeId', '==', storeId)
      .get();
    expect(orders.docs.map((order) => order.data().items)).toMatchObject([
      [
        {
          name: PRODUCT_NAME,
          unitPrice: 2.5,
          photoUrl: expect.stringMatching(/^\/photos\//) as string,
        },
      ],
    ]);
  },
  JOURNEY_TIMEOUT_MS,
);
