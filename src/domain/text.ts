const NON_ASCII = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes case and accents, so that "bronte" matches "Brontë". */
export function foldText(text: string): string {
  const lowercase = text.toLowerCase();
  return NON_ASCII.test(lowercase)
    ? lowercase.normalize('NFD').replace(COMBINING_MARKS, '')
    : lowercase;
}

/** The 32-bit FNV-1a hash of the UTF-16 code units of `text`. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Orders by code unit, which is chronological for calendar dates and instants. */
export function compareText(left: string, right: string): number {
  return left < right ? -1 : left > right ? 1 : 0;
}
