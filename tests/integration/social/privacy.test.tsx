import { act, fireEvent, screen } from '@testing-library/react-native';

import { putRecord } from '@/domain/changes';
import { createProfile } from '@/domain/defaults';

import { createRouter } from '../../../dev/fakes/router';
import { buildBook, USER_ID } from '../../support/records';
import { press, renderApp, type } from '../../support/renderApp';
import { createSyncingRouter, TOKEN, VISIBLE_BOOK } from './support';

const PENDING = 'Pending until synced';
const namedProfile = putRecord('profile', { ...createProfile(USER_ID), displayName: 'Robin' });

async function turnPublicProfileOn() {
  const toggle = await screen.findByLabelText('Public profile');
  await act(async () => void fireEvent(toggle, 'valueChange', true));
}

test('the privacy settings survive a restart', async () => {
  const app = await renderApp({ changes: [namedProfile], path: 'privacy' });
  await turnPublicProfileOn();
  await press(/^Followers/, 'radio');

  const restarted = await app.restart();

  expect(restarted.getData().profile).toMatchObject({
    isPublic: true,
    defaultVisibility: 'followers',
  });
});

test('the default visibility applies to the next added book', async () => {
  const router = createRouter();
  router.on('get', '/api/v1/shared/books/{token}', () => VISIBLE_BOOK);
  const app = await renderApp({ path: 'privacy', router });
  await press(/^Followers/, 'radio');

  await app.openLink(`b/${TOKEN}`);
  await press('Add to my library');

  expect([...app.getData().books.values()]).toMatchObject([{ visibility: 'followers' }]);
});

test('a profile without a name turns public only once it has one', async () => {
  const app = await renderApp({ path: 'privacy' });
  await turnPublicProfileOn();
  await press('Continue');
  expect(await screen.findByText('Enter a name.')).toBeTruthy();
  expect(app.getData().profile.isPublic).toBe(false);

  await type('Your name', ' Robin ');
  await press('Continue');

  await screen.findByText(PENDING);
  expect(app.getData().profile).toMatchObject({ displayName: 'Robin', isPublic: true });
});

test('a book’s visibility is pending, across a restart, until the server has it', async () => {
  const { router, pushedValues } = createSyncingRouter();
  const book = buildBook({ visibility: 'public' });
  const path = `books/${book.id}?tab=details`;
  const app = await renderApp({ changes: [putRecord('book', book)], path, router });
  await act(() => app.getAccount().sync.syncNow());
  await act(async () => app.services.connectivity.setOnline(false));
  await press(/^Who can see it/);
  await press(/^Only me/, 'radio');
  const restarted = await app.restart();
  await restarted.openLink(path);
  expect(await screen.findByText(PENDING)).toBeTruthy();

  await act(async () => {
    restarted.services.connectivity.setOnline(true);
    await restarted.getAccount().sync.syncNow();
  });

  expect(pushedValues.at(-1)).toEqual({ visibility: 'private' });
  expect(screen.queryByText(PENDING)).toBeNull();
});
