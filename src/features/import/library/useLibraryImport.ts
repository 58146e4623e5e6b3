import { useState } from 'react';

import {
  buildPreview,
  type Candidate,
  type Duplicate,
  type Preview,
  type ShelfStatuses,
} from '@/domain/import/buildPreview';
import type { DateOrder } from '@/domain/import/cells/dates';
import { type ColumnIndexes, matchColumns } from '@/domain/import/columns';
import { generateBookRecords } from '@/domain/import/createImportedBook';
import { parseRows } from '@/domain/import/parseRows';
import { type AmbiguousDate, FileRefusedError } from '@/domain/import/refusal';
import type { ParsedRows, SkippedRow } from '@/domain/import/rows';
import type { SourceId } from '@/domain/import/sources';
import { readTable, type Table } from '@/domain/import/table/readTable';
import { useAccount } from '@/runtime/hooks';

import { type Job, type JobControl, useJob } from '../useJob';
import { type LoadedFile, usePickFile } from '../usePickFile';
import { type SaveResult, useSaveRecords } from '../useSaveRecords';

export interface MappedTable {
  fileName: string;
  table: Table;
  columns: ColumnIndexes;
}

export interface PreviewState extends MappedTable {
  name: 'preview';
  parsed: ParsedRows;
  preview: Preview;
  shelfStatuses: ShelfStatuses;
  /** The date that the reader was asked about, if any. */
  example: AmbiguousDate | null;
}

export interface Report {
  saved: SaveResult;
  skippedRows: SkippedRow[];
  duplicates: Duplicate[];
  /** The books that were left when the import stopped early. */
  unsavedCount: number;
}

export type Step =
  | { name: 'source' }
  | ({ name: 'columns' } & MappedTable)
  | ({ name: 'dateOrder'; example: AmbiguousDate } & MappedTable)
  | PreviewState
  | { name: 'report'; report: Report };

interface DateAnswer {
  example: AmbiguousDate;
  dateOrder: DateOrder;
}

export interface LibraryImport {
  job: Job;
  step: Step;
  showStep(step: Step): void;
  /** With a null `sourceId`, the file's header decides. */
  chooseFile(sourceId: SourceId | null): Promise<void>;
  /** Reads the last chosen file again as another source. */
  rereadFile(sourceId: SourceId): Promise<void>;
  previewTable(mapped: MappedTable, answer?: DateAnswer): Promise<void>;
  mapShelves(state: PreviewState, shelfStatuses: ShelfStatuses): Promise<void>;
  /** `forcedRowNumbers` are the duplicates to import anyway. */
  saveBooks(state: PreviewState, forcedRowNumbers: ReadonlySet<number>): Promise<void>;
}

/** The steps of a library import, from the choice of a source to the report. */
export function useLibraryImport(): LibraryImport {
  const { library } = useAccount();
  const job = useJob();
  const pickFile = usePickFile(job);
  const saveRecords = useSaveRecords();
  const [step, setStep] = useState<Step>({ name: 'source' });
  const [lastFile, setLastFile] = useState<LoadedFile | null>(null);

  function createPreviewTask(parsed: ParsedRows, shelfStatuses: ShelfStatuses) {
    return buildPreview(
      parsed.bookRows,
      [...library.store.getState().books.values()],
      shelfStatuses,
    );
  }

  async function previewRows(
    mapped: MappedTable,
    control: JobControl,
    answer?: DateAnswer,
  ): Promise<void> {
    try {
      const rowsTask = parseRows(mapped.table, mapped.columns, answer?.dateOrder ?? null);
      const parsed = await control.runTask(rowsTask, 0.35, 0.8);
      const shelfStatuses: ShelfStatuses = new Map();
      const preview = await control.runTask(createPreviewTask(parsed, shelfStatuses), 0.8, 1);
      setStep({
        ...mapped,
        name: 'preview',
        parsed,
        preview,
        shelfStatuses,
        example: answer?.example ?? null,
      });
    } catch (error) {
      if (!(error instanceof FileRefusedError) || error.refusal.code !== 'ambiguousDates') {
        throw error;
      }
      setStep({ ...mapped, name: 'dateOrder', example: error.refusal.example });
    }
  }

  async function readFile(
    file: LoadedFile,
    sourceId: SourceId | null,
    control: JobControl,
  ): Promise<void> {
    setLastFile(file);
    const table = await control.runTask(readTable(file.bytes, sourceId), 0, 0.35);
    const mapped = {
      fileName: file.name,
      table,
      columns: matchColumns(table.header, table.sourceId),
    };
    if (table.sourceId === 'other') {
      setStep({ ...mapped, name: 'columns' });
    } else {
      await previewRows(mapped, control);
    }
  }

  async function saveBooks(
    state: PreviewState,
    forcedRowNumbers: ReadonlySet<number>,
    control: JobControl,
  ): Promise<void> {
    // Sync may have brought some of these books since the preview was built.
    const preview = await control.runTask(
      createPreviewTask(state.parsed, state.shelfStatuses),
      0,
      0,
    );
    const isForced = ({ row }: Candidate) => forcedRowNumbers.has(row.rowNumber);
    const candidates = [...preview.newBooks, ...preview.duplicates.filter(isForced)];
    const saved = await saveRecords(
      (context) => generateBookRecords(candidates, context),
      candidates.length,
      control,
    );
    const report = {
      saved,
      skippedRows: state.parsed.skippedRows,
      duplicates: preview.duplicates.filter((duplicate) => !isForced(duplicate)),
      unsavedCount: candidates.length - saved.books.length,
    };
    setStep({ name: 'report', report });
    setLastFile(null);
  }

  return {
    job,
    step,
    showStep: setStep,
    chooseFile: (sourceId) => pickFile((file, control) => readFile(file, sourceId, control)),
    rereadFile: (sourceId) =>
      job.start('reading', (control) => readFile(lastFile!, sourceId, control)),
    previewTable: (mapped, answer) =>
      job.start('reading', (control) => previewRows(mapped, control, answer)),
    mapShelves(state, shelfStatuses) {
      setStep({ ...state, shelfStatuses });
      return job.start('updating', async (control) => {
        const preview = await control.runTask(createPreviewTask(state.parsed, shelfStatuses));
        setStep((current) => (current.name === 'preview' ? { ...current, preview } : current));
      });
    },
    saveBooks: (state, forcedRowNumbers) =>
      job.start('saving', (control) => saveBooks(state, forcedRowNumbers, control)),
  };
}
