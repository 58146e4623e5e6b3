/** Which books, dates and quotes go into the snapshot. It stays small for any library. */
import { type AlertDate, listAlertDates } from '../alerts/alertDates';
import { DAY_MINUTES } from '../alerts/alertSettings';
import { getLocalDate } from '../dates';
import { getDisplayStatus } from '../library/status';
import { getLastLogDate } from '../progress/logs';
import type { Annotation, Book, LibraryData, WidgetQuoteSource } from '../records';
import { compareText } from '../text';
import { getPeriodIndex } from './content';

/** The rows of the largest widget. */
const MAX_ROW_COUNT = 5;
const MAX_QUOTE_COUNT = 200;
/** How many days the widget stays correct for while the app is not opened. */
const MAX_DAY_COUNT = 60;

/** The books being read, most recently logged first. */
export function selectWidgetBooks({ books, logsByBookId }: LibraryData): Book[] {
  return [...books.values()]
    .filter((book) => getDisplayStatus(book) === 'reading')
    .map((book) => ({ book, date: getLastLogDate(logsByBookId.get(book.id) ?? []) ?? '' }))
    .sort((left, right) => compareText(right.date, left.date))
    .slice(0, MAX_ROW_COUNT)
    .map(({ book }) => book);
}

/** A start or finish date is left out, because a milestone falls on it. */
export function selectWidgetDates(data: LibraryData, now: Date): AlertDate[] {
  const today = getLocalDate(now);
  const datesByDay = new Map<string, AlertDate[]>();
  for (const alertDate of listAlertDates(data)) {
    const { date } = alertDate.target;
    const dayDates = datesByDay.get(date) ?? [];
    const isRedundant = alertDate.kind === 'start' || alertDate.kind === 'finish';
    if (date >= today && !isRedundant && dayDates.length < MAX_ROW_COUNT) {
      datesByDay.set(date, [...dayDates, alertDate]);
    }
  }
  return [...datesByDay]
    .sort(([left], [right]) => compareText(left, right))
    .slice(0, MAX_DAY_COUNT)
    .flatMap(([, dayDates]) => dayDates);
}

/** The chosen source, or null for all quotes, also after the chosen book is removed. */
export function getQuoteSource({
  profile,
  books,
}: Pick<LibraryData, 'profile' | 'books'>): WidgetQuoteSource | null {
  const source = profile.widgetQuoteSource;
  return source?.kind === 'book' && !books.has(source.bookId) ? null : source;
}

export function listSourceQuotes(
  annotations: LibraryData['annotations'],
  source: WidgetQuoteSource | null,
): Annotation[] {
  return [...annotations.values()].filter(
    ({ type, text, isFavorite, bookId }) =>
      type === 'quote' &&
      text.trim() !== '' &&
      (source === null || (source.kind === 'book' ? bookId === source.bookId : isFavorite)),
  );
}

/** Random ids shuffle the quotes. Past the limit, each day takes the next slice of them. */
export function selectWidgetQuotes(data: LibraryData, now: Date): Annotation[] {
  const quotes = listSourceQuotes(data.annotations, getQuoteSource(data)).sort((left, right) =>
    compareText(left.id, right.id),
  );
  if (quotes.length <= MAX_QUOTE_COUNT) {
    return quotes;
  }
  const start = (getPeriodIndex(now, DAY_MINUTES) * MAX_QUOTE_COUNT) % quotes.length;
  return [...quotes.slice(start), ...quotes.slice(0, start)].slice(0, MAX_QUOTE_COUNT);
}
