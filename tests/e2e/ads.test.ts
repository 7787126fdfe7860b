import type { Browser, Page } from 'playwright-core';

import { createLocalBackend } from '../../dev/localBackend';
import { createUser } from '../../dev/seed/accounts';
import { createParticipants } from '../support/adFixtures';
import { findByTestId, findByText, launchBrowser, navigateTo, openApp } from '../support/browser';
import { pickLibraryPhotos } from '../support/photoPicker';

const JOURNEY_TIMEOUT_MS = 400_000;

const backend = createLocalBackend();
let browser: Browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(async () => {
  await browser.close();
  await backend.context.firestore.terminate();
});

async function postAd(page: Page, title: string) {
  await findByTestId(page, 'tab-ads').click();
  await findByTestId(page, 'post-ad').click();
  await findByTestId(page, 'form-category-items').click();
  await pickLibraryPhotos(page, [
    { emoji: '🎻', tint: '#FCF1DD' },
    { emoji: '🎼', tint: '#E6EFFC' },
  ]);
  await findByTestId(page, 'photo-1').waitFor();
  await findByTestId(page, 'form-title').fill(title);
  await findByTestId(page, 'form-price').fill('85');
  await findByTestId(page, 'form-area').click();
  await findByTestId(page, 'confirm-location').click();
  await findByTestId(page, 'submit-ad').click();
  await findByTestId(page, 'ad-detail').waitFor();
}

async function sendMessage(page: Page, text: string) {
  await findByTestId(page, 'message-input').fill(text);
  await findByTestId(page, 'send-message').click();
}

it(
  'lets a buyer find a posted ad and talk to its seller',
  async () => {
    const seller = await createUser(backend, { name: 'Vanna Keo' });
    const buyer = await createUser(backend, { name: 'Maly Heng' });
    const reference = seller.id.slice(0, 6);
    const sellerPage = await openApp(browser, seller.id);
    await postAd(sellerPage, `Violin ${reference}`);
    await findByTestId(sellerPage, 'back').click();

    const buyerPage = await openApp(browser, buyer.id);
    await findByTestId(buyerPage, 'tab-ads').click();
    await findByTestId(buyerPage, 'ad-search').fill(`${reference} violin`);
    await findByText(buyerPage, `Violin ${reference}`).click();
    await findByText(buyerPage, '1 / 2').waitFor();
    await findByTestId(buyerPage, 'message-seller').click();
    await sendMessage(buyerPage, 'Does it come with a bow?');

    await findByTestId(sellerPage, 'notification-banner').click();
    await findByTestId(buyerPage, 'message-read').waitFor();
    await sendMessage(sellerPage, 'Yes, and a case.');

    const receivedTexts = await Promise.all(
      [sellerPage, buyerPage].map((page) => findByTestId(page, 'message-received').innerText()),
    );
    expect(receivedTexts).toEqual([
      expect.stringContaining('Does it come with a bow?'),
      expect.stringContaining('Yes, and a case.'),
    ]);
  },
  JOURNEY_TIMEOUT_MS,
);

it('pages in older messages as the list scrolls', async () => {
  const { buyer, chatPath, sendMessage } = await createParticipants(backend);
  const texts = Array.from({ length: 40 }, (_, index) => `Message ${index}.`);
  for (const text of texts) await sendMessage(buyer.id, text);
  const page = await openApp(browser, buyer.id);
  await navigateTo(page, chatPath);
  const list = findByTestId(page, 'message-list');

  await list.waitFor();
  await page.waitForFunction(() => {
    const element = document.querySelector('[data-testid="message-list"]');
    element?.scrollBy(0, 200);
    return element?.textContent.includes('Message 0.');
  });

  expect((await list.innerText()).match(/Message \d+\./g)?.reverse()).toEqual(texts);
});
