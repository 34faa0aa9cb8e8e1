import { MESSAGES } from '@chairday/backend/src/portal/messages';
import {
  createAppointmentRequest,
  createLiveBookableShop,
  getShopInstant,
  listDocuments,
  type BookableShop,
} from '@chairday/backend/test/support';
import { HOUR_MS, Refusal, saveAppointmentOperation } from '@chairday/domain';
import { createGuestBooking } from '../harness/portal-requests';
import { describeDurations, measureDuration, type Report } from '../harness/report';
import { CLIENT_COUNT, listIndexes } from '../harness/run-concurrently';
import { StressClient } from './StressClient';

const ROUND_COUNT = 100;
const ROUNDS_PER_DAY = 8;
const GUEST_COUNT = 2;

/** Resolves to "booked", or to what the loser was told. */
type Racer = (testShop: BookableShop, client: StressClient, start: number) => Promise<string>;

const bookAsMember: Racer = async (testShop, client, start) => {
  const reply = await client.call(saveAppointmentOperation, createAppointmentRequest(testShop, { start }));
  return reply instanceof Refusal ? reply.reason : 'booked';
};

const bookAsGuest: Racer = async (testShop, client, start) => {
  const { status, html } = await client.submitForm(createGuestBooking(testShop, start));
  if (status === 303) return 'booked';
  return html.includes(MESSAGES.en.slotTaken) ? 'slot_taken' : `status ${status}`;
};

/** In each round, members and online guests ask for the same slot at the same moment. */
export async function runSlotRace(report: Report): Promise<void> {
  const testShop = await createLiveBookableShop();
  const clients = await Promise.all(listIndexes(CLIENT_COUNT).map(() => StressClient.create(testShop)));
  const rounds: string[][] = [];
  const durationsMs: number[] = [];

  for (const round of listIndexes(ROUND_COUNT)) {
    const dayOffset = 1 + Math.floor(round / ROUNDS_PER_DAY);
    const start = getShopInstant(testShop, '09:00', dayOffset) + (round % ROUNDS_PER_DAY) * HOUR_MS;
    const race = (client: StressClient, index: number): Promise<string> =>
      (index < GUEST_COUNT ? bookAsGuest : bookAsMember)(testShop, client, start);
    durationsMs.push(await measureDuration(async () => rounds.push(await Promise.all(clients.map(race)))));
  }

  const storedCount = (await listDocuments(testShop, 'appointments')).length;
  report.addFigure({ name: `${ROUND_COUNT} rounds of ${CLIENT_COUNT} clients`, value: describeDurations(durationsMs) });
  report.addFigure({
    name: 'Appointments stored',
    value: String(storedCount),
    target: { text: String(ROUND_COUNT), isMet: storedCount === ROUND_COUNT },
  });
  report.addProblems(
    'Rounds without exactly one winner',
    rounds.filter((outcomes) => outcomes.filter((outcome) => outcome === 'booked').length !== 1).map(String),
  );
  report.addProblems(
    'Losers who did not see "Slot just taken"',
    rounds.flat().filter((outcome) => outcome !== 'booked' && outcome !== 'slot_taken'),
  );
}
