import { isAdVisible, SOLD_AD_WINDOW_MS, type Ad } from '@super-delivery/domain';

import { i18n } from '../../i18n';
import { formatDate } from '../../i18n/format';

/** Tells the owner who can still see a sold or removed ad. Returns null for an active ad. */
export function describeOwnAdState(ad: Ad, now: number): string | null {
  if (ad.removedBy) return i18n.t(`ads.owner.removedBy.${ad.removedBy}`);
  if (ad.soldAt === null) return null;
  return isAdVisible(ad, now)
    ? i18n.t('ads.owner.soldVisible', { date: formatDate(ad.soldAt + SOLD_AD_WINDOW_MS) })
    : i18n.t('ads.owner.soldHidden');
}
