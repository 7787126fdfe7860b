import { getCollection } from '@super-delivery/backend/src/core/collections';
import type { OrderStatus } from '@super-delivery/domain';
import type { Browser, Page } from 'playwright-core';

import { findByTestId, launchBrowser, openApp } from './browser';
import { createLocalBackend } from '../../dev/localBackend';
import { createDriverState, createUser } from '../../dev/seed/accounts';

export const JOURNEY_TIMEOUT_MS = 420_000;

/** Opens a browser for the test file and takes the journey's driver offline afterwards. */
export function setUpTripJourney() {
  const backend = createLocalBackend();
  const driverIds: string[] = [];
  let browser: Browser;

  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterAll(async () => {
    await browser.close();
    for (const id of driverIds) {
      await getCollection(backend.context, 'driverStates').doc(id).update({ online: false });
    }
    await backend.context.firestore.terminate();
  });

  /** Returns the phone of a new moto driver who has gone online. */
  async function openDriverApp(): Promise<Page> {
    const { id } = await createUser(backend, { role: 'driver', name: 'Dara Sok' });
    await createDriverState(backend, id);
    driverIds.push(id);
    const page = await openApp(browser, id);
    await findByTestId(page, 'go-online').click();
    await findByTestId(page, 'driver-online').waitFor();
    return page;
  }

  return { backend, openDriverApp, openCustomerApp: (uid: string) => openApp(browser, uid) };
}

/** Waits until both phones show `status`, then presses the driver's primary action. */
export async function advanceJob(driverPage: Page, customerPage: Page, status: OrderStatus) {
  await findByTestId(customerPage, `tracking-status-${status}`).waitFor();
  await findByTestId(driverPage, `job-status-${status}`).waitFor();
  await findByTestId(driverPage, 'job-action').click();
}
