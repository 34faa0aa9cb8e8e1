import {
  getSuggestedPrice,
  SUGGESTED_CATEGORIES,
  SUGGESTED_SERVICES,
  suggestedServiceKeySchema,
  type addSuggestedServicesOperation,
  type RequestOf,
  type Service,
} from '@chairday/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { MemberContext } from '../platform/dependencies';
import { getShopCollection, listData, readSnapshots } from '../platform/firestore';
import { readNextSort } from '../platform/ordered-collection';
import { queryActiveWorkers } from '../team/workers';
import { resolveCategory } from './categories';
import { assertItemLimit } from './items';

type MenuRequest = RequestOf<typeof addSuggestedServicesOperation>;

/** Ids derive from the keys, so a retry stores nothing twice. */
function getSuggestedId(key: string): string {
  return `suggested-${key}`;
}

function createServices({ shop }: MemberContext, request: MenuRequest, firstSort: number): Service[] {
  const keys = suggestedServiceKeySchema.options.filter((key) => request.keys.includes(key));
  return keys.map((key, index) => ({
    id: getSuggestedId(key),
    category_id: getSuggestedId(SUGGESTED_SERVICES[key].category),
    name: SUGGESTED_SERVICES[key].names[shop.language],
    duration_min: SUGGESTED_SERVICES[key].durationMin,
    price_minor: getSuggestedPrice(key, request.haircut_price_minor),
    available: true,
    archived: false,
    sort: firstSort + index,
  }));
}

/** Returns the added services. One that is in the catalog already stays as it is. */
export async function handleAddSuggestedServices(context: MemberContext, request: MenuRequest): Promise<Service[]> {
  const services = getShopCollection(context, 'services');
  const suggested = createServices(context, request, await readNextSort(services));
  const suggestedIds = suggested.map((service) => service.id);
  const workers = listData(await queryActiveWorkers(context).get());

  return context.db.runTransaction(async (transaction) => {
    const snapshots = await readSnapshots(transaction, services, suggestedIds);
    const added = suggested.filter((_, index) => snapshots[index]?.data()?.archived !== false);
    if (added.length === 0) return [];
    await assertItemLimit(context, 'service', added.length);

    const categories = await Promise.all(
      Object.entries(SUGGESTED_CATEGORIES)
        .map(([key, names]) => ({ id: getSuggestedId(key), newName: names[context.shop.language] }))
        .filter(({ id }) => added.some((service) => service.category_id === id))
        .map((category) => resolveCategory(transaction, context, { ...category, kind: 'service' })),
    );

    for (const [index, { category }] of categories.filter(({ isNew }) => isNew).entries()) {
      const reference = getShopCollection(context, 'categories').doc(category.id);
      transaction.create(reference, { ...category, sort: category.sort + index });
    }
    for (const service of added) transaction.set(services.doc(service.id), service);
    const service_ids = FieldValue.arrayUnion(...added.map((service) => service.id));
    for (const { id } of workers) transaction.update(getShopCollection(context, 'workers').doc(id), { service_ids });
    return added;
  });
}
