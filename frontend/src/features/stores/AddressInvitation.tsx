import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';

export function AddressInvitation() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="success"
      icon="location"
      message={t('stores.centreNotice')}
      action={{ label: t('stores.setAddress'), onPress: () => router.push('/addresses') }}
      testID="address-invitation"
    />
  );
}
