import { act, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api/apiError';
import { type Change, putRecord, removeRecord } from '@/domain/changes';
import { MAX_TEXT_LENGTH } from '@/domain/limits';

import { createMemoryServer } from '../../../dev/memoryServer/createMemoryServer';
import { buildAnnotation, buildBook, buildLog } from '../../support/records';
import { press, renderApp } from '../../support/renderApp';
import { openDevice } from '../../support/sync/devices';
import { connectToMemoryServer, createEmail } from '../../support/sync/servers';

const book = buildBook();

/** Signs the app in to an in-memory server, on which a second device has stored `book`. */
async function renderSyncedApp() {
  const server = createMemoryServer();
  const email = createEmail();
  const tablet = await openDevice(connectToMemoryServer(server), email);
  await tablet.commit(putRecord('book', book));
  await tablet.sync();
  const app = await renderApp({ router: server.router, isSignedIn: false });
  const startSession = (address: string) =>
    act(async () => app.runtime.session.start(await server.signIn(address)));
  await startSession(email);
  await screen.findByRole('button', { name: 'Sync: Up to date' });
  return {
    ...app,
    server,
    tablet,
    email,
    startSession,
    commit: (...changes: Change[]) => act(() => app.getAccount().library.commit(() => changes)),
    setOnline: (isOnline: boolean) =>
      act(async () => app.services.connectivity.setOnline(isOnline)),
  };
}

test('the indicator opens the sync screen', async () => {
  await renderSyncedApp();

  await press('Sync: Up to date');

  expect(await screen.findByText(/^Last sync: Today/)).toBeOnTheScreen();
});

test('offline changes are listed under their book', async () => {
  const logs = [buildLog(book), buildLog(book)].map((log) => putRecord('log', log));

  await renderApp({ path: 'sync', changes: [putRecord('book', book), ...logs] });

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Middlemarch, Details · 2 progress entries' }),
  ).toBeOnTheScreen();
});

test('a long queue is shortened to a count', async () => {
  const changes = Array.from({ length: 25 }, () => putRecord('book', buildBook()));

  await renderApp({ path: 'sync', changes });

  expect(await screen.findByText('and 5 more')).toBeOnTheScreen();
});

test('a sync that fails on request says that nothing is lost', async () => {
  await renderApp({ path: 'sync' });

  await press('Sync now');

  expect(await screen.findByText('Couldn’t sync yet. Your changes are safe.')).toBeOnTheScreen();
});

test('a rejected change shows its reason', async () => {
  const app = await renderSyncedApp();

  await app.commit(putRecord('book', { ...book, review: 'x'.repeat(MAX_TEXT_LENGTH + 1) }));
  await press('Sync: Needs a look');

  expect(await screen.findByText(/your review is too long/)).toBeOnTheScreen();
});

test('trying again sends a rejected change', async () => {
  const app = await renderSyncedApp();
  const rejection = { type: 'book', id: book.id, code: 'invalid', field: 'rating' } as const;
  const rejections = [rejection];
  app.server.router.on('post', '/api/v1/sync/push', () => ({ rejections: rejections.splice(0) }));
  await app.commit(putRecord('book', { ...book, rating: 4 }));
  await press('Sync: Needs a look');

  await press('Try again');

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

test('an unreadable record is reported', async () => {
  const app = await renderApp();
  await app.getAccount().storage.setMany({ 'record:book:damaged': '{' });

  await (await app.restart()).openLink('sync');

  expect(await screen.findByText('1 saved item can’t be read')).toBeOnTheScreen();
});

test('the reader is told that work under a removed book was kept', async () => {
  const app = await renderSyncedApp();
  await app.setOnline(false);
  await app.commit(putRecord('annotation', buildAnnotation(book)));
  await app.tablet.commit(removeRecord('book', book.id));
  await app.tablet.syncDeletions();

  await app.setOnline(true);

  expect(await screen.findByText(/Your changes to “Middlemarch” were kept/)).toBeOnTheScreen();
});

test('a push message makes the app pull', async () => {
  const app = await renderSyncedApp();
  await app.tablet.commit(putRecord('book', buildBook({ title: 'Emma' })));
  await app.tablet.sync();

  await act(async () => app.services.pushGateway.fireMessage({ type: 'sync' }));

  await waitFor(() => expect(app.getData().books.size).toBe(2));
});

test('the device is registered for push messages only during its session', async () => {
  const app = await renderApp();
  const { pushGateway } = app.services;
  expect(pushGateway.registeredTokens).toEqual([app.getAccount().library.getMetadata().deviceId]);

  await act(() => app.runtime.session.end('signedOut'));

  expect(pushGateway.isRegistered).toBe(false);
});

describe('after a 401', () => {
  async function expireSession() {
    const app = await renderSyncedApp();
    await app.getAccount().api.delete('/api/v1/auth/session');
    await app.commit(putRecord('book', { ...book, notes: 'Not yet synced' }));
    await waitFor(() => expect(app.runtime.session.store.getState().phase).toBe('signedOut'));
    return app;
  }

  test('the queue is delivered when the same account signs in again', async () => {
    const app = await expireSession();

    await app.startSession(app.email);
    await screen.findByRole('button', { name: 'Sync: Up to date' });

    await app.tablet.sync();
    expect(app.tablet.listBooks()).toMatchObject([{ notes: 'Not yet synced' }]);
  });

  test('another account sees none of the queue', async () => {
    const app = await expireSession();

    await app.startSession(createEmail());
    await screen.findByRole('button', { name: 'Sync: Up to date' });

    expect(app.getData().books.size).toBe(0);
  });
});

test('a server error shows that sync is delayed', async () => {
  const app = await renderSyncedApp();
  app.server.router.on('post', '/api/v1/sync/push', () => {
    throw new ApiError('server_error', 'Internal error.', 500);
  });

  await app.commit(putRecord('book', { ...book, rating: 4 }));

  expect(await screen.findByRole('button', { name: 'Sync: Sync is delayed' })).toBeOnTheScreen();
});
