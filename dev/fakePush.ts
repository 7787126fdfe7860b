import type { Notification } from '@super-delivery/domain';
import type { PushService } from '@super-delivery/frontend/src/services/push';

export interface FakePush extends PushService {
  /** Calls the handlers in-process, if the app is registered. */
  deliver: (notification: Notification) => void;
}

export function createFakePush(): FakePush {
  const handlers = new Set<(notification: Notification) => void>();
  let isRegistered = false;
  function setRegistered(value: boolean) {
    isRegistered = value;
    return Promise.resolve();
  }
  return {
    register: () => setRegistered(true),
    unregister: () => setRegistered(false),
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    deliver(notification) {
      if (isRegistered) for (const handler of handlers) handler(notification);
    },
  };
}
