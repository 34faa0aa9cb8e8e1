import type { MemberContext } from '@chairday/backend/src/platform/dependencies';
import { handleSaveSale } from '@chairday/backend/src/sales/save-sale';
import { DAY_MS } from '@chairday/domain';
import { DEMO_PRODUCTS } from './demo-catalog';
import type { DemoBooking } from './plan-bookings';
import type { RandomSource } from './RandomSource';

/** Each payment is a transaction of its own, so only the recent visits have one. */
const PAYMENT_DAY_COUNT = 14;

export function isPaid({ status, end }: DemoBooking, now: number): boolean {
  return status === 'completed' && end > now - PAYMENT_DAY_COUNT * DAY_MS;
}

/** Recording a payment also completes its appointment. */
export async function seedPayments(
  context: MemberContext,
  bookings: DemoBooking[],
  random: RandomSource,
): Promise<void> {
  for (const { id, end } of bookings.filter((booking) => isPaid(booking, context.now))) {
    await handleSaveSale(
      { ...context, now: end },
      {
        change_id: `pay-${id}`,
        sale_id: `sale-${id}`,
        expected_version: null,
        appointment_id: id,
        worker_id: null,
        products: random.drawBoolean(16) ? [{ product_id: random.drawItem(DEMO_PRODUCTS).id, quantity: 1 }] : [],
        discount_minor: random.drawBoolean(4) ? 500 : 0,
        tip_minor: random.drawItem([0, 0, 0, 200, 300, 400, 500]),
        method: random.drawBoolean(62) ? 'card' : 'cash',
      },
    );
  }
}
