import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useConfirm } from '@/components';
import { useErrorToast } from '@/features/common/useErrorMessage';
import { useApi, useRuntime } from '@/runtime/hooks';

type Club = Schemas['ClubSummary'];

/** Refetches whenever the screen regains focus, since the reader may have promoted a member. */
export function useClubsAtRisk(): UseQueryResult<Club[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['account', 'clubsAtRisk'],
    queryFn: () => api.get('/api/v1/clubs/at-risk'),
    enabled: useIsFocused(),
    staleTime: 0,
  });
}

/** Asks for confirmation, naming the given clubs, then deletes the account. */
export function useDeleteAccount(): UseMutationResult<void, Error, Club[]> {
  const { t } = useTranslation('account');
  const { session } = useRuntime();
  const api = useApi();
  const confirm = useConfirm();
  const showError = useErrorToast();

  return useMutation({
    async mutationFn(clubs) {
      const names = clubs.map((club) => club.name).join(', ');
      const clubWarning = names && t('deletion.confirmClubs', { names });
      const isConfirmed = await confirm({
        title: t('deletion.confirmTitle'),
        message: `${t('deletion.confirmMessage')} ${clubWarning}`.trim(),
        confirmLabel: t('deletion.confirm'),
        cancelLabel: t('deletion.cancel'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await api.delete('/api/v1/account');
        await session.end('deleted');
      }
    },
    onError: (error) => showError(error),
  });
}
