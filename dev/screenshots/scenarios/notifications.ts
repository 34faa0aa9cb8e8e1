import { handleChangeAppointmentStatus } from '@chairday/backend/src/appointments/change-status';
import { handleMoveAppointments } from '@chairday/backend/src/appointments/move-appointments';
import { enqueuePortalInvite } from '@chairday/backend/src/notifications/enqueue-portal-invite';
import {
  createHandlerContext,
  createLiveBookableShop,
  createLiveTestShop,
  createTestAppointment,
  createTestCustomer,
  createTestEmail,
  createTestId,
  createTestMember,
  createTestWorker,
  getShopInstant,
  listDocuments,
  setRecipientRejected,
  waitUntil,
  type BookableShop,
} from '@chairday/backend/test/support';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@chairday/domain';
import type { AppPage } from '../../browser/open-app';
import type { Scenario } from '../scenario';

async function waitForLogCount(testShop: BookableShop, logCount: number): Promise<void> {
  await waitUntil(async () => (await listDocuments(testShop, 'notification_logs')).length >= logCount);
}

/** Jonas booked online and got his confirmation. A manager then moved him, and that SMS failed. */
async function seedFailedMove(testShop: BookableShop): Promise<void> {
  const customer = await createTestCustomer(testShop, { ...testShop.customer, email: createTestEmail() });
  const lena = await createTestWorker(testShop, { name: 'Lena' });
  const caller = await createTestMember(testShop, 'manager');
  const start = getShopInstant(testShop, '15:00', 1);
  const { id, version } = await createTestAppointment(testShop, { start, source: 'guest', now: Date.now() - HOUR_MS });
  await waitForLogCount(testShop, 2);
  await setRecipientRejected(customer.phone ?? '', true);
  await handleMoveAppointments(createHandlerContext(testShop, { caller }), {
    change_id: createTestId(),
    moves: [{ appointment_id: id, expected_version: version, worker_id: lena.id, start: start + HOUR_MS }],
    overrides: [],
  });
  await waitForLogCount(testShop, 4);
}

async function seedAlerts(testShop: BookableShop): Promise<void> {
  const bookings = [
    { name: 'Leo Marin', clockTime: '12:00', ageMs: 12 * MINUTE_MS, status: 'pending' },
    { name: 'Maximiliane von Hohenberg-Lichtenstein', clockTime: '13:00', ageMs: 3 * HOUR_MS, status: 'confirmed' },
  ] as const;
  for (const { name, clockTime, ageMs, status } of bookings) {
    const customer = await createTestCustomer(testShop, { name, phone: null });
    const start = getShopInstant(testShop, clockTime, 2);
    await createTestAppointment(testShop, { customer, start, status, source: 'guest', now: Date.now() - ageMs });
  }
}

async function seedCancelledSeries(testShop: BookableShop): Promise<void> {
  const customer = await createTestCustomer(testShop, { name: 'Sam Price', phone: null });
  const caller = await createTestMember(testShop, 'manager');
  const now = Date.now() - DAY_MS;
  const recurrence = { interval_weeks: 1, until: null, count: 3 };
  const start = getShopInstant(testShop, '14:00', 2);
  const { id } = await createTestAppointment(testShop, { customer, start, recurrence, now });
  await handleChangeAppointmentStatus(createHandlerContext(testShop, { caller, now }), {
    change_id: createTestId(),
    appointment_ids: [id],
    status: 'cancelled',
    scope: 'series',
  });
}

async function createFailedInvitationShop(): Promise<BookableShop> {
  const testShop = await createLiveBookableShop();
  const customer = await createTestCustomer(testShop, { name: 'Mia Keller', portal_enabled: true });
  await setRecipientRejected(customer.phone ?? '', true);
  const batch = testShop.db.batch();
  enqueuePortalInvite(batch, createHandlerContext(testShop), customer.id);
  await batch.commit();
  await waitForLogCount(testShop, 1);
  return testShop;
}

async function createNotifiedShop(): Promise<BookableShop> {
  const testShop = await createLiveBookableShop({ name: 'Northside Barbers', created_at: Date.now() - 2 * HOUR_MS });
  await seedAlerts(testShop);
  await seedCancelledSeries(testShop);
  await seedFailedMove(testShop);
  return testShop;
}

async function openNotifications(app: AppPage): Promise<void> {
  await app.press('button', /^Notifications/);
}

async function openFailedMessage(app: AppPage): Promise<void> {
  await openNotifications(app);
  await app.press('button', /Change notice not sent/);
  await app.find('button', 'Send from this phone').waitFor();
}

async function openFailedInvitation(app: AppPage): Promise<void> {
  await openNotifications(app);
  await app.press('button', /Invitation not sent/);
}

async function openHistory(app: AppPage): Promise<void> {
  await openFailedMessage(app);
  await app.press('button', /see history/);
}

export const scenarios: Scenario[] = [
  { name: 'bell', tallHeight: 1200, createShop: createNotifiedShop },
  { name: 'list', isMain: true, createShop: createNotifiedShop, run: openNotifications },
  { name: 'empty', collections: ['member_alerts'], createShop: createLiveTestShop, run: openNotifications },
  { name: 'failed-message', isMain: true, createShop: createNotifiedShop, run: openFailedMessage },
  { name: 'failed-invitation', createShop: createFailedInvitationShop, run: openFailedInvitation },
  { name: 'history', isMain: true, createShop: createNotifiedShop, run: openHistory },
];
