import { DAY_MS, HOUR_MS, Refusal } from '@chairday/domain';
import { getShopCollection, listData } from '../platform/firestore';
import { consumeRateLimits } from '../platform/rate-limit';
import type { PortalContext } from './portal-context';

export const ONLINE_LIMITS = { perPhonePerDay: 8, perAddressPerHour: 20, perShopPerDay: 500 };

/** Counts one booking or reschedule. Throws `rate_limited`. */
export async function consumeOnlineLimits(context: PortalContext, phone: string | null): Promise<void> {
  const { shop, clientAddress } = context;
  await consumeRateLimits(context, [
    { key: `portal-address:${clientAddress}`, maxCount: ONLINE_LIMITS.perAddressPerHour, windowMs: HOUR_MS },
    { key: `portal-shop:${shop.id}`, maxCount: ONLINE_LIMITS.perShopPerDay, windowMs: DAY_MS },
    ...(phone === null
      ? []
      : [{ key: `portal-phone:${shop.id}:${phone}`, maxCount: ONLINE_LIMITS.perPhonePerDay, windowMs: DAY_MS }]),
  ]);
}

/** A block applies to the phone, whatever name is typed with it. The page shows the same text as for a rate limit. */
export async function assertPhoneNotBlocked(context: PortalContext, phone: string): Promise<void> {
  const customers = listData(await getShopCollection(context, 'customers').where('phone', '==', phone).get());
  if (customers.some((customer) => customer.online_booking_blocked)) {
    throw new Refusal('not_permitted', 'The phone is blocked from online booking');
  }
}
