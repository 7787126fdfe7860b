import {
  calculateStraightLineMeters,
  DISPATCH_RADIUS_METERS,
  type Coordinates,
} from '@super-delivery/domain';
import { sortBy } from 'es-toolkit';
import { GrpcStatus, type Timestamp } from 'firebase-admin/firestore';

import {
  ANY_VEHICLE,
  getDispatchStates,
  needsOffer,
  parseDispatchState,
  readOrderState,
  scheduleDeadlines,
  serializeDispatchState,
  type OrderState,
} from './dispatchState';
import {
  filterByBoundingBox,
  findIdleDrivers,
  getDriverPosition,
  isDriverIdle,
  type NearbyDriver,
} from './driverSearch';
import { buildOffer } from './offers';
import { getCollection } from '../core/collections';
import type { BackendContext } from '../core/context';

const MAX_WAITING_JOB_COUNT = 20;

type OfferResult = 'offered' | 'driver_unavailable' | 'order_changed';

/** Yields drivers in the sequence in which they are asked. */
async function* findCandidates(context: BackendContext, { order, dispatch }: OrderState) {
  const expiredDrivers: NearbyDriver[] = [];
  for await (const driver of findIdleDrivers(context, order.pickup, order.vehicle)) {
    if (dispatch.excludedDriverIds.includes(driver.driverId)) continue;
    if (dispatch.expiredDriverIds.includes(driver.driverId)) expiredDrivers.push(driver);
    else yield driver;
  }
  yield* sortBy(expiredDrivers, [({ driverId }) => dispatch.expiredDriverIds.indexOf(driverId)]);
}

/**
 * Writes the offer only if the dispatch state is still at `lastUpdateTime` and the driver has no
 * other offer. These are preconditions and not transactional reads, because every driver who becomes
 * idle competes for the same oldest job: with read locks they would all deadlock and retry.
 */
async function offerToDriver(
  context: BackendContext,
  state: OrderState,
  lastUpdateTime: Timestamp,
  candidate: NearbyDriver,
): Promise<OfferResult> {
  const { order } = state;
  const { driverId } = candidate;
  const offer = buildOffer(state, candidate, context.clock.now());
  const dispatch = { ...state.dispatch, offer: { driverId, expiresAt: offer.expiresAt } };
  const offerReference = getCollection(context, 'offers').doc(driverId);
  // Spares the transaction in the common case; `create` decides.
  if ((await offerReference.get()).exists) return 'driver_unavailable';

  try {
    const isOffered = await context.firestore.runTransaction(async (transaction) => {
      const driver = (
        await transaction.get(getCollection(context, 'driverStates').doc(driverId))
      ).data();
      if (!driver || !isDriverIdle(driver)) return false;
      transaction.update(
        getDispatchStates(context).doc(order.id),
        serializeDispatchState({ order, dispatch }),
        { lastUpdateTime },
      );
      transaction.create(offerReference, offer);
      return true;
    });
    if (!isOffered) return 'driver_unavailable';
  } catch (error) {
    const { code } = error as { code?: GrpcStatus };
    if (code === GrpcStatus.ALREADY_EXISTS) return 'driver_unavailable';
    if (code === GrpcStatus.FAILED_PRECONDITION || code === GrpcStatus.NOT_FOUND)
      return 'order_changed';
    throw error;
  }
  await scheduleDeadlines(context, order.id, [offer.expiresAt]);
  return 'offered';
}

/** One dispatch step, for any order type. Returns the driver who got the offer, or null. */
export async function dispatchOrder(
  context: BackendContext,
  orderId: string,
): Promise<string | null> {
  const { dispatchUpdateTime, ...state } = await readOrderState(context, orderId);
  if (!dispatchUpdateTime || !needsOffer(state, context.clock.now())) return null;
  for await (const candidate of findCandidates(context, state)) {
    const result = await offerToDriver(context, state, dispatchUpdateTime, candidate);
    if (result === 'offered') return candidate.driverId;
    // Whoever changed the order continues its dispatch.
    if (result === 'order_changed') break;
  }
  return null;
}

/** Dispatches the jobs that wait near a newly available driver, oldest first, until one reaches them. */
export async function dispatchWaitingJobs(
  context: BackendContext,
  driverId: string,
  skippedOrderId: string | null = null,
): Promise<void> {
  const driver = (await getCollection(context, 'driverStates').doc(driverId).get()).data();
  const position = driver && isDriverIdle(driver) && getDriverPosition(driver);
  if (!position) return;
  const waitingJobs = getDispatchStates(context)
    .where('vehicle', 'in', [ANY_VEHICLE, driver.vehicle])
    .where('searchStartsAt', '<=', context.clock.now())
    .orderBy('searchStartsAt')
    .limit(MAX_WAITING_JOB_COUNT);
  const { docs } = await filterByBoundingBox(waitingJobs, position, DISPATCH_RADIUS_METERS).get();

  for (const snapshot of docs) {
    const { excludedDriverIds } = parseDispatchState(snapshot.data());
    const pickup = snapshot.data() as Coordinates;
    if (snapshot.id === skippedOrderId || excludedDriverIds.includes(driverId)) continue;
    if (calculateStraightLineMeters(position, pickup) > DISPATCH_RADIUS_METERS) continue;
    if ((await dispatchOrder(context, snapshot.id)) === driverId) return;
  }
}
