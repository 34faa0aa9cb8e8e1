import { screen } from '@testing-library/react-native';
import { createFormatter } from '../../src/i18n/formatter';
import {
  createDailyHours,
  createLiveBookableShop,
  createTestTimeBlock,
  getShopDate,
  getShopInstant,
  listDocuments,
  renderApp,
  type RenderedApp,
  type TestShop,
} from '../support';
import { listSlotTimes, openNewAppointment } from '../support/slot-list';

const { formatDate } = createFormatter('en', 'UTC', 'EUR');

/** Picks tomorrow in an open calendar that shows today's month. */
async function pickTomorrow(app: RenderedApp, testShop: TestShop): Promise<void> {
  const tomorrow = getShopDate(testShop, 1);
  if (tomorrow.endsWith('-01')) await app.press('button', 'Next month');
  await app.press('button', formatDate(tomorrow, 'long'));
}

test('no slot of a worker overlaps their block from 12:00 to 13:00', async () => {
  const testShop = await createLiveBookableShop({ opening_hours: createDailyHours('11:00', '14:00') });
  const app = await renderApp({ testShop });
  await app.press('tab', 'Schedule');
  await app.press('button', /^Options for Marco/);
  await app.press('button', 'Block time');
  await app.press('button', /^First day/);
  await pickTomorrow(app, testShop);
  await app.press('button', /^From/);
  await app.press('button', '12:00');
  await app.press('button', 'Save');
  await screen.findByText('Time blocked');

  await openNewAppointment(app);
  await app.press('button', 'Calendar');
  await pickTomorrow(app, testShop);

  expect(await listSlotTimes()).toEqual(['11:00', '11:15', '11:30', '13:00', '13:15', '13:30']);
});

async function openStoredBlock(): Promise<{ app: RenderedApp; testShop: TestShop }> {
  const testShop = await createLiveBookableShop();
  const period = { start: getShopInstant(testShop, '14:00'), end: getShopInstant(testShop, '15:00') };
  await createTestTimeBlock(testShop, { ...period, worker_id: testShop.worker.id });
  const app = await renderApp({ testShop });
  await app.press('tab', 'Schedule');
  await app.press('button', /^Lunch, 14:00/);
  return { app, testShop };
}

test('a block on the Schedule can be extended and given to all workers', async () => {
  const { app, testShop } = await openStoredBlock();

  await app.press('button', 'Everyone');
  await app.press('button', /^Until/);
  await app.press('button', '15:30');
  await app.press('button', 'Save');

  await screen.findByText('Time blocked');
  expect(await listDocuments(testShop, 'time_blocks')).toMatchObject([
    { worker_id: null, end: getShopInstant(testShop, '15:30') },
  ]);
});

test('a block on the Schedule can be deleted', async () => {
  const { app, testShop } = await openStoredBlock();

  await app.press('button', 'Delete');

  await screen.findByText('The time is free again');
  expect(await listDocuments(testShop, 'time_blocks')).toEqual([]);
});
