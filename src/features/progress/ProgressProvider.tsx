import type { ReactNode } from 'react';

export function ProgressProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export interface ProgressActions {
  openLogSheet(bookId: string): void;
  /** Raises `current` to `targetValue`, with an undo toast and the finish prompt. */
  logMilestone(bookId: string, targetValue: number): Promise<void>;
}

export function useProgressActions(): ProgressActions {
  return { openLogSheet() {}, logMilestone: async () => {} };
}
