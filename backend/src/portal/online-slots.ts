import {
  addDays,
  countDaysBetween,
  findTeamSlots,
  getDatesInterval,
  getOnlineDateRange,
  hasAllServices,
  listDates,
  toDate,
  type Service,
  type TeamSlot,
  type Worker,
} from '@chairday/domain';
import { queryAbsences, queryTimeBlocks } from '../appointments/schedule-snapshot';
import type { ShopContext } from '../platform/dependencies';
import { getShopCollection, listData } from '../platform/firestore';

const WEEK_DAY_COUNT = 7;
const MAX_SEARCHED_WEEK_COUNT = 4;
const NEAREST_SLOT_COUNT = 6;

export type ChosenService = Pick<Service, 'id' | 'name' | 'duration_min' | 'price_minor'>;

export interface SlotSearch {
  services: ChosenService[];
  /** The active workers who offer all of `services`. */
  workers: Worker[];
  /** One of `workers`, or null for anyone. */
  workerId: string | null;
  excludedAppointmentId: string | null;
}

/** Up to seven bookable days and their free slots. */
export interface SlotWeek {
  dates: string[];
  slots: TeamSlot[];
  previousDate: string | null;
  nextDate: string | null;
}

/** A `workerId` that cannot take the services becomes anyone. */
export function createSlotSearch(
  services: ChosenService[],
  activeWorkers: Worker[],
  workerId: string | null,
  excludedAppointmentId: string | null = null,
): SlotSearch {
  const serviceIds = services.map((service) => service.id);
  const workers = activeWorkers.filter((worker) => hasAllServices(worker, serviceIds));
  return {
    services,
    workers,
    workerId: workers.some((worker) => worker.id === workerId) ? workerId : null,
    excludedAppointmentId,
  };
}

async function readSlots(
  context: ShopContext,
  search: SlotSearch,
  firstDate: string,
  lastDate: string,
): Promise<TeamSlot[]> {
  const timeZone = context.shop.timezone;
  const [workerDays, absences, timeBlocks] = await Promise.all([
    getShopCollection(context, 'worker_day_slots').where('date', '>=', firstDate).where('date', '<=', lastDate).get(),
    queryAbsences(context, firstDate, lastDate).get(),
    queryTimeBlocks(context, getDatesInterval(firstDate, lastDate, timeZone)).get(),
  ]);
  return findTeamSlots({
    ...search,
    timeZone,
    firstDate,
    dayCount: countDaysBetween(firstDate, lastDate) + 1,
    now: context.now,
    workers: search.workers.filter((worker) => search.workerId === null || worker.id === search.workerId),
    absences: listData(absences),
    timeBlocks: listData(timeBlocks),
    appointments: listData(workerDays).flatMap(({ worker_id, rows }) => rows.map((row) => ({ ...row, worker_id }))),
  });
}

/** The week that contains `date`. Weeks count from today, and a date outside the bookable range is clamped to it. */
export async function readSlotWeek(context: ShopContext, search: SlotSearch, date: string): Promise<SlotWeek> {
  const range = getOnlineDateRange(context.shop, context.now);
  const dayIndex = Math.min(
    Math.max(countDaysBetween(range.firstDate, date), 0),
    context.shop.online_booking_days_ahead,
  );
  const firstDate = addDays(range.firstDate, dayIndex - (dayIndex % WEEK_DAY_COUNT));
  const dates = listDates(firstDate, WEEK_DAY_COUNT).filter((day) => day <= range.lastDate);
  const nextDate = addDays(firstDate, WEEK_DAY_COUNT);
  return {
    dates,
    slots: await readSlots(context, search, firstDate, dates.at(-1) ?? firstDate),
    previousDate: firstDate > range.firstDate ? addDays(firstDate, -WEEK_DAY_COUNT) : null,
    nextDate: nextDate <= range.lastDate ? nextDate : null,
  };
}

/** The first week from `date` with a free slot, or the last one searched. */
export async function findFirstFreeWeek(
  context: ShopContext,
  search: SlotSearch,
  date = toDate(context.now, context.shop.timezone),
): Promise<SlotWeek> {
  let week = await readSlotWeek(context, search, date);
  for (let weekCount = 1; weekCount < MAX_SEARCHED_WEEK_COUNT; weekCount += 1) {
    if (week.slots.length > 0 || week.nextDate === null || search.workers.length === 0) break;
    week = await readSlotWeek(context, search, week.nextDate);
  }
  return week;
}

/** The free slot at `start`, or null with the nearest free ones. */
export async function findSlot(
  context: ShopContext,
  search: SlotSearch,
  start: number,
): Promise<{ slot: TeamSlot | null; nearestSlots: TeamSlot[] }> {
  const { slots } = await findFirstFreeWeek(context, search, toDate(start, context.shop.timezone));
  const nearestSlots = [...slots]
    .sort((first, second) => Math.abs(first.start - start) - Math.abs(second.start - start))
    .slice(0, NEAREST_SLOT_COUNT)
    .sort((first, second) => first.start - second.start);
  return { slot: slots.find((slot) => slot.start === start) ?? null, nearestSlots };
}
