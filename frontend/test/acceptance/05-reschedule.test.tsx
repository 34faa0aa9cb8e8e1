import {
  createLiveBookableShop,
  createTestAppointment,
  createTestWorker,
  getShopInstant,
  listDocuments,
  readDocument,
  renderApp,
  waitForInboxMessage,
  waitUntil,
} from '../support';

test('rescheduling to another worker updates the appointment and logs a sent SMS', async () => {
  const testShop = await createLiveBookableShop({ notify_on_change: true });
  const phone = testShop.customer.phone ?? '';
  const lena = await createTestWorker(testShop, { name: 'Lena' });
  const { id, start } = await createTestAppointment(testShop, { start: getShopInstant(testShop, '15:00') });
  await waitForInboxMessage(phone, /is confirmed/);
  const app = await renderApp({ testShop });

  await app.press('button', /Jonas Weber/);
  await app.press('button', 'Reschedule');
  await app.press('radio', 'Lena');
  await app.press('button', /^Move to /);

  const log = await waitUntil(async () =>
    (await listDocuments(testShop, 'notification_logs')).find(({ kind }) => kind === 'rescheduled'),
  );
  expect(log).toMatchObject({ appointment_id: id, channel: 'sms', status: 'sent' });
  expect(await readDocument(testShop, 'appointments', id)).toMatchObject({ worker_id: lena.id, start });
  expect((await waitForInboxMessage(phone, /is now on/)).text).toContain('at 15:00 with Lena.');
});
