/** Each parser returns null for a cell that states no value, and undefined for an unreadable one. */
import { MAX_TOTAL } from '@/domain/limits';

import { normalizeIsbn } from '../isbn';

const MAX_RATING = 5;
const DECIMAL = /^\d+(?:\.\d+)?(?:e[+-]?\d+)?$/i;
const GROUPED_DIGITS = /^\d{1,3}(?:[,.' ]\d{3})+(?=(?:[.,]\d{1,2})?$)/;
const GROUP_SEPARATORS = /[,.'\s]/g;
const FRONT_MATTER_AND_UNIT = /^[ivxlcdm]+[;,] ?| ?(?:pages?|pp?\.?)$/gi;
const RATING_UNIT = / ?(?:stars?|\/ ?5|out of 5)$/i;
const STAR_SYMBOLS = /^([★⭐]*)(1⁄2)?☆*$/;
const IDENTIFIER_WRAPPING = /[="'[\]]/g;
const ASIN = /^B[\dA-Z]{9}$/;
const FULL_PRECISION_EXPONENT = /^(\d)[.,](\d{12})E\+?12$/i;

function parseDecimal(text: string): number {
  const decimal = text.replace(',', '.');
  return DECIMAL.test(decimal) ? Number(decimal) : NaN;
}

/** Reads "1032", "1,032", "1032.0", "352 pages" and "xxxviii; 103". Zero means unknown. */
export function parseCount(text: string): number | null | undefined {
  const count = /^\d*$/.test(text)
    ? Number(text)
    : parseDecimal(
        text
          .normalize('NFKC')
          .replace(FRONT_MATTER_AND_UNIT, '')
          .replace(GROUPED_DIGITS, (digits) => digits.replace(GROUP_SEPARATORS, '')),
      );
  return Number.isInteger(count) && count <= MAX_TOTAL ? count || null : undefined;
}

/** Reads "4.5", "4,5", "4/5" and "★★★★", to the nearest quarter star. Zero means unrated. */
export function parseRating(text: string): number | null | undefined {
  const plain = text.normalize('NFKC').replaceAll('\ufe0f', '').replace(RATING_UNIT, '');
  const stars = STAR_SYMBOLS.exec(plain);
  const rating = stars ? stars[1]!.length + (stars[2] ? 0.5 : 0) : parseDecimal(plain);
  return rating <= MAX_RATING ? Math.round(rating * 4) / 4 || null : undefined;
}

/** Undoes the number formats of a spreadsheet, as far as no digit was lost. */
function restoreDigits(text: string): string {
  return text
    .replace(FULL_PRECISION_EXPONENT, '$1$2')
    .replace(/[.,]0{1,2}$/, '')
    .replace(GROUP_SEPARATORS, '');
}

/**
 * Reads the first ISBN of a cell. With `hasMixedIdentifiers`, a short number may be another kind
 * of identifier, so it is not padded to an ISBN-10.
 */
export function parseIsbn(text: string, hasMixedIdentifiers = false): string | null | undefined {
  const value = text.startsWith('="') ? text.slice(2, -1) : text.replace(IDENTIFIER_WRAPPING, '');
  const isbn = value === '' ? null : normalizeIsbn(value);
  if (isbn !== null || value === '' || ASIN.test(value)) {
    return isbn;
  }
  const digits = restoreDigits(value.normalize('NFKC'));
  const isShortNumber = /^\d{7,9}$/.test(digits);
  if (isShortNumber && hasMixedIdentifiers) {
    return null;
  }
  const candidates = [isShortNumber ? digits.padStart(10, '0') : digits, ...value.split(/[,;]/)];
  return candidates.map(normalizeIsbn).find((candidate) => candidate !== null);
}
