import type { Order, OrderItem } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, Icon, Row, type IconName } from '../../../components';
import { colors, radius, spacing } from '../../../theme';

function OrderLine({ item, isRemoved }: { item: OrderItem; isRemoved?: boolean }) {
  const { t } = useTranslation();
  const color = isRemoved ? 'textSecondary' : 'textPrimary';
  return (
    <Row gap="xs" align="baseline">
      <AppText variant="bodyStrong" color={color} style={styles.quantity}>
        {item.qty} ×
      </AppText>
      <Column fill gap="xs" align="flex-start">
        <AppText color={color} style={isRemoved && styles.removedName}>
          {item.name}
        </AppText>
        {item.note !== '' && !isRemoved && (
          <AppText variant="caption" color="warning" style={styles.itemNote}>
            {item.note}
          </AppText>
        )}
      </Column>
      {isRemoved && (
        <AppText variant="caption" color="error">
          {t('merchant.order.soldOut')}
        </AppText>
      )}
    </Row>
  );
}

function Instruction(props: { icon: IconName; label: string; text: string | null }) {
  if (!props.text) return null;
  return (
    <Row gap="md" style={styles.instruction}>
      <Icon name={props.icon} size={18} color="textSecondary" />
      <Column fill>
        <AppText variant="small" color="textSecondary">
          {props.label}
        </AppText>
        <AppText>{props.text}</AppText>
      </Column>
    </Row>
  );
}

/** Everything that the merchant needs to prepare an order. */
export function OrderTicket({ order }: { order: Order }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {order.items.map((item) => (
        <OrderLine key={item.lineId} item={item} />
      ))}
      {order.removedItems.map((item) => (
        <OrderLine key={item.lineId} item={item} isRemoved />
      ))}
      <Instruction icon="chatbox-outline" label={t('merchant.order.note')} text={order.note} />
      <Instruction
        icon="gift-outline"
        label={t('merchant.order.recipient')}
        text={order.receiverName}
      />
      <Instruction
        icon="mail-outline"
        label={t('merchant.order.cardMessage')}
        text={order.cardMessage}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  quantity: { minWidth: 28 },
  removedName: { textDecorationLine: 'line-through' },
  itemNote: {
    overflow: 'hidden',
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radius.small,
    backgroundColor: colors.warningContainer,
  },
  instruction: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
    backgroundColor: colors.surfaceMuted,
  },
});
