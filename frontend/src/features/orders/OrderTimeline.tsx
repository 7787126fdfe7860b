import type { Order } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { joinTextParts } from './orderText';
import { getTimelineSteps } from './timelineSteps';
import { AppText, Column, Icon, Row } from '../../components';
import { formatMinutes, formatTime } from '../../i18n/format';

const STEP_STYLES = {
  done: { icon: 'checkmark-circle', iconColor: 'primary', variant: 'body' },
  current: { icon: 'radio-button-on', iconColor: 'primary', variant: 'bodyStrong' },
  upcoming: { icon: 'ellipse-outline', iconColor: 'outlineStrong', variant: 'body' },
  failed: { icon: 'close-circle', iconColor: 'error', variant: 'bodyStrong' },
} as const;

export function OrderTimeline({ order }: { order: Order }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm" testID="order-timeline">
      {getTimelineSteps(order).map(({ status, state, time }) => (
        <Row key={status} gap="md">
          <Icon name={STEP_STYLES[state].icon} color={STEP_STYLES[state].iconColor} />
          <Column fill>
            <AppText
              variant={STEP_STYLES[state].variant}
              color={state === 'upcoming' ? 'textSecondary' : 'textPrimary'}
            >
              {joinTextParts([
                t(`common.orderStatuses.${status}`),
                status === 'accepted' &&
                  order.prepMinutes !== null &&
                  formatMinutes(order.prepMinutes),
              ])}
            </AppText>
          </Column>
          {time !== null && (
            <AppText variant="caption" color="textSecondary">
              {formatTime(time)}
            </AppText>
          )}
        </Row>
      ))}
    </Column>
  );
}
