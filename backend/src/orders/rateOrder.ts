import { isSuccessStatus, OperationError } from '@super-delivery/domain';
import { isEqual } from 'es-toolkit';

import { changeOrder } from './changeOrder';
import type { OrderChange } from './orderChange';
import { createStatusError, requireParty } from './parties';
import { getCollection } from '../core/collections';
import { defineOperation } from '../core/operation';

/** Reads the rated document and returns a function that writes its new average. */
async function prepareRating(
  { context, transaction }: OrderChange,
  collectionName: 'stores' | 'driverStates',
  id: string | null,
  stars: number | null,
): Promise<(() => void) | null> {
  if (id === null || stars === null) return null;
  const reference = getCollection(context, collectionName).doc(id);
  const rated = (await transaction.get(reference)).data();
  // The account may have been erased since the order.
  if (!rated) return null;
  const ratingCount = rated.ratingCount + 1;
  const ratingAvg = (rated.ratingAvg * rated.ratingCount + stars) / ratingCount;
  return () => void transaction.update(reference, { ratingAvg, ratingCount });
}

export const rateOrder = defineOperation('rateOrder', 'customer', async (context, input, user) => {
  await changeOrder(context, input.orderId, async (change) => {
    const { order } = change;
    requireParty(order, user.id, ['customer']);
    if (!isSuccessStatus(order.status)) throw createStatusError(order, 'customer', 'rate');
    const rating = {
      storeStars: order.storeId === null ? null : input.storeStars,
      driverStars: input.driverStars,
      comment: input.comment,
    };
    if (rating.storeStars === null && rating.driverStars === null) {
      throw new OperationError('required', 'storeStars or driverStars is required', {
        field: 'driverStars',
      });
    }
    if (isEqual(order.rating, rating)) return;
    if (order.rating) throw new OperationError('already_rated', `orders/${order.id} has a rating`);

    const writes = await Promise.all([
      prepareRating(change, 'stores', order.storeId, rating.storeStars),
      prepareRating(change, 'driverStates', order.driverId, rating.driverStars),
    ]);
    for (const write of writes) write?.();
    order.rating = rating;
  });
  return {};
});
