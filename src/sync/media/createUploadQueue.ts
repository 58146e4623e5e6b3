import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '@/api/apiError';
import type { CoreServices, KeyValueStorage, Unsubscribe } from '@/platform/core';
import { createStoredValue } from '@/state/createStoredValue';
import type { Library } from '@/state/library/openLibrary';

import { getRetryDelay } from '../getRetryDelay';
import { collectRecordMediaIds, type MediaPurpose } from './mediaFiles';

/** The answers that sending the same file again cannot change. */
const REJECTION_STATUSES = [400, 404, 413];

export interface UploadQueue {
  /** The files that the server refused. They stay queued and are sent again at the next launch. */
  rejectedIds: StoreApi<readonly string[]>;
  add(mediaId: string, purpose: MediaPurpose): Promise<void>;
  remove(mediaId: string): Promise<void>;
  /** Sends a queued file now. Resolves at once for a file that is not queued. */
  upload(mediaId: string): Promise<void>;
  /** The queued files that a record refers to. */
  listPendingIds(): string[];
  start(): void;
  stop(): void;
}

interface UploadQueueDependencies {
  library: Library;
  storage: KeyValueStorage;
  services: Pick<CoreServices, 'connectivity' | 'lifecycle'>;
  /** Rejects with an `ApiError`. */
  sendFile(mediaId: string, purpose: MediaPurpose): Promise<void>;
}

/**
 * The background run sends a file only once a record refers to it, so a discarded photo never
 * leaves the device.
 */
export function createUploadQueue(dependencies: UploadQueueDependencies): UploadQueue {
  const { library, storage, services, sendFile } = dependencies;
  const entries = createStoredValue<Record<string, MediaPurpose>>(storage, 'pendingUploads', {});
  const rejectedIds = createStore<readonly string[]>(() => []);
  const activeUploads = new Map<string, Promise<void>>();
  let subscriptions: Unsubscribe[] | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRunning = false;

  function remove(mediaId: string): Promise<void> {
    return entries.update((purposes) =>
      Object.fromEntries(Object.entries(purposes).filter(([id]) => id !== mediaId)),
    );
  }

  function listPendingIds(): string[] {
    const queuedIds = Object.keys(entries.store.getState() ?? {});
    if (queuedIds.length === 0) {
      return [];
    }
    const referencedIds = collectRecordMediaIds(library.records.values());
    return queuedIds.filter((id) => referencedIds.has(id));
  }

  async function sendEntry(mediaId: string): Promise<void> {
    const purpose = (await entries.load())[mediaId];
    if (purpose === undefined) {
      return;
    }
    try {
      await sendFile(mediaId, purpose);
    } catch (error) {
      if (error instanceof ApiError && REJECTION_STATUSES.includes(error.status ?? 0)) {
        rejectedIds.setState((ids) => [...ids, mediaId], true);
      }
      throw error;
    }
    await remove(mediaId);
  }

  function upload(mediaId: string): Promise<void> {
    const result =
      activeUploads.get(mediaId) ?? sendEntry(mediaId).finally(() => activeUploads.delete(mediaId));
    activeUploads.set(mediaId, result);
    return result;
  }

  function listSendableIds(): string[] {
    return listPendingIds().filter((id) => !rejectedIds.getState().includes(id));
  }

  /** Tries each file once, so one that keeps failing does not block the others. */
  async function uploadPendingFiles(): Promise<void> {
    await entries.load();
    const attemptedIds = new Set<string>();
    const findNextId = () => listSendableIds().find((id) => !attemptedIds.has(id));
    for (let id = findNextId(); id && subscriptions; id = findNextId()) {
      attemptedIds.add(id);
      await upload(id).catch(() => undefined);
    }
  }

  async function runQueue(): Promise<void> {
    if (isRunning) {
      return;
    }
    clearTimeout(retryTimer);
    isRunning = true;
    const isComplete = await uploadPendingFiles().then(
      () => listSendableIds().length === 0,
      () => false,
    );
    isRunning = false;
    if (isComplete) {
      failureCount = 0;
    } else if (subscriptions) {
      retryTimer = setTimeout(runQueue, getRetryDelay(failureCount++));
    }
  }

  return {
    rejectedIds,
    add: (mediaId, purpose) => entries.update((purposes) => ({ ...purposes, [mediaId]: purpose })),
    remove,
    upload,
    listPendingIds,
    start() {
      subscriptions ??= [
        library.onCommit(runQueue),
        services.connectivity.subscribe((isOnline) => isOnline && runQueue()),
        services.lifecycle.subscribe((isForeground) => isForeground && runQueue()),
      ];
      void runQueue();
    },
    stop() {
      subscriptions?.forEach((unsubscribe) => unsubscribe());
      subscriptions = null;
      clearTimeout(retryTimer);
    },
  };
}
