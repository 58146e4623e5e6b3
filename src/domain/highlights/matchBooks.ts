import { toKeyword } from '../import/cells/text';
import { scaleProgress, type Task, visitInBatches } from '../import/task';
import type { Book, LibraryData } from '../records';
import { foldText } from '../text';
import { type ClippedBook, getClippingKey } from './clippings';
import { findLastGroupStart } from './titleLine';

/** Where the clippings of one book go. */
export type Target = { kind: 'existing'; bookId: string } | { kind: 'create' } | { kind: 'skip' };

/** By `ClippedBook.key`. */
export type Targets = ReadonlyMap<string, Target>;

interface TitleKeys {
  full: string;
  /** Without series and edition. */
  base: string;
  /** Without the subtitle too. */
  main: string;
}

const EDITION_SUFFIX =
  /[\s,:–-](?:(?:rev(?:ised)?|updated|expanded|deluxe|illustrated|kindle|anniversary|second|third|\d+(?:st|nd|rd|th))\.? (?:and )?){1,4}ed(?:ition|\.)?$/i;
const SUBTITLE_SEPARATOR = /[:：]|\s[-–—]\s|[;,] or,? /;
const LEADING_ARTICLE = /^(?:the|an?) /i;
/** Shorter texts, such as single words, recur in unrelated books. */
const MIN_DISTINCTIVE_TEXT_LENGTH = 20;

function removeSuffixes(title: string): string {
  let text = title.replaceAll('[', '(').replaceAll(']', ')');
  for (let start = findLastGroupStart(text); start > 0; start = findLastGroupStart(text)) {
    text = text.slice(0, start).trimEnd();
  }
  return text.replace(EDITION_SUFFIX, '');
}

function getTitleKeys(title: string): TitleKeys {
  const base = removeSuffixes(title.replace(LEADING_ARTICLE, '').replaceAll(' & ', ' and '));
  return {
    full: toKeyword(title),
    base: toKeyword(base),
    main: toKeyword(base.split(SUBTITLE_SEPARATOR)[0]!),
  };
}

function listNameWords(authors: readonly string[]): string[] {
  return foldText(authors.join(' '))
    .split(/[\s.,-]+/)
    .filter((word) => word.length > 1);
}

/** True unless both have authors and no word of their names is shared. */
function canShareAuthor(left: readonly string[], right: readonly string[]): boolean {
  const [leftWords, rightWords] = [listNameWords(left), listNameWords(right)];
  return (
    leftWords.length === 0 ||
    rightWords.length === 0 ||
    leftWords.some((word) => rightWords.includes(word))
  );
}

/** Two different subtitles are two books, so a subtitle is ignored only when one side lacks it. */
function findByTitle(
  clipped: ClippedBook,
  keys: TitleKeys,
  entries: { book: Book; keys: TitleKeys }[],
): Book | undefined {
  const plausible = entries.filter(({ book }) => canShareAuthor(book.authors, clipped.authors));
  const sameTitle =
    plausible.find((entry) => entry.keys.full === keys.full) ??
    plausible.find((entry) => entry.keys.base === keys.base);
  const sameMainTitle = plausible.filter(
    (entry) => entry.keys.base === keys.main || entry.keys.main === keys.base,
  );
  return (sameTitle ?? (sameMainTitle.length === 1 ? sameMainTitle[0] : undefined))?.book;
}

/** Proposes the book that an earlier import filled, then one with the same title, then a new one. */
export function* matchBooks(
  clippedBooks: readonly ClippedBook[],
  data: LibraryData,
): Task<Targets> {
  const entriesByMainTitle = new Map<string, { book: Book; keys: TitleKeys }[]>();
  const bookIdsByClipping = new Map<string, string>();
  const targets = new Map<string, Target>();

  const indexTitles = visitInBatches([...data.books.values()], (book) => {
    const keys = getTitleKeys(book.title);
    const entries = entriesByMainTitle.get(keys.main) ?? [];
    entries.push({ book, keys });
    entriesByMainTitle.set(keys.main, entries);
  });
  const indexClippings = visitInBatches([...data.annotations.values()], (annotation) => {
    if (annotation.source === 'imported' && annotation.text.length >= MIN_DISTINCTIVE_TEXT_LENGTH) {
      bookIdsByClipping.set(getClippingKey(annotation), annotation.bookId);
    }
  });
  const proposeTargets = visitInBatches(
    clippedBooks,
    (clipped) => {
      const keys = getTitleKeys(clipped.title);
      const bookId =
        clipped.clippings
          .map((clipping) => bookIdsByClipping.get(getClippingKey(clipping)))
          .find(Boolean) ?? findByTitle(clipped, keys, entriesByMainTitle.get(keys.main) ?? [])?.id;
      targets.set(clipped.key, bookId ? { kind: 'existing', bookId } : { kind: 'create' });
    },
    10,
  );

  yield* scaleProgress(indexTitles, 0, 0.4);
  yield* scaleProgress(indexClippings, 0.4, 0.6);
  yield* scaleProgress(proposeTargets, 0.6, 1);
  return targets;
}
