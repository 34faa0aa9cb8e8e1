import type { Appointment } from '@chairday/domain';
import { createSampleAppointment, getSampleInstant } from '../../../test/support/sample-documents';
import { createAgenda, getDayTotals } from './day-overview';

const NOW = getSampleInstant('11:00');

function createAppointment(clockTime: string, fields: Partial<Appointment> = {}): Appointment {
  return createSampleAppointment({ id: clockTime, start: getSampleInstant(clockTime), ...fields });
}

test('getDayTotals counts completed prices as revenue and open ones as expected', () => {
  const totals = getDayTotals([
    createAppointment('09:00', { status: 'completed', price_minor: 3500 }),
    createAppointment('09:30', { status: 'no_show' }),
    createAppointment('10:00', { status: 'cancelled' }),
    createAppointment('12:00', { status: 'pending' }),
    createAppointment('13:00'),
  ]);

  expect(totals).toEqual({
    counts: { booked: 4, confirmed: 1, pending: 1, cancelled: 1 },
    revenueMinor: 3500,
    expectedMinor: 4000,
  });
});

test('createAgenda groups open appointments by their time', () => {
  const agenda = createAgenda(
    [
      createAppointment('12:00', { status: 'pending' }),
      createAppointment('11:15'),
      createAppointment('11:00'),
      createAppointment('10:30'),
      createAppointment('09:00', { status: 'completed' }),
    ],
    NOW,
  );

  expect(agenda).toMatchObject({
    upcoming: [{ id: '11:15' }, { id: '12:00' }],
    inProgress: [{ id: '11:00' }],
    pending: [{ id: '12:00' }],
    unmarked: [{ id: '10:30' }],
  });
});

test('createAgenda takes the last entry of an appointment that is listed twice', () => {
  const agenda = createAgenda([createAppointment('12:00', { status: 'pending' }), createAppointment('12:00')], NOW);

  expect(agenda).toMatchObject({ pending: [], upcoming: [{ status: 'confirmed' }] });
});
