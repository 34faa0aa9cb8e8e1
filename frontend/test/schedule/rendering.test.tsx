import { MINUTE_MS } from '@chairday/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import * as cardFace from '../../src/components/schedule/CardFace';
import {
  createLiveBookableShop,
  createTestAppointment,
  createTestWorker,
  getShopDate,
  getShopInstant,
  renderApp,
  waitUntil,
  writeTestDocument,
} from '../support';
import { createSampleAppointment } from '../support/sample-documents';

const WORKER_COUNT = 5;
const APPOINTMENTS_PER_WORKER = 30;
const ROW_HEIGHT = 22;
const FRAME_MS = 16;

const cardRenders = jest.spyOn(cardFace, 'CardFace');

function listRenderedIds(): string[] {
  return [...new Set(cardRenders.mock.calls.map(([{ appointment }]) => appointment.id))];
}

function waitForFrame(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, FRAME_MS));
}

/** Opens a day of 150 appointments, 15 minutes each from 09:00. The id `w-n` is worker w's appointment n. */
async function openFullDay() {
  const testShop = await createLiveBookableShop();
  const otherWorkers = Array.from({ length: WORKER_COUNT - 1 }, (_, index) =>
    createTestWorker(testShop, { sort: index + 1 }),
  );
  const appointments = [testShop.worker, ...(await Promise.all(otherWorkers))].flatMap((worker, workerIndex) =>
    Array.from({ length: APPOINTMENTS_PER_WORKER }, (_, index) => {
      const start = getShopInstant(testShop, '09:00') + index * 15 * MINUTE_MS;
      const fields = { id: `${workerIndex}-${index}`, worker_id: worker.id, date: getShopDate(testShop) };
      return createSampleAppointment({ ...fields, start, end: start + 15 * MINUTE_MS });
    }),
  );
  await Promise.all(appointments.map((appointment) => writeTestDocument(testShop, 'appointments', appointment)));
  cardRenders.mockClear();
  const app = await renderApp({ testShop });
  await screen.findByText('Live');
  await app.press('tab', 'Schedule');
  await waitUntil(() => listRenderedIds().length === 150);
  cardRenders.mockClear();
  return testShop;
}

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

test('one live booking on a day of 150 appointments renders only its own card', async () => {
  const testShop = await openFullDay();

  const booked = await createTestAppointment(testShop, { start: getShopInstant(testShop, '08:00') });

  await screen.findByLabelText(/^Jonas Weber, 08:00/);
  expect(listRenderedIds()).toEqual([booked.id]);
});

test('scrolling and dragging within a row render no card, and entering a row renders only the dragged one', async () => {
  await openFullDay();
  const { onStart, onUpdate } = getByGestureTestId('timeline-hold').handlers;
  // The first column's card at 12:00, 24 rows below 06:00.
  const start = { x: 80, y: 24.5 * ROW_HEIGHT, absoluteX: 80, absoluteY: 400 };

  const [card] = screen.getAllByLabelText(/^Walk-in, 12:00/);
  fireEvent(card, 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } });
  for (let y = 250; y < 270; y += 1) {
    fireEvent.scroll(card, { nativeEvent: { contentOffset: { y } } });
  }
  expect(cardRenders).not.toHaveBeenCalled();

  onStart(start);
  await screen.findByRole('button', { name: /^Walk-in, 12:00/, disabled: true });
  cardRenders.mockClear();
  for (let distance = 1; distance <= 8; distance += 1) {
    onUpdate({ ...start, absoluteY: 400 + distance });
    await waitForFrame();
  }
  expect(cardRenders).not.toHaveBeenCalled();

  onUpdate({ ...start, absoluteY: 400 + ROW_HEIGHT });
  await waitUntil(() => cardRenders.mock.calls.length > 0);
  expect(listRenderedIds()).toEqual(['0-12']);
});
