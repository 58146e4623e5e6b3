import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListGroup, ListRow, Screen, ScrollContent, TabHeader } from '@/components';
import { indexCalendarItems } from '@/domain/calendar/items';
import { addMonths, getMonthStart, isCalendarDate } from '@/domain/dates';
import type { CalendarDate } from '@/domain/records';
import { DayAgenda } from '@/features/calendar/DayAgenda';
import { MonthCard } from '@/features/calendar/MonthCard';
import { useCalendarExport } from '@/features/calendar/useCalendarExport';
import { useSheet } from '@/features/common/useSheet';
import { BreakSheet } from '@/features/planning/BreakSheet';
import { useFormat } from '@/i18n/format';
import { useLibrary, useToday } from '@/runtime/hooks';
import type { TabScreenProps } from '@/screens/ScreenProps';

export function CalendarScreen({ route, navigation }: TabScreenProps<'Calendar'>): ReactNode {
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const today = useToday();
  const breakSheet = useSheet();
  const books = useLibrary((data) => data.books);
  const plans = useLibrary((data) => data.plans);
  const clubDates = useLibrary((data) => data.clubDates);
  const itemsByDate = useMemo(
    () => indexCalendarItems({ books, plans, clubDates }, today),
    [books, plans, clubDates, today],
  );
  const exportCalendar = useCalendarExport(itemsByDate);

  const requestedDate = route.params?.date;
  const date = requestedDate && isCalendarDate(requestedDate) ? requestedDate : today;
  // Today is stored as no date, so that the selection follows it at midnight.
  const select = (value: CalendarDate) =>
    navigation.setParams({ date: value === today ? undefined : value });

  function shiftMonth(monthCount: number): void {
    const monthStart = addMonths(getMonthStart(date), monthCount);
    select(monthStart === getMonthStart(today) ? today : monthStart);
  }

  const actions = (
    <>
      {getMonthStart(date) !== getMonthStart(today) && (
        <IconButton
          variant="tonal"
          icon={LocateFixed}
          label={t('goToToday')}
          onPress={() => select(today)}
        />
      )}
      <IconButton icon={ChevronLeft} label={t('previousMonth')} onPress={() => shiftMonth(-1)} />
      <IconButton icon={ChevronRight} label={t('nextMonth')} onPress={() => shiftMonth(1)} />
    </>
  );
  return (
    <Screen
      header={
        <TabHeader
          caption={date.slice(0, 4)}
          title={format.formatDate(date, 'month')}
          actions={actions}
        />
      }
    >
      <ScrollContent>
        <MonthCard
          selectedDate={date}
          itemsByDate={itemsByDate}
          onSelect={select}
          onShiftMonth={shiftMonth}
        />
        <DayAgenda key={date} date={date} items={itemsByDate.get(date) ?? []} />
        <ListGroup>
          <ListRow icon={TreePalm} title={t('takeBreak')} onPress={breakSheet.open} />
          <ListRow
            icon={CalendarArrowUp}
            title={t('export.action')}
            subtitle={t('export.description')}
            onPress={exportCalendar}
          />
        </ListGroup>
      </ScrollContent>
      <BreakSheet {...breakSheet.control} />
    </Screen>
  );
}
