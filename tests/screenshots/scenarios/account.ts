import type { Page } from 'playwright-core';

import { createUser } from '../../../dev/seed/accounts';
import { performAction } from '../../../dev/seed/orders';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { findByTestId, navigateTo } from '../../support/browser';
import { createOrderFixtures } from '../../support/orderFixtures';
import type { ScenarioTools } from '../scenario';

async function press(page: Page, testId: string) {
  await findByTestId(page, testId).click();
}

export async function captureCustomerAccount({ backend, openApp, capture }: ScenarioTools) {
  const { customerId, orderId } = await createOrderFixtures(backend).placeDelivery();
  const page = await openApp(customerId);
  await press(page, 'tab-account');
  await findByTestId(page, 'account-screen').waitFor();
  await capture(page, 'account-customer');

  await press(page, 'account-profile');
  await findByTestId(page, 'profile-name').waitFor();
  await capture(page, 'account-profile');
  await press(page, 'back');

  for (const legalPage of ['terms', 'privacy', 'credits']) {
    await press(page, `account-${legalPage}`);
    await findByTestId(page, `legal-${legalPage}`).waitFor();
    await capture(page, `account-${legalPage}`);
    await press(page, 'back');
  }

  await findByTestId(page, 'account-version').scrollIntoViewIfNeeded();
  await capture(page, 'account-end');
  await press(page, 'sign-out');
  await capture(page, 'account-sign-out');
  await press(page, 'confirmation-cancel');

  await press(page, 'account-delete');
  await findByTestId(page, 'delete-account').waitFor();
  await capture(page, 'account-delete');
  await press(page, 'delete-account');
  await capture(page, 'account-delete-confirmation');
  await press(page, 'confirmation-confirm');
  await findByTestId(page, 'deletion-error').waitFor();
  await capture(page, 'account-delete-refused');
  await performAction(backend, customerId, orderId, 'cancel');

  await navigateTo(page, '/account');
  await press(page, 'account-language');
  await findByTestId(page, 'language-option-km').waitFor();
  await capture(page, 'account-language');
}

export async function captureOtherRoles({ openApp, capture }: ScenarioTools) {
  for (const role of ['driver', 'merchant'] as const) {
    const page = await openApp(TEST_LOGINS[role].id);
    await press(page, 'tab-account');
    await findByTestId(page, 'account-screen').waitFor();
    await capture(page, `account-${role}`);
    await page.context().close();
  }
}

export async function captureSuspendedAccount({ backend, openApp, capture }: ScenarioTools) {
  const user = await createUser(backend, { isSuspended: true });
  const page = await openApp(user.id);
  await findByTestId(page, 'call-support').waitFor();
  await capture(page, 'account-suspended');
  await backend.context.firestore.doc(`users/${user.id}`).update({ isSuspended: false });
}
