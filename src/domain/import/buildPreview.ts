import type { DisplayStatus } from '../library/status';
import type { Book } from '../records';
import { splitSeries } from './cells/text';
import { createDuplicateIndex, type DuplicateIndex, hasConflictingSeries } from './duplicates';
import type { BookRow } from './rows';
import { scaleProgress, type Task, visitInBatches } from './task';

export interface Candidate {
  row: BookRow;
  status: DisplayStatus;
}

export interface Duplicate extends Candidate {
  /** The row that is imported in its place, or null when the library already has the book. */
  keptRowNumber: number | null;
}

export interface UnknownShelf {
  name: string;
  rowCount: number;
  /** The rows with a finish date, which are finished unless the reader picks a status. */
  datedRowCount: number;
}

export interface Preview {
  newBooks: Candidate[];
  duplicates: Duplicate[];
  unknownShelves: UnknownShelf[];
}

/** The status that the reader picked for each unknown shelf, by name. */
export type ShelfStatuses = ReadonlyMap<string, DisplayStatus>;

/** The rows of one book. */
interface Group {
  members: Candidate[];
  series: string | null;
}

const STATUS_RANKS: Record<DisplayStatus, number> = {
  want: 0,
  paused: 1,
  reading: 1,
  abandoned: 2,
  finished: 3,
};

function hasFinishDate(row: BookRow): boolean {
  return row.reads.some((read) => read.finishedAt !== null);
}

function* indexLibrary(books: readonly Book[]): Task<DuplicateIndex<Book>> {
  const index = createDuplicateIndex<Book>();
  yield* visitInBatches(books, (book) => {
    index.add(book, book);
    // A title that was typed with its series matches a row whose series was moved out.
    const { title, series } = splitSeries(book.title);
    if (series !== null) {
      index.add({ ...book, title, series }, book);
    }
  });
  return index;
}

function* groupRows(rows: readonly BookRow[], shelfStatuses: ShelfStatuses): Task<Group[]> {
  const groups: Group[] = [];
  const index = createDuplicateIndex<Group>();
  yield* visitInBatches(rows, (row) => {
    const status =
      row.status ?? shelfStatuses.get(row.shelfName) ?? (hasFinishDate(row) ? 'finished' : 'want');
    let group = index.find(row);
    // A row without a series must not join two volumes of the same title into one book.
    if (!group || (hasConflictingSeries(group, row) && index.findByIsbn(row.isbn) !== group)) {
      group = { members: [], series: null };
      groups.push(group);
    }
    group.members.push({ row, status });
    group.series ??= row.series;
    index.add(row, group);
  });
  return groups;
}

/** Returns the first of the most advanced members, with its empty opinions filled from the rest. */
function mergeMembers(members: Candidate[]): Candidate {
  const { row, status } = members.reduce((best, member) =>
    STATUS_RANKS[member.status] > STATUS_RANKS[best.status] ? member : best,
  );
  const rows = [row, ...members.map((member) => member.row)];
  const rating = rows.find((other) => other.rating !== null)?.rating ?? null;
  const review = rows.find((other) => other.review !== '')?.review ?? '';
  const notes = rows.find((other) => other.notes !== '')?.notes ?? '';
  return { status, row: { ...row, rating, review, notes } };
}

function listUnknownShelves(rows: readonly BookRow[]): UnknownShelf[] {
  const shelves = new Map<string, UnknownShelf>();
  for (const row of rows.filter(({ status }) => status === null)) {
    const shelf = shelves.get(row.shelfName) ?? {
      name: row.shelfName,
      rowCount: 0,
      datedRowCount: 0,
    };
    shelf.rowCount++;
    shelf.datedRowCount += Number(hasFinishDate(row));
    shelves.set(shelf.name, shelf);
  }
  return [...shelves.values()].sort((left, right) => right.rowCount - left.rowCount);
}

function compareByRowNumber(left: Candidate, right: Candidate): number {
  return left.row.rowNumber - right.row.rowNumber;
}

/** Sorts `rows` into new books and duplicates, of each other or of `libraryBooks`. */
export function* buildPreview(
  rows: readonly BookRow[],
  libraryBooks: readonly Book[],
  shelfStatuses: ShelfStatuses,
): Task<Preview> {
  const library = yield* scaleProgress(indexLibrary(libraryBooks), 0, 0.3);
  const groups = yield* scaleProgress(groupRows(rows, shelfStatuses), 0.3, 0.7);
  const newBooks: Candidate[] = [];
  const duplicates: Duplicate[] = [];

  function classifyGroup({ members }: Group): void {
    const isInLibrary = libraryBooks.length > 0 && members.some(({ row }) => library.find(row));
    if (!isInLibrary && members.length === 1) {
      newBooks.push(members[0]!);
      return;
    }
    const kept = isInLibrary ? null : mergeMembers(members);
    const keptRowNumber = kept?.row.rowNumber ?? null;
    if (kept) {
      newBooks.push(kept);
    }
    for (const member of members.filter(({ row }) => row.rowNumber !== keptRowNumber)) {
      duplicates.push({ ...member, keptRowNumber });
    }
  }

  yield* scaleProgress(visitInBatches(groups, classifyGroup), 0.7, 1);
  return {
    newBooks: newBooks.sort(compareByRowNumber),
    duplicates: duplicates.sort(compareByRowNumber),
    unknownShelves: listUnknownShelves(rows),
  };
}
