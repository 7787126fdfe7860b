import { setTimeout as sleep } from 'node:timers/promises';

import { getCollection } from '@super-delivery/backend/src/core/collections';
import { JOB_POSITION_INTERVAL_MS } from '@super-delivery/domain';
import { memoize } from 'es-toolkit';
import { initializeAuth, inMemoryPersistence } from 'firebase/auth';

import { connectToEmulators, signInAs } from '../connectToEmulators';
import { LOOPBACK_HOST } from '../emulatorAddresses';
import { createLocalBackend } from '../localBackend';
import { approveApplications } from './applications';
import { simulateDrivers } from './drivers';
import { runActors, type Simulation } from './simulation';
import { simulateStores } from './stores';

/** Starts the simulator and returns a function that stops it. */
export function startSimulator(basePort: number): Promise<() => Promise<void>> {
  const backend = createLocalBackend();
  const connectClient = memoize(
    (uid: string) =>
      connectToEmulators({
        host: LOOPBACK_HOST,
        basePort,
        createAuth: (app) => initializeAuth(app, { persistence: inMemoryPersistence }),
        appName: `simulator-${uid}`,
      }).backend,
  );

  async function getClient(uid: string) {
    const client = connectClient(uid);
    if (client.getUid() === null) await signInAs(client, uid);
    return client;
  }

  // A tick decides from the stored documents alone, so the simulator survives a reseed.
  async function runTick() {
    const { docs } = await getCollection(backend.context, 'orders')
      .where('isActive', '==', true)
      .get();
    const activeOrders = docs.map((snapshot) => snapshot.data());
    const simulation: Simulation = { backend, getClient, activeOrders, now: Date.now() };
    await runActors([
      simulateStores(simulation),
      simulateDrivers(simulation),
      approveApplications(simulation),
    ]);
  }

  let isRunning = true;
  async function runLoop() {
    while (isRunning) await runActors([runTick(), sleep(JOB_POSITION_INTERVAL_MS)]);
  }
  const loop = runLoop();
  return Promise.resolve(() => {
    isRunning = false;
    return loop;
  });
}
