import type { Order } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { OrderLoader } from './OrderLoader';
import { OrderReceipt } from './OrderReceipt';
import { OrderStatusTag } from './OrderStatusTag';
import { formatEndReason, formatOrderNumber, formatOrderTitle } from './orderText';
import {
  AppText,
  Column,
  getOrderArt,
  IllustrationTile,
  Notice,
  Row,
  ScreenHeader,
  ScrollScreen,
} from '../../components';
import { formatDate } from '../../i18n/format';
import { useCurrentUser } from '../../services/session';

function Receipt({ order }: { order: Order }) {
  const user = useCurrentUser();
  return (
    <ScrollScreen
      header={
        <ScreenHeader caption={formatDate(order.createdAt)} title={formatOrderNumber(order)} />
      }
      testID="receipt-screen"
    >
      <Row gap="md">
        <IllustrationTile {...getOrderArt(order)} size={64} />
        <Column fill gap="xs">
          <AppText variant="title">{formatOrderTitle(order, user.id)}</AppText>
          <OrderStatusTag status={order.status} />
        </Column>
      </Row>
      {order.cancelReason && <Notice message={formatEndReason(order)} />}
      <OrderReceipt order={order} />
    </ScrollScreen>
  );
}

export function ReceiptScreen() {
  const { t } = useTranslation();
  return (
    <OrderLoader title={t('tracking.details.receipt')}>
      {(order) => <Receipt order={order} />}
    </OrderLoader>
  );
}
