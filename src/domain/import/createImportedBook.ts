import { getLocalInstant } from '../dates';
import type { EditContext, TypedRecord } from '../changes';
import { createBook } from '../defaults';
import type { DisplayStatus } from '../library/status';
import type { Book, PastRead } from '../records';
import type { Candidate } from './buildPreview';
import { MAX_READ_COUNT } from './createCellReaders';
import type { Read } from './rows';

const UNDATED_READ: Read = { startedAt: null, finishedAt: null };

export function getStatusFields(
  status: DisplayStatus,
): Pick<Book, 'status' | 'isPaused' | 'isAbandoned'> {
  return {
    status: status === 'paused' ? 'reading' : status === 'abandoned' ? 'finished' : status,
    isPaused: status === 'paused',
    isAbandoned: status === 'abandoned',
  };
}

/** Returns the read that `status` describes, if the file dates it. */
function findCurrentRead(reads: Read[], status: DisplayStatus): Read | undefined {
  const latest = reads.at(-1);
  switch (status) {
    case 'want':
      return undefined;
    case 'reading':
      return latest?.finishedAt ? undefined : latest;
    case 'paused':
      return latest?.startedAt ? latest : undefined;
    case 'abandoned':
      return latest;
    case 'finished':
      return reads.filter((read) => read.finishedAt).at(-1) ?? latest;
  }
}

function listPastReads({ row, status }: Candidate, currentRead: Read | undefined): PastRead[] {
  // Goodreads leaves a date on some books that it counts as never read.
  const datedReads =
    row.readCount === 0 ? [] : row.reads.filter((read) => read !== currentRead && read.finishedAt);
  const statedCount = Math.min(row.readCount ?? 0, MAX_READ_COUNT) - (status === 'want' ? 0 : 1);
  const undatedReads = Array<Read>(Math.max(0, statedCount - datedReads.length)).fill(UNDATED_READ);
  return [...undatedReads, ...datedReads].map((read) => ({ ...read, isAbandoned: false }));
}

/** Returns a private book. It has no logs, so its progress adds nothing to stats or feeds. */
export function createImportedBook(candidate: Candidate, context: EditContext): Book {
  const { row, status } = candidate;
  const { title, series, authors, isbn, pageCount, genre, tags, rating, review, notes } = row;
  const statusFields = getStatusFields(status);
  const currentRead = findCurrentRead(row.reads, status);
  const pastReads = listPastReads(candidate, currentRead);
  const wasAddedEarlier = row.addedAt !== null && row.addedAt < context.today;
  return createBook({
    id: context.createId(),
    origin: 'import',
    createdAt: wasAddedEarlier ? getLocalInstant(row.addedAt!, '12:00').toISOString() : context.now,
    title,
    series,
    authors,
    isbn,
    pageCount,
    genre,
    tags,
    rating,
    review,
    notes,
    ...statusFields,
    progress: {
      unit: 'pages',
      total: pageCount,
      current: status === 'finished' ? (pageCount ?? 0) : 0,
    },
    startedAt: currentRead?.startedAt ?? null,
    finishedAt: statusFields.status === 'finished' ? (currentRead?.finishedAt ?? null) : null,
    pastReads,
    readIndex: pastReads.length,
  });
}

export function* generateBookRecords(
  candidates: readonly Candidate[],
  context: EditContext,
): Generator<TypedRecord> {
  for (const candidate of candidates) {
    yield { type: 'book', record: createImportedBook(candidate, context) };
  }
}
