import { useTranslation } from 'react-i18next';

import type { StopName, Trip } from './useTrip';
import { Column, IconButton, Notice, RouteSummary, Row } from '../../components';
import { formatDistance } from '../../i18n/format';
import { splitPlaceText } from '../addresses/knownPlaces';

/** Both stops, each of which opens the picker, and the button that swaps them. */
export function TripStops({ trip, orderType }: { trip: Trip; orderType: 'ride' | 'express' }) {
  const { t } = useTranslation();

  function describeStop(name: StopName, prompt: string, distance?: string) {
    const location = trip[name];
    const caption = [
      t(`common.route.${name}`),
      distance,
      location?.isApproximate && t('common.route.approximate'),
    ];
    return {
      caption: caption.filter(Boolean).join(' · '),
      text: location ? splitPlaceText(location.text).title : prompt,
      isPlaceholder: !location,
      onPress: () => void trip.pickStop(name),
      testID: `${orderType}-${name}`,
    };
  }

  const distance =
    trip.straightLineMeters === null ? undefined : formatDistance(trip.straightLineMeters);
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Column fill>
          <RouteSummary
            pickup={describeStop(
              'pickup',
              t(trip.isLocating ? 'booking.locating' : 'booking.pickupPrompt'),
            )}
            dropoff={describeStop('dropoff', t(`booking.${orderType}.dropoffPrompt`), distance)}
          />
        </Column>
        <IconButton
          icon="swap-vertical"
          variant="tonal"
          label={t('booking.swap')}
          disabled={!trip.pickup && !trip.dropoff}
          onPress={trip.swapStops}
          testID="swap-stops"
        />
      </Row>
      {trip.hasApproximateStop && <Notice message={t('booking.approximateQuote')} />}
    </Column>
  );
}
