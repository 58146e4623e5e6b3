import type { Annotation, CalendarDate } from '../records';
import { compareText, hashText } from '../text';

/** A calendar date begins first in UTC+14. */
const MAX_UTC_OFFSET_MS = 14 * 60 * 60 * 1000;

function findMinimum<Item>(items: Item[], compare: (left: Item, right: Item) => number): Item {
  return items.reduce((minimum, item) => (compare(item, minimum) < 0 ? item : minimum));
}

/**
 * Picks a favourite quote, or any quote when there is no favourite. Null without quotes.
 *
 * The quote with the lowest hash of `date` and its id wins (rendezvous hashing), so every device
 * agrees and deleting another quote changes nothing. Quotes created after `date` began in any
 * time zone take part from a later date; if there are no others, the oldest is picked.
 */
export function getQuoteOfTheDay(
  annotations: ReadonlyMap<string, Annotation>,
  date: CalendarDate,
): Annotation | null {
  const quotes = [...annotations.values()].filter(
    ({ type, text }) => type === 'quote' && text.trim() !== '',
  );
  if (quotes.length === 0) {
    return null;
  }
  const cutoff = new Date(Date.parse(date) - MAX_UTC_OFFSET_MS).toISOString();
  const earlierQuotes = quotes.filter((quote) => quote.createdAt < cutoff);
  if (earlierQuotes.length === 0) {
    return findMinimum(
      preferFavorites(quotes),
      (left, right) =>
        compareText(left.createdAt, right.createdAt) || compareText(left.id, right.id),
    );
  }
  const ranked = preferFavorites(earlierQuotes).map((quote) => ({
    quote,
    rank: hashText(`${date}:${quote.id}`),
  }));
  return findMinimum(
    ranked,
    (left, right) => left.rank - right.rank || compareText(left.quote.id, right.quote.id),
  ).quote;
}

function preferFavorites(quotes: Annotation[]): Annotation[] {
  const favorites = quotes.filter((quote) => quote.isFavorite);
  return favorites.length > 0 ? favorites : quotes;
}
