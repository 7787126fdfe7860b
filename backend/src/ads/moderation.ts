import { changeAd, markRemoved, requireAd } from './changeAd';
import { getCollection } from '../core/collections';
import type { BackendContext } from '../core/context';
import { readPages } from '../core/paging';
import { addNotification } from '../notifications/addNotification';

/** Removes the ad and notifies its owner. A repeated call changes nothing. */
export function removeAdAsAdmin(context: BackendContext, adId: string): Promise<void> {
  return changeAd(context, adId, (storedAd, transaction) => {
    const ad = requireAd(storedAd);
    return {
      ad: markRemoved(ad, 'admin'),
      addWrites() {
        if (ad.state === 'removed') return;
        addNotification(context, transaction, ad.ownerId, { kind: 'ad_removed', adId });
      },
    };
  });
}

/** Removes every ad of a suspended or deleted user, without notifications. */
export async function removeAdsOfUser(context: BackendContext, userId: string): Promise<void> {
  const query = getCollection(context, 'ads')
    .where('ownerId', '==', userId)
    .where('state', 'in', ['active', 'sold']);
  for await (const page of readPages(query)) {
    await Promise.all(
      page.map(({ id }) =>
        changeAd(context, id, (storedAd) => ({ ad: markRemoved(requireAd(storedAd), 'admin') })),
      ),
    );
  }
}
