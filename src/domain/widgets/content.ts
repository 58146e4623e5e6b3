/** What a widget shows at a given time. The Swift widgets follow the same rules. */
import { getLocalDate } from '../dates';
import type { WidgetDate, WidgetQuote, WidgetSnapshot } from './snapshot';

/** Counts the periods since the epoch on the local clock, so a daily period starts at midnight. */
export function getPeriodIndex(now: Date, periodMinutes: number): number {
  return Math.floor((now.getTime() / 60_000 - now.getTimezoneOffset()) / periodMinutes);
}

export function getCurrentQuote(snapshot: WidgetSnapshot, now: Date): WidgetQuote | undefined {
  const { quotes, rotationMinutes } = snapshot;
  return quotes[getPeriodIndex(now, rotationMinutes) % quotes.length];
}

export function listCurrentDates({ dates }: WidgetSnapshot, now: Date): WidgetDate[] {
  const today = getLocalDate(now);
  return dates.filter(({ date }) => date >= today);
}
