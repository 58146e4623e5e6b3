import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { encode } from 'html-entities';
import { Platform } from 'react-native';

import type {
  NotificationContent,
  NotificationResponse,
  Notifications,
  ScheduledNotification,
} from '../alerts';

type Category = ScheduledNotification['category'] | 'club';
type Action = 'log' | 'snooze';
type Channel = 'reminders' | 'quotes' | 'clubs';

export interface NotificationAppearance {
  /** The titles of the action buttons, and the channel names in Android's settings. */
  labels: Record<Action | Channel, string>;
  color: string;
}

const CATEGORIES: Record<Category, { channel: Channel; actions: Action[] }> = {
  milestone: { channel: 'reminders', actions: ['log', 'snooze'] },
  date: { channel: 'reminders', actions: ['snooze'] },
  quote: { channel: 'quotes', actions: [] },
  club: { channel: 'clubs', actions: [] },
};

/** Notifee renders titles and bodies as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? encode(text) : text;
}

function parseResponse({ type, detail }: Event): NotificationResponse | null {
  const { notification, pressAction } = detail;
  const path = notification?.data?.path;
  const isPress = type === EventType.PRESS || type === EventType.ACTION_PRESS;
  if (!isPress || !notification?.id || typeof path !== 'string') {
    return null;
  }
  const actionId = type === EventType.ACTION_PRESS ? pressAction?.id : undefined;
  const action = actionId === 'log' || actionId === 'snooze' ? actionId : 'open';
  return { action, notificationId: notification.id, path };
}

export function createNotifications({ labels, color }: NotificationAppearance): Notifications {
  let registration: Promise<unknown> | undefined;

  /** Android needs channels and iOS categories. Each call does nothing on the other platform. */
  function registerCategories(): Promise<unknown> {
    return (registration ??= Promise.all([
      notifee.createChannels([
        {
          id: 'reminders',
          name: labels.reminders,
          importance: AndroidImportance.HIGH,
          sound: 'default',
        },
        { id: 'quotes', name: labels.quotes, importance: AndroidImportance.DEFAULT },
        { id: 'clubs', name: labels.clubs, importance: AndroidImportance.DEFAULT },
      ]),
      notifee.setNotificationCategories(
        Object.entries(CATEGORIES).map(([id, { actions }]) => ({
          id,
          actions: actions.map((action) => ({
            id: action,
            title: labels[action],
            foreground: false,
          })),
        })),
      ),
    ]));
  }

  function buildNotification(content: NotificationContent, category: Category): Notification {
    const { channel, actions } = CATEGORIES[category];
    const body = escapeText(content.body);
    return {
      title: escapeText(content.title),
      body,
      data: { path: content.path },
      ios: { categoryId: category, sound: 'default' },
      android: {
        channelId: channel,
        smallIcon: 'ic_notification',
        color,
        // Notifee rejects a big text style without text.
        ...(body ? { style: { type: AndroidStyle.BIGTEXT, text: body } } : {}),
        pressAction: { id: 'default', launchActivity: 'default' },
        actions: actions.map((id) => ({ title: labels[id], pressAction: { id } })),
      },
    };
  }

  return {
    async display(content) {
      await registerCategories();
      await notifee.displayNotification(buildNotification(content, 'club'));
    },
    async schedule(scheduled) {
      await registerCategories();
      const { id, path, category, fireAt } = scheduled;
      // The platforms return triggers in different shapes, so `listPending` reads this copy.
      const data = { path, scheduled: JSON.stringify(scheduled) };
      await notifee.createTriggerNotification(
        { ...buildNotification(scheduled, category), id, data },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: fireAt,
          // An exact alarm needs a permission that Android 14 denies, and then nothing fires.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },
    async listPending() {
      const triggers = await notifee.getTriggerNotifications();
      return triggers.flatMap(({ notification: { data } }) =>
        typeof data?.scheduled === 'string' ? [JSON.parse(data.scheduled)] : [],
      );
    },
    async listDisplayedIds() {
      const displayed = await notifee.getDisplayedNotifications();
      return displayed.flatMap(({ notification }) => notification.id ?? []);
    },
    cancelPending: (id) => notifee.cancelTriggerNotification(id),
    dismiss: (id) => notifee.cancelDisplayedNotification(id),
    clear: () => notifee.cancelAllNotifications(),
    onResponse(handle) {
      async function handleEvent(event: Event): Promise<void> {
        const response = parseResponse(event);
        if (response) {
          await handle(response);
        }
      }
      // On Android, the event of the tap that launches the app can precede the listeners.
      if (Platform.OS === 'android') {
        void notifee
          .getInitialNotification()
          .then((detail) => detail && handleEvent({ type: EventType.PRESS, detail }));
      }
      notifee.onBackgroundEvent(handleEvent);
      return notifee.onForegroundEvent(handleEvent);
    },
  };
}
