import type { DriverState } from '@super-delivery/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IdlePanel } from './IdlePanel';
import { JobAction } from './JobAction';
import { JobPanel } from './JobPanel';
import { JobSummary } from './JobSummary';
import { LocationNotice } from './LocationNotice';
import { OfferActions, OfferPanel } from './OfferPanel';
import { ShiftHeader } from './ShiftHeader';
import { useJob } from './useJob';
import { useOffer } from './useOffer';
import { useOnlineToggle } from './useOnlineToggle';
import {
  AppText,
  Button,
  MapScreen,
  QueryPlaceholder,
  SkeletonRows,
  SubmitButton,
} from '../../components';
import { useIsOnline } from '../../services/connectivity';
import { getNextStop } from '../orders/nextStop';
import { OrderMap, type Trip } from '../orders/OrderMap';

interface ShiftContent {
  trip?: Trip;
  panel: ReactNode;
  actions?: ReactNode;
}

/** An approved driver's Home. One map stays mounted from idle to offer, job and summary. */
export function ShiftView({ driver }: { driver: DriverState }) {
  const { t } = useTranslation();
  const isConnected = useIsOnline();
  const offer = useOffer();
  const { job, query, dismissJob } = useJob(driver);
  const onlineToggle = useOnlineToggle();

  function getContent(): ShiftContent {
    if (offer) {
      return {
        trip: { ...offer, id: offer.orderId, type: offer.orderType, nextStop: 'pickup' },
        panel: <OfferPanel key={offer.expiresAt} offer={offer} />,
        actions: <OfferActions key={offer.expiresAt} orderId={offer.orderId} />,
      };
    }
    if (job?.isActive && !job.isReleased) {
      return {
        trip: { ...job, nextStop: getNextStop(job) },
        panel: <JobPanel order={job} />,
        actions: <JobAction order={job} />,
      };
    }
    if (job) {
      return {
        panel: <JobSummary job={job} />,
        actions: driver.activeOrderId === null && (
          <Button label={t('common.done')} onPress={dismissJob} testID="dismiss-job" />
        ),
      };
    }
    if (driver.activeOrderId !== null) {
      return { panel: <QueryPlaceholder query={query} skeleton={<SkeletonRows rowCount={3} />} /> };
    }
    return {
      panel: <IdlePanel driver={driver} />,
      actions: !driver.online && (
        <SubmitButton
          label={t('driver.shift.goOnline')}
          isLoading={onlineToggle.isPending}
          onPress={() => onlineToggle.mutate(true)}
          testID="go-online"
        />
      ),
    };
  }

  const { trip = null, panel, actions } = getContent();
  return (
    <MapScreen
      renderMap={(insets) => <OrderMap trip={trip} driver={driver} insets={insets} />}
      header={
        // A job cannot be left by going offline, and its map needs the space.
        driver.activeOrderId === null && (
          <ShiftHeader
            driver={driver}
            pendingOnline={onlineToggle.isPending ? onlineToggle.variables : undefined}
            onChangeOnline={onlineToggle.mutate}
          />
        )
      }
      footer={
        <>
          {job?.isPending && (
            <AppText
              variant="caption"
              color="warning"
              align="center"
              aria-live="polite"
              testID="pending-action"
            >
              {t(isConnected ? 'driver.job.sending' : 'driver.job.pending')}
            </AppText>
          )}
          {actions}
        </>
      }
      contentKey={offer?.orderId ?? job?.status}
      testID="driver-home"
    >
      <LocationNotice driver={driver} />
      {panel}
    </MapScreen>
  );
}
