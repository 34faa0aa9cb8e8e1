import { addDays, getWeekday } from '@chairday/domain';
import { screen } from '@testing-library/react-native';
import { createFormatter } from '../../src/i18n/formatter';
import { createLiveTestShop, getShopDate, renderApp, type RenderedApp } from '../support';
import { listSlotTimes, openNewAppointment } from '../support/slot-list';

const { formatDate } = createFormatter('en', 'UTC', 'EUR');

async function addService(app: RenderedApp): Promise<void> {
  await app.press('button', /^Catalog/);
  await app.press('button', 'Add service');
  await app.type('Name', 'Classic cut');
  await app.type('Price', '20');
  await app.type('Duration', '30');
  await app.press('button', 'Save');
  await screen.findByText('Classic cut is saved');
  await app.press('button', 'Back');
}

async function addMondayWorker(app: RenderedApp): Promise<void> {
  await app.press('button', /^Team/);
  await app.press('button', 'Add worker');
  await app.type('Name', 'Marco');
  for (const weekday of ['Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday']) {
    await app.press('switch', `Hours on ${weekday}`);
  }
  await app.press('button', /^Monday/);
  await app.press('button', /^Until/);
  await app.press('button', '17:00');
  await app.press('button', 'Done');
  await app.press('button', 'Save');
  await screen.findByText('Marco is saved');
  await app.press('button', 'Back');
}

async function selectInCalendar(app: RenderedApp, selectedDate: string, date: string): Promise<void> {
  await app.press('button', 'Calendar');
  if (date.slice(0, 7) !== selectedDate.slice(0, 7)) await app.press('button', 'Next month');
  await app.press('button', formatDate(date, 'long'));
}

test('a worker with Monday 09:00-17:00 and a 30-minute service has slots 09:00-16:30 on Monday and none on Sunday', async () => {
  const testShop = await createLiveTestShop();
  const today = getShopDate(testShop);
  const sunday = addDays(today, 7 - getWeekday(today));
  const app = await renderApp({ testShop });
  await app.press('tab', 'Shop');
  await addService(app);
  await addMondayWorker(app);

  await openNewAppointment(app);
  await selectInCalendar(app, today, sunday);

  expect(await screen.findByText('No free times on this day')).toBeOnTheScreen();
  await selectInCalendar(app, sunday, addDays(sunday, 1));
  expect((await listSlotTimes()).join(' ')).toBe(
    '09:00 09:15 09:30 09:45 10:00 10:15 10:30 10:45 11:00 11:15 11:30 11:45 12:00 12:15 12:30 12:45 ' +
      '13:00 13:15 13:30 13:45 14:00 14:15 14:30 14:45 15:00 15:15 15:30 15:45 16:00 16:15 16:30',
  );
});
