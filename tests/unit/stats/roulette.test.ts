import { buildReel, filterCandidates } from '@/domain/roulette/roulette';

import { buildBook } from '../../support/records';

test('equal shares of the random range stop the reel on each candidate', () => {
  const picks = Array.from({ length: 6 }, (_, step) =>
    buildReel(['a'], ['a', 'b', 'c'], 10, step / 6).at(-1),
  );

  expect(picks).toEqual(['a', 'a', 'b', 'b', 'c', 'c']);
});

test.each([
  ['short', [249]],
  ['medium', [250, 500]],
  ['long', [501]],
] as const)('the %s filter keeps page counts %j', (length, expected) => {
  const books = [null, 249, 250, 500, 501].map((pageCount) => buildBook({ pageCount }));

  expect(filterCandidates(books, { length, genre: null }).map((book) => book.pageCount)).toEqual(
    expected,
  );
});
