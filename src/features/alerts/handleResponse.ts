import { listAlertDates } from '@/domain/alerts/alertDates';
import { findAlertDate, getSnoozeId, SNOOZE_MS } from '@/domain/alerts/pendingAlerts';
import { logMilestone } from '@/domain/progress/logProgress';
import type { NotificationResponse } from '@/platform/alerts';
import { APP_URL_PREFIX } from '@/runtime/createIncomingLinks';
import type { Runtime } from '@/runtime/getRuntime';
import type { Account } from '@/runtime/openAccount';

import type { AlertScheduler } from './createAlertScheduler';

/** Resolves to false when the alert no longer matches an open milestone. */
async function logAlertMilestone({ library }: Account, notificationId: string): Promise<boolean> {
  let isLogged = false;
  await library.commit((data, context) => {
    const alertDate = findAlertDate(listAlertDates(data), notificationId);
    if (alertDate?.kind !== 'milestone') {
      return [];
    }
    isLogged = true;
    return logMilestone(alertDate.book.id, alertDate.targetValue)(data, context);
  });
  return isLogged;
}

/** Acts on a tap. It needs no screen, so it also runs while the app is closed. */
export async function handleResponse(
  runtime: Runtime,
  scheduler: AlertScheduler,
  { action, notificationId, path }: NotificationResponse,
): Promise<void> {
  const { session, incomingLinks, i18n, services } = runtime;
  const { notifications, clock } = services;
  if (action === 'open') {
    incomingLinks.receive(APP_URL_PREFIX + path);
    return;
  }

  function report(outcome: 'stale' | 'failed'): Promise<void> {
    const title = i18n.t(`alerts:notification.${outcome}.title`);
    const body = i18n.t(`alerts:notification.${outcome}.body`);
    return notifications.display({ title, body, path });
  }

  await notifications.dismiss(notificationId);
  const account = await session.restore();
  try {
    if (!account) {
      await report('failed');
    } else if (action === 'snooze') {
      const fireAt = clock.getNow().getTime() + SNOOZE_MS;
      await scheduler.snooze({ id: getSnoozeId(notificationId), fireAt });
    } else if (await logAlertMilestone(account, notificationId)) {
      await account.sync.syncNow();
    } else {
      await report('stale');
    }
  } catch {
    await report('failed');
  }
  // The process can end once this resolves, and the steps above may have queued an update.
  await scheduler.waitUntilIdle();
}
