import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, Row, Text } from '@/components';
import { addDays, listDates } from '@/domain/dates';
import type { MilestoneRange } from '@/domain/planning/schedule';
import { createStyles, radii } from '@/theme';

const MAX_DAY_COUNT = 14;
const BAR_HEIGHT = 44;

/** The amount due on each of the first days. The list below it is the accessible equivalent. */
export function DayBars({ ranges }: { ranges: MilestoneRange[] }): ReactNode {
  const styles = useStyles();
  const firstRanges = ranges.slice(0, MAX_DAY_COUNT);
  const firstDate = firstRanges[0]?.date;
  const lastDate = firstRanges.at(-1)?.date;
  if (!firstDate || !lastDate || firstDate === lastDate) {
    return null;
  }
  const amounts = new Map(
    firstRanges.map(({ date, startValue, targetValue }) => [date, targetValue - startValue]),
  );
  const maxAmount = Math.max(...amounts.values());
  const dates = listDates(firstDate, addDays(firstDate, MAX_DAY_COUNT - 1)).filter(
    (date) => date <= lastDate,
  );
  const hasRoomForAmounts = String(maxAmount).length * dates.length <= 30;

  return (
    <Row aria-hidden gap="xs" align="flex-end">
      {dates.map((date) => {
        const amount = amounts.get(date) ?? 0;
        const height = Math.max(4, (amount / maxAmount) * BAR_HEIGHT);
        return (
          <Column key={date} fill gap="xs">
            {amount > 0 && hasRoomForAmounts && (
              <Text variant="gridCaption" color="textMuted" align="center" numberOfLines={1}>
                {amount}
              </Text>
            )}
            <View style={[styles.bar, amount === 0 && styles.dayOff, { height }]} />
            <Text variant="gridCaption" color="textMuted" align="center" numberOfLines={1}>
              {Number(date.slice(8))}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { borderRadius: radii.small, backgroundColor: colors.accent },
  dayOff: { backgroundColor: colors.surfaceRaised },
}));
