import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Card, MonthGrid, Row, Text, Touchable } from '@/components';
import type { CalendarItem } from '@/domain/calendar/items';
import { getMonthStart } from '@/domain/dates';
import type { CalendarDate } from '@/domain/records';
import { Swipeable } from '@/features/common/Swipeable';
import { useFormat } from '@/i18n/format';
import { useToday } from '@/runtime/hooks';
import { createStyles, radii, spacing } from '@/theme';

import { listMarkerKinds, Marker, MARKER_KINDS } from './Marker';

interface MonthCardProps {
  selectedDate: CalendarDate;
  itemsByDate: ReadonlyMap<CalendarDate, CalendarItem[]>;
  onSelect(date: CalendarDate): void;
  onShiftMonth(monthCount: number): void;
}

export function MonthCard({
  selectedDate,
  itemsByDate,
  onSelect,
  onShiftMonth,
}: MonthCardProps): ReactNode {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();

  function renderDay(date: CalendarDate): ReactNode {
    const kinds = listMarkerKinds(itemsByDate.get(date) ?? []);
    const isSelected = date === selectedDate;
    const restingColor = date === today ? 'accent' : kinds.length > 0 ? 'text' : 'textMuted';
    const labels = [format.formatDate(date, 'long'), ...kinds.map((kind) => t(`markers.${kind}`))];
    return (
      <Touchable
        aria-label={labels.join(', ')}
        aria-selected={isSelected}
        onPress={() => onSelect(date)}
        style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
      >
        <Text variant="gridLabel" color={isSelected ? 'onAccent' : restingColor}>
          {Number(date.slice(8))}
        </Text>
        <Row style={styles.markers}>
          {kinds.map((kind) => (
            <Marker key={kind} kind={kind} color={isSelected ? 'onAccent' : undefined} />
          ))}
        </Row>
      </Touchable>
    );
  }

  return (
    <Swipeable onSwipe={(direction) => onShiftMonth(direction === 'left' ? 1 : -1)}>
      <Card style={styles.card}>
        <Animated.View key={getMonthStart(selectedDate)} entering={FadeIn.duration(180)}>
          <MonthGrid month={selectedDate} renderDay={renderDay} />
        </Animated.View>
        <Row wrap aria-hidden justify="center" style={styles.legend}>
          {MARKER_KINDS.map((kind) => (
            <Row key={kind} gap="xs">
              <Marker kind={kind} />
              <Text variant="gridCaption" color="textMuted">
                {t(`markers.${kind}`)}
              </Text>
            </Row>
          ))}
        </Row>
      </Card>
    </Swipeable>
  );
}

const useStyles = createStyles((colors) => ({
  card: { padding: spacing.sm, paddingBottom: spacing.md, gap: spacing.sm },
  day: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radii.field,
  },
  today: { backgroundColor: colors.accentTint },
  selected: { backgroundColor: colors.accent },
  markers: { height: 8, gap: 1 },
  legend: { columnGap: spacing.md, rowGap: spacing.xs },
}));
