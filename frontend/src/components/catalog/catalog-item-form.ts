import {
  createAmountInputSchema,
  createNumberInputSchema,
  nameSchema,
  saveServiceOperation,
  shortTextSchema,
  toDecimalText,
  type CatalogItem,
  type Category,
  type Worker,
} from '@chairday/domain';
import type { Control } from 'react-hook-form';
import * as z from 'zod';

const DEFAULT_DURATION_MIN = 30;

/** The fields of a service and of a product. Each kind's request takes its own. */
export interface ItemFormValues {
  id: string;
  name: string;
  price_minor: string;
  available: boolean;
  category_id: string;
  /** The name of the selected category. The server uses it only when that category does not exist. */
  new_category_name: string;
  duration_min: string;
  worker_ids: string[];
  stock_note: string;
}

export type ItemFormOutput = Omit<ItemFormValues, 'price_minor' | 'duration_min'> &
  Record<'price_minor' | 'duration_min', number>;
export type ItemFormControl = Control<ItemFormValues, unknown, ItemFormOutput>;

export function createItemFormSchema(currency: string): z.ZodType<ItemFormOutput, ItemFormValues> {
  const { shape } = saveServiceOperation.request;
  return z.object({
    ...shape,
    price_minor: createAmountInputSchema(currency),
    new_category_name: nameSchema,
    duration_min: createNumberInputSchema(shape.duration_min),
    worker_ids: shape.worker_ids.unwrap(),
    stock_note: shortTextSchema,
  });
}

export function createNewItemValues(
  id: string,
  category: Pick<Category, 'id' | 'name'>,
  workers: readonly Worker[],
): ItemFormValues {
  return {
    id,
    name: '',
    price_minor: '',
    available: true,
    category_id: category.id,
    new_category_name: category.name,
    duration_min: String(DEFAULT_DURATION_MIN),
    worker_ids: workers.map((worker) => worker.id),
    stock_note: '',
  };
}

export function toItemFormValues(
  item: CatalogItem,
  category: Pick<Category, 'id' | 'name'>,
  workers: readonly Worker[],
  currency: string,
): ItemFormValues {
  const assignedWorkers = workers.filter((worker) => worker.service_ids.includes(item.id));
  return {
    ...createNewItemValues(item.id, category, assignedWorkers),
    name: item.name,
    price_minor: toDecimalText(item.price_minor, currency),
    available: item.available,
    ...('duration_min' in item ? { duration_min: String(item.duration_min) } : { stock_note: item.stock_note ?? '' }),
  };
}
