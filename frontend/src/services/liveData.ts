import type { CollectionName, DocumentOf, OperationError } from '@super-delivery/domain';
import { hashKey, skipToken, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import type { Observer, QueryDescription, Unsubscribe } from './backendClient';
import { queryKeys } from './queryKeys';
import type { QueryState } from './queryState';
import { useServices } from './ServicesContext';
import { subscribeWithBackoff } from './subscribeWithBackoff';

/** Feeds a listener into the query cache, so that its data is persisted and shown offline. */
function useLiveData<T>(
  queryKey: QueryKey,
  subscribe: ((observer: Observer<T>) => Unsubscribe) | null,
): QueryState<T> {
  const queryClient = useQueryClient();
  const { data } = useQuery<T>({ queryKey, queryFn: skipToken });
  const [attemptCount, setAttemptCount] = useState(0);
  const [failure, setFailure] = useState<{ subscriptionId: string; error: OperationError } | null>(
    null,
  );
  const subscriptionId = `${hashKey(queryKey)}:${attemptCount}`;

  const openSubscription = useEffectEvent(() => {
    if (!subscribe) return undefined;
    return subscribeWithBackoff(subscribe, {
      onData(nextData) {
        queryClient.setQueryData(queryKey, nextData);
        setFailure(null);
      },
      onError(error) {
        setFailure({ subscriptionId, error });
        // Data that the user may no longer read must leave the cache.
        if (error.errorReason === 'permission_denied') {
          void queryClient.resetQueries({ queryKey, exact: true });
        }
      },
    });
  });
  useEffect(() => openSubscription(), [subscriptionId]);

  const refetch = useCallback(() => setAttemptCount((count) => count + 1), []);
  return {
    data,
    error: failure?.subscriptionId === subscriptionId ? failure.error : null,
    refetch,
  };
}

/** Listens to one document. `data` is null when it does not exist. A null `id` disables it. */
export function useLiveDocument<Name extends CollectionName>(
  collectionName: Name,
  id: string | null,
): QueryState<DocumentOf<Name> | null> {
  const { backend } = useServices();
  return useLiveData<DocumentOf<Name> | null>(
    queryKeys.document(collectionName, id),
    id === null ? null : (observer) => backend.subscribeToDocument(collectionName, id, observer),
  );
}

/** Listens to a query. A null `description` disables it. */
export function useLiveDocuments<Name extends CollectionName>(
  collectionName: Name,
  description: QueryDescription<Name> | null,
): QueryState<DocumentOf<Name>[]> {
  const { backend } = useServices();
  return useLiveData<DocumentOf<Name>[]>(
    queryKeys.documents(collectionName, description),
    description && ((observer) => backend.subscribeToQuery(collectionName, description, observer)),
  );
}
