import type { Order } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../../components';
import { enqueueOrderAction, useProjectedOrder } from '../../services/actionQueue';
import { requestConfirmation } from '../../services/confirmation';

export function CancelOrderButton({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { isPending } = useProjectedOrder(order, 'customer');
  const label = t(`tracking.cancel.${order.type}`);

  async function confirmCancellation() {
    const isConfirmed = await requestConfirmation({
      title: t('tracking.cancel.title'),
      message: t('tracking.cancel.message'),
      confirmLabel: label,
      cancelLabel: t('tracking.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) enqueueOrderAction({ orderId: order.id, action: 'cancel' });
  }

  return isPending ? (
    <Notice icon="time" message={t('tracking.cancel.pending')} testID="pending-action" />
  ) : (
    <Button variant="outline" label={label} onPress={confirmCancellation} testID="cancel-order" />
  );
}
