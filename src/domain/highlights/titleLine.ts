import { parseAuthors } from '../import/cells/authors';
import { truncateText } from '../import/cells/text';
import { MAX_AUTHOR_COUNT, MAX_LABEL_LENGTH } from '../import/createCellReaders';
import { MAX_TITLE_LENGTH } from '../limits';

/** A last group that describes the book, on a title line without an author. */
const NON_AUTHOR = /\bedition$|(?:#|\bbook )\d|^\d{4}$/i;
const UNKNOWN_AUTHOR = /^(?:unknown|unbekannt|inconnu|desconocido)$/i;

/** Returns the index of the parenthesis that the last character of `text` closes, or -1. */
export function findLastGroupStart(text: string): number {
  let depth = 0;
  for (let index = text.endsWith(')') ? text.length - 1 : -1; index >= 0; index--) {
    depth += Number(text[index] === ')') - Number(text[index] === '(');
    if (depth === 0) {
      return index;
    }
  }
  return -1;
}

/** Splits "Title (Series) (Last, First; First Last)" into the title and its authors. */
export function parseTitleLine(text: string): { title: string; authors: string[] } {
  const groupStart = findLastGroupStart(text);
  const group = text.slice(groupStart + 1, -1);
  const hasAuthors = groupStart > 0 && !NON_AUTHOR.test(group);
  const authors = hasAuthors && !UNKNOWN_AUTHOR.test(group) ? parseAuthors(group, 'unknown') : [];
  return {
    title: truncateText(hasAuthors ? text.slice(0, groupStart) : text, MAX_TITLE_LENGTH).trimEnd(),
    authors: authors.filter((name) => name.length <= MAX_LABEL_LENGTH).slice(0, MAX_AUTHOR_COUNT),
  };
}
