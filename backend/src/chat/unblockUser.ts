import { getBlockId } from '@super-delivery/domain';

import { getCollection } from '../core/collections';
import { defineOperation } from '../core/operation';

export const unblockUser = defineOperation(
  'unblockUser',
  'user',
  async (context, { blockedUserId }, user) => {
    await getCollection(context, 'blocks').doc(getBlockId(user.id, blockedUserId)).delete();
    return {};
  },
);
