import type { Book } from '@/domain/records';

import type { RouteRequest } from '../fakes/router';
import { createShareToken, requireFound, type ServerContext } from './context';

/** Serves a substring search of the books entered by hand, and share links. */
export function serveBooks({ router, stores, requireUser, requireStore }: ServerContext): void {
  const listBooks = () => [...stores.values()].flatMap((store) => store.listRecords('book'));

  function setShareToken<Token extends string | null>(
    request: RouteRequest,
    getToken: (book: Book) => Token,
  ): Token {
    const store = requireStore(request);
    const row = requireFound(store.findRow('book', request.path.bookId!));
    const shareToken = getToken(row.record);
    store.saveRow({ ...row, record: { ...row.record, shareToken } });
    return shareToken;
  }

  router.on('get', '/api/v1/catalog', (request) => {
    requireUser(request);
    const query = String(request.query.query).toLowerCase();
    return listBooks()
      .flatMap(({ id, catalogSubmission }) =>
        catalogSubmission
          ? [{ id, ...catalogSubmission, averageRating: null, reviewCount: 0 }]
          : [],
      )
      .filter(({ title, authors, isbn }) =>
        [title, ...authors, isbn].some((text) => text?.toLowerCase().includes(query)),
      );
  });

  router.on('put', '/api/v1/links/books/{bookId}', (request) => ({
    token: setShareToken(request, (book) => book.shareToken ?? createShareToken()),
  }));

  router.on('delete', '/api/v1/links/books/{bookId}', (request) => {
    setShareToken(request, () => null);
    return undefined;
  });

  router.on('get', '/api/v1/shared/books/{token}', (request) => {
    requireUser(request);
    const book = requireFound(
      listBooks().find(({ shareToken }) => shareToken === request.path.token),
    );
    const { title, authors, coverMediaId, status, isPaused, isAbandoned, progress } = book;
    return {
      title,
      authors,
      catalogBook: null,
      coverMediaId,
      status,
      isPaused,
      isAbandoned,
      progress,
    };
  });
}
