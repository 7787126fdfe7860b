import {
  calculateDeliveryFeeCents,
  calculateStraightLineMeters,
  calculateSubtotalCents,
  findDeliveryViolation,
  OperationError,
  SECOND_MS,
  type ErrorDetails,
} from '@super-delivery/domain';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { compareWithCatalogue, listProductIds, type Cart, type Seller } from './cart';
import { clearCart } from './cartStore';
import { beginSubmission, useSubmittedOrder } from './orderSubmission';
import { useLiveDocument } from '../../services/liveData';
import {
  useInvalidateQueries,
  useOperationMutation,
  useOperationQuery,
} from '../../services/operations';
import { useServerTime } from '../../services/serverClock';
import { useDeliveryAddress } from '../addresses/useDeliveryAddress';

const OPENING_HOURS_CHECK_INTERVAL_MS = 15 * SECOND_MS;
const STORE_CLOSED: ErrorDetails = { errorReason: 'store_closed', parameters: {} };

/** The rules deny reading a store that is no longer approved. */
export function isStoreHidden({ data, error }: { data: unknown; error: Error | null }): boolean {
  return (
    data === null || (error instanceof OperationError && error.errorReason === 'permission_denied')
  );
}

/** Prices and validates `cart` against the live store, and places it. */
export function useCheckout(cart: Cart, seller: Seller) {
  const { address, isLoading: isAddressLoading } = useDeliveryAddress();
  const now = useServerTime(OPENING_HOURS_CHECK_INTERVAL_MS);
  const invalidateQueries = useInvalidateQueries();
  const storeQuery = useLiveDocument('stores', seller.id);
  const store = storeQuery.data;
  const productsQuery = useOperationQuery(
    'getProducts',
    { storeId: seller.id, productIds: listProductIds(cart.lines) },
    { staleTime: 0 },
  );
  const creation = useOperationMutation('createDeliveryOrder', {
    invalidates: ['orders'],
    showsErrorToast: false,
    onError: () => invalidateQueries(['getProducts']),
  });

  const submittedOrder = useSubmittedOrder();
  const orderId = creation.data?.orderId ?? submittedOrder?.id;
  useEffect(() => {
    if (!orderId) return undefined;
    router.replace(`/track/${orderId}?isNew=1`);
    // Clearing on unmount keeps the empty state out of the screen transition.
    return clearCart;
  }, [orderId]);

  const subtotalCents = calculateSubtotalCents(cart.lines);
  const straightLineMeters = store && address ? calculateStraightLineMeters(store, address) : null;
  const feeCents = straightLineMeters === null ? 0 : calculateDeliveryFeeCents(straightLineMeters);
  const totalCents = subtotalCents + feeCents;

  // Cached products can be older than the cart, so only a fresh response is compared.
  const comparison =
    productsQuery.isFetchedAfterMount && productsQuery.isSuccess
      ? compareWithCatalogue(cart.lines, productsQuery.data.products)
      : null;

  function findViolation(): ErrorDetails | null {
    if (isStoreHidden(storeQuery)) return STORE_CLOSED;
    if (!store) return null;
    // Without an address, the store's own position leaves only the radius rule unchecked.
    return findDeliveryViolation({ store, dropoff: address ?? store, subtotalCents, now });
  }

  function placeOrder() {
    if (!address) return;
    const { lat, lng, text, note, isApproximate } = address;
    creation.mutate({
      requestId: beginSubmission(),
      storeId: seller.id,
      items: cart.lines.map(({ productId, qty, note }) => ({ productId, qty, note })),
      dropoff: { lat, lng, text, note, isApproximate },
      note: cart.note,
      receiver: cart.receiver,
      cardMessage: cart.cardMessage,
      expectedTotalCents: totalCents,
    });
  }

  return {
    address,
    needsAddress: !address && !isAddressLoading,
    quote: { subtotalCents, straightLineMeters, feeCents, totalCents },
    comparison,
    violation: findViolation(),
    loadError: store ? null : storeQuery.error,
    isLoading: straightLineMeters === null,
    placeOrder,
    isPlacing: creation.isPending || orderId !== undefined,
    placeError: creation.error,
    clearPlaceError: creation.reset,
  };
}

export type Checkout = ReturnType<typeof useCheckout>;
