import { randomUUID } from 'node:crypto';

import { getCollection } from '@super-delivery/backend/src/core/collections';
import { getDriverPosition } from '@super-delivery/backend/src/dispatch/driverSearch';
import {
  calculateStraightLineMeters,
  createDriverPosition,
  DISPATCH_RADIUS_METERS,
  IDLE_POSITION_INTERVAL_MS,
  MAX_POSITION_AGE_MS,
  OFFER_TIMEOUT_MS,
  SECOND_MS,
  type Coordinates,
  type DriverState,
  type Order,
  type PartyAction,
} from '@super-delivery/domain';
import { partition } from 'es-toolkit';

import { findNextTransition, offsetPosition, readDeliveryCode } from '../seed/orders';
import { SIMULATED_DRIVERS } from '../seed/simulatedDrivers';
import { TEST_POSITION } from '../testLogins';
import { calculateHeading, moveTowards } from './movement';
import { getStatusAgeMs, runActors, type Simulation } from './simulation';

const ACCEPT_DELAY_MS = 4 * SECOND_MS;
const MIN_STATUS_DURATION_MS = 6 * SECOND_MS;
/** Per tick. Far faster than traffic, so that a whole order takes a minute or two. */
const MIN_STEP_METERS = 120;
const MAX_TRIP_STEP_COUNT = 20;

function getPosition(driver: DriverState): Coordinates {
  return getDriverPosition(driver) ?? TEST_POSITION;
}

async function publishPosition(
  { getClient, now }: Simulation,
  driver: DriverState,
  position: Coordinates,
  heading: number,
) {
  const client = await getClient(driver.id);
  await client.updateDocument(
    'driverStates',
    driver.id,
    createDriverPosition(position, heading, now),
  );
}

async function continueJob(
  simulation: Simulation,
  driver: DriverState,
  order: Order,
): Promise<void> {
  const position = getPosition(driver);
  const isOnTrip = order.status === 'picked_up' || order.status === 'in_progress';
  const target = isOnTrip ? order.dropoff : order.pickup;
  if (calculateStraightLineMeters(position, target) > 0) {
    const stepMeters = Math.max(MIN_STEP_METERS, order.straightLineMeters / MAX_TRIP_STEP_COUNT);
    return publishPosition(
      simulation,
      driver,
      moveTowards(position, target, stepMeters),
      calculateHeading(position, target),
    );
  }

  await publishPosition(simulation, driver, position, driver.heading);
  const transition = findNextTransition(order);
  if (
    transition?.actor !== 'driver' ||
    getStatusAgeMs(order, simulation.now) < MIN_STATUS_DURATION_MS
  )
    return;
  const client = await simulation.getClient(driver.id);
  const request = { requestId: randomUUID(), orderId: order.id };
  if (transition.action === 'deliver_with_code') {
    const code = await readDeliveryCode(simulation.backend, order.id);
    await client.callOperation('deliverParcel', { ...request, code });
  } else {
    await client.callOperation('transitionOrder', {
      ...request,
      action: transition.action as PartyAction,
    });
  }
}

/** Returns the pickup of a job for this driver's vehicle that no simulated driver is close enough to get. */
function findUnservedPickup(
  { activeOrders }: Simulation,
  driver: DriverState,
  fleet: DriverState[],
) {
  return activeOrders.find((order) => {
    const eligibleDrivers = fleet.filter(
      ({ vehicle, activeOrderId }) =>
        activeOrderId === null && vehicle === (order.vehicle ?? vehicle),
    );
    const isOutOfRange = (candidate: DriverState) =>
      calculateStraightLineMeters(getPosition(candidate), order.pickup) > DISPATCH_RADIUS_METERS;
    return (
      order.driverId === null &&
      eligibleDrivers[0] === driver &&
      eligibleDrivers.every(isOutOfRange)
    );
  })?.pickup;
}

async function waitForJob(
  simulation: Simulation,
  driver: DriverState,
  fleet: DriverState[],
): Promise<void> {
  const { backend, now } = simulation;
  const client = await simulation.getClient(driver.id);
  const offer = (await getCollection(backend.context, 'offers').doc(driver.id).get()).data();
  const unservedPickup = findUnservedPickup(simulation, driver, fleet);

  if (offer) {
    const offerAgeMs = now - (offer.expiresAt - OFFER_TIMEOUT_MS);
    if (offerAgeMs >= ACCEPT_DELAY_MS)
      await client.callOperation('acceptOffer', { orderId: offer.orderId });
  } else if (unservedPickup) {
    await client.callOperation('goOnline', { position: offsetPosition(unservedPickup, 600, -400) });
  } else if (!driver.online) {
    await client.callOperation('goOnline', { position: getPosition(driver) });
  } else if (now - driver.updatedAt >= IDLE_POSITION_INTERVAL_MS) {
    await publishPosition(simulation, driver, getPosition(driver), driver.heading);
  }
}

/** Drives the simulated fleet. While a real driver is online, it only finishes its current jobs. */
export async function simulateDrivers(simulation: Simulation): Promise<void> {
  const { backend, activeOrders, getClient, now } = simulation;
  const { docs } = await getCollection(backend.context, 'driverStates')
    .where('approvalStatus', '==', 'approved')
    .get();
  const [fleet, realDrivers] = partition(
    docs.map((snapshot) => snapshot.data()),
    (driver) => SIMULATED_DRIVERS.some(({ id }) => id === driver.id),
  );
  const hasRealDriver = realDrivers.some(
    ({ online, updatedAt }) => online && now - updatedAt <= MAX_POSITION_AGE_MS,
  );

  await runActors(
    fleet.map(async (driver) => {
      if (driver.activeOrderId !== null) {
        const order = activeOrders.find(({ id }) => id === driver.activeOrderId);
        if (order) await continueJob(simulation, driver, order);
      } else if (!hasRealDriver) {
        await waitForJob(simulation, driver, fleet);
      } else if (driver.online) {
        await (await getClient(driver.id)).callOperation('goOffline', {});
      }
    }),
  );
}
