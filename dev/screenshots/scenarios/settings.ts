import {
  createLiveTestShop,
  createTestMember,
  createTestUser,
  writeTestDocument,
  type TestShop,
} from '@chairday/backend/test/support';
import { DAY_MS } from '@chairday/domain';
import type { AppPage } from '../../browser/open-app';
import type { Scenario } from '../scenario';

/** Opens the Shop tab, then presses each of `buttonNames`. */
function pressFromShopTab(...buttonNames: RegExp[]): (app: AppPage) => Promise<void> {
  return async (app) => {
    await app.press('tab', 'Shop');
    for (const name of buttonNames) await app.press('button', name);
  };
}

async function createShopWithMembers(): Promise<TestShop> {
  const testShop = await createLiveTestShop({ name: 'Northside Barbers' });
  const domain = `${testShop.shop.id.slice(0, 4)}.example`;
  for (const name of ['lena.hoffmann', 'yusuf']) {
    await createTestMember(testShop, 'manager', await createTestUser(testShop, { email: `${name}@${domain}` }));
  }
  for (const [id, dayOffset] of [
    ['dani', 9],
    ['sam', -1],
  ] as const) {
    const dates = { created_at: Date.now(), expires_at: Date.now() + dayOffset * DAY_MS };
    await writeTestDocument(testShop, 'invitations', {
      id,
      shop_id: testShop.shop.id,
      email: `${id}@${domain}`,
      ...dates,
    });
  }
  return testShop;
}

function createShopWithLongName(): Promise<TestShop> {
  return createLiveTestShop({ name: 'The Extraordinary Gentlemen’s Grooming Parlour and Hot Towel Society' });
}

export const scenarios: Scenario[] = [
  { name: 'tab', isMain: true, tallHeight: 1150, run: pressFromShopTab() },
  { name: 'new-shop-manager', start: 'manager', createShop: createShopWithLongName, run: pressFromShopTab() },
  { name: 'profile', isMain: true, tallHeight: 1250, run: pressFromShopTab(/^About and links/) },
  {
    name: 'invalid-profile',
    run: async (app: AppPage): Promise<void> => {
      await pressFromShopTab(/^About and links/)(app);
      await app.type('Phone', '12');
      await app.type('Instagram', 'not a handle');
      await app.press('button', 'Save');
    },
  },
  { name: 'rules', isMain: true, run: pressFromShopTab(/^Booking rules/) },
  { name: 'cutoff', run: pressFromShopTab(/^Booking rules/, /^Customers can move/) },
  { name: 'region', collections: ['sales'], run: pressFromShopTab(/^Language and region/) },
  { name: 'zones', createShop: createLiveTestShop, run: pressFromShopTab(/^Language and region/, /^Time zone/) },
  {
    name: 'members',
    isMain: true,
    createShop: createShopWithMembers,
    collections: ['invitations'],
    run: pressFromShopTab(/^Members/),
  },
  { name: 'no-managers', createShop: createLiveTestShop, run: pressFromShopTab(/^Members/) },
  { name: 'invite', run: pressFromShopTab(/^Members/, /^Invite a manager/) },
  {
    name: 'transfer',
    createShop: createShopWithMembers,
    run: pressFromShopTab(/^Members/, /^yusuf@/, /^Hand over ownership/),
  },
  { name: 'account', isMain: true, run: pressFromShopTab(/^Account/) },
  { name: 'password', run: pressFromShopTab(/^Account/, /^Set a password/) },
  { name: 'language', run: pressFromShopTab(/^Account/, /^Language Same/) },
  { name: 'delete-shop', run: pressFromShopTab(/^Account/, /^Delete this shop/) },
  { name: 'delete-account', start: 'manager', run: pressFromShopTab(/^Account/, /^Delete account/) },
  { name: 'owner-delete-account', run: pressFromShopTab(/^Account/, /^Delete account/) },
];
