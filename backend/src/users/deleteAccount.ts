import { OperationError } from '@super-delivery/domain';
import * as logger from 'firebase-functions/logger';

import { closeAccount } from './closeAccount';
import { getPendingErasures } from './pendingErasures';
import { getSuspendedPhoneReference } from './suspendedPhones';
import { getCollection } from '../core/collections';
import { defineOperation } from '../core/operation';
import { hasActiveOrder } from '../orders/erasure';

export const deleteAccount = defineOperation(
  'deleteAccount',
  'any_account',
  async (context, _input, user) => {
    if (await hasActiveOrder(context, user.id)) {
      throw new OperationError('deletion_blocked_by_order', `users/${user.id} has an active order`);
    }

    const now = context.clock.now();
    const batch = context.firestore.batch();
    batch.update(getCollection(context, 'users').doc(user.id), { deletionRequestedAt: now });
    batch.set(getPendingErasures(context).doc(user.id), { createdAt: now });
    if (user.isSuspended) {
      batch.set(getSuspendedPhoneReference(context, user.phone), { createdAt: now });
    }
    await batch.commit();

    // The caller can no longer retry, so a failure from here on is left to the task or daily job.
    const logFailure = (error: unknown) =>
      logger.error('account_closure_incomplete', { userId: user.id }, error);
    await closeAccount(context, user).catch(logFailure);
    await context.taskScheduler
      .schedule({ name: 'eraseAccount', documentId: user.id }, now)
      .catch(logFailure);
    return {};
  },
);
