import type { Schemas } from '@/api/types';
import { getParentBookId, type TypedRecord } from '@/domain/changes';
import { createProfile } from '@/domain/defaults';
import type { RecordsByType, RecordType } from '@/domain/records';
import { getRecordKey } from '@/state/library/storedRecord';

import type { History } from './conflicts';

type Deletion = Schemas['SyncDeletion'];

export type Row = TypedRecord & {
  version: number;
  /** The history of each field that has no entry in `histories`. */
  creationHistory: History;
  histories: Map<string, History>;
};

/** The records and tombstones of one user, ordered by a version counter. */
export class RecordStore {
  private readonly rows = new Map<string, Row>();
  private readonly tombstones = new Map<string, Deletion & { version: number }>();
  private version = 0;

  constructor(userId: string) {
    const record = createProfile(userId);
    this.saveRow({
      type: 'profile',
      record,
      version: 0,
      creationHistory: [],
      histories: new Map(),
    });
  }

  findRow<T extends RecordType>(type: T, id: string): (Row & { type: T }) | undefined {
    return this.rows.get(getRecordKey(type, id)) as (Row & { type: T }) | undefined;
  }

  listRecords<T extends RecordType>(type: T, rows = [...this.rows.values()]): RecordsByType[T][] {
    return rows.filter((row) => row.type === type).map((row) => row.record as RecordsByType[T]);
  }

  saveRow(row: Row): void {
    this.rows.set(getRecordKey(row.type, row.record.id), { ...row, version: ++this.version });
  }

  /** Gives an existing tombstone a new version. Returns whether there is one. */
  renewTombstone(type: RecordType, id: string): boolean {
    const tombstone = this.tombstones.get(getRecordKey(type, id));
    if (tombstone) {
      tombstone.version = ++this.version;
    }
    return tombstone !== undefined;
  }

  deleteRecord({ type, id }: Deletion): void {
    for (const [key, row] of this.rows) {
      if (type === 'book' && getParentBookId(row) === id) {
        this.rows.delete(key);
        if (row.type === 'annotation') {
          this.deleteRecord({ type: 'annotation', id: row.record.id });
        }
      }
    }
    this.rows.delete(getRecordKey(type, id));
    this.tombstones.set(getRecordKey(type, id), { type, id, version: ++this.version });
  }

  readPage(cursor: number, pageSize: number): Schemas['SyncPage'] {
    const start = cursor > this.version ? 0 : cursor;
    const versions = [...this.rows.values(), ...this.tombstones.values()]
      .map(({ version }) => version)
      .filter((version) => version > start);
    const end = versions.sort((left, right) => left - right)[pageSize - 1] ?? this.version;
    const isInPage = ({ version }: { version: number }) => start < version && version <= end;
    const rows = [...this.rows.values()].filter(isInPage);
    return {
      profile: this.listRecords('profile', rows)[0] ?? null,
      books: this.listRecords('book', rows),
      plans: this.listRecords('plan', rows),
      logs: this.listRecords('log', rows),
      annotations: this.listRecords('annotation', rows),
      alertOverrides: this.listRecords('alertOverride', rows),
      deletions: [...this.tombstones.values()]
        .filter(isInPage)
        .map(({ type, id }) => ({ type, id })),
      cursor: end,
      hasMore: end < this.version,
    };
  }
}
