import { prepareExpressDraft } from './createExpressOrder';
import { createOrder } from './createOrder';
import { buildRideDraft } from './createRideOrder';
import { createStatusError, requireParty } from './parties';
import { getCollection, requireData } from '../core/collections';
import { defineOperation } from '../core/operation';

export const retryOrder = defineOperation('retryOrder', 'customer', (context, input, user) =>
  createOrder(context, user, input, async (transaction) => {
    const order = requireData(await getCollection(context, 'orders').doc(input.orderId).get());
    requireParty(order, user.id, ['customer']);
    const { status, vehicle, parcelSize, payer, receiverName } = order;

    if (status === 'no_driver' && vehicle) {
      return buildRideDraft({ ...order, vehicle: input.vehicle ?? vehicle });
    }
    if (status === 'no_driver' && parcelSize && payer && receiverName) {
      const contact = requireData(
        await getCollection(context, 'orderContacts').doc(order.id).get(),
      );
      const receiver = { name: receiverName, phone: contact.receiverPhone };
      return prepareExpressDraft(context, transaction, user.id, {
        ...order,
        parcelSize,
        payer,
        receiver,
      });
    }
    throw createStatusError(order, 'customer', 'retry');
  }),
);
