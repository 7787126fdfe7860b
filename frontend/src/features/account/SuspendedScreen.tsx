import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SessionRows } from './SessionRows';
import { SupportRow } from './SupportRow';
import { CardGroup, EmptyState, ListRow, ScrollScreen } from '../../components';
import { useSettings } from '../../services/settings';

export function SuspendedScreen() {
  const { t } = useTranslation();
  const { supportPhone } = useSettings();
  return (
    <ScrollScreen testID="suspended-screen">
      <EmptyState
        illustration="lock"
        tint="express"
        title={t('account.suspended.title')}
        message={t('account.suspended.message')}
      />
      <CardGroup>
        {supportPhone && <SupportRow phone={supportPhone} />}
        <ListRow
          icon="document-text-outline"
          title={t('legal.terms.title')}
          onPress={() => router.push('/legal/terms')}
        />
      </CardGroup>
      <SessionRows />
    </ScrollScreen>
  );
}
