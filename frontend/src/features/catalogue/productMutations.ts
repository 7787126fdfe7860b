import type {
  CollectionName,
  OperationInput,
  OperationName,
  OperationOutput,
  Product,
} from '@super-delivery/domain';
import {
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { isEqual, omit } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { selectSection } from './catalogueQueries';
import {
  useBackendMutation,
  useInvalidateQueries,
  useOperationMutation,
} from '../../services/operations';
import { showToast } from '../../services/toast';

export type MoveDirection = OperationInput<'moveProduct'>['direction'];

/** The cached reads that contain products. */
export const PRODUCT_READS: (CollectionName | OperationName)[] = [
  'products',
  'searchStoreProducts',
];

function updatePages<Page>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (page: Page) => Page,
) {
  queryClient.setQueriesData<InfiniteData<Page>>({ queryKey }, (data) => {
    const nextData = data && { ...data, pages: data.pages.map(update) };
    // A write marks a query as fresh, so an unaffected query is not written.
    return isEqual(nextData, data) ? undefined : nextData;
  });
}

/**
 * Product lists are paged and have no listener. Returns a function that applies `update` to every
 * cached product, so that a change shows before the refetch. A null result removes the product.
 */
function useProductCacheUpdate() {
  const queryClient = useQueryClient();
  return (update: (product: Product) => Product | null) => {
    const updateAll = (products: Product[]) => products.flatMap((product) => update(product) ?? []);
    updatePages<Product[]>(queryClient, ['documentPages', 'products'], updateAll);
    updatePages<OperationOutput<'searchStoreProducts'>>(
      queryClient,
      ['operationPages', 'searchStoreProducts'],
      (page) => ({ ...page, items: updateAll(page.items) }),
    );
  };
}

export function useSaveProductMutation() {
  const { t } = useTranslation();
  const updateCache = useProductCacheUpdate();
  const invalidateQueries = useInvalidateQueries();
  return useOperationMutation('saveProduct', {
    onSuccess({ productId }, input) {
      const fields = omit(input, ['requestId', 'productId']);
      updateCache((product) => (product.id === productId ? { ...product, ...fields } : product));
      // A cache update marks its query as fresh, so the invalidation must follow it.
      invalidateQueries(PRODUCT_READS);
      selectSection(input.sectionId);
      showToast(t('catalogue.product.saved', { name: input.name }));
    },
  });
}

export function useDeleteProductMutation() {
  const updateCache = useProductCacheUpdate();
  const invalidateQueries = useInvalidateQueries();
  return useOperationMutation('deleteProduct', {
    onSuccess(_output, { productId }) {
      updateCache((product) => (product.id === productId ? null : product));
      invalidateQueries(PRODUCT_READS);
    },
  });
}

export function useAvailabilityMutation() {
  const updateCache = useProductCacheUpdate();
  return useBackendMutation(
    async (backend, { id, available }: Pick<Product, 'id' | 'available'>) => {
      const showAvailability = (value: boolean) =>
        updateCache((product) => (product.id === id ? { ...product, available: value } : product));
      showAvailability(available);
      try {
        await backend.updateDocument('products', id, { available });
        // A refetch during the write can have restored the previous value.
        showAvailability(available);
      } catch (error) {
        showAvailability(!available);
        throw error;
      }
    },
  );
}

interface ProductMove {
  product: Product;
  direction: MoveDirection;
  /** The product that it changes position with. Undefined when that page is not loaded. */
  neighbour: Product | undefined;
}

export function useMoveProductMutation() {
  const updateCache = useProductCacheUpdate();
  const invalidateQueries = useInvalidateQueries();
  return useBackendMutation(
    (backend, { product, direction, neighbour }: ProductMove) => {
      if (neighbour) {
        updateCache((cached) => {
          if (cached.id === product.id) return { ...neighbour, sort: product.sort };
          return cached.id === neighbour.id ? { ...product, sort: neighbour.sort } : cached;
        });
      }
      return backend.callOperation('moveProduct', { productId: product.id, direction });
    },
    { invalidates: PRODUCT_READS, onError: () => invalidateQueries(PRODUCT_READS) },
  );
}
