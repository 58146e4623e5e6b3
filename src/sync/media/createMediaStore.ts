import type { ApiClient } from '@/api/createApiClient';
import type { KeyValueStorage } from '@/platform/core';
import type { Services } from '@/platform/services';
import type { Library } from '@/state/library/openLibrary';

export interface MediaStore {
  /** Starts the upload queue. */
  start(): void;
  stop(): void;
  /** The number of files that have not been uploaded. */
  countPending(): number;
  /** Deletes the account's files from the device. */
  erase(): Promise<void>;
}

export const createMediaStore: (dependencies: {
  userId: string;
  token: string;
  library: Library;
  storage: KeyValueStorage;
  api: ApiClient;
  services: Services;
}) => MediaStore = () => ({ start() {}, stop() {}, countPending: () => 0, erase: async () => {} });
