import type { Book, Profile } from './records';

export type NewBook = Pick<Book, 'id' | 'title' | 'origin' | 'createdAt'> & Partial<Book>;

/** Completes a book. Progress counts chapters only when they are the sole known length. */
export function createBook(fields: NewBook): Book {
  const { pageCount = null, chapterCount = null } = fields;
  return {
    catalogBookId: null,
    catalogSubmission: null,
    series: null,
    authors: [],
    isbn: null,
    pageCount,
    chapterCount,
    genre: null,
    coverMediaId: null,
    tags: [],
    status: 'want',
    isPaused: false,
    isAbandoned: false,
    progress:
      pageCount === null && chapterCount !== null
        ? { unit: 'chapters', total: chapterCount, current: 0 }
        : { unit: 'pages', total: pageCount, current: 0 },
    readIndex: 0,
    startedAt: null,
    finishedAt: null,
    pastReads: [],
    rating: null,
    review: '',
    notes: '',
    customFields: {},
    visibility: 'private',
    shareToken: null,
    ...fields,
  };
}

export function createProfile(userId: string): Profile {
  return {
    id: userId,
    displayName: '',
    avatarMediaId: null,
    isPublic: false,
    defaultVisibility: 'private',
    theme: 'system',
    quoteTime: null,
    reminderTime: null,
    widgetQuoteSource: null,
    widgetRotationMinutes: 60,
    yearlyGoal: null,
  };
}
