import { getCollection } from '@super-delivery/backend/src/core/collections';
import {
  cancelOrderAsAdmin,
  reassignOrder,
} from '@super-delivery/backend/src/orders/administration';
import { executeTask } from '@super-delivery/backend/src/router';
import { MINUTE_MS } from '@super-delivery/domain';

import {
  advanceOrder,
  findOfferedDriverId,
  performAction,
  readOrder,
} from '../../../dev/seed/orders';
import { createOrderFixtures } from '../../support/orderFixtures';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();
const {
  createDriver,
  listNotifications,
  placeDelivery,
  readDriver,
  readOffer,
  requestRide,
  sendParcel,
} = createOrderFixtures(backend);

async function readStatus(orderId: string) {
  return (await readOrder(backend, orderId)).status;
}

describe('timeouts', () => {
  it('rejects a delivery that stays placed for 10 minutes', async () => {
    const { orderId } = await placeDelivery();
    await backend.advanceTime(10 * MINUTE_MS - 1);
    expect(await readStatus(orderId)).toBe('placed');
    await backend.advanceTime(1);
    expect(await readOrder(backend, orderId)).toMatchObject({
      status: 'rejected',
      cancelReason: 'merchant_timeout',
    });
  });

  it('cancels a delivery that has no driver 30 minutes after ready', async () => {
    const { orderId } = await placeDelivery();
    await advanceOrder(backend, orderId, 'ready');
    await backend.advanceTime(30 * MINUTE_MS - 1);
    expect(await readStatus(orderId)).toBe('ready');
    await backend.advanceTime(1);
    expect(await readOrder(backend, orderId)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'no_driver',
    });
  });

  it.each([
    ['ride', requestRide],
    ['parcel', sendParcel],
  ])('ends a %s as no_driver after exactly 5 minutes', async (_type, createOrder) => {
    const { orderId } = await createOrder();
    await backend.advanceTime(5 * MINUTE_MS - 1);
    await backend.runMinuteJobs();
    expect(await readStatus(orderId)).toBe('requested');
    await backend.advanceTime(1);
    expect(await readStatus(orderId)).toBe('no_driver');
  });

  it('ignores a task that runs early', async () => {
    const { orderId } = await requestRide();
    await executeTask(backend.context, { name: 'processOrderDeadline', documentId: orderId });
    expect(await readStatus(orderId)).toBe('requested');
  });

  it('applies the deadline of a lost task in the sweep', async () => {
    const { orderId } = await placeDelivery();
    backend.scheduledTasks.length = 0;
    await backend.advanceTime(10 * MINUTE_MS);
    await backend.runMinuteJobs();
    expect(await readStatus(orderId)).toBe('rejected');
  });

  it('creates the order when the task queue fails', async () => {
    jest
      .spyOn(backend.context.taskScheduler, 'schedule')
      .mockRejectedValueOnce(new Error('unavailable'));
    expect(await readStatus((await placeDelivery()).orderId)).toBe('placed');
  });
});

describe('merchant', () => {
  it('cancels an accepted order with a reason, which frees its driver', async () => {
    const driverId = await createDriver();
    const { orderId, storeId } = await placeDelivery();
    await advanceOrder(backend, orderId, 'ready');
    await backend.call(driverId, 'acceptOffer', { orderId });
    await performAction(backend, storeId, orderId, 'cancel', {
      reason: 'other',
      note: 'Power cut',
    });
    expect(await readOrder(backend, orderId)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'other',
      cancelNote: 'Power cut',
    });
    expect((await readDriver(driverId)).activeOrderId).toBeNull();
  });

  it('removes a line once, which recalculates the totals and notifies the customer', async () => {
    const { orderId, customerId, storeId } = await placeDelivery();
    await backend.call(storeId, 'removeOrderItem', { orderId, lineId: '1' });
    await backend.call(storeId, 'removeOrderItem', { orderId, lineId: '1' });
    expect(await readOrder(backend, orderId)).toMatchObject({
      subtotal: 3.5,
      total: 5.75,
      removedItems: [{ name: 'Iced coffee' }],
    });
    expect(await listNotifications(customerId)).toEqual(['item_removed']);
  });

  it('updates the cash of an open offer by removing a line', async () => {
    const driverId = await createDriver();
    const { orderId, storeId } = await placeDelivery();
    await advanceOrder(backend, orderId, 'ready');
    await backend.call(storeId, 'removeOrderItem', { orderId, lineId: '1' });
    expect(await readOffer(driverId)).toMatchObject({ cashToPay: 3.5, cashToCollect: 5.75 });
  });

  it('cannot remove the last line', async () => {
    const { orderId, storeId } = await placeDelivery();
    await backend.call(storeId, 'removeOrderItem', { orderId, lineId: '1' });
    await expect(
      backend.call(storeId, 'removeOrderItem', { orderId, lineId: '0' }),
    ).rejects.toMatchObject({ errorReason: 'last_order_item' });
  });
});

it('lets the sender cancel a parcel before picked_up', async () => {
  const driverId = await createDriver();
  const { orderId, customerId } = await sendParcel();
  await advanceOrder(backend, orderId, 'driver_assigned');
  await performAction(backend, customerId, orderId, 'cancel');
  expect(await readStatus(orderId)).toBe('cancelled');
  expect(await listNotifications(driverId)).toEqual(['cancelled']);
});

describe('driver', () => {
  it.each([
    { type: 'ride', createOrder: requestRide, status: 'requested', timeoutMinutes: 5 },
    { type: 'delivery', createOrder: placeDelivery, status: 'ready', timeoutMinutes: 30 },
  ] as const)(
    'releases a $type, which gets a new deadline',
    async ({ createOrder, status, timeoutMinutes }) => {
      const driverId = await createDriver();
      const { orderId } = await createOrder();
      await advanceOrder(backend, orderId, status);
      await backend.call(driverId, 'acceptOffer', { orderId });
      await backend.advanceTime(4 * MINUTE_MS);
      await performAction(backend, driverId, orderId, 'release');

      await backend.advanceTime(timeoutMinutes * MINUTE_MS - 1);
      expect(await readOrder(backend, orderId)).toMatchObject({
        status,
        driverId: null,
        driver: null,
      });
      await backend.advanceTime(1);
      expect((await readOrder(backend, orderId)).cancelReason).toBe('no_driver');
    },
  );

  it('reports a no-show from 5 minutes after arrived', async () => {
    const driverId = await createDriver();
    const { orderId } = await requestRide();
    await advanceOrder(backend, orderId, 'arrived');
    await backend.advanceTime(5 * MINUTE_MS - 1);
    await expect(performAction(backend, driverId, orderId, 'report_no_show')).rejects.toMatchObject(
      { errorReason: 'no_show_too_early', parameters: { minutes: 1 } },
    );
    await backend.advanceTime(1);
    await performAction(backend, driverId, orderId, 'report_no_show');
    expect(await readOrder(backend, orderId)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'no_show',
    });
  });

  it('reports an undeliverable order, which files a report', async () => {
    const driverId = await createDriver();
    const { orderId } = await sendParcel();
    await advanceOrder(backend, orderId, 'picked_up');
    await performAction(backend, driverId, orderId, 'report_undeliverable', { note: 'No answer' });
    const { docs } = await getCollection(backend.context, 'reports').get();
    expect(docs.map((snapshot) => snapshot.data())).toMatchObject([
      { targetId: orderId, userId: driverId, reason: 'No answer' },
    ]);
    expect((await readOrder(backend, orderId)).cancelReason).toBe('undeliverable');
  });
});

describe('administrator', () => {
  it('cancels a ride in progress', async () => {
    await createDriver();
    const { orderId } = await requestRide();
    await advanceOrder(backend, orderId, 'in_progress');
    await cancelOrderAsAdmin(backend.context, orderId);
    expect(await readOrder(backend, orderId)).toMatchObject({
      isActive: false,
      cancelReason: 'admin_cancelled',
    });
  });

  it('reassigns a job to the next driver', async () => {
    const [firstId, secondId] = [await createDriver(100), await createDriver(200)];
    const { orderId } = await requestRide();
    await advanceOrder(backend, orderId, 'driver_assigned');
    await reassignOrder(backend.context, orderId);
    expect(await findOfferedDriverId(backend, orderId)).toBe(secondId);
    expect(await listNotifications(firstId)).toEqual(['job_reassigned']);
  });

  it('cannot reassign a job after pickup', async () => {
    await createDriver();
    const { orderId } = await sendParcel();
    await advanceOrder(backend, orderId, 'picked_up');
    await expect(reassignOrder(backend.context, orderId)).rejects.toMatchObject({
      errorReason: 'order_status_changed',
    });
  });
});
