import type { Page } from 'playwright-core';

import { createUser } from '../../../dev/seed/accounts';
import { createAd } from '../../../dev/seed/ads';
import { advanceOrder, createOnlineDriver, buildLocation } from '../../../dev/seed/orders';
import { createSeedPhoto } from '../../../dev/seed/photos';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { fileReport } from '../../support/adminFixtures';
import { failOperation, findByTestId, holdOperation, navigateTo } from '../../support/browser';
import { createOrderFixtures } from '../../support/orderFixtures';
import type { ScenarioTools } from '../scenario';

/** In Siem Reap, where no seeded driver can take the offer. */
const RIDE_ROUTE = {
  pickup: buildLocation({ lat: 13.3548, lng: 103.8551 }, 'Pub Street, Siem Reap'),
  dropoff: buildLocation({ lat: 13.4125, lng: 103.867 }, 'Angkor Wat'),
};

interface Tools extends Pick<ScenarioTools, 'backend'> {
  page: Page;
  press: (testId: string | RegExp) => Promise<void>;
  /** Captures the screen as `admin-{name}` once `testId` is visible. */
  captureWhenVisible: (testId: string | RegExp, name: string) => Promise<void>;
}

async function captureApplications({ page, press, captureWhenVisible }: Tools) {
  const releaseList = await holdOperation(page, 'listApplications');
  await press('admin-drivers');
  await captureWhenVisible('query-loading', 'loading');
  await releaseList();
  await captureWhenVisible(/^approve-/, 'drivers');
  await findByTestId(page, 'application-phone').fill('012 999 999');
  await captureWhenVisible('admin-empty', 'drivers-no-match');
  await press('back');
  await press('admin-stores');
  await captureWhenVisible(/^approve-/, 'stores');
  await press('back');
}

async function captureReports({ backend, page, press, captureWhenVisible }: Tools) {
  const owner = await createUser(backend, { name: 'Samnang Prak' });
  const photoUrl = await createSeedPhoto(backend, owner.id, { emoji: '🛵', tint: '#E0F6F0' });
  const ad = await createAd(backend, owner.id, {
    title: 'Scooter, no papers',
    description: 'Quick sale today only.',
    photos: [photoUrl],
  });
  const reporter = await createUser(backend, { name: 'Maly Heng' });
  const reportId = await fileReport(backend, reporter.id, { targetType: 'ad', targetId: ad.id });

  await press('admin-reports');
  await captureWhenVisible(/^report-/, 'reports');
  await navigateTo(page, `/admin/reports/${reportId}`);
  await captureWhenVisible('remove-ad', 'report');
  await press('suspend-user');
  await press('submit-reason');
  await captureWhenVisible('reason-sheet', 'reason-sheet');
  await findByTestId(page, 'admin-reason').fill('Sells stolen goods');
  await press('submit-reason');
  await captureWhenVisible('reinstate-user', 'report-suspended');
  await press('resolve-report');
  await findByTestId(page, 'reports-open').waitFor();

  await navigateTo(page, '/admin/suspended-users');
  await captureWhenVisible('reinstate-user', 'suspended-users');
  await press('reinstate-user');
  await captureWhenVisible('admin-empty', 'suspended-users-empty');
}

async function captureOrders({ backend, page, press, captureWhenVisible }: Tools) {
  const driverId = await createOnlineDriver(backend, RIDE_ROUTE.pickup);
  const { orderId } = await createOrderFixtures(backend).requestRide(RIDE_ROUTE);
  await advanceOrder(backend, orderId, 'driver_assigned');

  const stopFailing = await failOperation(page, 'listActiveOrders');
  await navigateTo(page, '/admin/orders');
  await captureWhenVisible('query-error', 'error');
  await stopFailing();
  await findByTestId(page, 'query-error').getByRole('button').click();
  await captureWhenVisible(/^admin-order-/, 'orders');
  await navigateTo(page, `/admin/orders/${orderId}`);
  await captureWhenVisible('reassign-order', 'order');
  await press('admin-cancel-order');
  await captureWhenVisible('confirmation-confirm', 'order-cancel');
  await press('confirmation-confirm');
  await findByTestId(page, 'admin-cancel-order').waitFor({ state: 'hidden' });
  await backend.call(driverId, 'goOffline', {});
}

export async function captureAdministration({ backend, openApp, capture }: ScenarioTools) {
  const page = await openApp(TEST_LOGINS.admin.id);
  const tools: Tools = {
    backend,
    page,
    press: (testId) => findByTestId(page, testId).click(),
    async captureWhenVisible(testId, name) {
      await findByTestId(page, testId).waitFor();
      await capture(page, `admin-${name}`);
    },
  };
  await tools.press('tab-account');
  await tools.captureWhenVisible('account-admin', 'account');
  await tools.press('account-admin');
  await tools.captureWhenVisible('admin-orders-count', 'home');

  await captureApplications(tools);
  await captureReports(tools);
  backend.clock.setTime(Date.now());
  await captureOrders(tools);

  await navigateTo(page, '/admin/audit-log');
  await tools.captureWhenVisible('audit-entry', 'audit-log');
  await navigateTo(page, '/admin/settings');
  await tools.captureWhenVisible('save-settings', 'settings');
  await page.context().setOffline(true);
  await tools.captureWhenVisible('offline-banner', 'settings-offline');
}
