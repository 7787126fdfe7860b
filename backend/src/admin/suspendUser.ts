import { OperationError } from '@super-delivery/domain';

import { addAuditEntry } from './audit';
import { requireExistingUser } from './userSummaries';
import { removeAdsOfUser } from '../ads/moderation';
import { getCollection } from '../core/collections';
import { defineOperation } from '../core/operation';

export const suspendUser = defineOperation(
  'suspendUser',
  'admin',
  async (context, { userId, reason }, admin) => {
    const reference = getCollection(context, 'users').doc(userId);
    await context.firestore.runTransaction(async (transaction) => {
      const user = requireExistingUser(await transaction.get(reference));
      if (user.isAdmin || user.role !== 'customer') {
        throw new OperationError(
          'user_not_suspendable',
          `users/${userId} must be a customer without isAdmin`,
        );
      }
      if (user.isSuspended) return;
      transaction.update(reference, { isSuspended: true });
      addAuditEntry(context, transaction, {
        action: 'user_suspended',
        adminId: admin.id,
        targetId: userId,
        subjectUserId: userId,
        note: reason,
      });
    });
    await removeAdsOfUser(context, userId);
    return {};
  },
);
