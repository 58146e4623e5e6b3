import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, ProgressBar, Row, Text } from '@/components';
import { getScheduledFraction } from '@/domain/clubs/reads';
import { readAgain } from '@/domain/progress/changeStatus';
import type { Book } from '@/domain/records';
import { StatusBadge } from '@/features/common/BookRow';
import { useCommit } from '@/features/common/useCommit';
import { PlanStatusBadge } from '@/features/planning/PlanStatusBadge';
import { useFormat } from '@/i18n/format';
import { useLibrary, useToday } from '@/runtime/hooks';

import type { ClubRead } from './clubQueries';
import { useOpenClubPlan } from './useClubPlan';

interface OwnProgressProps {
  read: ClubRead;
  /** The member's copy. */
  book: Book;
}

function FinishedCopy({ read, book }: OwnProgressProps): ReactNode {
  const { t } = useTranslation('clubs');
  const commit = useCommit();
  const openPlan = useOpenClubPlan(read);
  const isFromEarlierRead = book.finishedAt === null || book.finishedAt < read.startDate;

  async function restart(): Promise<void> {
    if (await commit(readAgain(book.id))) {
      openPlan(book.id);
    }
  }

  return (
    <>
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="bodyMedium">{t('reads.followed')}</Text>
        <StatusBadge book={book} />
      </Row>
      {isFromEarlierRead && (
        <Button isCompact variant="tonal" label={t('reads.readAgain')} onPress={restart} />
      )}
    </>
  );
}

/** The member's own progress against the club's schedule. */
export function OwnProgress({ read, book }: OwnProgressProps): ReactNode {
  const { t } = useTranslation('clubs');
  const navigation = useNavigation();
  const format = useFormat();
  const openPlan = useOpenClubPlan(read);
  const scheduledFraction = getScheduledFraction(read, useToday());
  const hasPlan = useLibrary((data) => Boolean(data.plans.get(book.id)?.schedule));
  const { current, total, unit } = book.progress;

  if (book.status === 'finished') {
    return <FinishedCopy read={read} book={book} />;
  }
  return (
    <>
      <Column gap="sm">
        <Row gap="sm" justify="space-between" wrap>
          <Text variant="bodyMedium">
            {current > 0
              ? t('reads.position', { position: format.formatPosition(current, unit) })
              : t('reads.notStarted')}
          </Text>
          <PlanStatusBadge book={book} />
        </Row>
        <ProgressBar
          label={t('reads.ownProgress')}
          fraction={total ? current / total : 0}
          markerFraction={scheduledFraction || undefined}
        />
        {scheduledFraction > 0 && (
          <Text variant="small" color="textMuted">
            {t('reads.scheduled', { percent: Math.round(scheduledFraction * 100) })}
          </Text>
        )}
      </Column>
      {hasPlan ? (
        <Button
          isCompact
          variant="secondary"
          label={t('reads.openPlan')}
          onPress={() => navigation.navigate('Book', { bookId: book.id })}
        />
      ) : (
        <Button isCompact label={t('reads.makePlan')} onPress={() => openPlan(book.id)} />
      )}
    </>
  );
}
