import type {
  CollectionName,
  OperationInput,
  OperationName,
  OperationOutput,
} from '@super-delivery/domain';
import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback, useState } from 'react';

import type { BackendClient } from './backendClient';
import { requireOnline } from './connectivity';
import { queryKeys } from './queryKeys';
import { useServices } from './ServicesContext';

interface QueryOptions {
  staleTime?: number;
  refetchInterval?: number;
  /** Shows the previous input's data while the next input loads. */
  keepsPreviousData?: boolean;
}

interface MutationOptions<Input, Output> {
  /** Operations and collections whose cached reads the mutation outdates. */
  invalidates?: (OperationName | CollectionName)[];
  /** False when the screen shows `error` itself. Otherwise a failure shows a toast. */
  showsErrorToast?: boolean;
  onSuccess?: (output: Output, input: Input) => void;
  onError?: (error: Error, input: Input) => void;
}

/** Calls a read-only operation. A null `input` disables it. */
export function useOperationQuery<Name extends OperationName>(
  name: Name,
  input: OperationInput<Name> | null,
  { keepsPreviousData, ...options }: QueryOptions = {},
) {
  const { backend } = useServices();
  return useQuery<OperationOutput<Name>>({
    ...options,
    queryKey: queryKeys.operation(name, input),
    queryFn: input === null ? skipToken : () => backend.callOperation(name, input),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Returns a function that refetches every cached read of the named operations and collections. */
export function useInvalidateQueries() {
  const queryClient = useQueryClient();
  return useCallback(
    (names: (OperationName | CollectionName)[]) =>
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => names.some((name) => name === queryKey[1]),
      }),
    [queryClient],
  );
}

/** Runs any write, including a direct document write. It fails at once while offline. */
export function useBackendMutation<Input = void, Output = void>(
  write: (backend: BackendClient, input: Input) => Promise<Output>,
  {
    invalidates = [],
    showsErrorToast = true,
    onSuccess,
    onError,
  }: MutationOptions<Input, Output> = {},
) {
  const { backend } = useServices();
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: async (input: Input) => {
      requireOnline();
      return write(backend, input);
    },
    meta: { showsErrorToast },
    onError,
    onSuccess(output, input) {
      invalidateQueries(invalidates);
      onSuccess?.(output, input);
    },
  });
}

export function useOperationMutation<Name extends OperationName>(
  name: Name,
  options?: MutationOptions<OperationInput<Name>, OperationOutput<Name>>,
) {
  return useBackendMutation(
    (backend, input: OperationInput<Name>) => backend.callOperation(name, input),
    options,
  );
}

export function createRequestId(): string {
  return randomUUID();
}

/** Returns one request ID for the component's lifetime, so that a repeated submit is idempotent. */
export function useRequestId(): string {
  return useState(createRequestId)[0];
}
