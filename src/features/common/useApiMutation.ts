import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { useToast } from '@/components';

import { type MessagesByCode, useErrorToast } from './useErrorMessage';

export interface SuccessFeedback<Result> {
  /** Shown in a toast. */
  message?: string | ((result: Result) => string);
  /** Runs before the refetch, so that a screen can close before its deleted subject reloads. */
  onSuccess?(result: Result): unknown;
}

interface ApiMutationOptions<Result> extends SuccessFeedback<Result> {
  /** The prefix of the queries to refetch. The mutation stays pending until they have loaded. */
  invalidatedKey?: QueryKey;
  errorMessages?: MessagesByCode;
  onError?(error: Error): void;
}

/** Sends a write request, and shows its success or failure in a toast. */
export function useApiMutation<Result, Variables = void>(
  send: (variables: Variables) => Promise<Result>,
  { message, errorMessages, onSuccess, onError, invalidatedKey }: ApiMutationOptions<Result>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const showError = useErrorToast();
  return useMutation({
    mutationFn: send,
    async onSuccess(result) {
      onSuccess?.(result);
      if (message) {
        showToast({ message: typeof message === 'string' ? message : message(result) });
      }
      if (invalidatedKey) {
        await queryClient.invalidateQueries({ queryKey: invalidatedKey });
      }
    },
    onError(error) {
      showError(error, errorMessages);
      onError?.(error);
    },
  });
}
