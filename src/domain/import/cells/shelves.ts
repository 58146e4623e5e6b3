import type { DisplayStatus } from '@/domain/library/status';

import { cleanLine, splitList, toKeyword } from './text';

export interface Shelf {
  /** Empty for a row without a shelf. */
  name: string;
  /** Null for an unknown or empty shelf, whose status the reader picks. */
  status: DisplayStatus | null;
  /** The names that state no status. They are kept as tags. */
  tags: string[];
}

/** In order of precedence, for a book in several collections. */
const SHELF_NAMES: [DisplayStatus, string[]][] = [
  ['reading', ['currently reading', 'reading', 'in progress', 'started']],
  ['paused', ['paused', 'on hold']],
  [
    'abandoned',
    [
      'did not finish',
      'dnf',
      'abandoned',
      'stopped',
      'stopped reading',
      'won’t finish',
      'dropped',
      'gave up',
    ],
  ],
  ['finished', ['read', 'read but unowned', 'finished', 'completed', 'done']],
  [
    'want',
    [
      'to read',
      'want to read',
      'want',
      'wishlist',
      'tbr',
      'to be read',
      'planned',
      'unread',
      'not started',
    ],
  ],
];
const STATUSES_BY_KEYWORD = new Map(
  SHELF_NAMES.flatMap(([status, names]) => names.map((name) => [toKeyword(name), status] as const)),
);

/** Goodreads repeats these among the tags of a book. */
export function isBuiltInShelf(name: string): boolean {
  return /^(?:to-read|currently-reading|read|did-not-finish)$/i.test(name);
}

function findShelfStatus(name: string): DisplayStatus | null {
  return STATUSES_BY_KEYWORD.get(toKeyword(name)) ?? null;
}

export function parseShelf(text: string): Shelf {
  const name = cleanLine(text);
  const status = findShelfStatus(name);
  return { name, status, tags: status === null && name !== '' ? [name] : [] };
}

/** Reads a list of collections. `defaultCollection` says nothing about a book, so it is no tag. */
export function parseCollections(text: string, defaultCollection: string): Shelf {
  const names = splitList(text);
  const statuses = names.map(findShelfStatus);
  const tags = names.filter(
    (name, index) => statuses[index] === null && toKeyword(name) !== toKeyword(defaultCollection),
  );
  return {
    name: (tags.length > 0 ? tags : names).join(', '),
    status: SHELF_NAMES.find(([status]) => statuses.includes(status))?.[0] ?? null,
    tags,
  };
}
