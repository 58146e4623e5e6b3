import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import { shareSheet } from '@/platform/native/shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, cp: jest.fn(), unlink: jest.fn(), writeFile: jest.fn() },
}));

function getSharedOptions() {
  return jest.mocked(Share.open).mock.lastCall![0];
}

test('an image in the external cache is moved to the internal cache before it is shared', async () => {
  await shareSheet.shareImage({ uri: 'file:///storage/emulated/0/card.png' });
  const [, destination] = jest.mocked(BlobUtil.fs.cp).mock.lastCall!;
  expect(destination).toMatch(/^\/cache\/[\w-]+\.png$/);
  expect(getSharedOptions().url).toBe(`file://${destination}`);
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/storage/emulated/0/card.png');
});

test('a file name with URI delimiters stays one path segment', async () => {
  await shareSheet.shareTextFile({ name: 'Why? #1/2.md', mimeType: 'text/markdown', text: 'a' });
  expect(BlobUtil.fs.writeFile).toHaveBeenCalledWith('/cache/Why? #1-2.md', 'a', 'utf8');
  expect(getSharedOptions().url).toBe('file:///cache/Why%3F%20%231-2.md');
});

test('closing the sheet without sharing is not an error', async () => {
  await shareSheet.shareLink({ url: 'https://example.com/b/token', title: 'Emma' });
  expect(getSharedOptions().failOnCancel).toBe(false);
});
