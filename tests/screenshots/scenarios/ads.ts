import type { Page } from 'playwright-core';

import { createAddress, createUser } from '../../../dev/seed/accounts';
import { createAd } from '../../../dev/seed/ads';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { failOperation, findByTestId, holdOperation, navigateTo } from '../../support/browser';
import { pickLibraryPhotos } from '../../support/photoPicker';
import { createCaptureWhen } from '../captureWhen';
import type { ScenarioTools } from '../scenario';

async function click(page: Page, ...testIds: string[]) {
  for (const testId of testIds) await findByTestId(page, testId).click();
}

export async function captureBrowsing({ openApp, capture }: ScenarioTools) {
  const page = await openApp(TEST_LOGINS.customer.id);
  const captureWhen = createCaptureWhen(page, capture);

  const releaseBrowsing = await holdOperation(page, 'browseAds');
  await click(page, 'tab-ads');
  await captureWhen('query-loading', 'ads-loading');
  await releaseBrowsing();
  await captureWhen('ad-card-scooter', 'ads-browse');

  await page.evaluate(() => devTools.location.setPermission('denied'));
  await click(page, 'open-filters', 'radius-10');
  await findByTestId(page, 'price-max').fill('500');
  await captureWhen('search-center', 'ads-filters');
  await click(page, 'apply-filters');
  await captureWhen('ad-card-flat', 'ads-filtered');
  await findByTestId(page, 'ad-search').fill('submarine');
  await captureWhen('ads-no-match', 'ads-no-match');
  const stopFailing = await failOperation(page, 'browseAds');
  await findByTestId(page, 'ad-search').fill('sofa');
  await captureWhen('query-error', 'ads-error');
  await stopFailing();

  await navigateTo(page, '/ad/scooter');
  await captureWhen('ad-seller', 'ad-detail');
  await click(page, 'ad-photo-0');
  await captureWhen('close-viewer', 'ad-photo-viewer');
  await click(page, 'close-viewer');
  await findByTestId(page, 'report-ad').scrollIntoViewIfNeeded();
  await capture(page, 'ad-detail-end');
  await click(page, 'report-ad');
  await captureWhen('report-sheet', 'ad-report');
  await page.getByRole('dialog').getByRole('button').first().click();
  for (const [adId, testId, name] of [
    ['sofa', 'ad-seller', 'ad-sold'],
    ['barista', 'ad-seller', 'ad-without-photos'],
    ['laptop', 'mark-sold', 'ad-owner'],
    ['missing', 'ad-unavailable', 'ad-unavailable'],
  ] as const) {
    await navigateTo(page, `/ad/${adId}`);
    await page.waitForURL(`**/ad/${adId}`);
    await captureWhen(testId, name);
  }

  await navigateTo(page, '/my-ads');
  await captureWhen('own-ad-laptop', 'my-ads');
  await click(page, 'delete-ad');
  await captureWhen('confirmation', 'my-ads-delete');
  await click(page, 'confirmation-cancel', 'ad-state-sold');
  await captureWhen('own-ad-kettle', 'my-ads-sold');
  await navigateTo(page, '/post-ad?adId=laptop');
  await captureWhen('photo-0', 'ad-edit');
}

export async function capturePosting({ backend, openApp, capture }: ScenarioTools) {
  const user = await createUser(backend);
  await createAddress(backend, user.id);
  await createAd(backend, user.id, { state: 'removed', removedBy: 'admin' });
  const page = await openApp(user.id);
  const captureWhen = createCaptureWhen(page, capture);

  await navigateTo(page, '/my-ads');
  await captureWhen('my-ads-empty', 'my-ads-empty');
  await click(page, 'ad-state-removed');
  await captureWhen(/^own-ad-/, 'my-ads-removed');

  await navigateTo(page, '/post-ad');
  await captureWhen('ad-form', 'ad-form');
  await click(page, 'submit-ad');
  await captureWhen('form-errors', 'ad-form-invalid');

  await click(page, 'form-category-furniture');
  const releaseUploads = await holdOperation(page, 'uploadPhoto');
  await pickLibraryPhotos(page, [
    { emoji: '🛋', tint: '#FCF1DD', dataFile: 'ads-furniture/tan-leather-sofa.jpg' },
    { emoji: '🪑', tint: '#E0F6F0', dataFile: 'ads-furniture/blue-armchair.jpg' },
  ]);
  await findByTestId(page, 'form-title').fill('Sofa and armchair');
  await findByTestId(page, 'form-price').fill('290');
  await capture(page, 'ad-form-uploading');
  await releaseUploads();
  await findByTestId(page, 'photo-1').waitFor();
  await click(page, 'form-area', 'confirm-location');
  const stopFailing = await failOperation(page, 'saveAd');
  await click(page, 'submit-ad');
  await captureWhen('save-error', 'ad-form-failed');
  await stopFailing();

  await click(page, 'back');
  await navigateTo(page, '/post-ad');
  await captureWhen('draft-restored', 'ad-form-draft');
  await page.context().setOffline(true);
  await captureWhen('offline-banner', 'ad-form-offline');
  await navigateTo(page, '/ads');
  await captureWhen('browse-ads', 'ads-offline');
}
