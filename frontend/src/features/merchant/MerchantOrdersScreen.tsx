import type { Store } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { OrderQueue } from './queue/OrderQueue';
import { QueueSkeleton } from './queue/QueueSkeleton';
import { useOrderQueue } from './queue/useOrderQueue';
import { ApprovalState } from './store/ApprovalState';
import { OpenToggle } from './store/OpenToggle';
import { StoreSetupPrompt } from './store/StoreSetupPrompt';
import { useOwnStore } from './useOwnStore';
import { QueryView, Screen, ScreenHeader, ScrollScreen } from '../../components';
import { NotificationButton } from '../notifications/NotificationButton';

function OrdersHeader({ store }: { store: Store | null | undefined }) {
  const { t } = useTranslation();
  return (
    <ScreenHeader
      isTabRoot
      title={t('common.tabs.orders')}
      caption={store?.name}
      actions={
        <>
          {store?.approvalStatus === 'approved' && <OpenToggle store={store} />}
          <NotificationButton />
        </>
      }
    />
  );
}

export function MerchantOrdersScreen() {
  const storeQuery = useOwnStore();
  const queue = useOrderQueue();
  const store = storeQuery.data;
  const header = <OrdersHeader store={store} />;
  // A store that is suspended during service still finishes the orders that it has.
  const hasOrders = Object.values(queue.data ?? {}).flat().length > 0;

  if (store && (store.approvalStatus === 'approved' || hasOrders)) {
    return (
      <Screen header={header} testID="merchant-orders">
        <OrderQueue store={store} />
      </Screen>
    );
  }
  return (
    <ScrollScreen header={header} testID="merchant-orders">
      <QueryView query={storeQuery} skeleton={<QueueSkeleton />}>
        {(loadedStore) =>
          loadedStore ? <ApprovalState store={loadedStore} /> : <StoreSetupPrompt />
        }
      </QueryView>
    </ScrollScreen>
  );
}
