import type { Book } from '../records';
import { foldText } from '../text';

export const LENGTHS = ['short', 'medium', 'long'] as const;
export type Length = (typeof LENGTHS)[number];

/** The page counts at which a book stops being short and medium. */
export const SHORT_PAGE_LIMIT = 250;
export const MEDIUM_PAGE_LIMIT = 500;

export interface RouletteFilter {
  length: Length | null;
  genre: string | null;
}

function getLength({ pageCount }: Book): Length | null {
  if (pageCount === null) {
    return null;
  }
  return pageCount < SHORT_PAGE_LIMIT
    ? 'short'
    : pageCount <= MEDIUM_PAGE_LIMIT
      ? 'medium'
      : 'long';
}

/** A book whose length or genre is unknown matches only when that filter is off. */
export function filterCandidates(
  books: readonly Book[],
  { length, genre }: RouletteFilter,
): Book[] {
  const genreKey = genre && foldText(genre);
  return books.filter(
    (book) =>
      (length === null || getLength(book) === length) &&
      (genreKey === null || foldText(book.genre ?? '') === genreKey),
  );
}

/**
 * Returns the covers that pass during one spin: `visible`, which are on screen when it starts,
 * then the candidates in order from a random one. So every later position is equally likely to
 * hold each candidate, and the reel stays short however long the list is.
 */
export function buildReel<Item>(
  visible: readonly Item[],
  candidates: readonly Item[],
  length: number,
  randomFraction: number,
): Item[] {
  const offset = Math.floor(randomFraction * candidates.length);
  return Array.from(
    { length },
    (_, index) => visible[index] ?? candidates[(offset + index) % candidates.length]!,
  );
}
