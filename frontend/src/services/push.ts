import type { Notification } from '@super-delivery/domain';

export interface PushService {
  /** Starts delivering the signed-in user's new notifications. */
  register(): Promise<void>;
  /** Returns a function that removes `handler`. */
  onMessage(handler: (notification: Notification) => void): () => void;
  unregister(): Promise<void>;
}
