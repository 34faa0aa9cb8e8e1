import { saveAppointmentOperation } from '@chairday/domain';
import { handleSaveAppointment } from '../../src/appointments/save-appointment';
import { sendEmail } from '../../src/platform/mailer';
import {
  createAppointmentRequest,
  createBookableShop,
  createCallableClient,
  createHandlerContext,
  createLiveBookableShop,
  createTestAppointment,
  createTestEmail,
  getIsolatedProject,
  getShopInstant,
  setRecipientRejected,
  waitForInboxMessage,
} from '.';

test('createHandlerContext injects now into a handler', async () => {
  const testShop = await createBookableShop({ timezone: 'Europe/Berlin' });
  const context = createHandlerContext(testShop, { now: Date.parse('2026-03-02T07:00:00Z') });
  const request = createAppointmentRequest(testShop, { start: getShopInstant(testShop, '10:00', '2026-03-02') });

  const { appointments } = await handleSaveAppointment(context, request);

  expect(appointments).toMatchObject([{ date: '2026-03-02', created_at: Date.parse('2026-03-02T07:00:00Z') }]);
});

test.each(['pending', 'completed', 'cancelled'] as const)('createTestAppointment stores status %s', async (status) => {
  const testShop = await createBookableShop();

  const appointment = await createTestAppointment(testShop, { start: getShopInstant(testShop, '09:00'), status });

  expect(appointment.status).toBe(status);
});

test('the callable client rejects with the refusal of the server', async () => {
  const testShop = await createLiveBookableShop();
  const client = await createCallableClient(testShop.owner, testShop.shop.id);
  const start = getShopInstant(testShop, '15:00');
  await client.call(saveAppointmentOperation, createAppointmentRequest(testShop, { start }));

  const secondCall = client.call(saveAppointmentOperation, createAppointmentRequest(testShop, { start }));

  await expect(secondCall).rejects.toMatchObject({ reason: 'slot_taken' });
});

test('the inbox stores an e-mail sent by SMTP', async () => {
  const to = createTestEmail();

  await sendEmail(getIsolatedProject().settings, { to, subject: 'Welcome', text: 'Hello' });

  expect(await waitForInboxMessage(to)).toMatchObject({ channel: 'email', subject: 'Welcome' });
});

test('the inbox refuses an e-mail for a rejected recipient', async () => {
  const to = createTestEmail();
  await setRecipientRejected(to, true);

  const delivery = sendEmail(getIsolatedProject().settings, { to, subject: 'Welcome', text: 'Hello' });

  await expect(delivery).rejects.toThrow('Recipient rejected');
});
