import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/api/createApiClient';
import type { Services } from '@/platform/services';
import type { Library } from '@/state/library/openLibrary';

export interface SyncStatus {
  phase: 'idle' | 'syncing' | 'offline' | 'failed';
  /** The number of records with changes that the server has not acknowledged. */
  pendingCount: number;
  /** The end of the last complete push and pull, in milliseconds. */
  lastSyncedAt: number | null;
}

export interface SyncEngine {
  status: StoreApi<SyncStatus>;
  /** Syncs now, and from then on after each edit, on foreground and on reconnect. */
  start(): void;
  stop(): void;
  /** Pushes and pulls once. Resolves to whether both succeeded. */
  syncNow(): Promise<boolean>;
}

export const createSyncEngine: (dependencies: {
  library: Library;
  api: ApiClient;
  services: Services;
}) => SyncEngine = () => ({
  status: createStore<SyncStatus>(() => ({
    phase: 'offline',
    pendingCount: 0,
    lastSyncedAt: null,
  })),
  start() {},
  stop() {},
  syncNow: () => Promise.resolve(false),
});
