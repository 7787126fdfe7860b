import { cancelOrder } from './cancelOrder';
import { createReport } from './createReport';
import { getAdminCounts } from './getAdminCounts';
import { getOrder } from './getOrder';
import { getReport } from './getReport';
import { listActiveOrders } from './listActiveOrders';
import { listApplications } from './listApplications';
import { listAuditEntries } from './listAuditEntries';
import { listReports } from './listReports';
import { listSuspendedUsers } from './listSuspendedUsers';
import { reassignOrder } from './reassignOrder';
import { reinstateUser } from './reinstateUser';
import { removeAd } from './removeAd';
import { resolveReport } from './resolveReport';
import { reviewApplication } from './reviewApplication';
import { saveSettings } from './saveSettings';
import { suspendUser } from './suspendUser';
import type { Feature } from '../core/feature';

export const adminFeature: Feature = {
  operations: [
    createReport,
    getAdminCounts,
    listApplications,
    reviewApplication,
    listReports,
    getReport,
    resolveReport,
    removeAd,
    suspendUser,
    reinstateUser,
    listSuspendedUsers,
    listActiveOrders,
    getOrder,
    cancelOrder,
    reassignOrder,
    saveSettings,
    listAuditEntries,
  ],
};
