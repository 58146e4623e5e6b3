import BlobUtil from 'react-native-blob-util';

import { openMediaDirectory } from '@/platform/native/capture/openMediaDirectory';

const mockPaths = new Set<string>();
const mockFetch = jest.fn();

// Like the library, `mkdir` rejects for an existing path and a download writes any response body.
jest.mock('react-native-blob-util', () => ({
  wrap: (path: string) => `wrapped:${path}`,
  config: ({ path }: { path?: string }) => ({
    async fetch(...args: unknown[]) {
      if (path) {
        mockPaths.add(path);
      }
      const status = await mockFetch(...args);
      return { info: () => ({ status }) };
    },
  }),
  fs: {
    dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
    exists: async (path: string) => mockPaths.has(path),
    unlink: async (path: string) => mockPaths.delete(path),
    cp: async (from: string, to: string) => mockPaths.has(from) && mockPaths.add(to),
    mv: async (from: string, to: string) => mockPaths.delete(from) && mockPaths.add(to),
    mkdir: async (path: string) =>
      mockPaths.has(path) ? Promise.reject(new Error('EEXIST')) : mockPaths.add(path),
  },
}));

const request = { url: 'https://pacemark.test/file', headers: { Authorization: 'Bearer token' } };
const directory = openMediaDirectory('media');

beforeEach(() => mockPaths.clear());

test('an imported URI is converted to a path', async () => {
  mockPaths.add('/cache/my photo.jpg');

  await directory.importFile('file:///cache/my%20photo.jpg', 'a.jpg');

  expect(await directory.findUri('a.jpg')).toBe('file:///documents/media/a.jpg');
});

test('concurrent downloads create the directory once', async () => {
  mockFetch.mockResolvedValue(200);

  await Promise.all(['a.jpg', 'b.jpg'].map((name) => directory.downloadFile(name, request)));

  expect([...mockPaths]).toEqual([
    '/documents/media',
    '/documents/media/a.jpg',
    '/documents/media/b.jpg',
  ]);
});

test('an error response leaves no file', async () => {
  mockFetch.mockResolvedValue(404);

  expect(await directory.downloadFile('a.jpg', request)).toBe(404);
  expect([...mockPaths]).toEqual([]);
});

test('an interrupted download leaves no file', async () => {
  mockFetch.mockRejectedValue(new Error('Download interrupted.'));

  await expect(directory.downloadFile('a.jpg', request)).rejects.toThrow('interrupted');
  expect([...mockPaths]).toEqual([]);
});

test('an upload streams the file as a binary body', async () => {
  mockFetch.mockResolvedValue(204);

  await directory.uploadFile('a.jpg', request);

  expect(mockFetch).toHaveBeenLastCalledWith(
    'PUT',
    request.url,
    { ...request.headers, 'Content-Type': 'application/octet-stream' },
    BlobUtil.wrap('/documents/media/a.jpg'),
  );
});
