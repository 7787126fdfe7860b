import { getCollection, requireData } from '@super-delivery/backend/src/core/collections';
import {
  IDLE_POSITION_INTERVAL_MS,
  type DriverState,
  type OperationInput,
  type Store,
} from '@super-delivery/domain';

import type { LocalBackend } from '../../dev/localBackend';
import { createUser } from '../../dev/seed/accounts';
import {
  buildDeliveryInput,
  buildParcelInput,
  buildRideInput,
  createOnlineDriver,
  offsetPosition,
} from '../../dev/seed/orders';
import { createProduct, createStore } from '../../dev/seed/stores';
import { TEST_POSITION } from '../../dev/testLogins';

/** Orders that are picked up at TEST_POSITION, each by a new customer, and readers of their effects. */
export function createOrderFixtures(backend: LocalBackend) {
  const { context } = backend;

  /** A store that sells one product for $3.50 and one for $1.25. */
  async function createShop(overrides: Partial<Store> = {}) {
    const [customer, store] = await Promise.all([
      createUser(backend),
      createStore(backend, overrides),
    ]);
    const noodles = await createProduct(backend, store.id, { priceUsd: 3.5 });
    const coffee = await createProduct(backend, store.id, { name: 'Iced coffee', priceUsd: 1.25 });
    return { customerId: customer.id, store, noodles, coffee };
  }

  async function placeDelivery(overrides: Parameters<typeof buildDeliveryInput>[2] = {}) {
    const { customerId, store, noodles, coffee } = await createShop();
    const input = buildDeliveryInput(store, [noodles, coffee], overrides);
    const { orderId } = await backend.call(customerId, 'createDeliveryOrder', input);
    return { orderId, customerId, storeId: store.id };
  }

  async function requestRide(overrides: Partial<OperationInput<'createRideOrder'>> = {}) {
    const { id: customerId } = await createUser(backend);
    const { orderId } = await backend.call(
      customerId,
      'createRideOrder',
      buildRideInput(overrides),
    );
    return { orderId, customerId };
  }

  async function sendParcel(overrides: Partial<OperationInput<'createExpressOrder'>> = {}) {
    const { id: customerId } = await createUser(backend);
    const { orderId } = await backend.call(
      customerId,
      'createExpressOrder',
      buildParcelInput(overrides),
    );
    return { orderId, customerId };
  }

  /** Advances the clock while the online drivers keep publishing their positions. */
  async function advanceWithHeartbeat(durationMs: number) {
    const updatedAt = backend.clock.now() + durationMs - IDLE_POSITION_INTERVAL_MS;
    const { docs } = await getCollection(context, 'driverStates').where('online', '==', true).get();
    await Promise.all(docs.map(({ ref }) => ref.update({ updatedAt })));
    await backend.advanceTime(durationMs);
  }

  /** Returns the status or event of each of the user's order notifications, sorted. */
  async function listNotifications(userId: string) {
    const { docs } = await getCollection(context, 'notifications')
      .where('userId', '==', userId)
      .get();
    return docs
      .map((snapshot) => snapshot.data().payload)
      .map((payload) =>
        'event' in payload ? payload.event : 'status' in payload ? payload.status : payload.kind,
      )
      .sort();
  }

  return {
    createShop,
    placeDelivery,
    requestRide,
    sendParcel,
    advanceWithHeartbeat,
    listNotifications,
    createDriver: (distanceMeters = 100, overrides: Partial<DriverState> = {}) =>
      createOnlineDriver(backend, offsetPosition(TEST_POSITION, distanceMeters), overrides),
    readDriver: async (driverId: string) =>
      requireData(await getCollection(context, 'driverStates').doc(driverId).get()),
    readOffer: async (driverId: string) =>
      (await getCollection(context, 'offers').doc(driverId).get()).data(),
    countDocuments: async (collectionName: string) =>
      (await context.firestore.collection(collectionName).get()).size,
  };
}
