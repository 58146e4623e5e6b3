import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { isOfflineError } from '@/api/apiError';
import { useToast } from '@/components';
import { MAX_EVENT_COUNT, MAX_READ_COUNT } from '@/domain/clubs/limits';
import { useErrorToast } from '@/features/common/useErrorMessage';

import { refreshClubs } from './clubQueries';

interface MutationFeedback<Result> {
  /** Shown in a toast on success. */
  message?: string;
  /** Runs on success, before the refresh, so that a screen can leave what it deleted. */
  onSuccess?(result: Result): unknown;
}

/** Sends a write, shows its outcome, and stays pending until the screens show the change. */
export function useClubMutation<Result, Variables = void>(
  send: (variables: Variables) => Promise<Result>,
  { message, onSuccess }: MutationFeedback<Result> = {},
): UseMutationResult<Result, Error, Variables> {
  const { t } = useTranslation('clubs');
  const queryClient = useQueryClient();
  const showToast = useToast();
  const showError = useErrorToast();

  return useMutation({
    mutationFn: send,
    onSuccess(result) {
      if (message) {
        showToast({ message });
      }
      onSuccess?.(result);
      return refreshClubs(queryClient);
    },
    onError(error) {
      const limits = { readLimit: MAX_READ_COUNT, eventLimit: MAX_EVENT_COUNT };
      showError(error, t('errors', { returnObjects: true, ...limits }));
      // A refusal can mean that the screen is out of date, such as a poll that has closed.
      if (!isOfflineError(error)) {
        void refreshClubs(queryClient);
      }
    },
  });
}
