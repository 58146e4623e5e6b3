import { act, screen } from '@testing-library/react-native';

import { putRecord, removeRecord } from '@/domain/changes';

import { buildAnnotation, buildBook } from '../../support/records';
import { press, renderApp, type } from '../../support/renderApp';

type App = Awaited<ReturnType<typeof renderApp>>;

const book = buildBook();
const quote = buildAnnotation(book, { text: 'First words', page: 3 });
const newPath = `annotations/editor?bookId=${book.id}`;
const editPath = `annotations/editor?annotationId=${quote.id}`;

const openNewEditor = (path = newPath) => renderApp({ changes: [putRecord('book', book)], path });
const openQuoteEditor = () =>
  renderApp({ changes: [putRecord('book', book), putRecord('annotation', quote)], path: editPath });
const listAnnotations = (app: App) => [...app.getData().annotations.values()];
const leaveApp = (app: App) => act(async () => app.services.lifecycle.setForeground(false));

describe('a new annotation', () => {
  test('is saved with its kind, text, page and favourite flag', async () => {
    const app = await openNewEditor();

    await press('Theory', 'tab');
    await type('Text', ' It was Raffles. ');
    await type('Page', '412');
    await press('Favourite', 'checkbox');
    await press('Save');

    await screen.findByText('Theory saved');
    expect(listAnnotations(app)).toMatchObject([
      { bookId: book.id, type: 'theory', text: 'It was Raffles.', page: 412, isFavorite: true },
    ]);
  });

  test.each([
    ['Text', '   ', 'Type something, or add a photo or a recording.'],
    ['Text', 'a'.repeat(100_001), 'Keep it to 100,000 characters or fewer.'],
    ['Page', '0', 'Enter a page number from 1 to 100,000.'],
    ['Page', '1.5', 'Enter a page number from 1 to 100,000.'],
  ])('is refused for an invalid %s (case %#)', async (label, text, expectedMessage) => {
    const app = await openNewEditor();
    await type('Text', 'Words');

    await type(label, text);
    await press('Save');

    await screen.findByText(expectedMessage);
    expect(listAnnotations(app)).toEqual([]);
  });

  test('asks for its book when it is saved without one', async () => {
    const app = await openNewEditor('annotations/editor');
    await type('Text', 'Words');

    await press('Save');
    await screen.findByText('Which book is this from?');
    await press(/^Middlemarch/);
    await press('Save');

    await screen.findByText('Quote saved');
    expect(listAnnotations(app)).toMatchObject([{ bookId: book.id }]);
  });

  test('keeps its text when the write fails', async () => {
    const app = await openNewEditor();
    await type('Text', 'Words');
    app.failWrites();

    await press('Save');

    await screen.findByText(/couldn’t be saved/);
    expect(screen.getByDisplayValue('Words')).toBeOnTheScreen();
  });
});

describe('an edit', () => {
  test('keeps a field that another device changed meanwhile', async () => {
    const app = await openQuoteEditor();
    await type('Text', 'Second words');
    const remoteEdit = putRecord('annotation', { ...quote, page: 99 });
    await act(() => app.getAccount().library.commit(() => [remoteEdit]));

    await press('Save');

    await screen.findByText('Quote saved');
    expect(listAnnotations(app)).toEqual([{ ...quote, text: 'Second words', page: 99 }]);
  });

  test('is kept when another device deleted the annotation meanwhile', async () => {
    const app = await openQuoteEditor();
    await type('Text', 'Second words');
    await act(() => app.getAccount().library.commit(() => [removeRecord('annotation', quote.id)]));

    await press('Save');

    await screen.findByText('Quote saved');
    expect(listAnnotations(app)).toMatchObject([{ text: 'Second words' }]);
  });

  test('can delete the annotation', async () => {
    const app = await openQuoteEditor();

    await press('Delete annotation');

    await screen.findByText('Annotation deleted');
    expect(listAnnotations(app)).toEqual([]);
  });
});

describe('a draft', () => {
  async function reopenEditor(app: App, path = newPath) {
    await (await app.restart()).openLink(path);
    return screen.findByLabelText('Text');
  }

  test('is restored after the app has ended', async () => {
    const app = await openNewEditor();
    await type('Text', 'Half a thought');
    await leaveApp(app);

    expect(await reopenEditor(app)).toHaveDisplayValue('Half a thought');
    expect(screen.getByText('Draft restored')).toBeOnTheScreen();
  });

  test('of an edit is restored for that annotation only', async () => {
    const app = await openQuoteEditor();
    await type('Text', 'Second words');
    await leaveApp(app);

    const restarted = await app.restart();
    await restarted.openLink(newPath);
    expect(await screen.findByLabelText('Text')).toHaveDisplayValue('');
    await restarted.openLink(editPath);
    expect(await screen.findByDisplayValue('Second words')).toBeOnTheScreen();
  });

  test('can be continued from the list', async () => {
    const app = await openNewEditor();
    await type('Text', 'Half a thought');
    await leaveApp(app);
    await (await app.restart()).openLink('annotations');

    await press('Continue');

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('is removed by saving', async () => {
    const app = await openNewEditor();
    await type('Text', 'A whole thought');
    await leaveApp(app);

    await press('Save');
    await screen.findByText('Quote saved');

    expect(await reopenEditor(app)).toHaveDisplayValue('');
  });

  test('is removed by discarding', async () => {
    const app = await openNewEditor();
    await type('Text', 'Half a thought');
    await leaveApp(app);

    await press('Back');
    await press('Discard');
    await screen.findByText('Quote of the day');

    expect(await reopenEditor(app)).toHaveDisplayValue('');
  });
});
