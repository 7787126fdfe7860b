import { getThreadSides, type Thread } from '@super-delivery/domain';
import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { useIsOnline } from '../../services/connectivity';
import { useBackendMutation } from '../../services/operations';
import { useCurrentUser } from '../../services/session';
import {
  useMarkReadMutation,
  useUnreadNotifications,
} from '../notifications/useUnreadNotifications';

const subscribeToForeground = (onChange: () => void) => focusManager.subscribe(onChange);

/** Marks `thread` and its notifications read while the user is looking at it. */
export function useMarkThreadRead(thread: Thread | null): void {
  const user = useCurrentUser();
  const isScreenFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribeToForeground, () =>
    focusManager.isFocused(),
  );
  const isOnline = useIsOnline();
  const unreadNotifications = useUnreadNotifications() ?? [];
  const { mutate: markNotificationsRead } = useMarkReadMutation();
  const { mutate: markThreadRead } = useBackendMutation(
    (backend, readThread: Thread) => {
      const { ownSide } = getThreadSides(readThread, user.id);
      return backend.updateDocument('threads', readThread.id, {
        [`${ownSide}ReadAt`]: readThread.lastMessageAt,
        [`${ownSide}UnreadCount`]: 0,
      });
    },
    { invalidates: ['threads'], showsErrorToast: false },
  );

  // One attempt per message: a refused write reverts the thread, which must not cause a loop.
  const markRead = useEffectEvent(() => {
    if (!thread) return;
    const { ownSide } = getThreadSides(thread, user.id);
    const hasUnseenReply =
      thread.lastSenderId !== user.id && thread[`${ownSide}ReadAt`] < thread.lastMessageAt;
    if (hasUnseenReply || thread[`${ownSide}UnreadCount`] > 0) markThreadRead(thread);
  });
  const markOwnNotificationsRead = useEffectEvent(() => {
    const notifications = unreadNotifications.filter(
      ({ payload }) =>
        payload.kind === 'message' &&
        payload.adId === thread?.adId &&
        payload.buyerId === thread.buyerId,
    );
    if (notifications.length > 0) markNotificationsRead(notifications);
  });

  const visibleMessageTime = isScreenFocused && isInForeground && isOnline && thread?.lastMessageAt;
  const notificationIds = unreadNotifications.map(({ id }) => id).join();
  useEffect(() => {
    if (visibleMessageTime) markRead();
  }, [visibleMessageTime]);
  useEffect(() => {
    if (visibleMessageTime) markOwnNotificationsRead();
  }, [visibleMessageTime, notificationIds]);
}
