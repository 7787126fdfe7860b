import type { OperationInput, OperationOutput, Product } from '@super-delivery/domain';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { omit } from 'es-toolkit';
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
export const PRODUCT_READS = ['products', 'searchStoreProducts'] as const;
const invalidates = [...PRODUCT_READS];

/**
 * Product lists are paged and have no listener. Returns a function that applies `update` to every
 * cached product, so that a change shows before the refetch. A null result removes the product.
 */
function useProductCacheUpdate() {
  const queryClient = useQueryClient();
  return (update: (product: Product) => Product | null) => {
    const updateAll = (products: Product[]) => products.flatMap((product) => update(product) ?? []);
    queryClient.setQueriesData<InfiniteData<Product[]>>(
      { queryKey: ['documentPages', 'products'] },
      (data) => data && { ...data, pages: data.pages.map(updateAll) },
    );
    queryClient.setQueriesData<InfiniteData<OperationOutput<'searchStoreProducts'>>>(
      { queryKey: ['operationPages', 'searchStoreProducts'] },
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({ ...page, items: updateAll(page.items) })),
        },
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
      invalidateQueries(invalidates);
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
      invalidateQueries(invalidates);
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
    { invalidates, onError: () => invalidateQueries(invalidates) },
  );
}
