import { ApiError } from '@/api/apiError';
import type { Schemas } from '@/api/types';
import { getParentBookId } from '@/domain/changes';
import { createBook } from '@/domain/defaults';
import { MAX_PUSH_RECORD_COUNT, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '@/domain/limits';
import type { RecordType } from '@/domain/records';
import { setFieldValues } from '@/sync/dirtyFields';
import type { PushedChange } from '@/sync/pushBatches';

import { recordWrite, type WriteTimestamp } from './conflicts';
import type { ServerContext } from './context';
import type { RecordStore, Row } from './RecordStore';

type Refusal = Pick<Schemas['SyncRejection'], 'code' | 'field'>;
type Values = Record<string, unknown>;

const MAX_LENGTHS: Record<string, number> = {
  title: MAX_TITLE_LENGTH,
  notes: MAX_TEXT_LENGTH,
  review: MAX_TEXT_LENGTH,
  text: MAX_TEXT_LENGTH,
};
const REQUIRED_FIELDS: Partial<Record<RecordType, string[]>> = {
  book: ['title', 'createdAt'],
  log: ['bookId', 'value', 'loggedAt'],
  annotation: ['bookId', 'createdAt'],
  alertOverride: ['setting'],
};

/** Checks the text limits only. Other values are trusted to have their declared types. */
function validateValues(values: Values): Refusal | null {
  const field = Object.keys(values).find(
    (name) => String(values[name]).length > (MAX_LENGTHS[name] ?? Infinity),
  );
  if (field !== undefined) {
    return { code: 'too_long', field };
  }
  return values.title === '' ? { code: 'invalid', field: 'title' } : null;
}

function createDefaultRecord({ type, id }: PushedChange): object {
  switch (type) {
    case 'book':
      return createBook({ id, title: '', origin: 'manual', createdAt: '' });
    case 'plan':
      return { id, schedule: null, archivedMilestones: [] };
    case 'alertOverride': {
      const [, targetType, targetId, date] = /^(\w+):(.*):(.*)$/.exec(id) ?? [];
      return { id, targetType, targetId, date };
    }
    default:
      return { id };
  }
}

function createRow(change: PushedChange, creation: WriteTimestamp): Row {
  const hasRandomId = change.type !== 'plan' && change.type !== 'alertOverride';
  return {
    type: change.type,
    record: createDefaultRecord(change),
    version: 0,
    creationHistory: [hasRandomId ? { ...creation, serverTime: 0 } : creation],
    histories: new Map(),
  } as Row;
}

function applyEdit(row: Row, values: Values, timestamp: WriteTimestamp): Row {
  const winners = Object.entries(values).filter(([name]) => {
    const history = row.histories.get(name) ?? [...row.creationHistory];
    row.histories.set(name, history);
    return name !== 'id' && name !== 'shareToken' && recordWrite(history, timestamp);
  });
  return { ...row, record: setFieldValues(row.record, Object.fromEntries(winners)) } as Row;
}

function storeChange(
  { stores }: ServerContext,
  store: RecordStore,
  change: PushedChange,
  createTimestamp: (updatedAt: number) => WriteTimestamp,
): Refusal | null {
  const { type, id } = change;
  const edits = change.edits.toSorted((left, right) => left.updatedAt - right.updatedAt);
  const values = Object.assign({}, ...edits.map((edit) => edit.values)) as Values;
  const refuse = (code: Refusal['code']) => ({ code, field: null });
  const invalidity = validateValues(values);
  if (invalidity) {
    return invalidity;
  }

  const existing = store.findRow(type, id);
  const newRow = createRow(change, createTimestamp(edits[0]!.updatedAt));
  const bookId = getParentBookId({ ...newRow, record: { ...newRow.record, ...values } } as Row);
  const isBookDeleted = Boolean(bookId && store.renewTombstone('book', bookId));
  if (store.renewTombstone(type, id) || isBookDeleted) {
    return refuse('deleted');
  }
  if (bookId && !store.findRow('book', bookId)) {
    return refuse('missing_book');
  }
  if (!existing) {
    const isTaken = [...stores.values()].some((other) => other.findRow(type, id));
    if (type === 'profile' || (isTaken && type !== 'alertOverride')) {
      return refuse('id_conflict');
    }
    if (REQUIRED_FIELDS[type]?.some((name) => !(name in values))) {
      return refuse('incomplete');
    }
  }

  let row: Row = existing ?? newRow;
  for (const edit of existing?.type === 'log' ? [] : edits) {
    row = applyEdit(row, edit.values, createTimestamp(edit.updatedAt));
  }
  store.saveRow(row);
  return null;
}

export function serveSync(context: ServerContext): void {
  const { router, clock, pageSize, requireStore } = context;

  router.on('post', '/api/v1/sync/push', (request) => {
    const store = requireStore(request);
    const { deviceId, deviceTime, changes, deletions } = request.body;
    if (changes.length + deletions.length > MAX_PUSH_RECORD_COUNT) {
      throw new ApiError('too_large', `A push exceeds ${MAX_PUSH_RECORD_COUNT} records.`, 413);
    }
    const now = clock.getNow().getTime();
    const createTimestamp = (updatedAt: number) => ({
      serverTime: now - Math.max(deviceTime - updatedAt, 0),
      deviceId,
      deviceTime: updatedAt,
    });
    const rejections = changes
      .toSorted((left, right) => Number(right.type === 'book') - Number(left.type === 'book'))
      .flatMap((change) => {
        const refusal = storeChange(context, store, change, createTimestamp);
        return refusal ? [{ type: change.type, id: change.id, ...refusal }] : [];
      });
    deletions.forEach((deletion) => store.deleteRecord(deletion));
    return { rejections };
  });

  router.on('get', '/api/v1/sync/pull', (request) =>
    requireStore(request).readPage(Number(request.query.cursor ?? 0), pageSize),
  );
}
