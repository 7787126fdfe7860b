import { estimateDeliveryMinutes, formatUsd } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import type { Checkout } from './useCheckout';
import { AppText, Card, Column, Price, Row } from '../../components';
import { formatDistance } from '../../i18n/format';

function AmountRow({ label, amount, testID }: { label: string; amount: string; testID: string }) {
  return (
    <Row gap="md" justify="space-between">
      <AppText color="textSecondary" style={{ flexShrink: 1 }}>
        {label}
      </AppText>
      <AppText testID={testID}>{amount}</AppText>
    </Row>
  );
}

export function CheckoutTotals(props: Checkout['quote'] & { needsAddress: boolean }) {
  const { subtotalCents, straightLineMeters, feeCents, totalCents, needsAddress } = props;
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="sm">
        <AmountRow
          label={t('cart.checkout.subtotal')}
          amount={formatUsd(subtotalCents)}
          testID="subtotal"
        />
        {straightLineMeters === null ? (
          <AmountRow
            label={t('cart.checkout.delivery')}
            amount={needsAddress ? t('cart.checkout.feeNeedsAddress') : '…'}
            testID="delivery-fee-unknown"
          />
        ) : (
          <AmountRow
            label={t('cart.checkout.deliveryWithDistance', {
              distance: formatDistance(straightLineMeters),
            })}
            amount={formatUsd(feeCents)}
            testID="delivery-fee"
          />
        )}
      </Column>
      <Divider />
      <Row gap="md">
        <Column fill>
          <AppText variant="subheading">{t('cart.checkout.total')}</AppText>
          {straightLineMeters !== null && (
            <AppText variant="small" color="textSecondary">
              {t('cart.checkout.arrival', estimateDeliveryMinutes(straightLineMeters))}
            </AppText>
          )}
        </Column>
        <Price isStacked variant="amount" cents={totalCents} testID="total" />
      </Row>
    </Card>
  );
}
