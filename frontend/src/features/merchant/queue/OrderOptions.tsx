import { formatUsd, calculateSubtotalCents, type OrderItem } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { AppText, Avatar, Button, Column, ListRow, Notice } from '../../../components';
import type { ProjectedOrder } from '../../../services/actionQueue';
import { requestConfirmation } from '../../../services/confirmation';
import { useIsOnline } from '../../../services/connectivity';
import { useBackendMutation } from '../../../services/operations';
import { showToast } from '../../../services/toast';
import { CallButton } from '../../orders/CallButton';
import { formatItem, joinTextParts } from '../../orders/orderText';

function SoldOutLines({ order }: { order: ProjectedOrder }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const markUnavailable = useBackendMutation(
    (backend, productId: string) =>
      backend.updateDocument('products', productId, { available: false }),
    { invalidates: ['products', 'searchStoreProducts'] },
  );
  const removal = useBackendMutation(
    (backend, { lineId }: OrderItem) =>
      backend.callOperation('removeOrderItem', { orderId: order.id, lineId }),
    {
      onSuccess: (_output, { name, productId }) =>
        showToast(t('merchant.soldOut.removed', { name }), {
          label: t('merchant.soldOut.markProduct'),
          onPress: () => markUnavailable.mutate(productId),
        }),
    },
  );

  async function removeLine(item: OrderItem) {
    const isConfirmed = await requestConfirmation({
      title: t('merchant.soldOut.confirmTitle', { name: item.name }),
      message: t('merchant.soldOut.confirmMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(item);
  }

  if (order.items.length === 1) {
    return (
      <Notice tone="neutral" icon="information-circle" message={t('merchant.soldOut.lastLine')} />
    );
  }
  return (
    <Column>
      <AppText variant="title">{t('merchant.soldOut.title')}</AppText>
      <AppText variant="caption" color={isOnline ? 'textSecondary' : 'warning'}>
        {t(isOnline ? 'merchant.soldOut.message' : 'common.offlineAction')}
      </AppText>
      {order.items.map((item) => (
        <ListRow
          key={item.lineId}
          title={formatItem(item)}
          subtitle={joinTextParts([formatUsd(calculateSubtotalCents([item])), item.note])}
          trailing={
            <Button
              isCompact
              variant="outline"
              label={t('common.remove')}
              aria-label={t('merchant.soldOut.removeLabel', { name: item.name })}
              disabled={!isOnline}
              isLoading={removal.isPending && removal.variables.lineId === item.lineId}
              onPress={() => void removeLine(item)}
              testID="remove-line"
            />
          }
        />
      ))}
    </Column>
  );
}

export function OrderOptions({ order }: { order: ProjectedOrder }) {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <ListRow
        title={order.customerName}
        subtitle={t('common.roles.customer')}
        leading={<Avatar name={order.customerName} />}
        trailing={<CallButton orderId={order.id} party="customer" />}
      />
      <Divider />
      <SoldOutLines order={order} />
    </Column>
  );
}
