import { createRandomToken } from '../../src/portal/access-tokens';
import { ONLINE_LIMITS } from '../../src/portal/online-limits';
import { createTestAppointment, createTestCustomer, createTestWorker, listDocuments, readDocument } from '../support';
import { createPortalClient, DATE, NOW } from './portal-client';

test('a guest booking is stored as confirmed, with source guest and a guest customer', async () => {
  const { testShop, bookAsGuest, getStart } = await createPortalClient();
  await bookAsGuest(getStart('14:00'), { phone: '0151 23456789' });
  const [appointment] = await listDocuments(testShop, 'appointments');
  expect(appointment).toMatchObject({
    status: 'confirmed',
    source: 'guest',
    start: Date.parse('2027-06-07T12:00:00Z'),
  });
  expect(await readDocument(testShop, 'customers', appointment.customer_id)).toMatchObject({
    name: 'Nora Berg',
    phone: '+4915123456789',
    is_guest: true,
  });
});

test('a guest booking is pending when confirm_mode is manual', async () => {
  const { bookAsGuest, getStart, get } = await createPortalClient({ confirm_mode: 'manual' });
  const { redirectPath } = await bookAsGuest(getStart('14:00'));
  expect((await get(redirectPath)).html).toContain('Request sent');
});

test('a guest booking alerts the members', async () => {
  const { testShop, bookAsGuest, getStart } = await createPortalClient();
  await bookAsGuest(getStart('14:00'));
  expect(await listDocuments(testShop, 'member_alerts')).toHaveLength(1);
});

test.each(['in sequence', 'at once'])('a form submitted twice %s books once', async (timing) => {
  const { testShop, bookAsGuest, getStart } = await createPortalClient();
  await createTestWorker(testShop, { name: 'Lena' });
  const fields = { submission: createRandomToken(), phone: '+4915123456789' };
  const submit = () => bookAsGuest(getStart('14:00'), fields);
  const responses = timing === 'at once' ? await Promise.all([submit(), submit()]) : [await submit(), await submit()];
  expect(responses.map((response) => response.status)).toEqual([303, 303]);
  expect(await listDocuments(testShop, 'appointments')).toHaveLength(1);
});

test('a second submit of the last free slot leads to the booking', async () => {
  const { bookAsGuest, getStart } = await createPortalClient();
  const fields = { submission: createRandomToken(), phone: '+4915123456789' };
  await bookAsGuest(getStart('14:00'), fields);
  expect((await bookAsGuest(getStart('14:00'), fields)).redirectPath).toMatch(/^\/b\/[\w-]{22}$/);
});

test('a taken slot keeps the typed details and offers the nearest times', async () => {
  const { testShop, bookAsGuest, getStart } = await createPortalClient();
  await createTestAppointment(testShop, { start: getStart('14:00'), now: NOW });
  const { status, html } = await bookAsGuest(getStart('14:00'), { phone: '0151 23456789' });
  const offeredStarts = [...html.matchAll(/name="start" value="(\d+)"/g)].map(([, start]) => Number(start));
  expect(status).toBe(409);
  expect(html).toMatch(/Slot just taken.*value="Nora Berg".*value="0151 23456789"/s);
  expect(offeredStarts).toEqual(['13:00', '13:15', '13:30', '14:30', '14:45', '15:00'].map((time) => getStart(time)));
});

test('a booking for anyone goes to a worker who is free', async () => {
  const { testShop, bookAsGuest, getStart } = await createPortalClient();
  const lena = await createTestWorker(testShop, { name: 'Lena' });
  await createTestAppointment(testShop, { start: getStart('14:00'), now: NOW });
  await bookAsGuest(getStart('14:00'));
  const appointments = await listDocuments(testShop, 'appointments');
  expect(appointments.find((appointment) => appointment.source === 'guest').worker_id).toBe(lena.id);
});

test.each([
  ['outside working hours', '20:00', DATE, 0],
  ['off the 15-minute grid', '14:00', DATE, 60_000],
  ['in the past', '14:00', '2027-06-06', 0],
  ['further ahead than the shop allows', '14:00', '2027-06-15', 0],
])('a start %s is refused', async (_description, clockTime, date, offsetMs) => {
  const { bookAsGuest, getStart } = await createPortalClient({ online_booking_days_ahead: 7 });
  expect((await bookAsGuest(getStart(clockTime, date) + offsetMs)).status).toBe(409);
});

test('an unreadable phone is named beside its field', async () => {
  const { bookAsGuest, getStart } = await createPortalClient();
  const { status, html } = await bookAsGuest(getStart('14:00'), { phone: 'call me' });
  expect(status).toBe(400);
  expect(html).toMatch(/value="call me".*Check this phone number/s);
});

test('nothing is booked while online booking is off', async () => {
  const { testShop, bookAsGuest, getStart } = await createPortalClient({ online_booking_enabled: false });
  await bookAsGuest(getStart('14:00'));
  expect(await listDocuments(testShop, 'appointments')).toEqual([]);
});

test('a blocked phone is refused under any name', async () => {
  const { testShop, bookAsGuest, getStart } = await createPortalClient();
  const { phone } = await createTestCustomer(testShop, { online_booking_blocked: true });
  expect((await bookAsGuest(getStart('14:00'), { phone, name: 'Another Name' })).status).toBe(429);
});

test('bookings are limited for each phone', async () => {
  const { bookAsGuest, getStart } = await createPortalClient();
  const statuses = [];
  for (let index = 0; index <= ONLINE_LIMITS.perPhonePerDay; index += 1) {
    statuses.push((await bookAsGuest(getStart('09:00') + index * 1_800_000, { phone: '+4915123456789' })).status);
  }
  expect(statuses.slice(-2)).toEqual([303, 429]);
});

test('bookings are limited for each client address', async () => {
  const { bookAsGuest, getStart } = await createPortalClient();
  const statuses = [];
  for (let index = 0; index <= ONLINE_LIMITS.perAddressPerHour; index += 1) {
    const start = getStart('09:00') + index * 86_400_000;
    statuses.push((await bookAsGuest(start, {}, { clientAddress: '203.0.113.7' })).status);
  }
  expect(statuses.slice(-2)).toEqual([303, 429]);
});
