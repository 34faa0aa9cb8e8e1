import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

export interface RunningServer {
  stop: () => Promise<void>;
}

export interface ChildServer extends RunningServer {
  /** Resolves at the first output line that matches `readyPattern`. */
  ready: Promise<void>;
}

interface ChildServerOptions {
  name: string;
  command: string;
  args: string[];
  workingDirectory: string;
  environmentVariables: Record<string, string>;
  readyPattern: RegExp;
  onOutputLine: (line: string) => void;
  onCrash: (error: Error) => void;
}

export function startChildServer(options: ChildServerOptions): ChildServer {
  // Detached from the terminal's process group: a second SIGINT makes the Firebase CLI skip its data export.
  const child = spawn(options.command, options.args, {
    cwd: options.workingDirectory,
    env: { ...process.env, ...options.environmentVariables },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const exited = once(child, 'exit');
  let isStopping = false;
  let lastLine = '';

  const ready = new Promise<void>((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      createInterface(stream).on('line', (rawLine) => {
        const line = stripVTControlCharacters(rawLine).trimEnd();
        if (line === '') return;
        lastLine = line;
        options.onOutputLine(line);
        if (options.readyPattern.test(line)) resolve();
      });
    }
  });

  child.on('exit', (exitCode, signal) => {
    if (!isStopping)
      options.onCrash(new Error(`${options.name} exited with ${signal ?? String(exitCode)}: ${lastLine}`));
  });

  return {
    ready,
    stop: async () => {
      isStopping = true;
      child.kill('SIGINT');
      await exited;
    },
  };
}
