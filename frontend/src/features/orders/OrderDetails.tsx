import type { Order } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { LabelledText, OrderContents } from './OrderContents';
import { OrderRoute } from './OrderRoute';
import { OrderTotals, type OrderViewer } from './OrderTotals';
import { Card, CardGroup, Column } from '../../components';

/** The route, contents and totals of an order, as cards. */
export function OrderDetails({ order, viewer }: { order: Order; viewer: OrderViewer }) {
  const { t } = useTranslation();
  return (
    <Column gap="lg" testID="order-details">
      <CardGroup>
        <OrderRoute order={order} />
      </CardGroup>
      {order.type !== 'ride' && (
        <Card>
          <OrderContents order={order} />
          {viewer !== 'driver' && (
            <LabelledText label={t('tracking.details.cardMessage')} text={order.cardMessage} />
          )}
        </Card>
      )}
      <OrderTotals order={order} viewer={viewer} />
    </Column>
  );
}
