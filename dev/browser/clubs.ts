/** Sets up clubs and polls through the real API, for end-to-end tests and screenshots. */
import axios from 'axios';

import { type ApiClient, createApiClient } from '@/api/createApiClient';
import type { Schemas } from '@/api/types';
import { addDays, getLocalDate, getLocalInstant } from '@/domain/dates';

import { signIn } from '../signIn';
import { createEmail } from './Phone';

/** Signs in without a device. Defaults to a new account. */
export async function openApi(origin: string, email = createEmail()): Promise<ApiClient> {
  const { token } = await signIn({ serverUrl: origin, standInsUrl: origin }, email);
  return createApiClient({ serverUrl: origin, httpAdapter: axios.getAdapter('http'), token });
}

export function getDate(dayOffset: number): string {
  return addDays(getLocalDate(new Date()), dayOffset);
}

export function createClub(api: ApiClient, isPublic = true): Promise<Schemas['Club']> {
  const description = 'Ghosts, storms and unreliable narrators, every other Tuesday.';
  return api.post('/api/v1/clubs', { body: { name: 'Gothic Tuesdays', description, isPublic } });
}

/** Adds a 300-page book that starts today. */
export function createRead(
  api: ApiClient,
  clubId: string,
  endDate: string,
): Promise<Schemas['ClubReadSummary']> {
  const book = { title: 'The Woman in White', authors: ['Wilkie Collins'], pageCount: 300 };
  const body = { book, startDate: getDate(0), endDate };
  return api.post('/api/v1/clubs/{clubId}/reads', { path: { clubId }, body });
}

export function createPoll(api: ApiClient, clubId: string | null): Promise<Schemas['Poll']> {
  const options = ['Friday', 'Sunday'].map((label) => ({ kind: 'text' as const, label }));
  const closesAt = getLocalInstant(getDate(3), '20:00').toISOString();
  return api.post('/api/v1/polls', {
    body: { clubId, question: 'Which evening?', closesAt, options },
  });
}
