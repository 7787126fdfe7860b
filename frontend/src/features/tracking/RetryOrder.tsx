import {
  calculateRideFareCents,
  formatUsd,
  toCents,
  VEHICLES,
  type Order,
  type Vehicle,
} from '@super-delivery/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText, Column, OptionCard, Price, SubmitButton } from '../../components';
import { useOperationMutation, useRequestId } from '../../services/operations';

interface RetryVehicleOptionsProps {
  order: Order;
  value: Vehicle | null;
  onChange: (vehicle: Vehicle) => void;
}

export function RetryVehicleOptions({ order, value, onChange }: RetryVehicleOptionsProps) {
  const { t } = useTranslation();
  const title = t('tracking.retry.vehicleTitle');
  return (
    <Column gap="sm" role="radiogroup" aria-label={title}>
      <AppText variant="captionStrong">{title}</AppText>
      {VEHICLES.map((vehicle) => (
        <OptionCard
          key={vehicle}
          title={t(`common.vehicles.${vehicle}`)}
          illustration={vehicle}
          trailing={
            <Price isStacked cents={calculateRideFareCents(vehicle, order.straightLineMeters)} />
          }
          isSelected={vehicle === value}
          onPress={() => onChange(vehicle)}
          testID={`retry-vehicle-${vehicle}`}
        />
      ))}
    </Column>
  );
}

/** Requests the same ride or parcel again. `vehicle` is null for a parcel. */
export function RetryButton({ order, vehicle }: { order: Order; vehicle: Vehicle | null }) {
  const { t } = useTranslation();
  const requestId = useRequestId();
  const retryOrder = useOperationMutation('retryOrder', {
    onSuccess: ({ orderId }) => router.replace(`/track/${orderId}?isNew=1`),
  });
  const expectedTotalCents = vehicle
    ? calculateRideFareCents(vehicle, order.straightLineMeters)
    : toCents(order.total);
  return (
    <SubmitButton
      label={t('tracking.retry.submit', { amount: formatUsd(expectedTotalCents) })}
      isLoading={retryOrder.isPending}
      onPress={() =>
        retryOrder.mutate({ requestId, orderId: order.id, vehicle, expectedTotalCents })
      }
      testID="retry-order"
    />
  );
}
