import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActiveOrderBanner } from './ActiveOrderBanner';
import { OrderRow } from './OrderRow';
import { useActiveOrders } from './useActiveOrders';
import { useOrderHistory } from './useOrderHistory';
import { AppText, Column, EmptyState, QueryList, Screen, ScreenHeader } from '../../components';
import { spacing } from '../../theme';

export function OrdersScreen() {
  const { t } = useTranslation();
  const activeQuery = useActiveOrders();
  const history = useOrderHistory(activeQuery.data);
  const activeOrders = activeQuery.data ?? [];
  const hasActiveOrders = activeOrders.length > 0;

  const activeSection = (
    <Column gap="md" style={styles.activeSection}>
      <AppText role="heading" variant="overline" color="primary">
        {t('tracking.history.active')}
      </AppText>
      {activeOrders.map((order) => (
        <ActiveOrderBanner key={order.id} order={order} />
      ))}
      {Boolean(history.data?.length) && (
        <AppText role="heading" variant="overline" color="primary" style={styles.pastHeading}>
          {t('tracking.history.past')}
        </AppText>
      )}
    </Column>
  );
  const emptyState = (
    <EmptyState
      illustration="receipt"
      tint="shop"
      title={t('tracking.history.emptyTitle')}
      message={t('tracking.history.emptyMessage')}
      action={{ label: t('tracking.history.emptyAction'), onPress: () => router.navigate('/home') }}
      testID="orders-empty"
    />
  );

  return (
    <Screen
      header={<ScreenHeader isTabRoot title={t('common.tabs.orders')} />}
      testID="orders-screen"
    >
      <QueryList
        query={{
          ...history,
          error: history.error ?? activeQuery.error,
          refetch() {
            activeQuery.refetch();
            return history.refetch();
          },
        }}
        keyExtractor={(order) => order.id}
        renderItem={({ item }) => <OrderRow order={item} viewer="customer" />}
        ListHeaderComponent={hasActiveOrders ? activeSection : null}
        emptyState={hasActiveOrders ? <></> : emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  activeSection: { paddingBottom: spacing.md },
  pastHeading: { marginTop: spacing.md },
});
