import { ApiError } from '@/api/apiError';
import type { Schemas } from '@/api/types';

import { createRouter } from '../../../dev/fakes/router';

export const TOKEN = 'AbCdEfGhIjKlMnOpQrStUv';
export const OFFLINE = 'Offline — try again when connected';

export const PRIYA = { id: 'priya', displayName: 'Priya Raman', avatarMediaId: null };

export const ENTRY = {
  id: 'entry',
  title: 'Middlemarch',
  authors: ['George Eliot'],
  isbn: null,
  pageCount: 880,
  chapterCount: null,
  genre: null,
  coverMediaId: null,
};

export const VISIBLE_BOOK: Schemas['VisibleBook'] = {
  title: ENTRY.title,
  authors: ENTRY.authors,
  catalogBook: ENTRY,
  coverMediaId: null,
  status: 'reading',
  isPaused: false,
  isAbandoned: false,
  progress: { unit: 'pages', total: 880, current: 440 },
};

export function buildPage<Item>(results: Item[], nextCursor: string | null = null) {
  return { results, nextCursor };
}

export function refuseAsNotFound(): never {
  throw new ApiError('not_found', 'Not found.', 404);
}

/** A router that accepts every push, and lists the pushed values in `pushedValues`. */
export function createSyncingRouter() {
  const router = createRouter();
  const pushedValues: Record<string, unknown>[] = [];
  router.on('post', '/api/v1/sync/push', ({ body }) => {
    pushedValues.push(...body.changes.flatMap(({ edits }) => edits.map(({ values }) => values)));
    return { rejections: [] };
  });
  router.on('get', '/api/v1/sync/pull', () => ({
    profile: null,
    books: [],
    plans: [],
    logs: [],
    annotations: [],
    alertOverrides: [],
    deletions: [],
    cursor: 0,
    hasMore: false,
  }));
  return { router, pushedValues };
}
