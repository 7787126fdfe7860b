import { useQueryClient } from '@tanstack/react-query';

import { playTapHaptic } from '../../services/haptics';
import { useLiveDocuments } from '../../services/liveData';
import { useBackendMutation } from '../../services/operations';
import { queryKeys } from '../../services/queryKeys';
import { getServerTime } from '../../services/serverClock';
import { useCurrentUser } from '../../services/session';

const MAX_LOADED_FAVOURITE_COUNT = 1000;

/** Call it once per screen and pass the result to each heart, so that they share one listener. */
export function useFavourites() {
  const { id: userId } = useCurrentUser();
  const queryClient = useQueryClient();
  const { data } = useLiveDocuments('favourites', {
    where: [['userId', '==', userId]],
    limit: MAX_LOADED_FAVOURITE_COUNT,
  });
  const { mutate } = useBackendMutation(
    (backend, { storeId, isFavourite }: { storeId: string; isFavourite: boolean }) => {
      const id = `${userId}_${storeId}`;
      return isFavourite
        ? backend.setDocument('favourites', id, { userId, storeId, createdAt: getServerTime() })
        : backend.deleteDocument('favourites', id);
    },
    {
      invalidates: ['listFavouriteStores'],
      onSuccess: () =>
        void queryClient.invalidateQueries({
          queryKey: queryKeys.operationPages('listStores', { filter: 'favourites' }),
        }),
    },
  );
  const storeIds = new Set(data?.map((favourite) => favourite.storeId));
  return {
    isLoaded: data !== undefined,
    isFavourite: (storeId: string) => storeIds.has(storeId),
    setFavourite: (storeId: string, isFavourite: boolean) => {
      playTapHaptic();
      mutate({ storeId, isFavourite });
    },
  };
}

export type Favourites = ReturnType<typeof useFavourites>;
