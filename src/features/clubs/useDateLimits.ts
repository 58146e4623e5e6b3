import { MAX_YEARS_FROM_NOW } from '@/domain/clubs/limits';
import { addMonths } from '@/domain/dates';
import type { CalendarDate } from '@/domain/records';
import { useToday } from '@/runtime/hooks';

/** The dates that a picker offers for a read, an event or a poll. */
export function useDateLimits(): { minimumDate: CalendarDate; maximumDate: CalendarDate } {
  const today = useToday();
  const monthCount = MAX_YEARS_FROM_NOW * 12;
  return { minimumDate: addMonths(today, -monthCount), maximumDate: addMonths(today, monthCount) };
}
