import { canReassignOrder, type Order } from '@super-delivery/domain';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AdminOrderCard } from './AdminOrderCard';
import { useAdminMutation } from './useAdminMutation';
import { UserRow } from './UserRow';
import {
  Button,
  CardGroup,
  QueryView,
  ScreenHeader,
  ScrollScreen,
  SubmitButton,
} from '../../components';
import { requestConfirmation } from '../../services/confirmation';
import { useIsOnline } from '../../services/connectivity';
import { useOperationQuery } from '../../services/operations';
import { OrderDetails } from '../orders/OrderDetails';

function OrderActions({ order }: { order: Order }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const cancelOrder = useAdminMutation('cancelOrderAsAdmin', t('admin.orders.cancel.done'));
  const reassignOrder = useAdminMutation('reassignOrder', t('admin.orders.reassign.done'));
  const { id: orderId, driverId } = order;

  function confirmAction(action: 'cancel' | 'reassign') {
    return requestConfirmation({
      title: t(`admin.orders.${action}.title`),
      message: t(`admin.orders.${action}.message`),
      confirmLabel: t(`admin.orders.${action}.action`),
      cancelLabel: t('common.back'),
      isDestructive: action === 'cancel',
    });
  }

  return (
    <>
      {isOnline && driverId !== null && canReassignOrder(order) && (
        <Button
          variant="outline"
          icon="swap-horizontal"
          label={t('admin.orders.reassign.action')}
          isLoading={reassignOrder.isPending}
          onPress={async () => {
            if (await confirmAction('reassign')) reassignOrder.mutate({ orderId, driverId });
          }}
          testID="reassign-order"
        />
      )}
      <SubmitButton
        variant="danger"
        label={t('admin.orders.cancel.action')}
        isLoading={cancelOrder.isPending}
        onPress={async () => {
          if (await confirmAction('cancel')) cancelOrder.mutate({ orderId });
        }}
        testID="admin-cancel-order"
      />
    </>
  );
}

export function AdminOrderScreen() {
  const { t } = useTranslation();
  const { id: orderId } = useLocalSearchParams<{ id: string }>();
  const query = useOperationQuery('getOrderAsAdmin', { orderId }, { staleTime: 0 });
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('admin.orders.detailTitle')} />}
      onRefresh={query.refetch}
      footer={query.data?.order.isActive && <OrderActions order={query.data.order} />}
    >
      <QueryView query={query}>
        {({ order, parties }) => (
          <>
            <AdminOrderCard order={order} />
            <CardGroup>
              {parties.map((party) => (
                <UserRow key={party.role} user={party} caption={t(`common.roles.${party.role}`)} />
              ))}
            </CardGroup>
            <OrderDetails order={order} viewer="admin" />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
