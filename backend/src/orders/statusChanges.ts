import {
  getNextStatus,
  isSuccessStatus,
  isTerminalStatus,
  type OrderAction,
  type OrderActor,
} from '@super-delivery/domain';

import { addToDailyTotals } from './dailyTotals';
import { notifyEvent, notifyStatus } from './notify';
import type { OrderChange } from './orderChange';
import { createStatusError } from './parties';
import { getCollection } from '../core/collections';
import { closeOffer, excludeDriver } from '../dispatch/offers';

/** Makes the driver idle and ends the trackers' access to the position. */
function freeDriver(change: OrderChange, driverId: string): void {
  const reference = getCollection(change.context, 'driverStates').doc(driverId);
  change.transaction.update(reference, { activeOrderId: null, trackerIds: [] });
  change.freedDriverId = driverId;
}

function endOrder(change: OrderChange): void {
  const { order } = change;
  order.isActive = false;
  closeOffer(change, 'withdrawn');
  if (order.driverId) freeDriver(change, order.driverId);
  if (isSuccessStatus(order.status)) addToDailyTotals(change);
}

function unassignDriver(change: OrderChange, driverId: string): void {
  const { order, dispatch } = change;
  freeDriver(change, driverId);
  excludeDriver(change, driverId);
  order.driverId = null;
  order.driver = null;
  dispatch.pickupEtaAt = null;
  dispatch.releasedAt = change.now;
  notifyEvent(change, 'driver_released', [order.customerId, order.storeId]);
}

/** Applies one row of the transition table with its consequences, or refuses the operation. */
export function applyAction(change: OrderChange, actor: OrderActor, action: OrderAction): void {
  const { order } = change;
  const status = getNextStatus(order, actor, action);
  if (status === null) throw createStatusError(order, actor, action);
  if (status !== order.status) {
    order.status = status;
    order.statusHistory.push({ status, at: change.now });
    notifyStatus(change, actor);
  }
  if (isTerminalStatus(status)) endOrder(change);
  if (action === 'release' && order.driverId) unassignDriver(change, order.driverId);
}
