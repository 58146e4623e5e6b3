import { checkFileSize } from '@/domain/import/decodeFile';
import { useServices } from '@/runtime/hooks';

import type { Job, JobControl } from './useJob';

export interface LoadedFile {
  name: string;
  bytes: Uint8Array;
}

type PickFile = (work: (file: LoadedFile, control: JobControl) => Promise<void>) => Promise<void>;

/** Opens the file picker, then runs `work` on the chosen file as a job. */
export function usePickFile(job: Job, maxByteCount?: number): PickFile {
  const { filePicker } = useServices();
  return async (work) => {
    try {
      const file = await filePicker.pickFile();
      if (file) {
        await job.start('reading', async (control) => {
          checkFileSize(file.byteCount, maxByteCount);
          await work({ name: file.name, bytes: await file.readBytes() }, control);
        });
      }
    } catch (error) {
      await job.start('reading', () => Promise.reject(error));
    }
  };
}
