import { isSuccessStatus, MINUTE_MS, toCents, type Order, type Role } from '@super-delivery/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { OrderStatusTag } from './OrderStatusTag';
import { formatItem, formatOrderTitle, joinTextParts } from './orderText';
import { AppText, Card, Column, getOrderArt, IllustrationTile, Price, Row } from '../../components';
import { formatDay, formatTime } from '../../i18n/format';
import { useServerTime } from '../../services/serverClock';
import { useCurrentUser } from '../../services/session';

/** The amount that each role pays or earns. */
const AMOUNT_FIELDS = { customer: 'total', driver: 'fee', merchant: 'subtotal' } as const;

export function OrderRow({ order, viewer }: { order: Order; viewer: Role }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const now = useServerTime(MINUTE_MS);
  const route = viewer === 'customer' ? 'track' : 'receipt';
  const isPayable = order.isActive || isSuccessStatus(order.status);
  return (
    <Card onPress={() => router.push(`/${route}/${order.id}`)} testID="order-row">
      <Row gap="md" align="flex-start">
        <IllustrationTile {...getOrderArt(order)} size={48} />
        <Column fill gap="xs">
          <Row gap="sm" align="flex-start">
            <Column fill>
              <AppText variant="title" numberOfLines={2}>
                {formatOrderTitle(order, user.id)}
              </AppText>
              <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                {order.items.map(formatItem).join(', ') ||
                  t('tracking.history.from', { place: order.pickup.text })}
              </AppText>
            </Column>
            {isPayable && (
              <Price
                isStacked
                cents={toCents(order[AMOUNT_FIELDS[viewer]])}
                khrRate={order.khrRate}
              />
            )}
          </Row>
          <Row gap="sm" wrap>
            <OrderStatusTag status={order.status} />
            <AppText variant="small" color="textSecondary">
              {joinTextParts([formatDay(order.createdAt, now), formatTime(order.createdAt)])}
            </AppText>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
