import { DELIVERY_CODE_LENGTH } from '@super-delivery/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, CodeField, Sheet, SubmitButton } from '../../components';
import { formatError } from '../../i18n/format';
import { isNetworkError } from '../../services/connectivity';
import { playSuccessHaptic, playWarningHaptic } from '../../services/haptics';
import { createRequestId, useOperationMutation } from '../../services/operations';

/** A request ID belongs to one typed code, so a repeat after a lost response costs no attempt. */
function createAttempt(code: string) {
  return { code, requestId: createRequestId() };
}

function DeliveryCodeForm({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const [attempt, setAttempt] = useState(() => createAttempt(''));
  const deliverParcel = useOperationMutation('deliverParcel', {
    showsErrorToast: false,
    onSuccess: playSuccessHaptic,
    onError(error) {
      playWarningHaptic();
      if (!isNetworkError(error)) setAttempt(createAttempt(''));
    },
  });
  const { error } = deliverParcel;
  return (
    <>
      <AppText color="textSecondary">
        {t('driver.code.instruction', { count: DELIVERY_CODE_LENGTH })}
      </AppText>
      <CodeField
        label={t('tracking.code.title')}
        digitCount={DELIVERY_CODE_LENGTH}
        value={attempt.code}
        onChangeText={(code) => {
          deliverParcel.reset();
          setAttempt(createAttempt(code));
        }}
        error={error ? formatError(error) : undefined}
        testID="delivery-code-input"
      />
      <SubmitButton
        label={t('driver.code.confirm')}
        disabledReason={
          attempt.code.length < DELIVERY_CODE_LENGTH
            ? t('errors.code_format', { limit: DELIVERY_CODE_LENGTH })
            : null
        }
        isLoading={deliverParcel.isPending || deliverParcel.isSuccess}
        onPress={() => deliverParcel.mutate({ orderId, ...attempt })}
        testID="confirm-delivery-code"
      />
    </>
  );
}

interface DeliveryCodeSheetProps {
  orderId: string;
  isVisible: boolean;
  onClose: () => void;
}

export function DeliveryCodeSheet({ orderId, ...props }: DeliveryCodeSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('tracking.code.title')} testID="delivery-code-sheet" {...props}>
      <DeliveryCodeForm orderId={orderId} />
    </Sheet>
  );
}
