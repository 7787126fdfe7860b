import {
  countCodePoints,
  MAX_SECTION_COUNT,
  MIN_SEARCH_LENGTH,
  normalizeSearchText,
} from '@super-delivery/domain';
import { useDebounce } from 'use-debounce';
import { z } from 'zod';

import { useLiveDocuments } from '../../services/liveData';
import { useDocumentPages, useOperationPages } from '../../services/pagedData';
import { useCurrentUser } from '../../services/session';
import { createUserStore } from '../../services/userStorage';

const PRODUCT_PAGE_SIZE = 30;
const SEARCH_DEBOUNCE_MS = 250;

const useSelection = createUserStore(
  'catalogueSelection',
  z.object({ sectionId: z.string().nullable() }),
  { sectionId: null },
);

export function selectSection(sectionId: string): void {
  useSelection.setState({ sectionId });
}

/** The store's sections. `selectedSection` is the one that the catalogue lists and adds to. */
export function useSections() {
  const storeId = useCurrentUser().id;
  const { sectionId } = useSelection();
  const query = useLiveDocuments('sections', {
    where: [['storeId', '==', storeId]],
    orderBy: ['sort', 'asc'],
    limit: MAX_SECTION_COUNT,
  });
  const selectedSection = query.data?.find(({ id }) => id === sectionId) ?? query.data?.[0];
  return { ...query, selectedSection };
}

export function useSectionProducts(sectionId: string) {
  return useDocumentPages('products', {
    where: [
      ['storeId', '==', useCurrentUser().id],
      ['sectionId', '==', sectionId],
    ],
    orderBy: ['sort', 'asc'],
    limit: PRODUCT_PAGE_SIZE,
  });
}

/** Returns null while `text` is too short to search for. */
export function useProductSearch(text: string) {
  const storeId = useCurrentUser().id;
  const [query] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  const isEnabled = countCodePoints(normalizeSearchText(query)) >= MIN_SEARCH_LENGTH;
  const results = useOperationPages('searchStoreProducts', isEnabled ? { storeId, query } : null);
  return isEnabled ? results : null;
}
