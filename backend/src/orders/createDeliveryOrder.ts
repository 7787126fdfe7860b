import {
  calculateDeliveryFeeCents,
  calculateStraightLineMeters,
  calculateSubtotalCents,
  findDeliveryViolation,
  OperationError,
  type OrderItem,
  type ParsedInput,
  type Product,
} from '@super-delivery/domain';
import { uniq } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import type { OrderDraft } from './buildOrder';
import { createOrder } from './createOrder';
import { getCollection, requireData } from '../core/collections';
import type { BackendContext } from '../core/context';
import { defineOperation } from '../core/operation';

type Input = ParsedInput<'createDeliveryOrder'>;

async function readProducts(
  context: BackendContext,
  input: Input,
): Promise<Map<string, Product | undefined>> {
  const references = uniq(input.items.map((item) => item.productId)).map((productId) =>
    getCollection(context, 'products').doc(productId),
  );
  const snapshots = (await context.firestore.getAll(...references)) as DocumentSnapshot<Product>[];
  return new Map(snapshots.map((snapshot) => [snapshot.id, snapshot.data()]));
}

function buildItems(input: Input, productsById: Map<string, Product | undefined>): OrderItem[] {
  return input.items.map(({ productId, qty, note }, index) => {
    const product = productsById.get(productId);
    if (product?.storeId !== input.storeId || !product.available) {
      throw new OperationError(
        'product_unavailable',
        `products/${productId} is not available at stores/${input.storeId}`,
        {
          productId,
        },
      );
    }
    const { name, photoUrl, priceUsd } = product;
    return { lineId: String(index), productId, name, photoUrl, qty, unitPrice: priceUsd, note };
  });
}

/** Reads the store and its products without locks, so that its customers do not contend. */
export async function prepareDeliveryDraft(
  context: BackendContext,
  input: Input,
): Promise<OrderDraft> {
  const { dropoff, receiver } = input;
  const [store, productsById] = await Promise.all([
    getCollection(context, 'stores').doc(input.storeId).get().then(requireData),
    readProducts(context, input),
  ]);
  const items = buildItems(input, productsById);
  const subtotalCents = calculateSubtotalCents(items);
  const violation = findDeliveryViolation({
    store,
    dropoff,
    subtotalCents,
    now: context.clock.now(),
  });
  if (violation) {
    const { errorReason, parameters } = violation;
    throw new OperationError(
      errorReason,
      `order at stores/${store.id} violates ${errorReason}`,
      parameters,
    );
  }
  return {
    fields: {
      type: 'delivery',
      storeId: store.id,
      storeName: store.name,
      storeCategory: store.category,
      pickup: {
        lat: store.lat,
        lng: store.lng,
        text: store.addressText,
        note: '',
        isApproximate: false,
      },
      dropoff,
      items,
      note: input.note,
      cardMessage: input.cardMessage,
      receiverName: receiver?.name ?? null,
    },
    subtotalCents,
    feeCents: calculateDeliveryFeeCents(calculateStraightLineMeters(store, dropoff)),
    receiverPhone: receiver?.phone ?? null,
  };
}

export const createDeliveryOrder = defineOperation(
  'createDeliveryOrder',
  'customer',
  (context, input, user) =>
    createOrder(context, user, input, () => prepareDeliveryDraft(context, input)),
);
