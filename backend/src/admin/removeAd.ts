import { writeAuditEntry } from './audit';
import { removeAdAsAdmin } from '../ads/moderation';
import { getCollection, requireData } from '../core/collections';
import { defineOperation } from '../core/operation';

export const removeAd = defineOperation(
  'removeAdAsAdmin',
  'admin',
  async (context, { adId }, admin) => {
    const ad = requireData(await getCollection(context, 'ads').doc(adId).get());
    if (ad.state === 'removed') return {};
    await removeAdAsAdmin(context, adId);
    await writeAuditEntry(context, {
      action: 'ad_removed',
      adminId: admin.id,
      targetId: adId,
      subjectUserId: ad.ownerId,
      note: ad.title,
    });
    return {};
  },
);
