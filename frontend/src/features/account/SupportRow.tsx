import { formatPhoneNumber } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { callPhone } from '../../services/dialer';

export function SupportRow({ phone }: { phone: string }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="call-outline"
      title={t('account.callSupport')}
      subtitle={formatPhoneNumber(phone)}
      onPress={() => callPhone(phone)}
      testID="call-support"
    />
  );
}
