import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';

export function NoResults({ query, onClear }: { query: string | null; onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="search"
      tint="shop"
      title={t('search.noResultsTitle')}
      message={t('search.noResultsMessage', { query })}
      action={{ label: t('search.clear'), onPress: onClear }}
      testID="search-empty"
    />
  );
}
