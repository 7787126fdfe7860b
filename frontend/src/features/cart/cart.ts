import {
  MAX_CART_LINE_COUNT,
  MAX_QUANTITY,
  orderItemSchema,
  storeSchema,
  timeSchema,
  toCents,
  type Product,
} from '@super-delivery/domain';
import { sumBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';

const cartLineSchema = orderItemSchema.omit({ lineId: true });
export type CartLine = z.infer<typeof cartLineSchema>;

const sellerSchema = storeSchema.pick({ id: true, name: true, category: true });
export type Seller = z.infer<typeof sellerSchema>;

export const cartSchema = z.object({
  /** Null while `lines` is empty. */
  seller: sellerSchema.nullable(),
  lines: z.array(cartLineSchema),
  note: z.string(),
  cardMessage: z.string(),
  receiver: z.object({ name: z.string(), phone: z.string() }).nullable(),
  /** The first attempt to place this cart. Every retry reuses its `requestId`. */
  submission: z.object({ requestId: z.string(), submittedAt: timeSchema }).nullable(),
});
export type Cart = z.infer<typeof cartSchema>;

export const EMPTY_CART: Cart = {
  seller: null,
  lines: [],
  note: '',
  cardMessage: '',
  receiver: null,
  submission: null,
};

export function createLine(product: Product, qty: number, note: string): CartLine {
  const { id: productId, name, photoUrl, priceUsd: unitPrice } = product;
  return { productId, name, photoUrl, unitPrice, qty, note };
}

/** A product has one line for each distinct note. */
export function getLineKey({ productId, note }: CartLine): string {
  return `${productId}/${note}`;
}

export function countItems(lines: CartLine[]): number {
  return sumBy(lines, (line) => line.qty);
}

export function countProduct(lines: CartLine[], productId: string): number {
  return countItems(lines.filter((line) => line.productId === productId));
}

/** Merges lines with the same key and drops those with quantity 0. No lines is `EMPTY_CART`. */
export function replaceLines(cart: Cart, lines: CartLine[]): Cart {
  const mergedLines = uniqBy(lines, getLineKey)
    .map((line) => ({
      ...line,
      qty: countItems(lines.filter((other) => getLineKey(other) === getLineKey(line))),
    }))
    .filter((line) => line.qty > 0);
  return mergedLines.length === 0 ? EMPTY_CART : { ...cart, lines: mergedLines };
}

/** Starts a new cart when `seller` is not the seller of `cart`. */
export function addLine(cart: Cart, { id, name, category }: Seller, line: CartLine): Cart {
  const base = cart.seller?.id === id ? cart : { ...EMPTY_CART, seller: { id, name, category } };
  const repricedLines = base.lines.map((other) =>
    other.productId === line.productId ? { ...other, unitPrice: line.unitPrice } : other,
  );
  return replaceLines(base, [...repricedLines, line]);
}

export function updateLine(
  cart: Cart,
  line: CartLine,
  changes: Partial<Pick<CartLine, 'qty' | 'note'>>,
): Cart {
  return replaceLines(
    cart,
    cart.lines.map((other) =>
      getLineKey(other) === getLineKey(line) ? { ...other, ...changes } : other,
    ),
  );
}

export function findExceededLimit({ lines }: Cart): 'lineCount' | 'quantity' | null {
  if (lines.length > MAX_CART_LINE_COUNT) return 'lineCount';
  const exceedsQuantity = lines.some((line) => countProduct(lines, line.productId) > MAX_QUANTITY);
  return exceedsQuantity ? 'quantity' : null;
}

/** Compares `lines` with the store's current `products`, from which deleted ones are absent. */
export function compareWithCatalogue(lines: CartLine[], products: Product[]) {
  const availableLines: CartLine[] = [];
  const currentLines: CartLine[] = [];
  const soldOutNames = new Set<string>();
  const priceChanges = new Map<string, { name: string; oldCents: number; newCents: number }>();
  for (const line of lines) {
    const product = products.find(({ id }) => id === line.productId);
    if (!product?.available) {
      soldOutNames.add(line.name);
      continue;
    }
    availableLines.push(line);
    currentLines.push(createLine(product, line.qty, line.note));
    const [oldCents, newCents] = [toCents(line.unitPrice), toCents(product.priceUsd)];
    if (oldCents !== newCents)
      priceChanges.set(product.id, { name: line.name, oldCents, newCents });
  }
  return {
    /** The lines that are still for sale, unchanged. */
    availableLines,
    /** The lines that are still for sale, with current names, photos and prices. */
    currentLines,
    soldOutNames: Array.from(soldOutNames),
    priceChanges: Array.from(priceChanges.values()),
  };
}
export type CatalogueComparison = ReturnType<typeof compareWithCatalogue>;

export function listProductIds(lines: CartLine[]): string[] {
  return uniqBy(lines, (line) => line.productId).map((line) => line.productId);
}
