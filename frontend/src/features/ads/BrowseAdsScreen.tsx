import {
  countCodePoints,
  MAX_AD_TITLE_LENGTH,
  MIN_SEARCH_LENGTH,
  MINUTE_MS,
  NO_AD_FILTERS,
  type AdCategory,
  type AdFilters,
  type AdPriceRange,
} from '@super-delivery/domain';
import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';

import { AdCard, AdGridSkeleton, GRID_CELL_PADDING } from './AdCard';
import { AdFilterChips } from './AdFilterChips';
import { AdFilterSheet } from './AdFilterSheet';
import { useSearchArea } from './useSearchArea';
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  QueryList,
  Row,
  Screen,
  ScreenHeader,
  SearchField,
} from '../../components';
import { useOperationPages } from '../../services/pagedData';
import { useServerTime } from '../../services/serverClock';
import { spacing } from '../../theme';

const SEARCH_DEBOUNCE_MS = 250;

const openPostAd = () => router.push('/post-ad');

function AdGrid({ filters, onClearFilters }: { filters: AdFilters; onClearFilters: () => void }) {
  const { t } = useTranslation();
  const now = useServerTime(MINUTE_MS);
  const query = useOperationPages('browseAds', filters);
  return (
    <QueryList
      query={query}
      numColumns={2}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <AdCard ad={item} now={now} />}
      ItemSeparatorComponent={null}
      contentContainerStyle={styles.grid}
      skeleton={<AdGridSkeleton />}
      emptyState={
        isEqual(filters, NO_AD_FILTERS) ? (
          <EmptyState
            illustration="priceTag"
            title={t('ads.browse.emptyTitle')}
            message={t('ads.browse.emptyMessage')}
            action={{ label: t('ads.postAd'), onPress: openPostAd }}
            testID="ads-empty"
          />
        ) : (
          <EmptyState
            illustration="search"
            title={t('ads.browse.noMatchTitle')}
            message={t('ads.browse.noMatchMessage')}
            action={{ label: t('ads.browse.clearFilters'), onPress: onClearFilters }}
            testID="ads-no-match"
          />
        )
      }
    />
  );
}

export function BrowseAdsScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<AdCategory | null>(null);
  const [priceRange, setPriceRange] = useState<AdPriceRange | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const searchArea = useSearchArea();
  const [debouncedText] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const query = countCodePoints(debouncedText) >= MIN_SEARCH_LENGTH ? debouncedText : '';
  const filters: AdFilters = { category, query, area: searchArea.filter, priceRange };
  const openSheet = () => setIsSheetVisible(true);

  function clearFilters() {
    setSearchText('');
    setCategory(null);
    setPriceRange(null);
    void searchArea.selectRadius(null);
  }

  const headerActions = (
    <>
      <IconButton
        icon="albums-outline"
        label={t('ads.myAds')}
        onPress={() => router.push('/my-ads')}
        testID="open-my-ads"
      />
      <Button isCompact icon="add" label={t('ads.post')} onPress={openPostAd} testID="post-ad" />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader isTabRoot title={t('common.tabs.ads')} actions={headerActions} />}
      testID="browse-ads"
    >
      <Column gap="sm" style={styles.controls}>
        <Row gap="sm">
          <Column fill>
            <SearchField
              placeholder={t('ads.browse.search')}
              value={searchText}
              maxLength={MAX_AD_TITLE_LENGTH}
              onChangeText={setSearchText}
              testID="ad-search"
            />
          </Column>
          <IconButton
            icon="options-outline"
            label={t('ads.filters.title')}
            onPress={openSheet}
            testID="open-filters"
          />
        </Row>
        <AdFilterChips filters={filters} onCategoryChange={setCategory} onOpenFilters={openSheet} />
      </Column>
      {/* The key returns the grid to its first row when a filter changes. */}
      <AdGrid key={JSON.stringify(filters)} filters={filters} onClearFilters={clearFilters} />
      <AdFilterSheet
        isVisible={isSheetVisible}
        searchArea={searchArea}
        priceRange={priceRange}
        onPriceRangeChange={setPriceRange}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
  grid: { paddingHorizontal: spacing.screen - GRID_CELL_PADDING },
});
