import isEqual from 'fast-deep-equal';

import { type BuildChanges, type Change, type EditContext, putRecord } from '../changes';
import type { Book, LibraryData, ProgressLog } from '../records';
import { appendLogs, createRetraction } from './logProgress';

/** Voids `log`, and brings back a copy of the log that it replaced. */
function invertLog(log: ProgressLog, before: LibraryData, context: EditContext): ProgressLog {
  const replaced = before.logsByBookId.get(log.bookId)?.find(({ id }) => id === log.replacesLogId);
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

function invertChanges(changes: readonly Change[], before: LibraryData): BuildChanges {
  const puts = changes.filter((change) => change.kind === 'put');
  const newLogs = puts.flatMap((put) => (put.type === 'log' ? [put.record] : []));
  return (data, context) =>
    puts.flatMap((put) => {
      const { id } = put.record;
      const book = data.books.get(id);
      const previous = before.books.get(id);
      if (!book || !previous) {
        return [];
      }
      if (put.type !== 'book') {
        const emptyPlan = { id, schedule: null, archivedMilestones: [] };
        return [putRecord('plan', before.plans.get(id) ?? emptyPlan)];
      }
      // A baseline that only recorded the existing `current` stays, since it now carries it.
      const inverseLogs = newLogs
        .filter((log) => log.bookId === id && !isImplicitBaseline(log, previous))
        .map((log) => invertLog(log, before, context));
      const reverted = { ...book, ...pickRevertedFields(previous, put.record) };
      return appendLogs({ book: reverted, logs: data.logsByBookId.get(id) ?? [] }, inverseLogs);
    });
}

function isImplicitBaseline(log: ProgressLog, previous: Book): boolean {
  return (
    log.kind === 'baseline' && log.replacesLogId === null && log.value === previous.progress.current
  );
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
