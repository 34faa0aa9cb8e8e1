// The fixture is a shop as version 1.0.0 stored it. When a test here fails, change the code and never the fixture.
import fixture from '@chairday/dev/fixtures/schema-version-1/shop.json';
import { addDays, SHOP_COLLECTION_SCHEMAS, toDate, toInstant, type ShopCollectionName } from '@chairday/domain';
import { handleMoveAppointments } from '../../src/appointments/move-appointments';
import { deliverMessage } from '../../src/notifications/deliver-message';
import { getMessageCollection } from '../../src/notifications/outbox';
import { authorizeMember } from '../../src/platform/authorization';
import type { MemberContext } from '../../src/platform/dependencies';
import { listData } from '../../src/platform/firestore';
import { handlePortalRequest } from '../../src/portal/router';
import { getIsolatedProject, listDocuments, readDocument } from '../support';

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const SHOP_PATH = `shops/${fixture.shop_id}`;

let context: MemberContext;

/** The fixture writes each Firestore timestamp as ISO 8601 text. */
function convertTimestamps(value: object, convert: (text: string) => unknown) {
  return JSON.parse(JSON.stringify(value), (_key, item) => (TIMESTAMP_PATTERN.test(item) ? convert(item) : item));
}

function moveTodaysAppointment(minuteOfDay: number, dayOffset: number) {
  const { timezone } = context.shop;
  const start = toInstant(addDays(toDate(context.now, timezone), dayOffset), minuteOfDay, timezone);
  const moves = [{ appointment_id: 'today', expected_version: 1, worker_id: 'marco', start }];
  return handleMoveAppointments(context, { change_id: `move-${start}`, moves, overrides: [] });
}

beforeEach(async () => {
  const project = getIsolatedProject();
  await project.db.recursiveDelete(project.db.doc(SHOP_PATH));
  const batch = project.db.batch();
  for (const [path, data] of Object.entries(fixture.documents)) {
    batch.set(
      project.db.doc(path),
      convertTimestamps(data, (text) => new Date(text)),
    );
  }
  await batch.commit();
  const user = { id: fixture.user_id, email: 'owner@example.com' };
  context = await authorizeMember({ ...project, now: Date.parse(fixture.stored_at), user }, fixture.shop_id, 'owner');
});

test('the shop and every document of its collections open with all of their stored fields', async () => {
  const opened: Record<string, object> = { [SHOP_PATH]: context.shop };
  for (const name of Object.keys(SHOP_COLLECTION_SCHEMAS) as ShopCollectionName[]) {
    for (const document of await listDocuments(context, name)) opened[`${SHOP_PATH}/${name}/${document.id}`] = document;
  }
  const serverOnlyPattern = /^shop_slugs|\/(access_tokens|notified_states|outbox_messages)\//;
  const stored = Object.entries(fixture.documents).filter(([path]) => !serverOnlyPattern.test(path));

  expect(opened).toMatchObject(convertTimestamps(Object.fromEntries(stored), Date.parse));
});

test('a stored appointment can be moved', async () => {
  await moveTodaysAppointment(17 * 60, 0);

  expect(await readDocument(context, 'appointments', 'today')).toMatchObject({ version: 2 });
});

test('a stored slot document still prevents an overlap', async () => {
  await expect(moveTodaysAppointment(10 * 60, 3)).rejects.toMatchObject({ reason: 'slot_taken' });
});

test('a link that a customer already has opens their booking', async () => {
  const request = { method: 'GET', url: `/${fixture.booking_path}`, body: '' };

  const { status, body } = await handlePortalRequest({ ...context, clientAddress: 'test' }, request);

  expect(status).toBe(200);
  expect(body).toContain('Classic cut');
});

test('a queued reminder is sent', async () => {
  const [reminder] = listData(await getMessageCollection(context).where('appointment_id', '==', 'weekly').get());

  await deliverMessage({ ...context, now: reminder.deliver_at }, reminder.id);

  expect(await readDocument(context, 'notification_logs', `${reminder.id}_sms`)).toMatchObject({ status: 'sent' });
});
