import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';

export function assertEmulatorPrerequisites(): void {
  // macOS ships a `java` launcher without a runtime, so finding it on PATH proves nothing.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is not installed. The Firestore emulator needs a JDK on PATH.');
  }
  if (which.sync('firebase', { nothrow: true }) === null) {
    throw new Error('The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools@14');
  }
}

export function findChromium(): string {
  const candidates = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome'];
  for (const candidate of candidates) {
    const executablePath = candidate && which.sync(candidate, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
}

export async function assertPortIsFree(serverName: string, host: string, port: number): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (cause) {
    throw new Error(`Port ${port} (${serverName}) is in use. Stop the program that holds it.`, { cause });
  }
  await once(server.close(), 'close');
}
