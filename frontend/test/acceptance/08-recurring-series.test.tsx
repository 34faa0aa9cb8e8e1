import { compareByStart, type Appointment } from '@chairday/domain';
import { screen } from '@testing-library/react-native';
import {
  createLiveBookableShop,
  createTestAppointment,
  createTestTimeBlock,
  getShopDate,
  getShopInstant,
  listDocuments,
  renderApp,
  type RenderedApp,
  type TestShop,
} from '../support';

async function previewFourWeeks(app: RenderedApp): Promise<void> {
  await app.press('button', /^Book$/);
  await app.press('button', /Jonas Weber/);
  await app.press('button', '15:00');
  await app.press('button', 'Does not repeat');
  await app.press('button', '1 week');
  await app.type('Number of appointments', '4');
  await app.press('button', 'Done');
  await screen.findByText('Every week · 4 times');
  await app.press('button', /^Book today 15:00/);
}

async function listAppointments(testShop: TestShop): Promise<Appointment[]> {
  return (await listDocuments(testShop, 'appointments')).sort(compareByStart);
}

test('a weekly recurrence with count 4 stores four appointments with one series_id', async () => {
  const testShop = await createLiveBookableShop();
  const app = await renderApp({ testShop });
  await previewFourWeeks(app);

  await app.press('button', 'Book 4 appointments');

  await screen.findByText('4 appointments booked');
  const [series] = await listDocuments(testShop, 'series');
  expect(await listAppointments(testShop)).toMatchObject(
    [0, 7, 14, 21].map((dayOffset) => ({ date: getShopDate(testShop, dayOffset), series_id: series.id })),
  );
});

test('cancelling "This and following" from the second occurrence cancels three', async () => {
  const testShop = await createLiveBookableShop();
  await createTestAppointment(testShop, {
    start: getShopInstant(testShop, '15:00', -6),
    recurrence: { interval_weeks: 1, until: null, count: 4 },
  });
  const app = await renderApp({ testShop });
  await app.press('button', /Tomorrow/);
  await screen.findByText(/^2 of 4/);

  await app.press('button', 'Cancel appointment');
  await app.press('button', 'This and following');

  await screen.findByText('3 appointments cancelled');
  const statuses = (await listAppointments(testShop)).map(({ status }) => status);
  expect(statuses).toEqual(['confirmed', 'cancelled', 'cancelled', 'cancelled']);
});

test('an occurrence that conflicts is left out of the preview count, and listed after saving', async () => {
  const testShop = await createLiveBookableShop();
  await createTestTimeBlock(testShop, {
    start: getShopInstant(testShop, '09:00', 7),
    end: getShopInstant(testShop, '18:00', 7),
  });
  const app = await renderApp({ testShop });
  await previewFourWeeks(app);

  await app.press('button', 'Book 3 appointments');

  expect(await screen.findByText('1 date was skipped')).toBeOnTheScreen();
  expect(screen.getByText('That time is blocked.')).toBeOnTheScreen();
});
