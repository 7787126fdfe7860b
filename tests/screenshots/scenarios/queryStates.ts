import { getCollection } from '@super-delivery/backend/src/core/collections';
import type { CollectionName } from '@super-delivery/domain';
import type { Page } from 'playwright-core';

import { createUser } from '../../../dev/seed/accounts';
import { createCatalogue, createStore } from '../../../dev/seed/stores';
import { createParticipants } from '../../support/adFixtures';
import {
  denyReads,
  findByTestId,
  findByText,
  holdReads,
  navigateTo,
  stubOperation,
} from '../../support/browser';
import { createCaptureWhen } from '../captureWhen';
import type { ScenarioTools } from '../scenario';

interface ScreenUnderTest {
  name: string;
  collectionName: CollectionName;
  open: () => Promise<unknown>;
  loadedTestId: string;
}

/** Returns a function that captures a screen's error state, then the loading state of its retry. */
function createStateCapturer(page: Page, capture: ScenarioTools['capture']) {
  const captureWhen = createCaptureWhen(page, capture);
  return async ({ name, collectionName, open, loadedTestId }: ScreenUnderTest) => {
    const allowReads = await denyReads(page, collectionName);
    await open();
    await captureWhen('query-error', `${name}-error`);
    const releaseReads = await holdReads(page, collectionName);
    await findByTestId(page, 'query-error').getByRole('button').click();
    await allowReads();
    await captureWhen('query-loading', `${name}-loading`);
    await releaseReads();
    await findByTestId(page, loadedTestId).waitFor();
  };
}

export async function captureAdStates({ backend, openApp, capture }: ScenarioTools) {
  const { buyer, ad, chatPath } = await createParticipants(backend);
  const page = await openApp(buyer.id);
  const captureWhen = createCaptureWhen(page, capture);
  const captureStates = createStateCapturer(page, capture);

  await stubOperation(page, 'browseAds', { items: [], nextCursor: null });
  await findByTestId(page, 'tab-ads').click();
  await captureWhen('ads-empty', 'ads-empty');

  // A denied ad shows as unavailable, so the error state needs a document that fails to parse.
  const adReference = backend.context.firestore.doc(`ads/${ad.id}`);
  await adReference.update({ title: null });
  const releaseReads = await holdReads(page, 'ads');
  await navigateTo(page, `/ad/${ad.id}`);
  await captureWhen('query-loading', 'ad-detail-loading');
  await releaseReads();
  await captureWhen('query-error', 'ad-detail-error');
  await getCollection(backend.context, 'ads').doc(ad.id).set(ad);
  await findByTestId(page, 'ad-detail').waitFor();

  await captureStates({
    name: 'my-ads',
    collectionName: 'ads',
    open: () => navigateTo(page, '/my-ads'),
    loadedTestId: 'my-ads-empty',
  });
  await captureStates({
    name: 'chat',
    collectionName: 'threads',
    open: () => navigateTo(page, chatPath),
    loadedTestId: 'chat-empty',
  });
}

export async function captureMerchantStates({
  backend,
  language,
  openApp,
  capture,
}: ScenarioTools) {
  const { id } = await createUser(backend, { role: 'merchant', language });
  await createStore(backend, { id, isOpen: false });
  const sections = ['Noodles', 'Drinks'].map((name, sort) => ({
    id: `${id}_${sort}`,
    storeId: id,
    name,
    sort,
  }));
  await createCatalogue(backend, id, sections, []);
  // The queue's listener starts at sign-in, so the interception has to precede it.
  const page = await openApp(null);
  const captureStates = createStateCapturer(page, capture);

  await captureStates({
    name: 'merchant-queue',
    collectionName: 'orders',
    open: () => page.evaluate((uid) => devTools.signIn(uid), id),
    loadedTestId: 'queue-closed',
  });
  await captureStates({
    name: 'sales',
    collectionName: 'dailyTotals',
    open: () => findByTestId(page, 'tab-sales').click(),
    loadedTestId: 'day-total',
  });
  await captureStates({
    name: 'merchant-store',
    collectionName: 'storeContacts',
    open: () => navigateTo(page, '/merchant/store'),
    loadedTestId: 'store-form',
  });

  await findByTestId(page, 'store-name').fill('Bopha Noodle House');
  await findByTestId(page, 'save-store').click();
  await findByTestId(page, 'tab-orders').click();
  await findByText(page, 'Bopha Noodle House').waitFor();
  await capture(page, 'merchant-store-saved');

  await findByTestId(page, 'tab-catalogue').click();
  await findByTestId(page, 'edit-sections').click();
  await findByTestId(page, 'move-down').click();
  await findByTestId(page, 'section-row').filter({ hasText: 'Drinks' }).waitFor();
  await capture(page, 'catalogue-section-moved');
}
