import type { WidgetSnapshot } from '@/domain/widgets/snapshot';

import type { Unsubscribe } from './core';

export interface NotificationContent {
  title: string;
  body: string;
  /** The deep link path that a tap opens, such as `books/<id>`. */
  path: string;
}

export interface ScheduledNotification extends NotificationContent {
  id: string;
  /** A `milestone` offers "Log milestone" and "Snooze 1h", a `date` only the second. */
  category: 'milestone' | 'date' | 'quote';
  /** In milliseconds since the epoch. */
  fireAt: number;
}

export interface NotificationResponse {
  action: 'open' | 'log' | 'snooze';
  notificationId: string;
  path: string;
}

export interface Notifications {
  /** Shows a notification at once. Does nothing without the permission. */
  display(content: NotificationContent): Promise<void>;
  /** Replaces the pending notification of the same id. `fireAt` must be in the future. */
  schedule(notification: ScheduledNotification): Promise<void>;
  listPending(): Promise<ScheduledNotification[]>;
  /** The ids of the notifications that are in the notification tray. */
  listDisplayedIds(): Promise<string[]>;
  cancelPending(id: string): Promise<void>;
  dismiss(id: string): Promise<void>;
  /** Cancels every pending notification and dismisses every displayed one. */
  clear(): Promise<void>;
  /** Sets the only handler. It also runs while the app is closed, for about 15 seconds. */
  onResponse(handle: (response: NotificationResponse) => Promise<void>): Unsubscribe;
}

export interface Widgets {
  /** Stores the snapshot and redraws the widgets. Null shows their signed-out state. */
  publish(snapshot: WidgetSnapshot | null): Promise<void>;
}

export interface AlertServices {
  notifications: Notifications;
  widgets: Widgets;
}
