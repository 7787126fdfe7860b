import { HOUR_MS, MINUTE_MS, toCents, type Order } from '@super-delivery/domain';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  Column,
  getOrderArt,
  IllustrationTile,
  Price,
  Row,
  Tag,
} from '../../components';
import { formatTimeAgo } from '../../i18n/format';
import { useServerTime } from '../../services/serverClock';

/** An active order older than this is highlighted. */
const OVERDUE_AGE_MS = HOUR_MS;

export function AdminOrderCard({ order, onPress }: { order: Order; onPress?: () => void }) {
  const { t } = useTranslation();
  const now = useServerTime(MINUTE_MS);
  const isOverdue = order.isActive && now - order.createdAt > OVERDUE_AGE_MS;
  const names = compact([order.customerName, order.storeName, order.driver?.name]);
  return (
    <Card onPress={onPress} testID={`admin-order-${order.id}`}>
      <Row gap="md">
        <IllustrationTile {...getOrderArt(order)} size={48} />
        <Column fill>
          <AppText variant="title">
            {t(`common.orderTypes.${order.type}`)} · {order.displayNumber}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {names.join(' · ') || t('admin.deletedUser')}
          </AppText>
        </Column>
        <Price isStacked cents={toCents(order.total)} khrRate={order.khrRate} />
      </Row>
      <Row gap="sm" wrap>
        <Tag
          tone={order.isActive ? 'success' : 'neutral'}
          label={t(`common.orderStatuses.${order.status}`)}
        />
        <Tag
          icon="time-outline"
          tone={isOverdue ? 'error' : 'neutral'}
          label={formatTimeAgo(order.createdAt, now)}
        />
      </Row>
    </Card>
  );
}
