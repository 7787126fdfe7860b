import { MAX_POSITION_AGE_MS, type DriverState } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useHasElapsed } from './useHasElapsed';
import { useLocationPermission } from './useLocationPermission';
import { Notice } from '../../components';
import { useIsOnline } from '../../services/connectivity';

/** Explains a denied permission, or a position that is too old for dispatch. */
export function LocationNotice({ driver }: { driver: DriverState }) {
  const { t } = useTranslation();
  const { permission } = useLocationPermission();
  const isConnected = useIsOnline();
  const isStale = useHasElapsed(driver.online ? driver.updatedAt + MAX_POSITION_AGE_MS : null);

  if (permission === 'denied') {
    return (
      <Notice
        tone="error"
        icon="location"
        message={t('driver.location.denied')}
        action={{
          label: t('driver.location.openSettings'),
          onPress: () => void Linking.openSettings(),
        }}
        testID="location-denied"
      />
    );
  }
  if (!isStale || !isConnected) return null;
  return <Notice icon="location" message={t('driver.location.stale')} testID="location-stale" />;
}
