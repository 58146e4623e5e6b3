import { putRecord, removeRecord, restoreRecord } from '@/domain/changes';
import { UNDO_TIMEOUT_MS } from '@/domain/limits';

import { buildAnnotation, buildBook, buildLog } from '../../support/records';
import { getRecords, openDevicePair, syncInTurn } from '../../support/sync/devices';

const book = buildBook();
const annotation = buildAnnotation(book);
const log = buildLog(book, { value: 0 });
const correction = buildLog(book, { value: 0, replacesLogId: log.id });
const alertTarget = { targetType: 'finish', targetId: book.id, date: '2027-02-01' } as const;

function openPair() {
  return openDevicePair([
    putRecord('book', book),
    putRecord('plan', { id: book.id, schedule: null, archivedMilestones: [] }),
    putRecord('log', log),
    putRecord('log', correction),
    putRecord('annotation', annotation),
    putRecord('alertOverride', {
      id: Object.values(alertTarget).join(':'),
      ...alertTarget,
      setting: { mode: 'none' },
    }),
  ]);
}

test('a deletion is not pushed while it can be undone', async () => {
  const { phone, tablet } = await openPair();
  await phone.commit(removeRecord('book', book.id));
  phone.advanceClock(UNDO_TIMEOUT_MS);

  await syncInTurn(phone, tablet);

  expect(tablet.listBooks()).toEqual([book]);
});

test('a deletion erases the book and its descendants from both devices', async () => {
  const { phone, tablet } = await openPair();
  await phone.commit(removeRecord('book', book.id));

  await phone.syncDeletions();
  await tablet.sync();

  for (const { storage } of [phone, tablet]) {
    expect([...storage.entries.values()].join()).not.toContain(book.id);
  }
});

test('a deletion is pushed on time after the clock was set back', async () => {
  const { phone, tablet } = await openPair();
  phone.advanceClock(-24 * 3_600_000);
  await phone.commit(removeRecord('book', book.id));
  await phone.sync();

  await phone.syncDeletions();
  await tablet.sync();

  expect(tablet.listBooks()).toEqual([]);
});

test('undo restores an annotation that arrived while its book was removed', async () => {
  const { phone, tablet } = await openPair();
  await phone.commit(removeRecord('book', book.id));
  await tablet.commit(putRecord('annotation', buildAnnotation(book)));
  await syncInTurn(tablet, phone);
  expect(phone.getData().annotations.size).toBe(0);

  await phone.commit(restoreRecord('book', book.id));

  expect(phone.getData().annotations.size).toBe(2);
});

test('a book that is restored while its deletion is in transit is kept', async () => {
  const { phone, tablet } = await openPair();
  await phone.commit(removeRecord('book', book.id));
  phone.network.intercept = async (deliver) => {
    phone.network.intercept = null;
    await phone.commit(restoreRecord('book', book.id));
    return deliver();
  };

  await phone.syncDeletions();
  await syncInTurn(phone, tablet);

  expect(tablet.listBooks()).toMatchObject([{ title: book.title }]);
});

test('an edited annotation that another device deleted is kept under a new id', async () => {
  const { phone, tablet } = await openPair();
  await tablet.commit(putRecord('annotation', { ...annotation, text: 'Edited offline' }));
  await phone.commit(removeRecord('annotation', annotation.id));
  await phone.syncDeletions();

  await syncInTurn(tablet, tablet, phone);

  expect([...phone.getData().annotations.values()]).toMatchObject([{ text: 'Edited offline' }]);
});

describe('unsynced work under a book that another device deleted', () => {
  async function recoverBook() {
    const { phone, tablet } = await openPair();
    await tablet.commit(
      putRecord('annotation', buildAnnotation(book, { text: 'Written offline' })),
    );
    await phone.commit(removeRecord('book', book.id));
    await phone.syncDeletions();
    await tablet.sync();
    return { phone, tablet, copyId: tablet.listBooks()[0]!.id };
  }

  test('keeps the book and every descendant under a new id', async () => {
    const { tablet, copyId } = await recoverBook();

    const { plans, logsByBookId, annotations, alertOverrides } = tablet.getData();
    const [logCopy, correctionCopy] = logsByBookId.get(copyId)!;
    expect(copyId).not.toBe(book.id);
    expect([...plans.keys()]).toEqual([copyId]);
    expect(correctionCopy?.replacesLogId).toBe(logCopy?.id);
    expect([...annotations.values()]).toMatchObject([{ bookId: copyId }, { bookId: copyId }]);
    expect([...alertOverrides.keys()]).toEqual([`finish:${copyId}:2027-02-01`]);
  });

  test('returns to the device that deleted it', async () => {
    const { phone, tablet } = await recoverBook();

    await syncInTurn(tablet, phone);

    expect(getRecords(phone)).toEqual(getRecords(tablet));
  });

  test('is reported until the reader dismisses it, also after a restart', async () => {
    const { tablet, copyId } = await recoverBook();
    await tablet.sync();
    await tablet.restart();
    expect(tablet.getStatus().recoveredRecords).toMatchObject([{ record: { id: copyId } }]);

    await tablet.engine.dismissRecovered();

    expect(tablet.getStatus().recoveredRecords).toEqual([]);
  });
});
