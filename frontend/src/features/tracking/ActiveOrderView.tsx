import { canPerformAction, toCents, type Order } from '@super-delivery/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { CancelOrderButton } from './CancelOrderButton';
import { DeliveryCodeCard } from './DeliveryCodeCard';
import { EtaHeadline } from './EtaHeadline';
import { OrderConfirmation } from './OrderConfirmation';
import { shareTrip } from './sharing';
import { TrackingMap } from './TrackingMap';
import {
  AppText,
  BackButton,
  Column,
  getOrderArt,
  IconButton,
  IllustrationTile,
  ListRow,
  MapScreen,
  Notice,
  Price,
  Row,
} from '../../components';
import { useCurrentUser } from '../../services/session';
import { controlHeight, spacing } from '../../theme';
import { CallButton } from '../orders/CallButton';
import { OrderProgressBar } from '../orders/OrderProgressBar';
import {
  formatItem,
  formatOrderNumber,
  formatOrderTitle,
  joinTextParts,
} from '../orders/orderText';
import { OrderTimeline } from '../orders/OrderTimeline';
import { PartyCard } from '../orders/PartyCard';
import { ReportProblemButton } from '../orders/ReportProblemButton';
import { SearchingPulse } from '../orders/SearchingPulse';

export function ActiveOrderView({ order, isNew }: { order: Order; isNew: boolean }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { driver, status } = order;
  const canCancel = order.customerId === user.id && canPerformAction(order, 'customer', 'cancel');

  const header = (
    <Row gap="sm" justify="space-between" style={styles.header}>
      <BackButton />
      {isNew && <OrderConfirmation type={order.type} />}
      <View style={styles.headerAction}>
        {driver && (
          <IconButton
            icon="share-outline"
            label={t('tracking.share.label')}
            onPress={() => shareTrip(order)}
            testID="share-trip"
          />
        )}
      </View>
    </Row>
  );

  return (
    <MapScreen
      renderMap={(insets) => <TrackingMap order={order} insets={insets} />}
      header={header}
      footer={canCancel && <CancelOrderButton order={order} />}
      testID="tracking-screen"
    >
      <Row gap="lg">
        <Column fill>
          <AppText variant="overline" color="primary" testID={`tracking-status-${status}`}>
            {joinTextParts([formatOrderNumber(order), t(`common.orderStatuses.${status}`)])}
          </AppText>
          <EtaHeadline order={order} />
        </Column>
        {(status === 'placed' || status === 'requested') && (
          <SearchingPulse {...getOrderArt(order)} />
        )}
      </Row>
      <OrderProgressBar order={order} />
      {order.removedItems.length > 0 && (
        <Notice
          message={t('tracking.removedItems', {
            items: order.removedItems.map(formatItem).join(', '),
          })}
          testID="removed-items"
        />
      )}
      {order.type === 'express' && <DeliveryCodeCard order={order} />}
      {driver && (
        <PartyCard
          name={driver.name}
          caption={t(`common.vehicles.${driver.vehicle}`)}
          plate={driver.plate}
          action={<CallButton orderId={order.id} party="driver" />}
          testID="driver-card"
        />
      )}
      {(order.pickup.isApproximate || order.dropoff.isApproximate) && (
        <Notice icon="location" message={t('tracking.approximatePin')} />
      )}
      <OrderTimeline order={order} />
      <Column>
        <Divider />
        <Row justify="space-between" wrap style={styles.paymentRow}>
          <Column>
            <AppText variant="small" color="textSecondary">
              {order.payer ? t(`tracking.details.payers.${order.payer}`) : t('tracking.pay')}
            </AppText>
            <Price cents={toCents(order.total)} khrRate={order.khrRate} />
          </Column>
          <ReportProblemButton orderId={order.id} />
        </Row>
        <Divider />
        <ListRow
          leading={<IllustrationTile {...getOrderArt(order)} size={40} />}
          title={formatOrderTitle(order, user.id)}
          subtitle={t('tracking.viewDetails')}
          trailing={order.storeId && <CallButton orderId={order.id} party="store" />}
          onPress={() => router.push(`/receipt/${order.id}`)}
          testID="open-receipt"
        />
      </Column>
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  header: { pointerEvents: 'box-none' },
  headerAction: { width: controlHeight.touchTarget },
  paymentRow: { paddingVertical: spacing.sm },
});
