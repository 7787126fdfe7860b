import type { Store } from '@super-delivery/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
  EmptyState,
  QueryPlaceholder,
  ScreenHeader,
  ScrollScreen,
  Skeleton,
  SkeletonRows,
} from '../../components';
import { useLiveDocument } from '../../services/liveData';
import { radius } from '../../theme';
import { isStoreHidden } from '../cart/useCheckout';

const SKELETON = (
  <Column gap="lg">
    <Skeleton height={150} radius={radius.card} />
    <Skeleton width="60%" height={30} />
    <Skeleton height={64} radius={radius.card} />
    <SkeletonRows rowCount={3} />
  </Column>
);

/** Loads the store in the route's `id` parameter, and shows why when there is none. */
export function StoreGate({ children }: { children: (store: Store) => ReactNode }) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLiveDocument('stores', id);
  if (query.data) return children(query.data);
  return (
    <ScrollScreen header={<ScreenHeader title={t('stores.store')} />}>
      {isStoreHidden(query) ? (
        <EmptyState
          illustration="store"
          title={t('stores.hiddenTitle')}
          message={t('stores.hiddenMessage')}
          action={{
            label: t('cart.checkout.browseStores'),
            onPress: () => router.replace('/stores/all'),
          }}
          testID="store-hidden"
        />
      ) : (
        <QueryPlaceholder query={query} skeleton={SKELETON} />
      )}
    </ScrollScreen>
  );
}
