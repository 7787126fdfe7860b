import { MAX_SECTION_COUNT } from '@super-delivery/domain';

import type { QueryDescription } from '../../services/backendClient';

// Opening a store reads at most 1 store + 100 sections + 51 products + one page of 30.
export const MAX_WHOLE_CATALOGUE_SIZE = 50;
const PAGE_SIZE = 30;

export function describeSectionQuery(storeId: string): QueryDescription<'sections'> {
  return {
    where: [['storeId', '==', storeId]],
    orderBy: ['sort', 'asc'],
    limit: MAX_SECTION_COUNT,
  };
}

/** A result longer than `MAX_WHOLE_CATALOGUE_SIZE` means that the catalogue must be paged. */
export function describeWholeCatalogueQuery(storeId: string): QueryDescription<'products'> {
  return { where: [['storeId', '==', storeId]], limit: MAX_WHOLE_CATALOGUE_SIZE + 1 };
}

export function describeProductPageQuery(
  storeId: string,
  sectionId: string,
): Required<QueryDescription<'products'>> {
  return {
    where: [
      ['storeId', '==', storeId],
      ['sectionId', '==', sectionId],
    ],
    orderBy: ['sort', 'asc'],
    limit: PAGE_SIZE,
  };
}
