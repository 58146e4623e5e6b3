import { ApiError } from '@/api/apiError';
import type { Schemas } from '@/api/types';
import type { FollowedRead } from '@/domain/clubs/schedule';
import { computeSchedule } from '@/domain/planning/schedule';
import type { Book, Plan } from '@/domain/records';

import { createRouter } from '../../dev/fakes/router';
import { TODAY } from './records';

export const CLUB_ID = 'club-1';

const NEXT_WEEK = '2027-01-18T20:00:00Z';

export function buildClub(fields: Partial<Schemas['Club']> = {}): Schemas['Club'] {
  return {
    id: CLUB_ID,
    name: 'Slow Classics',
    description: '',
    isPublic: false,
    slug: 'slow-classics',
    inviteToken: null,
    memberCount: 3,
    role: 'admin',
    currentReads: [],
    ...fields,
  };
}

export function buildRead(fields: Partial<Schemas['ClubRead']> = {}): Schemas['ClubRead'] {
  return {
    id: 'read-1',
    book: {
      id: 'entry-1',
      title: 'Middlemarch',
      authors: ['George Eliot'],
      isbn: null,
      pageCount: 880,
      chapterCount: null,
      genre: null,
      coverMediaId: null,
    },
    startDate: '2027-01-04',
    endDate: '2027-01-31',
    ownBookId: null,
    ...fields,
  };
}

export function buildFollowedRead(book: Book, fields: Partial<FollowedRead> = {}): FollowedRead {
  const { id, startDate, endDate } = buildRead();
  return {
    id,
    clubId: CLUB_ID,
    clubName: 'Slow Classics',
    title: book.title,
    bookId: book.id,
    startDate,
    endDate,
    acknowledgedEndDate: endDate,
    ...fields,
  };
}

export function buildPlan(book: Book, endDate: string, excludedWeekdays: number[] = []): Plan {
  const { schedule } = computeSchedule({
    unit: 'pages',
    total: book.progress.total!,
    startDate: TODAY,
    startValue: 0,
    goal: { mode: 'endDate', endDate },
    distribution: 'fixed',
    excludedWeekdays,
    excludedDates: [],
  });
  const createdAt = book.createdAt;
  return { id: book.id, schedule: { ...schedule!, createdAt }, archivedMilestones: [] };
}

export function buildPoll(fields: Partial<Schemas['Poll']> = {}): Schemas['Poll'] {
  return {
    id: 'poll-1',
    club: { id: CLUB_ID, name: 'Slow Classics' },
    author: { id: 'user-2', displayName: 'Mei Lin', avatarMediaId: null },
    question: 'Which evening?',
    closesAt: NEXT_WEEK,
    isClosed: false,
    options: ['Friday', 'Sunday'].map((label) => {
      return { id: label, kind: 'text', label, book: null, imageMediaId: null };
    }),
    ownOptionId: null,
    voteCounts: null,
    canManage: false,
    shareToken: null,
    nextReadId: null,
    ...fields,
  };
}

export function refuse(code: string, status: number): never {
  throw new ApiError(code, 'The request was refused.', status);
}

/** Answers the reads of one club. A test edits `state` to change the answers. */
export function createClubServer(club = buildClub(), reads = [buildRead()]) {
  const router = createRouter();
  const schedule: Schemas['ClubSchedule'] = { events: [], followedReads: [] };
  const state = { club, reads, schedule, events: [] as Schemas['ClubEvent'][] };
  router.on('get', '/api/v1/clubs/{clubId}', () => state.club);
  router.on('get', '/api/v1/clubs', () => ({ results: [state.club], nextCursor: null }));
  router.on('get', '/api/v1/clubs/schedule', () => state.schedule);
  router.on('get', '/api/v1/clubs/{clubId}/reads', () => state.reads);
  router.on('get', '/api/v1/clubs/{clubId}/events', () => state.events);
  return { router, state };
}
