import {
  createLiveBookableShop,
  createTestAppointment,
  createTestPhone,
  createTestWorker,
  createCallableClient,
  getShopDate,
  getShopInstant,
  listDocuments,
  waitForInboxMessage,
} from '@chairday/backend/test/support';
import { setPortalAccessOperation } from '@chairday/domain';
import axe from 'axe-core';
import { openApp } from '../../browser/open-app';
import { fillGuestDetails, getPortalUrl, openPortal } from '../../browser/portal-page';

const SHOP_FIELDS = { country: 'GB', online_change_cutoff_hours: 1 };

async function tapLink(page, name) {
  await page.getByRole('link', { name }).first().tap();
}

async function submitForm(page, name) {
  await page.getByRole('button', { name }).tap();
}

async function listViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate('axe.run()');
  return violations.map(({ id, nodes }) => `${page.url()} ${id}: ${nodes[0].html}`);
}

test('a guest books in five taps without JavaScript', async () => {
  const testShop = await createLiveBookableShop(SHOP_FIELDS);
  const lena = await createTestWorker(testShop, { name: 'Lena' });
  const page = await openPortal(getPortalUrl(testShop.shop), { javaScriptEnabled: false });

  await tapLink(page, /Classic cut/);
  await tapLink(page, 'Lena');
  await tapLink(page, new RegExp(`^\\w+ ${Number(getShopDate(testShop, 2).slice(8))}$`));
  await tapLink(page, '10:30');
  await fillGuestDetails(page, 'Nora Berg', createTestPhone());
  await submitForm(page, 'Confirm booking');
  await page.getByRole('heading', { name: 'You’re booked' }).waitFor();

  expect(await listDocuments(testShop, 'appointments')).toMatchObject([
    { worker_id: lena.id, start: getShopInstant(testShop, '10:30', 2) },
  ]);
});

test("the open app follows a guest's booking, reschedule and cancellation", async () => {
  const testShop = await createLiveBookableShop(SHOP_FIELDS);
  const app = await openApp({ user: testShop.owner, shopId: testShop.shop.id });
  await app.press('tab', 'Schedule');
  const page = await openPortal(getPortalUrl(testShop.shop));

  await tapLink(page, /Classic cut/);
  await tapLink(page, '15:00');
  await fillGuestDetails(page, 'Nora Berg', createTestPhone());
  await submitForm(page, 'Confirm booking');
  await app.find('button', /Nora Berg.*15:00|15:00.*Nora Berg/).waitFor();

  await tapLink(page, 'Reschedule');
  await tapLink(page, '16:30');
  await submitForm(page, 'Move my appointment');
  const movedCard = app.find('button', /Nora Berg.*16:30|16:30.*Nora Berg/);
  await movedCard.waitFor();

  await tapLink(page, 'Cancel appointment');
  await submitForm(page, 'Cancel appointment');
  await movedCard.waitFor({ state: 'detached' });

  expect(await listDocuments(testShop, 'appointments')).toMatchObject([
    { status: 'cancelled', start: getShopInstant(testShop, '16:30') },
  ]);
});

test('an invited customer rebooks their usual in two taps from the link in their SMS', async () => {
  const testShop = await createLiveBookableShop(SHOP_FIELDS);
  const { customer, owner, shop } = testShop;
  await createTestAppointment(testShop, { start: getShopInstant(testShop, '10:00', -21), status: 'completed' });
  await (
    await createCallableClient(owner, shop.id)
  ).call(setPortalAccessOperation, { customer_id: customer.id, enabled: true });
  const { text } = await waitForInboxMessage(customer.phone, /\/c\//);
  const page = await openPortal(/http\S+/.exec(text)[0]);

  await tapLink(page, /9:00$/);
  await submitForm(page, 'Confirm booking');
  await page.getByRole('heading', { name: 'You’re booked' }).waitFor();

  expect(await listDocuments(testShop, 'appointments')).toContainEqual(
    expect.objectContaining({ source: 'portal', start: getShopInstant(testShop, '09:00', 1) }),
  );
});

test.each(['light', 'dark'])(
  'axe reports no violation on the pages of a booking in the %s theme',
  async (colorScheme) => {
    const testShop = await createLiveBookableShop({
      ...SHOP_FIELDS,
      about: 'Since 1998',
      address: '1 High Street',
      phone: '+442079460102',
    });
    await createTestWorker(testShop, { name: 'Lena' });
    const page = await openPortal(getPortalUrl(testShop.shop), { colorScheme });
    const steps = [
      () => tapLink(page, /Classic cut/),
      () => tapLink(page, '15:00'),
      () => fillGuestDetails(page, 'Nora Berg', 'unknown').then(() => submitForm(page, 'Confirm booking')),
      () => fillGuestDetails(page, 'Nora Berg', createTestPhone()).then(() => submitForm(page, 'Confirm booking')),
      () => tapLink(page, 'Cancel appointment'),
      () => submitForm(page, 'Cancel appointment'),
      () => page.goto(getPortalUrl(testShop.shop, '/b/unknown')),
    ];

    const violations = await listViolations(page);
    for (const runStep of steps) {
      await Promise.all([page.waitForEvent('load'), runStep()]);
      violations.push(...(await listViolations(page)));
    }

    expect(violations).toEqual([]);
  },
);
