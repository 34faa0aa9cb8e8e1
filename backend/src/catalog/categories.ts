import {
  ITEM_COLLECTIONS,
  LIMITS,
  orderCategories,
  Refusal,
  type Category,
  type CategoryKind,
  type deleteCategoryOperation,
  type reorderCategoriesOperation,
  type RequestOf,
  type ResponseOf,
  type saveCategoryOperation,
} from '@chairday/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { MemberContext } from '../platform/dependencies';
import { getShopCollection, listData, type ShopScope } from '../platform/firestore';
import { assertWithinLimit, readNextSort } from '../platform/ordered-collection';

/** Returns the stored category `id`, or a new one named `newName` that the caller must store. */
export async function resolveCategory(
  transaction: Transaction,
  scope: ShopScope,
  { id, kind, newName }: { id: string; kind: CategoryKind; newName: string | null },
): Promise<{ category: Category; isNew: boolean }> {
  const categories = getShopCollection(scope, 'categories');
  const stored = (await transaction.get(categories.doc(id))).data();
  if (stored?.kind === kind) return { category: stored, isNew: false };
  if (stored !== undefined) {
    throw new Refusal('invalid_input', `Category ${id} has kind ${stored.kind}, expected ${kind}`, { field: 'kind' });
  }
  if (newName === null) throw new Refusal('not_found', `categories/${id} does not exist`);
  await assertWithinLimit(categories, LIMITS.categoriesPerShop);
  return { category: { id, kind, name: newName, sort: await readNextSort(categories) }, isNew: true };
}

export function handleSaveCategory(
  context: MemberContext,
  { id, kind, name }: RequestOf<typeof saveCategoryOperation>,
): Promise<Category> {
  return context.db.runTransaction(async (transaction) => {
    const { category } = await resolveCategory(transaction, context, { id, kind, newName: name });
    const saved = { ...category, name };
    transaction.set(getShopCollection(context, 'categories').doc(id), saved);
    return saved;
  });
}

/** Archived items do not keep a category alive: restoring one asks for its category again. */
export async function handleDeleteCategory(
  context: MemberContext,
  { id }: RequestOf<typeof deleteCategoryOperation>,
): Promise<ResponseOf<typeof deleteCategoryOperation>> {
  const reference = getShopCollection(context, 'categories').doc(id);
  await context.db.runTransaction(async (transaction) => {
    const category = (await transaction.get(reference)).data();
    if (category === undefined) return;
    const items = await transaction.get(
      getShopCollection(context, ITEM_COLLECTIONS[category.kind])
        .where('category_id', '==', id)
        .where('archived', '==', false)
        .limit(1),
    );
    if (!items.empty) throw new Refusal('category_not_empty', `Category ${id} has an item that is not archived`);
    transaction.delete(reference);
  });
  return {};
}

export async function handleReorderCategories(
  context: MemberContext,
  { kind, ids }: RequestOf<typeof reorderCategoriesOperation>,
): Promise<ResponseOf<typeof reorderCategoriesOperation>> {
  const categories = getShopCollection(context, 'categories');
  await context.db.runTransaction(async (transaction) => {
    const stored = listData(await transaction.get(categories.where('kind', '==', kind)));
    for (const { id, sort } of orderCategories(stored, ids)) transaction.update(categories.doc(id), { sort });
  });
  return {};
}
