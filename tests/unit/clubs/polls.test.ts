import { computePollResults } from '@/domain/clubs/polls';

test('the option with the most votes leads', () => {
  expect(computePollResults([3, 6, 2])).toEqual({
    voteCount: 11,
    percents: [27, 55, 18],
    leadingIndexes: [1],
  });
});

test('tied options all lead with equal percentages', () => {
  expect(computePollResults([1, 1, 1])).toMatchObject({
    percents: [33, 33, 33],
    leadingIndexes: [0, 1, 2],
  });
});

test('no option leads without votes', () => {
  expect(computePollResults([0, 0])).toMatchObject({ percents: [0, 0], leadingIndexes: [] });
});
