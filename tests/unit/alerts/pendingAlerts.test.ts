import { getTargetKey } from '@/domain/alerts/alertDates';
import { getSnoozeId, listPendingAlerts } from '@/domain/alerts/pendingAlerts';
import { getQuoteOfTheDay } from '@/domain/annotations/quoteOfTheDay';
import { addDays, getLocalInstant } from '@/domain/dates';
import { createProfile } from '@/domain/defaults';
import type { AlertSetting, AlertTarget, Book, LibraryData, Profile } from '@/domain/records';

import { buildClubEvent, buildDailyPlan, getTime, TOMORROW } from '../../support/alerts';
import {
  buildAnnotation,
  buildBook,
  buildLibraryData,
  indexById,
  TODAY,
  USER_ID,
} from '../../support/records';

const NOW = getLocalInstant(TODAY, '09:00');
const LAST_DAY = addDays(TODAY, 9);
const book = buildBook({ status: 'reading' });

function buildData(profile: Partial<Profile> = {}, fields: Partial<LibraryData> = {}) {
  return buildLibraryData({
    profile: { ...createProfile(USER_ID), reminderTime: '19:00', ...profile },
    books: indexById([book]),
    plans: indexById([buildDailyPlan(book)]),
    ...fields,
  });
}

function withBook(fields: Partial<Book>) {
  return { books: indexById([{ ...book, ...fields }]) };
}

function withOverride(targetType: AlertTarget['targetType'], date: string, setting: AlertSetting) {
  const target = { targetType, targetId: book.id, date };
  return { alertOverrides: indexById([{ ...target, id: getTargetKey(target), setting }]) };
}

function listTimes(data: LibraryData, now = NOW) {
  return listPendingAlerts(data, now).map(({ fireAt }) => fireAt);
}

test('each milestone has one alert at the reminder time', () => {
  const expected = Array.from({ length: 10 }, (_, day) => getTime(addDays(TODAY, day), '19:00'));
  expect(listTimes(buildData())).toEqual(expected);
});

test('nothing is pending while reminders are off', () => {
  expect(listTimes(buildData({ reminderTime: null }))).toEqual([]);
});

test('a time that has passed today is skipped', () => {
  expect(listTimes(buildData({ reminderTime: '08:00' }))[0]).toBe(getTime(TOMORROW, '08:00'));
});

test('a reached milestone has no alert', () => {
  const data = buildData({}, withBook({ progress: { ...book.progress, current: 30 } }));
  expect(listTimes(data)[0]).toBe(getTime(TOMORROW, '19:00'));
});

test.each([{ isPaused: true }, { status: 'finished' as const }])('%j has no alerts', (fields) => {
  expect(listTimes(buildData({}, withBook(fields)))).toEqual([]);
});

test('a date set to none is skipped', () => {
  const times = listTimes(buildData({}, withOverride('milestone', TOMORROW, { mode: 'none' })));
  expect(times.slice(0, 2)).toEqual([getTime(TODAY, '19:00'), getTime(addDays(TODAY, 2), '19:00')]);
});

test('a custom alert fires while reminders are off', () => {
  const setting = { mode: 'custom', time: '07:30', offsetMinutes: 2 * 1440 } as const;
  const data = buildData({ reminderTime: null }, withOverride('finish', LAST_DAY, setting));
  expect(listTimes(data)).toEqual([getTime(addDays(LAST_DAY, -2), '07:30')]);
});

test('the finish date alerts when its milestone is silenced', () => {
  const data = buildData({}, withOverride('milestone', LAST_DAY, { mode: 'none' }));
  expect(listPendingAlerts(data, NOW).at(-1)?.subject.kind).toBe('finish');
});

test('a book that is not started has a start alert', () => {
  const setting = { mode: 'custom', time: '12:00', offsetMinutes: 0 } as const;
  const data = buildData(
    {},
    { ...withBook({ status: 'want' }), ...withOverride('start', TODAY, setting) },
  );
  expect(listPendingAlerts(data, NOW)[0]?.subject.kind).toBe('start');
});

test('a club event alerts an hour before it starts', () => {
  const data = buildData({}, { plans: new Map(), clubDates: [buildClubEvent(TOMORROW, '18:30')] });
  expect(listTimes(data)).toEqual([getTime(TOMORROW, '17:30')]);
});

test('of 180 alerts, the nearest 48 are pending', () => {
  const books = [1, 2, 3].map(() => buildBook({ status: 'reading' }));
  const plans = books.map((planned) => buildDailyPlan(planned, 5));
  const times = listTimes(buildData({}, { books: indexById(books), plans: indexById(plans) }));
  expect(times).toHaveLength(48);
  expect(times.at(-1)).toBe(getTime(addDays(TODAY, 15), '19:00'));
});

test('each day’s quote notification holds that day’s quote', () => {
  const annotations = indexById(Array.from({ length: 30 }, () => buildAnnotation(book)));
  const data = buildData({ reminderTime: null, quoteTime: '10:00' }, { annotations });
  expect(listPendingAlerts(data, NOW).map(({ subject }) => subject)).toEqual(
    Array.from({ length: 14 }, (_, day) => {
      return { kind: 'quote', quote: getQuoteOfTheDay(annotations, addDays(TODAY, day)) };
    }),
  );
});

test('no quote notification is pending without a quote', () => {
  expect(listTimes(buildData({ reminderTime: null, quoteTime: '10:00' }))).toEqual([]);
});

test('a snooze stays pending past midnight', () => {
  const data = buildData();
  const id = getSnoozeId(listPendingAlerts(data, NOW)[0]!.id);
  const snooze = { id, fireAt: getTime(TOMORROW, '00:30') };
  const pending = listPendingAlerts(data, getLocalInstant(TOMORROW, '00:05'), [snooze]);
  expect(pending[0]).toMatchObject(snooze);
});

test('a snooze ends when its milestone is reached', () => {
  const id = getSnoozeId(listPendingAlerts(buildData(), NOW)[0]!.id);
  const data = buildData({}, withBook({ progress: { ...book.progress, current: 30 } }));
  const pending = listPendingAlerts(data, NOW, [{ id, fireAt: getTime(TODAY, '10:00') }]);
  expect(pending.map((alert) => alert.id)).not.toContain(id);
});
