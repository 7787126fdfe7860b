import { MAX_ACTIVE_ORDER_COUNT, type Order } from '@super-delivery/domain';
import { orderBy, uniqBy } from 'es-toolkit';
import { useMemo } from 'react';

import { useLiveDocuments } from '../../services/liveData';
import type { QueryState } from '../../services/queryState';
import { useCurrentUser } from '../../services/session';

function useActiveOrdersByField(field: 'customerId' | 'receiverId') {
  const user = useCurrentUser();
  return useLiveDocuments('orders', {
    where: [
      [field, '==', user.id],
      ['isActive', '==', true],
    ],
    limit: MAX_ACTIVE_ORDER_COUNT,
  });
}

/** Listens to the customer's active orders and incoming parcels, newest first. */
export function useActiveOrders(): QueryState<Order[]> {
  const own = useActiveOrdersByField('customerId');
  const incoming = useActiveOrdersByField('receiverId');
  const data = useMemo(() => {
    if (!own.data) return undefined;
    // A parcel sent to the sender's own number matches both queries.
    const orders = uniqBy([...own.data, ...(incoming.data ?? [])], (order) => order.id);
    return orderBy(orders, ['createdAt'], ['desc']);
  }, [own.data, incoming.data]);
  return {
    data,
    error: own.error ?? incoming.error,
    refetch() {
      own.refetch();
      incoming.refetch();
    },
  };
}
