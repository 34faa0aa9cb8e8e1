import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import backendPackage from '../package.json';

const ENTRY_FILE_NAME = 'index.js';

/** Cloud Functions installs these itself; every other dependency is bundled. */
const EXTERNAL_DEPENDENCIES = {
  'firebase-admin': backendPackage.dependencies['firebase-admin'],
  'firebase-functions': backendPackage.dependencies['firebase-functions'],
};

const BUNDLE_PACKAGE = {
  name: 'chairday-functions',
  private: true,
  type: 'module',
  main: ENTRY_FILE_NAME,
  engines: { node: '24' },
  dependencies: EXTERNAL_DEPENDENCIES,
};

// Bundled CommonJS packages call require() for Node's built-in modules, and an ES module has none.
const REQUIRE_BANNER =
  "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);";

/** Replaces the file atomically, and only when `content` differs. Returns whether it did. */
async function writeFileIfChanged(filePath: string, content: Uint8Array): Promise<boolean> {
  const currentContent = await readFile(filePath).catch(() => null);
  if (currentContent?.equals(content)) return false;
  const temporaryPath = path.join(path.dirname(filePath), `.${path.basename(filePath)}.tmp`);
  await writeFile(temporaryPath, content);
  await rename(temporaryPath, filePath);
  return true;
}

/**
 * Bundles the functions into `outputDirectory`, and returns whether the code changed.
 * A compile error rejects and leaves the previous bundle intact.
 */
export async function bundleFunctions(outputDirectory: string): Promise<boolean> {
  const { outputFiles } = await build({
    absWorkingDir: path.resolve(__dirname, '..'),
    entryPoints: ['src/index.ts'],
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(EXTERNAL_DEPENDENCIES),
    loader: { '.ttf': 'binary', '.css': 'text' },
    banner: { js: REQUIRE_BANNER },
    logLevel: 'silent',
    write: false,
  });
  await mkdir(outputDirectory, { recursive: true });
  await writeFileIfChanged(
    path.join(outputDirectory, 'package.json'),
    Buffer.from(JSON.stringify(BUNDLE_PACKAGE, null, 2)),
  );

  // The entry is written last: the emulator reloads when it changes, and needs its chunks by then.
  const entryFiles = outputFiles.filter((file) => path.basename(file.path) === ENTRY_FILE_NAME);
  const chunkFiles = outputFiles.filter((file) => !entryFiles.includes(file));
  let hasChanged = false;
  for (const file of [...chunkFiles, ...entryFiles]) {
    if (await writeFileIfChanged(file.path, file.contents)) hasChanged = true;
  }
  return hasChanged;
}
