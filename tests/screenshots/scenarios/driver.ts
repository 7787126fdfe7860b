import { getCollection } from '@super-delivery/backend/src/core/collections';
import { NO_SHOW_DELAY_MS } from '@super-delivery/domain';

import { createDriverState, createUser } from '../../../dev/seed/accounts';
import { advanceOrder, performAction, readDeliveryCode, readOrder } from '../../../dev/seed/orders';
import { findByTestId, navigateTo } from '../../support/browser';
import { createCapturer, createOrderScenes, DRIVER_POSITION } from '../orderScenes';
import type { ScenarioTools } from '../scenario';

/** Declines the jobs that the seed and other scenarios left waiting. */
async function declineWaitingJobs(backend: ScenarioTools['backend'], driverId: string) {
  const offerReference = getCollection(backend.context, 'offers').doc(driverId);
  for (;;) {
    const offer = (await offerReference.get()).data();
    if (!offer) return;
    await backend.call(driverId, 'declineOffer', { orderId: offer.orderId });
  }
}

/** Moves the status history of `orderId` back by `durationMs`, as if that time had elapsed. */
async function backdateHistory(
  backend: ScenarioTools['backend'],
  orderId: string,
  durationMs: number,
) {
  const { statusHistory } = await readOrder(backend, orderId);
  await getCollection(backend.context, 'orders')
    .doc(orderId)
    .update({
      statusHistory: statusHistory.map((entry) => ({ ...entry, at: entry.at - durationMs })),
    });
}

export async function captureDriverSetup({ backend, openApp, capture }: ScenarioTools) {
  const driver = await createUser(backend, { role: 'driver', name: 'Dara Sok' });
  const reference = getCollection(backend.context, 'driverStates').doc(driver.id);
  const page = await openApp(driver.id);
  const captureWhenVisible = createCapturer(page, capture);

  await captureWhenVisible('vehicle-form', 'driver-setup');
  await findByTestId(page, 'plate-input').fill('1ab 2345');
  await findByTestId(page, 'save-vehicle').click();
  await captureWhenVisible('driver-approval-pending', 'driver-pending');
  await reference.update({ approvalStatus: 'rejected', approvalReason: 'The plate is not valid' });
  await captureWhenVisible('driver-approval-rejected', 'driver-rejected');
  await reference.update({ approvalStatus: 'suspended', approvalReason: null });
  await captureWhenVisible('driver-approval-suspended', 'driver-suspended');
  await reference.update({ approvalStatus: 'approved' });
  await captureWhenVisible('go-online', 'driver-off-duty');
  await page.evaluate(() => devTools.location.setPermission('denied'));
  await findByTestId(page, 'online-toggle').click();
  await captureWhenVisible('location-denied', 'driver-location-denied');
  await navigateTo(page, '/driver/vehicle');
  await captureWhenVisible('vehicle-form', 'driver-vehicle');
}

export async function captureDriverShift({ backend, openApp, capture }: ScenarioTools) {
  const driver = await createUser(backend, { role: 'driver', name: 'Dara Sok' });
  await createDriverState(backend, driver.id, { ratingAvg: 4.8, ratingCount: 52 });
  const customer = await createUser(backend);
  const scenes = createOrderScenes(backend, customer.id);
  const page = await openApp(driver.id);
  const captureWhenVisible = createCapturer(page, capture);
  const click = (testId: string) => findByTestId(page, testId).click();
  // An offer expires 30 s after the local backend's time, which does not advance by itself.
  const synchronizeClock = () => backend.clock.setTime(Date.now());

  await page.evaluate((position) => devTools.location.setPosition(position), DRIVER_POSITION);
  await click('online-toggle');
  await findByTestId(page, 'driver-online').waitFor();
  await declineWaitingJobs(backend, driver.id);
  await captureWhenVisible('driver-idle', 'driver-online');

  const deliveryId = await scenes.placeDelivery();
  synchronizeClock();
  await advanceOrder(backend, deliveryId, 'ready');
  await captureWhenVisible('offer-card', 'driver-offer');
  await click('accept-offer');
  await captureWhenVisible('open-navigation', 'driver-job-pickup');
  await captureWhenVisible('job-release', 'driver-job-details');
  await page.context().setOffline(true);
  await findByTestId(page, 'offline-banner').waitFor();
  await click('job-action');
  await captureWhenVisible('open-navigation', 'driver-job-pending');
  await click('job-action');
  await captureWhenVisible('job-done', 'driver-job-done-pending');
  await page.context().setOffline(false);
  await captureWhenVisible('dismiss-job', 'driver-job-done');
  await navigateTo(page, `/receipt/${deliveryId}`);
  await captureWhenVisible('receipt-screen', 'driver-receipt');

  synchronizeClock();
  const parcelId = await scenes.sendParcel();
  await click('accept-offer');
  await click('job-action');
  await findByTestId(page, 'job-status-picked_up').waitFor();
  await captureWhenVisible('open-navigation', 'driver-job-parcel');
  await click('job-action');
  const code = await readDeliveryCode(backend, parcelId);
  await findByTestId(page, 'delivery-code-input').fill(code === '0000' ? '1111' : '0000');
  await click('confirm-delivery-code');
  await page
    .locator('[data-testid="confirm-delivery-code"][aria-busy="false"][aria-disabled]')
    .waitFor();
  await capture(page, 'driver-delivery-code');
  await findByTestId(page, 'delivery-code-input').fill(code);
  await click('confirm-delivery-code');
  await click('dismiss-job');

  synchronizeClock();
  const rideId = await scenes.requestRide();
  await click('accept-offer');
  await click('job-action');
  await captureWhenVisible('job-release', 'driver-job-ride');
  await click('job-release');
  await captureWhenVisible('confirmation-cancel', 'driver-release-confirmation');
  await click('confirmation-cancel');
  await performAction(backend, customer.id, rideId, 'cancel');
  await captureWhenVisible('job-ended', 'driver-job-cancelled');
  await click('dismiss-job');

  synchronizeClock();
  const declinedRideId = await scenes.requestRide();
  await click('decline-offer');
  await findByTestId(page, 'driver-idle').waitFor();
  await performAction(backend, customer.id, declinedRideId, 'cancel');

  synchronizeClock();
  const noShowRideId = await scenes.requestRide();
  await click('accept-offer');
  await findByTestId(page, 'job-status-driver_assigned').waitFor();
  await advanceOrder(backend, noShowRideId, 'arrived');
  await backdateHistory(backend, noShowRideId, NO_SHOW_DELAY_MS);
  await click('job-report-no-show');
  await captureWhenVisible('confirmation-confirm', 'driver-no-show-confirmation');
  await click('confirmation-confirm');
  await captureWhenVisible('dismiss-job', 'driver-no-show');
  await click('dismiss-job');

  synchronizeClock();
  await scenes.sendParcel();
  await click('accept-offer');
  await click('job-action');
  await click('job-report-undeliverable');
  await captureWhenVisible('confirmation-confirm', 'driver-undeliverable-confirmation');
  await click('confirmation-confirm');
  await captureWhenVisible('dismiss-job', 'driver-undeliverable');
  await backend.call(driver.id, 'goOffline', {});
}
