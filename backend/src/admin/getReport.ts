import { readReportTarget } from './reportTargets';
import { createUserSummaryReader } from './userSummaries';
import { getCollection, requireData } from '../core/collections';
import { defineOperation } from '../core/operation';

export const getReport = defineOperation('getReport', 'admin', async (context, { reportId }) => {
  const report = requireData(await getCollection(context, 'reports').doc(reportId).get());
  const readUserSummary = createUserSummaryReader(context);
  const [reporter, { order, ad, targetName }] = await Promise.all([
    readUserSummary(report.userId),
    readReportTarget(context, report),
  ]);
  const adOwner = ad && (await readUserSummary(ad.ownerId));
  return { report: { ...report, reporter, targetName }, order, ad, adOwner };
});
