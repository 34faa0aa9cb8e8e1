import * as z from 'zod';
import { sumBy } from '../money/money';
import { getProductCommission, getProductsTotal, getSaleTotal, type PaymentMethod, type Sale } from './sale';

const methodTotalSchema = z.object({ sale_count: z.number(), total_minor: z.number() });

const salesTotalsSchema = z.object({
  products_minor: z.number(),
  tip_minor: z.number(),
  product_commission_minor: z.number(),
});
export type SalesTotals = z.output<typeof salesTotalsSchema>;

/** The `payments` section of `daily_stats`. Voided sales count nowhere. */
export const dayPaymentsSchema = z.object({
  methods: z.object({ cash: methodTotalSchema, card: methodTotalSchema, other: methodTotalSchema }),
  /** Includes the sales that are credited to no worker. */
  shop: salesTotalsSchema,
  workers: z.record(z.string(), salesTotalsSchema),
});
export type DayPayments = z.output<typeof dayPaymentsSchema>;

function sumSales(sales: readonly Sale[]): SalesTotals {
  return {
    products_minor: sumBy(sales, getProductsTotal),
    tip_minor: sumBy(sales, (sale) => sale.tip_minor),
    product_commission_minor: sumBy(sales, getProductCommission),
  };
}

/** Recomputes a day's payment totals from all of its sales. */
export function summarizeDayPayments(daySales: readonly Sale[]): DayPayments {
  const sales = daySales.filter((sale) => !sale.voided);
  const workerIds = [...new Set(sales.flatMap((sale) => sale.worker_id ?? []))];
  const sumMethod = (method: PaymentMethod): z.output<typeof methodTotalSchema> => {
    const methodSales = sales.filter((sale) => sale.method === method);
    return { sale_count: methodSales.length, total_minor: sumBy(methodSales, getSaleTotal) };
  };
  return {
    methods: { cash: sumMethod('cash'), card: sumMethod('card'), other: sumMethod('other') },
    shop: sumSales(sales),
    workers: Object.fromEntries(workerIds.map((id) => [id, sumSales(sales.filter((sale) => sale.worker_id === id))])),
  };
}
