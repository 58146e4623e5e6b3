import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, StatTile, Text } from '@/components';
import type { Finish, PeriodSummary } from '@/domain/stats/summary';
import { useFormat } from '@/i18n/format';

export function PeriodTiles({
  summary,
  dayCount,
}: {
  summary: PeriodSummary;
  dayCount: number;
}): ReactNode {
  const { t } = useTranslation('stats');
  const { formatNumber } = useFormat();
  return (
    <Row gap="sm" align="stretch">
      <StatTile value={formatNumber(summary.pageCount)} label={t('tiles.pages')} />
      <StatTile
        value={formatNumber(Math.round(summary.pageCount / dayCount))}
        label={t('tiles.perDay')}
      />
      <StatTile value={formatNumber(summary.finishes.length)} label={t('tiles.finished')} />
    </Row>
  );
}

export function AllTimeTiles({ finishes }: { finishes: Finish[] }): ReactNode {
  const { t } = useTranslation('stats');
  const { formatNumber } = useFormat();
  const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
  const pageCounts = finishes.flatMap(({ book }) => book.pageCount ?? []);
  const ratings = [...new Set(finishes.map(({ book }) => book))].flatMap(
    (book) => book.rating ?? [],
  );
  const unknownCount = finishes.length - pageCounts.length;
  const unknown = t('tiles.unknown');
  return (
    <>
      <Row gap="sm" align="stretch">
        <StatTile value={formatNumber(finishes.length)} label={t('tiles.finished')} />
        <StatTile
          value={pageCounts.length > 0 ? formatNumber(sum(pageCounts)) : unknown}
          label={t('tiles.booksPages')}
        />
        <StatTile
          value={
            ratings.length > 0
              ? formatNumber(Math.round((10 * sum(ratings)) / ratings.length) / 10)
              : unknown
          }
          label={t('tiles.rating')}
        />
      </Row>
      {unknownCount > 0 && (
        <Text variant="small" color="textMuted">
          {t('finishes.unknownLength', { count: unknownCount })}
        </Text>
      )}
    </>
  );
}

interface HabitTilesProps {
  currentStreak: number;
  longestStreak: number;
  milestones: PeriodSummary['milestones'];
}

export function HabitTiles({
  currentStreak,
  longestStreak,
  milestones,
}: HabitTilesProps): ReactNode {
  const { t } = useTranslation('stats');
  const { formatNumber, formatAmount } = useFormat();
  const { metCount, totalCount } = milestones;
  return (
    <Row gap="sm" align="stretch">
      <StatTile value={formatNumber(currentStreak)} label={t('streak.current')} />
      <StatTile value={formatNumber(longestStreak)} label={t('streak.longest')} />
      <StatTile
        value={
          totalCount > 0
            ? formatAmount(Math.round((100 * metCount) / totalCount), 'percent')
            : t('tiles.unknown')
        }
        label={t('milestonesMet')}
      />
    </Row>
  );
}
