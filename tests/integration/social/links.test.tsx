import { act, screen } from '@testing-library/react-native';

import { putRecord } from '@/domain/changes';

import { createRouter } from '../../../dev/fakes/router';
import { buildBook } from '../../support/records';
import { press, renderApp } from '../../support/renderApp';
import {
  createSyncingRouter,
  ENTRY,
  OFFLINE,
  refuseAsNotFound,
  TOKEN,
  VISIBLE_BOOK,
} from './support';

const URL = `https://pacemark.test/b/${TOKEN}`;

async function openSharedBookSheet(router = createRouter()) {
  const book = buildBook({ shareToken: TOKEN });
  const app = await renderApp({
    changes: [putRecord('book', book)],
    path: `books/${book.id}`,
    router,
  });
  await press('Share link');
  return { ...app, getToken: () => app.getData().books.get(book.id)?.shareToken };
}

test('a book that the server lacks is pushed before its link is created', async () => {
  const { router, pushedValues } = createSyncingRouter();
  router.on('put', '/api/v1/links/books/{bookId}', () =>
    pushedValues.length > 0 ? { token: TOKEN } : refuseAsNotFound(),
  );
  const book = buildBook();
  const app = await renderApp({ router });
  await act(() => app.getAccount().library.commit(() => [putRecord('book', book)]));
  app.getAccount().sync.stop();
  await app.openLink(`books/${book.id}`);
  await press('Share link');

  await press('Create link');

  expect(await screen.findByText(URL)).toBeTruthy();
});

test('a link can be copied and shared offline', async () => {
  const { services } = await openSharedBookSheet();

  await press('Copy link');
  await press('Share link');

  expect(services.clipboard.copiedTexts).toEqual([URL]);
  expect(services.shareSheet.sharedItems).toEqual([{ url: URL, title: 'Middlemarch' }]);
});

test('a link stays active when revoking fails', async () => {
  const app = await openSharedBookSheet();

  await press('Revoke link');
  await press('Revoke');

  expect(await screen.findByText(OFFLINE)).toBeTruthy();
  expect(app.getToken()).toBe(TOKEN);
});

test('a link shows as revoked only once the server has confirmed', async () => {
  const router = createRouter();
  let confirmRevocation = () => {};
  router.on(
    'delete',
    '/api/v1/links/books/{bookId}',
    () => new Promise((resolve) => (confirmRevocation = () => resolve(undefined))),
  );
  const app = await openSharedBookSheet(router);
  await press('Revoke link');
  await press('Revoke');
  expect(screen.getByText(URL)).toBeTruthy();

  await act(async () => confirmRevocation());

  expect(await screen.findByText('Link revoked')).toBeTruthy();
  expect(app.getToken()).toBeNull();
});

test('Active links lists club links beside the others and revokes one', async () => {
  const router = createRouter();
  let links = [{ kind: 'card' as const, targetId: 'annotation', title: 'Walden', token: TOKEN }];
  router.on('get', '/api/v1/links', () => links);
  router.on('get', '/api/v1/club-invites', () => [
    { id: 'club', title: 'Slow Classics', token: 'a' },
  ]);
  router.on('get', '/api/v1/poll-links', () => []);
  router.on('delete', '/api/v1/links/cards/{annotationId}', () => void (links = []));
  await renderApp({ path: 'privacy/links', router });

  await press('Walden, Card link');
  await press('Revoke link');
  await press('Revoke');

  await screen.findByText('Link revoked');
  expect(screen.queryByLabelText('Walden, Card link')).toBeNull();
  expect(screen.getByLabelText('Slow Classics, Club invite')).toBeTruthy();
});

describe('Add to my library', () => {
  async function addSharedBook(catalogBook: typeof ENTRY | null) {
    const router = createRouter();
    router.on('get', '/api/v1/shared/books/{token}', () => ({ ...VISIBLE_BOOK, catalogBook }));
    const app = await renderApp({ path: `b/${TOKEN}`, router });
    await press('Add to my library');
    await screen.findByText('Open in my library');
    return [...app.getData().books.values()];
  }

  test('adds the catalog entry without the sharer’s progress', async () => {
    expect(await addSharedBook(ENTRY)).toMatchObject([
      { catalogBookId: ENTRY.id, status: 'want', progress: { current: 0 } },
    ]);
  });

  test('does not submit an unlisted book to the catalog', async () => {
    expect(await addSharedBook(null)).toMatchObject([
      { title: 'Middlemarch', catalogSubmission: null },
    ]);
  });
});

test.each([
  ['b', '/api/v1/shared/books/{token}'],
  ['c', '/api/v1/shared/cards/{token}'],
  ['r', '/api/v1/shared/readers/{token}'],
] as const)('a revoked %s/ link opens as no longer shared', async (prefix, route) => {
  const router = createRouter();
  router.on('get', route, refuseAsNotFound);

  await renderApp({ path: `${prefix}/${TOKEN}`, router });

  expect(await screen.findByText('No longer shared')).toBeTruthy();
});
