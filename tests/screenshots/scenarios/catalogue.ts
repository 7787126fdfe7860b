import { createSeedPhoto } from '../../../dev/seed/photos';
import { createProduct, createStore } from '../../../dev/seed/stores';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { failOperation, findByTestId, holdOperation } from '../../support/browser';
import type { ScenarioTools } from '../scenario';

export async function captureSeededCatalogue({ openApp, capture }: ScenarioTools) {
  const page = await openApp(TEST_LOGINS.merchant.id);
  await findByTestId(page, 'tab-catalogue').click();
  await findByTestId(page, 'catalogue-product').waitFor();
  await capture(page, 'catalogue-list');
  await findByTestId(page, 'reorder-products').click();
  await capture(page, 'catalogue-reorder');

  const releaseSearch = await holdOperation(page, 'searchStoreProducts');
  await findByTestId(page, 'catalogue-search').fill('zzz');
  await findByTestId(page, 'query-loading').waitFor();
  await capture(page, 'catalogue-search-loading');
  await releaseSearch();
  await findByTestId(page, 'catalogue-no-results').waitFor();
  await capture(page, 'catalogue-search-empty');
  const restoreSearch = await failOperation(page, 'searchStoreProducts');
  await findByTestId(page, 'catalogue-search').fill('rice');
  await findByTestId(page, 'query-error').waitFor();
  await capture(page, 'catalogue-search-error');
  await restoreSearch();
  await findByTestId(page, 'catalogue-search').fill('ic');
  await findByTestId(page, 'catalogue-product').waitFor();
  await capture(page, 'catalogue-search');

  await findByTestId(page, 'edit-sections').click();
  await findByTestId(page, 'section-row').waitFor();
  await capture(page, 'catalogue-sections');
  await findByTestId(page, 'section-row').click();
  await findByTestId(page, 'section-sheet').waitFor();
  await capture(page, 'catalogue-section-sheet');
  await findByTestId(page, 'delete-section').click();
  await capture(page, 'catalogue-section-delete');
}

export async function captureProductEditor({ backend, openApp, capture }: ScenarioTools) {
  const store = await createStore(backend, { approvalStatus: 'pending' });
  const page = await openApp(store.id);
  await findByTestId(page, 'tab-catalogue').click();
  await findByTestId(page, 'catalogue-empty').waitFor();
  await capture(page, 'catalogue-empty');
  await findByTestId(page, 'add-product').click();
  await findByTestId(page, 'product-form').waitFor();
  await capture(page, 'catalogue-product-new');
  await findByTestId(page, 'product-price').fill('1.200');
  await findByTestId(page, 'save-product').click();
  await capture(page, 'catalogue-product-invalid');
  await findByTestId(page, 'back').click();
  await findByTestId(page, 'confirmation-confirm').click();

  await createProduct(backend, store.id, {
    name: 'គុយទាវសាច់គោពិសេស Special beef kuy teav with meatballs and tendon',
    description: 'Rice noodles in a clear beef broth, with lime and herbs.',
    priceUsd: 1250.5,
    available: false,
    photoUrl: await createSeedPhoto(backend, store.id, { emoji: '🍜', tint: '#FFE9E2' }),
  });
  await findByTestId(page, 'catalogue-product').waitFor();
  await capture(page, 'catalogue-sold-out');
  await page.context().setOffline(true);
  await findByTestId(page, 'catalogue-product').click();
  await findByTestId(page, 'delete-product').waitFor();
  await capture(page, 'catalogue-product-offline');
  await page.context().setOffline(false);
  await findByTestId(page, 'offline-banner').waitFor({ state: 'hidden' });
  await findByTestId(page, 'delete-product').scrollIntoViewIfNeeded();
  await capture(page, 'catalogue-product-edit');
}
