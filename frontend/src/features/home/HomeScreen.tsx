import { getStartOfDay, HOUR_MS, MINUTE_MS } from '@super-delivery/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CartCard } from './CartCard';
import { NearbyStores } from './NearbyStores';
import { OrderHistoryCard } from './OrderHistoryCard';
import { ServiceTiles } from './ServiceTiles';
import { Column, IconButton, ScreenHeader, ScrollScreen, SearchButton } from '../../components';
import { useOperationPages } from '../../services/pagedData';
import { useServerTime } from '../../services/serverClock';
import { useCurrentUser } from '../../services/session';
import { spacing } from '../../theme';
import { AddressChip } from '../addresses/AddressChip';
import { NotificationButton } from '../notifications/NotificationButton';
import { ActiveOrderBanner } from '../orders/ActiveOrderBanner';
import { useActiveOrders } from '../orders/useActiveOrders';
import { useBrowsePosition } from '../stores/useBrowsePosition';

function getDayPart(time: number): 'morning' | 'afternoon' | 'evening' {
  const hour = (time - getStartOfDay(time)) / HOUR_MS;
  if (hour < 4 || hour >= 17) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

function HomeHeader() {
  const { t } = useTranslation();
  const { name } = useCurrentUser();
  const now = useServerTime(MINUTE_MS);
  return (
    <ScreenHeader
      isTabRoot
      caption={t(`home.greetings.${getDayPart(now)}`)}
      title={name.split(' ')[0] ?? name}
      actions={
        <>
          <IconButton
            icon="heart-outline"
            label={t('stores.favourites.title')}
            onPress={() => router.push('/favourites')}
            testID="open-favourites"
          />
          <NotificationButton />
        </>
      }
    />
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const { data: activeOrders } = useActiveOrders();
  const { near, isLoading, needsAddress } = useBrowsePosition();
  const storesQuery = useOperationPages(
    'listStores',
    isLoading ? null : { near, category: null, filter: 'all' },
  );
  return (
    <ScrollScreen header={<HomeHeader />} onRefresh={storesQuery.refetch} testID="home-screen">
      <Column gap="sm" style={{ marginTop: -spacing.sm }}>
        <AddressChip />
        <SearchButton
          label={t('search.placeholders.all')}
          onPress={() => router.push('/search')}
          testID="home-search"
        />
      </Column>
      <ServiceTiles />
      {activeOrders?.map((order) => (
        <ActiveOrderBanner key={order.id} order={order} />
      ))}
      <CartCard />
      <OrderHistoryCard />
      <NearbyStores query={storesQuery} near={near} needsAddress={needsAddress} />
    </ScrollScreen>
  );
}
