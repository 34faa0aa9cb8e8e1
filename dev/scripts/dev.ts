import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { DEMO_MANAGER_EMAIL, DEMO_OWNER_EMAIL, DEMO_PASSWORD } from '../demo-shop/demo-logins';
import { DEVELOPMENT_ENVIRONMENT, getFunctionUrl, getServerUrl } from '../environments';
import { startLocalServers } from '../servers/local-servers';
import { addServer, runScript } from './run-script';

const environment = DEVELOPMENT_ENVIRONMENT;

function findLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!lanAddress) throw new Error('--lan needs a network connection, and no IPv4 address was found.');
  return lanAddress.address;
}

// Imported here, so that an error in the handlers cannot keep the servers from starting.
async function runBackendTasks(lanHost: string | undefined): Promise<void> {
  const { startScheduler } = await import('../servers/scheduler');
  addServer(startScheduler(environment, lanHost));
  const { ensureDemoShop } = await import('../demo-shop/demo-shop');
  const demoShop = await ensureDemoShop({
    environment,
    timeZone: 'Europe/Berlin',
    ownerEmail: DEMO_OWNER_EMAIL,
    managerEmail: DEMO_MANAGER_EMAIL,
  });
  const { warmFunctions } = await import('../servers/warm-functions');
  await warmFunctions(demoShop, environment);
}

function printSummary(lanHost: string | undefined): void {
  const phoneAddress = lanHost ? `exp://${lanHost}:${environment.ports.metro}` : 'restart with: npm run dev -- --lan';
  console.log(`
Chairday is running. Ctrl-C stops it and keeps the data.

  App in a browser   ${getServerUrl(environment, 'metro', lanHost)}
  App on a phone     ${phoneAddress}
  Inbox              ${getServerUrl(environment, 'inbox', lanHost)}  (sign-in codes, e-mail, SMS, push)
  Booking page       ${getFunctionUrl(environment, 'portal', lanHost)}/northside-barbers

  Owner login        ${DEMO_OWNER_EMAIL}
  Manager login      ${DEMO_MANAGER_EMAIL}
  Password           ${DEMO_PASSWORD}
`);
}

runScript(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const lanHost = values.lan ? findLanHost() : undefined;
  console.log('Starting the emulators, the inbox and Metro…');
  await startLocalServers({ environment, includesMetro: true, lanHost });
  await runBackendTasks(lanHost).catch((error: unknown) =>
    console.error(`The scheduler, the demo shop or a function failed to start. ${String(error)}`),
  );
  printSummary(lanHost);
  // Only a signal or a crashed server ends this script.
  await new Promise(() => undefined);
});
