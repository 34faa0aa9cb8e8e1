import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import {
  createLiveBookableShop,
  createTestAppointment,
  createTestCustomer,
  createTestWorker,
  getShopDate,
  getShopInstant,
  renderApp,
  waitUntil,
} from '../support';

/** Opens a shop with one appointment at 15:00, and waits until everything that draws its day is stored. */
async function launchWithCopy() {
  const testShop = await createLiveBookableShop();
  const customer = await createTestCustomer(testShop, { name: 'Mia Keller', phone: '+4915100000142' });
  await createTestAppointment(testShop, { customer, start: getShopInstant(testShop, '15:00') });
  const today = getShopDate(testShop);
  const expectedEntries = [
    '"workers"',
    ...['"dates",', '"time_blocks","parameters":[', '"absences","parameters":['].map((prefix) => `${prefix}"${today}"`),
  ];
  const app = await renderApp({ testShop });
  await waitUntil(async () => {
    const text = (await AsyncStorage.getItem(`chairday.offline-copy/${testShop.owner.id}/${testShop.shop.id}`)) ?? '';
    return expectedEntries.every((entry) => text.includes(entry));
  });
  return { app, testShop };
}

function changeAppState(appState: AppStateStatus): void {
  for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (eventName === 'change') listener(appState);
  }
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

test('a cold start draws the Dashboard before any network reply', async () => {
  const { app } = await launchWithCopy();
  app.network.reads.setMode('drop');
  app.network.listenStream.setMode('drop');

  await app.restart();

  expect(await screen.findByRole('button', { name: 'Appointments today: 1' })).toBeOnTheScreen();
});

test('a launch without network is signed in, shows the day with its phone numbers, and disables writes', async () => {
  const { app } = await launchWithCopy();
  app.network.setOffline(true);

  await app.restart();

  await screen.findByText('Offline');
  await app.press('tab', 'Schedule');
  expect(await screen.findByRole('button', { name: 'New appointment' })).toBeDisabled();
  await app.press('button', /^Mia Keller, 15:00/);
  expect(await screen.findByText(/\+49 1510 0000142/)).toBeOnTheScreen();
});

test('the Dashboard catches up when the network returns', async () => {
  const { app, testShop } = await launchWithCopy();
  app.network.setOffline(true);
  await app.restart();
  await screen.findByText('Offline');
  await createTestAppointment(testShop, { start: getShopInstant(testShop, '16:00') });

  app.network.setOffline(false);

  expect(await screen.findByRole('button', { name: 'Appointments today: 2' })).toBeOnTheScreen();
});

test('returning to the foreground reloads the visible day', async () => {
  const { app, testShop } = await launchWithCopy();
  await app.press('tab', 'Schedule');
  await screen.findByLabelText(/^Options for Marco/);
  changeAppState('background');
  await createTestWorker(testShop, { name: 'Lena' });

  changeAppState('active');

  expect(await screen.findByLabelText(/^Options for Lena/)).toBeOnTheScreen();
});
