import { IDLE_POSITION_INTERVAL_MS, JOB_POSITION_INTERVAL_MS } from '@super-delivery/domain';
import { useEffect, useRef } from 'react';

import { createPositionPublisher, type PositionPublisher } from './positionPublisher';
import { useLocationPermission } from './useLocationPermission';
import { i18n } from '../../i18n';
import { checkConnectivity, isNetworkError, requireOnline } from '../../services/connectivity';
import { useServices } from '../../services/ServicesContext';
import { useCurrentUser } from '../../services/session';
import { showToast } from '../../services/toast';

/** Tracks and publishes the driver's position while the calling component is mounted. */
export function usePositionPublishing(hasJob: boolean): void {
  const { backend, locationService } = useServices();
  const driverId = useCurrentUser().id;
  const { permission, requestPermission } = useLocationPermission();
  const isPermitted = permission === 'granted';
  const publisherRef = useRef<PositionPublisher>(null);

  // A one-time permission expires with the process, while the driver stays online.
  useEffect(() => {
    if (permission === 'undetermined') void requestPermission();
  }, [permission, requestPermission]);

  useEffect(() => {
    if (!isPermitted) return undefined;
    const publisher = createPositionPublisher({
      getCurrentFix: () => locationService.getCurrentFix(),
      async writePosition(position) {
        // Firestore would buffer each offline write and send them all on reconnection.
        requireOnline();
        await backend.updateDocument('driverStates', driverId, position);
      },
      // Home reports any persistent failure, from the age of the stored position.
      onError(error) {
        if (isNetworkError(error)) checkConnectivity();
      },
    });
    publisherRef.current = publisher;
    locationService
      .startTracking({
        notificationTitle: i18n.t('driver.location.notificationTitle'),
        notificationBody: i18n.t('driver.location.notificationBody'),
        onFix: publisher.reportFix,
      })
      .catch(() => showToast(i18n.t('driver.location.foregroundOnly')));
    return () => {
      publisher.stop();
      void locationService.stopTracking();
    };
  }, [backend, locationService, driverId, isPermitted]);

  useEffect(() => {
    if (!isPermitted) return;
    publisherRef.current?.publishEvery(
      hasJob ? JOB_POSITION_INTERVAL_MS : IDLE_POSITION_INTERVAL_MS,
    );
  }, [hasJob, isPermitted]);
}
