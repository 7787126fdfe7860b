import { calculateStraightLineMeters, DISPATCH_RADIUS_METERS } from '@super-delivery/domain';
import { sortBy } from 'es-toolkit';
import { GrpcStatus } from 'firebase-admin/firestore';

import {
  ANY_VEHICLE,
  getDispatchStates,
  needsOffer,
  parseDispatchState,
  type OrderState,
} from './dispatchState';
import {
  filterByBoundingBox,
  findIdleDrivers,
  getDriverPosition,
  isDriverIdle,
  type NearbyDriver,
} from './driverSearch';
import { createOffer } from './offers';
import { getCollection, requireData } from '../core/collections';
import type { BackendContext } from '../core/context';
import { runOrderTransaction } from '../orders/orderTransaction';

const MAX_WAITING_JOB_COUNT = 20;

type OfferResult = 'offered' | 'driver_unavailable' | 'not_needed';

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

function isAlreadyExistsError(error: unknown): boolean {
  return (error as { code?: unknown }).code === GrpcStatus.ALREADY_EXISTS;
}

/** The search runs outside any transaction, so this one checks the order and the driver again. */
async function offerToDriver(
  context: BackendContext,
  orderId: string,
  candidate: NearbyDriver,
): Promise<OfferResult> {
  const { driverId } = candidate;
  // Not read in the transaction: two jobs that both lock one offer would deadlock until one aborts.
  const currentOffer = await getCollection(context, 'offers').doc(driverId).get();
  if (currentOffer.exists) return 'driver_unavailable';
  try {
    const { result } = await runOrderTransaction<OfferResult>(context, orderId, async (change) => {
      if (!needsOffer(change, change.now)) return 'not_needed';
      const driverReference = getCollection(context, 'driverStates').doc(driverId);
      const driver = (await change.transaction.get(driverReference)).data();
      if (
        !driver ||
        !isDriverIdle(driver) ||
        change.dispatch.excludedDriverIds.includes(driverId)
      ) {
        return 'driver_unavailable';
      }
      createOffer(change, candidate);
      return 'offered';
    });
    return result;
  } catch (error) {
    if (isAlreadyExistsError(error)) return 'driver_unavailable';
    throw error;
  }
}

/** One dispatch step, for any order type. Returns the driver who got the offer, or null. */
export async function dispatchOrder(
  context: BackendContext,
  state: OrderState,
): Promise<string | null> {
  if (!needsOffer(state, context.clock.now())) return null;
  for await (const candidate of findCandidates(context, state)) {
    const result = await offerToDriver(context, state.order.id, candidate);
    if (result === 'offered') return candidate.driverId;
    if (result === 'not_needed') break;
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
    const dispatch = parseDispatchState(snapshot.data());
    if (snapshot.id === skippedOrderId || dispatch.excludedDriverIds.includes(driverId)) continue;
    const order = requireData(await getCollection(context, 'orders').doc(snapshot.id).get());
    if (calculateStraightLineMeters(position, order.pickup) > DISPATCH_RADIUS_METERS) continue;
    if ((await dispatchOrder(context, { order, dispatch })) === driverId) return;
  }
}
