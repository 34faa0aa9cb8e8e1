import { refreshCustomerSummaries } from '@chairday/backend/src/customers/refresh-summary';
import { getShopsCollection } from '@chairday/backend/src/platform/firestore';
import {
  connectToProject,
  createTestId,
  readDocument,
  type TestProject,
  type TestShop,
  type TestUser,
} from '@chairday/backend/test/support';
import { memberSchema, parseStoredDocument, type Shop } from '@chairday/domain';
import type { LocalEnvironment } from '../environments';
import { copyShop, copySlugs } from './copy-shop';
import { createDemoCustomers } from './demo-customers';
import { DEMO_PASSWORD } from './demo-logins';
import { planBookings } from './plan-bookings';
import { RandomSource } from './RandomSource';
import { seedDay, seedSeries } from './seed-bookings';
import { seedPayments } from './seed-payments';
import { seedCatalog, seedCustomers, seedTeam } from './seed-setup';
import { seedShop, type DemoAccounts } from './seed-shop';
import { seedStories } from './seed-stories';

export interface DemoShopOptions {
  environment: LocalEnvironment;
  timeZone: string;
  ownerEmail: string;
  managerEmail: string;
}

export interface DemoShop extends TestShop {
  manager: TestUser;
}

async function ensureAccount({ auth }: TestProject, email: string): Promise<TestUser> {
  const { users } = await auth.getUsers([{ email }]);
  const { uid } = users[0] ?? (await auth.createUser({ email, emailVerified: true, password: DEMO_PASSWORD }));
  return { id: uid, email, password: DEMO_PASSWORD };
}

async function findFirstShop({ db }: TestProject, user: TestUser): Promise<Shop | undefined> {
  const snapshot = await db.collectionGroup('members').where('user_id', '==', user.id).get();
  const members = snapshot.docs.map((document) => parseStoredDocument(memberSchema, document));
  const [firstMember] = members.sort((first, second) => first.created_at - second.created_at);
  return firstMember && (await getShopsCollection(db).doc(firstMember.shop_id).get()).data();
}

/** Runs the handlers in a staging project, where no trigger fires, and copies the result into `liveProject`. */
async function seedDemoShop(options: DemoShopOptions, liveProject: TestProject, accounts: DemoAccounts): Promise<Shop> {
  console.log('Seeding the demo shop, which takes about a minute…');
  const stagingProject = connectToProject(`demo-staging-${createTestId().slice(0, 8)}`, options.environment);
  await copySlugs(liveProject.db, stagingProject.db);
  const context = await seedShop(stagingProject, accounts, options.timeZone);

  const random = new RandomSource();
  const customers = createDemoCustomers(random);
  await seedCatalog(context);
  await seedTeam(context);
  await seedCustomers(context, customers);
  await seedStories(context);
  await seedSeries(context);
  for (const bookings of planBookings({ ...context, random }, customers)) {
    await seedDay(context, bookings);
    await seedPayments(context, bookings, random);
  }
  await refreshCustomerSummaries(
    context,
    customers.map((customer) => customer.id),
  );
  await copyShop(stagingProject.db, liveProject.db, context.shop);
  return context.shop;
}

/** Returns the shop of `options.ownerEmail`, and seeds it first if that account has none. */
export async function ensureDemoShop(options: DemoShopOptions): Promise<DemoShop> {
  const project = connectToProject(options.environment.projectId, options.environment);
  const owner = await ensureAccount(project, options.ownerEmail);
  const manager = await ensureAccount(project, options.managerEmail);
  const shop = (await findFirstShop(project, owner)) ?? (await seedDemoShop(options, project, { owner, manager }));
  const scope = { ...project, shop };
  return {
    ...scope,
    owner: { ...owner, member: await readDocument(scope, 'members', owner.id) },
    manager,
  };
}
