import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ApiError } from '@/api/apiError';
import type { Book } from '@/domain/records';
import { SOCIAL_KEY } from '@/features/social/queries';
import { useAccount } from '@/runtime/hooks';

import type { BookRatings } from './queries';

export type EntryRatings = BookRatings & { catalogBookId: string };

/** The ratings of a library book. A book that the server has not linked yet is synced first. */
export function useEntryRatings(book: Book): UseQueryResult<EntryRatings> {
  const { api, library, sync } = useAccount();

  async function findCatalogBookId(): Promise<string> {
    const isSynced = await sync.syncNow();
    const catalogBookId = library.store.getState().books.get(book.id)?.catalogBookId;
    if (!catalogBookId) {
      const message = `Book ${book.id} has no catalogBookId.`;
      throw isSynced ? new Error(message) : new ApiError('offline', message);
    }
    return catalogBookId;
  }

  return useQuery({
    queryKey: [SOCIAL_KEY, 'bookRatings', book.id],
    async queryFn() {
      const path = { catalogBookId: book.catalogBookId ?? (await findCatalogBookId()) };
      return { ...path, ...(await api.get('/api/v1/catalog/{catalogBookId}/ratings', { path })) };
    },
  });
}
