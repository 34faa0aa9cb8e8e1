import * as z from 'zod';

export const paymentMethodSchema = z.enum(['cash', 'card', 'other']);
export type PaymentMethod = z.output<typeof paymentMethodSchema>;

/** A recorded payment, for an appointment or for products alone. */
export const saleSchema = z.object({
  id: z.string(),
  date: z.string(),
  appointment_id: z.string().nullable(),
  worker_id: z.string().nullable(),
  customer_id: z.string().nullable(),
  customer_name: z.string().nullable(),
  /** The appointment's price after `discount_minor`. */
  services_minor: z.number(),
  discount_minor: z.number(),
  products: z.array(
    z.object({ product_id: z.string(), name: z.string(), price_minor: z.number(), quantity: z.number() }),
  ),
  /** The worker's rate when the sale was first recorded. */
  product_commission_percent: z.number(),
  tip_minor: z.number(),
  method: paymentMethodSchema,
  voided: z.boolean(),
  version: z.number(),
  created_at: z.number(),
  updated_at: z.number(),
});
export type Sale = z.output<typeof saleSchema>;
