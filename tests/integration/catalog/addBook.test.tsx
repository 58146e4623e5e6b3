import { screen } from '@testing-library/react-native';

import { type Change, putRecord } from '@/domain/changes';
import { createProfile } from '@/domain/defaults';

import { createRouter } from '../../../dev/fakes/router';
import { buildBook, USER_ID } from '../../support/records';
import { press, renderApp, type } from '../../support/renderApp';

const SEARCH_LABEL = 'Title, author or ISBN';
const EMMA = {
  id: '00000000-0000-4000-8000-0000000000e1',
  title: 'Emma',
  authors: ['Jane Austen'],
  isbn: null,
  pageCount: 474,
  chapterCount: null,
  genre: 'Romance',
  coverMediaId: null,
  averageRating: 4.333,
  reviewCount: 3,
};

type App = Awaited<ReturnType<typeof renderApp>>;

const listBooks = (app: App) => [...app.getData().books.values()];

async function searchCatalog(query: string, changes: Change[] = []) {
  const router = createRouter();
  router.on('get', '/api/v1/catalog', (request) => (request.query.query === 'emma' ? [EMMA] : []));
  const app = await renderApp({ router, changes, path: 'add-book' });
  await type(SEARCH_LABEL, query);
  return app;
}

async function openManualForm(changes: Change[] = []) {
  const app = await renderApp({ changes, path: 'add-book/manual' });
  await type('Title', 'Emma');
  await type('Authors', 'Jane Austen');
  return app;
}

describe('catalog search', () => {
  test('a result shows its community rating', async () => {
    await searchCatalog('emma');
    expect(await screen.findByText(/★ 4\.3 \(3\) · 474 pages/)).toBeOnTheScreen();
  });

  test('the add button creates a linked copy', async () => {
    const app = await searchCatalog('emma');
    await press('Add Emma');
    expect(listBooks(app)).toMatchObject([
      { title: 'Emma', catalogBookId: EMMA.id, origin: 'catalog', progress: { total: 474 } },
    ]);
  });

  test('undo removes the added copy', async () => {
    const app = await searchCatalog('emma');
    await press('Add Emma');
    await press('Undo');
    expect(listBooks(app)).toEqual([]);
  });

  test('an owned book is marked instead of offered', async () => {
    const copy = buildBook({ title: 'Emma', authors: ['Jane Austen'] });
    await searchCatalog('emma', [putRecord('book', copy)]);
    expect(await screen.findByText(/Already in your library/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add Emma' })).toBeNull();
  });

  test.each([
    ['Title', 'Piranesi'],
    ['ISBN', '9780141439587'],
  ])('a search without results fills in the %s of the manual form', async (label, query) => {
    await searchCatalog(query);
    await press('Add it yourself');
    expect(screen.getByLabelText(label)).toHaveDisplayValue(query);
  });

  test('an offline search shows the offline message', async () => {
    await renderApp({ path: 'add-book' });
    await type(SEARCH_LABEL, 'emma');
    expect(await screen.findByText('Offline — try again when connected')).toBeOnTheScreen();
  });
});

describe('manual entry', () => {
  test('a book is saved offline with its catalog submission', async () => {
    const app = await openManualForm();
    await type('Pages', '474');
    await press('Add to library');
    const edition = { title: 'Emma', authors: ['Jane Austen'], pageCount: 474 };
    expect(listBooks(app)).toMatchObject([{ ...edition, catalogSubmission: edition }]);
  });

  test('a book takes the default visibility', async () => {
    const profile = { ...createProfile(USER_ID), defaultVisibility: 'followers' as const };
    const app = await openManualForm([putRecord('profile', profile)]);
    await press('Add to library');
    expect(listBooks(app)).toMatchObject([{ visibility: 'followers' }]);
  });

  test('a photo becomes the cover', async () => {
    const app = await openManualForm();
    app.services.imagePicker.queueImage();
    await press('Add a cover');
    await press('Take a photo');
    await screen.findByText('Change cover');
    await press('Add to library');
    expect(listBooks(app)).toMatchObject([{ coverMediaId: expect.any(String) }]);
  });

  test('a blank title shows an error and saves nothing', async () => {
    const app = await openManualForm();
    await type('Title', '  ');
    await press('Add to library');
    expect(await screen.findByText('Enter the book’s title.')).toBeOnTheScreen();
    expect(listBooks(app)).toEqual([]);
  });

  test('a duplicate is announced and can still be added', async () => {
    const copy = buildBook({ title: 'EMMA', authors: ['Jane Austen'] });
    const app = await openManualForm([putRecord('book', copy)]);
    expect(screen.getByText('Already in your library')).toBeOnTheScreen();
    await press('Add another copy');
    expect(listBooks(app)).toHaveLength(2);
  });

  test('a failed write keeps the typed values', async () => {
    const app = await openManualForm();
    app.failWrites();
    await press('Add to library');
    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Emma');
  });

  test('leaving with typed values asks first', async () => {
    await openManualForm();
    await press('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
