import { getCoverDesign } from '@/components/cover/coverDesign';
import { getProgressFraction } from '@/domain/library/status';
import type { Book, LibraryData } from '@/domain/records';
import {
  selectWidgetBooks,
  selectWidgetDates,
  selectWidgetQuotes,
} from '@/domain/widgets/selection';
import { SNAPSHOT_VERSION, type WidgetBook, type WidgetSnapshot } from '@/domain/widgets/snapshot';
import {
  describeDate,
  describeQuote,
  type Localization,
  formatLine,
} from '@/features/alerts/describeAlert';

function describeBook(book: Book, { format }: Localization): WidgetBook {
  const { palette } = getCoverDesign(book);
  const fraction = getProgressFraction(book);
  const percent = format.formatAmount(Math.floor(fraction * 100), 'percent');
  return {
    title: formatLine(book.title),
    progressLabel: book.progress.total === null ? '' : percent,
    fraction,
    coverColor: palette.background,
    motifColor: palette.motif,
  };
}

export function buildSnapshot(
  data: LibraryData,
  now: Date,
  localization: Localization,
): WidgetSnapshot {
  return {
    version: SNAPSHOT_VERSION,
    books: selectWidgetBooks(data).map((book) => describeBook(book, localization)),
    dates: selectWidgetDates(data, now).map((alertDate) => {
      const { date } = alertDate.target;
      const { title, detail } = describeDate(alertDate, localization);
      return { date, dateLabel: localization.format.formatDate(date), title, detail };
    }),
    quotes: selectWidgetQuotes(data, now).map((quote) => describeQuote(quote, data.books)),
    rotationMinutes: data.profile.widgetRotationMinutes,
  };
}
