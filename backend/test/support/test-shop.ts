import { DEFAULT_SHOP_SETTINGS, SCHEMA_VERSION, type Member, type Role, type Shop } from '@chairday/domain';
import type { MemberContext } from '../../src/platform/dependencies';
import { getShopCollection, getShopsCollection } from '../../src/platform/firestore';
import { getIsolatedProject, getLiveProject, type TestProject } from './projects';
import { createDailyHours, createTestEmail, createTestId, findMiddayTimeZone } from './test-values';

export interface TestUser {
  id: string;
  email: string;
  password: string;
}

export interface TestMember extends TestUser {
  member: Member;
}

export interface TestShop extends TestProject {
  shop: Shop;
  owner: TestMember;
}

/** Creates an account with a password and, by default, a verified address. */
export async function createTestUser(
  project: TestProject = getLiveProject(),
  { email = createTestEmail(), emailVerified = true } = {},
): Promise<TestUser> {
  const password = 'test-password';
  const { uid } = await project.auth.createUser({ email, emailVerified, password });
  return { id: uid, email, password };
}

/** Adds `user`, or a new account, to the shop. */
export async function createTestMember(
  scope: Omit<TestShop, 'owner'>,
  role: Role,
  user?: TestUser,
): Promise<TestMember> {
  const account = user ?? (await createTestUser(scope));
  const member = {
    id: account.id,
    shop_id: scope.shop.id,
    user_id: account.id,
    email: account.email,
    role,
    push_token: null,
    notifications_read_at: scope.shop.created_at,
    created_at: scope.shop.created_at,
  };
  await getShopCollection(scope, 'members').doc(member.id).set(member);
  return { ...account, member };
}

/** An empty shop in the isolated project: open 09:00-18:00 daily, in euros, in a zone where it is now 11:00-11:59. */
export async function createTestShop(fields: Partial<Shop> = {}, project = getIsolatedProject()): Promise<TestShop> {
  const id = fields.id ?? createTestId();
  const shop: Shop = {
    ...DEFAULT_SHOP_SETTINGS,
    id,
    schema_version: SCHEMA_VERSION,
    name: 'Test Barbers',
    slug: `shop-${id.slice(0, 8)}`,
    country: 'DE',
    timezone: findMiddayTimeZone(),
    currency: 'EUR',
    language: 'en',
    week_start: 1,
    opening_hours: createDailyHours('09:00', '18:00'),
    created_at: Date.now(),
    ...fields,
  };
  await getShopsCollection(project.db).doc(id).set(shop);
  await project.db.collection('shop_slugs').doc(shop.slug).set({ shop_id: id });
  return { ...project, shop, owner: await createTestMember({ ...project, shop }, 'owner') };
}

/** The same shop in the live project, where callables, triggers and the app reach it. */
export function createLiveTestShop(fields: Partial<Shop> = {}): Promise<TestShop> {
  return createTestShop(fields, getLiveProject());
}

/** The first argument of a handler. It acts as the owner at the real time, unless `options` says otherwise. */
export function createHandlerContext(
  { owner, db, auth, settings, shop }: TestShop,
  { now = Date.now(), caller = owner }: { now?: number; caller?: TestMember } = {},
): MemberContext {
  return { db, auth, settings, shop, now, user: { id: caller.id, email: caller.email }, member: caller.member };
}
