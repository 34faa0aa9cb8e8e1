import { NetworkProxy } from '@chairday/frontend/test/support/NetworkProxy';
import { sumBy } from '@chairday/domain';
import { RandomSource } from '../demo-shop/RandomSource';
import { TEST_ENVIRONMENT } from '../environments';
import { describeDurations, measureDuration, type Report } from '../harness/report';
import { CLIENT_COUNT, listIndexes } from '../harness/run-concurrently';
import { checkInvariants } from './invariants';
import { Ledger } from './Ledger';
import { RandomUser } from './RandomUser';
import { createStressShop } from './stress-shop';
import { StressClient, type NetworkFaults } from './StressClient';

const SEED = Number(process.env.CHAIRDAY_SEED ?? 20_270_110);
const OPERATION_COUNT = 2000;
const FAULTY_OPERATION_COUNT = 400;
const LOST_REPLY_PERCENT = 20;
const FLAP_INTERVAL_MS = 500;
const OUTAGE_PERCENT = 15;

async function runUsers(report: Report, operationCount: number, faults?: NetworkFaults): Promise<void> {
  const testShop = await createStressShop();
  const ledger = new Ledger();
  const seeds = new RandomSource(SEED);
  const clients = await Promise.all(listIndexes(CLIENT_COUNT).map(() => StressClient.create(testShop, faults)));
  const durationsMs: number[] = [];

  await Promise.all(
    clients.map(async (client) => {
      const user = new RandomUser(testShop, client, ledger, new RandomSource(1 + seeds.drawInteger(1e9)));
      for (let count = 0; count < operationCount / CLIENT_COUNT; count += 1) {
        durationsMs.push(await measureDuration(() => user.runOperation()));
      }
    }),
  );

  report.addFigure({
    name: `${operationCount} operations, ${CLIENT_COUNT} clients, seed ${SEED}`,
    value: describeDurations(durationsMs),
  });
  report.addFigure({
    name: 'Requests',
    value: `${ledger.acceptedCount} accepted, ${sumBy(clients, (client) => client.retryCount)} sent again`,
  });
  await checkInvariants(report, testShop, ledger);
}

export function runRandomOperations(report: Report): Promise<void> {
  return runUsers(report, OPERATION_COUNT);
}

/** The same operations, while replies are lost after their commit and connections reset in mid-request. */
export async function runOperationsWithNetworkFaults(report: Report): Promise<void> {
  const proxy = await NetworkProxy.start(TEST_ENVIRONMENT.ports.functions);
  const random = new RandomSource(SEED);
  const timer = setInterval(
    () => proxy.setMode(random.drawBoolean(OUTAGE_PERCENT) ? 'reset' : 'open'),
    FLAP_INTERVAL_MS,
  );
  const environment = { ...TEST_ENVIRONMENT, ports: { ...TEST_ENVIRONMENT.ports, functions: proxy.port } };
  try {
    await runUsers(report, FAULTY_OPERATION_COUNT, { environment, random, lostReplyPercent: LOST_REPLY_PERCENT });
  } finally {
    clearInterval(timer);
    proxy.stop();
  }
}
