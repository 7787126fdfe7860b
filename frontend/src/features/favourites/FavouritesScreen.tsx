import { MINUTE_MS } from '@super-delivery/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryList, Screen, ScreenHeader } from '../../components';
import { useIsOnline } from '../../services/connectivity';
import { useOperationQuery } from '../../services/operations';
import { useServerTime } from '../../services/serverClock';
import { showToast } from '../../services/toast';
import { StoreRow } from '../stores/StoreRow';
import { useBrowsePosition } from '../stores/useBrowsePosition';
import { useFavourites } from '../stores/useFavourites';

export function FavouritesScreen() {
  const { t } = useTranslation();
  const { near } = useBrowsePosition();
  const now = useServerTime(MINUTE_MS);
  const isOnline = useIsOnline();
  const { isLoaded, isFavourite, setFavourite } = useFavourites();
  const { data, error, refetch } = useOperationQuery('listFavouriteStores', {});
  // The listener reports a removal at once, before the list is refetched.
  const stores = data?.stores.filter((store) => !isLoaded || isFavourite(store.id));

  function removeFavourite(storeId: string) {
    setFavourite(storeId, false);
    if (!isOnline) return;
    showToast(t('stores.favourites.removed'), {
      label: t('stores.favourites.undo'),
      onPress: () => setFavourite(storeId, true),
    });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('stores.favourites.title')} />}
      testID="favourites-screen"
    >
      <QueryList
        query={{ data: stores, error, refetch }}
        keyExtractor={(store) => store.id}
        renderItem={({ item }) => (
          <StoreRow
            store={item}
            near={near}
            now={now}
            favourites={{ isFavourite: () => true, setFavourite: removeFavourite }}
            onPress={() => router.push(`/store/${item.id}`)}
          />
        )}
        emptyState={
          <EmptyState
            illustration="heart"
            tint="food"
            title={t('stores.favourites.emptyTitle')}
            message={t('stores.favourites.emptyMessage')}
            action={{
              label: t('cart.checkout.browseStores'),
              onPress: () => router.push('/stores/all'),
            }}
            testID="favourites-empty"
          />
        }
      />
    </Screen>
  );
}
