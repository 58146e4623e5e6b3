import isEqual from 'fast-deep-equal';

import { listAlertDates } from '@/domain/alerts/alertDates';
import {
  findAlertDate,
  isSnoozeId,
  listPendingAlerts,
  type Snooze,
} from '@/domain/alerts/pendingAlerts';
import type { LibraryData } from '@/domain/records';
import type { Runtime } from '@/runtime/getRuntime';

import { buildNotification } from './describeAlert';

/** Android may deliver an inexact alarm up to an hour late. Until then it is still pending. */
const MAX_DELIVERY_DELAY_MS = 60 * 60 * 1000;
const DATE_ALERT_ID = /^(milestone|start|finish|club):/;

export interface ReconcileOptions {
  /** A new snooze. The earlier ones are read from the pending notifications. */
  snooze?: Snooze;
  /** Also schedules the notifications that look unchanged. */
  isForced?: boolean;
}

/** Makes the system's notifications match `data`, touching only the ones that differ. */
export async function reconcileNotifications(
  runtime: Runtime,
  data: LibraryData,
  { snooze, isForced = false }: ReconcileOptions = {},
): Promise<void> {
  const { notifications, clock } = runtime.services;
  const pending = await notifications.listPending();
  const now = clock.getNow();
  const snoozes = pending.filter(({ id }) => isSnoozeId(id) && id !== snooze?.id);
  const expected = listPendingAlerts(data, now, snooze ? [...snoozes, snooze] : snoozes).map(
    (alert) => buildNotification(alert, data.books, runtime),
  );

  const alertDates = listAlertDates(data);
  const isStale = (id: string) => DATE_ALERT_ID.test(id) && !findAlertDate(alertDates, id);

  // Cancelling comes first, so the platform's limit is never exceeded.
  for (const { id, fireAt } of pending) {
    const delayMs = now.getTime() - fireAt;
    const isAwaitingDelivery = delayMs >= 0 && delayMs < MAX_DELIVERY_DELAY_MS && !isStale(id);
    if (!isAwaitingDelivery && !expected.some((notification) => notification.id === id)) {
      await notifications.cancelPending(id);
    }
  }
  for (const notification of expected) {
    const isUnchanged = pending.some((candidate) => isEqual(candidate, notification));
    if ((isForced || !isUnchanged) && notification.fireAt > clock.getNow().getTime()) {
      await notifications.schedule(notification);
    }
  }
  for (const id of (await notifications.listDisplayedIds()).filter(isStale)) {
    await notifications.dismiss(id);
  }
}
