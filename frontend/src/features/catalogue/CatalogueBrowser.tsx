import { MAX_NAME_LENGTH, type Section } from '@super-delivery/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { selectSection, useProductSearch } from './catalogueQueries';
import { ProductRow } from './ProductRow';
import { SectionProductList } from './SectionProductList';
import { Column, EmptyState, QueryList, SearchField, type CategoryArt } from '../../components';
import { spacing } from '../../theme';
import { SectionChips } from '../stores/SectionChips';

interface CatalogueBrowserProps {
  sections: Section[];
  selectedSection: Section;
  art: CategoryArt;
}

/** The products of one section, or the search results of the whole store. */
export function CatalogueBrowser({ sections, selectedSection, art }: CatalogueBrowserProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchResults = useProductSearch(searchText);
  return (
    <>
      <Column style={styles.search}>
        <SearchField
          placeholder={t('catalogue.search.placeholder')}
          value={searchText}
          onChangeText={setSearchText}
          maxLength={MAX_NAME_LENGTH}
          testID="catalogue-search"
        />
      </Column>
      {!searchResults && (
        <Column>
          <SectionChips
            sections={sections}
            selectedId={selectedSection.id}
            onSelect={selectSection}
          />
        </Column>
      )}
      {searchResults ? (
        <QueryList
          query={searchResults}
          keyExtractor={(product) => product.id}
          renderItem={({ item }) => <ProductRow product={item} art={art} />}
          contentContainerStyle={styles.results}
          emptyState={
            <EmptyState
              illustration="search"
              title={t('catalogue.search.emptyTitle')}
              message={t('catalogue.search.emptyMessage')}
              action={{ label: t('catalogue.search.clear'), onPress: () => setSearchText('') }}
              testID="catalogue-no-results"
            />
          }
        />
      ) : (
        <SectionProductList key={selectedSection.id} section={selectedSection} art={art} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
  results: { paddingTop: spacing.md },
});
