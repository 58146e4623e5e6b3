import { UNDO_TIMEOUT_MS } from '@/domain/limits';
import type { Clock } from '@/platform/core';

/** The toast that offers undo appears after the write, and takes time to leave. */
const UNDO_MARGIN_MS = 2_000;

export const DELETION_DELAY_MS = UNDO_TIMEOUT_MS + UNDO_MARGIN_MS;

/** Returns a function that tells how long the deletion at `deletedAt` must still wait. */
export function createDeletionTimer(clock: Clock): (deletedAt: number) => number {
  // `deletedAt` lies in the future after the clock is set back. The wait then starts now.
  const startTimes = new Map<number, number>();
  return (deletedAt) => {
    const now = clock.getNow().getTime();
    const startTime = Math.min(startTimes.get(deletedAt) ?? deletedAt, now);
    startTimes.set(deletedAt, startTime);
    return Math.max(startTime + DELETION_DELAY_MS - now, 0);
  };
}
