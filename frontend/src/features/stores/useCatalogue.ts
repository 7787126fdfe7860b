import { MAX_SECTION_COUNT, type Store } from '@super-delivery/domain';
import { useMemo } from 'react';

import { createProductRows, createSectionRows } from './catalogueRows';
import { useLiveDocuments } from '../../services/liveData';
import { useDocumentPages } from '../../services/pagedData';

// Opening a store reads at most 1 store + 100 sections + 51 products + one page of 30.
const MAX_WHOLE_CATALOGUE_SIZE = 50;
const PAGE_SIZE = 30;

/**
 * A small catalogue is loaded whole and live, as one list with section headings. A large one is
 * paged, and lists only the section `sectionId`, which defaults to the first.
 */
export function useCatalogue({ id: storeId, category }: Store, sectionId: string | null) {
  const sectionsQuery = useLiveDocuments('sections', {
    where: [['storeId', '==', storeId]],
    orderBy: ['sort', 'asc'],
    limit: MAX_SECTION_COUNT,
  });
  const productsQuery = useLiveDocuments('products', {
    where: [['storeId', '==', storeId]],
    limit: MAX_WHOLE_CATALOGUE_SIZE + 1,
  });
  const allSections = sectionsQuery.data;
  const products = productsQuery.data;
  const isPaged = products !== undefined && products.length > MAX_WHOLE_CATALOGUE_SIZE;

  const sections = (allSections ?? []).filter(
    ({ id }) => isPaged || products?.some((product) => product.sectionId === id),
  );
  const selectedSection = sections.find(({ id }) => id === sectionId) ?? sections[0];
  const pagesQuery = useDocumentPages(
    'products',
    isPaged && selectedSection
      ? {
          where: [
            ['storeId', '==', storeId],
            ['sectionId', '==', selectedSection.id],
          ],
          orderBy: ['sort', 'asc'],
          limit: PAGE_SIZE,
        }
      : null,
  );

  const pagedProducts = pagesQuery.data;
  const rows = useMemo(() => {
    if (isPaged) return pagedProducts && createProductRows(pagedProducts, category);
    return allSections && products && createSectionRows(allSections, products, category);
  }, [isPaged, pagedProducts, allSections, products, category]);

  const wholeQuery = {
    error: sectionsQuery.error ?? productsQuery.error,
    refetch: () => [sectionsQuery.refetch(), productsQuery.refetch()],
  };
  const query = { ...(isPaged && selectedSection ? pagesQuery : wholeQuery), data: rows };
  const isSectionComplete = isPaged && rows !== undefined && !pagesQuery.hasNextPage;
  return { sections, selectedSection, isPaged, isSectionComplete, query };
}
