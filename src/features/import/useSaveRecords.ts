import type { EditContext, TypedRecord } from '@/domain/changes';
import { getLocalDate } from '@/domain/dates';
import type { ImportedRecords } from '@/domain/import/undoImport';
import type { Library } from '@/state/library/openLibrary';
import { useAccount, useServices } from '@/runtime/hooks';

import type { JobControl } from './useJob';

/** The store writes this many records atomically, so a failed batch stores none of them. */
const BATCH_SIZE = 500;

export type SaveOutcome = 'complete' | 'stopped' | 'failed';

export interface SaveResult extends ImportedRecords {
  outcome: SaveOutcome;
  records: TypedRecord[];
}

type SaveRecords = (
  generate: (context: EditContext) => Iterable<TypedRecord>,
  recordCount: number,
  control: JobControl,
) => Promise<SaveResult>;

function* generateBatches(records: Iterable<TypedRecord>): Generator<TypedRecord[]> {
  let batch: TypedRecord[] = [];
  for (const record of records) {
    if (batch.push(record) === BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}

function commitBatch(library: Library, batch: TypedRecord[]): Promise<boolean> {
  return library
    .commit(() => batch.map((typed) => ({ kind: 'put', ...typed })))
    .then(
      () => true,
      () => false,
    );
}

/** Stores records in batches until they end, the job is cancelled or a write fails. */
export function useSaveRecords(): SaveRecords {
  const { library } = useAccount();
  const { clock, createId } = useServices();

  return async (generate, recordCount, control) => {
    const now = clock.getNow();
    const context = { today: getLocalDate(now), now: now.toISOString(), createId };
    const records: TypedRecord[] = [];
    let outcome: SaveOutcome = 'complete';
    for (const batch of generateBatches(generate(context))) {
      if (control.isCancelled() || !(await commitBatch(library, batch))) {
        outcome = control.isCancelled() ? 'stopped' : 'failed';
        break;
      }
      records.push(...batch);
      await control.reportProgress(records.length / recordCount);
    }
    return {
      outcome,
      records,
      books: records.flatMap((typed) => (typed.type === 'book' ? [typed.record] : [])),
      annotations: records.flatMap((typed) => (typed.type === 'annotation' ? [typed.record] : [])),
    };
  };
}
