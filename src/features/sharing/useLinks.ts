import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';
import { useErrorToast } from '@/features/common/useErrorMessage';
import { useAccount, useApi } from '@/runtime/hooks';

import { type ActiveLink, type LinkTarget, revokeLink } from './linkRequests';

const LINKS_KEY = ['links'];

type LinkMutation = UseMutationResult<unknown, Error, void>;

export function useActiveLinks(): UseQueryResult<ActiveLink[]> {
  const api = useApi();
  // Another device can revoke a link at any time.
  return useQuery({ queryKey: LINKS_KEY, queryFn: () => api.get('/api/v1/links'), staleTime: 0 });
}

/** Runs `request`, and stays pending until the list of links shows its outcome. */
export function useLinkMutation(request: () => Promise<unknown>, message?: string): LinkMutation {
  const { t } = useTranslation('sharing');
  const queryClient = useQueryClient();
  const showToast = useToast();
  const showError = useErrorToast();
  return useMutation({
    mutationFn: request,
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: LINKS_KEY });
      if (message) {
        showToast({ message });
      }
    },
    onError: (error) => showError(error, { not_found: t('notSynced') }),
  });
}

export function useRevokeLink(target: LinkTarget): LinkMutation {
  const { t } = useTranslation('sharing');
  const account = useAccount();
  return useLinkMutation(() => revokeLink(account, target), t('revoked'));
}
