// A second implementation of the daily totals. It shares no code with domain, and takes wall-clock times from Intl.
import type { Appointment, DailyStats, Sale } from '@chairday/domain';

/** Non-zero totals by path, such as `2027-03-28.workers.marco.revenue_minor`. */
export type FlatTotals = Record<string, number>;

function addTotal(totals: FlatTotals, path: string, amount: number): void {
  if (amount !== 0) totals[path] = (totals[path] ?? 0) + amount;
}

function getWallClock(instant: number, timeZone: string): { date: string; hour: number; minute: number } {
  const [date = '', time = ''] = new Date(instant).toLocaleString('sv-SE', { timeZone }).split(' ');
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return { date, hour, minute };
}

function countAppointment(totals: FlatTotals, appointment: Appointment, timeZone: string): void {
  const { status, price_minor } = appointment;
  const start = getWallClock(appointment.start, timeZone);
  const lastMinute = getWallClock(appointment.end - 60_000, timeZone);
  const add = (field: string, amount = 1): void =>
    addTotal(totals, `${start.date}.workers.${appointment.worker_id}.${field}`, amount);

  if (status === 'cancelled') return add('cancelled_count');
  add('booking_count');
  add('booked_min', (appointment.end - appointment.start) / 60_000);
  add(`bookings_by_hour.${start.hour}`);
  for (const service of appointment.services) add(`bookings_by_service.${service.service_id}`);
  if (appointment.source !== 'admin') add('online_booking_count');
  if (status === 'no_show') {
    add('no_show_count');
    add('no_show_minor', price_minor);
  }
  if (status === 'completed') {
    add('completed_count');
    add('revenue_minor', price_minor);
    add(`revenue_by_hour.${start.hour}`, price_minor);
    add(`revenue_by_end_minute.${lastMinute.hour * 60 + lastMinute.minute + 1}`, price_minor);
    add('commission_minor', Math.round((price_minor * appointment.commission_percent) / 100));
  }
}

/** The service part comes from the appointment that points to `sale`, so a broken link shows as a difference. */
function countSale(totals: FlatTotals, sale: Sale, appointments: Appointment[]): void {
  const add = (field: string, amount: number): void => addTotal(totals, `${sale.date}.payments.${field}`, amount);
  const servicesMinor = appointments.find((appointment) => appointment.sale_id === sale.id)?.price_minor ?? 0;
  const productsMinor = sale.products.reduce((total, line) => total + line.price_minor * line.quantity, 0);

  add(`methods.${sale.method}.sale_count`, 1);
  add(`methods.${sale.method}.total_minor`, servicesMinor + productsMinor + sale.tip_minor);
  for (const section of sale.worker_id === null ? ['shop'] : ['shop', `workers.${sale.worker_id}`]) {
    add(`${section}.products_minor`, productsMinor);
    add(`${section}.tip_minor`, sale.tip_minor);
    add(`${section}.product_commission_minor`, Math.round((productsMinor * sale.product_commission_percent) / 100));
  }
}

export function recountTotals(appointments: Appointment[], sales: Sale[], timeZone: string): FlatTotals {
  const totals: FlatTotals = {};
  for (const appointment of appointments) countAppointment(totals, appointment, timeZone);
  for (const sale of sales.filter(({ voided }) => !voided)) countSale(totals, sale, appointments);
  return totals;
}

export function flattenDailyStats(days: DailyStats[]): FlatTotals {
  const totals: FlatTotals = {};
  function addValue(path: string, value: number | object): void {
    if (typeof value === 'number') addTotal(totals, path, value);
    else for (const [key, field] of Object.entries(value)) addValue(`${path}.${key}`, field);
  }
  for (const { date, workers, payments } of days) addValue(date, { workers, payments });
  return totals;
}
