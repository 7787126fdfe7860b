import { useLiveDocument } from '../../services/liveData';
import { useCurrentUser } from '../../services/session';

/** The signed-in merchant's store. `data` is null before store setup. */
export function useOwnStore() {
  return useLiveDocument('stores', useCurrentUser().id);
}
