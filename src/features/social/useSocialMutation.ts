import type { UseMutationResult } from '@tanstack/react-query';

import { type SuccessFeedback, useApiMutation } from '@/features/common/useApiMutation';

import { SOCIAL_KEY } from './queries';

/** A write request that refetches the social queries. */
export function useSocialMutation<Result, Variables = void>(
  send: (variables: Variables) => Promise<Result>,
  feedback?: SuccessFeedback<Result>,
): UseMutationResult<Result, Error, Variables> {
  return useApiMutation(send, { ...feedback, invalidatedKey: [SOCIAL_KEY] });
}
