import { createStore, type StoreApi } from 'zustand/vanilla';

import { isOfflineError } from '@/api/apiError';
import type { CoreServices, Unsubscribe } from '@/platform/core';
import type { StoredRecord } from '@/state/library/storedRecord';

import { createDeletionTimer } from './createDeletionTimer';
import { createPuller } from './createPuller';
import { markAllFieldsDirty } from './dirtyFields';
import { getRetryDelay } from './getRetryDelay';
import { getStoredKey, isRejected, listPendingRecords } from './pendingRecords';
import { pushChanges, type SyncDependencies } from './pushChanges';

/** Joins the edits of one interaction into one push. */
const EDIT_DEBOUNCE_MS = 500;

export interface SyncStatus {
  /** `offline` and `failed` last through retries, until one succeeds. */
  phase: 'idle' | 'syncing' | 'offline' | 'failed';
  /** The number of records with changes that the server has not acknowledged. */
  pendingCount: number;
  /** Those records, the rejected ones included. */
  pendingRecords: StoredRecord[];
  /** The copies of records that another device deleted while this one held unsynced work. */
  recoveredRecords: StoredRecord[];
  unreadableCount: number;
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
  /** Queues the rejected records again, then syncs. */
  retryRejected(): Promise<boolean>;
  /** Pulls the whole library, which replaces the unreadable records that the server holds. */
  downloadAgain(): Promise<boolean>;
  /** Records that the reader has been told about `recoveredRecords`. */
  dismissRecovered(): Promise<void>;
}

type EngineDependencies = SyncDependencies & {
  services: Pick<CoreServices, 'connectivity' | 'lifecycle'>;
};

/** Spreads the retries of all devices after an outage. */
function addJitter(delayMs: number): number {
  return delayMs * (1 - Math.random() / 4);
}

export function createSyncEngine(dependencies: EngineDependencies): SyncEngine {
  const { library, services } = dependencies;
  const puller = createPuller(dependencies);
  const getDeletionDelay = createDeletionTimer(services.clock);
  const status = createStore<SyncStatus>(() => ({
    phase: 'idle',
    lastSyncedAt: null,
    ...readQueue(),
  }));
  let subscriptions: Unsubscribe[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let latestRun: Promise<boolean> = Promise.resolve(true);
  let isRunQueued = false;

  function readQueue() {
    const pendingRecords = listPendingRecords(library.records);
    return {
      pendingRecords,
      pendingCount: pendingRecords.length,
      recoveredRecords: [...library.records.values()].filter(
        ({ isRecovered, deletedAt }) => isRecovered && deletedAt === undefined,
      ),
      unreadableCount: library.unreadableKeys.length,
    };
  }

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (subscriptions.length > 0 && delayMs !== Infinity) {
      timer = setTimeout(() => void syncNow(), delayMs);
    }
  }

  /** A pull can create changes, and a deletion waits for its undo timeout. */
  function getNextPushDelay(): number {
    return status.getState().pendingRecords.reduce((delayMs, { deletedAt, rejection }) => {
      const editDelayMs = rejection ? Infinity : EDIT_DEBOUNCE_MS;
      return Math.min(delayMs, deletedAt === undefined ? editDelayMs : getDeletionDelay(deletedAt));
    }, Infinity);
  }

  async function runSync(): Promise<boolean> {
    isRunQueued = false;
    clearTimeout(timer);
    if (failureCount === 0) {
      status.setState({ phase: 'syncing' });
    }
    try {
      await pushChanges(dependencies, (deletedAt) => getDeletionDelay(deletedAt) === 0);
      await puller.pullChanges();
    } catch (error) {
      failureCount += 1;
      status.setState({ phase: isOfflineError(error) ? 'offline' : 'failed', ...readQueue() });
      scheduleSync(addJitter(getRetryDelay(failureCount - 1)));
      return false;
    }
    failureCount = 0;
    const lastSyncedAt = services.clock.getNow().getTime();
    status.setState({ phase: 'idle', lastSyncedAt, ...readQueue() });
    scheduleSync(getNextPushDelay());
    return true;
  }

  /** Runs one sync at a time. Calls that arrive during a run share the next one. */
  function syncNow(): Promise<boolean> {
    if (!isRunQueued) {
      isRunQueued = true;
      latestRun = latestRun.then(runSync, runSync);
    }
    return latestRun;
  }

  async function updateRecords(
    select: (stored: StoredRecord) => unknown,
    update: (stored: StoredRecord, timestamp: number) => StoredRecord,
  ): Promise<void> {
    await library.transact((createTimestamp) => {
      const timestamp = createTimestamp();
      const selected = [...library.records.values()].filter(select);
      return {
        writes: new Map(
          selected.map((stored) => [getStoredKey(stored), update(stored, timestamp)]),
        ),
      };
    });
    status.setState(readQueue());
  }

  function stop(): void {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
    clearTimeout(timer);
  }

  library.onCommit(() => {
    status.setState(readQueue());
    scheduleSync(EDIT_DEBOUNCE_MS);
  });

  return {
    status,
    stop,
    syncNow,
    start() {
      stop();
      subscriptions = [
        // Timers do not run in the background, so leaving the app also syncs.
        services.lifecycle.subscribe(() => void syncNow()),
        services.connectivity.subscribe(() => void syncNow()),
      ];
      void syncNow();
    },
    async retryRejected() {
      await updateRecords(isRejected, (stored, timestamp) =>
        stored.rejection?.code === 'incomplete'
          ? markAllFieldsDirty(stored, timestamp)
          : { ...stored, rejection: undefined },
      );
      return syncNow();
    },
    downloadAgain() {
      puller.resetCursor();
      return syncNow();
    },
    dismissRecovered: () =>
      updateRecords(
        ({ isRecovered }) => isRecovered,
        (stored) => ({ ...stored, isRecovered: undefined }),
      ),
  };
}
