import { useEffect } from 'react';

import { useAccount, useServices } from '@/runtime/hooks';

function useSyncEngine(): void {
  const { pushGateway } = useServices();
  const { sync } = useAccount();
  useEffect(() => {
    sync.start();
    const unsubscribe = pushGateway.onMessage(({ type }) => type === 'sync' && void sync.syncNow());
    return () => {
      unsubscribe();
      sync.stop();
    };
  }, [pushGateway, sync]);
}

function useLiveConnection(): void {
  const { liveConnection, pushGateway } = useServices();
  const { library, token } = useAccount();
  useEffect(() => {
    liveConnection.connect(token);
    pushGateway.register(library.getMetadata().deviceId);
    return () => {
      pushGateway.unregister();
      liveConnection.disconnect();
    };
  }, [library, liveConnection, pushGateway, token]);
}

/** Keeps the library in sync while an account is signed in. */
export function useSyncEffects(): void {
  useSyncEngine();
  useLiveConnection();
}
