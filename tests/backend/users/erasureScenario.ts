import { randomUUID } from 'node:crypto';

import { getCollection, requireData } from '@super-delivery/backend/src/core/collections';
import { getThreadId, type Role, type User } from '@super-delivery/domain';

import type { LocalBackend } from '../../../dev/localBackend';
import { createAddress, createUser } from '../../../dev/seed/accounts';
import { sendMessageAs } from '../../../dev/seed/ads';
import {
  advanceOrder,
  buildDeliveryInput,
  buildLocation,
  buildParcelInput,
  buildRideInput,
  offsetPosition,
  performAction,
} from '../../../dev/seed/orders';
import { createSeedPhoto } from '../../../dev/seed/photos';
import { TEST_POSITION } from '../../../dev/testLogins';
import { ADMIN_ID, createAdmin, fileReport } from '../../support/adminFixtures';

const HOME_POSITION = offsetPosition(TEST_POSITION, 123, 456);
const STORE_POSITION = offsetPosition(TEST_POSITION, 234, 567);
const DRIVER_POSITION = offsetPosition(TEST_POSITION, 345, 678);

/** Every text that a role enters contains its marker, which occurs nowhere else. */
const MARKERS: Record<Role, string> = {
  customer: 'zqcustomer',
  driver: 'zqdriver',
  merchant: 'zqmerchant',
};
const mark = (role: Role, text: string) => `${MARKERS[role]} ${text}`;

async function approve(backend: LocalBackend, subject: 'driver' | 'store', id: string, role: Role) {
  const application = { subject, id, reason: mark(role, 'reason') };
  await backend.call(ADMIN_ID, 'reviewApplication', { ...application, status: 'rejected' });
  await backend.call(ADMIN_ID, 'reviewApplication', { ...application, status: 'approved' });
}

async function openStore(backend: LocalBackend, merchant: User, photoUrl: string) {
  const { context } = backend;
  await backend.call(merchant.id, 'saveStore', {
    ...STORE_POSITION,
    name: mark('merchant', 'Kitchen'),
    category: 'food',
    photoUrl,
    addressText: mark('merchant', 'Street'),
    phone: merchant.phone,
    minOrder: 0,
    deliveryRadiusKm: 10,
    openingHours: null,
  });
  const { sectionId } = await backend.call(merchant.id, 'saveSection', {
    requestId: randomUUID(),
    sectionId: null,
    name: mark('merchant', 'section'),
  });
  const { productId } = await backend.call(merchant.id, 'saveProduct', {
    requestId: randomUUID(),
    productId: null,
    sectionId,
    name: 'Beef kuy teav',
    description: mark('merchant', 'description'),
    priceUsd: 3.5,
    photoUrl,
    available: true,
  });
  await approve(backend, 'store', merchant.id, 'merchant');
  const reference = getCollection(context, 'stores').doc(merchant.id);
  await reference.update({ isOpen: true });
  return {
    store: requireData(await reference.get()),
    product: requireData(await getCollection(context, 'products').doc(productId).get()),
  };
}

async function createAdsAndChats(
  backend: LocalBackend,
  customer: User,
  peer: User,
  photoUrl: string,
) {
  const postAd = (ownerId: string, text: string, photos: string[]) =>
    backend.call(ownerId, 'saveAd', {
      requestId: randomUUID(),
      adId: null,
      category: 'items',
      title: text,
      description: text,
      price: 20,
      currency: 'USD',
      photos,
      area: { ...HOME_POSITION, areaText: text },
    });
  const ownAd = await postAd(customer.id, mark('customer', 'ad'), [photoUrl]);
  const peerAd = await postAd(peer.id, 'Road bicycle', []);
  const text = mark('customer', 'message');

  await sendMessageAs(backend, peer.id, { ...ownAd, buyerId: peer.id, text: 'Available?' });
  await sendMessageAs(backend, customer.id, { ...ownAd, buyerId: peer.id, text });
  await sendMessageAs(backend, customer.id, { ...peerAd, buyerId: customer.id, text });
  await fileReport(backend, customer.id, { targetType: 'ad', targetId: peerAd.adId, reason: text });
  await fileReport(backend, peer.id, { targetType: 'ad', targetId: ownAd.adId });
  for (const { id } of [customer, peer]) {
    await backend.call(id, 'blockUser', { threadId: getThreadId(ownAd.adId, peer.id) });
  }
  await backend.call(ADMIN_ID, 'removeAdAsAdmin', await postAd(customer.id, text, []));
}

/** Uses every feature as each role. Returns each role's user and the values that identify them. */
export async function createErasureScenario(backend: LocalBackend) {
  const createMember = async (role: Role) => {
    const user = await createUser(backend, { role, name: mark(role, 'Name') });
    await backend.call(null, 'requestSignInCode', { phone: user.phone, language: 'en' });
    const createPhoto = () => createSeedPhoto(backend, user.id, { emoji: '📦', tint: '#FFFFFF' });
    return { user, photoUrls: [await createPhoto(), await createPhoto()] as const };
  };
  await createAdmin(backend);
  const peer = await createUser(backend);
  const members = {
    customer: await createMember('customer'),
    driver: await createMember('driver'),
    merchant: await createMember('merchant'),
  };
  const [customer, driver] = [members.customer.user, members.driver.user];

  const { store, product } = await openStore(
    backend,
    members.merchant.user,
    members.merchant.photoUrls[0],
  );
  await backend.call(driver.id, 'saveDriverProfile', { vehicle: 'moto', plate: MARKERS.driver });
  await approve(backend, 'driver', driver.id, 'driver');
  await backend.call(driver.id, 'goOnline', { position: DRIVER_POSITION });

  const note = mark('customer', 'note');
  const home = { ...buildLocation(HOME_POSITION, mark('customer', 'Street')), note };
  const customerAsReceiver = { name: customer.name, phone: customer.phone };
  await createAddress(backend, customer.id, { ...home, id: `${customer.id}_9`, label: note });
  await backend.context.firestore
    .doc(`favourites/${customer.id}_${store.id}`)
    .set({ userId: customer.id, storeId: store.id, createdAt: backend.clock.now() });

  const buildDelivery = () => ({
    ...buildDeliveryInput(store, [product], { dropoff: home, note, cardMessage: note }),
    items: [{ productId: product.id, qty: 1, note }],
  });
  const delivery = await backend.call(customer.id, 'createDeliveryOrder', buildDelivery());
  await advanceOrder(backend, delivery.orderId, 'delivered');
  const rating = { storeStars: 5, driverStars: 4, comment: note };
  await backend.call(customer.id, 'rateOrder', { ...delivery, ...rating });
  for (const { id, role } of [customer, driver, members.merchant.user]) {
    const reason = mark(role, 'report');
    await fileReport(backend, id, { targetType: 'order', targetId: delivery.orderId, reason });
  }

  const rejected = await backend.call(customer.id, 'createDeliveryOrder', buildDelivery());
  const rejection = { reason: 'other', note: mark('merchant', 'note') } as const;
  await performAction(backend, store.id, rejected.orderId, 'reject', rejection);

  const giftInput = buildDeliveryInput(store, [product], {
    dropoff: home,
    receiver: customerAsReceiver,
  });
  const gift = await backend.call(peer.id, 'createDeliveryOrder', giftInput);
  await advanceOrder(backend, gift.orderId, 'delivered');

  const ride = await backend.call(customer.id, 'createRideOrder', buildRideInput({ pickup: home }));
  await advanceOrder(backend, ride.orderId, 'completed');

  const parcelPhotoUrl = members.customer.photoUrls[0];
  const sentInput = buildParcelInput({ pickup: home, note, parcelPhotoUrl });
  const sent = await backend.call(customer.id, 'createExpressOrder', sentInput);
  await advanceOrder(backend, sent.orderId, 'picked_up');
  const driverNote = { note: mark('driver', 'note') };
  await performAction(backend, driver.id, sent.orderId, 'report_undeliverable', driverNote);

  const receivedInput = buildParcelInput({ dropoff: home, receiver: customerAsReceiver });
  const received = await backend.call(peer.id, 'createExpressOrder', receivedInput);
  await advanceOrder(backend, received.orderId, 'delivered');

  await createAdsAndChats(backend, customer, peer, members.customer.photoUrls[1]);

  const describeMember = (role: Role, latitude: number) => {
    const { user, photoUrls } = members[role];
    const photoIds = photoUrls.map((photoUrl) => photoUrl.replace('/photos/', ''));
    const personalValues = [MARKERS[role], user.phone.slice(4), String(latitude), ...photoIds];
    return { userId: user.id, personalValues };
  };
  return {
    customer: describeMember('customer', HOME_POSITION.lat),
    driver: describeMember('driver', DRIVER_POSITION.lat),
    merchant: describeMember('merchant', STORE_POSITION.lat),
  };
}
