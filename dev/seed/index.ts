import { createLocalBackend } from '../localBackend';
import { seedAccounts } from './accounts';
import { seedAdministration } from './seedAdministration';
import { seedAds } from './seedAds';
import { seedOrders } from './seedOrders';
import { seedStores } from './seedStores';

/** Replaces the emulators' data with the sample city. */
export async function seedEmulators(): Promise<void> {
  const backend = createLocalBackend();
  await backend.reset();
  for (const seed of [seedAccounts, seedStores, seedOrders, seedAds, seedAdministration]) {
    backend.clock.setTime(Date.now());
    await seed(backend);
  }
}
