import type { Notification } from '@super-delivery/domain';
import { useEffect } from 'react';

import { useLiveDocuments } from '../../services/liveData';
import { useBackendMutation } from '../../services/operations';
import { useCurrentUser } from '../../services/session';

/** The badge shows "9+" above nine. */
const MAX_UNREAD_COUNT = 10;
/** Lets the list start its refetch first, so that it still shows which ones are new. */
const MARK_READ_DELAY_MS = 300;

export function useUnreadNotifications(): Notification[] | undefined {
  const user = useCurrentUser();
  return useLiveDocuments('notifications', {
    where: [
      ['userId', '==', user.id],
      ['isRead', '==', false],
    ],
    limit: MAX_UNREAD_COUNT,
  }).data;
}

/** A failure is not shown: the notification only stays unread. */
export function useMarkReadMutation() {
  return useBackendMutation(
    (backend, notifications: Notification[]) =>
      Promise.all(
        notifications.map(({ id }) =>
          backend.updateDocument('notifications', id, { isRead: true }),
        ),
      ),
    { showsErrorToast: false },
  );
}

/** While `isEnabled`, marks each batch that the unread listener yields, until none is left. */
export function useMarkNotificationsRead(isEnabled: boolean): void {
  const unreadNotifications = useUnreadNotifications();
  const { mutate } = useMarkReadMutation();
  useEffect(() => {
    if (!isEnabled || !unreadNotifications?.length) return undefined;
    const timer = setTimeout(() => mutate(unreadNotifications), MARK_READ_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isEnabled, unreadNotifications, mutate]);
}
