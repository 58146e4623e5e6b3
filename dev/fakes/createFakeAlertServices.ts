import type { WidgetSnapshot } from '@/domain/widgets/snapshot';
import type {
  AlertServices,
  NotificationContent,
  NotificationResponse,
  Notifications,
  ScheduledNotification,
  Widgets,
} from '@/platform/alerts';
import type { Unsubscribe } from '@/platform/core';
import { createEmitter } from '@/platform/emitter';

import type { FakeCoreServices } from './createFakeCoreServices';

/** The lower of the two platforms' limits. */
const PENDING_LIMIT = 50;

export type DisplayedNotification = NotificationContent &
  Partial<ScheduledNotification> & { id: string };

export interface FakeNotifications extends Notifications {
  /** In firing order. Each moves to `displayed` when the fake clock is set past its `fireAt`. */
  pending: ScheduledNotification[];
  displayed: DisplayedNotification[];
  /** Taps a displayed notification or one of its actions, and waits for the handler. */
  respond(id: string, action: NotificationResponse['action']): Promise<void>;
  subscribe(listener: () => void): Unsubscribe;
}

export interface FakeWidgets extends Widgets {
  snapshot: WidgetSnapshot | null;
  subscribe(listener: () => void): Unsubscribe;
}

export interface FakeAlertServices extends AlertServices {
  notifications: FakeNotifications;
  widgets: FakeWidgets;
}

function omitId<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

function createFakeNotifications(core: FakeCoreServices): FakeNotifications {
  const { clock, permissions, createId } = core;
  const changes = createEmitter();
  let handleResponse: ((response: NotificationResponse) => Promise<void>) | null = null;

  function update(lists: Partial<Pick<FakeNotifications, 'pending' | 'displayed'>>): void {
    Object.assign(notifications, lists);
    changes.emit();
  }

  function show(notification: DisplayedNotification): void {
    if (permissions.statuses.notifications === 'granted') {
      update({ displayed: [...omitId(notifications.displayed, notification.id), notification] });
    }
  }

  clock.subscribe(() => {
    const now = clock.getNow().getTime();
    const due = notifications.pending.filter(({ fireAt }) => fireAt <= now);
    update({ pending: notifications.pending.slice(due.length) });
    due.forEach(show);
  });

  const notifications: FakeNotifications = {
    pending: [],
    displayed: [],
    subscribe: changes.subscribe,
    display: async (content) => show({ ...content, id: createId() }),
    async schedule(notification) {
      const pending = [...omitId(notifications.pending, notification.id), notification];
      if (notification.fireAt <= clock.getNow().getTime()) {
        throw new Error(`fireAt ${notification.fireAt} is not in the future.`);
      }
      if (pending.length > PENDING_LIMIT) {
        throw new Error(`More than ${PENDING_LIMIT} notifications are pending.`);
      }
      update({ pending: pending.sort((left, right) => left.fireAt - right.fireAt) });
    },
    listPending: async () => notifications.pending,
    listDisplayedIds: async () => notifications.displayed.map(({ id }) => id),
    cancelPending: async (id) => update({ pending: omitId(notifications.pending, id) }),
    dismiss: async (id) => update({ displayed: omitId(notifications.displayed, id) }),
    clear: async () => update({ pending: [], displayed: [] }),
    onResponse(handle) {
      handleResponse = handle;
      return () => void (handleResponse = null);
    },
    async respond(id, action) {
      const notification = notifications.displayed.find((displayed) => displayed.id === id);
      if (!notification) {
        throw new Error(`Notification ${id} is not displayed.`);
      }
      await notifications.dismiss(id);
      await handleResponse?.({ action, notificationId: id, path: notification.path });
    },
  };
  return notifications;
}

function createFakeWidgets(): FakeWidgets {
  const changes = createEmitter();
  const widgets: FakeWidgets = {
    snapshot: null,
    subscribe: changes.subscribe,
    async publish(snapshot) {
      widgets.snapshot = snapshot;
      changes.emit();
    },
  };
  return widgets;
}

export function createFakeAlertServices(core: FakeCoreServices): FakeAlertServices {
  return { notifications: createFakeNotifications(core), widgets: createFakeWidgets() };
}
