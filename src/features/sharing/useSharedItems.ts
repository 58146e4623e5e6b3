/** What a link shows. It can be revoked at any time, so nothing is kept after its screen closes. */
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import { type ReaderProfile, SOCIAL_KEY, type VisibleBook } from '@/features/social/queries';
import { useApi } from '@/runtime/hooks';

export function useSharedBook(token: string): UseQueryResult<VisibleBook> {
  const api = useApi();
  return useQuery({
    queryKey: [SOCIAL_KEY, 'sharedBook', token],
    queryFn: () => api.get('/api/v1/shared/books/{token}', { path: { token } }),
    gcTime: 0,
  });
}

export function useSharedCard(token: string): UseQueryResult<Schemas['SharedCard']> {
  const api = useApi();
  return useQuery({
    queryKey: [SOCIAL_KEY, 'sharedCard', token],
    queryFn: () => api.get('/api/v1/shared/cards/{token}', { path: { token } }),
    gcTime: 0,
  });
}

export function useSharedProfile(token: string): UseQueryResult<ReaderProfile> {
  const api = useApi();
  return useQuery({
    queryKey: [SOCIAL_KEY, 'sharedProfile', token],
    queryFn: () => api.get('/api/v1/shared/readers/{token}', { path: { token } }),
    gcTime: 0,
  });
}
