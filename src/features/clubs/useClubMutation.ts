import { type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { isOfflineError } from '@/api/apiError';
import { MAX_EVENT_COUNT, MAX_READ_COUNT } from '@/domain/clubs/limits';
import { type SuccessFeedback, useApiMutation } from '@/features/common/useApiMutation';

import { CLUBS_KEY, refreshClubs } from './clubQueries';

/** A write request that refetches the club and poll queries. */
export function useClubMutation<Result, Variables = void>(
  send: (variables: Variables) => Promise<Result>,
  feedback?: SuccessFeedback<Result>,
): UseMutationResult<Result, Error, Variables> {
  const { t } = useTranslation('clubs');
  const queryClient = useQueryClient();
  const limits = { readLimit: MAX_READ_COUNT, eventLimit: MAX_EVENT_COUNT };
  return useApiMutation(send, {
    ...feedback,
    invalidatedKey: [CLUBS_KEY],
    errorMessages: t('errors', { returnObjects: true, ...limits }),
    onError(error) {
      // A refusal can mean that the screen is out of date, such as a poll that has closed.
      if (!isOfflineError(error)) {
        void refreshClubs(queryClient);
      }
    },
  });
}
