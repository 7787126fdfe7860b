import { calculateDriverCash, type Order } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Divider } from 'react-native-paper';

import { CashSummary } from './CashSummary';
import { JobExitActions } from './JobExitActions';
import { createNavigationUrl } from './navigationLink';
import { AppText, Column, IconButton, Notice, Row } from '../../components';
import { showToast } from '../../services/toast';
import { CallButton } from '../orders/CallButton';
import { getNextStop } from '../orders/nextStop';
import { OrderContents } from '../orders/OrderContents';
import { OrderProgressBar } from '../orders/OrderProgressBar';
import { OrderRoute } from '../orders/OrderRoute';
import { formatOrderNumber, joinTextParts } from '../orders/orderText';
import { PartyCard } from '../orders/PartyCard';

const CUSTOMER_ROLES = { delivery: 'customer', ride: 'passenger', express: 'sender' } as const;

function getStage(order: Order) {
  if (order.status === 'arrived') return 'waitForPassenger';
  if (getNextStop(order) === 'dropoff') return order.type === 'ride' ? 'drive' : 'deliver';
  return order.type === 'delivery' ? 'goToStore' : 'goToPickup';
}

/** The parties that the driver can call, starting with the one at the next stop. */
function JobContacts({ order }: { order: Order }) {
  const { t } = useTranslation();
  const contacts = [
    { party: 'store', role: 'store', name: order.storeName },
    { party: 'customer', role: CUSTOMER_ROLES[order.type], name: order.customerName },
    { party: 'receiver', role: 'receiver', name: order.receiverName },
  ] as const;
  const orderedContacts = getNextStop(order) === 'pickup' ? contacts : [...contacts].reverse();
  return (
    <Column gap="sm">
      {orderedContacts.map(({ party, role, name }) =>
        name ? (
          <PartyCard
            key={party}
            name={name}
            caption={t(`driver.job.roles.${role}`)}
            action={<CallButton orderId={order.id} party={party} />}
          />
        ) : null,
      )}
    </Column>
  );
}

export function JobPanel({ order }: { order: Order }) {
  const { t } = useTranslation();
  const nextStop = getNextStop(order);
  const location = order[nextStop];
  const isAtPickup = nextStop === 'pickup';
  const { payCents, collectCents } = calculateDriverCash(order);

  function openNavigation() {
    Linking.openURL(createNavigationUrl(location)).catch(() =>
      showToast(t('driver.job.navigationFailed')),
    );
  }

  return (
    <Column gap="md" testID={`job-status-${order.status}`}>
      <Row gap="md">
        <Column fill>
          <AppText variant="overline" color="primary">
            {joinTextParts([formatOrderNumber(order), t(`driver.job.stages.${getStage(order)}`)])}
          </AppText>
          <AppText role="heading" variant="heading" numberOfLines={3}>
            {(isAtPickup && order.storeName) || location.text}
          </AppText>
          {location.note !== '' && <AppText color="textSecondary">{location.note}</AppText>}
        </Column>
        <IconButton
          variant="primary"
          icon="navigate"
          label={t('driver.job.navigate')}
          onPress={openNavigation}
          testID="open-navigation"
        />
      </Row>
      <OrderProgressBar order={order} />
      {location.isApproximate && (
        <Notice icon="location" message={t('driver.job.approximatePin')} />
      )}
      <CashSummary
        khrRate={order.khrRate}
        amounts={[
          { label: t('driver.cash.payStore'), cents: isAtPickup ? payCents : 0 },
          {
            label: t(
              order.payer === 'sender' && !isAtPickup
                ? 'driver.cash.paidBySender'
                : `driver.cash.collectFrom.${order.payer ?? CUSTOMER_ROLES[order.type]}`,
            ),
            cents: collectCents,
          },
        ]}
      />
      <JobContacts order={order} />
      {order.type !== 'ride' && <OrderContents order={order} />}
      <Column>
        <Divider />
        <OrderRoute order={order} />
        <Divider />
      </Column>
      <JobExitActions order={order} />
    </Column>
  );
}
