import type { Message, ThreadSide } from '@super-delivery/domain';

import type { QueryDescription } from '../../services/backendClient';

const THREAD_PAGE_SIZE = 20;
const MESSAGE_PAGE_SIZE = 30;
/** The badge shows "9+" above nine. */
const MAX_UNREAD_THREAD_COUNT = 10;

export type InboxFilter = ThreadSide | 'all';

// The rules admit a query of threads only when it filters on participantIds.
function filterThreads(userId: string, filter: InboxFilter): QueryDescription<'threads'>['where'] {
  const filters: QueryDescription<'threads'>['where'] = [
    ['participantIds', 'array-contains', userId],
  ];
  return filter === 'all' ? filters : [...filters, [`${filter}Id`, '==', userId]];
}

export function describeInboxQuery(
  userId: string,
  filter: InboxFilter,
): Required<QueryDescription<'threads'>> {
  return {
    where: filterThreads(userId, filter),
    orderBy: ['lastMessageAt', 'desc'],
    limit: THREAD_PAGE_SIZE,
  };
}

export function describeUnreadQuery(userId: string, side: ThreadSide): QueryDescription<'threads'> {
  return {
    where: [...filterThreads(userId, side), [`${side}UnreadCount`, '>', 0]],
    limit: MAX_UNREAD_THREAD_COUNT,
  };
}

export function describeMessageQuery({
  adId,
  buyerId,
  sellerId,
}: Pick<Message, 'adId' | 'buyerId' | 'sellerId'>): Required<QueryDescription<'messages'>> {
  return {
    where: [
      ['adId', '==', adId],
      ['buyerId', '==', buyerId],
      ['sellerId', '==', sellerId],
    ],
    orderBy: ['sentAt', 'desc'],
    limit: MESSAGE_PAGE_SIZE,
  };
}
