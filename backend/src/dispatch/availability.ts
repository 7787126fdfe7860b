import { OFFLINE_POSITION_AGE_MS, OperationError, type DriverState } from '@super-delivery/domain';

import { queryIdleDrivers } from './driverSearch';
import { closeOffer } from './offers';
import { getCollection } from '../core/collections';
import type { BackendContext } from '../core/context';
import { forEachDocument } from '../core/forEachDocument';
import { changeOrder } from '../orders/changeOrder';

export function requireNoActiveJob(driver: DriverState): void {
  if (driver.activeOrderId === null) return;
  throw new OperationError(
    'driver_has_active_job',
    `driverStates/${driver.id} has activeOrderId ${driver.activeOrderId}`,
  );
}

/** Passes the driver's offer, if any, to the next driver. Call it after setting `online` to false. */
export async function withdrawDriverOffer(
  context: BackendContext,
  driverId: string,
): Promise<void> {
  const offer = (await getCollection(context, 'offers').doc(driverId).get()).data();
  if (!offer) return;
  await changeOrder(context, offer.orderId, (change) => {
    if (change.dispatch.offer?.driverId === driverId) closeOffer(change, 'withdrawn');
  });
}

/** Does nothing without a driver state, or when `shouldGoOffline` returns false. Keeps an active job. */
export async function takeDriverOffline(
  context: BackendContext,
  driverId: string,
  shouldGoOffline: (driver: DriverState) => boolean = () => true,
): Promise<void> {
  const reference = getCollection(context, 'driverStates').doc(driverId);
  const isOffline = await context.firestore.runTransaction(async (transaction) => {
    const driver = (await transaction.get(reference)).data();
    if (!driver || !shouldGoOffline(driver)) return false;
    transaction.update(reference, { online: false });
    return true;
  });
  if (isOffline) await withdrawDriverOffer(context, driverId);
}

/** Removes drivers whose app stopped publishing from the index that dispatch scans. */
export async function takeStaleDriversOffline(context: BackendContext): Promise<void> {
  const cutoffTime = context.clock.now() - OFFLINE_POSITION_AGE_MS;
  await forEachDocument(queryIdleDrivers(context).where('updatedAt', '<', cutoffTime), ({ id }) =>
    takeDriverOffline(
      context,
      id,
      (driver) => driver.updatedAt < cutoffTime && driver.activeOrderId === null,
    ),
  );
}
