import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listMonthWeeks } from '@/domain/dates';
import type { CalendarDate } from '@/domain/records';
import { useFormat } from '@/i18n/format';

import { Row } from './Stack';
import { Text } from './Text';

interface MonthGridProps {
  /** Any date of the month. */
  month: CalendarDate;
  renderDay(date: CalendarDate): ReactNode;
}

/** Lays out the days of a month in weeks that start on the locale's first weekday. */
export function MonthGrid({ month, renderDay }: MonthGridProps): ReactNode {
  const format = useFormat();
  return (
    <View>
      <Row aria-hidden style={styles.weekdays}>
        {format.weekdays.map((weekday) => (
          <Text key={weekday} variant="caption" align="center" style={styles.cell}>
            {format.formatWeekday(weekday, 'narrow')}
          </Text>
        ))}
      </Row>
      {listMonthWeeks(month, format.firstWeekday).map((week, weekIndex) => (
        <Row key={weekIndex} align="stretch">
          {week.map((date, dayIndex) => (
            <View key={date ?? dayIndex} style={styles.cell}>
              {date && renderDay(date)}
            </View>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { paddingVertical: 6 },
  cell: { flex: 1 },
});
