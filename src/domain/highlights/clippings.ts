/** The values that the import reads from a Kindle's "My Clippings.txt". */
import type { Instant } from '../records';
import type { Range } from './metadata';

export interface Clipping {
  /** Counts the entries of the file from 1. */
  entryNumber: number;
  type: 'quote' | 'note';
  text: string;
  page: number | null;
  location: string | null;
  pages: Range | null;
  locations: Range | null;
  addedAt: Instant | null;
}

export interface ClippedBook {
  /** The title line, which identifies the book within the file. */
  key: string;
  title: string;
  authors: string[];
  clippings: Clipping[];
}

export type EntrySkipReason =
  | 'bookmark'
  | 'empty'
  | 'clippingLimit'
  | 'article'
  | 'tooLong'
  | 'malformed'
  | 'duplicate'
  | 'alreadyImported'
  | 'bookSkipped';

export interface SkippedEntry {
  entryNumber: number;
  reason: EntrySkipReason;
}

/** Every entry of the file is a clipping of one of `books` or is in `skippedEntries`. */
export interface ParsedClippings {
  entryCount: number;
  books: ClippedBook[];
  skippedEntries: SkippedEntry[];
}

/** Two annotations of one book with the same key are the same annotation. */
export function getClippingKey({
  type,
  page,
  location,
  text,
}: { type: string } & Pick<Clipping, 'page' | 'location' | 'text'>): string {
  return `${type}\0${location ?? page}\0${text}`;
}
