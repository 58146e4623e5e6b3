import { ApiError } from '@/api/apiError';
import { putRecord } from '@/domain/changes';
import { createSession } from '@/runtime/createSession';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createRouter } from '../../../dev/fakes/router';
import { buildBook, USER_ID } from '../../support/records';

const CREDENTIALS = { userId: USER_ID, email: null, token: 'first-token' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const waitForRequests = () => jest.advanceTimersByTimeAsync(0);

async function setUpDevice() {
  const router = createRouter();
  const handleRevocation = jest.fn();
  router.on('delete', '/api/v1/auth/session', ({ token }) => handleRevocation(token));
  const services = createFakeServices({ httpAdapter: router.adapter });
  const session = createSession(services);
  await session.restore();
  await session.start(CREDENTIALS);
  const account = (await session.restore())!;
  await account.library.commit(() => [putRecord('book', buildBook())]);

  return {
    services,
    session,
    account,
    handleRevocation,
    /** Starts a new process on the same device. */
    restart: () => createSession(services).restore(),
  };
}

describe('erasing an account', () => {
  test.each(['signedOut', 'deleted'] as const)(
    'an interrupted erasure after %s is completed at the next launch',
    async (reason) => {
      const { session, account, restart } = await setUpDevice();
      jest.spyOn(account.storage, 'clear').mockReturnValueOnce(new Promise(() => {}));
      void session.end(reason);
      await waitForRequests();

      await restart();

      expect(await account.storage.getAllKeys()).toEqual([]);
    },
  );

  test('an expired session keeps its data through a launch', async () => {
    const { session, account, restart } = await setUpDevice();
    await session.end('expired');

    await restart();

    expect(await account.storage.getAllKeys()).not.toEqual([]);
  });

  test('a slow erasure does not delete the edits of the next sign-in', async () => {
    const { session, account, restart } = await setUpDevice();
    const { clear } = account.storage;
    jest
      .spyOn(account.storage, 'clear')
      .mockImplementationOnce(() =>
        new Promise((resolve) => setTimeout(resolve, 1000)).then(clear),
      );
    const book = buildBook();

    void session.end('signedOut');
    void session.start(CREDENTIALS).then(async () => {
      await (await session.restore())!.library.commit(() => [putRecord('book', book)]);
    });
    await jest.advanceTimersByTimeAsync(1000);

    expect([...(await restart())!.library.store.getState().books.keys()]).toEqual([book.id]);
  });

  test('a failed erasure is cancelled when the same user signs in again', async () => {
    const { session, account, restart } = await setUpDevice();
    jest.spyOn(account.storage, 'clear').mockRejectedValueOnce(new Error('Disk error.'));
    await session.end('signedOut');
    await session.start(CREDENTIALS);

    expect((await restart())!.library.store.getState().books.size).toBe(1);
  });
});

describe('signing out offline', () => {
  async function signOutOffline() {
    const device = await setUpDevice();
    device.services.connectivity.setOnline(false);
    await device.session.end('signedOut');
    await waitForRequests();
    return device;
  }

  test('the next launch is signed out', async () => {
    const { restart } = await signOutOffline();

    expect(await restart()).toBeNull();
  });

  test('the token is revoked on reconnect, even after another sign-in', async () => {
    const { services, session, handleRevocation } = await signOutOffline();
    await session.start({ userId: 'other', email: null, token: 'second-token' });

    services.connectivity.setOnline(true);
    await waitForRequests();

    expect(handleRevocation.mock.calls).toEqual([['first-token']]);
  });

  test('a token that the server no longer knows is discarded', async () => {
    const { services, handleRevocation } = await signOutOffline();
    handleRevocation.mockRejectedValue(new ApiError('session_expired', 'Revoked.', 401));

    services.connectivity.setOnline(true);
    await waitForRequests();

    expect(await services.secureStorage.read()).toBeNull();
  });

  test('a revocation that the server fails is repeated at the next launch', async () => {
    const { services, handleRevocation, restart } = await signOutOffline();
    handleRevocation.mockRejectedValueOnce(new ApiError('unavailable', 'Unavailable.', 503));
    services.connectivity.setOnline(true);
    await waitForRequests();

    await restart();
    await waitForRequests();

    expect(handleRevocation).toHaveBeenCalledTimes(2);
  });
});
