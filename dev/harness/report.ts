const MAX_PRINTED_PROBLEM_COUNT = 20;

export interface Figure {
  name: string;
  value: string;
  /** Absent for a figure that only informs. */
  target?: { text: string; isMet: boolean };
}

/** Prints each figure beside its target as it is measured, and counts the misses. */
export class Report {
  private missCount = 0;

  addFigure({ name, value, target }: Figure): void {
    if (target?.isMet === false) this.missCount += 1;
    const verdict = target ? (target.isMet ? 'ok' : 'MISS') : '';
    console.log(`${verdict.padEnd(5)}${name.padEnd(52)} ${value.padEnd(46)} ${target?.text ?? ''}`.trimEnd());
  }

  addLimitedFigure(name: string, value: number, limit: number, unit: string): void {
    const target = { text: `under ${limit} ${unit}`, isMet: value < limit };
    this.addFigure({ name, value: `${Number(value.toPrecision(3))} ${unit}`, target });
  }

  /** A count whose target is 0. The first `problems` are listed. */
  addProblems(name: string, problems: string[]): void {
    this.addFigure({ name, value: String(problems.length), target: { text: '0', isMet: problems.length === 0 } });
    for (const problem of problems.slice(0, MAX_PRINTED_PROBLEM_COUNT)) console.log(`       ${problem.slice(0, 300)}`);
  }

  assertTargetsMet(): void {
    if (this.missCount > 0) throw new Error(`\nFigures that missed their target: ${this.missCount}`);
    console.log('\nEvery figure met its target.');
  }
}

export function getPercentile(values: readonly number[], percent: number): number {
  const sorted = [...values].sort((first, second) => first - second);
  return sorted[Math.ceil((sorted.length * percent) / 100) - 1] ?? NaN;
}

export function describeDurations(durationsMs: readonly number[]): string {
  return [50, 95, 100].map((percent) => `p${percent} ${Math.round(getPercentile(durationsMs, percent))} ms`).join(', ');
}

export async function measureDuration(task: () => Promise<unknown>): Promise<number> {
  const start = performance.now();
  await task();
  return performance.now() - start;
}
