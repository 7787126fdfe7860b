import { getCollection, requireData } from '@super-delivery/backend/src/core/collections';
import { buildOrder, type OrderDraft } from '@super-delivery/backend/src/orders/buildOrder';
import { prepareDeliveryDraft } from '@super-delivery/backend/src/orders/createDeliveryOrder';
import { prepareExpressDraft } from '@super-delivery/backend/src/orders/createExpressOrder';
import { buildRideDraft } from '@super-delivery/backend/src/orders/createRideOrder';
import { addToDailyTotals } from '@super-delivery/backend/src/orders/dailyTotals';
import {
  DAY_MS,
  DEFAULT_KHR_RATE,
  DEFAULT_PREP_MINUTES,
  getStartOfDay,
  HOUR_MS,
  isSuccessStatus,
  MINUTE_MS,
  SUCCESS_PATHS,
  type Order,
  type OrderStatus,
  type User,
} from '@super-delivery/domain';
import { range } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import type { LocalBackend } from '../localBackend';
import { TEST_LOGINS } from '../testLogins';
import { createDriverState, createUser } from './accounts';
import { buildDeliveryInput, buildParcelInput } from './orders';
import {
  CUSTOMER_ORDERS,
  OTHER_CUSTOMER_NAMES,
  OTHER_ORDER_COUNTS,
  OTHER_ORDERS,
  type SampleOrder,
} from './sampleOrders';
import { SIMULATED_DRIVERS } from './simulatedDrivers';

const TEST_DRIVER = { ...TEST_LOGINS.driver, vehicle: 'moto', plate: '1AB-2345' } as const;
const ORDER_INTERVAL_MS = 67 * MINUTE_MS;
const LAST_ORDER_HOUR = 21;
/** Minutes after the previous status. A final status comes at the order's ETA. */
const STATUS_DELAY_MINUTES: Partial<Record<OrderStatus, number>> = {
  accepted: 1,
  ready: 12,
  driver_assigned: 1,
  arrived: 3,
  in_progress: 1,
  picked_up: 2,
  rejected: 2,
  cancelled: 1,
};

interface PastOrder {
  sample: SampleOrder;
  customer: User;
  createdAt: number;
}

function getCyclicItem<T>(items: T[], index: number): T {
  return items[index % items.length] as T;
}

function planOrders(now: number, testCustomer: User, otherCustomers: User[]): PastOrder[] {
  let otherIndex = 0;
  return OTHER_ORDER_COUNTS.flatMap((otherCount, dayIndex) => {
    const endTime =
      dayIndex === 0 ? now : getStartOfDay(now - dayIndex * DAY_MS) + LAST_ORDER_HOUR * HOUR_MS;
    const otherOrders = range(otherCount).map(() => ({
      sample: getCyclicItem(OTHER_ORDERS, otherIndex),
      customer: getCyclicItem(otherCustomers, otherIndex++),
    }));
    const customerOrder = {
      sample: getCyclicItem(CUSTOMER_ORDERS, dayIndex),
      customer: testCustomer,
    };
    otherOrders.splice(dayIndex, 0, customerOrder);
    return otherOrders.map((order, index) => ({
      ...order,
      createdAt: endTime - (index + 1) * ORDER_INTERVAL_MS,
    }));
  });
}

async function prepareDraft(
  { context }: LocalBackend,
  transaction: Transaction,
  { sample, customer }: PastOrder,
  index: number,
): Promise<OrderDraft> {
  if (sample.type === 'ride') return buildRideDraft(sample);
  if (sample.type === 'express')
    return prepareExpressDraft(context, transaction, customer.id, buildParcelInput(sample));

  const store = requireData(await getCollection(context, 'stores').doc(sample.storeId).get());
  const { docs } = await getCollection(context, 'products').where('storeId', '==', store.id).get();
  const menu = docs.map((snapshot) => snapshot.data()).filter(({ available }) => available);
  const products = range(2 + (index % 2)).map((offset) => getCyclicItem(menu, index + offset));
  const menuPrice = products.reduce((sum, { priceUsd }) => sum + priceUsd, 0);
  const qty = Math.max(1, Math.ceil(store.minOrder / menuPrice));
  return prepareDeliveryDraft(
    context,
    buildDeliveryInput(store, products, { dropoff: sample.dropoff, qty }),
  );
}

function completeOrder(order: Order, { failure, rating = null }: SampleOrder): Order {
  const statusHistory = [...order.statusHistory];
  let { status, updatedAt } = order;
  for (status of failure ? [failure.status] : SUCCESS_PATHS[order.type].slice(1)) {
    const delayMinutes = STATUS_DELAY_MINUTES[status];
    updatedAt = delayMinutes === undefined ? order.etaAt : updatedAt + delayMinutes * MINUTE_MS;
    statusHistory.push({ status, at: updatedAt });
  }
  const endedOrder = { ...order, status, statusHistory, updatedAt, isActive: false, rating };
  if (failure) return { ...endedOrder, ...failure };

  const driver =
    [TEST_DRIVER, ...SIMULATED_DRIVERS].find(({ vehicle }) => vehicle === order.vehicle) ??
    TEST_DRIVER;
  return {
    ...endedOrder,
    prepMinutes: order.type === 'delivery' ? DEFAULT_PREP_MINUTES : null,
    driverId: driver.id,
    driver: { name: driver.name, vehicle: driver.vehicle, plate: driver.plate },
  };
}

/** Writes finished orders directly, because playing each through the operations takes too long. */
async function seedHistory(backend: LocalBackend): Promise<void> {
  const { context } = backend;
  const testCustomer = requireData(
    await getCollection(context, 'users').doc(TEST_LOGINS.customer.id).get(),
  );
  const otherCustomers = await Promise.all(
    OTHER_CUSTOMER_NAMES.map((name) => createUser(backend, { name })),
  );
  const pastOrders = planOrders(backend.clock.now(), testCustomer, otherCustomers);

  await context.firestore.runTransaction(async (transaction) => {
    const orders = await Promise.all(
      pastOrders.map(async (pastOrder, index) => {
        const { customer, createdAt, sample } = pastOrder;
        const draft = await prepareDraft(backend, transaction, pastOrder, index);
        return completeOrder(
          buildOrder(`sample-order-${index}`, customer, draft, DEFAULT_KHR_RATE, createdAt),
          sample,
        );
      }),
    );
    for (const order of orders) {
      transaction.set(getCollection(context, 'orders').doc(order.id), order);
      if (isSuccessStatus(order.status))
        addToDailyTotals({ context, transaction, order, now: order.updatedAt });
    }
  });
}

export async function seedOrders(backend: LocalBackend): Promise<void> {
  await Promise.all([
    seedHistory(backend),
    ...SIMULATED_DRIVERS.map(async ({ id, name, vehicle, plate, position }, index) => {
      await createUser(backend, { id, name, role: 'driver' });
      const rating = { ratingAvg: 4.9 - (index % 3) / 10, ratingCount: 84 + index * 37 };
      await createDriverState(backend, id, { vehicle, plate, ...rating }, position);
    }),
  ]);
}
