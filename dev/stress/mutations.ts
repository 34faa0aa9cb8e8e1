import { DAY_MS } from '@chairday/domain';

const BAD_TEXTS = [
  ...['', ' ', 'unknown-id', 'a/b', '..', '__name__', '__proto__', 'constructor', 'x'.repeat(128), 'x'.repeat(3000)],
  ...['\u0000', '💈'.repeat(40), 'a\r\nb', '<b>"\'&%', '-1', '1e400', '24:00', '+0', 'http://'],
  ...['2027-02-30', '2000-01-01', '2099-12-31', '0000-00-00'],
];
const BAD_NUMBERS = [0, -1, 0.5, 53, 2 ** 31, 2 ** 53 - 1, 1e308, Date.UTC(2000, 0, 2), Date.UTC(2099, 11, 30)];
const WRONG_TYPES = [undefined, null, true, 7, 'text', [], {}, [null]];

export interface Mutation {
  description: string;
  /** Returns a copy of a valid payload with this mutation's one value replaced. */
  apply: (payload: unknown) => unknown;
}

type Path = string[];

function listEntries(value: unknown): [string, unknown][] {
  return typeof value === 'object' && value !== null ? Object.entries(value) : [];
}

function replaceValue(value: unknown, [key, ...rest]: Path, replacement: unknown): unknown {
  if (key === undefined) return replacement;
  const entries = listEntries(value).map(([name, item]): [string, unknown] => [
    name,
    name === key ? replaceValue(item, rest, replacement) : item,
  ]);
  return Array.isArray(value) ? entries.map(([, item]) => item) : Object.fromEntries(entries);
}

function listReplacements(value: unknown): unknown[] {
  if (typeof value === 'string') return [...BAD_TEXTS, `${value}\ud800`];
  if (typeof value === 'number') return [...BAD_NUMBERS, value + 1, value - 400 * DAY_MS];
  if (Array.isArray(value)) return [2, 1000].map((length) => Array.from({ length }, (): unknown => value[0]));
  return value === null ? ['unknown-id', '2000-01-01', 'https://example.com/a.jpg'] : [];
}

/** Replaces each value of `value` in turn, and of a list only the first item, with boundary values and wrong types. */
export function listMutations(value: unknown, path: Path = []): Mutation[] {
  const children = listEntries(value).slice(0, Array.isArray(value) ? 1 : undefined);
  return [
    ...[...WRONG_TYPES, ...listReplacements(value)].map((replacement) => ({
      description: `${path.join('.') || 'payload'} = ${JSON.stringify([replacement]).slice(1, -1).slice(0, 40)}`,
      apply: (payload: unknown) => replaceValue(payload, path, replacement),
    })),
    ...children.flatMap(([key, child]) => listMutations(child, [...path, key])),
  ];
}
