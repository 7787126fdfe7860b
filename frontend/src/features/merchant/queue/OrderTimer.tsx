import {
  getPrepEndTime,
  getStatusTime,
  MERCHANT_TIMEOUT_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { formatCountdown } from './queueRules';
import { Tag } from '../../../components';
import { formatTimeAgo } from '../../../i18n/format';
import type { ProjectedOrder } from '../../../services/actionQueue';
import { useServerTime } from '../../../services/serverClock';

const URGENT_THRESHOLD_MS = 3 * MINUTE_MS;

/** The time to answer, the time to finish preparing, or the time since the order was ready. */
export function OrderTimer({ order }: { order: ProjectedOrder }) {
  const { t } = useTranslation();
  const now = useServerTime(SECOND_MS);

  if (order.isPending) {
    return <Tag tone="warning" icon="cloud-upload-outline" label={t('common.pendingAction')} />;
  }
  if (order.status === 'placed') {
    const remainingMs = order.createdAt + MERCHANT_TIMEOUT_MS - now;
    return (
      <Tag
        tone={remainingMs < URGENT_THRESHOLD_MS ? 'error' : 'success'}
        icon="timer-outline"
        label={t('merchant.timer.answerWithin', { countdown: formatCountdown(remainingMs) })}
      />
    );
  }
  if (order.status === 'ready') {
    const timeAgo = formatTimeAgo(getStatusTime(order, 'ready') ?? now, now);
    return <Tag tone="success" icon="checkmark" label={t('merchant.timer.ready', { timeAgo })} />;
  }
  const remainingMs = (getPrepEndTime(order) ?? now) - now;
  const count = Math.ceil(Math.abs(remainingMs) / MINUTE_MS);
  return remainingMs < 0 ? (
    <Tag tone="error" icon="alarm-outline" label={t('merchant.timer.late', { count })} />
  ) : (
    <Tag
      tone={remainingMs < URGENT_THRESHOLD_MS ? 'warning' : 'neutral'}
      icon="time-outline"
      label={t('merchant.timer.due', { count })}
    />
  );
}
