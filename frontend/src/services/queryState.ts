/** What every read hook returns and `QueryView` renders. `data` is undefined until first loaded. */
export interface QueryState<T> {
  data: T | undefined;
  error: Error | null;
  refetch: () => unknown;
}

export interface PagedQueryState<Item> extends QueryState<Item[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  /** Does nothing at the end of the list or during a request. */
  loadNextPage: () => void;
}
