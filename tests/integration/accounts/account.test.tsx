import { screen, waitFor } from '@testing-library/react-native';

import { createSharedDraft } from '@/domain/annotations/draft';
import { putRecord } from '@/domain/changes';
import { readSessions } from '@/runtime/storedSessions';
import { createDraftStore } from '@/state/createDraftStore';

import { createRouter } from '../../../dev/fakes/router';
import { buildBook } from '../../support/records';
import { press, renderApp, type } from '../../support/renderApp';

const findSignInScreen = () => screen.findByText('Finish the books you start');

describe('signing out', () => {
  test('the session is revoked on the server', async () => {
    const router = createRouter();
    const revokedTokens: unknown[] = [];
    router.on('delete', '/api/v1/auth/session', ({ token }) => void revokedTokens.push(token));
    const { token } = (await renderApp({ router, path: 'settings' })).getAccount();
    await press('Sign out');
    await screen.findByText('Sign out?');
    await press('Sign out');
    await waitFor(() => expect(revokedTokens).toEqual([token]));
  });

  test('unsynced changes are counted in a warning', async () => {
    const changes = [putRecord('book', buildBook()), putRecord('book', buildBook())];
    await renderApp({ changes, path: 'settings' });
    await press('Sign out');
    expect(await screen.findByText(/2 changes haven’t synced yet/)).toBeOnTheScreen();
  });

  test('an annotation draft is counted in the warning', async () => {
    const app = await renderApp({ path: 'settings' });
    await createDraftStore(app.getAccount().storage).save(createSharedDraft('Call me Ishmael.'));
    await press('Sign out');
    expect(await screen.findByText(/1 annotation draft hasn’t been saved/)).toBeOnTheScreen();
  });

  test('a pending upload is counted in the warning', async () => {
    const app = await renderApp({ path: 'profile/edit' });
    app.services.imagePicker.queueImage();
    await press('Add a photo');
    await press('Take a photo');
    await screen.findByText('Change photo');
    await press('Save');
    await app.openLink('settings');
    await press('Sign out');
    expect(await screen.findByText(/1 photo or recording hasn’t uploaded/)).toBeOnTheScreen();
  });

  test('the device is cleared, even offline', async () => {
    const app = await renderApp({ changes: [putRecord('book', buildBook())], path: 'settings' });
    const { storage } = app.getAccount();
    await press('Sign out');
    await press('Sign out anyway');
    await findSignInScreen();
    await waitFor(async () => expect(await storage.getAllKeys()).toEqual([]));
    expect((await readSessions(app.services.secureStorage)).credentials).toBeNull();
  });
});

describe('editing the profile', () => {
  test('the trimmed name is saved offline', async () => {
    const app = await renderApp({ path: 'profile/edit' });
    await type('Name', ' Ada Byron ');
    await press('Save');
    expect(app.getData().profile.displayName).toBe('Ada Byron');
  });

  test('a name past the limit shows an error', async () => {
    await renderApp({ path: 'profile/edit' });
    await type('Name', 'a'.repeat(81));
    await press('Save');
    expect(await screen.findByText('Use 80 characters or fewer.')).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  const CLUB = {
    id: 'club',
    name: 'Night Owls',
    description: '',
    isPublic: false,
    memberCount: 3,
    role: 'admin' as const,
    currentReads: [],
  };

  async function openConfirmation() {
    const router = createRouter();
    router.on('get', '/api/v1/clubs/at-risk', () => [CLUB]);
    const changes = [putRecord('book', buildBook())];
    const app = await renderApp({ router, changes, path: 'settings/delete-account' });
    await screen.findByText(CLUB.name);
    await press('Delete my account');
    return { ...app, router };
  }

  test('the confirmation names the clubs that would be deleted', async () => {
    await openConfirmation();
    expect(await screen.findByText(/deleted too: Night Owls/)).toBeOnTheScreen();
  });

  test('confirming erases the device', async () => {
    const { router, getAccount } = await openConfirmation();
    const { storage } = getAccount();
    router.on('delete', '/api/v1/account', () => undefined);
    await press('Delete for good');
    await screen.findByText('Your account was deleted');
    await waitFor(async () => expect(await storage.getAllKeys()).toEqual([]));
  });

  test('a failed request keeps the library', async () => {
    const { getData } = await openConfirmation();
    await press('Delete for good');
    await screen.findByText('Offline — try again when connected');
    expect(getData().books.size).toBe(1);
  });

  test('deletion is unavailable offline', async () => {
    await renderApp({ path: 'settings/delete-account' });
    await screen.findByText('Offline — try again when connected');
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });
});
