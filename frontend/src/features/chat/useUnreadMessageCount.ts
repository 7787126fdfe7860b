import type { ThreadSide } from '@super-delivery/domain';
import { sumBy } from 'es-toolkit';

import { describeUnreadQuery } from './chatQueries';
import { useLiveDocuments } from '../../services/liveData';
import { useCurrentUser } from '../../services/session';

function useUnreadCountAs(side: ThreadSide): number {
  const user = useCurrentUser();
  const { data: threads = [] } = useLiveDocuments('threads', describeUnreadQuery(user.id, side));
  return sumBy(threads, (thread) => thread[`${side}UnreadCount`]);
}

export function useUnreadMessageCount(): number {
  return useUnreadCountAs('buyer') + useUnreadCountAs('seller');
}
