import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '@/domain/dates';
import {
  getDailyPace,
  getFinishDate,
  type MilestoneRange,
  type ScheduleDraft,
} from '@/domain/planning/schedule';
import type { CalendarDate, ProgressUnit } from '@/domain/records';
import { useFormat } from '@/i18n/format';
import { useToday } from '@/runtime/hooks';

interface PlanText {
  /** A date for the middle of a sentence: "tomorrow", "Thu 21 Jan". */
  formatDay(date: CalendarDate): string;
  /** "pages 39–76", "chapter 3", "10–20%". */
  formatRange(range: MilestoneRange, unit: ProgressUnit): string;
  /** "38 pages a day", "37–38 pages a day", "1 chapter every 2–3 days". */
  formatPace(dailyPace: number, unit: ProgressUnit): string;
  /** "38 pages a day · finishes Thu 21 Jan". */
  formatSummary(schedule: ScheduleDraft): string;
}

export function usePlanText(): PlanText {
  const { t } = useTranslation('planning');
  const format = useFormat();
  const today = useToday();

  function formatDay(date: CalendarDate): string {
    const text = format.formatRelativeDate(date, today);
    return Math.abs(countDaysBetween(today, date)) <= 1 ? text.toLowerCase() : text;
  }

  function formatPace(dailyPace: number, unit: ProgressUnit): string {
    if (dailyPace < 1) {
      // Rounding removes the floating-point error of the reciprocal.
      const interval = Number((1 / dailyPace).toFixed(6));
      const days = [...new Set([Math.floor(interval), Math.ceil(interval)])].join('–');
      return t('pace.every', { amount: format.formatAmount(1, unit), days });
    }
    const amount = format.formatAmount(Math.ceil(dailyPace), unit);
    return Number.isInteger(dailyPace)
      ? t('pace.daily', { amount })
      : t('pace.dailyRange', { low: format.formatNumber(Math.floor(dailyPace)), amount });
  }

  return {
    formatDay,
    formatPace,
    formatRange({ startValue, targetValue }, unit) {
      const first = unit === 'percent' ? startValue : startValue + 1;
      return first === targetValue
        ? format.formatPosition(targetValue, unit)
        : t(`range.${unit}`, {
            first: format.formatNumber(first),
            last: format.formatNumber(targetValue),
          });
    },
    formatSummary: (schedule) =>
      t('summary', {
        pace: formatPace(getDailyPace(schedule), schedule.unit),
        date: formatDay(getFinishDate(schedule)),
      }),
  };
}
