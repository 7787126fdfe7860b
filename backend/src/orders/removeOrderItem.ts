import {
  calculateSubtotalCents,
  canRemoveOrderItem,
  OperationError,
  toCents,
  toUsd,
} from '@super-delivery/domain';
import { without } from 'es-toolkit';

import { changeOrder } from './changeOrder';
import { notifyEvent } from './notify';
import { createStatusError, requireParty } from './parties';
import { defineOperation } from '../core/operation';
import { updateOfferCash } from '../dispatch/offers';

export const removeOrderItem = defineOperation(
  'removeOrderItem',
  'merchant',
  async (context, { orderId, lineId }, user) => {
    await changeOrder(context, orderId, (change) => {
      const { order } = change;
      requireParty(order, user.id, ['merchant']);
      if (order.removedItems.some((item) => item.lineId === lineId)) return;
      if (!canRemoveOrderItem(order)) throw createStatusError(order, 'merchant', 'remove an item');
      const item = order.items.find((candidate) => candidate.lineId === lineId);
      if (!item) throw new OperationError('not_found', `orders/${orderId} has no lineId ${lineId}`);
      if (order.items.length === 1) {
        throw new OperationError(
          'last_order_item',
          `lineId ${lineId} is the only line of orders/${orderId}`,
        );
      }

      order.items = without(order.items, item);
      order.removedItems.push(item);
      const subtotalCents = calculateSubtotalCents(order.items);
      order.subtotal = toUsd(subtotalCents);
      order.total = toUsd(subtotalCents + toCents(order.fee));
      updateOfferCash(change);
      notifyEvent(change, 'item_removed', [order.customerId, order.driverId]);
    });
    return {};
  },
);
