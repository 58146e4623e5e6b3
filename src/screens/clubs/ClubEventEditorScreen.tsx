import type { ReactNode } from 'react';

import { useClubEvents } from '@/features/clubs/clubQueries';
import { ClubSkeleton } from '@/features/clubs/ClubSkeleton';
import { EventForm } from '@/features/clubs/EventForm';
import { PendingScreen } from '@/features/common/PendingScreen';
import type { ScreenProps } from '@/screens/ScreenProps';

export function ClubEventEditorScreen({ route }: ScreenProps<'ClubEventEditor'>): ReactNode {
  const { clubId, eventId } = route.params;
  const query = useClubEvents(clubId);
  if (eventId && !query.data) {
    return <PendingScreen query={query} skeleton={<ClubSkeleton />} />;
  }
  return <EventForm clubId={clubId} event={query.data?.find(({ id }) => id === eventId)} />;
}
