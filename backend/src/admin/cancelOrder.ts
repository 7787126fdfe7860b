import { writeAuditEntry } from './audit';
import { getCollection, requireData } from '../core/collections';
import { defineOperation } from '../core/operation';
import { cancelOrderAsAdmin } from '../orders/administration';

export const cancelOrder = defineOperation(
  'cancelOrderAsAdmin',
  'admin',
  async (context, { orderId }, admin) => {
    const order = requireData(await getCollection(context, 'orders').doc(orderId).get());
    if (order.cancelReason === 'admin_cancelled') return {};
    await cancelOrderAsAdmin(context, orderId);
    await writeAuditEntry(context, {
      action: 'order_cancelled',
      adminId: admin.id,
      targetId: orderId,
      note: order.displayNumber,
    });
    return {};
  },
);
