import BlobUtil from 'react-native-blob-util';

import type { MediaDirectory } from '@/platform/capture';

import { convertPathToUri, convertUriToPath } from '../fileUris';

/** The longest pause in a transfer. A large file may take longer in total. */
const IDLE_TIMEOUT_MS = 30_000;
/** On Android the library sets no read timeout for downloads, so they get a total one. */
const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

const { fs } = BlobUtil;

async function removePath(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

export function openMediaDirectory(directoryName: string): MediaDirectory {
  const directoryPath = `${fs.dirs.DocumentDir}/${directoryName}`;
  const getFilePath = (fileName: string) => `${directoryPath}/${fileName}`;
  let creation: Promise<void> | null = null;

  /** `mkdir` rejects for an existing directory, so concurrent callers share one attempt. */
  function createDirectory(): Promise<void> {
    creation ??= fs
      .exists(directoryPath)
      .then((isPresent) => (isPresent ? undefined : fs.mkdir(directoryPath)))
      .finally(() => (creation = null));
    return creation;
  }

  return {
    removeFile: (fileName) => removePath(getFilePath(fileName)),
    removeAllFiles: () => removePath(directoryPath),
    async importFile(sourceUri, fileName) {
      await createDirectory();
      // On Android `mv` cannot cross volumes, and a captured view may be in the external cache.
      await fs.cp(convertUriToPath(sourceUri), getFilePath(fileName));
      await removePath(convertUriToPath(sourceUri));
    },
    async listFiles() {
      const files = (await fs.exists(directoryPath)) ? await fs.lstat(directoryPath) : [];
      return files.map((file) => ({
        fileName: file.filename,
        modifiedAt: Number(file.lastModified),
      }));
    },
    async findUri(fileName) {
      const path = getFilePath(fileName);
      return (await fs.exists(path)) ? convertPathToUri(path) : null;
    },
    async uploadFile(fileName, { url, headers }) {
      const response = await BlobUtil.config({ timeout: IDLE_TIMEOUT_MS }).fetch(
        'PUT',
        url,
        { ...headers, 'Content-Type': 'application/octet-stream' },
        BlobUtil.wrap(getFilePath(fileName)),
      );
      return response.info().status;
    },
    async downloadFile(fileName, { url, headers }) {
      // The library also writes error bodies and partial downloads, so it gets a temporary path.
      const path = `${fs.dirs.CacheDir}/download-${fileName}`;
      const task = BlobUtil.config({ path, timeout: IDLE_TIMEOUT_MS }).fetch('GET', url, headers);
      const timer = setTimeout(() => task.cancel(), DOWNLOAD_TIMEOUT_MS);
      try {
        const { status } = (await task).info();
        if (status === 200) {
          await createDirectory();
          await fs.mv(path, getFilePath(fileName));
        }
        return status;
      } finally {
        clearTimeout(timer);
        await removePath(path);
      }
    },
  };
}
