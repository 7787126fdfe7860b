import { ORDER_HISTORY_PAGE_SIZE, type Order } from '@super-delivery/domain';
import { useEffect, useRef } from 'react';

import { useInvalidateQueries } from '../../services/operations';
import { useDocumentPages } from '../../services/pagedData';
import { useCurrentUser } from '../../services/session';

/** Pages the customer's ended orders, and refetches them when one leaves `activeOrders`. */
export function useOrderHistory(activeOrders: Order[] | undefined) {
  const user = useCurrentUser();
  const invalidateQueries = useInvalidateQueries();
  const previousOrdersRef = useRef(activeOrders);

  useEffect(() => {
    const hasEndedOrder = previousOrdersRef.current?.some(
      (previous) => !activeOrders?.some(({ id }) => id === previous.id),
    );
    previousOrdersRef.current = activeOrders;
    if (hasEndedOrder) invalidateQueries(['orders']);
  }, [activeOrders, invalidateQueries]);

  // The cached pages lack any order that ended before this hook mounted.
  useEffect(() => invalidateQueries(['orders']), [invalidateQueries]);

  return useDocumentPages('orders', {
    where: [
      ['customerId', '==', user.id],
      ['isActive', '==', false],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: ORDER_HISTORY_PAGE_SIZE,
  });
}
