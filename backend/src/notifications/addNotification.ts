import { DAY_MS, type Notification, type NotificationPayload } from '@super-delivery/domain';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import type { BackendContext } from '../core/context';

const NOTIFICATION_RETENTION_MS = 30 * DAY_MS;

/** Adds a notification to `transaction`, so that it exists only if its cause is committed. */
export function addNotification(
  context: BackendContext,
  transaction: Transaction,
  userId: string,
  payload: NotificationPayload,
): void {
  const createdAt = context.clock.now();
  const notification: Omit<Notification, 'id'> = { userId, payload, isRead: false, createdAt };
  transaction.create(context.firestore.collection('notifications').doc(), {
    ...notification,
    deleteAt: Timestamp.fromMillis(createdAt + NOTIFICATION_RETENTION_MS),
  });
}
