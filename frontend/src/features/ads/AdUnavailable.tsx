import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';

export function AdUnavailable() {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="priceTag"
      title={t('ads.detail.goneTitle')}
      message={t('ads.detail.goneMessage')}
      action={{ label: t('ads.detail.browse'), onPress: () => router.dismissTo('/ads') }}
      testID="ad-unavailable"
    />
  );
}
