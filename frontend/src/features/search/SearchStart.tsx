import { STORE_CATEGORIES } from '@super-delivery/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { clearRecentSearches, useRecentSearchStore } from './recentSearchStore';
import {
  CardGroup,
  Chip,
  Column,
  IllustrationTile,
  ListRow,
  Row,
  SectionHeader,
  useBottomPadding,
} from '../../components';
import { spacing } from '../../theme';

/** What Search shows before there is a query: recent searches and the categories. */
export function SearchStart({ onSelect }: { onSelect: (query: string) => void }) {
  const { t } = useTranslation();
  const queries = useRecentSearchStore((state) => state.queries);
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {queries.length > 0 && (
        <Column gap="xs" testID="recent-searches">
          <SectionHeader
            title={t('search.recent')}
            action={{ label: t('common.clear'), onPress: clearRecentSearches }}
          />
          <Row wrap style={styles.chips}>
            {queries.map((query) => (
              <Chip key={query} icon="time-outline" label={query} onPress={() => onSelect(query)} />
            ))}
          </Row>
        </Column>
      )}
      <Column gap="md">
        <SectionHeader title={t('search.browse')} />
        <CardGroup>
          {STORE_CATEGORIES.map((category) => (
            <ListRow
              key={category}
              leading={<IllustrationTile name={category} tint={category} size={44} />}
              title={t(`common.storeCategories.${category}`)}
              subtitle={t(`search.categoryHints.${category}`)}
              onPress={() => router.replace(`/stores/${category}`)}
            />
          ))}
        </CardGroup>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.screen, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  chips: { columnGap: spacing.sm },
});
