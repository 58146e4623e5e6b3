import type { ReactNode } from 'react';

import { suggestReadDates } from '@/domain/clubs/reads';
import { useClubReads } from '@/features/clubs/clubQueries';
import { ClubSkeleton } from '@/features/clubs/ClubSkeleton';
import { ReadForm } from '@/features/clubs/ReadForm';
import { PendingScreen } from '@/features/common/PendingScreen';
import { useToday } from '@/runtime/hooks';
import type { ScreenProps } from '@/screens/ScreenProps';

export function ClubReadEditorScreen({ route }: ScreenProps<'ClubReadEditor'>): ReactNode {
  const { clubId, readId } = route.params;
  const today = useToday();
  const query = useClubReads(clubId);
  if (!query.data) {
    return <PendingScreen query={query} skeleton={<ClubSkeleton />} />;
  }
  const read = query.data.find(({ id }) => id === readId);
  const initialDates = read ?? suggestReadDates(query.data, today);
  return <ReadForm clubId={clubId} read={read} initialDates={initialDates} />;
}
