import path from 'node:path';
import { ROOT_DIRECTORY } from '../paths';
import { checkAppBundles, checkFunctionsBundle } from '../release/check-bundles';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT_VARIABLES } from '../servers/metro';
import { runNodeCommand, runScript } from './run-script';

const PLATFORMS = ['android', 'ios'];

runScript(async () => {
  await runNodeCommand({
    name: 'The functions build',
    args: ['--import', 'tsx', 'backend/scripts/build.ts'],
    workingDirectory: ROOT_DIRECTORY,
  });
  checkFunctionsBundle(path.join(ROOT_DIRECTORY, 'backend/dist'));

  await runNodeCommand({
    name: 'The app export',
    // Metro's cache holds inlined settings, and does not notice when they change.
    args: [
      EXPO_CLI_PATH,
      'export',
      '--clear',
      '--source-maps',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ],
    workingDirectory: path.join(ROOT_DIRECTORY, 'frontend'),
    environmentVariables: EXPO_ENVIRONMENT_VARIABLES,
  });
  checkAppBundles(path.join(ROOT_DIRECTORY, 'frontend/dist'), PLATFORMS);
  console.log('The release bundles contain nothing from dev/.');
});
