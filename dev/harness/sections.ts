import { cpus, loadavg } from 'node:os';
import { isAttached, TEST_ENVIRONMENT } from '../environments';
import { startLocalServers } from '../servers/local-servers';
import { measureDuration, Report } from './report';

export type Sections = Record<string, (report: Report) => void | Promise<void>>;

/** The test environment without the Functions emulator, whose port is left to `startFunctionHost`. */
export async function startHarnessServers({ includesMetro }: { includesMetro: boolean }): Promise<void> {
  if (isAttached()) throw new Error('CHAIRDAY_ATTACH is not supported: this command starts servers of its own.');
  await startLocalServers({ environment: TEST_ENVIRONMENT, includesMetro, includesFunctions: false });
}

/** Runs the sections that `selectedNames` lists, or all when it is empty. Rejects when a figure misses its target. */
export async function runSections(sections: Sections, selectedNames: string[]): Promise<void> {
  const unknownName = selectedNames.find((name) => !Object.hasOwn(sections, name));
  if (unknownName !== undefined) {
    throw new Error(`A section must be one of ${Object.keys(sections).join(', ')}, received "${unknownName}"`);
  }

  console.log(`${cpus().length} × ${cpus()[0]?.model ?? 'unknown CPU'}, Node.js ${process.version}`);
  const report = new Report();
  for (const [name, runSection] of Object.entries(sections)) {
    if (selectedNames.length > 0 && !selectedNames.includes(name)) continue;
    console.log(`\n${name}`);
    const durationMs = await measureDuration(async () => {
      try {
        await runSection(report);
      } catch (error) {
        report.addProblems('Errors that ended the section', [String(error)]);
      }
    });
    console.log(`     (${Math.round(durationMs / 1000)} s, load average ${loadavg()[0]?.toFixed(1) ?? 'unknown'})`);
  }
  report.assertTargetsMet();
}
