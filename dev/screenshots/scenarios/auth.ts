import {
  createLiveTestShop,
  createTestEmail,
  createTestMember,
  writeTestDocument,
  type TestShop,
} from '@chairday/backend/test/support';
import { getInvitationId } from '@chairday/backend/src/members/sent-invitations';
import { getShopCollection } from '@chairday/backend/src/platform/firestore';
import { DAY_MS } from '@chairday/domain';
import type { AppPage } from '../../browser/open-app';
import type { Scenario } from '../scenario';

async function openCodeScreen(app: AppPage): Promise<void> {
  await app.type('E-mail', createTestEmail());
  await app.press('button', 'Send me a code');
  await app.find('heading', 'Check your e-mail').waitFor({ timeout: 60_000 });
}

async function createOwnerOfSeveralShops(): Promise<TestShop> {
  const testShop = await createLiveTestShop({ name: 'Northside Barbers', address: 'Kastanienallee 12, Berlin' });
  const { email } = testShop.owner;
  await createTestMember(await createLiveTestShop({ name: 'Salon Rivoli' }), 'manager', testShop.owner);
  const inviter = await createLiveTestShop({ name: 'The Fade Room' });
  const dates = { created_at: Date.now(), expires_at: Date.now() + DAY_MS };
  await writeTestDocument(inviter, 'invitations', {
    id: getInvitationId(email),
    shop_id: inviter.shop.id,
    email,
    ...dates,
  });
  return testShop;
}

/** A shop that its owner has left, so that the account has none. */
async function createUserWithoutShop(): Promise<TestShop> {
  const testShop = await createLiveTestShop();
  await getShopCollection(testShop, 'members').doc(testShop.owner.id).delete();
  return testShop;
}

const signedOut = { start: 'signed-out', createShop: createLiveTestShop } as const;
const withoutShop = { start: 'shop-picker', createShop: createUserWithoutShop } as const;

export const scenarios: Scenario[] = [
  { ...signedOut, name: 'sign-in', isMain: true },
  {
    ...signedOut,
    name: 'unreachable',
    run: async (app: AppPage): Promise<void> => {
      await app.network.failCalls('requestCode');
      await app.type('E-mail', 'ana@example.com');
      await app.press('button', 'Send me a code');
      await app.find('button', 'Retry').waitFor();
    },
  },
  {
    ...signedOut,
    name: 'code',
    isMain: true,
    run: async (app: AppPage): Promise<void> => {
      await openCodeScreen(app);
      await app.type('Sign-in code', '4821');
    },
  },
  {
    ...signedOut,
    name: 'wrong-code',
    run: async (app: AppPage): Promise<void> => {
      await openCodeScreen(app);
      await app.type('Sign-in code', '000000');
      await app.page.getByText('That code is wrong').waitFor({ timeout: 60_000 });
    },
  },
  {
    ...signedOut,
    name: 'password',
    run: async (app: AppPage): Promise<void> => {
      await app.type('E-mail', 'ana@example.com');
      await app.press('button', 'Use a password');
      await app.type('Password', 'wrong-password');
      await app.press('button', /^Sign in$/);
      await app.page.getByText('do not match').waitFor();
    },
  },
  {
    name: 'picker',
    start: 'shop-picker',
    createShop: createOwnerOfSeveralShops,
    isMain: true,
    collections: ['members'],
  },
  { ...withoutShop, name: 'no-shop', run: (app: AppPage): Promise<void> => app.press('button', 'Back') },
  {
    ...withoutShop,
    name: 'create-shop',
    isMain: true,
    tallHeight: 1300,
    run: (app: AppPage): Promise<void> => app.type('Shop name', 'Northside Barbers'),
  },
  { ...withoutShop, name: 'countries', run: (app: AppPage): Promise<void> => app.press('button', /^Country/) },
];
