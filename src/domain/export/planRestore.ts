import isEqual from 'fast-deep-equal';

import { type Change, putRecord, type TypedRecord } from '../changes';
import { createProfile } from '../defaults';
import { indexBooks } from '../import/duplicates';
import { scaleProgress, type Task, visitInBatches } from '../import/task';
import { applyLogs } from '../progress/logs';
import type {
  AlertOverride,
  Annotation,
  Book,
  LibraryData,
  Plan,
  Profile,
  ProgressLog,
} from '../records';
import type { Backup } from './backup';
import { createRestoredIds, getLineage } from './restoredIds';

export interface RestorePlan {
  /** The records that the library lacks, each book before the records that belong to it. */
  records: TypedRecord[];
  /** The books of the backup that the library already has. They stay as they are. */
  existingBookCount: number;
  /** The photos and recordings that stay with the account that made the backup. */
  omittedMediaCount: number;
}

/** Privacy settings are never restored, so a restore cannot publish anything. */
const RESTORED_SETTINGS = [
  'displayName',
  'theme',
  'quoteTime',
  'reminderTime',
  'widgetQuoteSource',
  'widgetRotationMinutes',
  'yearlyGoal',
] as const;

/** Takes each setting of `saved` that the reader has left at its default in `current`. */
function mergeSettings(current: Profile, saved: Profile): Profile {
  const defaults = createProfile(current.id);
  const unset = RESTORED_SETTINGS.filter((name) => isEqual(current[name], defaults[name]));
  return { ...current, ...Object.fromEntries(unset.map((name) => [name, saved[name]])) };
}

/** Lists what `backup` adds to the library. It never replaces a record. */
export function* planRestore(
  backup: Backup,
  data: LibraryData,
  createId: () => string,
): Task<RestorePlan> {
  const plan: RestorePlan = { records: [], existingBookCount: 0, omittedMediaCount: 0 };
  const isSameAccount = backup.profile.id === data.profile.id;
  const bookIds = createRestoredIds(data.books.keys(), createId);
  const annotationIds = createRestoredIds(data.annotations.keys(), createId);
  const storedTexts = new Set(
    [...data.annotations.values()]
      .filter(({ text }) => text !== '')
      .map(({ bookId, text }) => bookId + text),
  );
  const libraryLogIds = [...data.logsByBookId.values()].flat().map((log) => log.id);
  const storedLogLineages = new Set(libraryLogIds.map(getLineage));
  const logIds = createRestoredIds(libraryLogIds, createId);
  const backupLineages = new Set(backup.books.map((book) => getLineage(book.id)));
  const unrelatedBooks = indexBooks(
    [...data.books.values()].filter((book) => !backupLineages.has(getLineage(book.id))),
  );

  /** The library's id for each book of the backup. */
  const targetIds = new Map<string, string>();
  /** The same, without the books that the reader added separately, whose progress is their own. */
  const relatedIds = new Map<string, string>();

  function restoreMediaId(mediaId: string | null): string | null {
    plan.omittedMediaCount += Number(mediaId !== null && !isSameAccount);
    return isSameAccount ? mediaId : null;
  }

  function restoreBook(book: Book): void {
    const isStored = bookIds.has(book.id);
    const separateCopy = isStored ? undefined : unrelatedBooks.find(book);
    const id = separateCopy?.id ?? bookIds.getId(book.id);
    targetIds.set(book.id, id);
    if (!separateCopy) {
      relatedIds.set(book.id, id);
    }
    if (isStored || separateCopy) {
      plan.existingBookCount++;
      return;
    }
    const record: Book = {
      ...book,
      id,
      coverMediaId: restoreMediaId(book.coverMediaId),
      catalogSubmission: null,
      visibility: 'private',
    };
    plan.records.push({ type: 'book', record });
  }

  function restorePlan(saved: Plan): void {
    const id = relatedIds.get(saved.id);
    if (id && !data.plans.has(id)) {
      plan.records.push({ type: 'plan', record: { ...saved, id } });
    }
  }

  function restoreLog(log: ProgressLog): void {
    const bookId = relatedIds.get(log.bookId);
    if (bookId && !storedLogLineages.has(getLineage(log.id))) {
      const replacesLogId = log.replacesLogId && logIds.getId(log.replacesLogId);
      plan.records.push({
        type: 'log',
        record: { ...log, id: logIds.getId(log.id), bookId, replacesLogId },
      });
    }
  }

  function restoreAnnotation(annotation: Annotation): void {
    const bookId = targetIds.get(annotation.bookId);
    const isRepeated =
      !relatedIds.has(annotation.bookId) && storedTexts.has(bookId + annotation.text);
    if (!bookId || annotationIds.has(annotation.id) || isRepeated) {
      return;
    }
    const imageMediaId = restoreMediaId(annotation.imageMediaId);
    const audioMediaId = restoreMediaId(annotation.audioMediaId);
    if (annotation.text !== '' || imageMediaId || audioMediaId) {
      const id = annotationIds.getId(annotation.id);
      const audioDurationMs = audioMediaId ? annotation.audioDurationMs : null;
      const record = { ...annotation, id, bookId, imageMediaId, audioMediaId, audioDurationMs };
      plan.records.push({ type: 'annotation', record });
    }
  }

  function restoreAlert(alert: AlertOverride): void {
    const targetId = alert.targetType === 'club' ? alert.targetId : relatedIds.get(alert.targetId);
    const id = `${alert.targetType}:${targetId}:${alert.date}`;
    if (targetId && !data.alertOverrides.has(id)) {
      plan.records.push({ type: 'alertOverride', record: { ...alert, id, targetId } });
    }
  }

  function restoreSettings(saved: Profile): void {
    let source = saved.widgetQuoteSource;
    if (source?.kind === 'book') {
      const bookId = targetIds.get(source.bookId);
      source = bookId ? { kind: 'book', bookId } : null;
    }
    const record = mergeSettings(data.profile, { ...saved, widgetQuoteSource: source });
    if (!isEqual(record, data.profile)) {
      plan.records.push({ type: 'profile', record });
    }
  }

  yield* scaleProgress(visitInBatches(backup.books, restoreBook), 0, 0.4);
  backup.plans.forEach(restorePlan);
  yield* scaleProgress(visitInBatches(backup.logs, restoreLog), 0.4, 0.7);
  yield* scaleProgress(visitInBatches(backup.annotations, restoreAnnotation), 0.7, 1);
  backup.alertOverrides.forEach(restoreAlert);
  // An account's own settings are always newer than its backup.
  if (!isSameAccount) {
    restoreSettings(backup.profile);
  }
  return plan;
}

/** Recomputes `current` for each book that `records`, now stored, added logs to. */
export function updateRestoredProgress(
  records: readonly TypedRecord[],
  data: LibraryData,
): Change[] {
  const bookIds = new Set(
    records.flatMap((typed) => (typed.type === 'log' ? [typed.record.bookId] : [])),
  );
  return [...data.books.values()]
    .filter((book) => bookIds.has(book.id) && book.status !== 'finished')
    .map((book) => putRecord('book', applyLogs(book, data.logsByBookId.get(book.id) ?? [])));
}
