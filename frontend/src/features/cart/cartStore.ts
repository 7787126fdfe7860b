import { MAX_CART_LINE_COUNT, MAX_QUANTITY, type Product } from '@super-delivery/domain';

import {
  addLine,
  cartSchema,
  countProduct,
  createLine,
  EMPTY_CART,
  findExceededLimit,
  replaceLines,
  updateLine,
  type Cart,
  type CartLine,
  type Seller,
} from './cart';
import { i18n } from '../../i18n';
import { requestConfirmation } from '../../services/confirmation';
import { playTapHaptic } from '../../services/haptics';
import { showToast } from '../../services/toast';
import { createUserStore } from '../../services/userStorage';

const LIMITS = { lineCount: MAX_CART_LINE_COUNT, quantity: MAX_QUANTITY };

export const useCartStore = createUserStore('cart', cartSchema, EMPTY_CART);

/** Renders its component again only when the quantity of `productId` changes. */
export function useProductQuantity(productId: string): number {
  return useCartStore((cart) => countProduct(cart.lines, productId));
}

/** Returns false, and names the limit to the user, when `cart` exceeds one. */
function commitCart(cart: Cart): boolean {
  const limitName = findExceededLimit(cart);
  if (limitName) showToast(i18n.t(`cart.limits.${limitName}`, { limit: LIMITS[limitName] }));
  else useCartStore.setState(cart);
  return limitName === null;
}

export function clearCart(): void {
  useCartStore.setState(EMPTY_CART);
}

/** Resolves to true at once when the cart is empty. */
export async function confirmCartReplacement(): Promise<boolean> {
  const { seller } = useCartStore.getState();
  if (!seller) return true;
  return requestConfirmation({
    title: i18n.t('cart.replace.title'),
    message: i18n.t('cart.replace.message', { store: seller.name }),
    confirmLabel: i18n.t('cart.replace.confirm'),
    cancelLabel: i18n.t('cart.replace.cancel'),
  });
}

/** Resolves to whether the product was added. */
export async function addToCart(seller: Seller, product: Product, qty = 1, note = '') {
  const currentSeller = useCartStore.getState().seller;
  const isOtherStore = currentSeller !== null && currentSeller.id !== seller.id;
  if (isOtherStore && !(await confirmCartReplacement())) return false;
  playTapHaptic();
  return commitCart(addLine(useCartStore.getState(), seller, createLine(product, qty, note)));
}

export function changeLine(line: CartLine, changes: Parameters<typeof updateLine>[2]): void {
  commitCart(updateLine(useCartStore.getState(), line, changes));
}

/** Applies the difference to the product's most recent line. */
export function changeProductQuantity(productId: string, quantity: number): void {
  const { lines } = useCartStore.getState();
  const line = lines.filter((candidate) => candidate.productId === productId).pop();
  if (line) changeLine(line, { qty: line.qty + quantity - countProduct(lines, productId) });
}

export function setCartLines(lines: CartLine[]): void {
  commitCart(replaceLines(useCartStore.getState(), lines));
}
