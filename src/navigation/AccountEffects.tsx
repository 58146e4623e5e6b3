import { useEffect } from 'react';

import { useSignInLinkEffects } from '@/features/account/useSignInLinkEffects';
import { useAlertEffects } from '@/features/alerts/useAlertEffects';
import { useIncomingShareEffects } from '@/features/annotations/useIncomingShareEffects';
import { useClubEffects } from '@/features/clubs/useClubEffects';
import { useSyncEffects } from '@/features/sync/useSyncEffects';
import { useAccount, useServices } from '@/runtime/hooks';

function useUploadQueue(): void {
  const { media } = useAccount();
  useEffect(() => {
    media.start();
    return () => media.stop();
  }, [media]);
}

/** Refreshes the online screens on reconnect, and their stale data on foreground. */
function useQueryRefresh(): void {
  const { connectivity, lifecycle } = useServices();
  const { queryClient } = useAccount();
  useEffect(
    () => connectivity.subscribe((isOnline) => isOnline && void queryClient.invalidateQueries()),
    [connectivity, queryClient],
  );
  useEffect(
    () =>
      lifecycle.subscribe(
        (isForeground) =>
          isForeground && void queryClient.refetchQueries({ type: 'active', stale: true }),
      ),
    [lifecycle, queryClient],
  );
}

/** The background work that runs while an account is signed in. */
export function AccountEffects(): null {
  useSyncEffects();
  useUploadQueue();
  useQueryRefresh();
  useAlertEffects();
  useClubEffects();
  useIncomingShareEffects();
  useSignInLinkEffects();
  return null;
}
