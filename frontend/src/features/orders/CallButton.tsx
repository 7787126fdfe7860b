import type { OperationInput } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components';
import { callPhone } from '../../services/dialer';
import { useOperationMutation } from '../../services/operations';

/** Fetches the party's number when pressed, so that it is never cached on this phone. */
export function CallButton({ orderId, party }: OperationInput<'getOrderPhone'>) {
  const { t } = useTranslation();
  const getPhone = useOperationMutation('getOrderPhone', {
    onSuccess: ({ phone }) => callPhone(phone),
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
