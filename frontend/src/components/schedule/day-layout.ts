import {
  getWorkingMinutes,
  isBlockForWorker,
  listWorkerDays,
  MINUTE_MS,
  MINUTES_PER_DAY,
  SLOT_STEP_MIN,
  sumBy,
  toMinuteOfDay,
  toPercent,
  type Appointment,
  type AppointmentStatus,
  type Interval,
  type TimeBlock,
  type Worker,
  type WorkerDay,
} from '@chairday/domain';
import type { ScheduleData } from '../../api/availability';

export const ROW_MINUTES = SLOT_STEP_MIN;
const DEFAULT_RANGE = { start: 6 * 60, end: 23 * 60 };

/** Wall-clock minutes since the start of the day. */
export type MinuteRange = Interval;

/** `standard` hides cancelled appointments. */
export type StatusFilter = AppointmentStatus | 'standard' | 'all';

export interface DayView {
  date: string;
  timeZone: string;
  /** Null shows a column for each worker. */
  workerId: string | null;
  statusFilter: StatusFilter;
}

export interface Lane {
  laneIndex: number;
  /** The number of lanes that share the column's width. */
  laneCount: number;
}

export interface CardLayout extends MinuteRange, Lane {
  appointment: Appointment;
}

export interface ColumnLayout {
  worker: Worker;
  isAbsent: boolean;
  /** The booked share of the worker's unblocked hours. Null when they have none. */
  bookedPercent: number | null;
  workingRanges: MinuteRange[];
  blocks: (MinuteRange & { block: TimeBlock })[];
  cards: CardLayout[];
}

export interface DayLayout {
  range: MinuteRange;
  columns: ColumnLayout[];
}

/** Puts overlapping items side by side. Each cluster of overlapping items has its own lane count. */
export function assignLanes<Item extends MinuteRange>(items: readonly Item[]): (Item & Lane)[] {
  const clusters: { laneEnds: number[]; members: (Item & { laneIndex: number })[] }[] = [];
  for (const item of [...items].sort((first, second) => first.start - second.start)) {
    let cluster = clusters.at(-1);
    if (cluster === undefined || cluster.laneEnds.every((end) => end <= item.start)) {
      cluster = { laneEnds: [], members: [] };
      clusters.push(cluster);
    }
    const freeIndex = cluster.laneEnds.findIndex((end) => end <= item.start);
    const laneIndex = freeIndex === -1 ? cluster.laneEnds.length : freeIndex;
    cluster.laneEnds[laneIndex] = item.end;
    cluster.members.push({ ...item, laneIndex });
  }
  return clusters.flatMap(({ laneEnds, members }) => members.map((item) => ({ ...item, laneCount: laneEnds.length })));
}

function matchesFilter({ status }: Appointment, filter: StatusFilter): boolean {
  return filter === 'standard' ? status !== 'cancelled' : filter === 'all' || filter === status;
}

function getBookedPercent(day: WorkerDay, appointments: readonly Appointment[]): number | null {
  const workingMin = getWorkingMinutes(day);
  const booked = appointments.filter((appointment) => appointment.status !== 'cancelled');
  const bookedMin = sumBy(booked, ({ start, end }) => (end - start) / MINUTE_MS);
  return workingMin === 0 ? null : Math.min(toPercent(bookedMin, workingMin), 100);
}

function createColumn(worker: Worker, day: WorkerDay, data: ScheduleData, view: DayView): ColumnLayout {
  const { bounds, isAbsent, workingIntervals } = day;
  const toMinute = (instant: number): number =>
    instant >= bounds.end ? MINUTES_PER_DAY : toMinuteOfDay(Math.max(instant, bounds.start), view.timeZone);
  const toRange = ({ start, end }: Interval): MinuteRange => ({ start: toMinute(start), end: toMinute(end) });

  const blocks = data.timeBlocks.filter((block) => isBlockForWorker(block, worker.id));
  const appointments = data.appointments.filter((appointment) => appointment.worker_id === worker.id);
  const cards = appointments
    .filter((appointment) => matchesFilter(appointment, view.statusFilter))
    .map((appointment) => {
      // A card is at least one row high, so that its name is readable.
      const durationMin = Math.max((appointment.end - appointment.start) / MINUTE_MS, ROW_MINUTES);
      const start = toMinute(appointment.start);
      return { appointment, start, end: Math.min(start + durationMin, MINUTES_PER_DAY) };
    });

  return {
    worker,
    isAbsent,
    bookedPercent: getBookedPercent(day, appointments),
    workingRanges: isAbsent ? [] : workingIntervals.map(toRange),
    blocks: blocks.map((block) => ({ block, ...toRange(block) })),
    cards: assignLanes(cards),
  };
}

/** The active workers, and the inactive ones who have an appointment on the loaded day. */
export function listShownWorkers(workers: readonly Worker[], appointments: readonly Appointment[]): Worker[] {
  return workers.filter((worker) => worker.active || appointments.some((item) => item.worker_id === worker.id));
}

export function createDayLayout(data: ScheduleData, view: DayView): DayLayout {
  const columns = listShownWorkers(data.workers, data.appointments)
    .filter((worker) => view.workerId === null || worker.id === view.workerId)
    .flatMap((worker) => {
      const availability = { ...data, worker, timeZone: view.timeZone, excludedAppointmentId: null };
      return listWorkerDays(availability, view.date, 1).map((day) => createColumn(worker, day, data, view));
    });
  const ranges = [DEFAULT_RANGE, ...columns.flatMap((column) => [...column.workingRanges, ...column.cards])];
  const start = Math.floor(Math.min(...ranges.map((range) => range.start)) / 60) * 60;
  const end = Math.ceil(Math.max(...ranges.map((range) => range.end)) / 60) * 60;
  return { range: { start, end }, columns };
}

/** The position of the earliest card under a filter for one status, which may otherwise be outside the viewport. */
export function findFirstMatch(
  { columns }: DayLayout,
  statusFilter: StatusFilter,
): { minute: number; columnIndex: number } | undefined {
  if (statusFilter === 'standard' || statusFilter === 'all') return undefined;
  return columns
    .flatMap(({ cards }, columnIndex) => cards.map(({ start }) => ({ minute: start, columnIndex })))
    .sort((first, second) => first.minute - second.minute)[0];
}

/** The minute at the top of the screen when a day opens: shortly before `focusMinute`, or where the day's work starts. */
export function getOpeningMinute({ range, columns }: DayLayout, focusMinute: number | null): number {
  const starts = columns.flatMap((column) => [...column.workingRanges, ...column.cards]).map(({ start }) => start);
  const firstStart = starts.length > 0 ? Math.min(...starts) : range.start;
  if (focusMinute === null || focusMinute < range.start) return firstStart;
  return Math.max(Math.floor(focusMinute / 60) * 60 - 120, Math.min(focusMinute, firstStart));
}
