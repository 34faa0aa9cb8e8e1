import * as z from 'zod';
import { amountSchema } from '../money/money';
import { createIdListSchema, emptySchema, idSchema, nameSchema, shortTextSchema } from '../platform/field-schemas';
import { LIMITS } from '../platform/limits';
import { defineOperation } from '../platform/operation';
import { categoryKindSchema, categorySchema, productSchema, serviceSchema } from './catalog';
import { suggestedServiceKeySchema } from './suggested-menu';

const itemRequestSchema = z.object({
  id: idSchema,
  category_id: idSchema,
  /** Creates the category `category_id` with this name when it does not exist. */
  new_category_name: nameSchema.nullable(),
  name: nameSchema,
  price_minor: amountSchema,
  available: z.boolean(),
});
export type CatalogItemRequest = z.output<typeof itemRequestSchema>;

export const saveCategoryOperation = defineOperation({
  name: 'saveCategory',
  access: 'member',
  request: z.object({ id: idSchema, kind: categoryKindSchema, name: nameSchema }),
  response: categorySchema,
});

export const deleteCategoryOperation = defineOperation({
  name: 'deleteCategory',
  access: 'member',
  request: z.object({ id: idSchema }),
  response: emptySchema,
});

/** Categories of `kind` that `ids` omits follow the listed ones, and unknown ids are ignored. */
export const reorderCategoriesOperation = defineOperation({
  name: 'reorderCategories',
  access: 'member',
  request: z.object({ kind: categoryKindSchema, ids: createIdListSchema(LIMITS.categoriesPerShop) }),
  response: emptySchema,
});

/** Saving an archived service restores it. */
export const saveServiceOperation = defineOperation({
  name: 'saveService',
  access: 'member',
  request: itemRequestSchema.extend({
    duration_min: z.int().min(5).max(480),
    /** The active workers who offer it. Null keeps the assignments. */
    worker_ids: createIdListSchema(LIMITS.workersPerShop).nullable(),
  }),
  response: serviceSchema,
});

/** Saving an archived product restores it. */
export const saveProductOperation = defineOperation({
  name: 'saveProduct',
  access: 'member',
  request: itemRequestSchema.extend({ stock_note: shortTextSchema.min(1).nullable() }),
  response: productSchema,
});

export const setCatalogItemStateOperation = defineOperation({
  name: 'setCatalogItemState',
  access: 'member',
  request: z.object({ kind: categoryKindSchema, id: idSchema, available: z.boolean(), archived: z.boolean() }),
  response: emptySchema,
});

/** Adds the services `keys` in the shop's language, and assigns them to every active worker. */
export const addSuggestedServicesOperation = defineOperation({
  name: 'addSuggestedServices',
  access: 'member',
  request: z.object({
    keys: z.array(suggestedServiceKeySchema).min(1).max(suggestedServiceKeySchema.options.length),
    haircut_price_minor: amountSchema,
  }),
  response: z.array(serviceSchema),
});
