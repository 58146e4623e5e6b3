import { screen } from '@testing-library/react-native';

import { putRecord } from '@/domain/changes';

import { buildBook } from '../../support/records';
import { press, renderApp, type } from '../../support/renderApp';

const changes = [
  buildBook({ title: 'Villette', authors: ['Charlotte Brontë'], pageCount: 600 }),
  buildBook({ title: 'Walden', authors: ['Henry Thoreau'], pageCount: 200, tags: ['cabins'] }),
  buildBook({ title: 'Dracula', authors: ['Bram Stoker'], status: 'finished', isAbandoned: true }),
].map((book) => putRecord('book', book));

const listTitles = () =>
  screen
    .queryAllByRole('button', { name: /^(Villette|Walden|Dracula),/ })
    .map((tile) => tile.props.accessibilityLabel.split(',')[0]);

async function search(query: string) {
  await press('Search your library');
  await type('Search your library', query);
}

test.each(['Want 0', 'Reading 0', 'Finished 0'])(
  'acceptance check 1: the %s tab of a new account shows the first-book prompt',
  async (tab) => {
    await renderApp({ path: 'library' });

    await press(tab, 'tab');

    expect(await screen.findByText('Add your first book')).toBeOnTheScreen();
  },
);

test('search ignores accents', async () => {
  await renderApp({ changes, path: 'library' });

  await search('bronte');

  expect(listTitles()).toEqual(['Villette']);
});

test('search finds a tag', async () => {
  await renderApp({ changes, path: 'library' });

  await search('cabins');

  expect(listTitles()).toEqual(['Walden']);
});

test('a search without a match in the tab leads to the tab that has one', async () => {
  await renderApp({ changes, path: 'library?status=want' });
  await search('stoker');

  await press('Show 1 in Finished');

  expect(listTitles()).toEqual(['Dracula']);
});

test('a did-not-finish book is labelled in the Finished tab', async () => {
  await renderApp({ changes, path: 'library?status=finished' });

  expect(await screen.findByText('Did not finish')).toBeOnTheScreen();
});

test('the sort order survives a restart', async () => {
  const app = await renderApp({ changes, path: 'library' });
  await press('Sort and layout');
  await press('Shortest first', 'radio');

  await (await app.restart()).openLink('library');

  expect(listTitles()).toEqual(['Walden', 'Villette']);
});
