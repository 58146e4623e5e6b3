import { addDays } from '../dates';
import { convertToBookUnit, listCurrentLogs } from '../progress/logs';
import type { CalendarDate } from '../records';
import { listPrecedingMilestones } from './milestones';
import type { BookRecords } from './replan';
import { listMilestoneRanges, type MilestoneRange } from './schedule';
import { getSchedule } from './status';

/** The progress at the end of `date`. */
export interface SeriesPoint {
  date: CalendarDate;
  value: number;
}

function listPoints({ date, startValue, targetValue }: MilestoneRange): SeriesPoint[] {
  return [
    { date: addDays(date, -1), value: startValue },
    { date, value: targetValue },
  ];
}

/** The targets of the current read in the book's unit. A replan starts a new line. */
export function listPlannedLines({ book, plan }: BookRecords): SeriesPoint[][] {
  const schedule = getSchedule(book, plan);
  const rangesByDate = new Map<CalendarDate, MilestoneRange>();
  for (const { date, startValue, targetValue, unit, total } of listPrecedingMilestones(
    book,
    plan,
  )) {
    const convert = (value: number) => convertToBookUnit({ value, unit, total }, book);
    rangesByDate.set(date, {
      date,
      startValue: convert(startValue),
      targetValue: convert(targetValue),
    });
  }
  for (const range of schedule ? listMilestoneRanges(schedule) : []) {
    rangesByDate.set(range.date, range);
  }

  const lines: SeriesPoint[][] = [];
  for (const date of [...rangesByDate.keys()].sort()) {
    const range = rangesByDate.get(date)!;
    const line = lines.at(-1);
    if (line?.at(-1)?.value === range.startValue) {
      line.push(...listPoints(range));
    } else {
      lines.push(listPoints(range));
    }
  }
  return lines;
}

/** The logged progress of the current read, extended to `lastDate`. Empty without reading. */
export function listActualPoints(
  { book, logs }: BookRecords,
  lastDate: CalendarDate | null,
): SeriesPoint[] {
  const valuesByDate = new Map<CalendarDate, number>();
  let startValue = 0;
  for (const log of listCurrentLogs(book, logs)) {
    const value = convertToBookUnit(log, book);
    if (log.kind === 'baseline') {
      startValue = value;
    } else {
      valuesByDate.set(log.date, value);
    }
  }

  const points: SeriesPoint[] = [];
  for (const [date, targetValue] of valuesByDate) {
    points.push(...listPoints({ date, startValue, targetValue }));
    startValue = targetValue;
  }
  const lastPoint = points.at(-1);
  return lastPoint && lastDate && lastPoint.date < lastDate
    ? [...points, { ...lastPoint, date: lastDate }]
    : points;
}
