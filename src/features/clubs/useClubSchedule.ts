import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ApiClient } from '@/api/createApiClient';
import {
  type ClubSchedule,
  type FollowedRead,
  hasEndDateMoved,
  isPlannedForEndDate,
  listClubDates,
} from '@/domain/clubs/schedule';
import { useAccount } from '@/runtime/hooks';
import type { Account } from '@/runtime/openAccount';

import { CLUBS_KEY } from './clubQueries';

/** Ends the replan offer for the read's present end date, on all of the member's devices. */
export function acknowledgeEndDate(api: ApiClient, read: FollowedRead): Promise<void> {
  return api.put('/api/v1/clubs/{clubId}/reads/{readId}/acknowledgement', {
    path: { clubId: read.clubId, readId: read.id },
    body: { endDate: read.endDate },
  });
}

async function syncSchedule({ api, library }: Account, signal: AbortSignal): Promise<ClubSchedule> {
  const schedule = await api.get('/api/v1/clubs/schedule', { signal });
  const { clubDates, plans } = library.store.getState();
  const fetchedDates = listClubDates(schedule);
  if (JSON.stringify(fetchedDates) !== JSON.stringify(clubDates)) {
    await library.saveClubDates(fetchedDates);
  }
  // An offer counts as accepted once the new plan is saved, not when its editor is opened.
  const acceptedReads = schedule.followedReads.filter(
    (read) => hasEndDateMoved(read) && isPlannedForEndDate(read, plans),
  );
  await Promise.all(acceptedReads.map((read) => acknowledgeEndDate(api, read)));
  return schedule;
}

/** The member's events and followed reads. Each fetch also stores their dates for offline use. */
export function useClubSchedule(): UseQueryResult<ClubSchedule> {
  const account = useAccount();
  return useQuery({
    queryKey: [CLUBS_KEY, 'schedule'],
    queryFn: ({ signal }) => syncSchedule(account, signal),
  });
}
