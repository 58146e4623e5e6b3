import ChartColumn from 'lucide-react-native/icons/chart-column';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BackHeader,
  Button,
  EmptyState,
  Screen,
  ScrollContent,
  SegmentedControl,
} from '@/components';
import { listDates } from '@/domain/dates';
import { computeStats, getPeriodStart, type Period, PERIODS } from '@/domain/stats/computeStats';
import { FinishesCard } from '@/features/stats/FinishesCard';
import { HeatmapCard } from '@/features/stats/HeatmapCard';
import { PagesPerDayCard } from '@/features/stats/PagesPerDayCard';
import { TopAuthorsCard, TopGenresCard } from '@/features/stats/RankingCards';
import { AllTimeTiles, HabitTiles, PeriodTiles } from '@/features/stats/StatTiles';
import { YearlyGoal } from '@/features/stats/YearlyGoal';
import { useLibrary, useToday } from '@/runtime/hooks';
import type { ScreenProps } from '@/screens/ScreenProps';

export function StatsScreen({ navigation }: ScreenProps<'Stats'>): ReactNode {
  const { t } = useTranslation('stats');
  const today = useToday();
  const data = useLibrary((state) => state);
  const { summaries, ...streaks } = useMemo(() => computeStats(data, today), [data, today]);
  // An imported library has finish dates but no logs, so it opens on all time.
  const [period, setPeriod] = useState<Period>(
    PERIODS.find((name) => summaries[name].pageCount > 0) ?? 'all',
  );
  const summary = summaries[period];
  const { finishes } = summaries.all;
  const hasLogs = data.logsByBookId.size > 0;

  return (
    <Screen header={<BackHeader title={t('title')} />}>
      {!hasLogs && finishes.length === 0 ? (
        <ScrollContent>
          <EmptyState icon={ChartColumn} title={t('empty.title')} message={t('empty.message')}>
            <Button label={t('empty.action')} onPress={() => navigation.navigate('Import')} />
          </EmptyState>
          <YearlyGoal finishes={finishes} />
        </ScrollContent>
      ) : (
        <ScrollContent>
          <SegmentedControl
            options={PERIODS.map((value) => ({
              value,
              label: t(value === 'all' ? 'periods.all' : 'periods.days', { value }),
            }))}
            value={period}
            onChange={setPeriod}
          />
          {period === 'all' ? (
            <>
              <AllTimeTiles finishes={finishes} />
              <FinishesCard key="year" finishes={finishes} unit="year" />
            </>
          ) : (
            <>
              <PeriodTiles summary={summary} dayCount={period} />
              <PagesPerDayCard
                key={period}
                dates={listDates(getPeriodStart(period, today), today)}
                summary={summary}
              />
            </>
          )}
          {hasLogs && <HabitTiles {...streaks} milestones={summary.milestones} />}
          {summary.books.length > 0 && (
            <>
              <TopGenresCard books={summary.books} />
              <TopAuthorsCard books={summary.books} />
            </>
          )}
          <FinishesCard
            finishes={period === 'all' ? summaries[365].finishes : finishes}
            unit="month"
          />
          <HeatmapCard year={summaries[365]} />
          <YearlyGoal finishes={finishes} />
        </ScrollContent>
      )}
    </Screen>
  );
}
