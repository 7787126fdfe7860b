import { randomUUID } from 'node:crypto';

import { getCollection } from '@super-delivery/backend/src/core/collections';
import { DAY_MS, DRIVER_SEARCH_TIMEOUT_MS, MAX_ACTIVE_ORDER_COUNT } from '@super-delivery/domain';

import { createUser } from '../../../dev/seed/accounts';
import {
  buildDeliveryInput,
  buildParcelInput,
  buildRideInput,
  readOrder,
  RECEIVER_PHONE,
} from '../../../dev/seed/orders';
import { createSeedPhoto } from '../../../dev/seed/photos';
import { createOrderFixtures } from '../../support/orderFixtures';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();
const { countDocuments, createShop, listNotifications, placeDelivery, requestRide, sendParcel } =
  createOrderFixtures(backend);

describe('createDeliveryOrder', () => {
  it('prices the order on the server', async () => {
    const { orderId } = await placeDelivery({ qty: 2 });
    expect(await readOrder(backend, orderId)).toMatchObject({
      status: 'placed',
      subtotal: 9.5,
      fee: 2.25,
      total: 11.75,
    });
  });

  it('notifies the merchant', async () => {
    const { storeId } = await placeDelivery();
    expect(await listNotifications(storeId)).toEqual(['placed']);
  });

  it('stores the current KHR rate', async () => {
    await backend.context.firestore.doc('settings/app').set({ khrRate: 4100, supportPhone: null });
    const { orderId } = await placeDelivery();
    expect((await readOrder(backend, orderId)).khrRate).toBe(4100);
  });

  it.each([
    ['store_closed', { isOpen: false }],
    ['store_closed', { approvalStatus: 'pending' }],
    ['address_out_of_range', { deliveryRadiusKm: 3 }],
    ['below_minimum_order', { minOrder: 5 }],
  ] as const)('refuses with %s at a store with %j', async (errorReason, overrides) => {
    const { customerId, store, noodles } = await createShop(overrides);
    const creation = backend.call(
      customerId,
      'createDeliveryOrder',
      buildDeliveryInput(store, [noodles]),
    );
    await expect(creation).rejects.toMatchObject({ errorReason });
  });

  it.each([
    ['product_unavailable', { available: false }],
    ['product_unavailable', { storeId: 'another-store' }],
    ['price_changed', { priceUsd: 4 }],
  ])(
    'refuses with %s and creates nothing after the product changes to %j',
    async (errorReason, fields) => {
      const { customerId, store, noodles } = await createShop();
      await getCollection(backend.context, 'products').doc(noodles.id).update(fields);
      const creation = backend.call(
        customerId,
        'createDeliveryOrder',
        buildDeliveryInput(store, [noodles]),
      );
      await expect(creation).rejects.toMatchObject({ errorReason });
      expect(await countDocuments('orders')).toBe(0);
    },
  );

  it('returns the existing order to a repeated request after the store closed', async () => {
    const { customerId, store, noodles } = await createShop();
    const input = buildDeliveryInput(store, [noodles]);
    const firstOutput = await backend.call(customerId, 'createDeliveryOrder', input);
    await getCollection(backend.context, 'stores').doc(store.id).update({ isOpen: false });
    expect(await backend.call(customerId, 'createDeliveryOrder', input)).toEqual(firstOutput);
  });

  it('keeps the phone number of a recipient off the order', async () => {
    const { orderId } = await placeDelivery({
      receiver: { name: 'Chenda', phone: RECEIVER_PHONE },
    });
    const snapshot = await backend.context.firestore.doc(`orders/${orderId}`).get();
    expect(JSON.stringify(snapshot.data())).not.toContain(RECEIVER_PHONE);
  });
});

describe('limits', () => {
  it('scopes requestId by user', async () => {
    const requestId = randomUUID();
    const [first, second] = [await requestRide({ requestId }), await requestRide({ requestId })];
    expect(first.orderId).not.toBe(second.orderId);
  });

  it('refuses a second active ride', async () => {
    const { customerId } = await requestRide();
    await expect(
      backend.call(customerId, 'createRideOrder', buildRideInput()),
    ).rejects.toMatchObject({ errorReason: 'ride_already_active' });
  });

  it('refuses an eleventh active order', async () => {
    const { id } = await createUser(backend);
    const send = () => backend.call(id, 'createExpressOrder', buildParcelInput());
    for (let count = 0; count < MAX_ACTIVE_ORDER_COUNT; count++) await send();
    await expect(send()).rejects.toMatchObject({
      errorReason: 'too_many_active_orders',
      parameters: { limit: 10 },
    });
  });
});

describe('parcel photo', () => {
  it("refuses another user's photo", async () => {
    const parcelPhotoUrl = await createSeedPhoto(backend, 'another-user', {
      emoji: '📦',
      tint: '#FFE9E2',
    });
    await expect(sendParcel({ parcelPhotoUrl })).rejects.toMatchObject({
      errorReason: 'photo_missing',
    });
  });

  it('keeps the photo when unreferenced photos are deleted', async () => {
    const { id } = await createUser(backend);
    const parcelPhotoUrl = await createSeedPhoto(backend, id, { emoji: '📦', tint: '#FFE9E2' });
    await backend.call(id, 'createExpressOrder', buildParcelInput({ parcelPhotoUrl }));
    await backend.advanceTime(8 * DAY_MS);
    await backend.runDailyJobs();
    const reuse = backend.call(id, 'createExpressOrder', buildParcelInput({ parcelPhotoUrl }));
    await expect(reuse).resolves.toHaveProperty('orderId');
  });
});

describe('retryOrder', () => {
  it('creates a ride with another vehicle at its fare', async () => {
    const { orderId, customerId } = await requestRide();
    await backend.advanceTime(DRIVER_SEARCH_TIMEOUT_MS);
    const retry = await backend.call(customerId, 'retryOrder', {
      requestId: randomUUID(),
      orderId,
      vehicle: 'car',
      expectedTotalCents: 416,
    });
    expect(await readOrder(backend, retry.orderId)).toMatchObject({
      status: 'requested',
      vehicle: 'car',
      total: 4.16,
    });
  });

  it("keeps a parcel's receiver", async () => {
    const { orderId, customerId } = await sendParcel();
    await backend.advanceTime(DRIVER_SEARCH_TIMEOUT_MS);
    const retry = await backend.call(customerId, 'retryOrder', {
      requestId: randomUUID(),
      orderId,
      vehicle: null,
      expectedTotalCents: 275,
    });
    expect(
      await backend.call(customerId, 'getOrderPhone', { ...retry, party: 'receiver' }),
    ).toEqual({ phone: RECEIVER_PHONE });
  });

  it('refuses an order whose status is not no_driver', async () => {
    const { orderId, customerId } = await sendParcel();
    const retry = backend.call(customerId, 'retryOrder', {
      requestId: randomUUID(),
      orderId,
      vehicle: null,
      expectedTotalCents: 275,
    });
    await expect(retry).rejects.toMatchObject({ errorReason: 'order_status_changed' });
  });
});
