import { getBlockId, getThreadSides, OperationError } from '@super-delivery/domain';

import { getCollection, requireData } from '../core/collections';
import { defineOperation } from '../core/operation';

export const blockUser = defineOperation(
  'blockUser',
  'customer',
  async (context, { threadId }, user) => {
    const thread = requireData(await getCollection(context, 'threads').doc(threadId).get());
    if (!thread.participantIds.includes(user.id)) {
      throw new OperationError('permission_denied', `caller is not in threads/${threadId}`);
    }
    const { peerSide } = getThreadSides(thread, user.id);
    const blockedUserId = thread[`${peerSide}Id`];
    const id = getBlockId(user.id, blockedUserId);
    await getCollection(context, 'blocks')
      .doc(id)
      .set({
        id,
        userId: user.id,
        blockedUserId,
        blockedUserName: thread[`${peerSide}Name`],
        createdAt: context.clock.now(),
      });
    return {};
  },
);
