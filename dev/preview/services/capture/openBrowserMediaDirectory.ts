import axios from 'axios';

import type { MediaDirectory } from '@/platform/capture';
import type { CoreServices } from '@/platform/core';

const MODIFIED_AT_HEADER = 'x-modified-at';

/** Keeps the files in the browser's Cache Storage, so that they outlive a reload. */
export function openBrowserMediaDirectory(
  directoryName: string,
  { clock, httpAdapter }: CoreServices,
): MediaDirectory {
  const http = axios.create({ adapter: httpAdapter, responseType: 'blob', validateStatus: null });
  const openCache = () => caches.open(directoryName);
  const objectUrls = new Map<string, string>();

  async function readFile(fileName: string): Promise<Response | undefined> {
    return (await openCache()).match(`/${fileName}`);
  }

  async function writeFile(fileName: string, content: Blob): Promise<void> {
    const headers = { [MODIFIED_AT_HEADER]: String(clock.getNow().getTime()) };
    await (await openCache()).put(`/${fileName}`, new Response(content, { headers }));
  }

  return {
    importFile: async (uri, fileName) => writeFile(fileName, await (await fetch(uri)).blob()),
    removeFile: async (fileName) => void (await (await openCache()).delete(`/${fileName}`)),
    removeAllFiles: async () => void (await caches.delete(directoryName)),
    async listFiles() {
      const requests = await (await openCache()).keys();
      return Promise.all(
        requests.map(async ({ url }) => {
          const fileName = new URL(url).pathname.slice(1);
          const file = await readFile(fileName);
          return { fileName, modifiedAt: Number(file?.headers.get(MODIFIED_AT_HEADER)) };
        }),
      );
    },
    async findUri(fileName) {
      const file = await readFile(fileName);
      if (!file) {
        return null;
      }
      const uri = objectUrls.get(fileName) ?? URL.createObjectURL(await file.blob());
      objectUrls.set(fileName, uri);
      return uri;
    },
    async uploadFile(fileName, { url, headers }) {
      const content = await (await readFile(fileName))?.blob();
      return (await http.put(url, content, { headers })).status;
    },
    async downloadFile(fileName, { url, headers }) {
      const { status, data } = await http.get<Blob>(url, { headers });
      if (status === 200) {
        await writeFile(fileName, data);
      }
      return status;
    },
  };
}
