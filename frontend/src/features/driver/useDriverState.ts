import { useLiveDocument } from '../../services/liveData';
import { useCurrentUser } from '../../services/session';

/** Listens to the signed-in driver's state. `data` is null until a vehicle is saved. */
export function useDriverState() {
  return useLiveDocument('driverStates', useCurrentUser().id);
}
