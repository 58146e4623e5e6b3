import BlobUtil from 'react-native-blob-util';
import Share, { type ShareOptions } from 'react-native-share';

import type { ShareSheet } from '../core';
import { convertPathToUri, convertUriToPath } from './fileUris';

const { fs } = BlobUtil;

async function share(options: ShareOptions): Promise<void> {
  await Share.open({ ...options, failOnCancel: false });
}

/**
 * On Android the library can share a file only from the internal cache. The receiving app may read
 * the file after the sheet closes, so it stays there until the system evicts it.
 */
function getCachePath(fileName: string): string {
  return `${fs.dirs.CacheDir}/${fileName.replace(/[/\\]/g, '-')}`;
}

export const shareSheet: ShareSheet = {
  shareLink: ({ url, title }) => share({ url, title, subject: title }),
  async shareImage({ uri }) {
    const sourcePath = convertUriToPath(uri);
    const path = getCachePath(`Pacemark-${Date.now()}.png`);
    await fs.cp(sourcePath, path);
    await fs.unlink(sourcePath);
    await share({ url: convertPathToUri(path), type: 'image/png' });
  },
  async shareTextFile({ name, mimeType, text }) {
    const path = getCachePath(name);
    await fs.writeFile(path, text, 'utf8');
    await share({ url: convertPathToUri(path), type: mimeType });
  },
};
