import { useTranslation } from 'react-i18next';

import { useLocationPermission } from './useLocationPermission';
import { useBackendMutation } from '../../services/operations';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../services/toast';

/** Going online needs the location permission and a fix. `LocationNotice` explains a denial. */
export function useOnlineToggle() {
  const { t } = useTranslation();
  const { locationService } = useServices();
  const { requestPermission } = useLocationPermission();

  return useBackendMutation(async (backend, isOnline: boolean) => {
    if (!isOnline) {
      await backend.callOperation('goOffline', {});
      return;
    }
    if ((await requestPermission()) !== 'granted') return;
    const fix = await locationService.getCurrentFix().catch(() => null);
    if (fix) await backend.callOperation('goOnline', { position: { lat: fix.lat, lng: fix.lng } });
    else showToast(t('driver.location.noFix'));
  });
}
