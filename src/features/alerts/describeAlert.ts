import type { AlertDate } from '@/domain/alerts/alertDates';
import { type AlertTiming, DAY_MINUTES } from '@/domain/alerts/alertSettings';
import type { PendingAlert } from '@/domain/alerts/pendingAlerts';
import { getLocalDate, getLocalTime } from '@/domain/dates';
import { truncateText } from '@/domain/import/cells/text';
import type { Annotation, LibraryData } from '@/domain/records';
import type { ScheduledNotification } from '@/platform/alerts';
import type { Runtime } from '@/runtime/getRuntime';

const MAX_TITLE_LENGTH = 120;
const MAX_QUOTE_LENGTH = 400;

export type Localization = Pick<Runtime, 'i18n' | 'format'>;

/** Returns `text` as one line of at most `maxLength` UTF-16 units. */
export function formatLine(text: string, maxLength = MAX_TITLE_LENGTH): string {
  const line = text.replace(/\s+/g, ' ').trim();
  return line.length <= maxLength ? line : `${truncateText(line, maxLength - 1).trimEnd()}…`;
}

export function describeDate(
  alertDate: AlertDate,
  { i18n, format }: Localization,
): { title: string; detail: string; path: string } {
  const t = i18n.getFixedT(null, 'alerts');
  if (alertDate.kind === 'club') {
    const { clubDate } = alertDate;
    const time =
      clubDate.kind === 'event' ? format.formatTime(getLocalTime(new Date(clubDate.startsAt))) : '';
    const detail = t(`subject.${clubDate.kind}`, { time, club: formatLine(clubDate.clubName) });
    return { title: formatLine(clubDate.title), detail, path: `clubs/${clubDate.clubId}` };
  }
  const book = { title: formatLine(alertDate.book.title), path: `books/${alertDate.book.id}` };
  if (alertDate.kind !== 'milestone') {
    return { ...book, detail: t(`subject.${alertDate.kind}`) };
  }
  const { targetValue, schedule } = alertDate;
  const position = format.formatPosition(targetValue, schedule.unit);
  const key = targetValue < schedule.total ? 'subject.milestone' : 'subject.lastMilestone';
  return { ...book, detail: t(key, { position }) };
}

export function describeQuote(
  quote: Annotation,
  books: LibraryData['books'],
): { text: string; attribution: string; path: string } {
  return {
    text: formatLine(quote.text, MAX_QUOTE_LENGTH),
    attribution: formatLine(books.get(quote.bookId)?.title ?? ''),
    path: `annotations/editor?annotationId=${quote.id}`,
  };
}

/** "On the day", "1 hour before", "2 days before". */
export function describeOffset(offsetMinutes: number, { i18n }: Localization): string {
  const t = i18n.getFixedT(null, 'alerts');
  if (offsetMinutes === 0) {
    return t('offset.none');
  }
  if (offsetMinutes % DAY_MINUTES === 0) {
    return t('offset.days', { count: offsetMinutes / DAY_MINUTES });
  }
  return offsetMinutes % 60 === 0
    ? t('offset.hours', { count: offsetMinutes / 60 })
    : t('offset.minutes', { count: offsetMinutes });
}

/** "1 day before at 19:00", "1 hour before 18:30". */
export function describeTiming(timing: AlertTiming, localization: Localization): string {
  const { i18n, format } = localization;
  const key =
    timing.offsetMinutes % DAY_MINUTES === 0 ? 'alerts:timing.at' : 'alerts:timing.before';
  const offset = describeOffset(timing.offsetMinutes, localization);
  return i18n.t(key, { offset, time: format.formatTime(timing.time) });
}

export function buildNotification(
  { id, fireAt, subject }: PendingAlert,
  books: LibraryData['books'],
  localization: Localization,
): ScheduledNotification {
  const t = localization.i18n.getFixedT(null, 'alerts');
  if (subject.kind === 'quote') {
    const { path, ...quote } = describeQuote(subject.quote, books);
    const body = t('notification.quoteBody', quote);
    return { id, fireAt, category: 'quote', title: t('subject.quote'), body, path };
  }
  const { title, detail, path } = describeDate(subject, localization);
  const fireDate = getLocalDate(new Date(fireAt));
  const day = localization.format.formatRelativeDate(subject.target.date, fireDate);
  const category = subject.kind === 'milestone' ? 'milestone' : 'date';
  return { id, fireAt, category, title, body: t('notification.dateBody', { day, detail }), path };
}
