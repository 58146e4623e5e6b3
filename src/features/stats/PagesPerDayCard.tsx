import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Text, useIsLargeText } from '@/components';
import type { CalendarDate } from '@/domain/records';
import type { PeriodSummary } from '@/domain/stats/summary';
import { useFormat } from '@/i18n/format';

import { BarChart } from './BarChart';
import { StatsCard } from './StatsCard';

export function PagesPerDayCard({
  dates,
  summary,
}: {
  dates: CalendarDate[];
  summary: PeriodSummary;
}): ReactNode {
  const { t } = useTranslation('stats');
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const values = dates.map((date) => summary.pagesByDate.get(date) ?? 0);
  const best = Math.max(...values);
  const index = touchedIndex ?? values.lastIndexOf(best);
  const formatPages = (count: number) => format.formatAmount(count, 'pages');
  const edgeStyle = dates.length > 31 ? 'withYear' : 'dayMonth';
  const count = summary.uncountedBookCount;

  if (best === 0) {
    const note = count > 0 ? t('pagesPerDay.uncounted', { count }) : t('pagesPerDay.empty');
    return <StatsCard title={t('pagesPerDay.title')} note={note} />;
  }
  return (
    <StatsCard
      title={t('pagesPerDay.title')}
      readout={t('pagesPerDay.readout', {
        date: format.formatDate(dates[index]!, 'dayMonth'),
        pages: formatPages(values[index]!),
      })}
      note={count > 0 && t('pagesPerDay.uncounted', { count })}
    >
      <BarChart
        values={values}
        height={124}
        highlightedIndex={index}
        onTouch={setTouchedIndex}
        summary={t('pagesPerDay.summary', {
          pages: formatPages(summary.pageCount),
          dayCount: dates.length,
          best: formatPages(best),
        })}
      />
      <Row wrap aria-hidden justify="space-between">
        <Text variant="caption">{format.formatDate(dates[0]!, edgeStyle)}</Text>
        {edgeStyle === 'dayMonth' && !isLargeText && (
          <Text variant="caption">
            {t('pagesPerDay.best', { value: format.formatNumber(best) })}
          </Text>
        )}
        <Text variant="caption">{format.formatDate(dates.at(-1)!, edgeStyle)}</Text>
      </Row>
    </StatsCard>
  );
}
