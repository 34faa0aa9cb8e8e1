import type { Appointment, Worker } from '@chairday/domain';

/** A Monday. */
export const SAMPLE_DATE = '2027-06-07';

/** The instant of `clockTime` in UTC on `SAMPLE_DATE`. */
export function getSampleInstant(clockTime: string): number {
  return Date.parse(`${SAMPLE_DATE}T${clockTime}:00Z`);
}

/** A confirmed appointment with Marco, from 10:00 to 10:30 UTC on `SAMPLE_DATE`, for 20.00. */
export function createSampleAppointment(fields: Partial<Appointment> = {}): Appointment {
  const start = fields.start ?? getSampleInstant('10:00');
  return {
    id: 'appointment',
    worker_id: 'marco',
    customer_id: null,
    customer_name: null,
    customer_phone: null,
    date: SAMPLE_DATE,
    start,
    end: start + 1_800_000,
    status: 'confirmed',
    services: [],
    price_minor: 2000,
    commission_percent: 0,
    source: 'admin',
    series_id: null,
    sale_id: null,
    notes: '',
    has_failed_message: false,
    version: 1,
    created_at: 0,
    updated_at: 0,
    ...fields,
  };
}

/** Marco, who works from 09:00 to 17:00 on Mondays. */
export function createSampleWorker(fields: Partial<Worker> = {}): Worker {
  return {
    id: 'marco',
    name: 'Marco',
    phone: null,
    photo_url: null,
    active: true,
    max_per_day: null,
    min_notice_min: 0,
    sort: 0,
    working_hours: [{ weekday: 1, start: '09:00', end: '17:00' }],
    service_ids: [],
    service_commission_percent: 0,
    product_commission_percent: 0,
    ...fields,
  };
}
