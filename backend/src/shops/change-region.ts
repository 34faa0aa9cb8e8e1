import { fromWallClock, getCurrencyDecimals, LIMITS, Refusal, toWallClock, type Shop } from '@chairday/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { encodeFields, getShopCollection, type ShopScope } from '../platform/firestore';

type Region = Pick<Shop, 'timezone' | 'currency'>;

/**
 * Keeps the numbers that members entered when the zone or the currency changes: a price of 25 stays 25, and a block
 * at 12:00 stays at 12:00. Throws `region_locked` once the shop has an appointment or a sale.
 */
export async function changeRegion(
  transaction: Transaction,
  scope: ShopScope,
  before: Region,
  after: Region,
): Promise<void> {
  if (before.timezone === after.timezone && before.currency === after.currency) return;
  const [appointments, sales] = await Promise.all([
    transaction.get(getShopCollection(scope, 'appointments').limit(1)),
    transaction.get(getShopCollection(scope, 'sales').limit(1)),
  ]);
  if (!appointments.empty || !sales.empty) {
    throw new Refusal('region_locked', 'timezone and currency cannot change after the first appointment or sale');
  }
  const [services, products, blocks] = await Promise.all([
    transaction.get(getShopCollection(scope, 'services')),
    transaction.get(getShopCollection(scope, 'products')),
    transaction.get(getShopCollection(scope, 'time_blocks')),
  ]);

  const scale = 10 ** (getCurrencyDecimals(after.currency) - getCurrencyDecimals(before.currency));
  for (const item of [...services.docs, ...products.docs]) {
    const price_minor = Math.min(Math.round(item.data().price_minor * scale), LIMITS.amountMinor);
    transaction.update(item.ref.withConverter(null), { price_minor });
  }

  const convertInstant = (instant: number): number =>
    fromWallClock(toWallClock(instant, before.timezone), after.timezone);
  for (const block of blocks.docs) {
    const { start, end } = block.data();
    transaction.update(block.ref, encodeFields({ start: convertInstant(start), end: convertInstant(end) }));
  }
}
