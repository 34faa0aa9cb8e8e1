import { screen } from '@testing-library/react-native';
import { createLiveBookableShop, createTestAppointment, getShopInstant, renderApp } from '../support';

const DEADLINE_MS = 30_000;

describe.each(['reset', 'drop'] as const)('with the listen stream in %s mode', (mode) => {
  test('an inserted appointment appears within 30 seconds, the state reads Polling, and Live returns', async () => {
    const testShop = await createLiveBookableShop();
    const app = await renderApp({ testShop });
    await app.press('tab', 'Schedule');
    await screen.findByText('Live');
    app.network.listenStream.setMode(mode);

    await createTestAppointment(testShop, { start: getShopInstant(testShop, '15:00') });

    await Promise.all([
      screen.findByLabelText(/^Jonas Weber, 15:00/, {}, { timeout: DEADLINE_MS }),
      screen.findByText('Polling', {}, { timeout: DEADLINE_MS }),
    ]);
    app.network.listenStream.setMode('open');
    expect(await screen.findByText('Live')).toBeOnTheScreen();
  });
});
