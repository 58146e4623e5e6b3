import type { BuildChanges } from '../changes';
import { appendLogs, createBaselineLogs } from '../progress/logProgress';
import { hasLoggedReading } from '../progress/logs';
import { applyScale } from '../progress/units';
import { getBookRecords, replaceSchedule } from './replan';
import { computeSchedule, type ScheduleInput } from './schedule';

/**
 * Creates or replaces a book's schedule, adopts its unit and total, and resumes a paused book.
 * Until reading has been logged, `startValue` becomes the baseline; afterwards it is `current`.
 */
export function savePlan(bookId: string, input: ScheduleInput): BuildChanges {
  return (data, context) => {
    const records = getBookRecords(data, bookId);
    if (!records || records.book.status === 'finished') {
      return [];
    }
    const { logs } = records;
    const book = { ...applyScale(records.book, logs, input), isPaused: false };
    const startValue = hasLoggedReading(book, logs) ? book.progress.current : input.startValue;
    const { schedule } = computeSchedule({ ...input, startValue });
    if (!schedule) {
      return [];
    }
    const baseline = { value: startValue, total: schedule.total };
    const baselineLogs = createBaselineLogs({ ...records, book }, baseline, context);
    return [
      ...appendLogs({ book, logs }, baselineLogs),
      replaceSchedule(records, schedule, context),
    ];
  };
}
