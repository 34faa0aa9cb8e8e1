import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { DEMO_OWNER_EMAIL, DEMO_PASSWORD } from '../demo-shop/demo-logins';
import { DEVELOPMENT_ENVIRONMENT } from '../environments';
import { GATEWAY_TOKEN } from '../inbox/inbox-api';
import { ROOT_DIRECTORY } from '../paths';

const DEVELOPMENT_STRINGS = [DEMO_PASSWORD, DEMO_OWNER_EMAIL, DEVELOPMENT_ENVIRONMENT.projectId, GATEWAY_TOKEN];

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function listFiles(directory: string, extension: string): string[] {
  const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  return fileNames.filter((name) => name.endsWith(extension)).map((name) => path.join(directory, name));
}

export function isDevelopmentSource(sourcePath: string): boolean {
  const segments = sourcePath.replace(ROOT_DIRECTORY, '').split(/[\\/]/);
  return !segments.includes('node_modules') && (segments.includes('dev') || segments.includes('test'));
}

function assertNoDevelopmentStrings(filePath: string): void {
  const content = readFileSync(filePath);
  const found = DEVELOPMENT_STRINGS.find((text) => content.includes(text));
  if (found !== undefined) throw new Error(`${filePath} contains the development value "${found}"`);
}

/** Checks that each platform has Hermes bytecode built from nothing in dev/, then removes the source maps. */
export function checkAppBundles(outputDirectory: string, platforms: string[]): void {
  for (const platform of platforms) {
    const bundlePaths = listFiles(path.join(outputDirectory, '_expo/static/js', platform), '.hbc');
    if (bundlePaths.length === 0) throw new Error(`The ${platform} export has no Hermes bytecode`);
    for (const bundlePath of bundlePaths) {
      const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
      const found = sources.find(isDevelopmentSource);
      if (found !== undefined) throw new Error(`The ${platform} bundle contains ${found}`);
      assertNoDevelopmentStrings(bundlePath);
      rmSync(`${bundlePath}.map`);
    }
  }
}

export function checkFunctionsBundle(outputDirectory: string): void {
  listFiles(outputDirectory, '.js').forEach(assertNoDevelopmentStrings);
}
