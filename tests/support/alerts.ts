import { putRecord } from '@/domain/changes';
import { addDays, getLocalInstant } from '@/domain/dates';
import { createProfile } from '@/domain/defaults';
import { computeSchedule } from '@/domain/planning/schedule';
import type { Book, ClubDate, Plan, Profile } from '@/domain/records';

import { buildBook, TODAY, USER_ID } from './records';

export const TOMORROW = addDays(TODAY, 1);

export function getTime(date: string, time: string) {
  return getLocalInstant(date, time).getTime();
}

/** A plan with a milestone on every day from `startDate`. */
export function buildDailyPlan(book: Book, dailyPace = 30, startDate = TODAY): Plan {
  const { schedule } = computeSchedule({
    unit: book.progress.unit,
    total: book.progress.total!,
    startValue: book.progress.current,
    startDate,
    distribution: 'fixed',
    excludedWeekdays: [],
    excludedDates: [],
    goal: { mode: 'pace', dailyPace },
  });
  const createdAt = '2027-01-01T09:00:00.000Z';
  return { id: book.id, schedule: { ...schedule!, createdAt }, archivedMilestones: [] };
}

export function putProfile(fields: Partial<Profile>) {
  return putRecord('profile', { ...createProfile(USER_ID), ...fields });
}

/** A 300-page book at 30 pages a day from today, with reminders at 19:00. */
export function buildPlannedLibrary(profile: Partial<Profile> = {}) {
  const book = buildBook({ status: 'reading', startedAt: TODAY });
  const changes = [
    putRecord('book', book),
    putRecord('plan', buildDailyPlan(book)),
    putProfile({ reminderTime: '19:00', ...profile }),
  ];
  return { book, changes };
}

export function buildClubEvent(date: string, time: string): ClubDate {
  const startsAt = getLocalInstant(date, time).toISOString();
  const club = { clubId: 'club-1', clubName: 'Slow Classics' };
  return { ...club, id: 'event-1', kind: 'event', title: 'January meeting', startsAt };
}
