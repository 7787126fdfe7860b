import { executeTask } from '@super-delivery/backend/src/router';
import { OFFER_TIMEOUT_MS } from '@super-delivery/domain';
import { range } from 'es-toolkit';

import { createUser } from '../../../dev/seed/accounts';
import {
  buildDeliveryInput,
  buildRideInput,
  findOfferedDriverId,
  performAction,
  readOrder,
} from '../../../dev/seed/orders';
import { TEST_POSITION } from '../../../dev/testLogins';
import { createOrderFixtures } from '../../support/orderFixtures';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();
const {
  countDocuments,
  createDriver,
  createShop,
  placeDelivery,
  readDriver,
  readOffer,
  requestRide,
} = createOrderFixtures(backend);

/** Returns `ok` or the error reason of each concurrent call. */
function settleAll(calls: Promise<unknown>[]): Promise<string[]> {
  return Promise.all(
    calls.map((call) =>
      call.then(
        () => 'ok',
        (error: { errorReason?: string }) => error.errorReason ?? 'internal',
      ),
    ),
  );
}

it('creates one order from five concurrent identical requests', async () => {
  const { customerId, store, noodles } = await createShop();
  const input = buildDeliveryInput(store, [noodles]);
  const outputs = await Promise.all(
    range(5).map(() => backend.call(customerId, 'createDeliveryOrder', input)),
  );
  expect(new Set(outputs.map(({ orderId }) => orderId)).size).toBe(1);
  expect([await countDocuments('orders'), await countDocuments('notifications')]).toEqual([1, 1]);
});

it('creates one of two concurrent rides of one customer', async () => {
  const { id } = await createUser(backend);
  const results = await settleAll(
    range(2).map(() => backend.call(id, 'createRideOrder', buildRideInput())),
  );
  expect(results.sort()).toEqual(['ok', 'ride_already_active']);
});

it('applies exactly one of a concurrent customer cancel and merchant accept', async () => {
  const { orderId, customerId, storeId } = await placeDelivery();
  const results = await settleAll([
    performAction(backend, customerId, orderId, 'cancel'),
    performAction(backend, storeId, orderId, 'accept', { prepMinutes: 15 }),
  ]);
  expect((await readOrder(backend, orderId)).status).toBe(
    results[0] === 'ok' ? 'cancelled' : 'accepted',
  );
  expect(results.sort()).toEqual(['ok', 'order_status_changed']);
});

it('assigns one of two drivers who go online and accept one job concurrently', async () => {
  const driverIds = await Promise.all(range(2).map(() => createDriver(100, { online: false })));
  const { orderId } = await requestRide();
  await Promise.all(
    driverIds.map((id) => backend.call(id, 'goOnline', { position: TEST_POSITION })),
  );
  expect(await countDocuments('offers')).toBe(1);
  const results = await settleAll(
    driverIds.map((id) => backend.call(id, 'acceptOffer', { orderId })),
  );
  expect(results.sort()).toEqual(['offer_unavailable', 'ok']);
});

it('assigns one of two concurrent jobs to one driver', async () => {
  const driverId = await createDriver();
  const jobs = await Promise.all([requestRide(), requestRide()]);
  const results = await settleAll(
    jobs.map(({ orderId }) => backend.call(driverId, 'acceptOffer', { orderId })),
  );
  expect((await readDriver(driverId)).activeOrderId).toBe(jobs[results.indexOf('ok')]?.orderId);
  expect(results.sort()).toEqual(['offer_unavailable', 'ok']);
});

it('either assigns the driver or offers the next one when accept races expiry', async () => {
  const [firstId, secondId] = [await createDriver(100), await createDriver(200)];
  const { orderId } = await requestRide();
  const expiresAt = backend.clock.now() + OFFER_TIMEOUT_MS;
  // The task runs on another instance, whose clock has reached the deadline.
  const taskContext = { ...backend.context, clock: { now: () => expiresAt } };
  const [acceptResult] = await settleAll([
    backend.call(firstId, 'acceptOffer', { orderId }),
    executeTask(taskContext, { name: 'processOrderDeadline', documentId: orderId }),
  ]);
  const outcome = [
    acceptResult,
    (await readOrder(backend, orderId)).driverId,
    await findOfferedDriverId(backend, orderId),
  ];
  expect([
    ['ok', firstId, null],
    ['offer_unavailable', null, secondId],
  ]).toContainEqual(outcome);
});

it('leaves the driver idle when accept races cancellation', async () => {
  const driverId = await createDriver();
  const { orderId, customerId } = await requestRide();
  await settleAll([
    backend.call(driverId, 'acceptOffer', { orderId }),
    performAction(backend, customerId, orderId, 'cancel'),
  ]);
  expect((await readOrder(backend, orderId)).status).toBe('cancelled');
  expect([(await readDriver(driverId)).activeOrderId, await readOffer(driverId)]).toEqual([
    null,
    undefined,
  ]);
});

it('leaves no offer when a driver goes online while the ride is cancelled', async () => {
  const driverId = await createDriver(100, { online: false });
  const { orderId, customerId } = await requestRide();
  await Promise.all([
    backend.call(driverId, 'goOnline', { position: TEST_POSITION }),
    performAction(backend, customerId, orderId, 'cancel'),
  ]);
  expect([await countDocuments('offers'), await countDocuments('dispatchStates')]).toEqual([0, 0]);
});
