import { useServices } from '@/runtime/hooks';

const PATH_PREFIXES = {
  book: 'b',
  card: 'c',
  profile: 'r',
  poll: 'p',
  invite: 'invite',
  club: 'club',
};

export type LinkKind = keyof typeof PATH_PREFIXES;

/** Builds a public URL. For a public club, `token` is its slug. */
export function useLinkUrl(): (kind: LinkKind, token: string) => string {
  const { serverUrl } = useServices().configuration;
  return (kind, token) => `${serverUrl}/${PATH_PREFIXES[kind]}/${token}`;
}
