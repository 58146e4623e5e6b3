import type { Annotation, CalendarDate } from '../records';
import { hashText } from '../text';

/** A calendar date begins first in UTC+14. */
const MAX_UTC_OFFSET_MS = 14 * 60 * 60 * 1000;

/** Alerts ask for many dates after each edit. Records are immutable, so their hashes are kept. */
const idHashes = new WeakMap<Annotation, number>();

function getRank(quote: Annotation, dateHash: number): number {
  let idHash = idHashes.get(quote);
  if (idHash === undefined) {
    idHash = hashText(quote.id);
    idHashes.set(quote, idHash);
  }
  // Multiplicative hashing, so that each date orders the quotes differently.
  return Math.imul(idHash ^ dateHash, 0x9e3779b1);
}

/** Returns the favourite with the lowest key, or else the quote with it. Ids break ties. */
function pickLowest(
  quotes: Annotation[],
  getKey: (quote: Annotation) => number,
): Annotation | null {
  const favorites = quotes.filter((quote) => quote.isFavorite);
  let lowest: Annotation | null = null;
  let lowestKey = 0;
  for (const quote of favorites.length > 0 ? favorites : quotes) {
    const key = getKey(quote);
    if (lowest === null || key < lowestKey || (key === lowestKey && quote.id < lowest.id)) {
      lowest = quote;
      lowestKey = key;
    }
  }
  return lowest;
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
    ({ type, text }) => type === 'quote' && text !== '',
  );
  const cutoff = new Date(Date.parse(date) - MAX_UTC_OFFSET_MS).toISOString();
  const earlierQuotes = quotes.filter((quote) => quote.createdAt < cutoff);
  const dateHash = hashText(date);
  return (
    pickLowest(earlierQuotes, (quote) => getRank(quote, dateHash)) ??
    pickLowest(quotes, (quote) => Date.parse(quote.createdAt))
  );
}
