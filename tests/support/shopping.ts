import { randomUUID } from 'node:crypto';

import { getCollection } from '@super-delivery/backend/src/core/collections';
import {
  calculateDeliveryFeeCents,
  toCents,
  type Product,
  type Store,
} from '@super-delivery/domain';

import type { LocalBackend } from '../../dev/localBackend';
import { createAddress, createUser } from '../../dev/seed/accounts';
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

/** Orders two of the fixture's product. The store must be at its default position. */
export async function placeFixtureOrder(backend: LocalBackend, fixture: ShoppingFixture) {
  const { customer, address, store, product } = fixture;
  const { orderId } = await backend.call(customer.id, 'createDeliveryOrder', {
    requestId: randomUUID(),
    storeId: store.id,
    items: [{ productId: product.id, qty: 2, note: '' }],
    dropoff: address,
    note: '',
    receiver: null,
    cardMessage: '',
    expectedTotalCents: 2 * toCents(product.priceUsd) + calculateDeliveryFeeCents(0),
  });
  return orderId;
}

export async function createDeliveredOrder(backend: LocalBackend, fixture: ShoppingFixture) {
  const orderId = await placeFixtureOrder(backend, fixture);
  await getCollection(backend.context, 'orders')
    .doc(orderId)
    .update({ status: 'delivered', isActive: false });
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
