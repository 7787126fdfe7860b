import { DRIVER_SEARCH_TIMEOUT_MS, type OrderStatus, type User } from '@super-delivery/domain';
import sharp from 'sharp';

import type { LocalBackend } from '../../../dev/localBackend';
import { createUser } from '../../../dev/seed/accounts';
import { sendMessageAs } from '../../../dev/seed/ads';
import {
  advanceOrder,
  buildDeliveryInput,
  readDeliveryCode,
  readOrder,
} from '../../../dev/seed/orders';
import { createSeedPhoto } from '../../../dev/seed/photos';
import { createStore } from '../../../dev/seed/stores';
import { createAdmin, createReportedAd } from '../../support/adminFixtures';
import { createOrderFixtures } from '../../support/orderFixtures';

const SIGN_IN_PHONE = '+85517222333';

export function createJpeg(width: number, height: number): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
}

/** One uid of each kind. None of them owns or is a party of any other guard data. */
async function createCallers(backend: LocalBackend) {
  const createUid = async (overrides: Partial<User>) => (await createUser(backend, overrides)).id;
  const deleted = await createUid({ isAdmin: true });
  await backend.call(deleted, 'deleteAccount', {});
  return {
    signedOut: null,
    noProfile: (await backend.context.auth.createUser({ phoneNumber: '+85517444555' })).uid,
    deleted,
    suspended: await createUid({ isSuspended: true, isAdmin: true }),
    customer: await createUid({}),
    driver: await createOrderFixtures(backend).createDriver(100, { online: false }),
    merchant: (await createStore(backend)).id,
    admin: (await createAdmin(backend)).id,
  };
}

/** Each step leaves no idle driver online, so that the next order goes to the next new driver. */
async function createOrders(backend: LocalBackend) {
  const fixtures = createOrderFixtures(backend);
  async function assignOrder(order: { orderId: string; customerId: string }, status: OrderStatus) {
    const driverId = await fixtures.createDriver();
    await backend.call(driverId, 'goOnline', {
      position: (await readOrder(backend, order.orderId)).pickup,
    });
    await advanceOrder(backend, order.orderId, status);
    return { ...order, driverId };
  }

  const expiredRide = await fixtures.requestRide();
  await backend.advanceTime(DRIVER_SEARCH_TIMEOUT_MS);
  const completedRide = await assignOrder(await fixtures.requestRide(), 'completed');
  await backend.call(completedRide.driverId, 'goOffline', {});
  const assignedRide = await assignOrder(await fixtures.requestRide(), 'driver_assigned');
  const parcel = await assignOrder(await fixtures.sendParcel(), 'picked_up');
  return {
    expiredRide,
    completedRide,
    assignedRide,
    parcel: { ...parcel, code: await readDeliveryCode(backend, parcel.orderId) },
    offeredRide: await assignOrder(await fixtures.requestRide(), 'requested'),
  };
}

async function createShop(backend: LocalBackend) {
  const shop = await createOrderFixtures(backend).createShop();
  const input = buildDeliveryInput(shop.store, [shop.noodles, shop.coffee]);
  const { orderId } = await backend.call(shop.customerId, 'createDeliveryOrder', input);
  const photo = { emoji: '🍜', tint: '#FFFFFF' };
  return {
    ...shop,
    order: await readOrder(backend, orderId),
    storePhotoUrl: await createSeedPhoto(backend, shop.store.id, photo),
    customerPhotoUrl: await createSeedPhoto(backend, shop.customerId, photo),
  };
}

/** Creates the documents on which every sample input succeeds. */
export async function createGuardData(backend: LocalBackend) {
  const callers = await createCallers(backend);
  const orders = await createOrders(backend);
  const shop = await createShop(backend);
  const { owner, reporter, ad, reportId } = await createReportedAd(backend);
  await sendMessageAs(backend, reporter.id, { adId: ad.id, buyerId: reporter.id, text: 'Hello' });
  await backend.call(null, 'requestSignInCode', { phone: SIGN_IN_PHONE, language: 'en' });
  return {
    callers,
    ...orders,
    shop,
    ad: { adId: ad.id, ownerId: owner.id, buyerId: reporter.id, reportId },
    signIn: {
      phone: SIGN_IN_PHONE,
      code: backend.smsSender.messages.at(-1)?.text.slice(0, 6) ?? '',
    },
    jpegBase64: (await createJpeg(64, 48)).toString('base64'),
  };
}

export type GuardData = Awaited<ReturnType<typeof createGuardData>>;
export type CallerName = keyof GuardData['callers'];
