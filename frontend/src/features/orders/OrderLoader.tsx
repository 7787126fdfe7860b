import { idSchema, OperationError, type Order } from '@super-delivery/domain';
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

interface OrderLoaderProps {
  /** The header's title until the order loads. */
  title: string;
  children: (order: Order) => ReactNode;
}

/** Listens to the order of the route's `id` and is the whole screen until it loads. */
export function OrderLoader({ title, children }: OrderLoaderProps) {
  const { t } = useTranslation();
  const orderId = idSchema.safeParse(useLocalSearchParams().id).data ?? null;
  const query = useLiveDocument('orders', orderId);
  if (query.data) return children(query.data);

  // The rules deny a missing order as they deny another user's.
  const isDenied =
    query.error instanceof OperationError && query.error.errorReason === 'permission_denied';
  return (
    <ScrollScreen header={<ScreenHeader title={title} />}>
      {orderId === null || isDenied ? (
        <EmptyState
          illustration="search"
          title={t('tracking.notFoundTitle')}
          message={t('tracking.notFoundMessage')}
          action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
          testID="order-not-found"
        />
      ) : (
        <QueryPlaceholder
          query={query}
          skeleton={
            <Column gap="md">
              <Skeleton height={220} radius={radius.card} />
              <SkeletonRows rowCount={3} />
            </Column>
          }
        />
      )}
    </ScrollScreen>
  );
}
