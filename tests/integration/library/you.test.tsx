import { fireEvent, screen } from '@testing-library/react-native';

import { putRecord } from '@/domain/changes';
import { colorsByScheme } from '@/theme';

import { buildChanges, buildHistory } from '../../support/readingHistory';
import { buildBook, TODAY } from '../../support/records';
import { press, renderApp, type } from '../../support/renderApp';

describe('stats', () => {
  const imported = [
    buildBook({ status: 'finished', finishedAt: TODAY, genre: 'Poetry' }),
    buildBook({ status: 'finished', finishedAt: null, pageCount: null }),
  ].map((book) => putRecord('book', book));

  test('touching the chart reads out that day', async () => {
    await renderApp({
      changes: buildChanges(
        buildHistory([
          [-29, 12],
          [0, 90],
        ]),
      ),
      path: 'stats',
    });

    fireEvent(await screen.findByLabelText(/in the last 30 days/), 'responderGrant', {
      nativeEvent: { locationX: 1 },
    });

    expect(screen.getByText('13 Dec · 12 pages')).toBeOnTheScreen();
  });

  test.each([
    '1 finished book has no finish date, so it isn’t in this chart.',
    '1 finished book has no page count.',
    'The genre of 1 book is unknown.',
    '2027: 1 book',
  ])('an imported library without logs says "%s"', async (text) => {
    await renderApp({ changes: imported, path: 'stats' });

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test('the yearly goal survives a restart', async () => {
    const app = await renderApp({ changes: imported, path: 'stats' });
    await press(/^Set a yearly goal/);
    await type('Books a year', '12');
    await press('Save');

    await (await app.restart()).openLink('stats');

    expect(await screen.findByText('1 of 12 books')).toBeOnTheScreen();
  });

  test('a yearly goal of zero is refused', async () => {
    await renderApp({ changes: imported, path: 'stats' });
    await press(/^Set a yearly goal/);
    await type('Books a year', '0');

    await press('Save');

    expect(await screen.findByText('Enter a whole number from 1 to 1,000.')).toBeOnTheScreen();
  });
});

describe('roulette', () => {
  test('an empty want list has nothing to pick', async () => {
    await renderApp({ changes: buildChanges(buildHistory([[0, 5]])), path: 'roulette' });

    expect(await screen.findByText('Nothing to pick yet')).toBeOnTheScreen();
  });

  test('a spin settles on a book that matches the filter', async () => {
    const books = [buildBook({ title: 'Passing', pageCount: 160 }), buildBook({ pageCount: 880 })];
    await renderApp({ changes: books.map((book) => putRecord('book', book)), path: 'roulette' });
    await press('Under 250 pages', 'checkbox');

    await press('Spin');

    expect(await screen.findByRole('heading', { name: 'Passing' })).toBeOnTheScreen();
  });
});

describe('theme', () => {
  test('the dark theme takes effect at once', async () => {
    await renderApp({ path: 'settings' });

    await press('Dark', 'tab');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: colorsByScheme.dark.text,
    });
  });

  test('after a restart the theme is set before the splash screen hides', async () => {
    const app = await renderApp({ path: 'settings' });
    await press('Dark', 'tab');
    const { lifecycle } = app.services;
    const schemesAtHide: string[] = [];
    lifecycle.colorScheme = 'system';
    lifecycle.hideSplashScreen = () => void schemesAtHide.push(lifecycle.colorScheme);

    await app.restart();

    expect(schemesAtHide).toEqual(['dark']);
  });
});
