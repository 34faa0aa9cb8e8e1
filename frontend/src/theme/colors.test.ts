import { TONES } from '../components/ui/tones';
import { AVATAR_FILLS, AVATAR_TEXT_COLOR, DARK_COLORS, HEADER_CARD_GRADIENT, LIGHT_COLORS } from './colors';

const GROUNDS = ['background', 'surface', 'surfaceMuted'];
const TINTS = ['accentMuted', 'warningMuted', 'dangerMuted'];
const TEXT_COLORS = ['textPrimary', 'textSecondary', 'accentText', 'warning', 'danger', 'success'];

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));
}

const TEXT_PAIRS = [
  ...listPairs(TEXT_COLORS, [...GROUNDS, ...TINTS]),
  ...listPairs(['accent'], ['background', 'surface']),
  ...listPairs(['textInverse'], ['textPrimary', 'accent', 'danger']),
  ...Object.values(TONES).map(({ text, fill }) => [text, fill]),
  ['accentInverse', 'textPrimary'],
];

/** WCAG 2.2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const [darker, lighter] = [getLuminance(firstColor), getLuminance(secondColor)].sort(
    (first, second) => first - second,
  );
  return (lighter + 0.05) / (darker + 0.05);
}

test('getContrast gives 21 for black on white', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  const listPairsBelow = (pairs, minimum) =>
    pairs.filter(([first, second]) => getContrast(colors[first], colors[second]) < minimum);

  test('every text colour has a contrast of 4.5 on every fill that it is used on', () => {
    expect(listPairsBelow(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  test("a field's underline has a contrast of 3", () => {
    expect(listPairsBelow(listPairs(['inputBorder'], ['background', 'surface']), 3)).toEqual([]);
  });
});

test.each(listPairs(TEXT_COLORS, HEADER_CARD_GRADIENT))(
  '%s has a contrast of 4.5 on the header card at %s',
  (name, fill) => {
    expect(getContrast(DARK_COLORS[name], fill)).toBeGreaterThanOrEqual(4.5);
  },
);

test.each(AVATAR_FILLS)('initials have a contrast of 4.5 on %s', (fill) => {
  expect(getContrast(AVATAR_TEXT_COLOR, fill)).toBeGreaterThanOrEqual(4.5);
});
