import { ApiError } from '@/api/apiError';
import { createEmptyValues } from '@/domain/annotations/draft';
import { putRecord } from '@/domain/changes';
import { createDraftStore } from '@/state/createDraftStore';
import { openLibrary } from '@/state/library/openLibrary';
import { createMediaStore } from '@/sync/media/createMediaStore';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createRouter } from '../../../dev/fakes/router';
import { buildAnnotation, buildBook, USER_ID } from '../../support/records';

const UPLOAD_PATH = '/api/v1/uploads/{id}';
const PHOTO_URI = 'file:///photo.jpg';
const DAY_MS = 24 * 60 * 60 * 1000;
const book = buildBook();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const waitForQueue = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

async function setUpDevice() {
  const router = createRouter();
  const handleUpload = jest.fn();
  const handleDownload = jest.fn().mockReturnValue({ content: PHOTO_URI });
  router.on('put', UPLOAD_PATH, handleUpload);
  router.on('get', UPLOAD_PATH, handleDownload);
  const services = createFakeServices({ httpAdapter: router.adapter });
  const storage = services.openStorage('account');
  const library = await openLibrary(USER_ID, storage, services);
  const openStore = () =>
    createMediaStore({ userId: USER_ID, token: 'token', library, storage, services });

  const device = {
    services,
    storage,
    handleUpload,
    handleDownload,
    media: openStore(),
    listFiles: () => services.openMediaDirectory(`media-${USER_ID}`).listFiles(),
    async attachPhoto() {
      const imageMediaId = await device.media.saveFile(PHOTO_URI, 'annotation');
      const annotation = buildAnnotation(book, { imageMediaId });
      await library.commit(() => [putRecord('book', book), putRecord('annotation', annotation)]);
      await waitForQueue();
      return imageMediaId;
    },
    async restart(afterDayCount = 0) {
      device.media.stop();
      services.clock.setNow(new Date(Date.now() + afterDayCount * DAY_MS));
      device.media = openStore();
      device.media.start();
      await waitForQueue();
    },
  };
  device.media.start();
  return device;
}

describe('the upload queue', () => {
  test('sends a file with its id, its purpose and the session', async () => {
    const device = await setUpDevice();

    const id = await device.attachPhoto();

    expect(device.handleUpload.mock.calls).toEqual([
      [
        {
          path: { id },
          query: { purpose: 'annotation' },
          body: { content: PHOTO_URI },
          token: 'token',
        },
      ],
    ]);
  });

  test('keeps a file that no record refers to on the device', async () => {
    const device = await setUpDevice();

    await device.media.saveFile(PHOTO_URI, 'annotation');
    await device.restart();

    expect(device.handleUpload).not.toHaveBeenCalled();
    expect(device.media.countPending()).toBe(0);
  });

  test('sends a file on reconnect', async () => {
    const device = await setUpDevice();
    device.services.connectivity.setOnline(false);
    await device.attachPhoto();
    expect(device.media.countPending()).toBe(1);

    device.services.connectivity.setOnline(true);
    await waitForQueue();

    expect(device.media.countPending()).toBe(0);
  });

  test('survives a restart', async () => {
    const device = await setUpDevice();
    device.media.stop();
    await device.attachPhoto();

    await device.restart();

    expect(device.handleUpload).toHaveBeenCalledTimes(1);
  });

  test('does not send an uploaded file again', async () => {
    const device = await setUpDevice();
    await device.attachPhoto();

    await device.restart();

    expect(device.handleUpload).toHaveBeenCalledTimes(1);
  });

  test.each([401, 429, 500])('retries status %d after 2, 4 and 8 seconds', async (status) => {
    const device = await setUpDevice();
    device.handleUpload.mockRejectedValue(new ApiError('failed', 'Failed.', status));
    await device.attachPhoto();

    await waitForQueue(14_000);

    expect(device.handleUpload).toHaveBeenCalledTimes(4);
  });

  test('sends later files while one keeps failing', async () => {
    const device = await setUpDevice();
    device.services.connectivity.setOnline(false);
    const failingId = await device.attachPhoto();
    await device.attachPhoto();
    device.handleUpload.mockImplementation(async ({ path }) => {
      if (path.id === failingId) {
        throw new ApiError('server_error', 'Failed.', 500);
      }
    });

    device.services.connectivity.setOnline(true);
    await waitForQueue();

    expect(device.media.countPending()).toBe(1);
  });

  test('reports a refused file and does not retry it', async () => {
    const device = await setUpDevice();
    device.handleUpload.mockRejectedValue(new ApiError('invalid_file', 'Not an image.', 400));
    const id = await device.attachPhoto();

    await waitForQueue(60_000);

    expect(device.handleUpload).toHaveBeenCalledTimes(1);
    expect(device.media.rejectedIds.getState()).toEqual([id]);
  });

  test('stops retrying when the session ends', async () => {
    const device = await setUpDevice();
    device.handleUpload.mockRejectedValue(new ApiError('server_error', 'Failed.', 500));
    await device.attachPhoto();

    device.media.stop();
    await waitForQueue(60_000);

    expect(device.handleUpload).toHaveBeenCalledTimes(1);
  });
});

describe('waitUntilUploaded', () => {
  test('sends a file once for concurrent callers', async () => {
    const { media, handleUpload } = await setUpDevice();
    const id = await media.saveFile(PHOTO_URI, 'poll');

    await Promise.all([media.waitUntilUploaded(id), media.waitUntilUploaded(id)]);

    expect(handleUpload).toHaveBeenCalledTimes(1);
  });

  test('rejects while offline', async () => {
    const { media, services } = await setUpDevice();
    services.connectivity.setOnline(false);
    const id = await media.saveFile(PHOTO_URI, 'poll');

    await expect(media.waitUntilUploaded(id)).rejects.toMatchObject({ code: 'offline' });
  });
});

describe('loadFile', () => {
  test('serves a downloaded file from the device', async () => {
    const { media, services } = await setUpDevice();
    const uri = await media.loadFile('remote', 'image');

    services.connectivity.setOnline(false);

    expect(await media.loadFile('remote', 'image')).toBe(uri);
  });

  test('rejects for a file that the server does not have', async () => {
    const { media, handleDownload } = await setUpDevice();
    handleDownload.mockRejectedValue(new ApiError('not_found', 'Not found.', 404));

    await expect(media.loadFile('remote', 'image')).rejects.toMatchObject({ code: 'not_found' });
  });

  test('leaves no file when the session ends during the download', async () => {
    const device = await setUpDevice();
    device.handleDownload.mockImplementation(async () => {
      device.media.close();
      return { content: PHOTO_URI };
    });

    await expect(device.media.loadFile('remote', 'image')).rejects.toThrow('closed');
    expect(await device.listFiles()).toEqual([]);
  });

  test('keeps the photos of a later session when it outlasts its own', async () => {
    const device = await setUpDevice();
    device.handleDownload.mockImplementation(async () => {
      device.media.close();
      await device.restart();
      await device.media.saveFile(PHOTO_URI, 'annotation');
      return { content: PHOTO_URI };
    });

    await expect(device.media.loadFile('remote', 'image')).rejects.toThrow('closed');
    expect(await device.listFiles()).toHaveLength(1);
  });
});

describe('the clean-up at launch', () => {
  test.each([
    [6, 1],
    [8, 0],
  ])('after %d days leaves %d unreferenced files', async (dayCount, expectedCount) => {
    const device = await setUpDevice();
    await device.media.loadFile('remote', 'image');

    await device.restart(dayCount);

    expect(await device.listFiles()).toHaveLength(expectedCount);
  });

  test('keeps the file of a record', async () => {
    const device = await setUpDevice();
    await device.attachPhoto();

    await device.restart(365);

    expect(await device.listFiles()).toHaveLength(1);
  });

  test('keeps the file of a draft', async () => {
    const device = await setUpDevice();
    const originalValues = createEmptyValues(null);
    const imageMediaId = await device.media.saveFile(PHOTO_URI, 'annotation');
    const values = { ...originalValues, imageMediaId };
    await createDraftStore(device.storage).save({ id: 'id', kind: 'new', values, originalValues });

    await device.restart(365);

    expect(await device.listFiles()).toHaveLength(1);
  });
});
