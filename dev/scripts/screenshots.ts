import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { closeBrowser } from '../browser/browser';
import { isAttached, TEST_ENVIRONMENT } from '../environments';
import { captureScenario } from '../screenshots/capture-scenario';
import type { Scenario } from '../screenshots/scenario';
import { startLocalServers } from '../servers/local-servers';
import { findChromium } from '../servers/prerequisites';
import { addServer, runScript } from './run-script';

const SCENARIO_DIRECTORY = path.resolve(__dirname, '../screenshots/scenarios');

/** The scenarios whose `<file name>-<name>` starts with one of `prefixes`, or all when there are none. */
async function loadScenarios(prefixes: string[]): Promise<Map<string, Scenario>> {
  const selected = new Map<string, Scenario>();
  for (const fileName of readdirSync(SCENARIO_DIRECTORY)) {
    const area = path.parse(fileName).name;
    if (prefixes.length > 0 && !prefixes.some((prefix) => prefix.startsWith(area) || area.startsWith(prefix))) continue;
    const fileUrl = pathToFileURL(path.join(SCENARIO_DIRECTORY, fileName));
    const { scenarios = [] } = (await import(fileUrl.href)) as { scenarios?: Scenario[] };
    for (const scenario of scenarios) {
      const name = `${area}-${scenario.name}`;
      if (prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix))) selected.set(name, scenario);
    }
  }
  return selected;
}

runScript(async () => {
  const prefixes = process.argv.slice(2);
  const scenarios = await loadScenarios(prefixes);
  if (scenarios.size === 0) throw new Error(`No scenario name starts with: ${prefixes.join(', ')}`);

  findChromium();
  if (!isAttached()) await startLocalServers({ environment: TEST_ENVIRONMENT, includesMetro: true });
  addServer({ stop: closeBrowser });

  let problemCount = 0;
  for (const [name, scenario] of scenarios) {
    const problems = await captureScenario(scenario, name);
    for (const problem of problems) console.error(`  PROBLEM in ${name}: ${problem}`);
    problemCount += problems.length;
  }
  if (problemCount > 0) throw new Error(`Found ${problemCount} problems in ${scenarios.size} scenarios.`);
});
