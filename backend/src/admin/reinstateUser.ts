import { addAuditEntry } from './audit';
import { requireExistingUser } from './userSummaries';
import { getCollection } from '../core/collections';
import { defineOperation } from '../core/operation';
import { getSuspendedPhoneReference } from '../users/suspendedPhones';

export const reinstateUser = defineOperation(
  'reinstateUser',
  'admin',
  async (context, { userId }, admin) => {
    const reference = getCollection(context, 'users').doc(userId);
    await context.firestore.runTransaction(async (transaction) => {
      const user = requireExistingUser(await transaction.get(reference));
      if (!user.isSuspended) return;
      transaction.update(reference, { isSuspended: false });
      transaction.delete(getSuspendedPhoneReference(context, user.phone));
      addAuditEntry(context, transaction, {
        action: 'user_reinstated',
        adminId: admin.id,
        targetId: userId,
        subjectUserId: userId,
      });
    });
    return {};
  },
);
