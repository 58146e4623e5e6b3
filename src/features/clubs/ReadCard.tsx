import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Row, Text } from '@/components';
import { countDaysBetween } from '@/domain/dates';
import { BookCover } from '@/features/common/BookCover';
import { CoverLayout } from '@/features/common/CoverLayout';
import { useAuthorsText } from '@/features/common/useAuthorsText';
import { useLibrary, useToday } from '@/runtime/hooks';
import { spacing } from '@/theme';

import type { Club, ClubRead } from './clubQueries';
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
      <CoverLayout
        align="flex-start"
        cover={<BookCover book={read.book} width={76} />}
        trailing={
          <View style={styles.menu}>
            <ReadMenu club={club} read={read} />
          </View>
        }
      >
        <Text variant="title" numberOfLines={3}>
          {read.book.title}
        </Text>
        <Text variant="small" color="textMuted" numberOfLines={2}>
          {authors}
        </Text>
        <Text variant="label">{text.formatDates(read)}</Text>
        <Row>
          <Badge tone="info" label={countdown} />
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

const styles = StyleSheet.create({ menu: { margin: -spacing.sm, marginLeft: -spacing.md } });
