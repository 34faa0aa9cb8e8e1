import { getShopsCollection } from '@chairday/backend/src/platform/firestore';
import { screen } from '@testing-library/react-native';
import { createLiveTestShop, createTestMember, renderApp, type RenderedApp, type TestShop } from '../support';

async function openShopTabAsManager(): Promise<{ app: RenderedApp; testShop: TestShop }> {
  const testShop = await createLiveTestShop();
  const app = await renderApp({ testShop, account: await createTestMember(testShop, 'manager') });
  await app.press('tab', 'Shop');
  return { app, testShop };
}

async function saveAndReadShop(app: RenderedApp, { db, shop }: TestShop) {
  await app.press('button', 'Save');
  await screen.findByText('Changes saved');
  return (await getShopsCollection(db).doc(shop.id).get()).data();
}

test('a manager sees neither Members nor shop deletion', async () => {
  const { app } = await openShopTabAsManager();

  await screen.findByRole('button', { name: /Booking rules/ });
  expect(screen.queryByRole('button', { name: /Members/ })).toBeNull();

  await app.press('button', /Account/);

  await screen.findByRole('button', { name: /Leave this shop/ });
  expect(screen.queryByRole('button', { name: /Delete this shop/ })).toBeNull();
});

test('a manager edits the about text and links', async () => {
  const { app, testShop } = await openShopTabAsManager();
  await app.press('button', /About and links/);

  await app.type('About', 'Since 1998');
  await app.type('Phone', '030 23125000');
  await app.type('Instagram', '@northside');

  expect(await saveAndReadShop(app, testShop)).toMatchObject({
    about: 'Since 1998',
    phone: '+493023125000',
    social: { instagram: 'https://www.instagram.com/northside', website: null },
  });
});

test('a manager edits the booking rules and notifications', async () => {
  const { app, testShop } = await openShopTabAsManager();
  await app.press('button', /Booking rules/);

  await app.press('radio', /Confirm each request/);
  await app.press('switch', /Tell customers about changes/);
  await app.press('button', /How far ahead/);
  await app.press('radio', /Up to 14 days/);

  expect(await saveAndReadShop(app, testShop)).toMatchObject({
    confirm_mode: 'manual',
    notify_on_change: false,
    online_booking_days_ahead: 14,
  });
});

test('a manager edits the language and week start', async () => {
  const { app, testShop } = await openShopTabAsManager();
  await app.press('button', /Language and region/);

  await app.press('button', /Language for customers/);
  await app.press('radio', /Français/);
  await app.press('button', /Week starts on/);
  await app.press('radio', /Saturday/);

  expect(await saveAndReadShop(app, testShop)).toMatchObject({ language: 'fr', week_start: 6 });
});
