import {
  canPerformAction,
  MAX_DELIVERY_CODE_ATTEMPT_COUNT,
  OperationError,
} from '@super-delivery/domain';

import { changeOrder } from './changeOrder';
import { notifyEvent } from './notify';
import { recordRequest } from './orderChange';
import { createStatusError, requireParty } from './parties';
import { applyAction } from './statusChanges';
import { getCollection, requireData } from '../core/collections';
import { defineOperation } from '../core/operation';

function createCodeError(failedAttemptCount: number): OperationError {
  const count = MAX_DELIVERY_CODE_ATTEMPT_COUNT - failedAttemptCount;
  return count > 0
    ? new OperationError('delivery_code_incorrect', `code is incorrect; ${count} attempts remain`, {
        count,
      })
    : new OperationError('delivery_code_locked', `failedAttemptCount is ${failedAttemptCount}`);
}

export const deliverParcel = defineOperation(
  'deliverParcel',
  'driver',
  async (context, input, user) => {
    // A wrong code is returned and not thrown: an exception would roll back failedAttemptCount.
    const codeError = await changeOrder(context, input.orderId, async (change) => {
      const { order, transaction } = change;
      requireParty(order, user.id, ['driver']);
      if (order.type === 'express' && order.status === 'delivered') return null;
      if (!canPerformAction(order, 'driver', 'deliver_with_code')) {
        throw createStatusError(order, 'driver', 'deliver_with_code');
      }
      const reference = getCollection(context, 'deliveryCodes').doc(order.id);
      const { code, failedAttemptCount } = requireData(await transaction.get(reference));
      if (failedAttemptCount >= MAX_DELIVERY_CODE_ATTEMPT_COUNT)
        return createCodeError(failedAttemptCount);
      if (input.code === code) {
        applyAction(change, 'driver', 'deliver_with_code');
        return null;
      }
      // The key includes the code, so that reusing a requestId gives no free guess.
      if (!recordRequest(change, user.id, `${input.requestId}:${input.code}`)) {
        return createCodeError(failedAttemptCount);
      }
      transaction.update(reference, { failedAttemptCount: failedAttemptCount + 1 });
      if (failedAttemptCount + 1 === MAX_DELIVERY_CODE_ATTEMPT_COUNT) {
        notifyEvent(change, 'code_locked', [order.customerId]);
      }
      return createCodeError(failedAttemptCount + 1);
    });
    if (codeError) throw codeError;
    return {};
  },
);
