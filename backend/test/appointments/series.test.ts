import { createTestTimeBlock, createTestWorker, listDocuments } from '../support';
import { AppointmentFixture } from './AppointmentFixture';

let fixture: AppointmentFixture;

beforeEach(async () => {
  fixture = await AppointmentFixture.create();
});

describe('creating a series', () => {
  test('stores each occurrence with the id of one series document', async () => {
    await fixture.bookWeekly('10:00', 3, { appointment_id: 'first' });

    expect(await listDocuments(fixture.testShop, 'series')).toEqual([
      { id: 'first', interval_weeks: 1, until: null, count: 3, appointment_ids: ['first', 'first-1', 'first-2'] },
    ]);
    expect((await fixture.listAppointments()).map((item) => item.series_id)).toEqual(['first', 'first', 'first']);
  });

  test('keeps the wall-clock time across the end of daylight saving time', async () => {
    const losAngeles = await AppointmentFixture.create({ timezone: 'America/Los_Angeles' });
    const recurrence = { interval_weeks: 1, until: null, count: 3 };

    const { appointments } = await losAngeles.save(Date.parse('2027-10-26T17:00:00Z'), { recurrence });

    expect(appointments.map(({ start }) => new Date(start).toISOString())).toEqual([
      '2027-10-26T17:00:00.000Z',
      '2027-11-02T17:00:00.000Z',
      '2027-11-09T18:00:00.000Z',
    ]);
  });

  test('stores 52 occurrences at most', async () => {
    const recurrence = { interval_weeks: 1, until: '2030-01-01', count: null };

    const { appointments } = await fixture.save(fixture.getInstant('10:00'), { recurrence });

    expect(appointments).toHaveLength(52);
  });

  test('refuses an until before the start', async () => {
    const save = fixture.book('10:00', { recurrence: { interval_weeks: 1, until: '2027-06-06', count: null } });

    await expect(save).rejects.toMatchObject({ reason: 'invalid_input', details: { field: 'recurrence.until' } });
  });

  test('skips and lists an occurrence that conflicts', async () => {
    await fixture.book('10:15', {}, '2027-06-14');

    const { appointments, skipped } = await fixture.bookWeekly('10:00', 3);

    expect(appointments.map(({ date }) => date)).toEqual(['2027-06-07', '2027-06-21']);
    expect(skipped).toEqual([{ start: Date.parse('2027-06-14T08:00:00Z'), violation: 'slot_taken' }]);
  });

  test('a retry lists the same skipped occurrences', async () => {
    await fixture.book('10:00');
    const ids = { change_id: 'change-1', appointment_id: 'appointment-1' };
    const first = await fixture.bookWeekly('10:00', 3, ids);

    expect(await fixture.bookWeekly('10:00', 3, ids)).toEqual(first);
  });

  test('is refused when every occurrence conflicts', async () => {
    await fixture.bookWeekly('10:00', 2);

    await expect(fixture.bookWeekly('10:00', 2)).rejects.toMatchObject({ reason: 'slot_taken' });
  });

  test('an outside_hours override applies to every occurrence', async () => {
    const { appointments } = await fixture.bookWeekly('18:00', 3, { overrides: ['outside_hours'] });

    expect(appointments).toHaveLength(3);
  });

  test('a time_block override applies only to the first occurrence', async () => {
    const closure = { start: fixture.getInstant('09:00'), end: fixture.getInstant('17:00', '2027-06-14') };
    await createTestTimeBlock(fixture.testShop, closure);

    const { appointments } = await fixture.bookWeekly('10:00', 3, { overrides: ['time_block'] });

    expect(appointments.map(({ date }) => date)).toEqual(['2027-06-07', '2027-06-21']);
  });
});

describe('editing a series', () => {
  test('scope single moves one occurrence', async () => {
    const { appointments } = await fixture.bookWeekly('10:00', 2);

    await fixture.edit(appointments[0], { start: fixture.getInstant('11:00') });

    expect(await fixture.describeSchedule()).toEqual(['2027-06-07 11:00 confirmed', '2027-06-14 10:00 confirmed']);
  });

  test('scope following leaves a cancelled occurrence and the booking in its slot alone', async () => {
    const { appointments } = await fixture.bookWeekly('10:00', 4);
    await fixture.changeStatus([appointments[1]], 'cancelled');
    await fixture.book('10:00', { customer: { kind: 'none' } }, '2027-06-14');

    const { skipped } = await fixture.edit(appointments[0], { start: fixture.getInstant('10:15'), scope: 'following' });

    expect(skipped).toEqual([]);
    expect((await fixture.describeSchedule()).sort()).toEqual([
      '2027-06-07 10:15 confirmed',
      '2027-06-14 10:00 cancelled',
      '2027-06-14 10:00 confirmed',
      '2027-06-21 10:15 confirmed',
      '2027-06-28 10:15 confirmed',
    ]);
  });

  test('scope following can move each occurrence into the slot of the next', async () => {
    const { appointments } = await fixture.bookWeekly('10:00', 2);

    await fixture.edit(appointments[0], { start: appointments[1].start, scope: 'following' });

    expect(await fixture.describeSchedule()).toEqual(['2027-06-14 10:00 confirmed', '2027-06-21 10:00 confirmed']);
  });

  test('an occurrence that conflicts stays in its slot and is listed', async () => {
    const { appointments } = await fixture.bookWeekly('10:00', 2);
    await fixture.book('14:00', {}, '2027-06-14');

    const { skipped } = await fixture.edit(appointments[0], { start: fixture.getInstant('14:00'), scope: 'following' });

    expect(skipped).toEqual([{ start: Date.parse('2027-06-14T12:00:00Z'), violation: 'slot_taken' }]);
    expect(await fixture.describeSchedule()).toContain('2027-06-14 10:00 confirmed');
  });

  test('a change of notes keeps the own worker and start of a following occurrence', async () => {
    const lena = await createTestWorker(fixture.testShop, { name: 'Lena' });
    const { appointments } = await fixture.bookWeekly('10:00', 2);
    await fixture.move(appointments[1], fixture.getInstant('15:00', '2027-06-15'), lena.id);

    await fixture.edit(appointments[0], { notes: 'Number 2 guard', scope: 'following' });

    expect((await fixture.listAppointments())[1]).toMatchObject({
      notes: 'Number 2 guard',
      worker_id: lena.id,
      start: Date.parse('2027-06-15T13:00:00Z'),
    });
  });

  test('one undo restores every moved occurrence', async () => {
    const { appointments } = await fixture.bookWeekly('10:00', 2);

    await fixture.undo(await fixture.edit(appointments[0], { start: fixture.getInstant('11:00'), scope: 'following' }));

    expect(await fixture.describeSchedule()).toEqual(['2027-06-07 10:00 confirmed', '2027-06-14 10:00 confirmed']);
  });
});

describe('cancelling a series', () => {
  const listStatuses = async () => (await fixture.listAppointments()).map(({ status }) => status);

  test.each([
    ['single', ['confirmed', 'cancelled', 'confirmed']],
    ['following', ['confirmed', 'cancelled', 'cancelled']],
    ['series', ['cancelled', 'cancelled', 'cancelled']],
  ] as const)('scope %s from the second occurrence', async (scope, expectedStatuses) => {
    const { appointments } = await fixture.bookWeekly('10:00', 3);

    await fixture.changeStatus([appointments[1]], 'cancelled', { scope });

    expect(await listStatuses()).toEqual(expectedStatuses);
  });

  test.each([0, 1])('scope series from index %i leaves a completed occurrence as it is', async (index) => {
    const now = fixture.getInstant('11:00');
    const { appointments } = await fixture.bookWeekly('10:00', 2);
    await fixture.changeStatus([appointments[0]], 'completed', { now });

    await fixture.changeStatus([appointments[index]], 'cancelled', { scope: 'series', now });

    expect(await listStatuses()).toEqual(['completed', 'cancelled']);
  });
});
