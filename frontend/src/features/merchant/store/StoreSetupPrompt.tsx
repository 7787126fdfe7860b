import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';

export function StoreSetupPrompt() {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="store"
      tint="ride"
      title={t('merchant.setup.title')}
      message={t('merchant.setup.message')}
      action={{ label: t('merchant.setup.action'), onPress: () => router.push('/merchant/store') }}
      testID="store-setup"
    />
  );
}
