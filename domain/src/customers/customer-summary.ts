import * as z from 'zod';
import type { Appointment } from '../appointments/appointment';
import { isActiveStatus } from '../appointments/status';
import { sumBy } from '../money/money';
import { countDaysBetween, DAY_MS } from '../time/calendar-date';
import { compareByStart } from '../time/interval';

const RECENT_VISIT_COUNT = 6;

export const customerSummarySchema = z.object({
  visit_count: z.number(),
  spend_minor: z.number(),
  no_show_count: z.number(),
  last_visit_at: z.number().nullable(),
  next_visit_at: z.number().nullable(),
  /** The last visit plus the usual interval. Null while a visit is booked, or without an interval. */
  due_at: z.number().nullable(),
  usual_interval_days: z.number().nullable(),
  usual_service_ids: z.array(z.string()),
  usual_worker_id: z.string().nullable(),
});
export type CustomerSummary = z.output<typeof customerSummarySchema>;

/** The latest of the appointments whose key occurs most often. */
function findMostCommon(appointments: Appointment[], getKey: (item: Appointment) => string): Appointment | undefined {
  const countKey = (item: Appointment): number => appointments.filter((other) => getKey(other) === getKey(item)).length;
  return [...appointments].sort((first, second) => countKey(first) - countKey(second)).at(-1);
}

function listServiceIds(appointment: Appointment): string[] {
  return appointment.services.map((service) => service.service_id);
}

function getMedianIntervalDays(visits: Appointment[]): number | null {
  const intervals = visits
    .map((visit, index) => countDaysBetween(visits[index - 1]?.date ?? visit.date, visit.date))
    .filter((dayCount) => dayCount > 0)
    .sort((first, second) => first - second);
  return intervals[Math.floor(intervals.length / 2)] ?? null;
}

/** Recomputes a customer's summary from all of their appointments. */
export function summarizeCustomer(appointments: readonly Appointment[], now: number): CustomerSummary {
  const sorted = [...appointments].sort(compareByStart);
  const visits = sorted.filter((item) => item.status === 'completed');
  const booked = sorted.filter((item) => isActiveStatus(item.status));
  const recent = (visits.length > 0 ? visits : booked).slice(-RECENT_VISIT_COUNT);
  const lastVisitAt = visits.at(-1)?.start ?? null;
  const nextVisitAt = booked.find((item) => item.end > now)?.start ?? null;
  const intervalDays = getMedianIntervalDays(visits.slice(-RECENT_VISIT_COUNT));
  const usualVisit = findMostCommon(recent, (item) => listServiceIds(item).sort().join());
  const hasDueDate = lastVisitAt !== null && intervalDays !== null && nextVisitAt === null;

  return {
    visit_count: visits.length,
    spend_minor: sumBy(visits, (visit) => visit.price_minor),
    no_show_count: sorted.filter((item) => item.status === 'no_show').length,
    last_visit_at: lastVisitAt,
    next_visit_at: nextVisitAt,
    due_at: hasDueDate ? lastVisitAt + intervalDays * DAY_MS : null,
    usual_interval_days: intervalDays,
    usual_service_ids: usualVisit ? listServiceIds(usualVisit) : [],
    usual_worker_id: findMostCommon(recent, (item) => item.worker_id)?.worker_id ?? null,
  };
}
