import { getStatusTime, type Order } from '@super-delivery/domain';
import type { BackendClient } from '@super-delivery/frontend/src/services/backendClient';

import type { LocalBackend } from '../localBackend';

/** What the actors see in one tick. They read with the Admin SDK and write as signed-in users. */
export interface Simulation {
  backend: LocalBackend;
  getClient: (uid: string) => Promise<BackendClient>;
  activeOrders: Order[];
  now: number;
}

export function getStatusAgeMs(order: Order, now: number): number {
  return now - (getStatusTime(order, order.status) ?? now);
}

/** Runs every actor, so that one refusal does not stop the others. */
export async function runActors(actions: Promise<unknown>[]): Promise<void> {
  for (const result of await Promise.allSettled(actions)) {
    if (result.status === 'rejected') console.warn(`Simulator: ${String(result.reason)}`);
  }
}
