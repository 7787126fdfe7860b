import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AdminOrderCard } from './AdminOrderCard';
import { EmptyState, QueryList, Screen, ScreenHeader } from '../../components';
import { useOperationPages } from '../../services/pagedData';

export function ActiveOrdersScreen() {
  const { t } = useTranslation();
  const orders = useOperationPages('listActiveOrders', {});
  return (
    <Screen
      header={
        <ScreenHeader caption={t('admin.orders.caption')} title={t('admin.home.orders.title')} />
      }
    >
      <QueryList
        query={orders}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <AdminOrderCard order={item} onPress={() => router.push(`/admin/orders/${item.id}`)} />
        )}
        emptyState={
          <EmptyState
            illustration="receipt"
            tint="express"
            title={t('admin.orders.emptyTitle')}
            message={t('admin.orders.emptyMessage')}
            action={{ label: t('admin.refresh'), onPress: () => void orders.refetch() }}
            testID="admin-empty"
          />
        }
      />
    </Screen>
  );
}
