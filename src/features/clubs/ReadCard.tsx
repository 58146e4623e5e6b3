import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, Row, Text } from '@/components';
import { countDaysBetween } from '@/domain/dates';
import { BookCover } from '@/features/common/BookCover';
import { useAuthorsText } from '@/features/common/useAuthorsText';
import { useLibrary, useToday } from '@/runtime/hooks';

import type { Club, ClubRead } from './clubQueries';
import { CoverLayout } from './CoverLayout';
import { OwnProgress } from './OwnProgress';
import { ReadMenu } from './ReadMenu';
import { ReadProposal } from './ReadProposal';
import { useClubText } from './useClubText';

/** A current or upcoming read, with what it means for this member. */
export function ReadCard({ club, read }: { club: Club; read: ClubRead }): ReactNode {
  const { t } = useTranslation('clubs');
  const authors = useAuthorsText(read.book);
  const text = useClubText();
  const today = useToday();
  const ownBook = useLibrary((data) => data.books.get(read.ownBookId ?? ''));
  const countdown =
    today < read.startDate
      ? t('reads.startsIn', { count: countDaysBetween(today, read.startDate) })
      : t('reads.endsIn', { count: countDaysBetween(today, read.endDate) });

  return (
    <Card>
      <CoverLayout cover={<BookCover book={read.book} width={76} />}>
        <Text variant="title" numberOfLines={3}>
          {read.book.title}
        </Text>
        <Text variant="small" color="textMuted" numberOfLines={2}>
          {authors}
        </Text>
        <Row>
          <Column fill gap="xs" align="flex-start">
            <Text variant="label">{text.formatDates(read)}</Text>
            <Badge tone="info" label={countdown} />
          </Column>
          <ReadMenu club={club} read={read} />
        </Row>
      </CoverLayout>
      {ownBook ? (
        <OwnProgress read={read} book={ownBook} />
      ) : (
        <ReadProposal clubId={club.id} read={read} />
      )}
    </Card>
  );
}
