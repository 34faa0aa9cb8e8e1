import type { Appointment } from '../appointments/appointment';
import { summarizeCustomer } from './customer-summary';

const NOW = Date.parse('2027-06-07T12:00:00Z');

function createVisit(date: string, fields: Partial<Appointment> & { serviceId?: string } = {}): Appointment {
  const start = Date.parse(`${date}T10:00:00Z`);
  const services = [{ service_id: fields.serviceId ?? 'cut', name: 'Cut', price_minor: 2000, duration_min: 30 }];
  const defaults = { date, start, end: start + 1_800_000, status: 'completed', worker_id: 'marco', price_minor: 2000 };
  return { ...defaults, services, ...fields } as Appointment;
}

test('visits and spend count completed appointments only', () => {
  const appointments = [
    createVisit('2027-05-01'),
    createVisit('2027-05-08', { price_minor: 3500 }),
    createVisit('2027-05-15', { status: 'cancelled' }),
    createVisit('2027-05-22', { status: 'no_show' }),
  ];

  expect(summarizeCustomer(appointments, NOW)).toMatchObject({ visit_count: 2, spend_minor: 5500, no_show_count: 1 });
});

test('the due date is the last visit plus the median interval', () => {
  const appointments = ['2027-05-13', '2027-01-04', '2027-04-01', '2027-04-22'].map((date) => createVisit(date));

  expect(summarizeCustomer(appointments, NOW)).toMatchObject({
    usual_interval_days: 21,
    due_at: Date.parse('2027-06-03T10:00:00Z'),
  });
});

test('a booked visit clears the due date', () => {
  const appointments = [
    createVisit('2027-04-01'),
    createVisit('2027-04-22'),
    createVisit('2027-06-09', { status: 'pending' }),
  ];

  expect(summarizeCustomer(appointments, NOW)).toMatchObject({
    due_at: null,
    next_visit_at: Date.parse('2027-06-09T10:00:00Z'),
  });
});

test('two visits on one day give no interval', () => {
  expect(summarizeCustomer([createVisit('2027-04-01'), createVisit('2027-04-01')], NOW).due_at).toBeNull();
});

test('the usual service and worker are the most frequent, not the latest', () => {
  const appointments = [
    createVisit('2027-03-01'),
    createVisit('2027-04-01'),
    createVisit('2027-05-01', { serviceId: 'shave', worker_id: 'lena' }),
  ];

  expect(summarizeCustomer(appointments, NOW)).toMatchObject({ usual_service_ids: ['cut'], usual_worker_id: 'marco' });
});
