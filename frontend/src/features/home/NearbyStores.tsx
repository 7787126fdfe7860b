import { isStoreOpen, MINUTE_MS, type Coordinates, type Store } from '@super-delivery/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { HomeCard } from './HomeCard';
import { Column, QueryView, SectionHeader } from '../../components';
import type { QueryState } from '../../services/queryState';
import { useServerTime } from '../../services/serverClock';
import { spacing } from '../../theme';
import { AddressInvitation } from '../stores/AddressInvitation';
import { StoreCard, StoreCardSkeletons } from '../stores/StoreCard';
import { useFavourites } from '../stores/useFavourites';

const CARD_COUNT = 8;
const CARD_WIDTH = 272;

interface NearbyStoresProps {
  query: QueryState<Store[]>;
  near: Coordinates;
  needsAddress: boolean;
}

export function NearbyStores({ query, near, needsAddress }: NearbyStoresProps) {
  const { t } = useTranslation();
  const now = useServerTime(MINUTE_MS);
  const favourites = useFavourites();
  const openStores = query.data?.filter((store) => isStoreOpen(store, now)) ?? [];

  function renderStores(stores: Store[]) {
    if (stores.length === 0) {
      return (
        <HomeCard
          art={{ name: 'map', tint: 'ride' }}
          title={t('stores.empty.all.title')}
          subtitle={t('stores.empty.all.message')}
          onPress={() => router.push('/addresses')}
          testID="nearby-empty"
        />
      );
    }
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={CARD_WIDTH + spacing.md}
        decelerationRate="fast"
        style={styles.row}
        contentContainerStyle={styles.rowContent}
      >
        {(openStores.length > 0 ? openStores : stores).slice(0, CARD_COUNT).map((store) => (
          <StoreCard
            key={store.id}
            store={store}
            near={near}
            now={now}
            favourites={favourites}
            style={styles.card}
          />
        ))}
      </ScrollView>
    );
  }

  return (
    <Column gap="md">
      <SectionHeader
        overline={openStores.length > 0 ? t('home.openNow') : undefined}
        title={t('stores.nearYou')}
        action={{ label: t('common.seeAll'), onPress: () => router.push('/stores/all') }}
      />
      <QueryView query={query} skeleton={<StoreCardSkeletons cardCount={1} />}>
        {renderStores}
      </QueryView>
      {needsAddress && <AddressInvitation />}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The vertical padding is room for the cards' shadows, which a scroll view clips.
  row: { marginHorizontal: -spacing.screen, marginVertical: -spacing.md },
  rowContent: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  card: { width: CARD_WIDTH },
});
