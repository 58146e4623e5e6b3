import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Row, Text } from '@/components';
import { type FollowedRead, listReplanOffers } from '@/domain/clubs/schedule';
import { getDailyPace } from '@/domain/planning/schedule';
import type { Book } from '@/domain/records';
import { BookCover } from '@/features/common/BookCover';
import { CoverLayout } from '@/features/common/CoverLayout';
import { usePlanText } from '@/features/planning/usePlanText';
import { useFormat } from '@/i18n/format';
import { useApi, useLibrary, useToday } from '@/runtime/hooks';

import { useClubMutation } from './useClubMutation';
import { useOpenClubPlan, useProposedSchedule } from './useClubPlan';
import { acknowledgeEndDate, useClubSchedule } from './useClubSchedule';

function ReplanOffer({ read, book }: { read: FollowedRead; book: Book }): ReactNode {
  const { t } = useTranslation('clubs');
  const format = useFormat();
  const { formatPace } = usePlanText();
  const api = useApi();
  const openPlan = useOpenClubPlan(read);
  const schedule = useProposedSchedule(book, read);
  const dismiss = useClubMutation(() => acknowledgeEndDate(api, read));

  return (
    <Card>
      <CoverLayout align="flex-start" cover={<BookCover book={book} width={44} />}>
        <Text variant="caption" color="info" numberOfLines={1}>
          {read.clubName}
        </Text>
        <Text variant="bodyStrong" numberOfLines={4}>
          {t('offer.title', { title: book.title, date: format.formatDate(read.endDate) })}
        </Text>
        <Text variant="small" color="textMuted">
          {t('offer.moved', { date: format.formatDate(read.acknowledgedEndDate) })}{' '}
          {schedule && t('offer.pace', { pace: formatPace(getDailyPace(schedule), schedule.unit) })}
        </Text>
      </CoverLayout>
      <Row gap="sm" wrap>
        <Button
          isCompact
          label={t('offer.accept')}
          onPress={() => openPlan(book.id)}
          style={styles.action}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('offer.dismiss')}
          isPending={dismiss.isPending}
          onPress={() => dismiss.mutate()}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

/** One card for each followed read whose end date moved, in all clubs or only in `clubId`. */
export function ClubReplanOffers({ clubId }: { clubId?: string }): ReactNode {
  const reads = useClubSchedule().data?.followedReads ?? [];
  const books = useLibrary((data) => data.books);
  const plans = useLibrary((data) => data.plans);
  return listReplanOffers(reads, { books, plans }, useToday())
    .filter((read) => clubId === undefined || read.clubId === clubId)
    .map((read) => <ReplanOffer key={read.id} read={read} book={books.get(read.bookId)!} />);
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
