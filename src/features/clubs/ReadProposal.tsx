import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Text } from '@/components';
import { findLibraryCopy } from '@/domain/catalog/findLibraryCopy';
import { createBook } from '@/domain/defaults';
import { getDailyPace } from '@/domain/planning/schedule';
import { useAddCatalogBook } from '@/features/catalog/useAddCatalogBook';
import { usePlanText } from '@/features/planning/usePlanText';
import { useFormat } from '@/i18n/format';
import { useAccount, useLibrary } from '@/runtime/hooks';

import type { ClubRead } from './clubQueries';
import { useClubMutation } from './useClubMutation';
import { useOpenClubPlan, useProposedSchedule } from './useClubPlan';

/** Shows what a read would ask of the member each day, and opts them in. */
export function ReadProposal({ clubId, read }: { clubId: string; read: ClubRead }): ReactNode {
  const { t } = useTranslation('clubs');
  const format = useFormat();
  const { formatPace } = usePlanText();
  const { api, sync } = useAccount();
  const addCatalogBook = useAddCatalogBook();
  const openPlan = useOpenClubPlan(read);
  const books = useLibrary((data) => data.books);
  const book = useMemo(
    () =>
      findLibraryCopy(books, { ...read.book, catalogBookId: read.book.id }) ??
      createBook({ ...read.book, origin: 'catalog', createdAt: '' }),
    [books, read.book],
  );
  const schedule = useProposedSchedule(book, read);
  const isFinished = book.status === 'finished';

  async function followRead(): Promise<string | null> {
    const bookId = await addCatalogBook(read.book);
    if (bookId !== null) {
      // The opt-in refers to the copy, so the server must have it first.
      await sync.syncNow();
      await api.put('/api/v1/clubs/{clubId}/reads/{readId}/opt-in', {
        path: { clubId, readId: read.id },
        body: { bookId },
      });
    }
    return bookId;
  }

  const follow = useClubMutation(followRead, {
    onSuccess: (bookId) => bookId !== null && !isFinished && openPlan(bookId),
  });

  return (
    <>
      {schedule && !isFinished && (
        <Banner
          tone="accent"
          icon={CalendarCheck}
          title={t('reads.proposal', { pace: formatPace(getDailyPace(schedule), schedule.unit) })}
          message={t('reads.proposalDays', {
            count: schedule.milestones.length,
            date: format.formatDate(read.endDate),
          })}
        />
      )}
      <Button
        label={t('reads.follow')}
        isPending={follow.isPending}
        onPress={() => follow.mutate()}
      />
      <Text variant="small" color="textMuted" align="center">
        {t('reads.followPrivacy')}
      </Text>
    </>
  );
}
