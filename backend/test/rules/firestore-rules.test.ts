import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getTestEnvironment, LOOPBACK_HOST } from '@chairday/dev/environments';
import { SHOP_COLLECTION_SCHEMAS } from '@chairday/domain';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { getIsolatedProject, ISOLATED_PROJECT_ID } from '../support';

type Database = ReturnType<ReturnType<RulesTestEnvironment['unauthenticatedContext']>['firestore']>;
type Request = (db: Database) => Promise<unknown>;

const MEMBERS = ['owner', 'manager'];
const SERVER_ONLY_SHOP_COLLECTIONS = [
  'worker_day_slots',
  'outbox',
  'outbox_messages',
  'notified_states',
  'locks',
  'access_tokens',
  'unknown',
];
const SERVER_ONLY_PATHS = [
  ...SERVER_ONLY_SHOP_COLLECTIONS.map((name) => `shops/main/${name}`),
  ...['sign_in_codes', 'rate_limits', 'shop_slugs', 'shop_deletions'],
];
const MEMBER_READABLE_PATHS = Object.keys(SHOP_COLLECTION_SCHEMAS)
  .filter((name) => ![...SERVER_ONLY_SHOP_COLLECTIONS, 'members', 'invitations'].includes(name))
  .map((name) => `shops/main/${name}`);
const COLLECTION_PATHS = [...MEMBER_READABLE_PATHS, ...SERVER_ONLY_PATHS, 'shops/main/invitations'];
const MANAGER_PATH = 'shops/main/members/manager';

let environment: RulesTestEnvironment;
let databasesByCaller: Record<string, Database>;

/** The callers for whom the rules allow `request`. */
async function listAllowedCallers(request: Request): Promise<string[]> {
  const results = await Promise.all(
    Object.entries(databasesByCaller).map(([caller, db]) =>
      request(db).then(
        () => [caller],
        (error: { code?: string }) => (error.code === 'permission-denied' ? [] : Promise.reject(error)),
      ),
    ),
  );
  return results.flat();
}

async function listReaders(collectionPath: string): Promise<{ get: string[]; list: string[] }> {
  return {
    get: await listAllowedCallers((db) => db.doc(`${collectionPath}/stored`).get({ source: 'server' })),
    list: await listAllowedCallers((db) => db.collection(collectionPath).get({ source: 'server' })),
  };
}

async function listWriters(collectionPath: string, storedId = 'stored'): Promise<string[]> {
  const writes: Request[] = [
    (db) => db.doc(`${collectionPath}/new`).set({ name: 'New' }),
    (db) => db.doc(`${collectionPath}/${storedId}`).update({ name: 'Changed' }),
    (db) => db.doc(`${collectionPath}/${storedId}`).delete(),
  ];
  return (await Promise.all(writes.map(listAllowedCallers))).flat();
}

beforeAll(async () => {
  const rules = readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8');
  const firestore = { rules, host: LOOPBACK_HOST, port: getTestEnvironment().ports.firestore };
  environment = await initializeTestEnvironment({ projectId: ISOLATED_PROJECT_ID, firestore });
  const signIn = (userId: string, isVerified = true): Database =>
    environment.authenticatedContext(userId, { email_verified: isVerified }).firestore();
  databasesByCaller = {
    owner: signIn('owner'),
    manager: signIn('manager'),
    'other owner': signIn('other-owner'),
    // The owner's own uid, so that only the unverified address can be the reason for a denial.
    unverified: signIn('owner', false),
    'signed out': environment.unauthenticatedContext().firestore(),
  };
  // The SDK logs a warning for each denied write.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);

  const { db } = getIsolatedProject();
  const batch = db.batch();
  for (const shopId of ['main', 'other']) batch.set(db.doc(`shops/${shopId}`), { name: shopId });
  for (const collectionPath of COLLECTION_PATHS) batch.set(db.doc(`${collectionPath}/stored`), { name: 'Stored' });
  for (const [shopId, user_id, role] of [
    ['main', 'owner', 'owner'],
    ['main', 'manager', 'manager'],
    ['other', 'other-owner', 'owner'],
  ]) {
    batch.set(db.doc(`shops/${shopId}/members/${user_id}`), {
      user_id,
      role,
      push_token: null,
      notifications_read_at: new Date(0),
    });
  }
  await batch.commit();
});

afterAll(() => environment.cleanup());

describe('collections', () => {
  test.each(MEMBER_READABLE_PATHS)('only members read %s', async (collectionPath) => {
    expect(await listReaders(collectionPath)).toEqual({ get: MEMBERS, list: MEMBERS });
  });

  test('only the owner reads invitations', async () => {
    expect(await listReaders('shops/main/invitations')).toEqual({ get: ['owner'], list: ['owner'] });
  });

  test.each(SERVER_ONLY_PATHS)('nobody reads %s', async (collectionPath) => {
    expect(await listReaders(collectionPath)).toEqual({ get: [], list: [] });
  });

  test.each(COLLECTION_PATHS)('nobody creates, updates or deletes in %s', async (collectionPath) => {
    expect(await listWriters(collectionPath)).toEqual([]);
  });

  test.each(['customers', 'appointments', 'invitations', 'members'])('nobody queries %s across shops', async (name) => {
    expect(await listAllowedCallers((db) => db.collectionGroup(name).get({ source: 'server' }))).toEqual([]);
  });
});

describe('shops', () => {
  test('only members read their shop', async () => {
    expect(await listAllowedCallers((db) => db.doc('shops/main').get({ source: 'server' }))).toEqual(MEMBERS);
  });

  test('nobody lists shops', async () => {
    expect(await listAllowedCallers((db) => db.collection('shops').get({ source: 'server' }))).toEqual([]);
  });

  test('nobody creates, updates or deletes a shop', async () => {
    expect(await listWriters('shops', 'main')).toEqual([]);
  });
});

describe('members', () => {
  test.each<[string, Request, string[]]>([
    ["the owner's document", (db) => db.doc('shops/main/members/owner').get({ source: 'server' }), ['owner']],
    ["the manager's document", (db) => db.doc(MANAGER_PATH).get({ source: 'server' }), MEMBERS],
    ['the member list', (db) => db.collection('shops/main/members').get({ source: 'server' }), ['owner']],
    [
      "the owner's memberships",
      (db) => db.collectionGroup('members').where('user_id', '==', 'owner').get({ source: 'server' }),
      ['owner'],
    ],
    [
      "the manager's memberships",
      (db) => db.collectionGroup('members').where('user_id', '==', 'manager').get({ source: 'server' }),
      ['manager'],
    ],
  ])('readers of %s', async (_subject, request, expectedCallers) => {
    expect(await listAllowedCallers(request)).toEqual(expectedCallers);
  });

  test.each([{ push_token: 'device-token' }, { push_token: null }, { notifications_read_at: new Date(1000) }])(
    'only the member updates their own %j',
    async (fields) => {
      expect(await listAllowedCallers((db) => db.doc(MANAGER_PATH).update(fields))).toEqual(['manager']);
    },
  );

  test.each([
    ['the role', { role: 'owner' }],
    ['the role with a push token', { role: 'owner', push_token: 'device-token' }],
    ['the user id', { user_id: 'other-owner' }],
    ['a push token that is not text', { push_token: 5 }],
    ['a push token of 4097 characters', { push_token: 'x'.repeat(4097) }],
    ['a read marker that is not a timestamp', { notifications_read_at: 'now' }],
  ])('nobody writes %s', async (_subject, fields) => {
    expect(await listAllowedCallers((db) => db.doc(MANAGER_PATH).update(fields))).toEqual([]);
  });

  test('nobody adds a member', async () => {
    const member = { user_id: 'other-owner', role: 'manager' };

    expect(await listAllowedCallers((db) => db.doc('shops/main/members/other-owner').set(member))).toEqual([]);
  });

  test.each(MEMBERS)('nobody deletes the %s', async (userId) => {
    expect(await listAllowedCallers((db) => db.doc(`shops/main/members/${userId}`).delete())).toEqual([]);
  });
});
