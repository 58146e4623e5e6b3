import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import { type PagedQuery, usePagedQuery } from '@/api/usePagedQuery';
import type { BookStatus } from '@/domain/records';
import { useApi } from '@/runtime/hooks';

/** The prefix of every query whose result a follow, a block or a review can change. */
export const SOCIAL_KEY = 'social';

export type Reader = Schemas['Reader'];
export type ListedReader = Schemas['ListedReader'];
export type ReaderProfile = Schemas['ReaderProfile'];
export type VisibleBook = Schemas['VisibleBook'];
/** Whose view of the caller's own profile to show. */
export type Audience = 'followers' | 'public';

export interface ProfileScope {
  userId: string;
  audience?: Audience;
}

const READER_LIST_PATHS = {
  followers: '/api/v1/followers',
  following: '/api/v1/following',
  requests: '/api/v1/follow-requests',
  blocks: '/api/v1/blocks',
} as const;

export function useFeed(): PagedQuery<Schemas['FeedEvent']> {
  const api = useApi();
  return usePagedQuery([SOCIAL_KEY, 'feed'], (cursor) =>
    api.get('/api/v1/feed', { query: { cursor } }),
  );
}

export function useReaderSearch(query: string): PagedQuery<ListedReader> {
  const api = useApi();
  return usePagedQuery([SOCIAL_KEY, 'search', query], (cursor) =>
    api.get('/api/v1/readers', { query: { query, cursor } }),
  );
}

export function useReaderList(list: keyof typeof READER_LIST_PATHS): PagedQuery<ListedReader> {
  const api = useApi();
  return usePagedQuery([SOCIAL_KEY, list], (cursor) =>
    api.get(READER_LIST_PATHS[list], { query: { cursor } }),
  );
}

export function useFollowSummary(): UseQueryResult<Schemas['FollowSummary']> {
  const api = useApi();
  return useQuery({
    queryKey: [SOCIAL_KEY, 'summary'],
    queryFn: () => api.get('/api/v1/follow-summary'),
  });
}

export function useReaderProfile({
  userId,
  audience,
}: ProfileScope): UseQueryResult<ReaderProfile> {
  const api = useApi();
  return useQuery({
    queryKey: [SOCIAL_KEY, 'reader', userId, audience],
    queryFn: () => api.get('/api/v1/readers/{userId}', { path: { userId }, query: { audience } }),
  });
}

export function useReaderBooks(scope: ProfileScope, status: BookStatus): PagedQuery<VisibleBook> {
  const { userId, audience } = scope;
  const api = useApi();
  return usePagedQuery([SOCIAL_KEY, 'reader', userId, audience, status], (cursor) =>
    api.get('/api/v1/readers/{userId}/books', {
      path: { userId },
      query: { status, audience, cursor },
    }),
  );
}

export function useReaderReviews(scope: ProfileScope): PagedQuery<Schemas['ReaderReview']> {
  const { userId, audience } = scope;
  const api = useApi();
  return usePagedQuery([SOCIAL_KEY, 'reader', userId, audience, 'reviews'], (cursor) =>
    api.get('/api/v1/readers/{userId}/reviews', { path: { userId }, query: { audience, cursor } }),
  );
}
