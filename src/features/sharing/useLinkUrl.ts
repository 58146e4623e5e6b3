import type { Schemas } from '@/api/types';
import { useServices } from '@/runtime/hooks';

export type LinkKind = Schemas['ActiveLink']['kind'];

const PATH_PREFIXES: Record<LinkKind, string> = { book: 'b', card: 'c', profile: 'r' };

export function useLinkUrl(): (kind: LinkKind, token: string) => string {
  const { serverUrl } = useServices().configuration;
  return (kind, token) => `${serverUrl}/${PATH_PREFIXES[kind]}/${token}`;
}
