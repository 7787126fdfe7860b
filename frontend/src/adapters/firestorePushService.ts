import type { Notification } from '@super-delivery/domain';

import type { BackendClient, Unsubscribe } from '../services/backendClient';
import type { PushService } from '../services/push';
import { subscribeWithBackoff } from '../services/subscribeWithBackoff';

const LISTENER_LIMIT = 10;

/** Delivers `notifications` documents from a listener, so only while the app's process runs. */
export function createFirestorePushService(backend: BackendClient): PushService {
  const handlers = new Set<(notification: Notification) => void>();
  let stopListening: Unsubscribe | undefined;
  let stopWatchingUid: Unsubscribe | undefined;

  function listenToNotifications(uid: string): Unsubscribe {
    // Undefined until the first snapshot, whose notifications predate the registration.
    let knownIds: Set<string> | undefined;
    return subscribeWithBackoff<Notification[]>(
      (observer) =>
        backend.subscribeToQuery(
          'notifications',
          { where: [['userId', '==', uid]], orderBy: ['createdAt', 'desc'], limit: LISTENER_LIMIT },
          observer,
        ),
      {
        onData(notifications) {
          const arrivals = notifications.filter(
            ({ id, isRead }) => knownIds?.has(id) === false && !isRead,
          );
          knownIds = new Set(notifications.map(({ id }) => id));
          for (const notification of arrivals.reverse()) {
            for (const handler of handlers) handler(notification);
          }
        },
        onError: (error) => console.warn('notifications listener failed', error.errorReason),
      },
    );
  }

  function unregister() {
    stopWatchingUid?.();
    stopListening?.();
    return Promise.resolve();
  }

  return {
    register() {
      void unregister();
      stopWatchingUid = backend.subscribeToUid((uid) => {
        stopListening?.();
        stopListening = uid ? listenToNotifications(uid) : undefined;
      });
      return Promise.resolve();
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    unregister,
  };
}
