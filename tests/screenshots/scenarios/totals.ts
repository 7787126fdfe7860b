import { createUser } from '../../../dev/seed/accounts';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { findByTestId } from '../../support/browser';
import type { ScenarioTools } from '../scenario';

export async function captureSales({ openApp, capture }: ScenarioTools) {
  const page = await openApp(TEST_LOGINS.merchant.id);
  await findByTestId(page, 'tab-sales').click();
  await findByTestId(page, 'order-row').waitFor();
  await capture(page, 'sales');
  await findByTestId(page, 'chart-day').click();
  await page.context().setOffline(true);
  await findByTestId(page, 'offline-banner').waitFor();
  await page.mouse.wheel(0, 300);
  await capture(page, 'sales-history-offline');
}

export async function captureEarnings({ openApp, capture }: ScenarioTools) {
  const page = await openApp(TEST_LOGINS.driver.id);
  await findByTestId(page, 'tab-earnings').click();
  await findByTestId(page, 'order-row').waitFor();
  await capture(page, 'earnings');
}

export async function captureEmptyEarnings({ backend, openApp, capture }: ScenarioTools) {
  const page = await openApp((await createUser(backend, { role: 'driver' })).id);
  await findByTestId(page, 'tab-earnings').click();
  await findByTestId(page, 'history-empty').waitFor();
  await capture(page, 'earnings-empty');
}
