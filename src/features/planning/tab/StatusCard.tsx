import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, IconTile, Row, Text } from '@/components';
import { countDaysBetween } from '@/domain/dates';
import { getDisplayStatus } from '@/domain/library/status';
import { isAwaitingFinish } from '@/domain/progress/changeStatus';
import type { Book } from '@/domain/records';
import { useFormat } from '@/i18n/format';
import type { Tone } from '@/theme';

interface NoticeCardProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

function NoticeCard({ icon, tone, title, message, action }: NoticeCardProps): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={44} />
        <Column fill>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="small" color="textMuted">
            {message}
          </Text>
        </Column>
      </Row>
      {action && <Button isCompact variant="tonal" {...action} />}
    </Card>
  );
}

/** Says why a book has no active schedule, and what to do next. */
export function StatusCard({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation(['planning', 'progress']);
  const format = useFormat();
  const navigation = useNavigation();
  const { startedAt, finishedAt } = book;
  const params = { bookId: book.id };

  switch (getDisplayStatus(book)) {
    case 'paused':
      return (
        <NoticeCard
          icon={CirclePause}
          tone="warning"
          title={t('tab.pausedTitle')}
          message={t('tab.pausedMessage')}
        />
      );
    case 'abandoned':
      return (
        <NoticeCard
          icon={CircleSlash}
          tone="neutral"
          title={t('tab.abandonedTitle')}
          message={t('tab.abandonedMessage')}
        />
      );
    case 'finished': {
      const count = startedAt && finishedAt ? countDaysBetween(startedAt, finishedAt) + 1 : 0;
      const date = finishedAt && format.formatDate(finishedAt, 'withYear');
      return (
        <NoticeCard
          icon={PartyPopper}
          tone="success"
          title={date ? t('tab.finishedOn', { date }) : t('tab.finishedTitle')}
          message={count > 0 ? t('tab.finishedIn', { count }) : t('tab.finishedMessage')}
          action={{
            label: t('progress:finish.writeReview'),
            onPress: () => navigation.navigate('ReviewEditor', params),
          }}
        />
      );
    }
    default:
      return isAwaitingFinish(book) ? null : (
        <NoticeCard
          icon={CalendarPlus}
          tone="accent"
          title={t('tab.noPlanTitle')}
          message={t('tab.noPlanMessage')}
          action={{
            label: t('tab.makePlan'),
            onPress: () => navigation.navigate('PlanEditor', params),
          }}
        />
      );
  }
}
