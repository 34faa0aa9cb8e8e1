import { refreshCustomerSummaries } from '@chairday/backend/src/customers/refresh-summary';
import { getRequiredData, getShopCollection, getShopsCollection } from '@chairday/backend/src/platform/firestore';
import {
  connectToProject,
  createDailyHours,
  createTestId,
  createTestMember,
  readDocument,
  type TestMember,
  type TestProject,
  type TestShop,
  type TestUser,
} from '@chairday/backend/test/support';
import {
  DAY_MS,
  DEFAULT_SHOP_SETTINGS,
  getWeekday,
  HOUR_MS,
  SCHEMA_VERSION,
  toDate,
  type Shop,
} from '@chairday/domain';
import type { LocalEnvironment } from '../environments';
import { copyShop } from './copy-shop';
import { createDemoCustomers, HISTORY_DAY_COUNT } from './demo-customers';
import { DEMO_PASSWORD } from './demo-logins';
import { planBookings } from './plan-bookings';
import { RandomSource } from './RandomSource';
import { seedDay, seedSeries } from './seed-bookings';
import { seedCatalog, seedCustomers, seedTeam } from './seed-setup';

const SUNDAY = 0;

export interface DemoShopOptions {
  environment: LocalEnvironment;
  /** Also the slug of its booking page. */
  shopId: string;
  timeZone: string;
  ownerEmail: string;
  managerEmail: string;
}

export interface DemoShop extends TestShop {
  manager: TestMember;
}

async function ensureAccount({ auth }: TestProject, email: string): Promise<TestUser> {
  const { users } = await auth.getUsers([{ email }]);
  const { uid } = users[0] ?? (await auth.createUser({ email, emailVerified: true, password: DEMO_PASSWORD }));
  return { id: uid, email, password: DEMO_PASSWORD };
}

function describeShop({ shopId, timeZone }: DemoShopOptions, now: number): Shop {
  // Closed on Sundays, unless that would leave today empty.
  const isOpenOnSunday = getWeekday(toDate(now, timeZone)) === SUNDAY;
  return {
    ...DEFAULT_SHOP_SETTINGS,
    id: shopId,
    schema_version: SCHEMA_VERSION,
    name: 'Northside Barbers',
    slug: shopId,
    country: 'DE',
    timezone: timeZone,
    currency: 'EUR',
    language: 'en',
    week_start: 1,
    opening_hours: createDailyHours('09:00', '19:00').filter((range) => isOpenOnSunday || range.weekday !== SUNDAY),
    about: 'Four chairs, good coffee and sharp fades in Prenzlauer Berg since 2014. Walk in, or book ahead.',
    address: 'Lychener Straße 12, 10437 Berlin',
    phone: '+493023125000',
    social: { ...DEFAULT_SHOP_SETTINGS.social, website: 'https://northside.example' },
    confirm_mode: 'manual',
    created_at: now - (HISTORY_DAY_COUNT + 14) * DAY_MS,
  };
}

/** Runs the handlers in a staging project, where no trigger fires, and copies the result into `liveProject`. */
async function seedDemoShop(
  options: DemoShopOptions,
  liveProject: TestProject,
  owner: TestUser,
  manager: TestUser,
): Promise<void> {
  const now = Date.now();
  const stagingProject = connectToProject(`demo-staging-${createTestId().slice(0, 8)}`, options.environment);
  const scope = { ...stagingProject, shop: describeShop(options, now) };
  await getShopsCollection(scope.db).doc(scope.shop.id).set(scope.shop);
  await scope.db.collection('shop_slugs').doc(scope.shop.slug).set({ shop_id: scope.shop.id });
  const { member } = await createTestMember(scope, 'owner', owner);
  await createTestMember(scope, 'manager', manager);
  for (const { id } of [owner, manager]) {
    await getShopCollection(scope, 'members')
      .doc(id)
      .set({ notifications_read_at: now - HOUR_MS }, { merge: true });
  }
  const context = { ...scope, now, user: owner, member };

  const random = new RandomSource();
  const customers = createDemoCustomers(random);
  await seedCatalog(context);
  await seedTeam(context);
  await seedCustomers(context, customers);
  await seedSeries(context);
  for (const bookings of planBookings({ ...context, random }, customers)) await seedDay(context, bookings);
  await refreshCustomerSummaries(
    context,
    customers.map((customer) => customer.id),
  );
  await copyShop(scope.db, liveProject.db, scope.shop.id);
}

/** Returns the demo shop `options.shopId`, and seeds it first if it does not exist. */
export async function ensureDemoShop(options: DemoShopOptions): Promise<DemoShop> {
  const project = connectToProject(options.environment.projectId, options.environment);
  const owner = await ensureAccount(project, options.ownerEmail);
  const manager = await ensureAccount(project, options.managerEmail);
  const shopReference = getShopsCollection(project.db).doc(options.shopId);
  if (!(await shopReference.get()).exists) {
    console.log('Seeding the demo shop, which takes about a minute…');
    await seedDemoShop(options, project, owner, manager);
  }

  const scope = { ...project, shop: getRequiredData(await shopReference.get()) };
  return {
    ...scope,
    owner: { ...owner, member: await readDocument(scope, 'members', owner.id) },
    manager: { ...manager, member: await readDocument(scope, 'members', manager.id) },
  };
}
