import { createSearchTokens, normalizeName, parseSearchText } from './customer-search';

function isMatch(name: string, searchText: string): boolean {
  const storedTokens = createSearchTokens(name, '+4915100000142');
  return parseSearchText(searchText, 'DE').every((token) => storedTokens.includes(token));
}

test.each([
  ['  Zoë  Éxample ', 'zoe example'],
  ['Jean-Luc O’Neill', 'jean luc oneill'],
  ['Łukasz Groß', 'lukasz gross'],
  ['أَحْمَد', 'احمد'],
])('normalizeName turns "%s" into "%s"', (name, expected) => {
  expect(normalizeName(name)).toBe(expected);
});

test.each(['zoe', 'ZOË', 'éxa', 'example zoe', 'z e', '0142', '٠١٤٢', 'zoe 0142', '0151 00000142', '+4915100000142'])(
  '"%s" matches Zoë Éxample',
  (searchText) => {
    expect(isMatch('Zoë Éxample', searchText)).toBe(true);
  },
);

test.each(['oe', 'zoe sample', 'zoe 0143', 'zoe exact', '0151 00000143'])(
  '"%s" does not match Zoë Éxample',
  (searchText) => {
    expect(isMatch('Zoë Éxample', searchText)).toBe(false);
  },
);

test('any two words of a long name match, in any order', () => {
  expect(isMatch('Mohamed Lemine Ould Sidi Ahmed', 'ahmed lem')).toBe(true);
});

test('a word longer than the stored prefixes matches', () => {
  expect(isMatch('Anna Wolfeschlegelstein', 'wolfeschlegelstein')).toBe(true);
});

test('parseSearchText puts the token of the two longest words first', () => {
  expect(parseSearchText('al mohamed salem', 'MR')).toEqual(['moh sal', 'mohamed', 'salem', 'al']);
});

test('parseSearchText returns no token for blank text', () => {
  expect(parseSearchText(' - ', 'DE')).toEqual([]);
});
