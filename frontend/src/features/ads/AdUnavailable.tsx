import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';
import { useInvalidateQueries } from '../../services/operations';

export function AdUnavailable() {
  const { t } = useTranslation();
  const invalidateQueries = useInvalidateQueries();
  // The list that led here is out of date.
  useEffect(() => invalidateQueries(['browseAds']), [invalidateQueries]);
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
