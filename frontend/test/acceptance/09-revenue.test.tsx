import { screen } from '@testing-library/react-native';
import {
  createLiveBookableShop,
  createTestAppointment,
  createTestService,
  getShopInstant,
  renderApp,
} from '../support';

test("today's Stats show revenue 55.00 and average ticket 27.50, without the cancelled 50.00", async () => {
  const testShop = await createLiveBookableShop();
  const appointments = [
    { clockTime: '09:00', price_minor: 2000, status: 'completed' },
    { clockTime: '09:30', price_minor: 3500, status: 'completed' },
    { clockTime: '10:00', price_minor: 5000, status: 'cancelled' },
  ] as const;
  for (const { clockTime, price_minor, status } of appointments) {
    await createTestService(testShop, { ...testShop.service, price_minor });
    await createTestAppointment(testShop, { start: getShopInstant(testShop, clockTime), status });
  }
  const app = await renderApp({ testShop });

  await app.press('tab', 'Stats');

  expect(await screen.findByText('2 completed · €27.50 average ticket')).toBeOnTheScreen();
  expect(screen.getByLabelText('Revenue: €55')).toHaveTextContent('€55');
});
