import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { TypedRecord } from '@/domain/changes';
import { createProfile } from '@/domain/defaults';
import { type Backup, parseBackup, serializeBackup } from '@/domain/export/backup';
import { planRestore, updateRestoredProgress } from '@/domain/export/planRestore';
import { completeTask } from '@/domain/import/task';
import type { LibraryData } from '@/domain/records';
import { updateLibraryData } from '@/state/library/updateLibraryData';

import { catchRefusal, encodeText } from '../../support/importFiles';
import { buildAnnotation, buildBook, buildLibraryData, indexById } from '../../support/records';

const VERSION_1_TEXT = readFileSync(path.join(__dirname, '../../fixtures/backup-v1.json'), 'utf8');

function parseText(text: string) {
  return completeTask(parseBackup(encodeText(text)));
}

const backup = parseText(VERSION_1_TEXT);
const savedBook = backup.books[0]!;
const original = buildLibraryData({
  profile: backup.profile,
  books: indexById(backup.books),
  plans: indexById(backup.plans),
  logsByBookId: new Map([[savedBook.id, backup.logs]]),
  annotations: indexById(backup.annotations),
  alertOverrides: indexById(backup.alertOverrides),
});

function addRecords(data: LibraryData, records: TypedRecord[]) {
  return updateLibraryData(
    data,
    records.map((typed) => ({ ...typed, dirtyFields: {} })),
    [],
  );
}

function restore(into: LibraryData, saved: Backup = backup) {
  const plan = completeTask(planRestore(saved, into, randomUUID));
  const data = addRecords(into, plan.records);
  return { ...plan, data, book: [...data.books.values()][0]! };
}

describe('a backup file', () => {
  test('of version 1 opens with every record type', () => {
    expect(backup).toMatchObject({
      profile: { displayName: 'Maya' },
      books: [{ title: 'Villette' }, { title: 'The Warden' }],
      plans: [{ schedule: { total: 300 } }],
      logs: [{ value: 90 }, { value: 80 }],
      annotations: [{ text: 'Happiness is not a potato.' }],
      alertOverrides: [{ setting: { time: '20:30' } }],
    });
  });

  test('loses no field between reading and writing', () => {
    expect(JSON.parse(serializeBackup(original, backup.exportedAt))).toEqual(
      JSON.parse(VERSION_1_TEXT),
    );
  });

  test('holds no share token', () => {
    const data = buildLibraryData({
      books: indexById([buildBook({ shareToken: 'secret-token' })]),
    });
    expect(serializeBackup(data, backup.exportedAt)).not.toContain('secret-token');
  });

  test.each([
    ['is other JSON', '{"books": []}', { code: 'notBackup' }],
    ['is cut off', VERSION_1_TEXT.slice(0, 500), { code: 'truncatedBackup' }],
    [
      'has a newer version',
      JSON.stringify({ ...JSON.parse(VERSION_1_TEXT), version: 2 }),
      { code: 'newerBackup' },
    ],
    [
      'has an invalid record',
      VERSION_1_TEXT.replace('2026-11-20', '2026-11-31'),
      { code: 'damagedBackup', path: 'books.1.finishedAt' },
    ],
  ])('that %s is refused', (_, text, expected) => {
    expect(catchRefusal(() => parseText(text))).toEqual(expected);
  });
});

describe('a restore into the same account', () => {
  const emptied = buildLibraryData({ profile: backup.profile });

  test('adds nothing while the library is complete', () => {
    expect(restore(original).records).toEqual([]);
  });

  test('leaves a book that was edited since', () => {
    const edited = { ...savedBook, title: 'Renamed', notes: 'Newer' };
    expect(restore(addRecords(original, [{ type: 'book', record: edited }])).book).toEqual(edited);
  });

  test('brings deleted books back under new ids, as private books', () => {
    const { book } = restore(emptied);
    expect(book.id).not.toBe(savedBook.id);
    expect(book).toEqual({ ...savedBook, id: book.id, visibility: 'private' });
  });

  test('points plans, logs, annotations and alerts at the new ids', () => {
    const { data, book } = restore(emptied);
    const [voided, correction] = data.logsByBookId.get(book.id)!;
    expect(data.plans.has(book.id)).toBe(true);
    expect(correction!.replacesLogId).toBe(voided!.id);
    expect([...data.annotations.values()]).toMatchObject([{ bookId: book.id }]);
    expect([...data.alertOverrides.keys()]).toEqual([`milestone:${book.id}:2027-01-12`]);
  });

  test('uses yet other ids after the restored books were deleted again', () => {
    expect(restore(emptied).book.id).not.toBe(restore(emptied).book.id);
  });

  test('adds nothing the second time, even after a restored book was renamed', () => {
    const { data, book } = restore(emptied);
    expect(
      restore(
        addRecords(data, [{ type: 'book', record: { ...book, title: 'Renamed', isbn: null } }]),
      ).records,
    ).toEqual([]);
  });

  test('completes an interrupted restore', () => {
    const { records } = restore(emptied);
    expect(restore(addRecords(emptied, records.slice(0, 4))).records).toHaveLength(
      records.length - 4,
    );
  });

  test('recomputes the progress of a book that gains logs', () => {
    const stale = { ...savedBook, progress: { ...savedBook.progress, current: 0 } };
    const { records, data } = restore({
      ...original,
      books: indexById([stale]),
      logsByBookId: new Map(),
    });
    expect(updateRestoredProgress(records, data)).toMatchObject([
      { record: { progress: { current: 80 } } },
    ]);
  });
});

describe('a restore into another account', () => {
  test('leaves out photos and counts them', () => {
    const { book, data, omittedMediaCount } = restore(buildLibraryData());
    expect([book.coverMediaId, [...data.annotations.values()][0]!.imageMediaId]).toEqual([
      null,
      null,
    ]);
    expect(omittedMediaCount).toBe(2);
  });

  test('fills unset settings and keeps the chosen ones', () => {
    const profile = { ...createProfile(randomUUID()), displayName: 'Noor' };
    expect(restore(buildLibraryData({ profile })).data.profile).toMatchObject({
      id: profile.id,
      displayName: 'Noor',
      yearlyGoal: 24,
    });
  });

  test('never makes the profile public', () => {
    expect(restore(buildLibraryData()).data.profile.isPublic).toBe(false);
  });

  test('gives a copy that was added separately the annotations and nothing else', () => {
    const copy = buildBook({ title: 'Villette', authors: ['Charlotte Brontë'] });
    const { records } = restore(
      buildLibraryData({ profile: backup.profile, books: indexById([copy]) }),
      { ...backup, books: [savedBook] },
    );
    expect(records).toMatchObject([{ type: 'annotation', record: { bookId: copy.id } }]);
  });

  test('does not repeat an annotation that a separately added copy already has', () => {
    const copy = buildBook({ title: 'Villette', authors: ['Charlotte Brontë'] });
    const annotations = indexById([buildAnnotation(copy, { text: backup.annotations[0]!.text })]);
    expect(
      restore(buildLibraryData({ books: indexById([copy]), annotations })).data.annotations.size,
    ).toBe(1);
  });
});
