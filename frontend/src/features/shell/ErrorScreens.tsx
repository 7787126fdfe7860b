import { router, type ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ScrollScreen } from '../../components';

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <EmptyState
        illustration="tools"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      />
      <Button variant="text" label={t('common.goHome')} onPress={() => router.replace('/')} />
    </ScrollScreen>
  );
}

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <EmptyState
        illustration="compass"
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
        action={{ label: t('common.goHome'), onPress: () => router.replace('/') }}
      />
    </ScrollScreen>
  );
}
