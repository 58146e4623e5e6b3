/** Usage: npm run cli -- plan < requests.json */
import { text } from 'node:stream/consumers';

import { z } from 'zod';

import { getFirstDay } from '@/domain/planning/readingDays';
import { computeSchedule, type Goal } from '@/domain/planning/schedule';
import type { Milestone } from '@/domain/records';
import planning from '@/i18n/en/planning';

import { RefusalError } from '../command';

const requestSchema = z
  .object({
    today: z.iso.date(),
    total: z.number(),
    current: z.number().nullish(),
    lastLogDate: z.iso.date().nullish(),
    startDate: z.iso.date().nullish(),
    endDate: z.iso.date().nullish(),
    dailyPace: z.number().nullish(),
    excludedWeekdays: z.array(z.int().min(0).max(6)).nullish(),
    excludedDates: z.array(z.iso.date()).nullish(),
    distribution: z.enum(['fixed', 'even']).nullish(),
  })
  .refine(
    ({ endDate, dailyPace }) => (typeof endDate === 'string') !== (typeof dailyPace === 'number'),
    'Exactly one of endDate and dailyPace must be set.',
  )
  .refine(
    ({ today, startDate }) => (startDate ?? today) >= today,
    'startDate must not be before today.',
  );

type PlanOutput = { milestones: Milestone[] } | { error: string; code: string };

export function computePlan(request: unknown): PlanOutput {
  const { data, error: parseError } = requestSchema.safeParse(request);
  if (parseError) {
    const messages = parseError.issues.map(({ path, message }) => [...path, message].join(': '));
    return { error: messages.join(' '), code: 'invalidRequest' };
  }
  const goal: Goal = data.endDate
    ? { mode: 'endDate', endDate: data.endDate }
    : { mode: 'pace', dailyPace: data.dailyPace ?? NaN };
  const { schedule, error } = computeSchedule({
    goal,
    unit: 'pages',
    total: data.total,
    startValue: data.current ?? 0,
    startDate: data.startDate ?? getFirstDay(data.today, data.lastLogDate ?? null),
    distribution: data.distribution ?? 'fixed',
    excludedWeekdays: data.excludedWeekdays ?? [],
    excludedDates: data.excludedDates ?? [],
  });
  return schedule
    ? { milestones: schedule.milestones }
    : { error: planning.errors[error], code: error };
}

export async function run(): Promise<PlanOutput[]> {
  const requests: unknown = await text(process.stdin)
    .then(JSON.parse)
    .catch((error: Error) => {
      throw new RefusalError(`stdin is not valid JSON: ${error.message}`);
    });
  if (!Array.isArray(requests)) {
    throw new RefusalError('stdin must hold a JSON array of plan requests.');
  }
  return requests.map(computePlan);
}
