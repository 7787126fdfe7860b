import { getCollection } from '@super-delivery/backend/src/core/collections';
import { DRIVER_SEARCH_TIMEOUT_MS, MAX_DELIVERY_CODE_ATTEMPT_COUNT } from '@super-delivery/domain';

import { createUser } from '../../../dev/seed/accounts';
import {
  advanceOrder,
  createOnlineDriver,
  performAction,
  readOrder,
} from '../../../dev/seed/orders';
import { findByTestId, holdReads, navigateTo } from '../../support/browser';
import { createCapturer, createOrderScenes, DRIVER_POSITION } from '../orderScenes';
import type { ScenarioTools } from '../scenario';

async function openCustomer({ backend, openApp, capture }: ScenarioTools) {
  const customer = await createUser(backend);
  const page = await openApp(customer.id);
  return {
    page,
    scenes: createOrderScenes(backend, customer.id),
    captureWhenVisible: createCapturer(page, capture),
    createDriver: () => {
      backend.clock.setTime(Date.now());
      return createOnlineDriver(backend, DRIVER_POSITION);
    },
  };
}

export async function captureDeliveryTracking(tools: ScenarioTools) {
  const { backend } = tools;
  const { page, scenes, captureWhenVisible, createDriver } = await openCustomer(tools);
  await navigateTo(page, '/orders');
  await captureWhenVisible('orders-empty', 'orders-empty');

  const orderId = await scenes.placeDelivery();
  await navigateTo(page, `/track/${orderId}?isNew=1`);
  await captureWhenVisible('tracking-status-placed', 'tracking-placed');
  await findByTestId(page, 'cancel-order').click();
  await captureWhenVisible('confirmation-cancel', 'tracking-cancel-confirmation');
  await findByTestId(page, 'confirmation-cancel').click();

  const { storeId, items } = await advanceOrder(backend, orderId, 'accepted');
  await backend.call(storeId, 'removeOrderItem', { orderId, lineId: items[2]?.lineId ?? '' });
  await captureWhenVisible('removed-items', 'tracking-accepted');
  const driverId = await createDriver();
  await advanceOrder(backend, orderId, 'picked_up');
  await captureWhenVisible('tracking-status-picked_up', 'tracking-picked-up');
  await advanceOrder(backend, orderId, 'delivered');
  await backend.call(driverId, 'goOffline', {});
  await captureWhenVisible('tracking-status-delivered', 'tracking-delivered');
  await findByTestId(page, 'rate-store-5').click();
  await findByTestId(page, 'rate-driver-4').click();
  await captureWhenVisible('submit-rating', 'tracking-rating');
  await findByTestId(page, 'submit-rating').click();
  await captureWhenVisible('rating-summary', 'tracking-rated');
  await navigateTo(page, `/receipt/${orderId}`);
  await captureWhenVisible('receipt-screen', 'receipt');
  await findByTestId(page, 'report-problem').click();
  await findByTestId(page, 'report-topic-late').click();
  await captureWhenVisible('send-report', 'order-report');
  await findByTestId(page, 'send-report').click();
  await findByTestId(page, 'report-sheet').waitFor({ state: 'hidden' });
  await captureWhenVisible('toast', 'order-report-sent');

  const rejected = await readOrder(backend, await scenes.placeDelivery());
  await navigateTo(page, `/track/${rejected.id}`);
  await performAction(backend, rejected.storeId ?? '', rejected.id, 'reject', {
    reason: 'too_busy',
  });
  await captureWhenVisible('tracking-status-rejected', 'tracking-rejected');
  await navigateTo(page, '/track/no-such-order');
  await captureWhenVisible('order-not-found', 'tracking-not-found');

  const rideId = await scenes.requestRide();
  await navigateTo(page, `/track/${rideId}`);
  await findByTestId(page, 'cancel-order').click();
  await page.context().setOffline(true);
  await findByTestId(page, 'confirmation-confirm').click();
  await captureWhenVisible('pending-action', 'tracking-cancel-pending');
  await page.context().setOffline(false);
  await captureWhenVisible('tracking-status-cancelled', 'tracking-cancelled');

  await holdReads(page, 'orders');
  await navigateTo(page, '/track/unloaded-order');
  await captureWhenVisible('query-loading', 'tracking-loading');
}

export async function captureRideAndParcelTracking(tools: ScenarioTools) {
  const { backend } = tools;
  const { page, scenes, captureWhenVisible, createDriver } = await openCustomer(tools);
  await navigateTo(page, `/track/${await scenes.requestRide()}`);
  await captureWhenVisible('tracking-status-requested', 'tracking-ride-searching');
  await backend.advanceTime(DRIVER_SEARCH_TIMEOUT_MS);
  await captureWhenVisible('tracking-status-no_driver', 'tracking-ride-no-driver');

  const driverId = await createDriver();
  const rideId = await scenes.requestRide();
  await navigateTo(page, `/track/${rideId}`);
  await advanceOrder(backend, rideId, 'driver_assigned');
  await captureWhenVisible('tracking-status-driver_assigned', 'tracking-ride-approaching');
  await advanceOrder(backend, rideId, 'arrived');
  await captureWhenVisible('tracking-status-arrived', 'tracking-ride-arrived');
  await advanceOrder(backend, rideId, 'completed');
  await captureWhenVisible('tracking-status-completed', 'tracking-ride-completed');
  await backend.call(driverId, 'goOffline', {});

  const courierId = await createDriver();
  const parcelId = await scenes.sendParcel();
  await navigateTo(page, `/track/${parcelId}`);
  await advanceOrder(backend, parcelId, 'picked_up');
  await findByTestId(page, 'tracking-status-picked_up').waitFor();
  await captureWhenVisible('delivery-code', 'tracking-parcel');
  await getCollection(backend.context, 'deliveryCodes')
    .doc(parcelId)
    .update({ failedAttemptCount: MAX_DELIVERY_CODE_ATTEMPT_COUNT });
  await captureWhenVisible('regenerate-code', 'tracking-parcel-locked');
  await findByTestId(page, 'regenerate-code').click();
  await findByTestId(page, 'delivery-code').waitFor();

  await navigateTo(page, '/orders');
  await captureWhenVisible('order-row', 'orders');
  await page.context().setOffline(true);
  await captureWhenVisible('offline-banner', 'orders-offline');
  await advanceOrder(backend, parcelId, 'delivered');
  await backend.call(courierId, 'goOffline', {});
}
