import type { DocumentOf } from '@super-delivery/domain';
import { uniqBy } from 'es-toolkit';
import { useMemo, useState } from 'react';

import { advanceLiveWindow, createLiveWindow } from './liveWindow';
import type { QueryDescription } from '../../services/backendClient';
import { useIsOnline } from '../../services/connectivity';
import { useLiveDocuments } from '../../services/liveData';
import { useDocumentPages } from '../../services/pagedData';
import type { PagedQueryState } from '../../services/queryState';

/**
 * Listens to the newest page of a query in descending time order and reads older pages once.
 * Remount the caller to change `description`.
 */
export function useLivePages<Name extends 'threads' | 'messages'>(
  collectionName: Name,
  description: Required<QueryDescription<Name>>,
): PagedQueryState<DocumentOf<Name>> {
  const [timeField] = description.orderBy;
  const getTime = (document: DocumentOf<Name>) => Number(document[timeField]);
  const isOnline = useIsOnline();
  const newest = useLiveDocuments(collectionName, description);
  const [window, setWindow] = useState(createLiveWindow<DocumentOf<Name>>);
  if (newest.data && newest.data !== window.snapshot) {
    setWindow(advanceLiveWindow(window, newest.data, description.limit, getTime));
  }

  // The bound includes anchorTime, because two threads can share a millisecond.
  const { items, anchorTime } = window;
  const older = useDocumentPages(
    collectionName,
    anchorTime === null
      ? null
      : { ...description, where: [...description.where, [timeField, '<', anchorTime + 1]] },
  );
  const documents = useMemo(
    () => uniqBy([...items, ...(older.data ?? [])], ({ id }) => id),
    [items, older.data],
  );
  const isAnchored = anchorTime !== null;
  const oldestItem = items.length >= description.limit ? items.at(-1) : undefined;
  const isLoadingFirstOlderPage = isAnchored && !older.data && !older.error && isOnline;

  return {
    data: newest.data && documents,
    error: newest.error ?? older.error,
    refetch() {
      newest.refetch();
      return isAnchored ? older.refetch() : undefined;
    },
    hasNextPage: isAnchored ? older.hasNextPage : oldestItem !== undefined,
    isFetchingNextPage: isLoadingFirstOlderPage || older.isFetchingNextPage,
    loadNextPage() {
      if (isAnchored) older.loadNextPage();
      else if (oldestItem) setWindow({ ...window, anchorTime: getTime(oldestItem) });
    },
  };
}
