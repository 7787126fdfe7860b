import { readPage } from './paging';
import { readReportTarget } from './reportTargets';
import { createUserSummaryReader } from './userSummaries';
import { getCollection } from '../core/collections';
import { defineOperation } from '../core/operation';

export const listReports = defineOperation(
  'listReports',
  'admin',
  async (context, { isResolved, cursor }) => {
    const query = getCollection(context, 'reports').where('isResolved', '==', isResolved);
    const page = await readPage(query, isResolved ? 'desc' : 'asc', cursor);
    const readUserSummary = createUserSummaryReader(context);
    const items = await Promise.all(
      page.items.map(async (report) => {
        const [reporter, { targetName }] = await Promise.all([
          readUserSummary(report.userId),
          readReportTarget(context, report),
        ]);
        return { ...report, reporter, targetName };
      }),
    );
    return { ...page, items };
  },
);
