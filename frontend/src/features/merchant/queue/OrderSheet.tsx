import { canPerformAction } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { OrderOptions } from './OrderOptions';
import { ReasonForm } from './ReasonForm';
import { Button, Sheet } from '../../../components';
import { enqueueOrderAction, type ProjectedOrder } from '../../../services/actionQueue';

export type OrderSheetStep = 'options' | 'reason';

interface OrderSheetProps {
  order: ProjectedOrder;
  step: OrderSheetStep;
  isVisible: boolean;
  onChangeStep: (step: OrderSheetStep) => void;
  onClose: () => void;
}

/** The secondary actions of an order: calling, removing a line, and rejecting or cancelling. */
export function OrderSheet({ order, step, isVisible, onChangeStep, onClose }: OrderSheetProps) {
  const { t } = useTranslation();
  const action = canPerformAction(order, 'merchant', 'reject') ? 'reject' : 'cancel';
  const actionLabel = t(`merchant.ending.${action}.label`);
  const titleKey =
    step === 'options' ? 'merchant.order.title' : (`merchant.ending.${action}.title` as const);
  return (
    <Sheet
      isVisible={isVisible}
      title={t(titleKey, { number: order.displayNumber })}
      onClose={onClose}
      testID="order-sheet"
    >
      {step === 'options' ? (
        <>
          <OrderOptions order={order} />
          <Button
            label={actionLabel}
            variant="dangerText"
            onPress={() => onChangeStep('reason')}
            testID="end-order"
          />
        </>
      ) : (
        <ReasonForm
          submitLabel={actionLabel}
          onSubmit={(values) => {
            enqueueOrderAction({ orderId: order.id, action, ...values });
            onClose();
          }}
        />
      )}
    </Sheet>
  );
}
