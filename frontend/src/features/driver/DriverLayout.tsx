import { useKeepAwake } from 'expo-keep-awake';

import { useDriverState } from './useDriverState';
import { useOfferAlert } from './useOfferAlert';
import { usePositionPublishing } from './usePositionPublishing';
import { AppStack } from '../../components';

function OnlineSession({ hasJob }: { hasJob: boolean }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  usePositionPublishing(hasJob);
  useOfferAlert();
  return null;
}

/** A separate component, so that a position does not render the navigator again. */
function DriverSession() {
  const driver = useDriverState().data;
  return driver?.online ? <OnlineSession hasJob={driver.activeOrderId !== null} /> : null;
}

/** Stays mounted under every screen that a driver can open, until sign-out. */
export function DriverLayout() {
  return (
    <>
      <AppStack />
      <DriverSession />
    </>
  );
}
