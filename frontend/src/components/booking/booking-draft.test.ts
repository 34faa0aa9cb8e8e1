import { summarizeCustomer, type Appointment } from '@chairday/domain';
import {
  createDraft,
  createEditDraft,
  rebaseDraft,
  selectCustomer,
  selectDate,
  selectServices,
  type BookingCustomer,
} from './booking-draft';

const START = Date.parse('2027-03-26T09:00:00Z');
const EMPTY_DRAFT = createDraft({ date: '2027-03-26' });
const RETURNING_CUSTOMER: BookingCustomer = {
  kind: 'existing',
  customer_id: 'ben',
  name: 'Ben Okafor',
  phone: null,
  summary: { ...summarizeCustomer([], 0), usual_service_ids: ['cut', 'beard'], usual_worker_id: 'marco' },
};

describe('selectCustomer', () => {
  test('fills in the usual services and worker, and seeks the next free slot', () => {
    expect(selectCustomer(EMPTY_DRAFT, RETURNING_CUSTOMER)).toMatchObject({
      serviceIds: ['cut', 'beard'],
      workerId: 'marco',
      isSeekingSlot: true,
    });
  });

  test('keeps services that the member chose', () => {
    expect(selectCustomer(selectServices(EMPTY_DRAFT, ['shave']), RETURNING_CUSTOMER).serviceIds).toEqual(['shave']);
  });

  test('keeps a given worker and start', () => {
    const draft = createDraft({ date: '2027-03-26', workerId: 'lena', time: { start: START, origin: 'custom' } });

    expect(selectCustomer(draft, RETURNING_CUSTOMER)).toMatchObject({ workerId: 'lena', isSeekingSlot: false });
  });
});

test('selectDate carries the wall-clock time across a daylight saving change', () => {
  const draft = createDraft({ date: '2027-03-26', time: { start: START, origin: 'listed' } });

  expect(selectDate(draft, '2027-03-29', 'Europe/Berlin').time).toEqual({
    start: Date.parse('2027-03-29T08:00:00Z'),
    origin: 'carried',
  });
});

test('rebaseDraft keeps the edited fields and takes the others from the current appointment', () => {
  const base = {
    customer_id: null,
    services: [],
    worker_id: 'marco',
    date: '2027-03-26',
    start: START,
    notes: '',
  } as unknown as Appointment;
  const current = { ...base, worker_id: 'lena', start: START + 3_600_000, notes: 'Other device' };

  expect(rebaseDraft({ ...createEditDraft(base), notes: 'Typed here' }, base, current)).toMatchObject({
    notes: 'Typed here',
    workerId: 'lena',
    time: { start: START + 3_600_000 },
  });
});
