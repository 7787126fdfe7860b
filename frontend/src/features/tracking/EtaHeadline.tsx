import {
  DRIVER_SEARCH_TIMEOUT_MS,
  MERCHANT_TIMEOUT_MS,
  MINUTE_MS,
  NO_SHOW_DELAY_MS,
  SECOND_MS,
  type Order,
} from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { estimateEta } from './eta';
import { useTrackedDriver } from './useTrackedDriver';
import { AppText, Column } from '../../components';
import { useServerTime } from '../../services/serverClock';
import { formatActivity } from '../orders/orderText';

const REFRESH_INTERVAL_MS = 15 * SECOND_MS;
const STATUS_TIMEOUTS_MS = {
  placed: MERCHANT_TIMEOUT_MS,
  requested: DRIVER_SEARCH_TIMEOUT_MS,
  arrived: NO_SHOW_DELAY_MS,
};

/** The ETA above the current activity or, without an ETA, the activity above its time limit. */
export function EtaHeadline({ order }: { order: Order }) {
  const { t } = useTranslation();
  const eta = estimateEta(order, useTrackedDriver(order), useServerTime(REFRESH_INTERVAL_MS));
  const { status } = order;

  function getLines(): [headline: string, detail?: string] {
    const activity = formatActivity(order);
    if (eta === 'late') return [t('tracking.eta.late'), activity];
    if (eta !== 'unknown') return [t('tracking.eta.minutes', { count: eta }), activity];
    if (status !== 'placed' && status !== 'requested' && status !== 'arrived') return [activity];
    const minutes = STATUS_TIMEOUTS_MS[status] / MINUTE_MS;
    return [activity, t(`tracking.hints.${status}`, { minutes })];
  }

  const [headline, detail] = getLines();
  return (
    <Column aria-live="polite">
      <AppText role="heading" variant="display" testID="tracking-headline">
        {headline}
      </AppText>
      {detail && (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      )}
    </Column>
  );
}
