import { screen } from '@testing-library/react-native';
import { createLiveBookableShop, renderApp } from '.';

test('renderApp opens the shop as its owner', async () => {
  const app = await renderApp({ testShop: await createLiveBookableShop() });

  await app.press('tab', 'Schedule');

  expect(await screen.findByRole('tab', { name: 'Schedule', selected: true })).toBeOnTheScreen();
});

test('restart keeps the sign-in and the last shop, and returns to the Dashboard', async () => {
  const app = await renderApp({ testShop: await createLiveBookableShop() });
  await app.press('tab', 'Schedule');

  await app.restart();

  expect(await screen.findByRole('tab', { name: 'Dashboard', selected: true })).toBeOnTheScreen();
});
