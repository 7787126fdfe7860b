import { MAX_CART_LINE_COUNT, type Product } from '@super-delivery/domain';
import { range } from 'es-toolkit';

import {
  addLine,
  compareWithCatalogue,
  createLine,
  EMPTY_CART,
  findExceededLimit,
  updateLine,
  type CartLine,
  type Seller,
} from './cart';

const SELLER: Seller = { id: 'noodle-shop', name: 'Riverside Noodle', category: 'food' };
const SOUP: Product = {
  id: 'soup',
  storeId: SELLER.id,
  sectionId: 'menu',
  name: 'Beef kuy teav',
  description: '',
  priceUsd: 3.5,
  photoUrl: null,
  available: true,
  sort: 0,
};
const PLAIN_LINE = createLine(SOUP, 1, '');
const NOTED_LINE = createLine(SOUP, 2, 'No chilli');

function buildCart(lines: CartLine[]) {
  return lines.reduce((cart, line) => addLine(cart, SELLER, line), EMPTY_CART);
}

describe('addLine', () => {
  it('sums the quantities of lines with the same product and note', () => {
    expect(buildCart([NOTED_LINE, NOTED_LINE]).lines).toEqual([{ ...NOTED_LINE, qty: 4 }]);
  });

  it('keeps a separate line for a different note', () => {
    expect(buildCart([PLAIN_LINE, NOTED_LINE]).lines).toEqual([PLAIN_LINE, NOTED_LINE]);
  });

  it("applies the added line's price to the product's earlier lines", () => {
    const { lines } = buildCart([PLAIN_LINE, { ...NOTED_LINE, unitPrice: 4 }]);
    expect(lines.map((line) => line.unitPrice)).toEqual([4, 4]);
  });

  it('discards the lines, note and submission of another seller', () => {
    const submission = { requestId: 'request', submittedAt: 1 };
    const cart = { ...buildCart([PLAIN_LINE]), note: 'No bag', submission };
    const florist: Seller = { id: 'florist', name: 'Lotus', category: 'flowers' };
    const roses = { ...PLAIN_LINE, productId: 'roses' };

    expect(addLine(cart, florist, roses)).toEqual({
      ...EMPTY_CART,
      seller: florist,
      lines: [roses],
    });
  });
});

describe('updateLine', () => {
  it('removes a line whose quantity becomes 0', () => {
    const cart = updateLine(buildCart([PLAIN_LINE, NOTED_LINE]), PLAIN_LINE, { qty: 0 });
    expect(cart.lines).toEqual([NOTED_LINE]);
  });

  it('resets the cart when its last line is removed', () => {
    const cart = { ...buildCart([PLAIN_LINE]), note: 'No bag' };
    expect(updateLine(cart, PLAIN_LINE, { qty: 0 })).toEqual(EMPTY_CART);
  });

  it('merges two lines when their notes become equal', () => {
    const cart = updateLine(buildCart([PLAIN_LINE, NOTED_LINE]), NOTED_LINE, { note: '' });
    expect(cart.lines).toEqual([{ ...PLAIN_LINE, qty: 3 }]);
  });
});

describe('findExceededLimit', () => {
  it.each([
    [97, null],
    [98, 'quantity'],
  ])('with 2 + %i of one product returns %s', (qty, expectedLimit) => {
    expect(findExceededLimit(buildCart([NOTED_LINE, { ...PLAIN_LINE, qty }]))).toBe(expectedLimit);
  });

  it.each([
    [MAX_CART_LINE_COUNT, null],
    [MAX_CART_LINE_COUNT + 1, 'lineCount'],
  ])('with %i lines returns %s', (lineCount, expectedLimit) => {
    const lines = range(lineCount).map((index) => ({ ...PLAIN_LINE, productId: `p${index}` }));
    expect(findExceededLimit(buildCart(lines))).toBe(expectedLimit);
  });
});

describe('compareWithCatalogue', () => {
  const lines = [PLAIN_LINE, NOTED_LINE];

  it('reports nothing for an unchanged product', () => {
    expect(compareWithCatalogue(lines, [SOUP])).toMatchObject({
      soldOutNames: [],
      priceChanges: [],
    });
  });

  it.each([
    ['an unavailable', [{ ...SOUP, available: false }]],
    ['a deleted', []],
  ])('reports %s product as sold out once', (_description, products) => {
    expect(compareWithCatalogue(lines, products)).toMatchObject({
      soldOutNames: [SOUP.name],
      availableLines: [],
    });
  });

  it('reports a price change once per product', () => {
    expect(compareWithCatalogue(lines, [{ ...SOUP, priceUsd: 4.1 }]).priceChanges).toEqual([
      { name: SOUP.name, oldCents: 350, newCents: 410 },
    ]);
  });

  it('keeps the quantity and note of a repriced line', () => {
    expect(compareWithCatalogue([NOTED_LINE], [{ ...SOUP, priceUsd: 4 }]).currentLines).toEqual([
      { ...NOTED_LINE, unitPrice: 4 },
    ]);
  });
});
