const ISBN_13 = /^97[89]\d{10}$/;
const ISBN_10 = /^\d{9}[\dX]$/i;
const LABEL_AND_SEPARATORS = /^\s*ISBN(?:[ -]?1[03]\b)?:?|[\s\u2010-\u2015-]/gi;
const CODE_OF_ZERO = 48;

/** Computes the ISBN-13 check digit from the first 12 characters of `digits`. */
function computeIsbn13CheckDigit(digits: string): string {
  let sum = 0;
  for (let index = 0; index < 12; index++) {
    sum += (digits.charCodeAt(index) - CODE_OF_ZERO) * (index % 2 === 0 ? 1 : 3);
  }
  return String((10 - (sum % 10)) % 10);
}

/** Computes the ISBN-10 check digit from the first 9 characters of `digits`. */
function computeIsbn10CheckDigit(digits: string): string {
  let sum = 0;
  for (let index = 0; index < 9; index++) {
    sum += (digits.charCodeAt(index) - CODE_OF_ZERO) * (index + 1);
  }
  return sum % 11 === 10 ? 'X' : String(sum % 11);
}

/** Returns the ISBN-13 of a valid ISBN-10 or ISBN-13, in digits only, and null otherwise. */
export function normalizeIsbn(text: string): string | null {
  const digits = ISBN_13.test(text) ? text : text.replace(LABEL_AND_SEPARATORS, '');
  if (digits.length === 13 && ISBN_13.test(digits)) {
    return digits[12] === computeIsbn13CheckDigit(digits) ? digits : null;
  }
  if (ISBN_10.test(digits) && digits[9]!.toUpperCase() === computeIsbn10CheckDigit(digits)) {
    const prefixed = `978${digits.slice(0, 9)}`;
    return prefixed + computeIsbn13CheckDigit(prefixed);
  }
  return null;
}

/** Returns null for an ISBN-13 with the 979 prefix, which has no 10-digit form. */
export function convertToIsbn10(isbn13: string): string | null {
  const digits = isbn13.slice(3, 12);
  return isbn13.startsWith('978') ? digits + computeIsbn10CheckDigit(digits) : null;
}
