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

/** `random` returns a number in [0, 1). Every candidate is equally likely. */
export function pickCandidate<Item>(candidates: readonly Item[], random: () => number): Item {
  return candidates[Math.floor(random() * candidates.length)]!;
}

/**
 * Returns the covers that pass during one spin: `visible`, which are on screen when it starts,
 * then random candidates up to `length`. The reel stays short however long the list is.
 */
export function buildReel<Item>(
  visible: readonly Item[],
  candidates: readonly Item[],
  length: number,
  random: () => number,
): Item[] {
  return Array.from({ length }, (_, index) => visible[index] ?? pickCandidate(candidates, random));
}
