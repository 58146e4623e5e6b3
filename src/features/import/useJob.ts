import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { FileRefusedError, type Refusal } from '@/domain/import/refusal';
import { scaleProgress, type Task } from '@/domain/import/task';

/** How long a task may run before the screen gets to draw and to handle touches. */
const TIME_SLICE_MS = 24;

/** An `updating` job runs behind the current screen. The others replace it with their progress. */
type JobKind = 'reading' | 'updating' | 'saving';

export interface JobProgress {
  kind: JobKind;
  fraction: number;
}

export interface JobControl {
  isCancelled(): boolean;
  /** Shows `fraction` and lets the screen draw. */
  reportProgress(fraction: number): Promise<void>;
  /** Runs `task` as the range from `start` to `end` of the job. Cancelling ends the job here. */
  runTask<Result>(task: Task<Result>, start?: number, end?: number): Promise<Result>;
}

export interface Job {
  /** Null while no job runs. */
  progress: JobProgress | null;
  /** Why the last job refused its file. */
  refusal: Refusal | null;
  /** Cancels the running job, if there is one, and starts `work`. */
  start(kind: JobKind, work: (control: JobControl) => Promise<void>): Promise<void>;
  cancel(): void;
  clearRefusal(): void;
}

function createControl(signal: AbortSignal, onProgress: (fraction: number) => void): JobControl {
  let sliceStart = Date.now();

  async function reportProgress(fraction: number): Promise<void> {
    onProgress(fraction);
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    sliceStart = Date.now();
  }

  return {
    reportProgress,
    isCancelled: () => signal.aborted,
    async runTask(task, start = 0, end = 1) {
      const scaledTask = scaleProgress(task, start, end);
      while (!signal.aborted) {
        const step = scaledTask.next();
        if (step.done) {
          return step.value;
        }
        if (Date.now() - sliceStart >= TIME_SLICE_MS) {
          await reportProgress(step.value);
        }
      }
      throw new Error('The job was cancelled.');
    },
  };
}

/** Runs one long job at a time without blocking the screen. Leaving the screen cancels it. */
export function useJob(): Job {
  const [progress, setProgress] = useState<JobProgress | null>(null);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const running = useRef<AbortController>(null);

  useEffect(() => () => running.current?.abort(), []);
  // Going back stops a save but stays, so that the report shows what was stored.
  usePreventRemove(progress?.kind === 'saving', () => running.current?.abort());

  async function start(kind: JobKind, work: (control: JobControl) => Promise<void>): Promise<void> {
    running.current?.abort();
    const controller = (running.current = new AbortController());
    const { signal } = controller;
    setRefusal(null);
    setProgress({ kind, fraction: 0 });
    try {
      await work(
        createControl(signal, (fraction) => signal.aborted || setProgress({ kind, fraction })),
      );
    } catch (error) {
      if (!signal.aborted) {
        setRefusal(error instanceof FileRefusedError ? error.refusal : { code: 'unreadable' });
      }
    } finally {
      if (running.current === controller) {
        setProgress(null);
      }
    }
  }

  function cancel(): void {
    running.current?.abort();
    // A file that is still being read cannot be interrupted, so the screen does not wait for it.
    setProgress((current) => (current?.kind === 'saving' ? current : null));
  }

  return { progress, refusal, start, cancel, clearRefusal: () => setRefusal(null) };
}
