import type { Order } from '@super-delivery/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { compareWithCatalogue, EMPTY_CART, listProductIds, replaceLines } from './cart';
import { confirmCartReplacement, useCartStore } from './cartStore';
import { useOperationMutation } from '../../services/operations';
import { showToast } from '../../services/toast';

/** `reorder` fills the cart from a delivery order, at current prices, and opens Checkout. */
export function useReorder(): { reorder: (order: Order) => void; isReordering: boolean } {
  const { t } = useTranslation();
  const { mutate: getProducts, isPending } = useOperationMutation('getProducts');

  function reorder({ storeId, storeName, storeCategory, items, note }: Order) {
    if (storeId === null || storeName === null || storeCategory === null) return;
    const seller = { id: storeId, name: storeName, category: storeCategory };
    getProducts(
      { storeId, productIds: listProductIds(items) },
      {
        async onSuccess({ products }) {
          const { currentLines, soldOutNames } = compareWithCatalogue(items, products);
          if (currentLines.length === 0) {
            showToast(t('cart.reorder.allSoldOut'));
            router.push(`/store/${storeId}`);
            return;
          }
          if (!(await confirmCartReplacement())) return;
          useCartStore.setState(replaceLines({ ...EMPTY_CART, seller, note }, currentLines));
          if (soldOutNames.length > 0) {
            showToast(t('cart.reorder.someSoldOut', { names: soldOutNames.join(', ') }));
          }
          router.push('/checkout');
        },
      },
    );
  }

  return { reorder, isReordering: isPending };
}
