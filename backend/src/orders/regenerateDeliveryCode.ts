import { DAY_MS, MAX_CODE_REGENERATIONS_PER_DAY } from '@super-delivery/domain';

import { changeOrder } from './changeOrder';
import { generateDeliveryCode, sendDeliveryCode } from './deliveryCodes';
import { recordRequest } from './orderChange';
import { createStatusError, requireParty } from './parties';
import { getCollection, requireData } from '../core/collections';
import { defineOperation } from '../core/operation';
import { checkQuota, type Quota } from '../core/quota';

const REGENERATION_QUOTA: Quota = {
  name: 'deliveryCodeRegenerations',
  limit: MAX_CODE_REGENERATIONS_PER_DAY,
  windowMs: DAY_MS,
};

export const regenerateDeliveryCode = defineOperation(
  'regenerateDeliveryCode',
  'customer',
  async (context, input, user) => {
    const changedOrder = await changeOrder(context, input.orderId, async (change) => {
      const { order, transaction } = change;
      requireParty(order, user.id, ['customer']);
      if (!recordRequest(change, user.id, input.requestId)) return null;
      if (order.type !== 'express' || !order.isActive) {
        throw createStatusError(order, 'customer', 'regenerate the delivery code');
      }
      const reference = getCollection(context, 'deliveryCodes').doc(order.id);
      const { code } = requireData(await transaction.get(reference));
      const recordUse = await checkQuota(context, transaction, REGENERATION_QUOTA, user.id);
      recordUse();
      transaction.update(reference, { code: generateDeliveryCode(code), failedAttemptCount: 0 });
      return order;
    });
    if (changedOrder?.status === 'picked_up') await sendDeliveryCode(context, changedOrder);
    return {};
  },
);
