import type { Store } from '@super-delivery/domain';
import { useMemo } from 'react';

import {
  describeProductPageQuery,
  describeSectionQuery,
  describeWholeCatalogueQuery,
  MAX_WHOLE_CATALOGUE_SIZE,
} from './catalogueQueries';
import { createProductRows, createSectionRows } from './catalogueRows';
import { useLiveDocuments } from '../../services/liveData';
import { useDocumentPages } from '../../services/pagedData';

/**
 * A small catalogue is loaded whole and live, as one list with section headings. A large one is
 * paged, and lists only the section `sectionId`, which defaults to the first.
 */
export function useCatalogue({ id: storeId, category }: Store, sectionId: string | null) {
  const sectionsQuery = useLiveDocuments('sections', describeSectionQuery(storeId));
  const productsQuery = useLiveDocuments('products', describeWholeCatalogueQuery(storeId));
  const allSections = sectionsQuery.data;
  const products = productsQuery.data;
  const isPaged = products !== undefined && products.length > MAX_WHOLE_CATALOGUE_SIZE;

  const sections = (allSections ?? []).filter(
    ({ id }) => isPaged || products?.some((product) => product.sectionId === id),
  );
  const selectedSection = sections.find(({ id }) => id === sectionId) ?? sections[0];
  const pagesQuery = useDocumentPages(
    'products',
    isPaged && selectedSection ? describeProductPageQuery(storeId, selectedSection.id) : null,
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
