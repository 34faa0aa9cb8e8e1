import * as z from 'zod';

export const categoryKindSchema = z.enum(['service', 'product']);
export type CategoryKind = z.output<typeof categoryKindSchema>;

export const categorySchema = z.object({
  id: z.string(),
  kind: categoryKindSchema,
  name: z.string(),
  sort: z.number(),
});
export type Category = z.output<typeof categorySchema>;

const catalogItemSchema = z.object({
  id: z.string(),
  category_id: z.string(),
  name: z.string(),
  price_minor: z.number(),
  available: z.boolean(),
  /** Removed from the catalog, and kept so that history still has its name. */
  archived: z.boolean(),
  sort: z.number(),
});

export const serviceSchema = catalogItemSchema.extend({ duration_min: z.number() });
export type Service = z.output<typeof serviceSchema>;

export const productSchema = catalogItemSchema.extend({ stock_note: z.string().nullable() });
export type Product = z.output<typeof productSchema>;

export function isOffered(item: Pick<Service, 'available' | 'archived'>): boolean {
  return item.available && !item.archived;
}

export type CatalogItem = Service | Product;

/** The collection that holds the items of each kind of category. */
export const ITEM_COLLECTIONS = { service: 'services', product: 'products' } as const;

/** `categories` with those in `orderedIds` first, in that order, and `sort` renumbered from 0. */
export function orderCategories(categories: readonly Category[], orderedIds: readonly string[]): Category[] {
  const getRank = ({ id, sort }: Category): number =>
    orderedIds.includes(id) ? orderedIds.indexOf(id) : orderedIds.length + sort;
  return [...categories]
    .sort((first, second) => getRank(first) - getRank(second))
    .map((category, sort) => ({ ...category, sort }));
}
