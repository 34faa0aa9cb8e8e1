import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { DEVELOPMENT_ENVIRONMENT, getServerUrl } from '../environments';
import { startLocalServers } from '../servers/local-servers';
import { runScript } from './run-script';

const environment = DEVELOPMENT_ENVIRONMENT;

function findLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!lanAddress) throw new Error('--lan needs a network connection, and no IPv4 address was found.');
  return lanAddress.address;
}

function printSummary(lanHost: string | undefined): void {
  const phoneAddress = lanHost ? `exp://${lanHost}:${environment.ports.metro}` : 'restart with: npm run dev -- --lan';
  console.log(`
Chairday is running. Ctrl-C stops it and keeps the data.

  App in a browser   ${getServerUrl(environment, 'metro', lanHost)}
  App on a phone     ${phoneAddress}
  Inbox              ${getServerUrl(environment, 'inbox', lanHost)}  (sign-in codes, e-mail, SMS, push)
`);
}

runScript(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const lanHost = values.lan ? findLanHost() : undefined;
  console.log('Starting the emulators, the inbox and Metro…');
  await startLocalServers({ environment, includesMetro: true, lanHost });
  printSummary(lanHost);
  // Only a signal or a crashed server ends this script.
  await new Promise(() => undefined);
});
