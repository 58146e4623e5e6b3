import type { QueryClient } from '@tanstack/react-query';

import type { ApiError } from '@/api/apiError';
import { type ApiClient, createApiClient } from '@/api/createApiClient';
import { createQueryClient } from '@/api/createQueryClient';
import type { KeyValueStorage } from '@/platform/core';
import type { Services } from '@/platform/services';
import { type Library, openLibrary } from '@/state/library/openLibrary';
import { createSyncEngine, type SyncEngine } from '@/sync/createSyncEngine';
import { createMediaStore, type MediaStore, openAccountMedia } from '@/sync/media/createMediaStore';

export interface Credentials {
  userId: string;
  email: string | null;
  token: string;
}

/** Everything that belongs to the signed-in user and ends with the session. */
export interface Account extends Credentials {
  api: ApiClient;
  queryClient: QueryClient;
  /** The account's database. Features keep device-only values, such as drafts, in it. */
  storage: KeyValueStorage;
  library: Library;
  sync: SyncEngine;
  media: MediaStore;
  close(): Promise<void>;
}

function openAccountStorage(userId: string, services: Services): KeyValueStorage {
  return services.openStorage(`account-${userId}`);
}

/** Deletes the database, then the files, so that no record outlives its photo or recording. */
export async function eraseAccount(userId: string, services: Services): Promise<void> {
  await openAccountStorage(userId, services).clear();
  await openAccountMedia(userId, services).removeAllFiles();
}

export async function openAccount(
  credentials: Credentials,
  services: Services,
  onUnauthorized: (error: ApiError) => void,
): Promise<Account> {
  const { userId, token } = credentials;
  const { configuration, httpAdapter } = services;
  const storage = openAccountStorage(userId, services);
  const library = await openLibrary(userId, storage, services);
  const api = createApiClient({ ...configuration, httpAdapter, token, onUnauthorized });
  const queryClient = createQueryClient();
  const sync = createSyncEngine({ library, api, services });
  const media = createMediaStore({ userId, token, library, storage, services });

  return {
    ...credentials,
    api,
    queryClient,
    storage,
    library,
    sync,
    media,
    async close() {
      sync.stop();
      media.close();
      queryClient.clear();
      await library.close();
    },
  };
}
