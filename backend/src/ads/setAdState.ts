import { isAdVisible, type Ad, type AdState } from '@super-delivery/domain';

import { changeAd, markRemoved, requireNotRemoved, requireOwnAd } from './changeAd';
import { defineOperation } from '../core/operation';

function applyState(ad: Ad, state: AdState, now: number): Ad {
  if (state === 'removed') return markRemoved(ad, 'owner');
  requireNotRemoved(ad);
  if (state === 'sold') return { ...ad, state, soldAt: ad.soldAt ?? now };
  // Only a hidden ad returns as the newest, so that toggling the state cannot promote an ad.
  return { ...ad, state, soldAt: null, createdAt: isAdVisible(ad, now) ? ad.createdAt : now };
}

export const setAdState = defineOperation(
  'setAdState',
  'customer',
  async (context, { adId, state }, user) => {
    await changeAd(context, adId, (storedAd) => ({
      ad: applyState(requireOwnAd(storedAd, user.id), state, context.clock.now()),
    }));
    return {};
  },
);
