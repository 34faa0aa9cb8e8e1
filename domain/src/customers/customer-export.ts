import type { Appointment } from '../appointments/appointment';
import { toDecimalText } from '../money/money';
import { createCsv } from '../platform/csv';
import type { Shop } from '../shop/shop';
import { toDate, toWallClock } from '../time/time-zone';
import type { Customer } from './customer';

type ShopRegion = Pick<Shop, 'timezone' | 'currency'>;

const CUSTOMER_COLUMNS = ['name', 'phone', 'email', 'notes', 'visits', 'spend', 'noShows', 'lastVisit'] as const;
const APPOINTMENT_COLUMNS = [
  'date',
  'start',
  'end',
  'customer',
  'phone',
  'worker',
  'services',
  'status',
  'price',
  'notes',
] as const;

export type ExportColumn = (typeof CUSTOMER_COLUMNS | typeof APPOINTMENT_COLUMNS)[number];

interface AppointmentLabels {
  getColumnTitle: (column: ExportColumn) => string;
  getWorkerName: (workerId: string) => string;
  getStatusName: (status: Appointment['status']) => string;
}

function toClockText(instant: number, timeZone: string): string {
  return new Date(toWallClock(instant, timeZone)).toISOString().slice(11, 16);
}

/** `createCsv` puts an apostrophe before each phone's plus sign, so Excel keeps the phone as text. */
export function createCustomersCsv(
  customers: readonly Customer[],
  { timezone, currency }: ShopRegion,
  getColumnTitle: (column: ExportColumn) => string,
): string {
  const rows = customers.map(({ name, phone, email, notes, summary }) => [
    name,
    phone,
    email,
    notes,
    summary.visit_count,
    toDecimalText(summary.spend_minor, currency),
    summary.no_show_count,
    summary.last_visit_at === null ? null : toDate(summary.last_visit_at, timezone),
  ]);
  return createCsv([CUSTOMER_COLUMNS.map(getColumnTitle), ...rows]);
}

export function createAppointmentsCsv(
  appointments: readonly Appointment[],
  { timezone, currency }: ShopRegion,
  labels: AppointmentLabels,
): string {
  const rows = appointments.map((appointment) => [
    appointment.date,
    toClockText(appointment.start, timezone),
    toClockText(appointment.end, timezone),
    appointment.customer_name,
    appointment.customer_phone,
    labels.getWorkerName(appointment.worker_id),
    appointment.services.map((service) => service.name).join(', '),
    labels.getStatusName(appointment.status),
    toDecimalText(appointment.price_minor, currency),
    appointment.notes,
  ]);
  return createCsv([APPOINTMENT_COLUMNS.map(labels.getColumnTitle), ...rows]);
}
