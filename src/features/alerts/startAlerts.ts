import type { Unsubscribe } from '@/platform/core';
import type { SessionState } from '@/runtime/createSession';
import type { Runtime } from '@/runtime/getRuntime';

import { type AlertScheduler, createAlertScheduler } from './createAlertScheduler';
import { handleResponse } from './handleResponse';

const schedulers = new WeakMap<Runtime, AlertScheduler>();
const startedRuntimes = new WeakSet<Runtime>();

export function getAlertScheduler(runtime: Runtime): AlertScheduler {
  const scheduler = schedulers.get(runtime) ?? createAlertScheduler(runtime);
  schedulers.set(runtime, scheduler);
  return scheduler;
}

/**
 * Keeps notifications and widgets in step with the session and its library, and answers taps. The
 * first caller owns the subscriptions: a later call does nothing, and neither does its result.
 */
export function startAlerts(runtime: Runtime): Unsubscribe {
  if (startedRuntimes.has(runtime)) {
    return () => undefined;
  }
  startedRuntimes.add(runtime);
  const { session, services } = runtime;
  const scheduler = getAlertScheduler(runtime);
  const refresh = () => void scheduler.refresh();
  let unsubscribeFromLibrary: Unsubscribe | undefined;

  function followSession(state: SessionState): void {
    unsubscribeFromLibrary?.();
    if (state.phase === 'signedIn') {
      unsubscribeFromLibrary = state.account.library.store.subscribe(refresh);
      refresh();
    } else if (state.phase === 'signedOut') {
      void scheduler.clear();
    }
  }

  followSession(session.store.getState());
  const subscriptions = [
    session.store.subscribe(followSession),
    services.clock.subscribe(refresh),
    services.lifecycle.subscribe((isForeground) => isForeground && refresh()),
    services.notifications.onResponse((response) => handleResponse(runtime, scheduler, response)),
  ];

  return () => {
    startedRuntimes.delete(runtime);
    unsubscribeFromLibrary?.();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
