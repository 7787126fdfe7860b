import { HOUR_MS, snapAdPosition } from '@super-delivery/domain';
import { uniq } from 'es-toolkit';

import { changeAd, requireNotRemoved, requireOwnAd } from './changeAd';
import { deriveDocumentId } from '../core/hashing';
import { defineOperation } from '../core/operation';
import { checkQuota, type Quota } from '../core/quota';

export const AD_QUOTA: Quota = { name: 'ads', limit: 60, windowMs: HOUR_MS };

export const saveAd = defineOperation('saveAd', 'customer', async (context, input, user) => {
  const { requestId, adId: existingAdId, area, photos, ...fields } = input;
  const adId = existingAdId ?? deriveDocumentId(user.id, requestId);
  const content = {
    ...fields,
    ...snapAdPosition(area),
    areaText: area.areaText,
    photos: uniq(photos),
  };

  await changeAd(context, adId, async (storedAd, transaction) => {
    // A repeated creation is an update: the draft can change after a lost response.
    if (storedAd || existingAdId) {
      return { ad: { ...requireNotRemoved(requireOwnAd(storedAd, user.id)), ...content } };
    }
    return {
      ad: {
        ...content,
        id: adId,
        ownerId: user.id,
        state: 'active',
        soldAt: null,
        removedBy: null,
        createdAt: context.clock.now(),
      },
      addWrites: await checkQuota(context, transaction, AD_QUOTA, user.id),
    };
  });
  return { adId };
});
