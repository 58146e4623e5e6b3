import isEqual from 'fast-deep-equal';

import type { Snooze } from '@/domain/alerts/pendingAlerts';
import type { WidgetSnapshot } from '@/domain/widgets/snapshot';
import { buildSnapshot } from '@/features/widgets/buildSnapshot';
import type { Runtime } from '@/runtime/getRuntime';

import { reconcileNotifications } from './reconcileNotifications';

export interface AlertScheduler {
  /** Brings notifications and widgets up to date with the signed-in account. */
  refresh(): Promise<void>;
  snooze(snooze: Snooze): Promise<void>;
  /** Removes every notification and shows the widgets' signed-out state. */
  clear(): Promise<void>;
  /** Resolves once the work requested so far has finished. */
  waitUntilIdle(): Promise<void>;
}

/** Runs one update at a time, so a slow update cannot restore what a later one cleared. */
export function createAlertScheduler(runtime: Runtime): AlertScheduler {
  const { notifications, widgets, clock, permissions } = runtime.services;
  let queue: Promise<void> = Promise.resolve();
  let waitingRefresh: Promise<void> | null = null;
  let publishedSnapshot: WidgetSnapshot | null = null;
  // A force stop drops Android's alarms but not Notifee's list of them, so each process starts by
  // scheduling everything.
  let hasScheduledAll = false;

  function enqueue(task: () => Promise<unknown>): Promise<void> {
    const result = queue.then(task).then(() => undefined);
    queue = result.catch((error: unknown) => console.warn('Updating alerts failed.', error));
    return result;
  }

  /** Waits for both tasks even when one fails, so that neither overlaps the next update. */
  async function runBoth(first: Promise<void>, second: Promise<void>): Promise<void> {
    await Promise.allSettled([first, second]);
    await Promise.all([first, second]);
  }

  function getData() {
    const state = runtime.session.store.getState();
    return state.phase === 'signedIn' ? state.account.library.store.getState() : null;
  }

  async function updateNotifications(snooze?: Snooze): Promise<void> {
    // iOS refuses to schedule without the permission.
    const isGranted = (await permissions.check('notifications')) === 'granted';
    const data = getData();
    if (data && isGranted) {
      await reconcileNotifications(runtime, data, { snooze, isForced: !hasScheduledAll });
      hasScheduledAll = true;
    }
  }

  async function updateWidgets(): Promise<void> {
    const data = getData();
    const snapshot = data && buildSnapshot(data, clock.getNow(), runtime);
    if (snapshot && !isEqual(snapshot, publishedSnapshot)) {
      await widgets.publish(snapshot);
      publishedSnapshot = snapshot;
    }
  }

  return {
    // Changes that arrive before a refresh starts share it.
    refresh: () =>
      (waitingRefresh ??= enqueue(() => {
        waitingRefresh = null;
        return runBoth(updateNotifications(), updateWidgets());
      })),
    snooze: (snooze) => enqueue(() => updateNotifications(snooze)),
    clear() {
      waitingRefresh = null;
      return enqueue(() => {
        publishedSnapshot = null;
        return runBoth(notifications.clear(), widgets.publish(null));
      });
    },
    waitUntilIdle: () => queue,
  };
}
