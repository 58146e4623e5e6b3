import type { StoreApi } from 'zustand/vanilla';

import { ApiError } from '@/api/apiError';
import type { MediaDirectory, TransferRequest } from '@/platform/capture';
import type { KeyValueStorage } from '@/platform/core';
import type { Services } from '@/platform/services';
import { createDraftStore } from '@/state/createDraftStore';
import type { Library } from '@/state/library/openLibrary';

import { createUploadQueue } from './createUploadQueue';
import {
  collectRecordMediaIds,
  getFileName,
  getMediaId,
  getMediaKind,
  listDraftMediaIds,
  type MediaKind,
  type MediaPurpose,
} from './mediaFiles';

/** How long the device keeps a file that no record or draft refers to. */
const UNREFERENCED_FILE_TTL_MS = 7 * 24 * 60 * 60 * 1000;

const ERROR_CODES: Record<number, string> = {
  400: 'invalid_file',
  404: 'not_found',
  413: 'too_large',
};

export interface MediaStore {
  /** Moves a temporary file into the store and queues it. Resolves to its new media id. */
  saveFile(uri: string, purpose: MediaPurpose): Promise<string>;
  /** Sends the file now unless the server has it already. Rejects with an `ApiError`. */
  waitUntilUploaded(mediaId: string): Promise<void>;
  /** Resolves to a local URI, after downloading the file if necessary. */
  loadFile(mediaId: string, kind: MediaKind): Promise<string>;
  /** The files that the server refused. They stay on the device. */
  rejectedIds: StoreApi<readonly string[]>;
  /** Starts the upload queue and deletes expired files. */
  start(): void;
  stop(): void;
  /** The number of files that records refer to and that have not been uploaded. */
  countPending(): number;
  /** Stops the queue for good, and discards the result of every running transfer. */
  close(): void;
}

interface MediaStoreDependencies {
  userId: string;
  token: string;
  library: Library;
  storage: KeyValueStorage;
  services: Services;
}

export function openAccountMedia(userId: string, services: Services): MediaDirectory {
  return services.openMediaDirectory(`media-${userId}`);
}

export function createMediaStore(dependencies: MediaStoreDependencies): MediaStore {
  const { userId, token, library, storage, services } = dependencies;
  const directory = openAccountMedia(userId, services);
  const queue = createUploadQueue({ library, storage, services, sendFile });
  let isClosed = false;

  async function transferFile(
    path: string,
    transfer: (request: TransferRequest) => Promise<number>,
  ): Promise<void> {
    const url = `${services.configuration.serverUrl}/api/v1/uploads/${path}`;
    const status = await transfer({ url, headers: { Authorization: `Bearer ${token}` } }).catch(
      (error: unknown) => Promise.reject(new ApiError('offline', String(error))),
    );
    if (isClosed) {
      // A transfer can outlast the session. It must not write to an erased account.
      throw new Error(`The media store of user ${userId} is closed.`);
    }
    if (status >= 300) {
      const message = `The transfer of ${path} ended with status ${status}.`;
      throw new ApiError(ERROR_CODES[status] ?? 'server_error', message, status);
    }
  }

  async function sendFile(mediaId: string, purpose: MediaPurpose): Promise<void> {
    const fileName = getFileName(mediaId, getMediaKind(purpose));
    await transferFile(`${mediaId}?purpose=${purpose}`, (request) =>
      directory.uploadFile(fileName, request),
    );
  }

  async function removeExpiredFiles(): Promise<void> {
    const cutoff = services.clock.getNow().getTime() - UNREFERENCED_FILE_TTL_MS;
    const oldFiles = (await directory.listFiles()).filter((file) => file.modifiedAt < cutoff);
    // An unreadable record may refer to any file.
    if (oldFiles.length === 0 || library.unreadableKeys.length > 0) {
      return;
    }
    const draftIds = listDraftMediaIds(await createDraftStore(storage).load());
    const referencedIds = collectRecordMediaIds(library.records.values());
    for (const { fileName } of oldFiles) {
      const mediaId = getMediaId(fileName);
      if (!referencedIds.has(mediaId) && !draftIds.includes(mediaId)) {
        await queue.remove(mediaId);
        await directory.removeFile(fileName);
      }
    }
  }

  return {
    rejectedIds: queue.rejectedIds,
    waitUntilUploaded: queue.upload,
    stop: queue.stop,
    countPending: () => queue.listPendingIds().length,
    async saveFile(uri, purpose) {
      const mediaId = services.createId();
      await directory.importFile(uri, getFileName(mediaId, getMediaKind(purpose)));
      await queue.add(mediaId, purpose);
      return mediaId;
    },
    async loadFile(mediaId, kind) {
      const fileName = getFileName(mediaId, kind);
      const localUri = await directory.findUri(fileName);
      if (localUri !== null) {
        return localUri;
      }
      await transferFile(mediaId, async (request) => {
        const status = await directory.downloadFile(fileName, request);
        if (isClosed && status < 300) {
          await directory.removeFile(fileName);
        }
        return status;
      });
      const downloadedUri = await directory.findUri(fileName);
      if (downloadedUri === null) {
        throw new Error(`The download of ${fileName} stored no file.`);
      }
      return downloadedUri;
    },
    start() {
      queue.start();
      // A failed clean-up only costs space, and runs again at the next launch.
      removeExpiredFiles().catch(() => undefined);
    },
    close() {
      isClosed = true;
      queue.stop();
    },
  };
}
