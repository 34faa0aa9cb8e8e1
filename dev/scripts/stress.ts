import { TEST_ENVIRONMENT } from '../environments';
import { startFunctionHost } from '../harness/function-host';
import { runSections, startHarnessServers } from '../harness/sections';
import { sendBadPayloads } from '../stress/bad-payloads';
import { runMessageFaults } from '../stress/message-faults';
import { runOperationsWithNetworkFaults, runRandomOperations } from '../stress/random-operations';
import { runSlotRace } from '../stress/slot-race';
import { addServer, runScript } from './run-script';

const MAX_PRINTED_ERROR_COUNT = 5;

// `messages` is first: its scheduled job would also deliver whatever the other sections leave in their outboxes.
const SECTIONS = {
  messages: runMessageFaults,
  random: runRandomOperations,
  race: runSlotRace,
  network: runOperationsWithNetworkFaults,
  payloads: sendBadPayloads,
};

runScript(async () => {
  await startHarnessServers({ includesMetro: false });
  const host = await startFunctionHost(TEST_ENVIRONMENT);
  addServer(host);
  try {
    await runSections(SECTIONS, process.argv.slice(2));
  } finally {
    const errorLines = host.logLines.filter((line) => line.includes('"severity":"ERROR"'));
    for (const line of errorLines.slice(0, MAX_PRINTED_ERROR_COUNT)) console.log(`Logged: ${line.slice(0, 300)}`);
  }
});
