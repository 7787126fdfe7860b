import { formatUsd, isSuccessStatus, toCents, type Order, type Role } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { AppText, Card, Column, Price, Row } from '../../components';

export type OrderViewer = Role | 'admin';

function AmountRow({ label, usd }: { label: string; usd: number }) {
  return (
    <Row gap="md">
      <Column fill>
        <AppText color="textSecondary">{label}</AppText>
      </Column>
      <AppText>{formatUsd(toCents(usd))}</AppText>
    </Row>
  );
}

export function OrderTotals({ order, viewer }: { order: Order; viewer: OrderViewer }) {
  const { t } = useTranslation();
  const isPaid = isSuccessStatus(order.status);
  const paymentState = order.isActive ? 'due' : isPaid ? 'paid' : 'void';
  return (
    <Card>
      {order.type === 'delivery' && (
        <AmountRow label={t('tracking.details.subtotal')} usd={order.subtotal} />
      )}
      <AmountRow label={t(`tracking.details.fees.${order.type}`)} usd={order.fee} />
      <Divider />
      <Row gap="md">
        <Column fill>
          <AppText variant="subheading">{t('tracking.details.total')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {order.payer && paymentState !== 'void'
              ? t(`tracking.details.payers.${order.payer}`)
              : t(`tracking.details.payment.${paymentState}`)}
          </AppText>
        </Column>
        <Price isStacked variant="amount" cents={toCents(order.total)} khrRate={order.khrRate} />
      </Row>
      {isPaid && (viewer === 'driver' || viewer === 'merchant') && (
        <>
          <Divider />
          <Row gap="md">
            <Column fill>
              <AppText variant="bodyStrong" color="primary">
                {t('tracking.details.earned')}
              </AppText>
            </Column>
            <Price
              isStacked
              cents={toCents(viewer === 'driver' ? order.fee : order.subtotal)}
              khrRate={order.khrRate}
            />
          </Row>
        </>
      )}
    </Card>
  );
}
