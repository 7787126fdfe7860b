import { formatPhoneNumber, type OperationInput } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { IconButton } from '../../components';
import { useOperationMutation } from '../../services/operations';
import { showToast } from '../../services/toast';

/** Fetches the party's number when pressed, so that it is never cached on this phone. */
export function CallButton({ orderId, party }: OperationInput<'getOrderPhone'>) {
  const { t } = useTranslation();
  const getPhone = useOperationMutation('getOrderPhone', {
    onSuccess({ phone }) {
      Linking.openURL(`tel:${phone}`).catch(() =>
        showToast(t('tracking.call.noDialer', { phone: formatPhoneNumber(phone) })),
      );
    },
  });
  return (
    <IconButton
      icon="call"
      color="primary"
      label={t(`tracking.call.${party}`)}
      disabled={getPhone.isPending}
      onPress={() => getPhone.mutate({ orderId, party })}
      testID={`call-${party}`}
    />
  );
}
