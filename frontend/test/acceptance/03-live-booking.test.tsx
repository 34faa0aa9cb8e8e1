import { saveAppointmentOperation } from '@chairday/domain';
import { screen } from '@testing-library/react-native';
import {
  createAppointmentRequest,
  createLiveBookableShop,
  createSecondDevice,
  createTestCustomer,
  getShopInstant,
  renderApp,
  type BookableShop,
} from '../support';

test('an appointment created on device B appears on the Schedule of device A within 2 seconds', async () => {
  const testShop = await createLiveBookableShop();
  const customer = await createTestCustomer(testShop, { name: 'Mia Keller' });
  const deviceB = await createSecondDevice(testShop);
  const bookOnDeviceB = (bookableShop: BookableShop, clockTime: string) =>
    deviceB.call(
      saveAppointmentOperation,
      createAppointmentRequest(bookableShop, { start: getShopInstant(testShop, clockTime) }),
    );
  const deviceA = await renderApp({ testShop });
  await deviceA.press('tab', 'Schedule');
  await screen.findByText('Live');
  // Jest loads a card's modules on first use, which is not part of the measured time.
  await bookOnDeviceB(testShop, '14:00');
  await screen.findByLabelText(/^Jonas Weber, 14:00/);

  await bookOnDeviceB({ ...testShop, customer }, '15:00');

  const card = await screen.findByLabelText(
    'Mia Keller, 15:00 – 15:30, Classic cut, Marco, Confirmed',
    {},
    { timeout: 2000 },
  );
  expect(card).toBeOnTheScreen();
});
