import type { ReactNode } from 'react';

import { ClubForm } from '@/features/clubs/ClubForm';
import { useClub } from '@/features/clubs/clubQueries';
import { ClubSkeleton } from '@/features/clubs/ClubSkeleton';
import { PendingScreen } from '@/features/common/PendingScreen';
import type { ScreenProps } from '@/screens/ScreenProps';

export function ClubEditorScreen({ route }: ScreenProps<'ClubEditor'>): ReactNode {
  const clubId = route.params?.clubId;
  const query = useClub(clubId);
  // The form depends on `data` alone, so that a failed refresh does not discard its input.
  return clubId && !query.data ? (
    <PendingScreen query={query} skeleton={<ClubSkeleton />} />
  ) : (
    <ClubForm club={query.data} />
  );
}
