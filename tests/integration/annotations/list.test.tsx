import { screen, waitFor } from '@testing-library/react-native';

import { putRecord } from '@/domain/changes';
import type { Annotation } from '@/domain/records';

import { buildAnnotation, buildBook } from '../../support/records';
import { press, renderApp, type } from '../../support/renderApp';

const middlemarch = buildBook();
const walden = buildBook({ title: 'Walden', authors: ['Henry David Thoreau'] });
const quote = buildAnnotation(walden, { text: 'Simplify, simplify.', page: 89, isFavorite: true });
const note = buildAnnotation(middlemarch, { type: 'note', text: 'Watch Lydgate.' });

function openScreen(path: string | undefined, annotations: Annotation[]) {
  const changes = [
    putRecord('book', middlemarch),
    putRecord('book', walden),
    ...annotations.map((annotation) => putRecord('annotation', annotation)),
  ];
  return renderApp({ path, changes });
}

describe('the list', () => {
  async function filterByBook() {
    await press('Book', 'checkbox');
    await press(/^Walden, Henry/);
  }

  test('leads to the highlights import while it is empty', async () => {
    await openScreen('annotations', []);

    expect(await screen.findByRole('button', { name: 'Import Kindle highlights' })).toBeEnabled();
  });

  test.each([
    ['search', () => type('Search annotations', 'thoreau')],
    ['kind', () => press('Quotes', 'checkbox')],
    ['favourite', () => press('Favourites', 'checkbox')],
    ['book', filterByBook],
  ])('is filtered by %s', async (_, applyFilter) => {
    await openScreen('annotations', [quote, note]);

    await applyFilter();

    await screen.findByText('1 annotation');
    expect(screen.getByText(quote.text)).toBeOnTheScreen();
  });

  test('shows everything again after a search without matches', async () => {
    await openScreen('annotations', [quote, note]);
    await type('Search annotations', 'whale');

    await press('Show all annotations');

    expect(await screen.findByText('2 annotations')).toBeOnTheScreen();
  });

  test('marks a favourite', async () => {
    const app = await openScreen('annotations', [note]);

    await press('Favourite', 'checkbox');

    expect(app.getData().annotations.get(note.id)?.isFavorite).toBe(true);
  });

  test('deletes with undo', async () => {
    await openScreen('annotations', [note]);
    await press('More options');
    await press('Delete');
    await screen.findByText('Keep what stays with you');

    await press('Undo');

    expect(await screen.findByText(note.text)).toBeOnTheScreen();
  });

  test('exports the annotations shown as Markdown', async () => {
    const app = await openScreen(`annotations?bookId=${walden.id}`, [quote, note]);

    await press('Import and export');
    await press(/^Export as Markdown/);

    await waitFor(() =>
      expect(app.services.shareSheet.sharedItems).toEqual([
        {
          name: 'Pacemark annotations.md',
          mimeType: 'text/markdown',
          text: expect.stringMatching(
            /^# Walden\n\nHenry David Thoreau\n\n> Simplify, simplify.\n\n_Quote · Page 89 · Favourite · [\d-]+_\n$/,
          ),
        },
      ]),
    );
  });
});

describe('the tab of a book', () => {
  const path = `books/${middlemarch.id}?tab=annotations`;

  test('shows a new annotation after the save', async () => {
    await openScreen(path, [quote]);

    await press('Add an annotation');
    await type('Text', 'Fresh words');
    await press('Save');

    await screen.findByText('1 annotation');
    expect(await screen.findByText('Fresh words')).toBeOnTheScreen();
  });

  test('shows ten annotations and leads to the rest', async () => {
    const notes = Array.from({ length: 12 }, () => buildAnnotation(middlemarch, { text: 'Words' }));
    await openScreen(path, notes);
    expect(await screen.findAllByText('Words')).toHaveLength(10);

    await press('See all 12');

    expect(await screen.findByRole('checkbox', { name: 'Middlemarch' })).toBeChecked();
  });
});

describe('the quote of the day', () => {
  test('names its author and book', async () => {
    await openScreen(undefined, [quote, note]);

    await screen.findByText('“Simplify, simplify.”');
    expect(screen.getByText('Henry David Thoreau, Walden')).toBeOnTheScreen();
  });

  test('leads to the editor while there is no quote', async () => {
    await openScreen(undefined, [note]);

    await press('Add a quote');

    expect(await screen.findByText('New annotation')).toBeOnTheScreen();
  });
});
