import { act, screen, within } from '@testing-library/react-native';

import { putRecord } from '@/domain/changes';

import { buildPlannedLibrary } from '../../support/alerts';
import { buildAnnotation, buildBook } from '../../support/records';
import { press, renderApp } from '../../support/renderApp';

async function openWidgetSettings() {
  const { book, changes } = buildPlannedLibrary();
  const otherBook = buildBook({ title: 'Walden' });
  const annotations = [
    buildAnnotation(book, { text: 'Plain quote' }),
    buildAnnotation(book, { text: 'Favourite quote', isFavorite: true }),
    buildAnnotation(book, { text: 'A note', type: 'note' }),
    buildAnnotation(otherBook, { text: 'Walden quote' }),
  ];
  const app = await renderApp({
    path: 'widgets',
    changes: [
      ...changes,
      putRecord('book', otherBook),
      ...annotations.map((annotation) => putRecord('annotation', annotation)),
    ],
  });
  const { widgets } = app.services;
  return {
    ...app,
    widgets,
    listQuotes: () => widgets.snapshot?.quotes.map(({ text }) => text).sort(),
    /** Restarts with no snapshot, so that it can only come from stored settings. */
    async restart() {
      await widgets.publish(null);
      await app.restart();
    },
  };
}

function getPreview(name: string) {
  return within(screen.getByLabelText(`Preview of the ${name} widget`));
}

function getPreviewedQuote() {
  return getPreview('Quotes').getByText(/ quote$/).props.children;
}

test('the widget draws from every quote at first', async () => {
  const app = await openWidgetSettings();
  expect(app.listQuotes()).toEqual(['Favourite quote', 'Plain quote', 'Walden quote']);
});

test('favourites only takes effect and survives a restart', async () => {
  const app = await openWidgetSettings();
  await press(/^Favourites only/, 'radio');
  expect(app.listQuotes()).toEqual(['Favourite quote']);
  await app.restart();
  expect(app.listQuotes()).toEqual(['Favourite quote']);
});

test('one book takes effect and survives a restart', async () => {
  const app = await openWidgetSettings();
  await press(/^One book/, 'radio');
  await press(/^Walden/);
  expect(app.listQuotes()).toEqual(['Walden quote']);
  await app.restart();
  expect(app.listQuotes()).toEqual(['Walden quote']);
});

test.each([
  ['15 min', 15],
  ['6 hours', 360],
  ['Day', 1440],
])('the pace "%s" takes effect and survives a restart', async (label, minutes) => {
  const app = await openWidgetSettings();
  await press(label, 'tab');
  expect(app.widgets.snapshot?.rotationMinutes).toBe(minutes);
  await app.restart();
  expect(app.widgets.snapshot?.rotationMinutes).toBe(minutes);
});

test('the preview follows the chosen source', async () => {
  await openWidgetSettings();
  await press(/^Favourites only/, 'radio');
  expect(getPreviewedQuote()).toBe('Favourite quote');
});

test('the preview rotates at the chosen pace', async () => {
  const { clock } = (await openWidgetSettings()).services;
  await press('15 min', 'tab');
  const first = getPreviewedQuote();
  await act(async () => clock.setNow(new Date(clock.getNow().getTime() + 15 * 60_000)));
  expect(getPreviewedQuote()).not.toBe(first);
});

test('the preview shows today’s milestone', async () => {
  await openWidgetSettings();
  expect(getPreview('Coming up').getByText('Read to page 30')).toBeOnTheScreen();
});
