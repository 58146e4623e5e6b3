import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Coffee from 'lucide-react-native/icons/coffee';
import Flame from 'lucide-react-native/icons/flame';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';

import {
  Badge,
  Button,
  Card,
  Column,
  IconTile,
  ProgressRing,
  Row,
  Text,
  useIsLargeText,
} from '@/components';
import { addDays } from '@/domain/dates';
import type { HomeData } from '@/domain/home/selectHomeData';
import type { Book } from '@/domain/records';
import { BookPickerSheet } from '@/features/common/BookPickerSheet';
import { useSheet } from '@/features/common/useSheet';
import { useFormat } from '@/i18n/format';
import { useToday } from '@/runtime/hooks';
import { useTheme } from '@/theme';

const ICONS: Record<'restDay' | 'startsLater' | 'noPlan' | 'overdue', LucideIcon> = {
  restDay: Coffee,
  startsLater: CalendarCheck,
  noPlan: CalendarPlus,
  overdue: Sunrise,
};

const isUnfinished = (book: Book) => book.status !== 'finished';

function useSummaryText({ summary, milestones }: HomeData): { title: string; message: string } {
  const { t } = useTranslation('home');
  const format = useFormat();
  const today = useToday();
  const count = milestones.length;

  switch (summary.state) {
    case 'due': {
      const { remaining, read } = summary;
      if (!remaining || !read) {
        const done = milestones.filter(({ milestone }) => milestone.state === 'done').length;
        return {
          title: t('due.milestones', { count: count - done }),
          message: t('due.milestonesDone', { done, count }),
        };
      }
      const formatFigure = (amount: number) =>
        read.unit === 'percent'
          ? format.formatAmount(amount, read.unit)
          : format.formatNumber(amount);
      return {
        title: t('due.title', { amount: format.formatAmount(remaining.amount, remaining.unit) }),
        message: t('due.message', {
          count,
          read: formatFigure(read.amount),
          goal: formatFigure(read.amount + remaining.amount),
        }),
      };
    }
    case 'done': {
      const { read } = summary;
      if (!read) {
        return { title: t('done.title'), message: t('done.milestones') };
      }
      const amount = format.formatAmount(read.amount, read.unit);
      return {
        title: t('done.title'),
        message: read.amount > 0 ? t('done.message', { amount }) : t('done.ahead'),
      };
    }
    case 'restDay':
    case 'startsLater': {
      const isTomorrow = summary.state === 'startsLater' && summary.next.date === addDays(today, 1);
      return {
        title: t(isTomorrow ? 'startsLater.tomorrow' : `${summary.state}.title`),
        message: t(`${summary.state}.message`),
      };
    }
    default:
      return { title: t(`${summary.state}.title`), message: t(`${summary.state}.message`) };
  }
}

function TodayRing({ fraction, isDone }: { fraction: number; isDone: boolean }): ReactNode {
  const { t } = useTranslation('home');
  const format = useFormat();
  const { colors } = useTheme();
  return (
    <ProgressRing label={t('progress')} fraction={fraction} color={isDone ? 'success' : 'accent'}>
      {isDone ? (
        <Animated.View entering={ZoomIn.duration(240)}>
          <Check size={28} strokeWidth={2.5} color={colors.success} />
        </Animated.View>
      ) : (
        <Text variant="gridLabel">
          {format.formatAmount(Math.floor(fraction * 100), 'percent')}
        </Text>
      )}
    </ProgressRing>
  );
}

export function TodayCard({ home }: { home: HomeData }): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const picker = useSheet();
  const { title, message } = useSummaryText(home);
  const { summary, streak } = home;
  const isLargeText = useIsLargeText();
  const Layout = isLargeText ? Column : Row;

  return (
    <Card>
      <Layout gap="lg">
        {'fraction' in summary ? (
          <TodayRing fraction={summary.fraction} isDone={summary.state === 'done'} />
        ) : (
          <IconTile icon={ICONS[summary.state]} size={60} />
        )}
        <Column fill={!isLargeText} gap="xs" align="flex-start">
          <Text variant="title">{title}</Text>
          <Text variant="small" color="textMuted" numberOfLines={4}>
            {message}
          </Text>
          {streak > 0 && (
            <Badge tone="accent" icon={Flame} label={t('streak', { count: streak })} />
          )}
        </Column>
      </Layout>
      {summary.state === 'noPlan' && <Button label={t('noPlan.action')} onPress={picker.open} />}
      <BookPickerSheet
        {...picker.control}
        title={t('noPlan.action')}
        filter={isUnfinished}
        onPick={(book) => navigation.navigate('PlanEditor', { bookId: book.id })}
      />
    </Card>
  );
}
