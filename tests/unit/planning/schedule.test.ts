import { addDays } from '@/domain/dates';
import { findReadingDay, getFirstDay, NO_EXCLUSIONS, WEEKEND } from '@/domain/planning/readingDays';
import { computeSchedule, countSpareDays, type ScheduleInput } from '@/domain/planning/schedule';

import { TODAY } from '../../support/records';

const TOMORROW = '2027-01-12';
const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

const byDate = (endDate: string) => ({ mode: 'endDate', endDate }) as const;
const atPace = (dailyPace: number) => ({ mode: 'pace', dailyPace }) as const;

function compute(fields: Partial<ScheduleInput>) {
  return computeSchedule({
    ...NO_EXCLUSIONS,
    unit: 'pages',
    total: 300,
    startValue: 0,
    startDate: TOMORROW,
    goal: byDate('2027-01-21'),
    distribution: 'fixed',
    ...fields,
  });
}

const listTargets = (fields: Partial<ScheduleInput>) =>
  compute(fields).schedule?.milestones.map(({ targetValue }) => targetValue);

describe('the first day', () => {
  test.each([
    ['tomorrow for a book without logs', null, TOMORROW],
    ['tomorrow after a log dated today', TODAY, TOMORROW],
    ['today when the last log is older', '2027-01-10', TODAY],
  ])('is %s', (_, lastLogDate, expected) => {
    expect(getFirstDay(TODAY, lastLogDate)).toBe(expected);
  });
});

describe('an end date', () => {
  test('rounds the daily amount up and caps the last target', () => {
    expect(listTargets({ excludedWeekdays: WEEKEND })).toEqual([
      38, 76, 114, 152, 190, 228, 266, 300,
    ]);
  });

  test('starting today adds a reading day', () => {
    expect(listTargets({ excludedWeekdays: WEEKEND, startDate: TODAY })).toEqual([
      34, 68, 102, 136, 170, 204, 238, 272, 300,
    ]);
  });

  test('an excluded date redistributes the reading', () => {
    const { schedule } = compute({ goal: byDate('2027-01-14'), excludedDates: ['2027-01-13'] });
    expect(schedule?.milestones).toEqual([
      { date: '2027-01-12', targetValue: 150 },
      { date: '2027-01-14', targetValue: 300 },
    ]);
  });

  test('a fixed distribution of 24 chapters over 60 days leaves 36 days spare', () => {
    const { schedule } = compute({ total: 24, goal: byDate(addDays(TOMORROW, 59)) });
    expect(countSpareDays(schedule!)).toBe(36);
  });

  test('an even distribution omits the days that add nothing', () => {
    const { schedule } = compute({ total: 2, goal: byDate('2027-01-16'), distribution: 'even' });
    expect(schedule?.milestones).toEqual([
      { date: '2027-01-14', targetValue: 1 },
      { date: '2027-01-16', targetValue: 2 },
    ]);
  });
});

describe('a daily pace', () => {
  test('ends on the date of the last milestone', () => {
    const { schedule } = compute({ goal: atPace(70), excludedWeekdays: WEEKEND });
    expect(schedule?.endDate).toBe('2027-01-18');
  });

  test('ignores the even distribution', () => {
    expect(listTargets({ goal: atPace(140), distribution: 'even' })).toEqual([140, 280, 300]);
  });
});

test.each<[string, Partial<ScheduleInput>, string]>([
  ['an end date before the start', { goal: byDate(TODAY) }, 'noReadingDays'],
  ['every weekday excluded', { excludedWeekdays: EVERY_WEEKDAY }, 'noReadingDays'],
  ['a pace without days', { goal: atPace(10), excludedWeekdays: EVERY_WEEKDAY }, 'noReadingDays'],
  ['a book at its total', { startValue: 300 }, 'complete'],
  ['a start past the total', { startValue: 301 }, 'invalidStartValue'],
  ['a total of 0', { total: 0 }, 'invalidTotal'],
  ['a fractional total', { total: 10.5 }, 'invalidTotal'],
  ['a total above the limit', { total: 100_001 }, 'invalidTotal'],
  ['a pace of 0', { goal: atPace(0) }, 'invalidPace'],
  ['an end date after five years', { goal: byDate('9999-12-31') }, 'tooLong'],
  ['a pace that needs over five years', { total: 100_000, goal: atPace(1) }, 'tooLong'],
])('refuses %s', (_, fields, error) => {
  expect(compute(fields)).toEqual({ error });
});

test('findReadingDay skips excluded days', () => {
  const exclusions = { excludedWeekdays: WEEKEND, excludedDates: ['2027-01-13'] };
  expect(findReadingDay(TOMORROW, 5, exclusions)).toBe('2027-01-19');
});
