import { getQuoteOfTheDay } from '../annotations/quoteOfTheDay';
import { addDays, getLocalDate, listDates } from '../dates';
import type { Annotation, CalendarDate, LibraryData } from '../records';
import { type AlertDate, getAlertId, listAlertDates } from './alertDates';
import { getAlertTiming, getFireAt } from './alertSettings';

/** Android keeps 50 pending notifications and iOS 64. Later ones follow as these fire. */
const MAX_PENDING_COUNT = 48;
const QUOTE_DAY_COUNT = 14;
export const SNOOZE_MS = 60 * 60 * 1000;

const SNOOZE_SUFFIX = ':snoozed';

type Annotations = LibraryData['annotations'];

const quoteCache = new WeakMap<Annotations, Map<CalendarDate, Annotation | null>>();

export type AlertSubject = AlertDate | { kind: 'quote'; quote: Annotation };

export interface PendingAlert {
  id: string;
  /** In milliseconds since the epoch. */
  fireAt: number;
  subject: AlertSubject;
}

export type Snooze = Pick<PendingAlert, 'id' | 'fireAt'>;

export function isSnoozeId(id: string): boolean {
  return id.endsWith(SNOOZE_SUFFIX);
}

/** A snooze has an id of its own, so it never replaces a later alert for the same date. */
export function getSnoozeId(id: string): string {
  return isSnoozeId(id) ? id : id + SNOOZE_SUFFIX;
}

/** Finds the date of an alert or a snooze. Undefined when progress or a replan made it stale. */
export function findAlertDate(alertDates: readonly AlertDate[], id: string): AlertDate | undefined {
  const alertId = isSnoozeId(id) ? id.slice(0, -SNOOZE_SUFFIX.length) : id;
  return alertDates.find((alertDate) => getAlertId(alertDate) === alertId);
}

/** A start or finish alert is dropped when that day's milestone alert fires at the same time. */
function isDuplicate(data: LibraryData, { kind, target }: AlertDate, fireAt: number): boolean {
  if (kind !== 'start' && kind !== 'finish') {
    return false;
  }
  const milestoneTiming = getAlertTiming(data, { ...target, targetType: 'milestone' });
  return milestoneTiming !== null && getFireAt(target.date, milestoneTiming) === fireAt;
}

function listDateAlerts(data: LibraryData, alertDates: readonly AlertDate[]): PendingAlert[] {
  return alertDates.flatMap((subject) => {
    const timing = getAlertTiming(data, subject.target);
    if (!timing) {
      return [];
    }
    const fireAt = getFireAt(subject.target.date, timing);
    return isDuplicate(data, subject, fireAt) ? [] : [{ id: getAlertId(subject), fireAt, subject }];
  });
}

/** Picking a quote hashes every quote, so it is repeated only after the annotations change. */
function getCachedQuote(annotations: Annotations, date: CalendarDate): Annotation | null {
  const quotesByDate = quoteCache.get(annotations) ?? new Map<CalendarDate, Annotation | null>();
  quoteCache.set(annotations, quotesByDate);
  if (!quotesByDate.has(date)) {
    quotesByDate.set(date, getQuoteOfTheDay(annotations, date));
  }
  return quotesByDate.get(date) ?? null;
}

/** A repeating notification has fixed text, so each day's quote is scheduled separately. */
function listQuoteAlerts({ profile, annotations }: LibraryData, now: Date): PendingAlert[] {
  const time = profile.quoteTime;
  if (time === null) {
    return [];
  }
  const today = getLocalDate(now);
  return listDates(today, addDays(today, QUOTE_DAY_COUNT - 1)).flatMap((date) => {
    const quote = getCachedQuote(annotations, date);
    const fireAt = getFireAt(date, { time, offsetMinutes: 0 });
    return quote ? [{ id: `quote:${date}`, fireAt, subject: { kind: 'quote', quote } }] : [];
  });
}

/** Lists the notifications that should be pending at `now`, in firing order. */
export function listPendingAlerts(
  data: LibraryData,
  now: Date,
  snoozes: readonly Snooze[] = [],
): PendingAlert[] {
  const alertDates = listAlertDates(data);
  const snoozedAlerts = snoozes.flatMap(({ id, fireAt }) => {
    const subject = findAlertDate(alertDates, id);
    const isEnabled = subject && getAlertTiming(data, subject.target) !== null;
    return isEnabled ? [{ id, fireAt, subject }] : [];
  });
  return [...snoozedAlerts, ...listDateAlerts(data, alertDates), ...listQuoteAlerts(data, now)]
    .filter(({ fireAt }) => fireAt > now.getTime())
    .sort((left, right) => left.fireAt - right.fireAt)
    .slice(0, MAX_PENDING_COUNT);
}
