import isEqual from 'fast-deep-equal';

import { type BuildChanges, type Change, type EditContext, putRecord } from '../changes';
import { type BookRecords, getBookRecords } from '../planning/replan';
import type { Book, LibraryData, ProgressLog } from '../records';
import { appendLogs, createMissingBaseline, createRetraction } from './logProgress';

/** Voids `log`, and brings back a copy of the log that it replaced. */
function invertLog(
  log: ProgressLog,
  previousLogs: readonly ProgressLog[],
  context: EditContext,
): ProgressLog {
  const replaced = previousLogs.find(({ id }) => id === log.replacesLogId);
  return replaced
    ? { ...replaced, id: context.createId(), replacesLogId: log.id }
    : createRetraction(log, context);
}

/** The previous values of the fields in which `edited` differs. */
function pickRevertedFields(previous: Book, edited: Book): Partial<Book> {
  return Object.fromEntries(
    Object.entries(previous).filter(
      ([field, value]) => !isEqual(value, edited[field as keyof Book]),
    ),
  );
}

function revertBook(
  current: BookRecords,
  previous: BookRecords,
  { edited, newLogs }: { edited: Book; newLogs: ProgressLog[] },
  context: EditContext,
): Change[] {
  const book = { ...current.book, ...pickRevertedFields(previous.book, edited) };
  const inverseLogs = newLogs.map((log) => invertLog(log, previous.logs, context));
  // Once a read has logs, `current` comes from them, so progress that had none needs one.
  const baselineLogs = newLogs.length > 0 ? createMissingBaseline(previous, context) : [];
  return appendLogs({ book, logs: current.logs }, [...inverseLogs, ...baselineLogs]);
}

function invertChanges(changes: readonly Change[], before: LibraryData): BuildChanges {
  const puts = changes.filter((change) => change.kind === 'put');
  const logs = puts.flatMap((put) => (put.type === 'log' ? [put.record] : []));
  return (data, context) =>
    puts.flatMap((put) => {
      const { id } = put.record;
      const current = getBookRecords(data, id);
      const previous = getBookRecords(before, id);
      if (!current || !previous) {
        return [];
      }
      if (put.type === 'book') {
        const newLogs = logs.filter((log) => log.bookId === id);
        return revertBook(current, previous, { edited: put.record, newLogs }, context);
      }
      return [putRecord('plan', previous.plan ?? { id, schedule: null, archivedMilestones: [] })];
    });
}

export interface UndoableEdit {
  build: BuildChanges;
  /** Reverses what `build` changed. Logs are voided, never deleted. */
  undo: BuildChanges;
}

/** Pairs an edit of existing books, their plans and their logs with its inverse. */
export function withUndo(build: BuildChanges): UndoableEdit {
  let inverse: BuildChanges = () => [];
  return {
    build(data, context) {
      const changes = build(data, context);
      inverse = invertChanges(changes, data);
      return changes;
    },
    undo: (data, context) => inverse(data, context),
  };
}
