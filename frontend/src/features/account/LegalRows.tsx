import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CardGroup, ListRow } from '../../components';

const LEGAL_LINKS = [
  { page: 'terms', icon: 'document-text-outline' },
  { page: 'privacy', icon: 'lock-closed-outline' },
  { page: 'credits', icon: 'ribbon-outline' },
] as const;

export function LegalRows() {
  const { t } = useTranslation();
  return (
    <CardGroup>
      {LEGAL_LINKS.map(({ page, icon }) => (
        <ListRow
          key={page}
          icon={icon}
          title={t(`legal.${page}.title`)}
          onPress={() => router.push(`/legal/${page}`)}
          testID={`account-${page}`}
        />
      ))}
    </CardGroup>
  );
}
