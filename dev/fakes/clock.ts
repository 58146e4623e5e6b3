import type { Clock } from '@/platform/core';
import { createEmitter } from '@/platform/emitter';

export interface FakeClock extends Clock {
  setNow(now: Date): void;
}

/** A clock that starts at `start` and keeps running, so that consecutive edits are ordered. */
export function createFakeClock(start = new Date()): FakeClock {
  const changes = createEmitter();
  let offsetMs = start.getTime() - Date.now();
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    subscribe: changes.subscribe,
    setNow(now) {
      offsetMs = now.getTime() - Date.now();
      changes.emit();
    },
  };
}
