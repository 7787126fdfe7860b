import { getStartOfDay, MINUTE_MS, type Store } from '@super-delivery/domain';

import { i18n } from '../../i18n';
import { formatTime } from '../../i18n/format';

export function formatMinuteOfDay(minuteOfDay: number, now: number): string {
  return formatTime(getStartOfDay(now) + minuteOfDay * MINUTE_MS);
}

/** A store that the merchant switched off has no known opening time. */
export function formatClosedLabel({ isOpen, openingHours }: Store, now: number): string {
  return isOpen && openingHours
    ? i18n.t('stores.opensAt', { time: formatMinuteOfDay(openingHours.opensAt, now) })
    : i18n.t('stores.closed');
}
