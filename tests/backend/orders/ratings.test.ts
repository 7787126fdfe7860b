import { getCollection } from '@super-delivery/backend/src/core/collections';

import { advanceOrder, performAction } from '../../../dev/seed/orders';
import { createOrderFixtures } from '../../support/orderFixtures';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();
const { createDriver, placeDelivery, readDriver } = createOrderFixtures(backend);

async function completeDelivery() {
  const driverId = await createDriver(100, { ratingAvg: 5, ratingCount: 3 });
  const { orderId, customerId, storeId } = await placeDelivery();
  await advanceOrder(backend, orderId, 'delivered');
  const rateOrder = (storeStars: number | null, driverStars: number | null) =>
    backend.call(customerId, 'rateOrder', { orderId, storeStars, driverStars, comment: '' });
  return { driverId, storeId, rateOrder };
}

it('updates the averages of the store and the driver', async () => {
  const { driverId, storeId, rateOrder } = await completeDelivery();
  await rateOrder(4, 1);
  const store = await getCollection(backend.context, 'stores').doc(storeId).get();
  expect(store.data()).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  expect(await readDriver(driverId)).toMatchObject({ ratingAvg: 4, ratingCount: 4 });
});

it('counts a repeated rating once', async () => {
  const { driverId, rateOrder } = await completeDelivery();
  await rateOrder(4, 5);
  await rateOrder(4, 5);
  expect((await readDriver(driverId)).ratingCount).toBe(4);
});

it('refuses a second, different rating', async () => {
  const { rateOrder } = await completeDelivery();
  await rateOrder(4, 5);
  await expect(rateOrder(1, 1)).rejects.toMatchObject({ errorReason: 'already_rated' });
});

it('refuses a rating without stars', async () => {
  const { rateOrder } = await completeDelivery();
  await expect(rateOrder(null, null)).rejects.toMatchObject({ errorReason: 'required' });
});

it('refuses an order that did not complete', async () => {
  const { orderId, customerId } = await placeDelivery();
  await performAction(backend, customerId, orderId, 'cancel');
  const rating = backend.call(customerId, 'rateOrder', {
    orderId,
    storeStars: 1,
    driverStars: null,
    comment: '',
  });
  await expect(rating).rejects.toMatchObject({ errorReason: 'order_status_changed' });
});
