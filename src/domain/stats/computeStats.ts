import { addDays } from '../dates';
import type { CalendarDate } from '../records';
import { computeCurrentStreak, computeLongestStreak } from './streak';
import { type PeriodSummary, type StatsData, summarizePeriod } from './summary';

export const PERIODS = [30, 365, 'all'] as const;
export type Period = (typeof PERIODS)[number];

export interface Stats {
  summaries: Record<Period, PeriodSummary>;
  currentStreak: number;
  longestStreak: number;
}

/** The first of the `dayCount` days that end today. */
export function getPeriodStart(dayCount: number, today: CalendarDate): CalendarDate {
  return addDays(today, 1 - dayCount);
}

export function computeStats(data: StatsData, today: CalendarDate): Stats {
  return {
    summaries: {
      30: summarizePeriod(data, getPeriodStart(30, today), today),
      365: summarizePeriod(data, getPeriodStart(365, today), today),
      all: summarizePeriod(data, null, today),
    },
    currentStreak: computeCurrentStreak(data, today),
    longestStreak: computeLongestStreak(data),
  };
}
