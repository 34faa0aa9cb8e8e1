import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { RunningServer } from '../servers/child-server';

const INTERRUPTED_EXIT_CODE = 130;

const servers: RunningServer[] = [];
let isExiting = false;

/** Registers a server to be stopped when the script exits, for whatever reason. */
export function addServer(server: RunningServer): void {
  servers.push(server);
}

function exitScript(exitCode: number): void {
  if (isExiting) return;
  isExiting = true;
  void Promise.allSettled(servers.map((server) => server.stop())).then(() => process.exit(exitCode));
}

export function exitWithError(error: unknown): void {
  if (!isExiting) console.error(error instanceof Error ? error.message : error);
  exitScript(1);
}

/** Runs `main` until it settles or a signal arrives, then stops the servers. An error is printed as one line. */
export function runScript(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exitScript(INTERRUPTED_EXIT_CODE));
  }
  process.on('uncaughtException', exitWithError);
  main().then(() => exitScript(0), exitWithError);
}

interface NodeCommand {
  name: string;
  args: string[];
  workingDirectory: string;
  environmentVariables?: Record<string, string>;
}

/** Runs Node.js with the terminal's input and output, and rejects when it fails. */
export async function runNodeCommand(command: NodeCommand): Promise<void> {
  const child = spawn(process.execPath, command.args, {
    cwd: command.workingDirectory,
    env: { ...process.env, ...command.environmentVariables },
    stdio: 'inherit',
  });
  const exited = once(child, 'exit');
  addServer({
    stop: async () => {
      child.kill();
      await exited;
    },
  });
  await exited;
  if (child.exitCode !== 0)
    throw new Error(`${command.name} exited with ${child.signalCode ?? String(child.exitCode)}.`);
}
