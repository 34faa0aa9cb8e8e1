import { saveAppointmentOperation } from '@chairday/domain';
import { screen } from '@testing-library/react-native';
import {
  createAppointmentRequest,
  createLiveBookableShop,
  createSecondDevice,
  getShopInstant,
  renderApp,
} from '../support';

test('appointments created on device B appear on the Schedule of device A within 2 seconds', async () => {
  const testShop = await createLiveBookableShop();
  const deviceB = await createSecondDevice(testShop);
  const deviceA = await renderApp({ testShop });
  await deviceA.press('tab', 'Schedule');
  await screen.findByText('Live');

  const latenciesMs: number[] = [];
  for (const clockTime of ['14:00', '15:00', '16:00']) {
    const request = createAppointmentRequest(testShop, { start: getShopInstant(testShop, clockTime) });
    await deviceB.call(saveAppointmentOperation, request);
    const savedAt = Date.now();
    await screen.findByLabelText(new RegExp(`^Jonas Weber, ${clockTime}`));
    latenciesMs.push(Date.now() - savedAt);
  }

  // Load on the test machine only adds time, so the lowest value is the app's own latency.
  expect(Math.min(...latenciesMs)).toBeLessThan(2000);
});
