/** Only the native module is replaced, so each call passes through Notifee's own validation. */
import type { Notifications, ScheduledNotification } from '@/platform/alerts';

const ALERT: ScheduledNotification = {
  id: 'milestone:1',
  category: 'milestone',
  title: 'Pride & <Prejudice>',
  body: 'Today: Read to page 30',
  path: 'books/1',
  fireAt: Date.now() + 86_400_000,
};
const PRESS = 1;
const ACTION_PRESS = 2;
const DELIVERED = 3;
const SET_AND_ALLOW_WHILE_IDLE = 1;

function loadAdapter(platform: 'android' | 'ios') {
  jest.resetModules();
  const { AppRegistry, NativeModules, Platform } = jest.requireActual('react-native');
  Platform.OS = platform;
  const triggers: object[] = [];
  const native = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannels: jest.fn().mockResolvedValue(undefined),
    setNotificationCategories: jest.fn().mockResolvedValue(undefined),
    displayNotification: jest.fn().mockResolvedValue(undefined),
    createTriggerNotification: async (notification: object, trigger: object) =>
      triggers.push({ notification, trigger }),
    getTriggerNotifications: async () => triggers,
    getInitialNotification: jest.fn(async (): Promise<object | null> => null),
  };
  NativeModules.NotifeeApiModule = native;
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const labels = jest.requireActual('@/i18n/en/alerts').default.system;
  const { createNotifications } = jest.requireActual('@/platform/native/notifications');
  const notifications: Notifications = createNotifications({ labels, color: '#B93F0B' });

  function runBackgroundTask(type: number, actionId?: string) {
    const [, getTask] = registerHeadlessTask.mock.calls.at(-1) as [
      string,
      () => (event: object) => unknown,
    ];
    const notification = { id: ALERT.id, data: { path: ALERT.path } };
    return getTask()({ type, detail: { notification, pressAction: { id: actionId } } });
  }

  return { notifications, native, triggers, runBackgroundTask };
}

test.each(['android', 'ios'] as const)('%s lists what was scheduled', async (platform) => {
  const { notifications } = loadAdapter(platform);
  await notifications.schedule(ALERT);
  expect(await notifications.listPending()).toEqual([ALERT]);
});

test('Android uses an alarm that needs no exact-alarm permission', async () => {
  const { notifications, triggers } = loadAdapter('android');
  await notifications.schedule(ALERT);
  expect(triggers).toMatchObject([
    { trigger: { timestamp: ALERT.fireAt, alarmManager: { type: SET_AND_ALLOW_WHILE_IDLE } } },
  ]);
});

test('Android offers both actions in a channel that exists', async () => {
  const { notifications, native, triggers } = loadAdapter('android');
  await notifications.schedule(ALERT);
  const actions = [{ title: 'Log milestone' }, { title: 'Snooze 1h' }];
  expect(triggers).toMatchObject([
    { notification: { android: { channelId: 'reminders', actions } } },
  ]);
  expect(native.createChannels.mock.lastCall![0]).toContainEqual(
    expect.objectContaining({ id: 'reminders' }),
  );
});

test('iOS offers both actions in a category that exists', async () => {
  const { notifications, native, triggers } = loadAdapter('ios');
  await notifications.schedule(ALERT);
  expect(triggers).toMatchObject([{ notification: { ios: { categoryId: 'milestone' } } }]);
  expect(native.setNotificationCategories.mock.lastCall![0][0]).toMatchObject({
    id: 'milestone',
    actions: [
      { title: 'Log milestone', foreground: false },
      { title: 'Snooze 1h', foreground: false },
    ],
  });
});

test.each([
  ['android', 'Pride &amp; &lt;Prejudice&gt;'],
  ['ios', 'Pride & <Prejudice>'],
] as const)('a title stays text on %s', async (platform, title) => {
  const { notifications, native } = loadAdapter(platform);
  await notifications.display(ALERT);
  expect(native.displayNotification.mock.lastCall![0]).toMatchObject({ title });
});

test.each([
  [ACTION_PRESS, 'log', 'log'],
  [ACTION_PRESS, 'snooze', 'snooze'],
  [PRESS, 'default', 'open'],
])('background event %d with the id %s is the action %s', async (type, actionId, action) => {
  const { notifications, runBackgroundTask } = loadAdapter('android');
  const handle = jest.fn(async () => {});
  notifications.onResponse(handle);
  await runBackgroundTask(type, actionId);
  expect(handle.mock.calls).toEqual([[{ action, notificationId: ALERT.id, path: ALERT.path }]]);
});

test('a delivery is not a response', async () => {
  const { notifications, runBackgroundTask } = loadAdapter('android');
  const handle = jest.fn(async () => {});
  notifications.onResponse(handle);
  await runBackgroundTask(DELIVERED);
  expect(handle).not.toHaveBeenCalled();
});

test('the tap that launched the Android app opens its path', async () => {
  const { notifications, native } = loadAdapter('android');
  native.getInitialNotification.mockResolvedValue({
    notification: { id: 'a', data: { path: 'books/1' } },
  });
  const response = await new Promise((resolve) =>
    notifications.onResponse(async (value) => resolve(value)),
  );
  expect(response).toMatchObject({ action: 'open', path: 'books/1' });
});
