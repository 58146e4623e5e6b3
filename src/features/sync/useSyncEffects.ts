import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useToast } from '@/components';
import { useAccount, useServices } from '@/runtime/hooks';

import { groupByBook } from './groupByBook';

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

function useRecoveryToast(): void {
  const { t } = useTranslation('sync');
  const showToast = useToast();
  const { library, sync } = useAccount();
  const title = useStore(
    sync.status,
    ({ recoveredRecords }) => groupByBook(recoveredRecords, library.records).at(-1)?.book?.title,
  );
  useEffect(() => {
    if (title !== undefined) {
      showToast({ message: t('recovered.toast', { title }) });
    }
  }, [showToast, t, title]);
}

/** Keeps the library in sync while an account is signed in. */
export function useSyncEffects(): void {
  useSyncEngine();
  useLiveConnection();
  useRecoveryToast();
}
