import type {
  CollectionName,
  DocumentOf,
  OperationInput,
  OperationName,
  OperationOutput,
} from '@super-delivery/domain';
import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useCallback, useEffect } from 'react';

import type { PageCursor, QueryDescription } from './backendClient';
import { queryKeys } from './queryKeys';
import type { PagedQueryState } from './queryState';
import { useServices } from './ServicesContext';

/** A page that reaches the server's read budget is short; the list follows its cursor up to here. */
const FIRST_SCREEN_ITEM_COUNT = 6;

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
type PagedOperationName = {
  [Name in OperationName]: OperationOutput<Name> extends Page<unknown> ? Name : never;
}[OperationName];
type ItemOf<Name extends PagedOperationName> =
  OperationOutput<Name> extends Page<infer Item> ? Item : never;

function usePagedState<Item>(query: UseInfiniteQueryResult<Item[]>): PagedQueryState<Item> {
  const { data, error, refetch, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } =
    query;
  const loadNextPage = useCallback(() => {
    if (hasNextPage && !isFetching) void fetchNextPage();
  }, [hasNextPage, isFetching, fetchNextPage]);
  // An empty list that has a next page is still loading.
  const visibleData = data?.length === 0 && hasNextPage ? undefined : data;
  return { data: visibleData, error, refetch, hasNextPage, isFetchingNextPage, loadNextPage };
}

function selectPageItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

function selectDocuments<Item extends { id: string }>({ pages }: InfiniteData<Item[]>): Item[] {
  return uniqBy(pages.flat(), (document) => document.id);
}

/** Pages an operation with `cursor` in and `{ items, nextCursor }` out. Null `input` disables it. */
export function useOperationPages<Name extends PagedOperationName>(
  name: Name,
  input: Omit<OperationInput<Name>, 'cursor'> | null,
): PagedQueryState<ItemOf<Name>> {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.operationPages(name, input);
  const query = useInfiniteQuery({
    queryKey,
    enabled: input !== null,
    initialPageParam: null as string | null,
    queryFn: async ({ pageParam }) => {
      const pageInput = { ...input, cursor: pageParam } as OperationInput<Name>;
      return (await backend.callOperation(name, pageInput)) as Page<ItemOf<Name>>;
    },
    getNextPageParam: (page) => page.nextCursor,
    select: selectPageItems<ItemOf<Name>>,
  });
  const state = usePagedState(query);
  const { loadNextPage } = state;
  const { dataUpdatedAt } = query;
  // An empty page adds no rows, so the list would not reach its end again.
  const lastPage = queryClient.getQueryData<InfiniteData<Page<unknown>>>(queryKey)?.pages.at(-1);
  const needsNextPage =
    query.isSuccess &&
    (query.data.length < FIRST_SCREEN_ITEM_COUNT || lastPage?.items.length === 0);
  useEffect(() => {
    if (needsNextPage) loadNextPage();
  }, [needsNextPage, loadNextPage, dataUpdatedAt]);
  return state;
}

/** Pages a query without a listener. `limit` is the page size. A null `description` disables it. */
export function useDocumentPages<Name extends CollectionName>(
  collectionName: Name,
  description: Required<QueryDescription<Name>> | null,
): PagedQueryState<DocumentOf<Name>> {
  const { backend } = useServices();
  const query = useInfiniteQuery({
    queryKey: queryKeys.documentPages(collectionName, description),
    enabled: description !== null,
    initialPageParam: null as PageCursor | null,
    queryFn: async ({ pageParam }): Promise<DocumentOf<Name>[]> =>
      description ? backend.readPage(collectionName, description, pageParam) : [],
    getNextPageParam(page): PageCursor | null {
      const lastDocument = description && page[description.limit - 1];
      return lastDocument ? [lastDocument[description.orderBy[0]], lastDocument.id] : null;
    },
    select: selectDocuments<DocumentOf<Name>>,
  });
  return usePagedState(query);
}
