import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row, Text } from '@/components';
import { addMonths } from '@/domain/dates';
import type { CalendarDate } from '@/domain/records';
import { countFinishesBy, type Finish } from '@/domain/stats/summary';
import { type Format, useFormat } from '@/i18n/format';
import { useToday } from '@/runtime/hooks';

import { BarChart } from './BarChart';
import { StatsCard } from './StatsCard';

const MIN_YEAR_COUNT = 5;
const MAX_YEAR_COUNT = 60;
const MAX_YEAR_LABEL_COUNT = 6;

interface Bar {
  name: string;
  axisLabel: string;
  count: number;
}

function listMonthBars(finishes: Finish[], today: CalendarDate, format: Format): Bar[] {
  const counts = countFinishesBy(finishes, 7);
  return Array.from({ length: 12 }, (_, index) => {
    const date = addMonths(today, index - 11);
    return {
      name: format.formatDate(date, 'monthYear'),
      axisLabel: format.formatDate(date, 'narrowMonth'),
      count: counts.get(date.slice(0, 7)) ?? 0,
    };
  });
}

function listYearBars(finishes: Finish[], today: CalendarDate): Bar[] {
  const counts = countFinishesBy(finishes, 4);
  const lastYear = Number(today.slice(0, 4));
  const firstYear = Math.min(lastYear - MIN_YEAR_COUNT + 1, ...[...counts.keys()].map(Number));
  const length = Math.min(MAX_YEAR_COUNT, lastYear - firstYear + 1);
  const labelStep = Math.ceil(length / MAX_YEAR_LABEL_COUNT);
  return Array.from({ length }, (_, index) => {
    const age = length - 1 - index;
    const name = String(lastYear - age);
    return { name, axisLabel: age % labelStep === 0 ? name : '', count: counts.get(name) ?? 0 };
  });
}

export function FinishesCard({
  finishes,
  unit,
}: {
  finishes: Finish[];
  unit: 'month' | 'year';
}): ReactNode {
  const { t } = useTranslation('stats');
  const format = useFormat();
  const today = useToday();
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const bars =
    unit === 'month' ? listMonthBars(finishes, today, format) : listYearBars(finishes, today);
  const values = bars.map(({ count }) => count);
  const index = touchedIndex ?? values.lastIndexOf(Math.max(...values));
  const undatedCount = finishes.filter(({ date }) => date === null).length;
  const describeBar = ({ name, count }: Bar) =>
    t('finishes.summary', { period: name, books: t('books', { count }) });

  return (
    <StatsCard
      title={t(unit === 'month' ? 'finishes.perMonth' : 'finishes.perYear')}
      note={undatedCount > 0 && t('finishes.undated', { count: undatedCount })}
    >
      <Text variant="label" color="accent">
        {describeBar(bars[index]!)}
      </Text>
      <BarChart
        values={values}
        height={84}
        highlightedIndex={index}
        onTouch={setTouchedIndex}
        summary={bars.map(describeBar).join('. ')}
      />
      <Row aria-hidden>
        {bars.map(({ name, axisLabel }) => (
          <Row key={name} fill justify="center">
            <Text variant="gridCaption" color="textMuted" align="center" style={styles.axisLabel}>
              {axisLabel}
            </Text>
          </Row>
        ))}
      </Row>
    </StatsCard>
  );
}

const styles = StyleSheet.create({ axisLabel: { width: 36, flexShrink: 0 } });
