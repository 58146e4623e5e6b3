import { type QueryClient, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import { type PagedQuery, usePagedQuery } from '@/api/usePagedQuery';
import { useApi } from '@/runtime/hooks';

import { useLiveQueries } from './useLiveQueries';

export type Club = Schemas['Club'];
export type ClubSummary = Schemas['ClubSummary'];
export type ClubRead = Schemas['ClubRead'];
export type ClubEvent = Schemas['ClubEvent'];
export type ClubMember = Schemas['ClubMember'];

/** Every query of clubs and polls starts with this key. */
export const CLUBS_KEY = 'clubs';
const ALL_CLUB_QUERIES = [CLUBS_KEY];

/** Resolves once the queries on screen have been fetched again. */
export function refreshClubs(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ALL_CLUB_QUERIES });
}

/** Keeps a club current while it is on screen. A vote is left to the card of its poll. */
export function useClubUpdates(clubId: string): void {
  useLiveQueries(`club:${clubId}`, ALL_CLUB_QUERIES, ({ name }) => name !== 'pollChanged');
}

export function useClubs(): PagedQuery<Club> {
  const api = useApi();
  return usePagedQuery([CLUBS_KEY, 'list'], (cursor) =>
    api.get('/api/v1/clubs', { query: { cursor } }),
  );
}

export function useClub(clubId: string | undefined): UseQueryResult<Club> {
  const api = useApi();
  return useQuery({
    queryKey: [CLUBS_KEY, clubId],
    queryFn: clubId ? () => api.get('/api/v1/clubs/{clubId}', { path: { clubId } }) : skipToken,
  });
}

export function useClubReads(clubId: string): UseQueryResult<ClubRead[]> {
  const api = useApi();
  return useQuery({
    queryKey: [CLUBS_KEY, clubId, 'reads'],
    queryFn: () => api.get('/api/v1/clubs/{clubId}/reads', { path: { clubId } }),
  });
}

export function useClubEvents(clubId: string): UseQueryResult<ClubEvent[]> {
  const api = useApi();
  return useQuery({
    queryKey: [CLUBS_KEY, clubId, 'events'],
    queryFn: () => api.get('/api/v1/clubs/{clubId}/events', { path: { clubId } }),
  });
}
