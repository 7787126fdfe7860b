import { OperationError } from '@super-delivery/domain';

import { writeAuditEntry } from './audit';
import { getCollection, requireData } from '../core/collections';
import { defineOperation } from '../core/operation';
import * as orderAdministration from '../orders/administration';

export const reassignOrder = defineOperation(
  'reassignOrder',
  'admin',
  async (context, { orderId, driverId }, admin) => {
    const order = requireData(await getCollection(context, 'orders').doc(orderId).get());
    if (order.driverId !== driverId) {
      throw new OperationError('order_status_changed', `driverId of orders/${orderId} has changed`);
    }
    await orderAdministration.reassignOrder(context, orderId);
    await writeAuditEntry(context, {
      action: 'order_reassigned',
      adminId: admin.id,
      targetId: orderId,
      note: order.displayNumber,
    });
    return {};
  },
);
