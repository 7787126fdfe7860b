import { OperationError } from '@super-delivery/domain';

import { closeOffer, excludeDriver } from './offers';
import { defineOperation } from '../core/operation';
import { changeOrder } from '../orders/changeOrder';

export const declineOffer = defineOperation(
  'declineOffer',
  'driver',
  async (context, { orderId }, user) => {
    await changeOrder(context, orderId, (change) => {
      const { offer, excludedDriverIds, expiredDriverIds } = change.dispatch;
      if (offer?.driverId === user.id) {
        closeOffer(change, 'declined');
      } else if (expiredDriverIds.includes(user.id)) {
        excludeDriver(change, user.id);
      } else if (!excludedDriverIds.includes(user.id)) {
        throw new OperationError(
          'offer_unavailable',
          `orders/${orderId} is not offered to the caller`,
        );
      }
    });
    return {};
  },
);
