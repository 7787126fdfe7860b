import { calculateRideFareCents, vehicleSchema, type Vehicle } from '@super-delivery/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TripStops } from './TripStops';
import { useBookingMutation } from './useBookingMutation';
import { useTrip, type Trip } from './useTrip';
import { VehicleOptions } from './VehicleOptions';
import {
  AppText,
  BackButton,
  Button,
  Column,
  IllustrationTile,
  MapScreen,
  SubmitButton,
} from '../../components';
import { useServices } from '../../services/ServicesContext';
import { useCurrentUser } from '../../services/session';
import { createUserStore } from '../../services/userStorage';
import { KnownPlaceRows } from '../addresses/KnownPlaceRows';
import { isSamePlace, useKnownPlaces } from '../addresses/knownPlaces';
import { ActiveOrderBanner } from '../orders/ActiveOrderBanner';
import { useActiveOrders } from '../orders/useActiveOrders';

const MAX_SUGGESTION_COUNT = 3;

const useRidePreferenceStore = createUserStore<{ vehicle: Vehicle }>(
  'ridePreference',
  z.object({ vehicle: vehicleSchema }),
  {
    vehicle: 'tuk_tuk',
  },
);

function DestinationSuggestions({ trip }: { trip: Trip }) {
  const { saved, recent } = useKnownPlaces();
  const places = [...saved, ...recent]
    .filter(({ location }) => !trip.pickup || !isSamePlace(location, trip.pickup))
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <KnownPlaceRows places={places} onSelect={(location) => trip.setStop('dropoff', location)} />
  );
}

export function RideScreen() {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const user = useCurrentUser();
  const trip = useTrip('person');
  const { pickup, dropoff, straightLineMeters } = trip;
  const vehicle = useRidePreferenceStore((state) => state.vehicle);
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const { requestId, mutate, isSubmitting } = useBookingMutation('createRideOrder');
  const activeRide = useActiveOrders().data?.find(
    ({ type, customerId }) => type === 'ride' && customerId === user.id && !isSubmitting,
  );

  function requestRide() {
    if (!pickup || !dropoff || straightLineMeters === null) return;
    const expectedTotalCents = calculateRideFareCents(vehicle, straightLineMeters);
    mutate({ requestId, pickup, dropoff, vehicle, expectedTotalCents });
  }

  return (
    <MapScreen
      header={<BackButton />}
      renderMap={(insets) =>
        hasMapFailed ? (
          <Column fill align="center" justify="center">
            <IllustrationTile isRound name="map" tint="express" size={96} />
          </Column>
        ) : (
          <MapView {...trip.mapProps} insets={insets} onLoadError={() => setHasMapFailed(true)} />
        )
      }
      footer={
        dropoff ? (
          <SubmitButton
            label={t(`booking.ride.request.${vehicle}`)}
            disabledReason={activeRide ? t('errors.ride_already_active') : trip.blockingReason}
            isLoading={isSubmitting}
            onPress={requestRide}
            testID="request-ride"
          />
        ) : (
          <Button
            icon="search"
            label={t('booking.ride.chooseDestination')}
            onPress={() => void trip.pickStop('dropoff')}
          />
        )
      }
      testID="ride-screen"
    >
      {!dropoff && (
        <AppText role="heading" variant="heading">
          {t('booking.ride.title')}
        </AppText>
      )}
      {activeRide && <ActiveOrderBanner order={activeRide} />}
      <TripStops trip={trip} orderType="ride" />
      {!dropoff && <DestinationSuggestions trip={trip} />}
      {pickup && straightLineMeters !== null && (
        <VehicleOptions
          pickup={pickup}
          straightLineMeters={straightLineMeters}
          selectedVehicle={vehicle}
          onSelect={(nextVehicle) => useRidePreferenceStore.setState({ vehicle: nextVehicle })}
        />
      )}
    </MapScreen>
  );
}
