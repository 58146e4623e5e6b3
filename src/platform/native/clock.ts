import { AppState } from 'react-native';

import type { Clock } from '../core';
import { createEmitter } from '../emitter';
import NativeTimeZone from './specs/NativeTimeZone';

const MINUTE_MS = 60_000;
const TIME_ZONE_CACHE_MS = 1_000;

/** React Native has no event for midnight or a new time zone, so both are checked each minute. */
export function createClock(): Clock {
  const changes = createEmitter();
  let cacheResetAt = 0;
  let dateAndOffset = getDateAndOffset();

  // The cache is reset here because a headless task gets neither a timer nor a foreground event.
  function getNow(): Date {
    if (Math.abs(Date.now() - cacheResetAt) > TIME_ZONE_CACHE_MS) {
      NativeTimeZone?.resetCache();
      cacheResetAt = Date.now();
    }
    return new Date();
  }

  function getDateAndOffset(): string {
    const now = getNow();
    return `${now.toDateString()} ${now.getTimezoneOffset()}`;
  }

  function checkClock(): void {
    const previous = dateAndOffset;
    dateAndOffset = getDateAndOffset();
    setTimeout(checkClock, MINUTE_MS - (Date.now() % MINUTE_MS));
    if (dateAndOffset !== previous) {
      changes.emit();
    }
  }

  checkClock();
  // Timers are suspended in the background.
  AppState.addEventListener('change', (state) => state === 'active' && changes.emit());

  return { getNow, subscribe: changes.subscribe };
}
