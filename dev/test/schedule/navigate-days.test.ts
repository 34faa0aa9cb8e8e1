import {
  createLiveBookableShop,
  createTestAppointment,
  createTestCustomer,
  createTestWorker,
  getShopInstant,
  type BookableShop,
} from '@chairday/backend/test/support';
import { openApp, type AppPage } from '../../browser/open-app';

async function openSchedule(testShop: BookableShop): Promise<AppPage> {
  const app = await openApp({ user: testShop.owner, shopId: testShop.shop.id });
  await app.press('tab', 'Schedule');
  await app.find('button', 'Options for Marco').waitFor();
  await app.network.waitForIdle();
  return app;
}

async function swipeLeft({ page }: AppPage): Promise<void> {
  await page.mouse.move(360, 330);
  await page.mouse.down();
  await page.mouse.move(80, 330, { steps: 10 });
  await page.mouse.up();
}

test('a swipe in one worker’s view opens the next day without a network reply', async () => {
  const testShop = await createLiveBookableShop();
  await createTestWorker(testShop, { name: 'Lena' });
  await createTestAppointment(testShop, { start: getShopInstant(testShop, '10:00', 1) });
  const app = await openSchedule(testShop);
  await app.network.delayReads(['appointments', 'time_blocks', 'absences', 'workers']);

  await app.press('button', /^Marco$/);
  await swipeLeft(app);

  await app.find('button', /^Jonas Weber, 10:00/).waitFor();
});

test('a swipe scrolls the columns that do not fit, with their headers', async () => {
  const testShop = await createLiveBookableShop();
  await createTestWorker(testShop, { name: 'Lena' });
  await createTestWorker(testShop, { name: 'Yusuf' });
  await createTestWorker(testShop, { name: 'Dani' });
  const app = await openSchedule(testShop);

  await swipeLeft(app);

  await app.page.waitForFunction(
    (header) => header !== null && header.getBoundingClientRect().right <= 391,
    await app.find('button', 'Options for Dani').elementHandle(),
  );
});

test('the status filter shows a cancelled appointment that is otherwise hidden', async () => {
  const testShop = await createLiveBookableShop();
  await createTestAppointment(testShop, { start: getShopInstant(testShop, '13:00'), status: 'cancelled' });
  const app = await openSchedule(testShop);
  expect(await app.find('button', /^Jonas Weber, /).count()).toBe(0);

  await app.press('button', 'Filter by status');
  await app.press('radio', /^Cancelled/);

  await app.find('button', /^Jonas Weber, 13:00.*Cancelled$/).waitFor();
});

test('searching for a customer opens their appointment on its day', async () => {
  const testShop = await createLiveBookableShop();
  const customer = await createTestCustomer(testShop, { name: 'Zoë Éxample' });
  await createTestAppointment(testShop, { customer, start: getShopInstant(testShop, '16:00', 20) });
  const app = await openSchedule(testShop);

  await app.press('button', 'Find an appointment');
  await app.type('Customer name or phone', 'zoe');
  await app.press('button', /^Zoë Éxample.*16:00/);
  await app.find('button', 'Reschedule').waitFor();
  await app.press('button', 'Close');

  await app.find('button', /^Zoë Éxample, 16:00/).waitFor();
});

test.each(['America/New_York', 'Asia/Tokyo'])(
  'with the phone in %s, June 7 of a New York shop runs from 04:00Z to 04:00Z',
  async (timezoneId) => {
    const testShop = await createLiveBookableShop({ timezone: 'America/New_York' });
    for (const start of ['2027-06-07T03:30Z', '2027-06-07T04:00Z', '2027-06-08T03:30Z', '2027-06-08T04:00Z']) {
      await createTestAppointment(testShop, { start: Date.parse(start) });
    }
    const app = await openApp({ user: testShop.owner, shopId: testShop.shop.id });
    const devtools = await app.page.context().newCDPSession(app.page);
    await devtools.send('Emulation.setTimezoneOverride', { timezoneId });
    await app.page.clock.setSystemTime('2027-06-20T12:00Z');
    await app.page.reload();

    await app.press('tab', 'Schedule');
    await app.press('button', 'pick a date');
    await app.press('button', 'Monday 7 June');

    await app.find('button', /^Jonas Weber, 00:00/).waitFor();
    const cards = await app.page.getByRole('button', { name: /^Jonas Weber, / }).all();
    expect(await Promise.all(cards.map((card) => card.getAttribute('aria-label')))).toEqual([
      'Jonas Weber, 00:00 – 00:30, Classic cut, Marco, Confirmed',
      'Jonas Weber, 23:30 – 00:00, Classic cut, Marco, Confirmed',
    ]);
  },
);
