import {
  createCustomer,
  type Absence,
  type Category,
  type Customer,
  type Product,
  type Service,
  type ShopCollectionName,
  type ShopDocuments,
  type TimeBlock,
  type Worker,
} from '@chairday/domain';
import { getRequiredData, getShopCollection, listData, type ShopScope } from '../../src/platform/firestore';
import type { TestShop } from './test-shop';
import { createTestId, createTestPhone } from './test-values';

export async function writeTestDocument<Name extends ShopCollectionName>(
  scope: ShopScope,
  name: Name,
  document: ShopDocuments[Name] & { id: string },
): Promise<ShopDocuments[Name]> {
  await getShopCollection(scope, name).doc(document.id).set(document);
  return document;
}

export async function readDocument<Name extends ShopCollectionName>(
  scope: ShopScope,
  name: Name,
  id: string,
): Promise<ShopDocuments[Name]> {
  return getRequiredData(await getShopCollection(scope, name).doc(id).get());
}

export async function listDocuments<Name extends ShopCollectionName>(
  scope: ShopScope,
  name: Name,
): Promise<ShopDocuments[Name][]> {
  return listData(await getShopCollection(scope, name).get());
}

export function createTestCategory(scope: ShopScope, fields: Partial<Category> = {}): Promise<Category> {
  return writeTestDocument(scope, 'categories', {
    id: createTestId(),
    kind: 'service',
    name: 'Hair',
    sort: 0,
    ...fields,
  });
}

const CATALOG_DEFAULTS = { available: true, archived: false, sort: 0 };

/** "Classic cut": 30 minutes for 25.00, in the category "Hair". */
export async function createTestService(scope: ShopScope, fields: Partial<Service> = {}): Promise<Service> {
  const category_id = fields.category_id ?? (await createTestCategory(scope, { id: 'hair' })).id;
  const defaults = { id: createTestId(), category_id, name: 'Classic cut', duration_min: 30, price_minor: 2500 };
  return writeTestDocument(scope, 'services', { ...CATALOG_DEFAULTS, ...defaults, ...fields });
}

/** "Matte clay" for 16.00, in the category "Styling". */
export async function createTestProduct(scope: ShopScope, fields: Partial<Product> = {}): Promise<Product> {
  const category_id =
    fields.category_id ?? (await createTestCategory(scope, { id: 'styling', kind: 'product', name: 'Styling' })).id;
  const defaults = { id: createTestId(), category_id, name: 'Matte clay', price_minor: 1600, stock_note: null };
  return writeTestDocument(scope, 'products', { ...CATALOG_DEFAULTS, ...defaults, ...fields });
}

/** "Marco": works the shop's opening hours, and is assigned every service that exists so far. */
export async function createTestWorker(testShop: TestShop, fields: Partial<Worker> = {}): Promise<Worker> {
  return writeTestDocument(testShop, 'workers', {
    id: createTestId(),
    name: 'Marco',
    phone: null,
    photo_url: null,
    active: true,
    max_per_day: null,
    min_notice_min: 0,
    sort: (await listDocuments(testShop, 'workers')).length,
    working_hours: testShop.shop.opening_hours,
    service_ids: (await listDocuments(testShop, 'services')).map((service) => service.id),
    service_commission_percent: 0,
    product_commission_percent: 0,
    ...fields,
  });
}

/** "Jonas Weber", with a unique phone number. */
export function createTestCustomer(scope: ShopScope, fields: Partial<Customer> = {}): Promise<Customer> {
  const defaults = { id: createTestId(), name: 'Jonas Weber', phone: createTestPhone(), email: null, notes: '' };
  const customer = createCustomer({ ...defaults, is_guest: false, ...fields }, Date.now());
  return writeTestDocument(scope, 'customers', { ...customer, ...fields });
}

export function createTestTimeBlock(
  scope: ShopScope,
  fields: Pick<TimeBlock, 'start' | 'end'> & Partial<TimeBlock>,
): Promise<TimeBlock> {
  return writeTestDocument(scope, 'time_blocks', { id: createTestId(), worker_id: null, reason: 'Lunch', ...fields });
}

export function createTestAbsence(
  scope: ShopScope,
  fields: Pick<Absence, 'worker_id' | 'start_date'> & Partial<Absence>,
): Promise<Absence> {
  return writeTestDocument(scope, 'absences', { id: createTestId(), end_date: fields.start_date, note: '', ...fields });
}
