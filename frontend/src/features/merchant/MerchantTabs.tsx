import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';

import { OrderQueueContext, useOrderQueueSubscription } from './queue/useOrderQueue';
import { useQueueAlerts } from './queue/useQueueAlerts';
import { useOwnStore } from './useOwnStore';
import { RoleTabs } from '../../components';

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Owns the order queue, so that its alerts play on every tab. */
export function MerchantTabs() {
  const { t } = useTranslation();
  const store = useOwnStore().data;
  const queue = useOrderQueueSubscription();
  const newOrders = queue.data?.new ?? [];
  useQueueAlerts(newOrders, queue.cancellations);
  return (
    <OrderQueueContext value={queue}>
      {store?.isOpen && store.approvalStatus === 'approved' && <KeepAwake />}
      <RoleTabs
        tabs={[
          {
            name: 'orders',
            label: t('common.tabs.orders'),
            icon: 'receipt',
            badgeCount: newOrders.length,
          },
          { name: 'catalogue', label: t('common.tabs.catalogue'), icon: 'restaurant' },
          { name: 'sales', label: t('common.tabs.sales'), icon: 'stats-chart' },
          { name: 'account', label: t('common.tabs.account'), icon: 'person' },
        ]}
      />
    </OrderQueueContext>
  );
}
