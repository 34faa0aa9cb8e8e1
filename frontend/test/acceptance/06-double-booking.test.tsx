import { saveAppointmentOperation } from '@chairday/domain';
import { screen } from '@testing-library/react-native';
import {
  createAppointmentRequest,
  createLiveBookableShop,
  createSecondDevice,
  getShopInstant,
  listDocuments,
  renderApp,
  waitUntil,
  type BookableShop,
  type RenderedApp,
} from '../support';

async function pickSlotWithNote(app: RenderedApp): Promise<void> {
  await app.press('button', /^Book$/);
  await app.press('button', /Jonas Weber/);
  await app.press('button', '15:00');
  await app.press('button', 'Add note');
  await app.type('Note for this appointment', 'Number 2 guard');
  await app.press('button', 'Done');
}

async function saveOnSecondDevice(testShop: BookableShop): Promise<unknown> {
  const request = createAppointmentRequest(testShop, {
    start: getShopInstant(testShop, '15:00'),
    customer: { kind: 'none' },
  });
  return (await createSecondDevice(testShop)).call(saveAppointmentOperation, request);
}

test('the device that saves second shows "Slot just taken", and books another slot with what was typed', async () => {
  const testShop = await createLiveBookableShop();
  const app = await renderApp({ testShop });
  await pickSlotWithNote(app);
  const bookButton = await screen.findByRole('button', { name: /^Book today 15:00/ });
  // Without the live stream this device learns of the conflict only from its own save.
  app.network.listenStream.setMode('drop');
  await saveOnSecondDevice(testShop);

  await app.user.press(bookButton);

  expect(await screen.findByText('Slot just taken')).toBeOnTheScreen();
  await waitUntil(() => screen.queryByRole('button', { name: '15:00' }) === null);
  await app.press('button', '15:30');
  await app.press('button', /^Book today 15:30/);
  await screen.findByText(/^Jonas Weber booked/);
  const appointments = await listDocuments(testShop, 'appointments');
  expect(appointments.sort((first, second) => first.start - second.start)).toMatchObject([
    { start: getShopInstant(testShop, '15:00'), customer_name: null },
    { start: getShopInstant(testShop, '15:30'), customer_name: 'Jonas Weber', notes: 'Number 2 guard' },
  ]);
});

test('a live device shows "Slot just taken" before it saves', async () => {
  const testShop = await createLiveBookableShop();
  await pickSlotWithNote(await renderApp({ testShop }));

  await saveOnSecondDevice(testShop);

  expect(await screen.findByText('Slot just taken')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Choose a time/ })).toBeDisabled();
});
