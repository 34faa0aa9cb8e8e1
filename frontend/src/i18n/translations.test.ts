import { Refusal } from '@chairday/domain';
import { ar } from './ar';
import { en } from './en';
import { getErrorMessage } from './error-messages';
import { fr } from './fr';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenTexts(resources, prefix = '') {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

/** `count` is left out: a language may spell a small number as a word. */
function listPlaceholders(text) {
  const names = [...text.matchAll(/{{(\w+)/g)].map(([, name]) => name).filter((name) => name !== 'count');
  return [...new Set(names)].sort().join();
}

const englishTexts = new Map(flattenTexts(en));

describe.each([
  ['fr', fr, ['one', 'other']],
  ['ar', ar, ['zero', 'one', 'two', 'few', 'many', 'other']],
])('the %s translation', (_language, resources, pluralForms) => {
  const texts = new Map(flattenTexts(resources));

  test('has every English key', () => {
    expect([...englishTexts.keys()].filter((key) => !texts.get(key))).toEqual([]);
  });

  test('has every plural form of the language', () => {
    const stems = [...englishTexts.keys()]
      .filter((key) => key.endsWith('_other'))
      .map((key) => key.slice(0, -'other'.length));
    expect(stems.flatMap((stem) => pluralForms.map((form) => stem + form)).filter((key) => !texts.has(key))).toEqual(
      [],
    );
  });

  test('uses the placeholders of the English text', () => {
    const getEnglishText = (key) =>
      englishTexts.get(key) ?? englishTexts.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other'));
    expect(
      [...texts].filter(([key, text]) => listPlaceholders(text) !== listPlaceholders(getEnglishText(key))),
    ).toEqual([]);
  });
});

test("getErrorMessage fills a refusal's placeholders from its details", () => {
  const refusal = new Refusal('limit_reached', 'A shop has at most 60 stories', { limit: 60 });
  expect(getErrorMessage(refusal)).toBe('The limit of 60 is reached. Remove one first.');
});
