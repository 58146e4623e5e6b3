import type { ReactNode } from 'react';

import { Skeleton, SkeletonBlock } from '@/components';
import { QueryView } from '@/features/common/QueryView';
import { radii } from '@/theme';

import { ClubCalendar } from './ClubCalendar';
import { type Club, useClubEvents, useClubReads } from './clubQueries';
import { RefreshableContent } from './RefreshableContent';

export function ClubCalendarTab({ club }: { club: Club }): ReactNode {
  const readsQuery = useClubReads(club.id);
  const eventsQuery = useClubEvents(club.id);
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={310} radius={radii.card} />
      <SkeletonBlock height={120} radius={radii.card} />
    </Skeleton>
  );
  return (
    <RefreshableContent>
      <QueryView query={readsQuery} skeleton={skeleton}>
        {(reads) => (
          <QueryView query={eventsQuery} skeleton={skeleton}>
            {(events) => <ClubCalendar club={club} reads={reads} events={events} />}
          </QueryView>
        )}
      </QueryView>
    </RefreshableContent>
  );
}
