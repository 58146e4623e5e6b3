import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';

/** Runs a sync that the reader asked for, and reports its result in a toast. */
export function useSyncAction(runSync: () => Promise<boolean>): {
  isPending: boolean;
  onPress(): void;
} {
  const { t } = useTranslation('sync');
  const showToast = useToast();
  const { isPending, mutate } = useMutation({
    mutationFn: runSync,
    onSettled: (hasSucceeded) =>
      showToast({ message: t(hasSucceeded ? 'results.succeeded' : 'results.failed') }),
  });
  return { isPending, onPress: () => mutate() };
}
