import type { Product, Section, StoreCategory } from '@super-delivery/domain';
import { chunk, sortBy } from 'es-toolkit';

export type CatalogueRow =
  | { kind: 'heading'; id: string; section: Section }
  | { kind: 'products'; id: string; products: Product[] };

export function getColumnCount(category: StoreCategory): 1 | 2 {
  return category === 'groceries' || category === 'shop' ? 2 : 1;
}

export function createProductRows(products: Product[], category: StoreCategory): CatalogueRow[] {
  return chunk(products, getColumnCount(category)).map((rowProducts) => ({
    kind: 'products',
    id: rowProducts.map((product) => product.id).join('/'),
    products: rowProducts,
  }));
}

/** Returns each section that has products as a heading followed by its product rows. */
export function createSectionRows(
  sections: Section[],
  products: Product[],
  category: StoreCategory,
): CatalogueRow[] {
  return sections.flatMap((section): CatalogueRow[] => {
    const sectionProducts = products.filter((product) => product.sectionId === section.id);
    if (sectionProducts.length === 0) return [];
    return [
      { kind: 'heading', id: section.id, section },
      ...createProductRows(sortBy(sectionProducts, ['sort', 'id']), category),
    ];
  });
}
