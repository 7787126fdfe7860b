import { isSuccessStatus, toCents, type Order } from '@super-delivery/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RatingCard } from './RatingCard';
import { RetryButton, RetryVehicleOptions } from './RetryOrder';
import {
  AppText,
  Column,
  getOrderArt,
  IllustrationTile,
  Price,
  ScreenHeader,
  ScrollScreen,
  SubmitButton,
  type CategoryArt,
} from '../../components';
import { formatDate } from '../../i18n/format';
import { useCurrentUser } from '../../services/session';
import { useReorder } from '../cart/useReorder';
import { OrderReceipt } from '../orders/OrderReceipt';
import {
  formatActivity,
  formatEndReason,
  formatOrderNumber,
  formatOrderTitle,
} from '../orders/orderText';

function ReorderButton({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { reorder, isReordering } = useReorder();
  return (
    <SubmitButton
      icon="refresh"
      label={t('tracking.reorder')}
      isLoading={isReordering}
      onPress={() => reorder(order)}
      testID="reorder"
    />
  );
}

function getOutcomeArt(order: Order): CategoryArt {
  if (isSuccessStatus(order.status)) return getOrderArt(order);
  return order.status === 'no_driver'
    ? { name: 'hourglass', tint: 'express' }
    : { name: 'receipt', tint: 'ads' };
}

export function EndedOrderView({ order }: { order: Order }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [retryVehicle, setRetryVehicle] = useState(order.vehicle);
  const isOwner = order.customerId === user.id;
  const canRetry = isOwner && order.status === 'no_driver';
  const explanation = canRetry ? t('tracking.retry.message') : formatEndReason(order);

  return (
    <ScrollScreen
      header={
        <ScreenHeader caption={formatDate(order.createdAt)} title={formatOrderNumber(order)} />
      }
      footer={
        canRetry ? (
          <RetryButton order={order} vehicle={retryVehicle} />
        ) : (
          order.type === 'delivery' && <ReorderButton order={order} />
        )
      }
      testID="tracking-screen"
    >
      <Column align="center" gap="xs" aria-live="polite">
        <IllustrationTile isRound size={96} {...getOutcomeArt(order)} />
        <AppText
          role="heading"
          variant="display"
          align="center"
          testID={`tracking-status-${order.status}`}
        >
          {formatActivity(order)}
        </AppText>
        <AppText color="textSecondary" align="center">
          {explanation || formatOrderTitle(order, user.id)}
        </AppText>
        {isSuccessStatus(order.status) && (
          <Price variant="amount" cents={toCents(order.total)} khrRate={order.khrRate} />
        )}
      </Column>
      {canRetry && order.type === 'ride' && (
        <RetryVehicleOptions order={order} value={retryVehicle} onChange={setRetryVehicle} />
      )}
      {isOwner && isSuccessStatus(order.status) && <RatingCard order={order} />}
      <OrderReceipt order={order} />
    </ScrollScreen>
  );
}
