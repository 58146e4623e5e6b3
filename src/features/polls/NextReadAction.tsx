import { useNavigation } from '@react-navigation/native';
import BookCheck from 'lucide-react-native/icons/book-check';
import BookPlus from 'lucide-react-native/icons/book-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '@/components';
import { computePollResults } from '@/domain/clubs/polls';
import { useClubMutation } from '@/features/clubs/useClubMutation';
import { useFormat } from '@/i18n/format';
import { useApi } from '@/runtime/hooks';

import type { Poll } from './pollQueries';

/** Lets an admin make a winning book the club's next read. A tie offers each of its books. */
export function NextReadAction({ poll }: { poll: Poll }): ReactNode {
  const { t } = useTranslation('polls');
  const navigation = useNavigation();
  const format = useFormat();
  const api = useApi();

  const path = { pollId: poll.id };
  const schedule = useClubMutation(
    (optionId: string) =>
      api.post('/api/v1/polls/{pollId}/next-read', { path, body: { optionId } }),
    {
      message: ({ book, startDate }) =>
        t('nextRead.scheduled', { title: book.title, date: format.formatDate(startDate) }),
    },
  );

  const { club } = poll;
  if (club === null || !poll.isClosed) {
    return null;
  }
  if (poll.nextReadId !== null) {
    const openClub = () => navigation.navigate('Club', { clubId: club.id, tab: 'books' });
    return (
      <Banner
        tone="success"
        icon={BookCheck}
        message={t('nextRead.done')}
        action={{ label: t('nextRead.openClub'), onPress: openClub }}
      />
    );
  }
  const { leadingIndexes } = computePollResults(poll.voteCounts ?? []);
  const winners = poll.options.filter(({ book }, index) => book && leadingIndexes.includes(index));
  return (
    poll.canManage &&
    winners.map(({ id, label }) => (
      <Button
        key={id}
        isCompact
        variant="tonal"
        icon={BookPlus}
        label={t('nextRead.schedule', { title: label })}
        isPending={schedule.isPending && schedule.variables === id}
        onPress={() => schedule.mutate(id)}
      />
    ))
  );
}
