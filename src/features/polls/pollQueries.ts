import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Schemas } from '@/api/types';
import { type PagedQuery, usePagedQuery } from '@/api/usePagedQuery';
import { CLUBS_KEY } from '@/features/clubs/clubQueries';
import { useLiveQueries } from '@/features/clubs/useLiveQueries';
import { useApi, useServices } from '@/runtime/hooks';

export type Poll = Schemas['Poll'];
export type PollOption = Schemas['PollOption'];

const POLLS_KEY = [CLUBS_KEY, 'polls'];
const MAX_TIMER_MS = 24 * 60 * 60 * 1000;
/** Allows for a device clock that is slightly ahead of the server's, which decides. */
const CLOSE_MARGIN_MS = 2_000;

/** The polls of one club, or all that the user can see. */
export function usePolls(clubId?: string): PagedQuery<Poll> {
  const api = useApi();
  return usePagedQuery([...POLLS_KEY, 'list', clubId], (cursor) =>
    clubId
      ? api.get('/api/v1/clubs/{clubId}/polls', { path: { clubId }, query: { cursor } })
      : api.get('/api/v1/polls', { query: { cursor } }),
  );
}

export function usePoll(pollId: string): UseQueryResult<Poll> {
  const api = useApi();
  return useQuery({
    queryKey: [...POLLS_KEY, pollId],
    queryFn: () => api.get('/api/v1/polls/{pollId}', { path: { pollId } }),
  });
}

/** Fetches the polls on screen again when this one gets a vote or reaches its closing time. */
export function usePollUpdates({ id, club, closesAt, isClosed }: Poll): void {
  const queryClient = useQueryClient();
  const { clock } = useServices();
  const room = club ? `club:${club.id}` : `poll:${id}`;
  useLiveQueries(
    room,
    POLLS_KEY,
    ({ name, payload }) => name !== 'pollChanged' || payload.pollId === id,
  );

  useEffect(() => {
    const delay = Date.parse(closesAt) - clock.getNow().getTime();
    if (isClosed || delay > MAX_TIMER_MS) {
      return undefined;
    }
    const refresh = () => queryClient.invalidateQueries({ queryKey: POLLS_KEY });
    const timer = setTimeout(refresh, Math.max(0, delay) + CLOSE_MARGIN_MS);
    return () => clearTimeout(timer);
  }, [clock, closesAt, isClosed, queryClient]);
}
