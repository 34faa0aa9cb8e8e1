import type { RequestOf, Sale, saveSaleOperation } from '@chairday/domain';
import { handleSaveSale } from '../../src/sales/save-sale';
import { handleVoidSale } from '../../src/sales/void-sale';
import { createHandlerContext, createTestId, type TestShop } from '../support';

export type SaveSaleRequest = RequestOf<typeof saveSaleOperation>;

/** A `saveSale` request that records a cash payment without products, discount or tip. */
export function createSaleRequest(fields: Partial<SaveSaleRequest>): SaveSaleRequest {
  return {
    change_id: createTestId(),
    sale_id: createTestId(),
    expected_version: null,
    appointment_id: null,
    worker_id: null,
    products: [],
    discount_minor: 0,
    tip_minor: 0,
    method: 'cash',
    ...fields,
  };
}

export async function recordTestSale(
  testShop: TestShop,
  fields: Partial<SaveSaleRequest>,
  now = Date.now(),
): Promise<Sale> {
  return (await handleSaveSale(createHandlerContext(testShop, { now }), createSaleRequest(fields))).sale;
}

/** Saves `sale` again with `fields` changed. */
export function correctTestSale(
  testShop: TestShop,
  sale: Sale,
  fields: Partial<SaveSaleRequest>,
  now = Date.now(),
): Promise<Sale> {
  const { appointment_id, worker_id, products, discount_minor, tip_minor, method } = sale;
  const recorded = { appointment_id, worker_id, products, discount_minor, tip_minor, method };
  return recordTestSale(testShop, { ...recorded, sale_id: sale.id, expected_version: sale.version, ...fields }, now);
}

export async function voidTestSale(testShop: TestShop, sale: Sale, now = Date.now()): Promise<Sale> {
  const request = { change_id: createTestId(), sale_id: sale.id, expected_version: sale.version };
  return (await handleVoidSale(createHandlerContext(testShop, { now }), request)).sale;
}
