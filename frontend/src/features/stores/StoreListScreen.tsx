import { MINUTE_MS, storeCategorySchema, TOP_RATING_THRESHOLD } from '@super-delivery/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddressInvitation } from './AddressInvitation';
import { StoreCard, StoreCardSkeletons } from './StoreCard';
import { useBrowsePosition } from './useBrowsePosition';
import { useFavourites } from './useFavourites';
import {
  Chip,
  ChipRow,
  Column,
  EmptyState,
  QueryList,
  Screen,
  ScreenHeader,
  SearchButton,
} from '../../components';
import { useOperationPages } from '../../services/pagedData';
import { useServerTime } from '../../services/serverClock';
import { spacing } from '../../theme';
import { CartBar } from '../cart/CartBar';

const FILTERS = ['all', 'top_rated', 'favourites'] as const;

/** A `category` parameter that is not a store category, such as `all`, lists every category. */
export function StoreListScreen() {
  const { t } = useTranslation();
  const category = storeCategorySchema.safeParse(useLocalSearchParams().category).data ?? null;
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const { near, isLoading, needsAddress } = useBrowsePosition();
  const now = useServerTime(MINUTE_MS);
  const favourites = useFavourites();
  const query = useOperationPages('listStores', isLoading ? null : { near, category, filter });
  const rating = TOP_RATING_THRESHOLD;

  const emptyState = (
    <EmptyState
      illustration={({ all: 'store', top_rated: 'star', favourites: 'heart' } as const)[filter]}
      tint={category ?? 'food'}
      title={t(`stores.empty.${filter}.title`)}
      message={t(`stores.empty.${filter}.message`, { rating })}
      action={
        filter === 'all'
          ? { label: t('cart.problems.changeAddress'), onPress: () => router.push('/addresses') }
          : { label: t('stores.showAll'), onPress: () => setFilter('all') }
      }
      testID="stores-empty"
    />
  );

  return (
    <Screen
      testID="store-list-screen"
      header={
        <ScreenHeader
          title={category ? t(`common.storeCategories.${category}`) : t('stores.nearYou')}
        />
      }
    >
      <Column gap="sm" style={styles.controls}>
        <SearchButton
          label={t(`search.placeholders.${category ?? 'all'}`)}
          onPress={() => router.push(category ? `/search?category=${category}` : '/search')}
          testID="open-search"
        />
        <ChipRow>
          {FILTERS.map((name) => (
            <Chip
              key={name}
              label={t(`stores.filters.${name}`, { rating })}
              isSelected={name === filter}
              onPress={() => setFilter(name)}
              testID={`filter-${name}`}
            />
          ))}
        </ChipRow>
      </Column>
      <QueryList
        key={filter}
        query={query}
        keyExtractor={(store) => store.id}
        renderItem={({ item }) => (
          <StoreCard store={item} near={near} now={now} favourites={favourites} />
        )}
        ListHeaderComponent={needsAddress ? <AddressInvitation /> : null}
        ListHeaderComponentStyle={styles.invitation}
        skeleton={<StoreCardSkeletons cardCount={2} />}
        emptyState={emptyState}
      />
      <CartBar />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  invitation: { paddingBottom: spacing.md },
});
