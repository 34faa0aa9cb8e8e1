import { getTestEnvironment, isAttached, TEST_ENVIRONMENT } from '../environments';
import { checkIndexes } from '../indexes/check-indexes';
import { ROOT_DIRECTORY } from '../paths';
import { startLocalServers } from '../servers/local-servers';
import { findChromium } from '../servers/prerequisites';
import { runNodeCommand, runScript } from './run-script';

const NATIVE_PROJECTS = process.env.CHAIRDAY_PLATFORM ? [process.env.CHAIRDAY_PLATFORM] : ['ios', 'android'];

/** The Jest projects of each suite. */
const SUITE_PROJECTS: Record<string, string[]> = {
  backend: ['backend'],
  acceptance: NATIVE_PROJECTS,
  browser: ['browser'],
  all: ['unit', 'unit-native', 'backend', ...NATIVE_PROJECTS, 'browser'],
};

runScript(async () => {
  const [suite = '', ...jestArguments] = process.argv.slice(2);
  const projects = SUITE_PROJECTS[suite];
  if (!projects) throw new Error(`suite must be one of ${Object.keys(SUITE_PROJECTS).join(', ')}, received "${suite}"`);

  const includesMetro = projects.includes('browser');
  if (includesMetro) findChromium();
  if (!isAttached()) await startLocalServers({ environment: TEST_ENVIRONMENT, includesMetro });

  await runNodeCommand({
    name: 'Jest',
    // Firestore's keep-alive timers would hold Jest open for 45 s without --forceExit.
    args: [require.resolve('jest/bin/jest'), ...jestArguments, '--forceExit', '--selectProjects', ...projects],
    workingDirectory: ROOT_DIRECTORY,
  });
  // An attached emulator has also served queries that are not this run's, so its check is on request.
  if (!isAttached() || process.env.CHAIRDAY_WRITE_INDEXES === '1') await checkIndexes(getTestEnvironment());
});
