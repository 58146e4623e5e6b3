import BlobUtil from 'react-native-blob-util';
import Share, { type ShareOptions } from 'react-native-share';

import type { ShareSheet } from '../core';

async function share(options: ShareOptions): Promise<void> {
  await Share.open({ ...options, failOnCancel: false });
}

export const shareSheet: ShareSheet = {
  shareLink: ({ url, title }) => share({ url, title, subject: title }),
  shareImage: ({ uri }) => share({ url: uri, type: 'image/png' }),
  async shareTextFile({ name, mimeType, text }) {
    // The receiving app may read the file after the sheet closes. The system evicts it later.
    const directory = BlobUtil.fs.dirs.CacheDir;
    const fileName = name.replace(/[/\\]/g, '-');
    await BlobUtil.fs.writeFile(`${directory}/${fileName}`, text, 'utf8');
    await share({ url: `file://${directory}/${encodeURIComponent(fileName)}`, type: mimeType });
  },
};
