import { isAdVisible, OperationError, summarizeAd } from '@super-delivery/domain';

import { getCollection, requireData } from '../core/collections';
import { defineOperation } from '../core/operation';

const MAX_OTHER_AD_COUNT = 10;

export const getAdSeller = defineOperation('getAdSeller', 'customer', async (context, { adId }) => {
  const ads = getCollection(context, 'ads');
  const ad = requireData(await ads.doc(adId).get());
  if (!isAdVisible(ad, context.clock.now())) {
    throw new OperationError('not_found', `ads/${adId} is hidden`);
  }
  const [owner, activeAds] = await Promise.all([
    getCollection(context, 'users').doc(ad.ownerId).get().then(requireData),
    ads
      .where('ownerId', '==', ad.ownerId)
      .where('state', '==', 'active')
      .orderBy('createdAt', 'desc')
      .limit(MAX_OTHER_AD_COUNT + 1)
      .get(),
  ]);
  const otherAds = activeAds.docs
    .filter(({ id }) => id !== adId)
    .slice(0, MAX_OTHER_AD_COUNT)
    .map((document) => summarizeAd(document.data()));
  return { name: owner.name, joinedAt: owner.createdAt, otherAds };
});
