import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/features/common/useApiMutation';
import { useAccount, useApi } from '@/runtime/hooks';

import { type ActiveLink, type LinkTarget, revokeLink } from './linkRequests';

const LINKS_KEY = ['links'];

type LinkMutation = UseMutationResult<unknown, Error, void>;

export function useActiveLinks(): UseQueryResult<ActiveLink[]> {
  const api = useApi();
  // Another device can revoke a link at any time.
  return useQuery({ queryKey: LINKS_KEY, queryFn: () => api.get('/api/v1/links'), staleTime: 0 });
}

/** A write request that refetches the active links. */
export function useLinkMutation(request: () => Promise<unknown>, message?: string): LinkMutation {
  const { t } = useTranslation('sharing');
  return useApiMutation(request, {
    message,
    invalidatedKey: LINKS_KEY,
    errorMessages: { not_found: t('notSynced') },
  });
}

export function useRevokeLink(target: LinkTarget): LinkMutation {
  const { t } = useTranslation('sharing');
  const account = useAccount();
  return useLinkMutation(() => revokeLink(account, target), t('revoked'));
}
