import * as z from 'zod';
import { applyPercent, sumBy } from '../money/money';

export const paymentMethodSchema = z.enum(['cash', 'card', 'other']);
export type PaymentMethod = z.output<typeof paymentMethodSchema>;

/** A product with the name and unit price that it had when sold. */
const soldProductSchema = z.object({
  product_id: z.string(),
  name: z.string(),
  price_minor: z.number(),
  quantity: z.number(),
});
export type SoldProduct = z.output<typeof soldProductSchema>;

const saleEventSchema = z.object({
  change_id: z.string(),
  kind: z.enum(['payment_recorded', 'payment_corrected', 'payment_voided']),
  actor_email: z.string(),
  total_minor: z.number(),
  method: paymentMethodSchema,
  created_at: z.number(),
});
export type SaleEvent = z.output<typeof saleEventSchema>;

/** A recorded payment, for an appointment or for products alone. */
export const saleSchema = z.object({
  id: z.string(),
  /** The appointment's date, or the date on which a sale of products alone was recorded. */
  date: z.string(),
  appointment_id: z.string().nullable(),
  worker_id: z.string().nullable(),
  customer_id: z.string().nullable(),
  customer_name: z.string().nullable(),
  /** The appointment's price after `discount_minor`. */
  services_minor: z.number(),
  discount_minor: z.number(),
  products: z.array(soldProductSchema),
  /** The worker's rate when the sale was first credited to them. */
  product_commission_percent: z.number(),
  tip_minor: z.number(),
  method: paymentMethodSchema,
  voided: z.boolean(),
  /** Oldest first. */
  history: z.array(saleEventSchema).default([]),
  version: z.number(),
  created_at: z.number(),
  updated_at: z.number(),
});
export type Sale = z.output<typeof saleSchema>;

export function getProductsTotal({ products }: Pick<Sale, 'products'>): number {
  return sumBy(products, (product) => product.price_minor * product.quantity);
}

/** What the customer paid, tip included. */
export function getSaleTotal(sale: Pick<Sale, 'services_minor' | 'products' | 'tip_minor'>): number {
  return sale.services_minor + getProductsTotal(sale) + sale.tip_minor;
}

export function getProductCommission(sale: Sale): number {
  return applyPercent(getProductsTotal(sale), sale.product_commission_percent);
}
