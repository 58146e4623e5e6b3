import type { ReactNode } from 'react';

import { useClubEvents } from '@/features/clubs/clubQueries';
import { PendingScreen } from '@/features/clubs/ClubStates';
import { EventForm } from '@/features/clubs/EventForm';
import type { ScreenProps } from '@/screens/ScreenProps';

export function ClubEventEditorScreen({ route }: ScreenProps<'ClubEventEditor'>): ReactNode {
  const { clubId, eventId } = route.params;
  const query = useClubEvents(clubId);
  if (eventId && !query.data) {
    return <PendingScreen query={query} />;
  }
  return <EventForm clubId={clubId} event={query.data?.find(({ id }) => id === eventId)} />;
}
