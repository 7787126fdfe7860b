import { getCollection } from '@super-delivery/backend/src/core/collections';
import {
  getDispatchStates,
  parseDispatchState,
} from '@super-delivery/backend/src/dispatch/dispatchState';
import { cancelOrderAsAdmin } from '@super-delivery/backend/src/orders/administration';
import {
  calculateDeliveryFeeCents,
  calculateExpressFeeCents,
  calculateRideFareCents,
  calculateStraightLineMeters,
  calculateSubtotalCents,
  isSuccessStatus,
  isTerminalStatus,
  OperationError,
  ORDER_TRANSITIONS,
  SUCCESS_PATHS,
  toCents,
  type CollectionName,
  type Order,
} from '@super-delivery/domain';
import { isEqual, sumBy } from 'es-toolkit';

import type { LocalBackend } from '../../dev/localBackend';

async function readAll<Name extends CollectionName>({ context }: LocalBackend, name: Name) {
  return (await getCollection(context, name).get()).docs.map((snapshot) => snapshot.data());
}

function hasLegalHistory({ type, status, statusHistory, isActive }: Order): boolean {
  const hasLegalSteps = statusHistory.every((entry, index) => {
    const previous = statusHistory[index - 1];
    if (!previous) return entry.status === SUCCESS_PATHS[type][0];
    const isListed = ORDER_TRANSITIONS[type].some(
      ({ from, to }) => from.includes(previous.status) && to === entry.status,
    );
    return isListed && previous.status !== entry.status && previous.at <= entry.at;
  });
  return (
    hasLegalSteps &&
    statusHistory.at(-1)?.status === status &&
    isActive !== isTerminalStatus(status)
  );
}

function calculateFeeCents({ pickup, dropoff, vehicle, parcelSize }: Order): number {
  const meters = calculateStraightLineMeters(pickup, dropoff);
  if (vehicle) return calculateRideFareCents(vehicle, meters);
  return parcelSize
    ? calculateExpressFeeCents(parcelSize, meters)
    : calculateDeliveryFeeCents(meters);
}

function hasCorrectTotals(order: Order): boolean {
  const [subtotalCents, feeCents] = [calculateSubtotalCents(order.items), calculateFeeCents(order)];
  return isEqual([order.subtotal, order.fee, order.total].map(toCents), [
    subtotalCents,
    feeCents,
    subtotalCents + feeCents,
  ]);
}

/**
 * Returns a description of each violated invariant. No operation may be running.
 * `orderIdsByRequest` holds every order ID that each creation request was answered with.
 */
export async function findViolations(
  backend: LocalBackend,
  orderIdsByRequest: Map<string, Set<string>>,
): Promise<string[]> {
  const [orders, drivers, offers, dailyTotals, dispatchStates] = await Promise.all([
    readAll(backend, 'orders'),
    readAll(backend, 'driverStates'),
    readAll(backend, 'offers'),
    readAll(backend, 'dailyTotals'),
    getDispatchStates(backend.context).get(),
  ]);
  const activeOrders = orders.filter(({ isActive }) => isActive);
  const violations: string[] = [];
  function checkEqual(name: string, actual: unknown[], expected: unknown[]) {
    if (isEqual([...actual].sort(), [...expected].sort())) return;
    violations.push(
      `${name}: expected ${JSON.stringify(expected)}, received ${JSON.stringify(actual)}`,
    );
  }

  for (const [requestId, orderIds] of orderIdsByRequest) {
    checkEqual(`order count of request ${requestId}`, [orderIds.size], [1]);
  }
  checkEqual(
    'order IDs',
    orders.map(({ id }) => id),
    [...orderIdsByRequest.values()].flatMap((ids) => [...ids]),
  );
  checkEqual(
    'orders with an illegal history',
    orders.filter((order) => !hasLegalHistory(order)),
    [],
  );
  checkEqual(
    'orders with incorrect totals',
    orders.filter((order) => !hasCorrectTotals(order)),
    [],
  );
  checkEqual(
    'driver:job pairs on driverStates and on active orders',
    drivers.flatMap(({ id, activeOrderId }) => (activeOrderId ? `${id}:${activeOrderId}` : [])),
    activeOrders.flatMap(({ id, driverId }) => (driverId ? `${driverId}:${id}` : [])),
  );
  checkEqual(
    'idle drivers who are tracked',
    drivers.filter(({ activeOrderId, trackerIds }) => !activeOrderId && trackerIds.length > 0),
    [],
  );
  checkEqual(
    'offers to an assigned driver or of an assigned job',
    offers.filter((offer) =>
      activeOrders.some(
        ({ id, driverId }) => driverId === offer.id || (driverId && id === offer.orderId),
      ),
    ),
    [],
  );
  checkEqual(
    'dispatchStates IDs',
    dispatchStates.docs.map(({ id }) => id),
    activeOrders.map(({ id }) => id),
  );
  checkEqual(
    'driver:job pairs on offers and on dispatchStates',
    offers.map(({ id, orderId }) => `${id}:${orderId}`),
    dispatchStates.docs.flatMap((snapshot) => {
      const { offer } = parseDispatchState(snapshot.data());
      return offer ? `${offer.driverId}:${snapshot.id}` : [];
    }),
  );
  checkEqual(
    'earnedCents of dailyTotals',
    [sumBy(dailyTotals, ({ earnedCents }) => earnedCents)],
    [sumBy(orders, ({ status, total }) => (isSuccessStatus(status) ? toCents(total) : 0))],
  );
  return violations;
}

/** Cancels every active order as an administrator, and returns the IDs that are still active or busy. */
export async function endActiveOrders(backend: LocalBackend): Promise<string[]> {
  const readActiveOrders = async () =>
    (await readAll(backend, 'orders')).filter(({ isActive }) => isActive);
  for (const { id } of await readActiveOrders()) await cancelOrderAsAdmin(backend.context, id);
  const busyDrivers = (await readAll(backend, 'driverStates')).filter(
    ({ activeOrderId }) => activeOrderId,
  );
  return [...(await readActiveOrders()), ...busyDrivers].map(({ id }) => id);
}

export function recordOrderId(
  orderIdsByRequest: Map<string, Set<string>>,
  requestId: string,
  orderId: string,
): void {
  orderIdsByRequest.set(requestId, new Set(orderIdsByRequest.get(requestId)).add(orderId));
}

/** Resolves to undefined when the operation is refused. Any other failure would be `internal`. */
export async function ignoreRefusal<T>(operation: Promise<T>): Promise<T | undefined> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof OperationError) return undefined;
    throw error;
  }
}
