import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';

import type { FilePicker, PickedFile } from '../core';
import { convertUriToPath } from './fileUris';

/** A picked file can be a `content://` address or live in a cloud drive, so it has no path. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked-file' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying ${uri} failed: ${copy.copyError}`);
  }
  return convertUriToPath(copy.localUri);
}

async function readAndDelete(path: string): Promise<Uint8Array> {
  try {
    return fromBase64(await BlobUtil.fs.readFile(path, 'base64'));
  } finally {
    await BlobUtil.fs.unlink(path);
  }
}

async function pickFile(): Promise<PickedFile> {
  // Providers report CSV and TSV files under many media types, so a filter would hide real exports.
  const [{ uri, name, size }] = await pick({ type: types.allFiles });
  let path: Promise<string> | undefined;
  let bytes: Promise<Uint8Array> | undefined;
  const getPath = () => (path ??= copyToCache(uri));
  return {
    name: name ?? '',
    byteCount: size ?? Number((await BlobUtil.fs.stat(await getPath())).size),
    readBytes: () => (bytes ??= getPath().then(readAndDelete)),
  };
}

export const filePicker: FilePicker = {
  async pickFile() {
    try {
      return await pickFile();
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
