import {
  createLiveBookableShop,
  createTestAppointment,
  createTestCustomer,
  createTestWorker,
  getShopInstant,
  readDocument,
  waitUntil,
} from '@chairday/backend/test/support';
import { dragElement, holdElement } from '../../browser/hold-and-drag';
import { openApp } from '../../browser/open-app';

const ROW_HEIGHT = 22;
const COLUMN_WIDTH = 170;

/** The Schedule with Marco and Lena, and Jonas Weber with Marco at 13:00. */
async function openSchedule() {
  const testShop = await createLiveBookableShop();
  const lena = await createTestWorker(testShop, { name: 'Lena' });
  const appointment = await createTestAppointment(testShop, { start: getShopInstant(testShop, '13:00') });
  const app = await openApp({ user: testShop.owner, shopId: testShop.shop.id });
  await app.press('tab', 'Schedule');
  const waitForMove = () =>
    waitUntil(async () => {
      const stored = await readDocument(testShop, 'appointments', appointment.id);
      return stored.version > appointment.version && stored;
    });
  return { app, testShop, lena, waitForMove, card: app.page.getByLabel(/^Jonas Weber\W.*Marco/) };
}

test('dragging a card to another worker and time saves the move, snapped to 15 minutes', async () => {
  const { app, testShop, lena, card, waitForMove } = await openSchedule();

  await dragElement(card, COLUMN_WIDTH, -2 * ROW_HEIGHT - 7);
  await app.page.mouse.up();

  await app.page.getByText('Jonas Weber moved to 12:30 with Lena').waitFor();
  expect(await waitForMove()).toMatchObject({ worker_id: lena.id, start: getShopInstant(testShop, '12:30') });
  expect(app.consoleErrors).toEqual([]);
});

test('in Arabic, dragging to the left reaches the next worker', async () => {
  const { app, testShop, lena, card, waitForMove } = await openSchedule();
  await app.changeLanguage('ar');

  await dragElement(card, -COLUMN_WIDTH, 0);
  await app.page.mouse.up();

  expect(await waitForMove()).toMatchObject({ worker_id: lena.id, start: getShopInstant(testShop, '13:00') });
});

test('a drop on another appointment returns the card and names the reason', async () => {
  const { app, testShop, lena, card } = await openSchedule();
  const customer = await createTestCustomer(testShop, { name: 'Mia Keller' });
  await createTestAppointment(testShop, { customer, worker: lena, start: getShopInstant(testShop, '13:15') });
  await app.find('button', /^Mia Keller, /).waitFor();

  await dragElement(card, COLUMN_WIDTH, 0);
  await app.page.mouse.up();

  await app.page.getByText('It overlaps another appointment.').waitFor();
  await app.page.getByRole('button', { name: /^Jonas Weber, 13:00.*Marco/, disabled: false }).waitFor();
});

test('holding a card at the bottom edge scrolls to the last row, where a drop asks for an override', async () => {
  const { app, card } = await openSchedule();
  const { x } = await holdElement(card);

  await app.page.mouse.move(x, 760, { steps: 8 });
  await app.page.getByText('22:30', { exact: true }).waitFor();
  await app.page.mouse.up();

  await app.page.getByText('It is outside working hours.').waitFor();
});

test('holding a free slot offers a new appointment or a block at that time', async () => {
  const { app, card } = await openSchedule();

  await holdElement(card, -2.5 * ROW_HEIGHT);
  await app.page.mouse.up();

  await app.page.getByText('Today, 12:30').waitFor();
  await app.find('button', 'Block time').waitFor();
});
