import type {
  Book,
  CalendarDate,
  Instant,
  LibraryData,
  Profile,
  RecordsByType,
  RecordType,
} from './records';

export type TypedRecord = { [T in RecordType]: { type: T; record: RecordsByType[T] } }[RecordType];

type RemovableType = 'book' | 'annotation';

/** One edit to the library. Rules return changes, and the store commits them. */
export type Change =
  | ({ kind: 'put' } & TypedRecord)
  | { kind: 'remove'; type: RemovableType; id: string }
  | { kind: 'restore'; type: RemovableType; id: string };

/** The clock and id source of a rule that builds changes. */
export interface EditContext {
  today: CalendarDate;
  now: Instant;
  createId(): string;
}

export type BuildChanges = (data: LibraryData, context: EditContext) => readonly Change[];

/** Creates the record, or updates the fields that differ from the stored ones. */
export function putRecord<T extends RecordType>(type: T, record: RecordsByType[T]): Change {
  return { kind: 'put', type, record } as Change;
}

/** Removing a book also removes its plan, logs, annotations and alerts. */
export function removeRecord(type: RemovableType, id: string): Change {
  return { kind: 'remove', type, id };
}

/** Undoes `removeRecord`, until the deletion has been pushed. */
export function restoreRecord(type: RemovableType, id: string): Change {
  return { kind: 'restore', type, id };
}

/** Returns the id of the book that a record is deleted with, if there is one. */
export function getParentBookId(typed: TypedRecord): string | null {
  switch (typed.type) {
    case 'plan':
      return typed.record.id;
    case 'log':
    case 'annotation':
      return typed.record.bookId;
    case 'alertOverride':
      return typed.record.targetType === 'club' ? null : typed.record.targetId;
    default:
      return null;
  }
}

export function updateBook(bookId: string, fields: Partial<Book>): BuildChanges {
  return ({ books }) => {
    const book = books.get(bookId);
    return book ? [putRecord('book', { ...book, ...fields })] : [];
  };
}

export function updateProfile(fields: Partial<Profile>): BuildChanges {
  return ({ profile }) => [putRecord('profile', { ...profile, ...fields })];
}
