import { saveAppointmentOperation } from '@chairday/domain';
import { screen } from '@testing-library/react-native';
import {
  createAppointmentRequest,
  createLiveBookableShop,
  createSecondDevice,
  createTestAbsence,
  createTestAppointment,
  createTestCustomer,
  createTestService,
  createTestWorker,
  getShopDate,
  getShopInstant,
  listDocuments,
  renderApp,
} from '../support';

test('a new guest is stored with a local phone number in E.164 form', async () => {
  const testShop = await createLiveBookableShop();
  const app = await renderApp({ testShop });
  await app.press('button', /^Book$/);
  await app.press('button', 'New guest');

  await app.type('Name', 'Ben Okafor');
  await app.type('Phone', '0151 00000143');
  await app.press('button', 'Continue');
  await app.press('button', '15:00');
  await app.press('button', /^Book today/);

  await screen.findByText(/^Ben Okafor booked/);
  expect(await listDocuments(testShop, 'appointments')).toMatchObject([{ customer_phone: '+4915100000143' }]);
});

test('a guest with the phone of a customer can be booked as that customer', async () => {
  const testShop = await createLiveBookableShop();
  const customer = await createTestCustomer(testShop, { name: 'Mia Keller', phone: '+4915100000142' });
  const app = await renderApp({ testShop });
  await app.press('button', /^Book$/);
  await app.press('button', 'New guest');

  await app.type('Phone', '0151 00000142');
  await screen.findByText(/^Same phone/);
  await app.press('button', /Mia Keller/);
  await app.press('button', '15:00');
  await app.press('button', /^Book today/);

  await screen.findByText(/^Mia Keller booked/);
  expect(await listDocuments(testShop, 'appointments')).toMatchObject([{ customer_id: customer.id }]);
});

test('another time outside working hours is saved after a confirmation that names the rule', async () => {
  const testShop = await createLiveBookableShop();
  const app = await renderApp({ testShop });
  await app.press('button', /^Book$/);
  await app.press('button', 'No customer');

  await app.press('button', 'Other time');
  await app.press('button', '19:00');
  await app.press('button', /^Book today 19:00/);
  await screen.findByText('Use this time anyway?');
  expect(screen.getByText('It is outside working hours.')).toBeOnTheScreen();
  await app.press('button', 'Use this time');

  await screen.findByText(/^Walk-in booked/);
  expect(await listDocuments(testShop, 'appointments')).toMatchObject([{ start: getShopInstant(testShop, '19:00') }]);
});

test('a returning customer gets the first free slot after the absence of their worker', async () => {
  const testShop = await createLiveBookableShop();
  await createTestAppointment(testShop, { start: getShopInstant(testShop, '10:00', -21), status: 'completed' });
  await createTestAbsence(testShop, {
    worker_id: testShop.worker.id,
    start_date: getShopDate(testShop),
    end_date: getShopDate(testShop, 9),
  });
  const app = await renderApp({ testShop });

  await app.press('button', /^Book$/);
  await app.press('button', /Jonas Weber/);
  await app.press('button', /^Book .* 09:00/);

  await screen.findByText(/^Jonas Weber booked/);
  expect((await listDocuments(testShop, 'appointments')).map(({ date }) => date)).toContain(getShopDate(testShop, 10));
});

test('adding a 45-minute service to a 17:30 appointment refuses 17:30 and ends the slots at 16:45', async () => {
  const testShop = await createLiveBookableShop();
  await createTestService(testShop, { name: 'Colour', duration_min: 45 });
  const worker = await createTestWorker(testShop, { name: 'Lena' });
  await createTestAppointment(testShop, { worker, start: getShopInstant(testShop, '17:30') });
  const app = await renderApp({ testShop });
  await app.press('button', /Jonas Weber/);
  await app.press('button', 'Edit');

  await app.press('checkbox', 'Colour');

  expect(await screen.findByText('17:30 does not fit. It is outside working hours.')).toBeOnTheScreen();
  expect(screen.getAllByText(/^\d\d:\d\d$/).at(-1)).toHaveTextContent('16:45');
  expect(screen.getByRole('button', { name: /^Choose a time/ })).toBeDisabled();
});

test('an edit of an outdated copy shows the current values, and a second save keeps both changes', async () => {
  const testShop = await createLiveBookableShop();
  const { id, start } = await createTestAppointment(testShop, { start: getShopInstant(testShop, '15:00') });
  const app = await renderApp({ testShop });
  await app.press('button', /Jonas Weber/);
  await app.press('button', 'Edit');
  await app.press('button', '16:00');
  const request = createAppointmentRequest(testShop, {
    appointment_id: id,
    expected_version: 1,
    start,
    notes: 'Side door',
  });
  await (await createSecondDevice(testShop)).call(saveAppointmentOperation, request);

  await app.press('button', /^Save changes/);
  expect(await screen.findByText(/^Changed on another device.*Side door/s)).toBeOnTheScreen();
  await app.press('button', /^Save changes/);

  await screen.findByText('Appointment saved');
  expect(await listDocuments(testShop, 'appointments')).toMatchObject([
    { start: getShopInstant(testShop, '16:00'), notes: 'Side door' },
  ]);
});

test('a status change that fails is rolled back', async () => {
  const testShop = await createLiveBookableShop();
  await createTestAppointment(testShop, { start: getShopInstant(testShop, '15:00') });
  const app = await renderApp({ testShop });
  await app.press('button', /Jonas Weber/);
  app.network.functions.setMode('reset');

  await app.press('button', 'Cancel appointment');

  await screen.findByText(/could not reach the server/);
  await app.press('button', /Jonas Weber/);
  expect(await screen.findByRole('button', { name: 'Cancel appointment' })).toBeOnTheScreen();
});

test('an early customer starts at the current minute without a confirmation', async () => {
  const testShop = await createLiveBookableShop();
  await createTestAppointment(testShop, { start: getShopInstant(testShop, '15:00') });
  const app = await renderApp({ testShop });
  await app.press('button', /Jonas Weber/);
  await app.press('button', 'Reschedule');

  await app.press('button', 'They are here: start now');
  await app.press('button', /^Move to today/);

  await screen.findByText(/^Jonas Weber moved to/);
  const [appointment] = await listDocuments(testShop, 'appointments');
  expect(appointment?.start).toBeLessThanOrEqual(Date.now());
});
