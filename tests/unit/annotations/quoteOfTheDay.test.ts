import { getQuoteOfTheDay } from '@/domain/annotations/quoteOfTheDay';
import { addDays, listDates } from '@/domain/dates';
import type { Annotation } from '@/domain/records';

import { buildAnnotation, buildBook, indexById, TODAY } from '../../support/records';

const book = buildBook();
const dates = listDates(TODAY, addDays(TODAY, 199));
const quotes = Array.from({ length: 10 }, (_, index) =>
  buildAnnotation(book, { id: `${index}a1b2c3d-0000-4000-8000-00000000000${index}` }),
);

function pickQuote(annotations: Annotation[], date = TODAY) {
  return getQuoteOfTheDay(indexById(annotations), date);
}

test('notes and quotes without text are never picked', () => {
  const note = buildAnnotation(book, { type: 'note' });
  const photo = buildAnnotation(book, { text: '', imageMediaId: 'photo' });

  expect(pickQuote([note, photo])).toBeNull();
});

test('a favourite is picked on every day', () => {
  const favorite = buildAnnotation(book, { isFavorite: true });

  expect(new Set(dates.map((date) => pickQuote([...quotes, favorite], date)))).toEqual(
    new Set([favorite]),
  );
});

test('without favourites every quote is picked on some day', () => {
  expect(new Set(dates.map((date) => pickQuote(quotes, date))).size).toBe(quotes.length);
});

test('the order in which a device received the quotes does not matter', () => {
  expect(pickQuote([...quotes].reverse())).toBe(pickQuote(quotes));
});

test('deleting another quote keeps the pick', () => {
  const expected = pickQuote(quotes);

  for (const deleted of quotes.filter((quote) => quote !== expected)) {
    expect(pickQuote(quotes.filter((quote) => quote !== deleted))).toBe(expected);
  }
});

test.each(['2027-01-10T10:00:00.000Z', '2027-01-12T11:59:00.000Z'])(
  'a favourite added at %s, which is today in some time zone, keeps the pick',
  (createdAt) => {
    const added = buildAnnotation(book, { isFavorite: true, createdAt });

    expect(pickQuote([...quotes, added])).toBe(pickQuote(quotes));
  },
);

test('the first quote of a library is picked at once and stays for the day', () => {
  const first = buildAnnotation(book, { createdAt: `${TODAY}T08:00:00.000Z` });
  const second = buildAnnotation(book, { createdAt: `${TODAY}T09:00:00.000Z` });

  expect(pickQuote([second, first])).toBe(first);
});
