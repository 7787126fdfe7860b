import { advanceOrder, findOfferedDriverId, readOrder } from '../../../dev/seed/orders';
import { createStore } from '../../../dev/seed/stores';
import {
  ADMIN_ID,
  createAdmin,
  createReportedAd,
  readAuditEntries,
} from '../../support/adminFixtures';
import { createOrderFixtures } from '../../support/orderFixtures';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();
const fixtures = createOrderFixtures(backend);

beforeEach(() => createAdmin(backend));

async function createAssignedRide() {
  const driverId = await fixtures.createDriver(100);
  const { orderId, customerId } = await fixtures.requestRide();
  await advanceOrder(backend, orderId, 'driver_assigned');
  return { orderId, customerId, driverId };
}

it('lists only active orders, oldest first', async () => {
  const older = await fixtures.requestRide();
  await backend.advanceTime(1);
  const newer = await fixtures.sendParcel();
  const { orderId } = await fixtures.requestRide();
  await backend.call(ADMIN_ID, 'cancelOrderAsAdmin', { orderId });

  const { items } = await backend.call(ADMIN_ID, 'listActiveOrders', {});

  expect(items.map(({ id }) => id)).toEqual([older.orderId, newer.orderId]);
});

it('returns the parties of an order', async () => {
  const { orderId, customerId, driverId } = await createAssignedRide();

  const { parties } = await backend.call(ADMIN_ID, 'getOrderAsAdmin', { orderId });

  expect(parties).toMatchObject([
    { role: 'customer', id: customerId },
    { role: 'driver', id: driverId },
  ]);
});

it('records a repeated cancellation once', async () => {
  const { orderId } = await createAssignedRide();

  await backend.call(ADMIN_ID, 'cancelOrderAsAdmin', { orderId });
  await backend.call(ADMIN_ID, 'cancelOrderAsAdmin', { orderId });

  expect(await readAuditEntries(backend)).toMatchObject([
    { action: 'order_cancelled', note: (await readOrder(backend, orderId)).displayNumber },
  ]);
});

it('records nothing when the cancellation is refused', async () => {
  const { orderId } = await createAssignedRide();
  await advanceOrder(backend, orderId, 'completed');

  await expect(backend.call(ADMIN_ID, 'cancelOrderAsAdmin', { orderId })).rejects.toMatchObject({
    errorReason: 'order_status_changed',
  });
  expect(await readAuditEntries(backend)).toEqual([]);
});

it('offers a reassigned order to another driver', async () => {
  const { orderId, driverId } = await createAssignedRide();
  const otherDriverId = await fixtures.createDriver(900);

  await backend.call(ADMIN_ID, 'reassignOrder', { orderId, driverId });

  expect(await findOfferedDriverId(backend, orderId)).toBe(otherDriverId);
});

it('refuses a repeated reassignment after another driver has accepted', async () => {
  const { orderId, driverId } = await createAssignedRide();
  await fixtures.createDriver(900);
  await backend.call(ADMIN_ID, 'reassignOrder', { orderId, driverId });
  await advanceOrder(backend, orderId, 'driver_assigned');

  await expect(
    backend.call(ADMIN_ID, 'reassignOrder', { orderId, driverId }),
  ).rejects.toMatchObject({ errorReason: 'order_status_changed' });
});

it('counts the items of each queue', async () => {
  await fixtures.createDriver(100, { approvalStatus: 'pending', online: false });
  await createStore(backend, { approvalStatus: 'pending' });
  await createReportedAd(backend);
  await fixtures.placeDelivery();

  expect(await backend.call(ADMIN_ID, 'getAdminCounts', {})).toEqual({
    pendingDriverCount: 1,
    pendingStoreCount: 1,
    openReportCount: 1,
    activeOrderCount: 1,
  });
});
