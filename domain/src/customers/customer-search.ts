import { toAsciiDigits } from '../money/money';
import { normalizePhone } from './phone';

const MAX_PREFIX_LENGTH = 12;
const MAX_PAIR_PREFIX_LENGTH = 3;
const PHONE_SUFFIX_LENGTH = 4;
const PHONE_SUFFIX_PATTERN = /^\d{4}$/;
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ى: 'ي',
  ة: 'ه',
};

/** Lower case, without accents or punctuation, with single spaces between words. */
export function normalizeName(name: string): string {
  return toAsciiDigits(name)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’ـ]/gu, '')
    .replace(/[ßæœøłđıىة]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

function listWords(text: string): string[] {
  return normalizeName(text)
    .split(' ')
    .filter((word) => word !== '');
}

function getPrefix(word: string, maxLength: number): string {
  return Array.from(word).slice(0, maxLength).join('');
}

function listPrefixes(word: string, maxLength: number): string[] {
  return Array.from(getPrefix(word, maxLength), (_, index) => getPrefix(word, index + 1));
}

function createPairToken(firstPrefix: string, secondPrefix: string): string {
  return [firstPrefix, secondPrefix].sort().join(' ');
}

// A query takes one `array-contains` filter. A token for two words keeps a search for common names selective.
function listPairTokens(words: string[]): string[] {
  const prefixesByWord = words.map((word) => listPrefixes(word, MAX_PAIR_PREFIX_LENGTH));
  return prefixesByWord.flatMap((prefixes, index) => {
    const laterPrefixes = prefixesByWord.slice(index + 1).flat();
    return prefixes.flatMap((prefix) => laterPrefixes.map((laterPrefix) => createPairToken(prefix, laterPrefix)));
  });
}

/** The values stored in `search_tokens`: prefixes of each name word and word pair, the phone and its last four digits. */
export function createSearchTokens(name: string, phone: string | null): string[] {
  const words = listWords(name);
  const prefixes = words.flatMap((word) => listPrefixes(word, MAX_PREFIX_LENGTH));
  const phoneTokens = phone === null ? [] : [phone, phone.slice(-PHONE_SUFFIX_LENGTH)];
  return [...new Set([...prefixes, ...listPairTokens(words), ...phoneTokens])];
}

/** The tokens that a customer must have, all of them, to match `text`. The most selective one is first. */
export function parseSearchText(text: string, country: string): string[] {
  const phone = PHONE_SUFFIX_PATTERN.test(normalizeName(text)) ? null : normalizePhone(text, country);
  if (phone !== null) return [phone];

  const words = listWords(text).map((word) => getPrefix(word, MAX_PREFIX_LENGTH));
  const phoneSuffixes = words.filter((word) => PHONE_SUFFIX_PATTERN.test(word));
  const nameWords = words
    .filter((word) => !phoneSuffixes.includes(word))
    .sort((first, second) => second.length - first.length);
  const [first, second] = nameWords.map((word) => getPrefix(word, MAX_PAIR_PREFIX_LENGTH));
  const pairTokens = first !== undefined && second !== undefined ? [createPairToken(first, second)] : [];
  return [...phoneSuffixes, ...pairTokens, ...nameWords];
}
