import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListGroup, Section, Text } from '@/components';
import { getReadPhase, type ReadPhase } from '@/domain/clubs/reads';
import { BookRow } from '@/features/common/BookRow';
import { QueryView } from '@/features/common/QueryView';
import { useToday } from '@/runtime/hooks';

import { type Club, type ClubRead, useClubReads } from './clubQueries';
import { ClubReplanOffers } from './ClubReplanOffers';
import { ClubSkeleton } from './ClubSkeleton';
import { ReadCard } from './ReadCard';
import { ReadMenu } from './ReadMenu';
import { RefreshableContent } from './RefreshableContent';
import { useClubText } from './useClubText';

const COLLAPSED_READ_COUNT = 5;

function PastReads({ club, reads }: { club: Club; reads: ClubRead[] }): ReactNode {
  const { t } = useTranslation(['clubs', 'common']);
  const text = useClubText();
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_READ_COUNT);
  const seeAll = { label: t('common:actions.seeAll'), onPress: () => setVisibleCount(Infinity) };
  return (
    <Section title={t('reads.past')} action={reads.length > visibleCount ? seeAll : undefined}>
      <ListGroup>
        {reads.slice(0, visibleCount).map((read) => (
          <BookRow
            key={read.id}
            book={read.book}
            subtitle={text.formatDates(read)}
            trailing={<ReadMenu club={club} read={read} />}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

function ReadSections({ club, reads }: { club: Club; reads: ClubRead[] }): ReactNode {
  const { t } = useTranslation('clubs');
  const navigation = useNavigation();
  const today = useToday();
  const listReads = (phase: ReadPhase) =>
    reads.filter((read) => getReadPhase(read, today) === phase);
  const pastReads = listReads('past').reverse();

  if (reads.length === 0) {
    const isAdmin = club.role === 'admin';
    return (
      <EmptyState
        icon={BookOpen}
        title={t('reads.emptyTitle')}
        message={t(isAdmin ? 'reads.emptyAdmin' : 'reads.emptyMember')}
      >
        {isAdmin && (
          <Button
            icon={Plus}
            label={t('reads.add')}
            onPress={() => navigation.navigate('ClubReadEditor', { clubId: club.id })}
          />
        )}
      </EmptyState>
    );
  }
  return (
    <>
      {(['current', 'upcoming'] as const).map(
        (phase) =>
          listReads(phase).length > 0 && (
            <Section key={phase} title={t(`reads.${phase}`)}>
              {listReads(phase).map((read) => (
                <ReadCard key={read.id} club={club} read={read} />
              ))}
            </Section>
          ),
      )}
      {pastReads.length > 0 && <PastReads club={club} reads={pastReads} />}
    </>
  );
}

export function ClubBooksTab({ club }: { club: Club }): ReactNode {
  return (
    <RefreshableContent>
      {club.description ? <Text color="textMuted">{club.description}</Text> : null}
      <ClubReplanOffers clubId={club.id} />
      <QueryView query={useClubReads(club.id)} skeleton={<ClubSkeleton />}>
        {(reads) => <ReadSections club={club} reads={reads} />}
      </QueryView>
    </RefreshableContent>
  );
}
