import { getCollection } from '../core/collections';
import type { BackendContext } from '../core/context';
import { deleteQueryResults } from '../core/paging';

/** Deletes every thread, message, block and notification that names `userId`. It is idempotent. */
export async function eraseChatData(context: BackendContext, userId: string): Promise<void> {
  const messages = getCollection(context, 'messages');
  const blocks = getCollection(context, 'blocks');
  await Promise.all([
    deleteQueryResults(
      getCollection(context, 'threads').where('participantIds', 'array-contains', userId),
    ),
    deleteQueryResults(messages.where('buyerId', '==', userId)),
    deleteQueryResults(messages.where('sellerId', '==', userId)),
    deleteQueryResults(blocks.where('userId', '==', userId)),
    deleteQueryResults(blocks.where('blockedUserId', '==', userId)),
    deleteQueryResults(
      getCollection(context, 'notifications').where('payload.senderId', '==', userId),
    ),
  ]);
}
