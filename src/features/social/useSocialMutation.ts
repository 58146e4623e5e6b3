import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useToast } from '@/components';
import { useErrorToast } from '@/features/common/useErrorMessage';

import { SOCIAL_KEY } from './queries';

/** Runs `request`, refreshes the social screens, and toasts the message that it resolves to. */
export function useSocialMutation<Input = void>(
  request: (input: Input) => Promise<string | undefined>,
): UseMutationResult<string | undefined, Error, Input> {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const showError = useErrorToast();
  return useMutation({
    mutationFn: request,
    async onSuccess(message) {
      if (message) {
        showToast({ message });
      }
      await queryClient.invalidateQueries({ queryKey: [SOCIAL_KEY] });
    },
    onError: (error) => showError(error),
  });
}
