import type { OperationOutput, Product } from '@super-delivery/domain';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useOperationQuery } from '../../services/operations';
import { queryKeys } from '../../services/queryKeys';
import type { QueryState } from '../../services/queryState';
import { useCurrentUser } from '../../services/session';

function createLookupInput(storeId: string, productId: string) {
  return { storeId, productIds: [productId] };
}

export function openNewProduct(): void {
  router.push('/merchant/product');
}

/** Returns a function that opens the editor with a listed product, also while offline. */
export function useOpenProduct() {
  const queryClient = useQueryClient();
  return (product: Product) => {
    queryClient.setQueryData<OperationOutput<'getProducts'>>(
      queryKeys.operation('getProducts', createLookupInput(product.storeId, product.id)),
      { products: [product] },
    );
    router.push({ pathname: '/merchant/product', params: { id: product.id } });
  };
}

/** `data` is null when the product does not exist or `productId` is undefined. */
export function useProduct(productId: string | undefined): QueryState<Product | null> {
  const storeId = useCurrentUser().id;
  const { data, error, refetch } = useOperationQuery(
    'getProducts',
    productId ? createLookupInput(storeId, productId) : null,
  );
  return { data: productId ? data && (data.products[0] ?? null) : null, error, refetch };
}
