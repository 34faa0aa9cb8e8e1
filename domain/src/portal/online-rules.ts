import type { Appointment } from '../appointments/appointment';
import { isActiveStatus } from '../appointments/status';
import type { Shop } from '../shop/shop';
import { addDays, HOUR_MS } from '../time/calendar-date';
import { toDate } from '../time/time-zone';

/** The first and last date that customers can book. */
export function getOnlineDateRange(
  shop: Pick<Shop, 'timezone' | 'online_booking_days_ahead'>,
  now: number,
): { firstDate: string; lastDate: string } {
  const firstDate = toDate(now, shop.timezone);
  return { firstDate, lastDate: addDays(firstDate, shop.online_booking_days_ahead) };
}

/** The last instant at which a customer can reschedule or cancel. */
export function getChangeDeadline(shop: Pick<Shop, 'online_change_cutoff_hours'>, start: number): number {
  return start - shop.online_change_cutoff_hours * HOUR_MS;
}

export function canChangeOnline(
  shop: Pick<Shop, 'online_change_cutoff_hours'>,
  { status, start }: Pick<Appointment, 'status' | 'start'>,
  now: number,
): boolean {
  return isActiveStatus(status) && now <= getChangeDeadline(shop, start);
}
