import { randomUUID } from 'node:crypto';

import { getCollection, requireData } from '@super-delivery/backend/src/core/collections';
import {
  calculateDeliveryFeeCents,
  calculateExpressFeeCents,
  calculateRideFareCents,
  calculateStraightLineMeters,
  calculateSubtotalCents,
  ORDER_TRANSITIONS,
  SUCCESS_PATHS,
  toRadians,
  type Coordinates,
  type DriverState,
  type Location,
  type OperationInput,
  type Order,
  type OrderStatus,
  type PartyAction,
  type Product,
  type Store,
} from '@super-delivery/domain';

import type { LocalBackend } from '../localBackend';
import { TEST_POSITION } from '../testLogins';
import { createDriverState, createUser } from './accounts';

const METERS_PER_DEGREE = 111_195;
export const RECEIVER_PHONE = '+85512345678';

export function offsetPosition(
  origin: Coordinates,
  northMeters: number,
  eastMeters = 0,
): Coordinates {
  return {
    lat: origin.lat + northMeters / METERS_PER_DEGREE,
    lng: origin.lng + eastMeters / METERS_PER_DEGREE / Math.cos(toRadians(origin.lat)),
  };
}

export function buildLocation({ lat, lng }: Coordinates, text = 'Street 302, BKK 1'): Location {
  return { lat, lng, text, note: '', isApproximate: false };
}

const DEFAULT_ROUTE = {
  pickup: buildLocation(TEST_POSITION),
  dropoff: buildLocation(offsetPosition(TEST_POSITION, 4000), 'Street 70, Srah Chak'),
};

type Overrides<Name extends 'createRideOrder' | 'createExpressOrder' | 'createDeliveryOrder'> =
  Partial<OperationInput<Name>>;

/** The default is a 4 km moto ride from TEST_POSITION. */
export function buildRideInput(
  overrides: Overrides<'createRideOrder'> = {},
): OperationInput<'createRideOrder'> {
  const input = {
    requestId: randomUUID(),
    ...DEFAULT_ROUTE,
    vehicle: 'moto' as const,
    ...overrides,
  };
  const meters = calculateStraightLineMeters(input.pickup, input.dropoff);
  return { expectedTotalCents: calculateRideFareCents(input.vehicle, meters), ...input };
}

/** The default is a small parcel over 4 km from TEST_POSITION. */
export function buildParcelInput(
  overrides: Overrides<'createExpressOrder'> = {},
): OperationInput<'createExpressOrder'> {
  const input = {
    requestId: randomUUID(),
    ...DEFAULT_ROUTE,
    receiver: { name: 'Chenda Ouk', phone: RECEIVER_PHONE },
    parcelSize: 'S' as const,
    parcelPhotoUrl: null,
    payer: 'sender' as const,
    note: '',
    ...overrides,
  };
  const meters = calculateStraightLineMeters(input.pickup, input.dropoff);
  return { expectedTotalCents: calculateExpressFeeCents(input.parcelSize, meters), ...input };
}

/** Orders `qty` of each product. The default drop-off is 4 km from TEST_POSITION. */
export function buildDeliveryInput(
  store: Store,
  products: Product[],
  {
    qty = 1,
    ...overrides
  }: Omit<Overrides<'createDeliveryOrder'>, 'items'> & { qty?: number } = {},
): OperationInput<'createDeliveryOrder'> {
  const dropoff = overrides.dropoff ?? DEFAULT_ROUTE.dropoff;
  const subtotalCents = calculateSubtotalCents(
    products.map(({ priceUsd }) => ({ qty, unitPrice: priceUsd })),
  );
  return {
    requestId: randomUUID(),
    storeId: store.id,
    items: products.map(({ id }) => ({ productId: id, qty, note: '' })),
    dropoff,
    note: '',
    receiver: null,
    cardMessage: '',
    expectedTotalCents:
      subtotalCents + calculateDeliveryFeeCents(calculateStraightLineMeters(store, dropoff)),
    ...overrides,
  };
}

/** Creates an approved, online moto driver and returns the uid. */
export async function createOnlineDriver(
  backend: LocalBackend,
  position: Coordinates = TEST_POSITION,
  overrides: Partial<DriverState> = {},
): Promise<string> {
  const { id } = await createUser(backend, { role: 'driver', name: 'Dara Sok' });
  await createDriverState(backend, id, { online: true, ...overrides }, position);
  return id;
}

export async function readOrder({ context }: LocalBackend, orderId: string): Promise<Order> {
  return requireData(await getCollection(context, 'orders').doc(orderId).get());
}

export async function readDeliveryCode(
  { context }: LocalBackend,
  orderId: string,
): Promise<string> {
  return requireData(await getCollection(context, 'deliveryCodes').doc(orderId).get()).code;
}

/** Returns the driver who holds the order's offer, or null. */
export async function findOfferedDriverId(
  { context }: LocalBackend,
  orderId: string,
): Promise<string | null> {
  const { docs } = await getCollection(context, 'offers').where('orderId', '==', orderId).get();
  return docs[0]?.id ?? null;
}

export function performAction(
  backend: LocalBackend,
  uid: string,
  orderId: string,
  action: PartyAction,
  details: Partial<OperationInput<'transitionOrder'>> = {},
) {
  return backend.call(uid, 'transitionOrder', {
    requestId: randomUUID(),
    orderId,
    action,
    ...details,
  });
}

/** Returns the transition that moves the order along its success path, or null at its end. */
export function findNextTransition({ type, status }: Pick<Order, 'type' | 'status'>) {
  const nextStatus = SUCCESS_PATHS[type][SUCCESS_PATHS[type].indexOf(status) + 1];
  return (
    ORDER_TRANSITIONS[type].find(({ from, to }) => from.includes(status) && to === nextStatus) ??
    null
  );
}

/** Performs the next step of the success path as its party. A driver step needs an offer. */
export async function performNextStep(backend: LocalBackend, order: Order): Promise<void> {
  const { id: orderId, storeId, driverId } = order;
  const transition = findNextTransition(order);
  if (!transition) throw new Error(`orders/${orderId} has no step after status ${order.status}`);
  const { actor, action } = transition;
  const uid = actor === 'merchant' ? storeId : driverId;

  if (uid === null) {
    const offeredDriverId = await findOfferedDriverId(backend, orderId);
    if (!offeredDriverId) throw new Error(`orders/${orderId} has no driver and no offer`);
    await backend.call(offeredDriverId, 'acceptOffer', { orderId });
  } else if (action === 'deliver_with_code') {
    const code = await readDeliveryCode(backend, orderId);
    await backend.call(uid, 'deliverParcel', { requestId: randomUUID(), orderId, code });
  } else {
    await performAction(backend, uid, orderId, action as PartyAction, { prepMinutes: 15 });
  }
}

/** Moves the order along its success path until it has `status`. */
export async function advanceOrder(
  backend: LocalBackend,
  orderId: string,
  status: OrderStatus,
): Promise<Order> {
  for (;;) {
    const order = await readOrder(backend, orderId);
    if (order.status === status) return order;
    await performNextStep(backend, order);
  }
}
