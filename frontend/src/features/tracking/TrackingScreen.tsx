import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActiveOrderView } from './ActiveOrderView';
import { EndedOrderView } from './EndedOrderView';
import { OrderLoader } from '../orders/OrderLoader';

/** Tracks a delivery, ride or parcel. `?isNew=1` confirms that it was just created. */
export function TrackingScreen() {
  const { t } = useTranslation();
  const isNew = useLocalSearchParams().isNew === '1';
  return (
    <OrderLoader title={t('tracking.title')}>
      {(order) =>
        order.isActive ? (
          <ActiveOrderView key={order.id} order={order} isNew={isNew} />
        ) : (
          <EndedOrderView key={order.id} order={order} />
        )
      }
    </OrderLoader>
  );
}
