import type { adminOperations } from '@super-delivery/domain';

import { REQUEST_ID as requestId, type SampleTable } from './sample';

const access = 'admin';

export const adminSamples: SampleTable<typeof adminOperations> = {
  createReport: {
    access: 'user',
    getOwnerId: ({ shop }) => shop.customerId,
    buildInput: ({ shop }) => ({
      requestId,
      targetType: 'order',
      targetId: shop.order.id,
      reason: 'Late',
    }),
  },
  getAdminCounts: { access, buildInput: () => ({}) },
  listApplications: {
    access,
    buildInput: () => ({ subject: 'driver', status: 'pending', phone: null, cursor: null }),
  },
  reviewApplication: {
    access,
    buildInput: ({ shop }) => ({
      subject: 'store',
      id: shop.store.id,
      status: 'suspended',
      reason: 'Hygiene',
    }),
  },
  listReports: { access, buildInput: () => ({ isResolved: false, cursor: null }) },
  getReport: { access, buildInput: ({ ad: { reportId } }) => ({ reportId }) },
  resolveReport: { access, buildInput: ({ ad: { reportId } }) => ({ reportId }) },
  removeAdAsAdmin: { access, buildInput: ({ ad: { adId } }) => ({ adId }) },
  suspendUser: { access, buildInput: ({ ad }) => ({ userId: ad.ownerId, reason: 'Scam' }) },
  reinstateUser: { access, buildInput: ({ callers }) => ({ userId: callers.suspended }) },
  listSuspendedUsers: { access, buildInput: () => ({ cursor: null }) },
  listActiveOrders: { access, buildInput: () => ({ cursor: null }) },
  getOrderAsAdmin: { access, buildInput: ({ parcel: { orderId } }) => ({ orderId }) },
  cancelOrderAsAdmin: { access, buildInput: ({ parcel: { orderId } }) => ({ orderId }) },
  reassignOrder: {
    access,
    buildInput: ({ assignedRide: { orderId, driverId } }) => ({ orderId, driverId }),
  },
  saveSettings: { access, buildInput: () => ({ khrRate: 4100, supportPhone: '023 222 333' }) },
  listAuditEntries: { access, buildInput: () => ({ cursor: null }) },
};
