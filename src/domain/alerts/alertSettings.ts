import { type BuildChanges, putRecord } from '../changes';
import { getLocalTime } from '../dates';
import type { AlertSetting, AlertTarget, CalendarDate, LibraryData, TimeOfDay } from '../records';
import { getTargetKey } from './alertDates';

export const DAY_MINUTES = 24 * 60;
export const EVENT_OFFSET_MINUTES = 60;
/** The times that a switch starts from. */
export const INITIAL_REMINDER_TIME = '19:00';
export const INITIAL_QUOTE_TIME = '08:00';

export interface AlertTiming {
  time: TimeOfDay;
  offsetMinutes: number;
}

type Settings = Pick<LibraryData, 'profile' | 'alertOverrides' | 'clubDates'>;

export function getAlertSetting({ alertOverrides }: Settings, target: AlertTarget): AlertSetting {
  return alertOverrides.get(getTargetKey(target))?.setting ?? { mode: 'default' };
}

export function setAlertSetting(target: AlertTarget, setting: AlertSetting): BuildChanges {
  const { targetType, targetId, date } = target;
  const id = getTargetKey(target);
  return () => [putRecord('alertOverride', { id, targetType, targetId, date, setting })];
}

/** The local time at which a club event starts. Null for every other target. */
export function getEventTime({ clubDates }: Settings, target: AlertTarget): TimeOfDay | null {
  const clubDate =
    target.targetType === 'club' ? clubDates.find(({ id }) => id === target.targetId) : undefined;
  return clubDate?.kind === 'event' ? getLocalTime(new Date(clubDate.startsAt)) : null;
}

/** Null while reminders are off. An event's reminder precedes it, whatever the reminder time. */
export function getDefaultTiming(settings: Settings, target: AlertTarget): AlertTiming | null {
  const { reminderTime } = settings.profile;
  if (reminderTime === null) {
    return null;
  }
  const eventTime = getEventTime(settings, target);
  return eventTime
    ? { time: eventTime, offsetMinutes: EVENT_OFFSET_MINUTES }
    : { time: reminderTime, offsetMinutes: 0 };
}

/** Null when the target has no alert. */
export function getAlertTiming(settings: Settings, target: AlertTarget): AlertTiming | null {
  const setting = getAlertSetting(settings, target);
  if (setting.mode === 'default') {
    return getDefaultTiming(settings, target);
  }
  return setting.mode === 'custom' ? setting : null;
}

/** Whole days of the offset are calendar days, so the time survives a daylight-saving change. */
export function getFireAt(date: CalendarDate, { time, offsetMinutes }: AlertTiming): number {
  // This runs for every milestone after every edit, where `getLocalInstant` is too slow.
  const instant = new Date(`${date}T${time}:00`);
  instant.setDate(instant.getDate() - Math.floor(offsetMinutes / DAY_MINUTES));
  return instant.getTime() - (offsetMinutes % DAY_MINUTES) * 60_000;
}
