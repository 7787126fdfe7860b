import { SECOND_MS } from '@super-delivery/domain';
import { MutationCache, QueryClient } from '@tanstack/react-query';

import { checkConnectivity, isNetworkError } from './connectivity';
import { showToast } from './toast';
import { formatError } from '../i18n/format';

const MAX_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30 * SECOND_MS,
        // Inactive queries stay in memory so that they are persisted for offline use.
        gcTime: Infinity,
        retry(failureCount, error) {
          if (isNetworkError(error)) checkConnectivity();
          return isNetworkError(error) && failureCount < MAX_RETRY_COUNT;
        },
      },
      // react-query would otherwise hold an offline mutation and send it unannounced later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(error, _input, _result, mutation) {
        if (isNetworkError(error)) checkConnectivity();
        if (mutation.meta?.showsErrorToast) showToast(formatError(error));
      },
    }),
  });
}
