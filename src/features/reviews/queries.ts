import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import { type PagedQuery, usePagedQuery } from '@/api/usePagedQuery';
import { SOCIAL_KEY } from '@/features/social/queries';
import { useApi } from '@/runtime/hooks';

export type BookRatings = Schemas['BookRatings'];

export function useBookRatings(catalogBookId: string | null): UseQueryResult<BookRatings> {
  const api = useApi();
  return useQuery({
    queryKey: [SOCIAL_KEY, 'ratings', catalogBookId],
    queryFn: catalogBookId
      ? () => api.get('/api/v1/catalog/{catalogBookId}/ratings', { path: { catalogBookId } })
      : skipToken,
  });
}

export function useBookReviews(catalogBookId: string): PagedQuery<Schemas['BookReview']> {
  const api = useApi();
  return usePagedQuery([SOCIAL_KEY, 'reviews', catalogBookId], (cursor) =>
    api.get('/api/v1/catalog/{catalogBookId}/reviews', {
      path: { catalogBookId },
      query: { cursor },
    }),
  );
}
