import { useState } from 'react';

import { type Backup, MAX_BACKUP_BYTES, parseBackup } from '@/domain/export/backup';
import { planRestore, type RestorePlan, updateRestoredProgress } from '@/domain/export/planRestore';
import { useCommit } from '@/features/common/useCommit';
import { type Job, useJob } from '@/features/import/useJob';
import { usePickFile } from '@/features/import/usePickFile';
import { type SaveResult, useSaveRecords } from '@/features/import/useSaveRecords';
import { useAccount, useIsOnline, useServices } from '@/runtime/hooks';

export interface RestorePreviewState {
  name: 'preview';
  fileName: string;
  backup: Backup;
  plan: RestorePlan;
}

type Step = { name: 'idle' } | RestorePreviewState | { name: 'report'; saved: SaveResult };

interface Restore {
  job: Job;
  step: Step;
  chooseFile(): Promise<void>;
  restoreBackup(backup: Backup): Promise<void>;
  close(): void;
}

/** The steps of a restore, from the choice of the file to the report. */
export function useRestore(): Restore {
  const { library, sync } = useAccount();
  const { createId } = useServices();
  const isOnline = useIsOnline();
  const job = useJob();
  const pickFile = usePickFile(job, MAX_BACKUP_BYTES);
  const saveRecords = useSaveRecords();
  const commit = useCommit();
  const [step, setStep] = useState<Step>({ name: 'idle' });

  const createPlanTask = (backup: Backup) =>
    planRestore(backup, library.store.getState(), createId);

  return {
    job,
    step,
    close: () => setStep({ name: 'idle' }),
    chooseFile: () =>
      pickFile(async (file, control) => {
        const backup = await control.runTask(parseBackup(file.bytes), 0, 0.7);
        if (isOnline) {
          // On a new phone, the records that are still to be pulled must not count as missing.
          await sync.syncNow();
        }
        const plan = await control.runTask(createPlanTask(backup), 0.7, 1);
        setStep({ name: 'preview', fileName: file.name, backup, plan });
      }),
    restoreBackup: (backup) =>
      job.start('saving', async (control) => {
        const { records } = await control.runTask(createPlanTask(backup), 0, 0);
        const saved = await saveRecords(() => records, records.length, control);
        if (saved.outcome === 'complete') {
          await commit((data) => updateRestoredProgress(records, data));
        }
        setStep({ name: 'report', saved });
      }),
  };
}
