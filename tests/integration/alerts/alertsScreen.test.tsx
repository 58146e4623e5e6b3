import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { putRecord } from '@/domain/changes';
import { addDays, getLocalInstant } from '@/domain/dates';
import type { PermissionStatus } from '@/platform/core';

import { createFakePermissions } from '../../../dev/fakes/device';
import { buildPlannedLibrary, getTime, TOMORROW } from '../../support/alerts';
import { buildAnnotation, TODAY } from '../../support/records';
import { pick, press, renderApp } from '../../support/renderApp';

const FAVORITE_TEXT =
  'What do we live for, if it is not to make life less difficult to each other?';

async function openAlerts({
  reminderTime = '19:00' as string | null,
  permission = 'granted' as PermissionStatus,
  path = 'alerts',
} = {}) {
  const { book, changes } = buildPlannedLibrary({ reminderTime });
  const quotes = [
    buildAnnotation(book),
    buildAnnotation(book, { text: FAVORITE_TEXT, isFavorite: true }),
  ];
  const permissions = createFakePermissions();
  permissions.statuses.notifications = permission;
  const app = await renderApp({
    changes: [...changes, ...quotes.map((quote) => putRecord('annotation', quote))],
    path,
    services: { permissions },
  });
  const { notifications, clock } = app.services;
  return {
    ...app,
    book,
    notifications,
    listTimes: () => notifications.pending.map(({ fireAt }) => fireAt),
    setTime: (date: string, time: string) =>
      act(async () => clock.setNow(getLocalInstant(date, time))),
    respond: (action: 'open' | 'log') =>
      act(() => notifications.respond(notifications.displayed[0]!.id, action)),
    /** Restarts with no pending notifications, so that they can only come from stored settings. */
    async restart() {
      await notifications.clear();
      await (await app.restart()).openLink('alerts');
    },
  };
}

async function setSwitch(name: string, isOn: boolean) {
  const control = await screen.findByRole('switch', { name });
  await act(async () => void fireEvent(control, 'valueChange', isOn));
}

async function openBell(index: number) {
  const bells = await screen.findAllByRole('button', { name: /^Alert for Middlemarch/ });
  await act(async () => void fireEvent.press(bells[index]!));
}

test('acceptance check 5: "Log milestone" on a fired alert sets the progress to its target', async () => {
  const app = await openAlerts();
  await app.setTime(TODAY, '19:00');
  await app.respond('log');
  expect(app.getData().books.get(app.book.id)?.progress.current).toBe(30);
});

test('acceptance check 11: at the quote time a notification shows a favourite quote', async () => {
  const app = await openAlerts({ reminderTime: null });
  await setSwitch('Quote of the day', true);
  await press(/^Quote time/);
  await pick('08:00');
  await app.setTime(TOMORROW, '07:59');
  expect(app.notifications.displayed).toEqual([]);
  await app.setTime(TOMORROW, '08:00');
  expect(app.notifications.displayed).toMatchObject([
    { title: 'Quote of the day', body: `“${FAVORITE_TEXT}” — Middlemarch` },
  ]);
});

test('tapping an alert opens its book', async () => {
  const app = await openAlerts();
  await app.setTime(TODAY, '19:00');
  await app.respond('open');
  expect(await screen.findByRole('tab', { name: 'Details' })).toBeOnTheScreen();
});

test('tapping the quote notification opens the quote', async () => {
  const app = await openAlerts({ reminderTime: null });
  await setSwitch('Quote of the day', true);
  await app.setTime(TOMORROW, '08:00');
  await app.respond('open');
  expect(await screen.findByDisplayValue(FAVORITE_TEXT)).toBeOnTheScreen();
});

test('the reminder time takes effect and survives a restart', async () => {
  const app = await openAlerts();
  await press(/^Reminder time/);
  await pick('21:15');
  expect(app.listTimes()[0]).toBe(getTime(TODAY, '21:15'));
  await app.restart();
  expect(app.listTimes()[0]).toBe(getTime(TODAY, '21:15'));
});

test('turning reminders off takes effect and survives a restart', async () => {
  const app = await openAlerts();
  await setSwitch('Reading reminders', false);
  expect(app.listTimes()).toEqual([]);
  await app.restart();
  expect(await screen.findByText('No alerts coming up')).toBeOnTheScreen();
});

test('the quote time takes effect and survives a restart', async () => {
  const app = await openAlerts({ reminderTime: null });
  await setSwitch('Quote of the day', true);
  await press(/^Quote time/);
  await pick('12:30');
  expect(app.listTimes()[0]).toBe(getTime(TODAY, '12:30'));
  await app.restart();
  expect(app.listTimes()[0]).toBe(getTime(TODAY, '12:30'));
});

test('turning the quote off cancels its notifications', async () => {
  const app = await openAlerts({ reminderTime: null });
  await setSwitch('Quote of the day', true);
  await setSwitch('Quote of the day', false);
  expect(app.listTimes()).toEqual([]);
});

test('a custom offset and time take effect and survive a restart', async () => {
  const app = await openAlerts();
  await openBell(1);
  await press(/^Custom/, 'radio');
  await press('1 day before', 'checkbox');
  await press(/^Time/);
  await pick('12:00');
  await press('Save');
  const expected = { fireAt: getTime(TODAY, '12:00'), body: 'Tomorrow: Read to page 60' };
  expect(app.notifications.pending[0]).toMatchObject(expected);
  await app.restart();
  expect(app.notifications.pending[0]).toMatchObject(expected);
});

test('silencing one date takes effect and survives a restart', async () => {
  const app = await openAlerts();
  await openBell(1);
  await press(/^No alert/, 'radio');
  await press('Save');
  const expected = [getTime(TODAY, '19:00'), getTime(addDays(TODAY, 2), '19:00')];
  expect(app.listTimes().slice(0, 2)).toEqual(expected);
  await app.restart();
  expect(app.listTimes().slice(0, 2)).toEqual(expected);
});

test('undo restores a silenced alert', async () => {
  const app = await openAlerts();
  await openBell(0);
  await press(/^No alert/, 'radio');
  await press('Save');
  await press('Undo');
  expect(app.listTimes()[0]).toBe(getTime(TODAY, '19:00'));
});

test('a custom time that has passed cannot be saved', async () => {
  await openAlerts();
  await openBell(0);
  await press(/^Custom/, 'radio');
  await press('1 day before', 'checkbox');
  expect(screen.getByText('That time has passed. Choose a later one.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

describe('permission', () => {
  test('it is requested when the first alert is set', async () => {
    const app = await openAlerts({ reminderTime: null, permission: 'undetermined' });
    expect(app.services.permissions.statuses.notifications).toBe('undetermined');
    await setSwitch('Reading reminders', true);
    expect(app.listTimes()).toHaveLength(10);
  });

  test('a calendar bell requests it for a single alert', async () => {
    const app = await openAlerts({
      reminderTime: null,
      permission: 'undetermined',
      path: 'calendar',
    });
    await press(/^Tuesday,? 12 January/);
    await openBell(0);
    await press(/^Custom/, 'radio');
    await press('Save');
    expect(app.listTimes()).toEqual([getTime(TOMORROW, '19:00')]);
  });

  test('alerts that were set on another phone offer to request it', async () => {
    const app = await openAlerts({ permission: 'undetermined' });
    await press('Allow notifications');
    expect(app.listTimes()).toHaveLength(10);
  });

  test('a denial shows the explanation and opens the settings', async () => {
    const app = await openAlerts({ permission: 'denied' });
    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
    await press('Open settings');
    expect(app.services.permissions.openSettingsCount).toBe(1);
  });

  test('a refusal at the prompt is explained in the open sheet', async () => {
    const app = await openAlerts({
      reminderTime: null,
      permission: 'undetermined',
      path: 'calendar',
    });
    jest.spyOn(app.services.permissions, 'request').mockResolvedValue('denied');
    await press(/^Tuesday,? 12 January/);
    await openBell(0);
    await press(/^Custom/, 'radio');
    await press('Save');
    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });

  test('granting it in the settings schedules the alerts on return', async () => {
    const app = await openAlerts({ permission: 'denied' });
    app.services.permissions.statuses.notifications = 'granted';
    await act(async () => app.services.lifecycle.setForeground(true));
    await waitFor(() => expect(app.listTimes()).toHaveLength(10));
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});
