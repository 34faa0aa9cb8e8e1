import { toAsciiDigits } from '../money/money';
import { normalizePhone } from './phone';

const MAX_PREFIX_LENGTH = 12;
const PHONE_SUFFIX_LENGTH = 4;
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

function listWords(text: string): string[][] {
  return normalizeName(text)
    .split(' ')
    .filter((word) => word !== '')
    .map((word) => Array.from(word).slice(0, MAX_PREFIX_LENGTH));
}

/** The values stored in `search_tokens`: each prefix of each name word, the phone and its last four digits. */
export function createSearchTokens(name: string, phone: string | null): string[] {
  const prefixes = listWords(name).flatMap((letters) =>
    letters.map((_, index) => letters.slice(0, index + 1).join('')),
  );
  const phoneTokens = phone === null ? [] : [phone, phone.slice(-PHONE_SUFFIX_LENGTH)];
  return [...new Set([...prefixes, ...phoneTokens])];
}

/** The tokens that a customer must have, all of them, to match `text`. The most selective one is first. */
export function parseSearchText(text: string, country: string): string[] {
  const phone = /^\d{4}$/.test(text.trim()) ? null : normalizePhone(text, country);
  if (phone !== null) return [phone];
  return listWords(text)
    .sort((first, second) => second.length - first.length)
    .map((letters) => letters.join(''));
}
