import {
  APPROVAL_TRANSITIONS,
  OperationError,
  type ApplicationSubject,
} from '@super-delivery/domain';

import { addAuditEntry } from './audit';
import { requireExistingUser } from './userSummaries';
import { getCollection, requireData } from '../core/collections';
import type { BackendContext } from '../core/context';
import { defineOperation } from '../core/operation';
import { takeDriverOffline } from '../dispatch/availability';
import { addNotification } from '../notifications/addNotification';
import { setStoreApproval } from '../stores/storeStatus';

async function readApprovalStatus(
  context: BackendContext,
  subject: ApplicationSubject,
  id: string,
) {
  const application =
    subject === 'driver'
      ? requireData(await getCollection(context, 'driverStates').doc(id).get())
      : requireData(await getCollection(context, 'stores').doc(id).get());
  return application.approvalStatus;
}

export const reviewApplication = defineOperation(
  'reviewApplication',
  'admin',
  async (context, { subject, id, status, reason }, admin) => {
    requireExistingUser(await getCollection(context, 'users').doc(id).get());
    const currentStatus = await readApprovalStatus(context, subject, id);
    if (currentStatus === status) return {};
    if (!APPROVAL_TRANSITIONS[currentStatus].includes(status)) {
      throw new OperationError(
        'approval_status_changed',
        `approvalStatus cannot change from ${currentStatus} to ${status}`,
      );
    }

    const approvalReason = status === 'approved' ? null : reason;
    if (subject === 'store') await setStoreApproval(context, id, status, approvalReason);
    await context.firestore.runTransaction((transaction) => {
      if (subject === 'driver') {
        const reference = getCollection(context, 'driverStates').doc(id);
        transaction.update(reference, { approvalStatus: status, approvalReason });
      }
      addNotification(context, transaction, id, { kind: 'approval', status });
      addAuditEntry(context, transaction, {
        action: `${subject}_${status}`,
        adminId: admin.id,
        targetId: id,
        subjectUserId: id,
        note: approvalReason ?? '',
      });
      return Promise.resolve();
    });
    if (subject === 'driver' && status === 'suspended') await takeDriverOffline(context, id);
    return {};
  },
);
