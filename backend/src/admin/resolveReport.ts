import { addAuditEntry } from './audit';
import { getCollection, requireData } from '../core/collections';
import { defineOperation } from '../core/operation';

export const resolveReport = defineOperation(
  'resolveReport',
  'admin',
  async (context, { reportId }, admin) => {
    const reference = getCollection(context, 'reports').doc(reportId);
    await context.firestore.runTransaction(async (transaction) => {
      const report = requireData(await transaction.get(reference));
      if (report.isResolved) return;
      transaction.update(reference, { isResolved: true });
      addAuditEntry(context, transaction, {
        action: 'report_resolved',
        adminId: admin.id,
        targetId: reportId,
        subjectUserId: report.userId,
      });
    });
    return {};
  },
);
