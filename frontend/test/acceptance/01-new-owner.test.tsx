import { screen } from '@testing-library/react-native';
import { createTestEmail, renderApp, waitForSignInCode } from '../support';

test('a new owner who signs in and creates a shop sees zeros and the prompt to add a worker', async () => {
  const email = createTestEmail();
  const app = await renderApp();

  await app.type('E-mail', email);
  await app.press('button', 'Send me a code');
  await app.type('Sign-in code', await waitForSignInCode(email));
  await app.type('Shop name', 'Northside Barbers');
  await app.press('button', 'Create shop');

  expect(await screen.findByRole('button', { name: 'Appointments today: 0' })).toBeOnTheScreen();
  for (const status of ['Confirmed', 'Pending', 'Cancelled']) {
    expect(screen.getByRole('button', { name: `${status} today: 0` })).toBeOnTheScreen();
  }
  expect(screen.getByText('£0')).toBeOnTheScreen();

  await app.press('tab', 'Schedule');

  expect(await screen.findByRole('heading', { name: 'Add your first worker' })).toBeOnTheScreen();
});
