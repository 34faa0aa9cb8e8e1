// A predeploy hook. The Firebase CLI names the target project in GCLOUD_PROJECT.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { assertDeploymentSettings } from './deployment-settings';

const filePath = path.resolve(__dirname, `../.env.${process.env.GCLOUD_PROJECT ?? '<project id>'}`);

try {
  if (!existsSync(filePath)) throw new Error(`${filePath} does not exist. See backend/.env.example.`);
  assertDeploymentSettings({ ...parseEnv(readFileSync(filePath, 'utf8')) });
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
