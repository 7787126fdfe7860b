import { TEST_LOGINS } from '../../../dev/testLogins';
import { findByTestId, navigateTo } from '../../support/browser';
import type { ScenarioTools } from '../scenario';

export async function captureShellStates({ openApp, capture }: ScenarioTools) {
  const page = await openApp(TEST_LOGINS.customer.id);
  await navigateTo(page, '/account');
  await findByTestId(page, 'tab-account').waitFor();
  await page.context().setOffline(true);
  await findByTestId(page, 'offline-banner').waitFor();
  await capture(page, 'shell-offline');
  await page.context().setOffline(false);
  await navigateTo(page, '/no-such-page');
  await capture(page, 'shell-not-found');
}
