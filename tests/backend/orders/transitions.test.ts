import { randomUUID } from 'node:crypto';

import { getCollection } from '@super-delivery/backend/src/core/collections';
import { getStartOfDay, MINUTE_MS } from '@super-delivery/domain';

import { advanceOrder, performAction, readOrder } from '../../../dev/seed/orders';
import { createOrderFixtures } from '../../support/orderFixtures';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();
const { createDriver, listNotifications, placeDelivery, readDriver, requestRide } =
  createOrderFixtures(backend);

describe('a completed delivery', () => {
  async function completeDelivery() {
    const driverId = await createDriver();
    const delivery = await placeDelivery();
    return {
      ...delivery,
      driverId,
      order: await advanceOrder(backend, delivery.orderId, 'delivered'),
    };
  }

  it('records every status', async () => {
    const { order } = await completeDelivery();
    expect(order.statusHistory.map(({ status }) => status)).toEqual([
      'placed',
      'accepted',
      'ready',
      'picked_up',
      'delivered',
    ]);
  });

  it('leaves the driver idle and untracked', async () => {
    const { driverId } = await completeDelivery();
    expect(await readDriver(driverId)).toMatchObject({ activeOrderId: null, trackerIds: [] });
  });

  it('notifies the customer of each step', async () => {
    const { customerId } = await completeDelivery();
    expect(await listNotifications(customerId)).toEqual([
      'accepted',
      'delivered',
      'driver_assigned',
      'picked_up',
      'ready',
    ]);
  });

  it('adds to the daily totals of the driver and the store', async () => {
    const { driverId, storeId } = await completeDelivery();
    await advanceOrder(backend, (await requestRide()).orderId, 'completed');
    const readTotal = async (userId: string) =>
      (
        await getCollection(backend.context, 'dailyTotals')
          .doc(`${userId}_${getStartOfDay(backend.clock.now())}`)
          .get()
      ).data();

    expect(await readTotal(driverId)).toMatchObject({
      orderCount: 2,
      earnedCents: 225 + 156,
      cashPaidCents: 475,
      cashCollectedCents: 700 + 156,
    });
    expect(await readTotal(storeId)).toMatchObject({ orderCount: 1, earnedCents: 475 });
  });
});

describe('transitionOrder', () => {
  it('moves etaAt with the prep time', async () => {
    const { orderId, storeId } = await placeDelivery();
    await performAction(backend, storeId, orderId, 'accept', { prepMinutes: 45 });
    expect((await readOrder(backend, orderId)).etaAt).toBe(
      backend.clock.now() + (45 + 16) * MINUTE_MS,
    );
  });

  it.each([
    ['accept', 'prepMinutes'],
    ['reject', 'reason'],
  ] as const)('refuses %s without %s', async (action, field) => {
    const { orderId, storeId } = await placeDelivery();
    await expect(performAction(backend, storeId, orderId, action)).rejects.toMatchObject({
      errorReason: 'required',
      parameters: { field },
    });
  });

  it('refuses a user who is not a party', async () => {
    const [{ orderId }, otherRide] = [await requestRide(), await requestRide()];
    await expect(
      performAction(backend, otherRide.customerId, orderId, 'cancel'),
    ).rejects.toMatchObject({ errorReason: 'permission_denied' });
  });

  it("refuses the customer's cancel when status is accepted", async () => {
    const { orderId, customerId } = await placeDelivery();
    await advanceOrder(backend, orderId, 'accepted');
    await expect(performAction(backend, customerId, orderId, 'cancel')).rejects.toMatchObject({
      errorReason: 'order_status_changed',
      parameters: { status: 'accepted' },
    });
  });

  it('notifies the merchant when the customer cancels', async () => {
    const { orderId, customerId, storeId } = await placeDelivery();
    await performAction(backend, customerId, orderId, 'cancel');
    expect(await listNotifications(storeId)).toEqual(['cancelled', 'placed']);
  });

  it('applies a repeated request once', async () => {
    const { orderId, customerId, storeId } = await placeDelivery();
    const details = { requestId: randomUUID(), prepMinutes: 15 };
    await performAction(backend, storeId, orderId, 'accept', details);
    await performAction(backend, storeId, orderId, 'accept', details);
    expect(await listNotifications(customerId)).toEqual(['accepted']);
  });

  it('accepts a repeated release from the driver who is no longer a party', async () => {
    const driverId = await createDriver();
    const { orderId } = await requestRide();
    await advanceOrder(backend, orderId, 'driver_assigned');
    const details = { requestId: randomUUID() };
    await performAction(backend, driverId, orderId, 'release', details);
    await expect(performAction(backend, driverId, orderId, 'release', details)).resolves.toEqual(
      {},
    );
  });
});

describe('getOrderPhone', () => {
  it.each(['driver', 'store'] as const)(
    "returns the %s's number to the customer",
    async (party) => {
      await createDriver();
      const { orderId, customerId } = await placeDelivery();
      const order = await advanceOrder(backend, orderId, 'picked_up');
      const path = party === 'store' ? `storeContacts/${order.storeId}` : `users/${order.driverId}`;
      const phone: unknown = (await backend.context.firestore.doc(path).get()).get('phone');
      expect(await backend.call(customerId, 'getOrderPhone', { orderId, party })).toEqual({
        phone,
      });
    },
  );

  it('refuses a driver who only holds the offer', async () => {
    const driverId = await createDriver();
    const { orderId } = await requestRide();
    await expect(
      backend.call(driverId, 'getOrderPhone', { orderId, party: 'customer' }),
    ).rejects.toMatchObject({ errorReason: 'permission_denied' });
  });

  it('refuses after the order ends', async () => {
    const driverId = await createDriver();
    const { orderId } = await requestRide();
    await advanceOrder(backend, orderId, 'completed');
    await expect(
      backend.call(driverId, 'getOrderPhone', { orderId, party: 'customer' }),
    ).rejects.toMatchObject({ errorReason: 'order_status_changed' });
  });
});
