import { MINUTE_MS, toCents } from '@super-delivery/domain';
import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { DriverRow } from './DriverRow';
import { AcceptControls, MarkReadyButton } from './OrderActions';
import type { OrderSheetStep } from './OrderSheet';
import { OrderTicket } from './OrderTicket';
import { OrderTimer } from './OrderTimer';
import { AppText, Card, Column, IconButton, Price, Row, Touchable } from '../../../components';
import { formatTimeAgo } from '../../../i18n/format';
import type { ProjectedOrder } from '../../../services/actionQueue';
import { useServerTime } from '../../../services/serverClock';
import { colors, spacing } from '../../../theme';

interface OrderCardProps {
  order: ProjectedOrder;
  onOpenSheet: (step: OrderSheetStep) => void;
}

export function OrderCard({ order, onOpenSheet }: OrderCardProps) {
  const { t } = useTranslation();
  const now = useServerTime(MINUTE_MS / 4);
  const isNew = order.status === 'placed';
  return (
    <Card style={isNew && styles.newOrder} testID={`queue-order-${order.id}`}>
      <Column>
        <Row gap="md">
          <Column fill>
            <AppText role="heading" variant="heading">
              {order.displayNumber}
            </AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {order.customerName} · {formatTimeAgo(order.createdAt, now)}
            </AppText>
          </Column>
          <Price
            isStacked
            variant="amount"
            cents={toCents(order.subtotal)}
            khrRate={order.khrRate}
          />
        </Row>
        <Row gap="md" style={styles.statusRow}>
          <Column fill>
            <OrderTimer order={order} />
          </Column>
          <IconButton
            icon="ellipsis-horizontal"
            variant="plain"
            label={t('merchant.order.options', { number: order.displayNumber })}
            onPress={() => onOpenSheet('options')}
            testID="order-options"
          />
        </Row>
        <Divider />
      </Column>
      <OrderTicket order={order} />
      <Divider />
      {isNew ? (
        <AcceptControls orderId={order.id} onReject={() => onOpenSheet('reason')} />
      ) : (
        <DriverRow order={order} />
      )}
      {order.status === 'accepted' && <MarkReadyButton orderId={order.id} />}
    </Card>
  );
}

/** An order in preparation, as listed under the new orders. */
export function CompactOrderCard(props: { order: ProjectedOrder; onPress: () => void }) {
  const { order, onPress } = props;
  const { t } = useTranslation();
  return (
    <Card testID={`queue-order-${order.id}`}>
      <Row gap="md">
        <Touchable onPress={onPress} style={styles.summary}>
          <Row wrap align="baseline" style={styles.summaryTitle}>
            <AppText variant="heading">{order.displayNumber}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t('merchant.order.itemCount', { count: sumBy(order.items, (item) => item.qty) })}
            </AppText>
          </Row>
          <OrderTimer order={order} />
        </Touchable>
        <MarkReadyButton isCompact orderId={order.id} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  newOrder: { borderWidth: 2, borderColor: colors.highlight, padding: spacing.lg - 2 },
  statusRow: { marginRight: -spacing.sm, marginBottom: spacing.xs },
  summary: { flex: 1, gap: spacing.xs },
  summaryTitle: { columnGap: spacing.sm },
});
