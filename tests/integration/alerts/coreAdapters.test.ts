import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { AppState } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { createClock } from '@/platform/native/clock';
import { filePicker } from '@/platform/native/filePicker';
import { createSecureStorage } from '@/platform/native/secureStorage';

import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';

jest.mock('react-native-keychain', () => {
  let credentials: object | false = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => credentials,
    setGenericPassword: async (username: string, password: string) =>
      (credentials = { username, password }),
    resetGenericPassword: async () => (credentials = false),
  };
});
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(async () => [{ status: 'success', localUri: 'file:///my%20cache/file' }]),
  types: { allFiles: '*/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));
jest.mock('react-native-blob-util', () => ({
  fs: { readFile: jest.fn(async () => 'YSxi'), stat: async () => ({ size: 3 }), unlink: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

describe('secure storage', () => {
  test('the session survives a restart', async () => {
    const deviceStorage = createMemoryStorage();
    await createSecureStorage(deviceStorage).write('session');
    expect(await createSecureStorage(deviceStorage).read()).toBe('session');
  });

  test('the session does not survive a reinstall', async () => {
    await createSecureStorage(createMemoryStorage()).write('session');
    expect(await createSecureStorage(createMemoryStorage()).read()).toBeNull();
  });
});

describe('file picker', () => {
  function pickFile(size: number | null) {
    jest
      .mocked(pick)
      .mockResolvedValue([{ uri: 'content://export', name: 'a.csv', size }] as never);
    return filePicker.pickFile();
  }

  test('the size is known before the file is copied', async () => {
    expect((await pickFile(60_000_000))?.byteCount).toBe(60_000_000);
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('a size that the provider omits is measured without reading', async () => {
    expect((await pickFile(null))?.byteCount).toBe(3);
    expect(BlobUtil.fs.readFile).not.toHaveBeenCalled();
  });

  test('reading returns the bytes and deletes the copy', async () => {
    const bytes = await (await pickFile(3))!.readBytes();
    expect(String.fromCharCode(...bytes)).toBe('a,b');
    expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/my cache/file');
  });

  test('cancelling resolves to null', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await filePicker.pickFile()).toBeNull();
  });
});

describe('clock', () => {
  function subscribeAt(localTime: string) {
    jest.useFakeTimers({ now: new Date(localTime) });
    const listener = jest.fn();
    createClock().subscribe(listener);
    return listener;
  }

  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
  });

  test('it reports midnight and no earlier minute', () => {
    const listener = subscribeAt('2027-01-11T23:55:30');
    jest.advanceTimersByTime(269_000);
    expect(listener).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1_000);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('it reports a new time zone within a minute', () => {
    const listener = subscribeAt('2027-01-11T12:00:00');
    const offset = new Date().getTimezoneOffset();
    const getOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offset + 60);
    jest.advanceTimersByTime(60_000);
    getOffset.mockRestore();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('it reports the return to the foreground', () => {
    const listener = subscribeAt('2027-01-11T12:00:00');
    jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
