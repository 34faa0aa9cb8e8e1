import { getWeekday, toClockTime, toMinuteOfDay } from '@chairday/domain';
import { screen } from '@testing-library/react-native';
import { createFormatter } from '../../src/i18n/formatter';
import {
  createLiveBookableShop,
  createTestAppointment,
  createTestCustomer,
  createTestWorker,
  getShopDate,
  getShopInstant,
  listDocuments,
  readDocument,
  renderApp,
  type RenderedApp,
  type TestShop,
} from '../support';

const { formatWeekday } = createFormatter('en', 'UTC', 'EUR');

/** Today Lena has Ida at 14:00 and Finn at 16:00, when Marco has Jonas. The app is on the Shop tab. */
async function openBookedShop(): Promise<{ app: RenderedApp; testShop: TestShop }> {
  const testShop = await createLiveBookableShop();
  const worker = await createTestWorker(testShop, { id: 'lena', name: 'Lena' });
  await createTestAppointment(testShop, { start: getShopInstant(testShop, '16:00') });
  for (const [name, time] of Object.entries({ Ida: '14:00', Finn: '16:00' })) {
    const customer = await createTestCustomer(testShop, { name });
    await createTestAppointment(testShop, { worker, customer, start: getShopInstant(testShop, time) });
  }
  const app = await renderApp({ testShop });
  await app.press('tab', 'Shop');
  return { app, testShop };
}

async function pressButtons(app: RenderedApp, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await app.press('button', name);
}

/** The button ignores presses while the plan reloads. */
async function applyPlan(app: RenderedApp, name: string): Promise<void> {
  await app.user.press(await screen.findByRole('button', { name, busy: false }));
  await screen.findByText(/^\d appointments? moved$/);
}

async function describeAppointments(testShop: TestShop): Promise<string[]> {
  const appointments = await listDocuments(testShop, 'appointments');
  return appointments
    .map(({ customer_name, worker_id, start }) => {
      const time = toClockTime(toMinuteOfDay(start, testShop.shop.timezone));
      return `${customer_name} ${time} ${worker_id === 'lena' ? 'Lena' : 'Marco'}`;
    })
    .sort();
}

test('an absence proposes a plan, and one press applies it with a changed row', async () => {
  const { app, testShop } = await openBookedShop();
  await pressButtons(app, /^Team/, /^Lena/, /^Add an absence/, 'Save');
  await screen.findByText('Lena is away today');

  await pressButtons(app, 'Finn: Marco, change', 'Marco 15:30');
  await applyPlan(app, 'Move 2 and tell the customers');

  expect(await describeAppointments(testShop)).toEqual([
    'Finn 15:30 Marco',
    'Ida 14:00 Marco',
    'Jonas Weber 16:00 Marco',
  ]);
});

test('a worker is deactivated once the plan has moved their appointments', async () => {
  const { app, testShop } = await openBookedShop();
  await pressButtons(app, /^Team/, /^Lena/, 'Deactivate Lena');
  await screen.findByText('Before you deactivate Lena');
  await applyPlan(app, 'Move 2 and tell the customers');
  await screen.findByText('Every appointment is settled');

  await app.press('button', 'Deactivate Lena');

  await screen.findByText('Lena can no longer be booked');
  expect(await readDocument(testShop, 'workers', 'lena')).toMatchObject({ active: false });
});

test('shorter opening hours pass to the team and move the appointments outside them', async () => {
  const { app, testShop } = await openBookedShop();
  const weekdayName = formatWeekday(getWeekday(getShopDate(testShop)), 'weekday');
  await pressButtons(app, /^Opening hours/, new RegExp(`^${weekdayName}`), /^Until/, '16:00', 'Done', 'Save');

  await app.press('button', 'Change for 2 workers');
  await applyPlan(app, 'Move 2 and tell the customers');

  expect(await describeAppointments(testShop)).toEqual([
    'Finn 15:30 Lena',
    'Ida 14:00 Lena',
    'Jonas Weber 15:30 Marco',
  ]);
});

test('a closure lists its appointments to call', async () => {
  const { app } = await openBookedShop();

  await pressButtons(app, /^Opening hours/, /^Add a closure/, 'Save');

  await screen.findByRole('heading', { name: 'No free slot' });
  expect(screen.getAllByRole('button', { name: /^Call / })).toHaveLength(3);
});

test('a new day off in the weekly hours of a worker proposes a plan', async () => {
  const { app, testShop } = await openBookedShop();
  await pressButtons(app, /^Team/, /^Lena/);

  await app.press('switch', `Hours on ${formatWeekday(getWeekday(getShopDate(testShop)), 'weekday')}`);
  await app.press('button', 'Save');

  expect(await screen.findByText(/^2 appointments need a new chair/)).toBeOnTheScreen();
});
