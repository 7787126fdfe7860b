import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { HomeCard } from './HomeCard';
import { Button, getOrderArt } from '../../components';
import { useRecentOrders } from '../cart/orderSubmission';
import { useReorder } from '../cart/useReorder';

/** Offers the last delivered order again, or invites a first order. */
export function OrderHistoryCard() {
  const { t } = useTranslation();
  const { data: orders } = useRecentOrders();
  const { reorder, isReordering } = useReorder();

  if (orders?.length === 0) {
    return (
      <HomeCard
        art={{ name: 'receipt', tint: 'ads' }}
        title={t('home.noOrdersTitle')}
        subtitle={t('home.noOrdersMessage')}
        onPress={() => router.push('/stores/all')}
        testID="no-orders"
      />
    );
  }

  const order = orders?.find(({ type, status }) => type === 'delivery' && status === 'delivered');
  if (!order) return null;
  return (
    <HomeCard
      art={getOrderArt(order)}
      title={order.storeName ?? ''}
      subtitle={order.items.map(({ qty, name }) => `${qty} × ${name}`).join(', ')}
      onPress={() => router.push(`/store/${order.storeId}`)}
      trailing={
        <Button
          isCompact
          variant="tonal"
          label={t('home.reorder')}
          isLoading={isReordering}
          onPress={() => reorder(order)}
          testID="home-reorder"
        />
      }
    />
  );
}
