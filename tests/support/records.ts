import { randomUUID } from 'node:crypto';

import { createBook, createProfile } from '@/domain/defaults';
import type { Annotation, Book, LibraryData, ProgressLog } from '@/domain/records';

/** A Monday. */
export const TODAY = '2027-01-11';
export const USER_ID = '00000000-0000-4000-8000-000000000001';

const CREATED_AT = '2027-01-01T09:00:00.000Z';

export function buildBook(fields: Partial<Book> = {}): Book {
  return createBook({
    id: randomUUID(),
    title: 'Middlemarch',
    authors: ['George Eliot'],
    pageCount: 300,
    origin: 'manual',
    createdAt: CREATED_AT,
    ...fields,
  });
}

export function buildLog(book: Book, fields: Partial<ProgressLog> = {}): ProgressLog {
  return {
    id: randomUUID(),
    bookId: book.id,
    kind: 'reading',
    value: 10,
    unit: book.progress.unit,
    total: book.progress.total ?? 300,
    readIndex: book.readIndex,
    date: TODAY,
    loggedAt: `${fields.date ?? TODAY}T08:00:00.000Z`,
    replacesLogId: null,
    ...fields,
  };
}

export function buildAnnotation(book: Book, fields: Partial<Annotation> = {}): Annotation {
  return {
    id: randomUUID(),
    bookId: book.id,
    type: 'quote',
    text: 'It is a narrow mind which cannot look at a subject from various points of view.',
    page: null,
    location: null,
    imageMediaId: null,
    audioMediaId: null,
    audioDurationMs: null,
    isFavorite: false,
    source: 'typed',
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function indexById<Item extends { id: string }>(items: Item[]) {
  return new Map(items.map((item) => [item.id, item]));
}

export function buildLibraryData(fields: Partial<LibraryData> = {}): LibraryData {
  return {
    profile: createProfile(USER_ID),
    books: new Map(),
    plans: new Map(),
    logsByBookId: new Map(),
    annotations: new Map(),
    alertOverrides: new Map(),
    clubDates: [],
    ...fields,
  };
}
