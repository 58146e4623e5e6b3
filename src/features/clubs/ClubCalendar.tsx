import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  IconButton,
  ListGroup,
  ListRow,
  MonthGrid,
  Row,
  Text,
} from '@/components';
import { type ClubCalendarItem, listClubCalendarItems } from '@/domain/clubs/calendar';
import { addMonths, getMonthStart } from '@/domain/dates';
import type { CalendarDate } from '@/domain/records';
import { useFormat } from '@/i18n/format';
import { useToday } from '@/runtime/hooks';
import { createStyles, radii, sizes, spacing, useTheme } from '@/theme';

import type { Club, ClubEvent, ClubRead } from './clubQueries';

const MAX_MARKER_COUNT = 2;
const MARKERS = {
  event: { icon: Users, tone: 'info' },
  readStart: { icon: BookOpen, tone: 'accent' },
  readEnd: { icon: Flag, tone: 'success' },
} as const;

function Day({ date, items }: { date: CalendarDate; items: ClubCalendarItem[] }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isToday = date === useToday();
  return (
    <Column align="center" style={[styles.day, isToday && styles.today]}>
      <Text variant="gridLabel" color={isToday ? 'accent' : items.length ? 'text' : 'textMuted'}>
        {Number(date.slice(8))}
      </Text>
      <Row gap="xs">
        {items.slice(0, MAX_MARKER_COUNT).map(({ id, kind }) => {
          const { icon: Icon, tone } = MARKERS[kind];
          return <Icon key={`${kind}:${id}`} size={12} strokeWidth={2.5} color={colors[tone]} />;
        })}
      </Row>
    </Column>
  );
}

function ItemRow({ club, item }: { club: Club; item: ClubCalendarItem }): ReactNode {
  const { t } = useTranslation('clubs');
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const isEvent = item.kind === 'event';
  const edit = () =>
    isEvent
      ? navigation.navigate('ClubEventEditor', { clubId: club.id, eventId: item.id })
      : navigation.navigate('ClubReadEditor', { clubId: club.id, readId: item.id });
  return (
    <ListRow
      {...MARKERS[item.kind]}
      title={isEvent ? item.title : t(`calendar.${item.kind}`, { title: item.title })}
      subtitle={
        isEvent
          ? format.formatInstant(item.startsAt, today)
          : format.formatRelativeDate(item.date, today)
      }
      onPress={club.role === 'admin' ? edit : undefined}
    />
  );
}

export function ClubCalendar(props: {
  club: Club;
  reads: ClubRead[];
  events: ClubEvent[];
}): ReactNode {
  const { club, reads, events } = props;
  const { t } = useTranslation('clubs');
  const styles = useStyles();
  const navigation = useNavigation();
  const format = useFormat();
  const [month, setMonth] = useState(getMonthStart(useToday()));
  const items = useMemo(
    () => listClubCalendarItems(reads, events).filter(({ date }) => getMonthStart(date) === month),
    [reads, events, month],
  );

  return (
    <>
      <Card style={styles.month}>
        <Row justify="space-between">
          <IconButton
            icon={ChevronLeft}
            variant="quiet"
            label={t('calendar.previous')}
            onPress={() => setMonth(addMonths(month, -1))}
          />
          <Text variant="heading" role="heading">
            {format.formatDate(month, 'monthYear')}
          </Text>
          <IconButton
            icon={ChevronRight}
            variant="quiet"
            label={t('calendar.next')}
            onPress={() => setMonth(addMonths(month, 1))}
          />
        </Row>
        {/* The list below says everything that the grid shows. */}
        <Column aria-hidden>
          <MonthGrid
            month={month}
            renderDay={(date) => (
              <Day date={date} items={items.filter((item) => item.date === date)} />
            )}
          />
        </Column>
      </Card>
      {items.length > 0 && (
        <ListGroup>
          {items.map((item) => (
            <ItemRow key={`${item.kind}:${item.id}`} club={club} item={item} />
          ))}
        </ListGroup>
      )}
      <Text variant="small" color="textMuted" align="center">
        {t(items.length > 0 ? 'calendar.timeZone' : 'calendar.empty')}
      </Text>
      {items.length === 0 && club.role === 'admin' && (
        <Button
          variant="tonal"
          icon={Plus}
          label={t('eventEditor.newTitle')}
          onPress={() => navigation.navigate('ClubEventEditor', { clubId: club.id })}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  month: { padding: spacing.sm, gap: 0 },
  day: { minHeight: sizes.touchTarget, paddingTop: 5, gap: 2, borderRadius: radii.field },
  today: { backgroundColor: colors.accentTint },
}));
