import {
  calculateRideFareCents,
  SECOND_MS,
  VEHICLES,
  type Coordinates,
  type Vehicle,
} from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { Column, OptionCard, Price } from '../../components';
import { useIsOnline } from '../../services/connectivity';
import { useOperationQuery } from '../../services/operations';

const SEAT_COUNTS: Record<Vehicle, number> = { moto: 1, tuk_tuk: 3, car: 4 };
const ETA_REFRESH_INTERVAL_MS = 20 * SECOND_MS;

interface VehicleOptionsProps {
  pickup: Coordinates;
  straightLineMeters: number;
  selectedVehicle: Vehicle;
  onSelect: (vehicle: Vehicle) => void;
}

export function VehicleOptions({
  pickup,
  straightLineMeters,
  selectedVehicle,
  onSelect,
}: VehicleOptionsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const etaQuery = useOperationQuery(
    'getPickupEtas',
    { pickup: { lat: pickup.lat, lng: pickup.lng } },
    { staleTime: 0, refetchInterval: ETA_REFRESH_INTERVAL_MS },
  );
  // A cached ETA describes drivers who have since moved.
  const etas =
    isOnline && etaQuery.isFetchedAfterMount && !etaQuery.isError ? etaQuery.data : undefined;

  function describeVehicle(vehicle: Vehicle): string {
    const seats = t('booking.ride.seats', { count: SEAT_COUNTS[vehicle] });
    if (!etas) return seats;
    const minutes = etas[vehicle];
    return `${seats} · ${minutes === null ? t('booking.ride.noDriver') : t('booking.ride.eta', { minutes })}`;
  }

  return (
    <Column gap="sm" role="radiogroup" aria-label={t('booking.ride.vehicle')}>
      {VEHICLES.map((vehicle) => (
        <OptionCard
          key={vehicle}
          illustration={vehicle}
          title={t(`common.vehicles.${vehicle}`)}
          subtitle={describeVehicle(vehicle)}
          trailing={
            <Price
              isStacked
              cents={calculateRideFareCents(vehicle, straightLineMeters)}
              testID={`fare-${vehicle}`}
            />
          }
          isSelected={vehicle === selectedVehicle}
          onPress={() => onSelect(vehicle)}
          testID={`vehicle-${vehicle}`}
        />
      ))}
    </Column>
  );
}
