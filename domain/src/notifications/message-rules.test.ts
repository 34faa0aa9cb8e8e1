import { findChangeMessage, isMessageCurrent, type NotifiedState } from './message-rules';

const NOW = 1000;
const CONFIRMED: NotifiedState = { customer_id: 'jonas', status: 'confirmed', start: 2000, worker_id: 'marco' };

type Fields = Partial<NotifiedState>;

test.each<[string, Fields, Fields, object | null]>([
  ['a new booking', { customer_id: null }, {}, { kind: 'confirmed', start: 2000 }],
  ['an accepted request', { status: 'pending' }, {}, { kind: 'confirmed', start: 2000 }],
  ['a declined request', { status: 'pending' }, { status: 'cancelled' }, { kind: 'cancelled', start: 2000 }],
  ['a new start', {}, { start: 3000 }, { kind: 'rescheduled', start: 3000 }],
  ['a new worker', {}, { worker_id: 'lena' }, { kind: 'rescheduled', start: 2000 }],
  ['a move and a cancellation', {}, { start: 3000, status: 'cancelled' }, { kind: 'cancelled', start: 2000 }],
  ['a restored cancellation', { status: 'cancelled' }, {}, { kind: 'confirmed', start: 2000 }],
  ['another customer', {}, { customer_id: 'mia' }, { kind: 'confirmed', start: 2000 }],
  ['an unchanged state', {}, {}, null],
  ['a cancellation of an unknown booking', { customer_id: null }, { status: 'cancelled' }, null],
  ['a start that has passed', {}, { start: 1000 }, null],
  ['a completed appointment', {}, { status: 'completed' }, null],
  ['a walk-in without a customer', { customer_id: null }, { customer_id: null, start: 3000 }, null],
])('findChangeMessage handles %s', (_title, notified, current, expected) => {
  expect(findChangeMessage({ ...CONFIRMED, ...notified }, { ...CONFIRMED, ...current }, NOW)).toEqual(expected);
});

test.each([
  ['reminder', 2000, 'confirmed', true],
  ['reminder', 3000, 'confirmed', false],
  ['confirmed', 2000, 'cancelled', false],
  ['rescheduled', 2000, 'pending', true],
  ['cancelled', 3000, 'cancelled', true],
  ['cancelled', 2000, 'confirmed', false],
  ['cancelled', 1000, 'cancelled', false],
] as const)(
  'isMessageCurrent for a %s message with start %d and a %s appointment is %s',
  (kind, start, status, expected) => {
    expect(isMessageCurrent({ kind, start }, { start: 2000, status }, NOW)).toBe(expected);
  },
);
