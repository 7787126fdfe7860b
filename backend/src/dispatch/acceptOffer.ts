import {
  calculateStraightLineMeters,
  estimateTravelMinutes,
  getNextStatus,
  MINUTE_MS,
  OperationError,
  type DriverState,
  type User,
} from '@super-delivery/domain';

import { hasExpiredOffer } from './dispatchState';
import { getDriverPosition, isDriverIdle } from './driverSearch';
import { closeOffer } from './offers';
import { getCollection } from '../core/collections';
import { defineOperation } from '../core/operation';
import { changeOrder } from '../orders/changeOrder';
import { notifyEvent } from '../orders/notify';
import type { OrderChange } from '../orders/orderChange';
import { applyAction } from '../orders/statusChanges';

function assignDriver(change: OrderChange, user: User, driver: DriverState): void {
  const { context, transaction, order, dispatch, now } = change;
  const approachMeters = calculateStraightLineMeters(
    getDriverPosition(driver) ?? order.pickup,
    order.pickup,
  );
  order.driverId = user.id;
  order.driver = { name: user.name, vehicle: driver.vehicle, plate: driver.plate };
  dispatch.pickupEtaAt = now + estimateTravelMinutes(approachMeters) * MINUTE_MS;
  transaction.update(getCollection(context, 'driverStates').doc(user.id), {
    activeOrderId: order.id,
    trackerIds: [order.customerId, order.receiverId].filter((id) => id !== null),
  });
  // A delivery keeps its status, which describes the store's progress.
  if (getNextStatus(order, 'system', 'assign_driver'))
    applyAction(change, 'system', 'assign_driver');
  else notifyEvent(change, 'driver_assigned', [order.customerId, order.storeId]);
}

export const acceptOffer = defineOperation(
  'acceptOffer',
  'driver',
  async (context, { orderId }, user) => {
    await changeOrder(context, orderId, async (change) => {
      if (change.order.driverId === user.id) return;
      if (change.dispatch.offer?.driverId !== user.id || hasExpiredOffer(change, change.now)) {
        throw new OperationError(
          'offer_unavailable',
          `orders/${orderId} has no unexpired offer to the caller`,
        );
      }
      const driverReference = getCollection(context, 'driverStates').doc(user.id);
      const driver = (await change.transaction.get(driverReference)).data();
      if (!driver || !isDriverIdle(driver)) {
        throw new OperationError(
          'offer_unavailable',
          `${driverReference.path} is not online and idle`,
        );
      }
      closeOffer(change, 'accepted');
      assignDriver(change, user, driver);
    });
    return {};
  },
);
