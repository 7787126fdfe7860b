import {
  DAY_MS,
  getThreadId,
  isAdVisible,
  MAX_REPORTS_PER_DAY,
  OperationError,
} from '@super-delivery/domain';

import { getCollection, requireData } from '../core/collections';
import type { BackendContext } from '../core/context';
import { deriveDocumentId } from '../core/hashing';
import { defineOperation } from '../core/operation';
import { checkQuota, type Quota } from '../core/quota';
import { requireParty } from '../orders/parties';

const REPORT_QUOTA: Quota = { name: 'reports', limit: MAX_REPORTS_PER_DAY, windowMs: DAY_MS };

async function requireReportableOrder(context: BackendContext, orderId: string, userId: string) {
  const order = requireData(await getCollection(context, 'orders').doc(orderId).get());
  requireParty(order, userId, ['customer', 'merchant', 'driver', 'receiver']);
}

async function requireReportableAd(context: BackendContext, adId: string, userId: string) {
  const ad = requireData(await getCollection(context, 'ads').doc(adId).get());
  if (ad.ownerId === userId) {
    throw new OperationError('own_ad_not_reportable', `caller owns ads/${adId}`);
  }
  if (isAdVisible(ad, context.clock.now())) return;
  // A buyer can still report a seller who withdrew the ad after their conversation.
  const thread = await getCollection(context, 'threads').doc(getThreadId(adId, userId)).get();
  if (!thread.exists) throw new OperationError('not_found', `ads/${adId} is not visible`);
}

export const createReport = defineOperation(
  'createReport',
  'user',
  async (context, input, user) => {
    const { requestId, targetType, targetId, reason } = input;
    const requireReportable = targetType === 'order' ? requireReportableOrder : requireReportableAd;
    await requireReportable(context, targetId, user.id);

    const reference = getCollection(context, 'reports').doc(deriveDocumentId(user.id, requestId));
    await context.firestore.runTransaction(async (transaction) => {
      if ((await transaction.get(reference)).exists) return;
      const recordQuotaUse = await checkQuota(context, transaction, REPORT_QUOTA, user.id);
      recordQuotaUse();
      transaction.create(reference, {
        id: reference.id,
        targetType,
        targetId,
        userId: user.id,
        reason,
        isResolved: false,
        createdAt: context.clock.now(),
      });
    });
    return {};
  },
);
