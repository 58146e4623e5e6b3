import type { UseQueryResult } from '@tanstack/react-query';

import { useClubLinks } from '@/features/clubs/useClubLinks';
import { useAccount } from '@/runtime/hooks';

import { revokeLink } from './linkRequests';
import { useActiveLinks } from './useLinks';
import { type LinkKind, useLinkUrl } from './useLinkUrl';

export interface ListedLink {
  kind: Exclude<LinkKind, 'club'>;
  title: string;
  url: string;
  /** Resolves once the server has confirmed. */
  revoke(): Promise<void>;
}

/** Every link that the reader can revoke, and the queries that they come from. */
export function useListedLinks(): { links: ListedLink[]; queries: UseQueryResult[] } {
  const account = useAccount();
  const getLinkUrl = useLinkUrl();
  const ownLinks = useActiveLinks();
  const clubLinks = useClubLinks();
  return {
    queries: [ownLinks, clubLinks.query],
    links: [
      ...(ownLinks.data ?? []).map((link) => ({
        ...link,
        url: getLinkUrl(link.kind, link.token),
        revoke: () => revokeLink(account, link),
      })),
      ...(clubLinks.query.data ?? []).map((link) => ({
        ...link,
        revoke: () => clubLinks.revoke(link),
      })),
    ],
  };
}
