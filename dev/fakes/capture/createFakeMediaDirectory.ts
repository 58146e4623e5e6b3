import axios from 'axios';

import type { MediaDirectory } from '@/platform/capture';
import type { CoreServices } from '@/platform/core';

export interface FakeMediaDirectory extends MediaDirectory {
  files: Map<string, { content: string; modifiedAt: number }>;
}

/**
 * The content of a fake file is the URI that it was imported from. Transfers go through
 * `httpAdapter` and carry it as the JSON body `{content}`.
 */
export function createFakeMediaDirectory({ clock, httpAdapter }: CoreServices): FakeMediaDirectory {
  const files: FakeMediaDirectory['files'] = new Map();
  const http = axios.create({ adapter: httpAdapter });

  async function writeFile(content: string, fileName: string): Promise<void> {
    files.set(fileName, { content, modifiedAt: clock.getNow().getTime() });
  }

  async function sendRequest(method: string, url: string, headers: object, data?: object) {
    const { pathname, searchParams } = new URL(url);
    const params = Object.fromEntries(searchParams);
    return http
      .request<{ content: string }>({ method, url: pathname, params, headers, data })
      .catch((error: unknown) => {
        if (axios.isAxiosError<{ content: string }>(error) && error.response) {
          return error.response;
        }
        throw error;
      });
  }

  return {
    files,
    importFile: writeFile,
    listFiles: async () =>
      [...files].map(([fileName, { modifiedAt }]) => ({ fileName, modifiedAt })),
    findUri: async (fileName) => (files.has(fileName) ? `file:///media/${fileName}` : null),
    removeFile: async (fileName) => void files.delete(fileName),
    removeAllFiles: async () => files.clear(),
    async uploadFile(fileName, { url, headers }) {
      const content = files.get(fileName)?.content;
      return (await sendRequest('put', url, headers, { content })).status;
    },
    async downloadFile(fileName, { url, headers }) {
      const { status, data } = await sendRequest('get', url, headers);
      if (status === 200) {
        await writeFile(data.content, fileName);
      }
      return status;
    },
  };
}
