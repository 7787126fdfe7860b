import type { Order } from '@super-delivery/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { clearCart, useCartStore } from './cartStore';
import { useLiveDocuments } from '../../services/liveData';
import { createRequestId } from '../../services/operations';
import { getServerTime } from '../../services/serverClock';
import { useCurrentUser } from '../../services/session';

const RECENT_ORDER_COUNT = 10;

/** Returns the cart's request ID, which is created and persisted by the first attempt. */
export function beginSubmission(): string {
  const submission = useCartStore.getState().submission ?? {
    requestId: createRequestId(),
    submittedAt: getServerTime(),
  };
  useCartStore.setState({ submission });
  return submission.requestId;
}

/** The customer's latest orders, newest first. */
export function useRecentOrders(isEnabled = true) {
  const user = useCurrentUser();
  return useLiveDocuments(
    'orders',
    isEnabled
      ? {
          where: [['customerId', '==', user.id]],
          orderBy: ['createdAt', 'desc'],
          limit: RECENT_ORDER_COUNT,
        }
      : null,
  );
}

/** Returns the order that the cart's submission created, even if its response was lost. */
export function useSubmittedOrder(): Order | undefined {
  const submission = useCartStore((cart) => cart.submission);
  const storeId = useCartStore((cart) => cart.seller?.id);
  const { data: orders } = useRecentOrders(submission !== null);
  if (!submission) return undefined;
  return orders?.find(
    (order) => order.storeId === storeId && order.createdAt >= submission.submittedAt,
  );
}

/** Empties a cart that became an order after the customer left Checkout. */
export function useSubmittedCartCleanup(): void {
  const isSubmitted = useSubmittedOrder() !== undefined;
  useFocusEffect(
    useCallback(() => {
      if (isSubmitted) clearCart();
    }, [isSubmitted]),
  );
}
