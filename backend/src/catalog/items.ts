import {
  ITEM_COLLECTIONS,
  LIMITS,
  productSchema,
  serviceSchema,
  type CatalogItemRequest,
  type CategoryKind,
  type Product,
  type RequestOf,
  type ResponseOf,
  type saveProductOperation,
  type saveServiceOperation,
  type Service,
  type setCatalogItemStateOperation,
} from '@chairday/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { MemberContext } from '../platform/dependencies';
import { getRequiredData, getShopCollection, listData, type ShopScope } from '../platform/firestore';
import { assertWithinLimit, readNextSort } from '../platform/ordered-collection';
import { queryActiveWorkers } from '../team/workers';
import { resolveCategory } from './categories';

const ITEM_LIMITS = { service: LIMITS.servicesPerShop, product: LIMITS.productsPerShop };

/** Archived items do not count toward the limit. */
export function assertItemLimit(scope: ShopScope, kind: CategoryKind, addedCount = 1): Promise<void> {
  const listedItems = getShopCollection(scope, ITEM_COLLECTIONS[kind]).where('archived', '==', false);
  return assertWithinLimit(listedItems, ITEM_LIMITS[kind], addedCount);
}

/** Checks the category and the limit, stores a new category, and returns the fields that the server sets. */
async function prepareItem(
  transaction: Transaction,
  scope: ShopScope,
  kind: CategoryKind,
  request: CatalogItemRequest,
): Promise<Pick<Service, 'archived' | 'sort'>> {
  const items = getShopCollection(scope, ITEM_COLLECTIONS[kind]);
  const stored = (await transaction.get(items.doc(request.id))).data();
  if (stored === undefined || stored.archived) await assertItemLimit(scope, kind);
  const { category, isNew } = await resolveCategory(transaction, scope, {
    id: request.category_id,
    kind,
    newName: request.new_category_name,
  });
  if (isNew) transaction.create(getShopCollection(scope, 'categories').doc(category.id), category);
  return { archived: false, sort: stored?.sort ?? (await readNextSort(items)) };
}

/** Array transforms change only `serviceId`, so the workers are read without a lock. */
async function assignService(
  transaction: Transaction,
  scope: ShopScope,
  serviceId: string,
  workerIds: readonly string[],
): Promise<void> {
  for (const worker of listData(await queryActiveWorkers(scope).get())) {
    const isAssigned = workerIds.includes(worker.id);
    if (isAssigned === worker.service_ids.includes(serviceId)) continue;
    transaction.update(getShopCollection(scope, 'workers').doc(worker.id), {
      service_ids: isAssigned ? FieldValue.arrayUnion(serviceId) : FieldValue.arrayRemove(serviceId),
    });
  }
}

export function handleSaveService(
  context: MemberContext,
  request: RequestOf<typeof saveServiceOperation>,
): Promise<Service> {
  return context.db.runTransaction(async (transaction) => {
    const service = serviceSchema.parse({
      ...request,
      ...(await prepareItem(transaction, context, 'service', request)),
    });
    transaction.set(getShopCollection(context, 'services').doc(service.id), service);
    if (request.worker_ids !== null) await assignService(transaction, context, service.id, request.worker_ids);
    return service;
  });
}

export function handleSaveProduct(
  context: MemberContext,
  request: RequestOf<typeof saveProductOperation>,
): Promise<Product> {
  return context.db.runTransaction(async (transaction) => {
    const product = productSchema.parse({
      ...request,
      ...(await prepareItem(transaction, context, 'product', request)),
    });
    transaction.set(getShopCollection(context, 'products').doc(product.id), product);
    return product;
  });
}

export async function handleSetCatalogItemState(
  context: MemberContext,
  { kind, id, available, archived }: RequestOf<typeof setCatalogItemStateOperation>,
): Promise<ResponseOf<typeof setCatalogItemStateOperation>> {
  const reference = getShopCollection(context, ITEM_COLLECTIONS[kind]).doc(id);
  await context.db.runTransaction(async (transaction) => {
    const item = getRequiredData(await transaction.get(reference));
    if (item.archived && !archived) {
      await assertItemLimit(context, kind);
      await resolveCategory(transaction, context, { id: item.category_id, kind, newName: null });
    }
    transaction.update(reference, { available, archived });
  });
  return {};
}
