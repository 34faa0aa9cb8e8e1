import { MAX_PRODUCT_QUANTITY, sumBy, type Appointment, type Sale, type SoldProduct } from '@chairday/domain';

/** The fields of a sale that the payment form edits. */
export type SaleDraft = Pick<Sale, 'products' | 'discount_minor' | 'tip_minor' | 'method' | 'worker_id'>;

export function createSaleDraft(sale: Sale | null): SaleDraft {
  if (sale === null) return { products: [], discount_minor: 0, tip_minor: 0, method: 'cash', worker_id: null };
  const { products, discount_minor, tip_minor, method, worker_id } = sale;
  return { products, discount_minor, tip_minor, method, worker_id };
}

/** The price of the appointment's services before any discount. */
export function getFullPrice(appointment: Appointment | null): number {
  return sumBy(appointment?.services ?? [], (service) => service.price_minor);
}

/** Adds `difference` to the quantity of `product`. A new product is appended, and one at zero is removed. */
export function changeQuantity(
  products: readonly SoldProduct[],
  product: Omit<SoldProduct, 'quantity'>,
  difference: number,
): SoldProduct[] {
  const isListed = products.some((line) => line.product_id === product.product_id);
  return (isListed ? products : [...products, { ...product, quantity: 0 }])
    .map((line) =>
      line.product_id === product.product_id
        ? { ...line, quantity: Math.min(MAX_PRODUCT_QUANTITY, line.quantity + difference) }
        : line,
    )
    .filter((line) => line.quantity > 0);
}
