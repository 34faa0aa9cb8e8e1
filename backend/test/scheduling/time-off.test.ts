import { saveAbsenceOperation, saveTimeBlockOperation } from '@chairday/domain';
import { handleSaveAppointment } from '../../src/appointments/save-appointment';
import { parseRequest } from '../../src/platform/request-errors';
import { handleDeleteTimeBlock, handleSaveTimeBlock } from '../../src/scheduling/time-blocks';
import { handleDeleteAbsence, handleSaveAbsence } from '../../src/team/absences';
import {
  createAppointmentRequest,
  createBookableShop,
  createHandlerContext,
  createTestAppointment,
  listDocuments,
} from '../support';

const NOW = Date.parse('2027-06-01T08:00+02:00');
const NOON = Date.parse('2027-06-07T12:00+02:00');
const BLOCK = { id: 'lunch', worker_id: null, start: NOON, end: Date.parse('2027-06-07T13:00+02:00'), reason: 'Lunch' };
const ABSENCE = { id: 'trip', worker_id: 'missing', start_date: '2027-06-05', end_date: '2027-06-07', note: '' };

async function createBerlinShop() {
  const testShop = await createBookableShop({ timezone: 'Europe/Berlin' });
  const context = createHandlerContext(testShop, { now: NOW });
  const bookAtNoon = () => handleSaveAppointment(context, createAppointmentRequest(testShop, { start: NOON }));
  return { testShop, context, bookAtNoon, absence: { ...ABSENCE, worker_id: testShop.worker.id } };
}

describe('time blocks', () => {
  test('a block for all workers refuses a booking inside it', async () => {
    const { context, bookAtNoon } = await createBerlinShop();

    await handleSaveTimeBlock(context, BLOCK);

    await expect(bookAtNoon()).rejects.toMatchObject({ details: { violations: ['time_block'] } });
  });

  test('saving a block leaves an appointment inside it unchanged', async () => {
    const { testShop, context } = await createBerlinShop();
    const appointment = await createTestAppointment(testShop, { start: NOON, now: NOW });

    await handleSaveTimeBlock(context, BLOCK);

    expect(await listDocuments(testShop, 'appointments')).toEqual([appointment]);
  });

  test('saving the same id replaces the block', async () => {
    const { testShop, context } = await createBerlinShop();
    await handleSaveTimeBlock(context, BLOCK);

    await handleSaveTimeBlock(context, { ...BLOCK, reason: 'Training' });

    expect(await listDocuments(testShop, 'time_blocks')).toEqual([{ ...BLOCK, reason: 'Training' }]);
  });

  test('deleting a block can be repeated', async () => {
    const { testShop, context } = await createBerlinShop();
    await handleSaveTimeBlock(context, BLOCK);

    await handleDeleteTimeBlock(context, { id: 'lunch' });
    await handleDeleteTimeBlock(context, { id: 'lunch' });

    expect(await listDocuments(testShop, 'time_blocks')).toEqual([]);
  });

  test('a block for an unknown worker is refused', async () => {
    const { context } = await createBerlinShop();

    await expect(handleSaveTimeBlock(context, { ...BLOCK, worker_id: 'missing' })).rejects.toMatchObject({
      reason: 'not_found',
    });
  });

  test.each([
    ['end: end_before_start', NOON],
    ['end: range_too_long', Date.parse('2028-06-08T12:00+02:00')],
  ])('the request schema reports "%s"', (message, end) => {
    expect(() => parseRequest(saveTimeBlockOperation.request, { ...BLOCK, end })).toThrow(message);
  });
});

describe('absences', () => {
  test('an absence refuses a booking on its end date', async () => {
    const { context, bookAtNoon, absence } = await createBerlinShop();

    await handleSaveAbsence(context, absence);

    await expect(bookAtNoon()).rejects.toMatchObject({ details: { violations: ['absence'] } });
  });

  test('deleting an absence makes its dates bookable', async () => {
    const { context, bookAtNoon, absence } = await createBerlinShop();
    await handleSaveAbsence(context, absence);

    await handleDeleteAbsence(context, { id: 'trip' });

    await expect(bookAtNoon()).resolves.toMatchObject({ appointments: [{ status: 'confirmed' }] });
  });

  test('an absence of an unknown worker is refused', async () => {
    const { context } = await createBerlinShop();

    await expect(handleSaveAbsence(context, ABSENCE)).rejects.toMatchObject({ reason: 'not_found' });
  });

  test.each([
    ['end_date: end_before_start', '2027-06-04'],
    ['end_date: range_too_long', '2028-06-05'],
  ])('the request schema reports "%s"', (message, end_date) => {
    expect(() => parseRequest(saveAbsenceOperation.request, { ...ABSENCE, end_date })).toThrow(message);
  });
});
