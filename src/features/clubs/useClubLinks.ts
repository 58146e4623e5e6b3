import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useLinkUrl } from '@/features/sharing/useLinkUrl';
import { useAccount } from '@/runtime/hooks';

import { CLUBS_KEY, refreshClubs } from './clubQueries';

interface ActiveClubLink {
  kind: 'invite' | 'poll';
  /** The id of the club or the poll. */
  id: string;
  title: string;
  url: string;
}

interface ClubLinks {
  query: UseQueryResult<ActiveClubLink[]>;
  /** Resolves once the server has confirmed. Rejects with an `ApiError`. */
  revoke(link: ActiveClubLink): Promise<void>;
}

/** The invite and poll links that the user can revoke. */
export function useClubLinks(): ClubLinks {
  const { api, queryClient } = useAccount();
  const getLinkUrl = useLinkUrl();

  async function fetchLinks(): Promise<ActiveClubLink[]> {
    const [invites, polls] = await Promise.all([
      api.get('/api/v1/club-invites'),
      api.get('/api/v1/poll-links'),
    ]);
    return [
      ...invites.map(({ token, ...link }): ActiveClubLink => {
        return { ...link, kind: 'invite', url: getLinkUrl('invite', token) };
      }),
      ...polls.map(({ token, ...link }): ActiveClubLink => {
        return { ...link, kind: 'poll', url: getLinkUrl('poll', token) };
      }),
    ];
  }

  async function revoke({ kind, id }: ActiveClubLink): Promise<void> {
    await (kind === 'invite'
      ? api.delete('/api/v1/clubs/{clubId}/invite', { path: { clubId: id } })
      : api.delete('/api/v1/polls/{pollId}/link', { path: { pollId: id } }));
    await refreshClubs(queryClient);
  }

  return { query: useQuery({ queryKey: [CLUBS_KEY, 'links'], queryFn: fetchLinks }), revoke };
}
