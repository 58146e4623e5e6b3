import { useState } from 'react';

import type { ParsedClippings } from '@/domain/highlights/clippings';
import { matchBooks, type Target, type Targets } from '@/domain/highlights/matchBooks';
import { parseClippings } from '@/domain/highlights/parseClippings';
import {
  generateHighlightRecords,
  type HighlightsPreview,
  previewHighlights,
} from '@/domain/highlights/previewHighlights';
import type { BookStatus } from '@/domain/records';
import { type Job, useJob } from '@/features/import/useJob';
import { usePickFile } from '@/features/import/usePickFile';
import { type SaveResult, useSaveRecords } from '@/features/import/useSaveRecords';
import { useAccount } from '@/runtime/hooks';

export interface PreviewState {
  name: 'preview';
  fileName: string;
  parsed: ParsedClippings;
  targets: Targets;
  preview: HighlightsPreview;
}

export interface ReportState {
  name: 'report';
  preview: HighlightsPreview;
  saved: SaveResult;
}

type Step = { name: 'intro' } | PreviewState | ReportState;

interface HighlightsImport {
  job: Job;
  step: Step;
  chooseFile(): Promise<void>;
  setTarget(state: PreviewState, bookKey: string, target: Target): Promise<void>;
  saveClippings(state: PreviewState, newBookStatus: BookStatus): Promise<void>;
  restart(): void;
}

/** The steps of a Kindle import, from the choice of the file to the report. */
export function useHighlightsImport(): HighlightsImport {
  const { getState: getData } = useAccount().library.store;
  const job = useJob();
  const pickFile = usePickFile(job);
  const saveRecords = useSaveRecords();
  const [step, setStep] = useState<Step>({ name: 'intro' });

  return {
    job,
    step,
    restart: () => setStep({ name: 'intro' }),
    chooseFile: () =>
      pickFile(async (file, control) => {
        const parsed = await control.runTask(parseClippings(file.bytes), 0, 0.8);
        const targets = await control.runTask(matchBooks(parsed.books, getData()), 0.8, 0.9);
        const preview = await control.runTask(
          previewHighlights(parsed, targets, getData()),
          0.9,
          1,
        );
        setStep({ name: 'preview', fileName: file.name, parsed, targets, preview });
      }),
    setTarget(state, bookKey, target) {
      const targets = new Map(state.targets).set(bookKey, target);
      setStep({ ...state, targets });
      return job.start('updating', async (control) => {
        const preview = await control.runTask(previewHighlights(state.parsed, targets, getData()));
        setStep({ ...state, targets, preview });
      });
    },
    saveClippings: ({ parsed, targets }, newBookStatus) =>
      job.start('saving', async (control) => {
        // Sync may have changed the library since the preview was built.
        const preview = await control.runTask(previewHighlights(parsed, targets, getData()), 0, 0);
        const saved = await saveRecords(
          (context) => generateHighlightRecords(preview, newBookStatus, context),
          preview.newCount + preview.books.filter(({ target }) => target.kind === 'create').length,
          control,
        );
        setStep({ name: 'report', preview, saved });
      }),
  };
}
