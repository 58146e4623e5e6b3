import { createBookSearch } from '@/domain/library/search';

import { buildBook } from '../../support/records';

const villette = buildBook({
  title: 'Villette',
  authors: ['Charlotte Brontë'],
  tags: ['book-club'],
});
const warden = buildBook({
  title: 'The Warden',
  authors: ['Anthony Trollope'],
  series: 'Barsetshire, #1',
  isbn: '9780141439549',
});

test.each([
  ['an author without the accent', 'BRONTE', [villette]],
  ['a tag', 'book-club', [villette]],
  ['a series', 'barset', [warden]],
  ['an ISBN', '9780141439549', [warden]],
  ['words from the title and the author', 'trollope warden', [warden]],
  ['only spaces', '  ', [villette, warden]],
])('a query of %s finds its books', (_, query, expected) => {
  expect(createBookSearch([villette, warden])(query)).toEqual(expected);
});

test('deleting characters widens the results again', () => {
  const searchBooks = createBookSearch([villette, warden]);
  searchBooks('the');
  expect(searchBooks('t')).toEqual([villette, warden]);
});
