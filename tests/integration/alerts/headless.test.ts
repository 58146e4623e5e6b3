/** The app is closed in these tests: each starts a process that mounts no screen. */
import { ApiError } from '@/api/apiError';
import { type Change, putRecord, removeRecord } from '@/domain/changes';
import { addDays, getLocalInstant } from '@/domain/dates';
import { logMilestone } from '@/domain/progress/logProgress';
import { getAlertScheduler, startAlerts } from '@/features/alerts/startAlerts';
import { getRuntime } from '@/runtime/getRuntime';

import { createFakeClock } from '../../../dev/fakes/clock';
import { createFakeServices, type FakeServices } from '../../../dev/fakes/createFakeServices';
import type { MemoryStorage } from '../../../dev/fakes/memoryStorage';
import { createRouter } from '../../../dev/fakes/router';
import {
  buildClubEvent,
  buildDailyPlan,
  buildPlannedLibrary,
  getTime,
  TOMORROW,
} from '../../support/alerts';
import { TODAY, USER_ID } from '../../support/records';

const { book, changes } = buildPlannedLibrary();

function startProcess(device: FakeServices) {
  const runtime = getRuntime({ ...device });
  return {
    runtime,
    stop: startAlerts(runtime),
    waitUntilIdle: getAlertScheduler(runtime).waitUntilIdle,
    getLibrary: async () => (await runtime.session.restore())!.library,
  };
}

async function signIn(initialChanges: Change[] = changes) {
  const router = createRouter();
  const clock = createFakeClock(getLocalInstant(TODAY, '09:00'));
  const device = createFakeServices({ clock, httpAdapter: router.adapter });
  device.permissions.statuses.notifications = 'granted';
  const app = startProcess(device);
  await app.runtime.session.start({ userId: USER_ID, email: null, token: 'token' });
  const library = await app.getLibrary();
  await library.commit(() => initialChanges);
  await app.waitUntilIdle();
  return { ...device, ...app, device, router, library };
}

/** Ends the process, fires today's alert and starts the process that receives the action. */
async function fireAlertWhileClosed() {
  const { device, router, stop } = await signIn();
  stop();
  device.clock.setNow(getLocalInstant(TODAY, '19:00'));
  const alertId = device.notifications.displayed[0]!.id;
  const app = startProcess(device);
  const getCurrent = async () =>
    (await app.getLibrary()).store.getState().books.get(book.id)?.progress.current;
  return { ...device, ...app, router, alertId, getCurrent };
}

describe('actions', () => {
  test('acceptance check 5: "Log milestone" sets the progress with no screen mounted', async () => {
    const { notifications, alertId, getCurrent } = await fireAlertWhileClosed();
    await notifications.respond(alertId, 'log');
    expect(await getCurrent()).toBe(30);
  });

  test('the log is pushed before the handler resolves', async () => {
    const { notifications, alertId, router } = await fireAlertWhileClosed();
    let pushedBody = '';
    router.on('post', '/api/v1/sync/push', ({ body }) => {
      pushedBody = JSON.stringify(body);
      throw new ApiError('server_error', 'Unavailable.', 503);
    });
    await notifications.respond(alertId, 'log');
    expect(pushedBody).toContain('"current":30');
  });

  test('the widget shows the log before the handler resolves', async () => {
    const { notifications, alertId, widgets } = await fireAlertWhileClosed();
    await notifications.respond(alertId, 'log');
    expect(widgets.snapshot?.books[0]?.progressLabel).toBe('10%');
  });

  test('"Snooze 1h" shows the alert again an hour later', async () => {
    const { notifications, alertId, clock } = await fireAlertWhileClosed();
    await notifications.respond(alertId, 'snooze');
    clock.setNow(getLocalInstant(TODAY, '19:59'));
    expect(notifications.displayed).toEqual([]);
    clock.setNow(getLocalInstant(TODAY, '20:01'));
    expect(notifications.displayed).toMatchObject([{ body: 'Today: Read to page 30' }]);
  });

  test('a snoozed alert can log its milestone', async () => {
    const { notifications, alertId, clock, getCurrent } = await fireAlertWhileClosed();
    await notifications.respond(alertId, 'snooze');
    clock.setNow(getLocalInstant(TODAY, '20:01'));
    await notifications.respond(notifications.displayed[0]!.id, 'log');
    expect(await getCurrent()).toBe(30);
  });

  test.each([
    ['a replan', () => [putRecord('plan', buildDailyPlan(book, 50))], 0],
    ['further progress', logMilestone(book.id, 45), 45],
    ['removing the book', () => [removeRecord('book', book.id)], undefined],
  ])('a stale action after %s logs nothing and says so', async (_, edit, expectedCurrent) => {
    const { device, library, stop, notifications, clock } = await signIn();
    stop();
    clock.setNow(getLocalInstant(TODAY, '19:00'));
    await library.commit(edit);
    const app = startProcess(device);

    await notifications.respond(notifications.displayed[0]!.id, 'log');

    const { books } = (await app.getLibrary()).store.getState();
    expect(books.get(book.id)?.progress.current).toBe(expectedCurrent);
    expect(notifications.displayed).toMatchObject([{ title: 'Nothing was logged' }]);
  });

  test('a failed write is reported in a notification', async () => {
    const { notifications, alertId, openStorage } = await fireAlertWhileClosed();
    (openStorage(`account-${USER_ID}`) as MemoryStorage).isFailing = true;
    await notifications.respond(alertId, 'log');
    expect(notifications.displayed).toMatchObject([{ title: 'That didn’t work' }]);
  });

  test('a session that expires during the action clears notifications and widgets', async () => {
    const { notifications, alertId, router, widgets } = await fireAlertWhileClosed();
    router.on('post', '/api/v1/sync/push', () => {
      throw new ApiError('not_authenticated', 'Expired.', 401);
    });
    await notifications.respond(alertId, 'log');
    expect([notifications.pending, widgets.snapshot]).toEqual([[], null]);
  });
});

describe('reconciling', () => {
  test('progress cancels its alert and schedules nothing else', async () => {
    const { library, notifications, waitUntilIdle } = await signIn();
    const schedule = jest.spyOn(notifications, 'schedule');
    await library.commit(logMilestone(book.id, 30));
    await waitUntilIdle();
    expect(notifications.pending[0]?.fireAt).toBe(getTime(TOMORROW, '19:00'));
    expect(schedule).not.toHaveBeenCalled();
  });

  test('progress dismisses the displayed alert that it settles', async () => {
    const { library, notifications, clock, waitUntilIdle } = await signIn();
    clock.setNow(getLocalInstant(TODAY, '19:00'));
    expect(notifications.displayed).toHaveLength(1);
    await library.commit(logMilestone(book.id, 30));
    await waitUntilIdle();
    expect(notifications.displayed).toEqual([]);
  });

  test('a replan replaces the alerts', async () => {
    const { library, notifications, waitUntilIdle } = await signIn();
    await library.commit(() => [putRecord('plan', buildDailyPlan(book, 150))]);
    await waitUntilIdle();
    expect(notifications.pending.map(({ body }) => body)).toEqual([
      'Today: Read to page 150',
      'Today: Read to the end',
    ]);
  });

  test('later alerts are scheduled as earlier ones fire', async () => {
    const longPlan = putRecord('plan', buildDailyPlan(book, 1));
    const { notifications, clock, waitUntilIdle } = await signIn([...changes, longPlan]);
    clock.setNow(getLocalInstant(addDays(TODAY, 10), '09:00'));
    await waitUntilIdle();
    expect(notifications.pending).toHaveLength(48);
    expect(notifications.pending.at(-1)?.fireAt).toBe(getTime(addDays(TODAY, 57), '19:00'));
  });

  test('an alert that the system has not delivered yet is left pending', async () => {
    const { notifications, clock, lifecycle, waitUntilIdle } = await signIn();
    jest.spyOn(clock, 'getNow').mockReturnValue(getLocalInstant(TODAY, '19:05'));
    lifecycle.setForeground(true);
    await waitUntilIdle();
    expect(notifications.pending[0]?.fireAt).toBe(getTime(TODAY, '19:00'));
  });

  test('a new process schedules every alert again', async () => {
    const { device, notifications, stop } = await signIn();
    stop();
    const schedule = jest.spyOn(notifications, 'schedule');
    const app = startProcess(device);
    await app.getLibrary();
    await app.waitUntilIdle();
    expect(schedule).toHaveBeenCalledTimes(10);
  });

  test('a synced club event gets an alert', async () => {
    const { library, notifications, waitUntilIdle } = await signIn();
    await library.saveClubDates([buildClubEvent(TODAY, '18:30')]);
    await waitUntilIdle();
    expect(notifications.pending[0]).toMatchObject({
      title: 'January meeting',
      body: 'Today: Slow Classics at 18:30',
      path: 'clubs/club-1',
    });
  });

  test.each(['signedOut', 'expired', 'deleted'] as const)(
    'ending the session as %s clears notifications and widgets',
    async (reason) => {
      const { runtime, notifications, widgets, clock, waitUntilIdle } = await signIn();
      clock.setNow(getLocalInstant(TODAY, '19:00'));
      await runtime.session.end(reason);
      await waitUntilIdle();
      expect([notifications.pending, notifications.displayed, widgets.snapshot]).toEqual([
        [],
        [],
        null,
      ]);
    },
  );

  test('another account sees nothing of the first', async () => {
    const { runtime, notifications, widgets, waitUntilIdle } = await signIn();
    await runtime.session.start({ userId: 'other', email: null, token: 'other-token' });
    await waitUntilIdle();
    expect([notifications.pending, widgets.snapshot?.books]).toEqual([[], []]);
  });
});
