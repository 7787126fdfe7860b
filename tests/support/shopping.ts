import { getCollection } from '@super-delivery/backend/src/core/collections';
import type { Product, Store } from '@super-delivery/domain';

import type { LocalBackend } from '../../dev/localBackend';
import { createAddress, createUser } from '../../dev/seed/accounts';
import { advanceOrder, buildDeliveryInput, createOnlineDriver } from '../../dev/seed/orders';
import { createProduct, createStore } from '../../dev/seed/stores';

/** Creates a customer with an address, and a store with one product for $3.50. */
export async function createShoppingFixture(backend: LocalBackend, overrides: Partial<Store> = {}) {
  const customer = await createUser(backend);
  const address = await createAddress(backend, customer.id);
  const store = await createStore(backend, { name: 'Riverside Noodle', ...overrides });
  const product = await createProduct(backend, store.id, { name: 'Beef kuy teav', priceUsd: 3.5 });
  return { customer, address, store, product };
}
export type ShoppingFixture = Awaited<ReturnType<typeof createShoppingFixture>>;

/** Orders two of the fixture's product. */
export async function placeFixtureOrder(backend: LocalBackend, fixture: ShoppingFixture) {
  const { customer, address, store, product } = fixture;
  const input = buildDeliveryInput(store, [product], { qty: 2, dropoff: address });
  const { orderId } = await backend.call(customer.id, 'createDeliveryOrder', input);
  return orderId;
}

export async function createDeliveredOrder(backend: LocalBackend, fixture: ShoppingFixture) {
  const driverId = await createOnlineDriver(backend, fixture.store);
  await advanceOrder(backend, await placeFixtureOrder(backend, fixture), 'delivered');
  await getCollection(backend.context, 'driverStates').doc(driverId).update({ online: false });
}

export function updateProduct(backend: LocalBackend, id: string, changes: Partial<Product>) {
  return getCollection(backend.context, 'products').doc(id).update(changes);
}

export function addFavourite(backend: LocalBackend, userId: string, storeId: string) {
  const id = `${userId}_${storeId}`;
  return getCollection(backend.context, 'favourites')
    .doc(id)
    .set({ id, userId, storeId, createdAt: backend.clock.now() });
}
