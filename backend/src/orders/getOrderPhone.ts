import { OperationError, type Order, type ParsedInput } from '@super-delivery/domain';

import { createStatusError, requireParty } from './parties';
import { getCollection, requireData } from '../core/collections';
import type { BackendContext } from '../core/context';
import { defineOperation } from '../core/operation';

async function readPhone(
  context: BackendContext,
  order: Order,
  party: ParsedInput<'getOrderPhone'>['party'],
): Promise<string> {
  if (party === 'receiver') {
    return requireData(await getCollection(context, 'orderContacts').doc(order.id).get())
      .receiverPhone;
  }
  const id = { customer: order.customerId, driver: order.driverId, store: order.storeId }[party];
  if (id === null) throw new OperationError('not_found', `orders/${order.id} has no ${party}`);
  const collectionName = party === 'store' ? 'storeContacts' : 'users';
  return requireData(await getCollection(context, collectionName).doc(id).get()).phone;
}

export const getOrderPhone = defineOperation(
  'getOrderPhone',
  'user',
  async (context, input, user) => {
    const order = requireData(await getCollection(context, 'orders').doc(input.orderId).get());
    const caller = requireParty(order, user.id, ['customer', 'merchant', 'driver', 'receiver']);
    if (!order.isActive) throw createStatusError(order, caller, 'read a phone number');
    return { phone: await readPhone(context, order, input.party) };
  },
);
