import { ROLES } from '@super-delivery/domain';

import { createUserSummaryReader } from './userSummaries';
import { getCollection, requireData } from '../core/collections';
import { defineOperation } from '../core/operation';
import { getPartyIds } from '../orders/parties';

export const getOrder = defineOperation(
  'getOrderAsAdmin',
  'admin',
  async (context, { orderId }) => {
    const order = requireData(await getCollection(context, 'orders').doc(orderId).get());
    const userIds = getPartyIds(order);
    const readUserSummary = createUserSummaryReader(context);
    const parties = await Promise.all(
      ROLES.map(async (role) => {
        const userId = userIds[role];
        return userId ? [{ ...(await readUserSummary(userId)), role }] : [];
      }),
    );
    return { order, parties: parties.flat() };
  },
);
