import { randomUUID } from 'node:crypto';

import { SECOND_MS, type Order } from '@super-delivery/domain';

import { SAMPLE_STORES } from '../seed/sampleStores';
import { TEST_LOGINS } from '../testLogins';
import { getStatusAgeMs, runActors, type Simulation } from './simulation';

const ACCEPT_DELAY_MS = 5 * SECOND_MS;
const READY_DELAY_MS = 20 * SECOND_MS;
/** Short enough for dispatch to start at once. */
const PREP_MINUTES = 10;

const SIMULATED_STORE_IDS = SAMPLE_STORES.map(({ fields }) => fields.id).filter(
  (id) => id !== TEST_LOGINS.merchant.id,
);

async function prepareOrder({ getClient, now }: Simulation, order: Order): Promise<void> {
  if (order.storeId === null || !SIMULATED_STORE_IDS.includes(order.storeId)) return;
  const ageMs = getStatusAgeMs(order, now);
  const request = { requestId: randomUUID(), orderId: order.id };
  const client = await getClient(order.storeId);
  if (order.status === 'placed' && ageMs >= ACCEPT_DELAY_MS) {
    await client.callOperation('transitionOrder', {
      ...request,
      action: 'accept',
      prepMinutes: PREP_MINUTES,
    });
  } else if (order.status === 'accepted' && ageMs >= READY_DELAY_MS) {
    await client.callOperation('transitionOrder', { ...request, action: 'mark_ready' });
  }
}

/** Accepts and prepares the orders of every seeded store except the test merchant's. */
export function simulateStores(simulation: Simulation): Promise<void> {
  return runActors(simulation.activeOrders.map((order) => prepareOrder(simulation, order)));
}
