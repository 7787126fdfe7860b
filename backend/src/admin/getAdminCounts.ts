import { defineOperation } from '../core/operation';

export const getAdminCounts = defineOperation('getAdminCounts', 'admin', async ({ firestore }) => {
  async function countDocuments(collectionName: string, field: string, value: unknown) {
    const query = firestore.collection(collectionName).where(field, '==', value);
    return (await query.count().get()).data().count;
  }

  const [pendingDriverCount, pendingStoreCount, openReportCount, activeOrderCount] =
    await Promise.all([
      countDocuments('driverStates', 'approvalStatus', 'pending'),
      countDocuments('stores', 'approvalStatus', 'pending'),
      countDocuments('reports', 'isResolved', false),
      countDocuments('orders', 'isActive', true),
    ]);
  return { pendingDriverCount, pendingStoreCount, openReportCount, activeOrderCount };
});
