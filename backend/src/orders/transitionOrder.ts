import {
  getStatusTime,
  MINUTE_MS,
  NO_SHOW_DELAY_MS,
  OperationError,
  type CancelReason,
  type OrderActor,
  type ParsedInput,
} from '@super-delivery/domain';

import { changeOrder } from './changeOrder';
import { sendDeliveryCode } from './deliveryCodes';
import { recordRequest, type OrderChange } from './orderChange';
import { createStatusError, requireParty } from './parties';
import { applyAction } from './statusChanges';
import { getCollection } from '../core/collections';
import { defineOperation } from '../core/operation';

type Input = ParsedInput<'transitionOrder'>;

const UNDELIVERABLE_REPORT_REASON = 'The driver could not reach anyone at the drop-off.';

function requireField<Field extends 'prepMinutes' | 'reason'>(input: Input, field: Field) {
  const value = input[field];
  if (value !== undefined) return value;
  throw new OperationError('required', `${field} is required when action is ${input.action}`, {
    field,
  });
}

function requireNoShowDelay({ order, now }: OrderChange): void {
  const remainingMs = (getStatusTime(order, 'arrived') ?? now) + NO_SHOW_DELAY_MS - now;
  if (remainingMs <= 0) return;
  throw new OperationError('no_show_too_early', `report_no_show is allowed in ${remainingMs} ms`, {
    minutes: Math.ceil(remainingMs / MINUTE_MS),
  });
}

function fileUndeliverableReport(
  { context, transaction, order, now }: OrderChange,
  driverId: string,
): void {
  const reference = getCollection(context, 'reports').doc();
  transaction.create(reference, {
    id: reference.id,
    targetType: 'order',
    targetId: order.id,
    userId: driverId,
    reason: order.cancelNote || UNDELIVERABLE_REPORT_REASON,
    isResolved: false,
    createdAt: now,
  });
}

/** Checks and stores what an action needs beyond its row in the transition table. */
function applyActionDetails(
  change: OrderChange,
  actor: OrderActor,
  input: Input,
  userId: string,
): void {
  const setCancelReason = (reason: CancelReason) => {
    change.order.cancelReason = reason;
    change.order.cancelNote = input.note ?? '';
  };
  switch (input.action) {
    case 'accept':
      change.order.prepMinutes = requireField(input, 'prepMinutes');
      break;
    case 'reject':
    case 'cancel':
      setCancelReason(actor === 'customer' ? 'customer_cancelled' : requireField(input, 'reason'));
      break;
    case 'report_no_show':
      requireNoShowDelay(change);
      setCancelReason('no_show');
      break;
    case 'report_undeliverable':
      setCancelReason('undeliverable');
      fileUndeliverableReport(change, userId);
      break;
    default:
      break;
  }
}

export const transitionOrder = defineOperation(
  'transitionOrder',
  'user',
  async (context, input, user) => {
    const changedOrder = await changeOrder(context, input.orderId, (change) => {
      const { order, dispatch } = change;
      if (!recordRequest(change, user.id, input.requestId)) return null;
      // An action that was queued offline can arrive after the job went to another driver.
      if (dispatch.excludedDriverIds.includes(user.id))
        throw createStatusError(order, 'driver', input.action);
      const actor = requireParty(order, user.id, ['customer', 'merchant', 'driver']);
      applyAction(change, actor, input.action);
      applyActionDetails(change, actor, input, user.id);
      return order;
    });
    if (changedOrder?.type === 'express' && changedOrder.status === 'picked_up') {
      await sendDeliveryCode(context, changedOrder);
    }
    return {};
  },
);
