import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, ProgressBar, Row, Text } from '@/components';
import { listMilestones } from '@/domain/planning/milestones';
import type { BookRecords } from '@/domain/planning/replan';
import type { PlanStatus } from '@/domain/planning/status';
import { hasLoggedReading } from '@/domain/progress/logs';
import { useFormat } from '@/i18n/format';
import { useToday } from '@/runtime/hooks';

import { PlanStatusBadge } from '../PlanStatusBadge';
import { usePlanText } from '../usePlanText';
import { ForecastNote } from './ForecastNote';
import { ProgressChart } from './ProgressChart';

/** The chart's text summary. */
function useSummary({ book, plan }: BookRecords, status: PlanStatus | null): string {
  const { t } = useTranslation('planning', { keyPrefix: 'tab.summaries' });
  const format = useFormat();
  const today = useToday();
  const { formatDay } = usePlanText();
  const { unit, current } = book.progress;
  const remaining = (book.progress.total ?? current) - current;

  if (remaining <= 0) {
    return t('complete');
  }
  if (!status) {
    return t('unplanned', { amount: format.formatAmount(remaining, unit) });
  }
  const { state, schedule, todayMilestone, nextMilestone } = status;
  const date = formatDay(nextMilestone?.date ?? schedule.endDate);
  if (state === 'behind') {
    return t(state, { amount: format.formatAmount(status.behindAmount, unit) });
  }
  if (state !== 'onTrack') {
    return t(state, { date, count: status.aheadDayCount });
  }
  if (todayMilestone && todayMilestone.targetValue > current) {
    return t('today', { amount: format.formatAmount(todayMilestone.targetValue - current, unit) });
  }
  const isTodayDone = listMilestones(book, plan, today).some((entry) => entry.date === today);
  return t(isTodayDone ? 'todayDone' : 'restDay', { date });
}

interface ProgressCardProps {
  records: BookRecords;
  status: PlanStatus | null;
}

export function ProgressCard({ records, status }: ProgressCardProps): ReactNode {
  const { t } = useTranslation('planning');
  const format = useFormat();
  const { book, logs } = records;
  const summary = useSummary(records, status);
  const { unit, total, current } = book.progress;
  if (total === null) {
    return null;
  }
  const isPercent = unit === 'percent';

  return (
    <Card>
      <Row wrap gap="sm" justify="space-between">
        <Text variant="title">
          {isPercent ? format.formatAmount(current, unit) : format.formatNumber(current)}{' '}
          <Text variant="small" color="textMuted" style={styles.total}>
            {isPercent
              ? t('tab.percentRead')
              : t('tab.ofTotal', { amount: format.formatAmount(total, unit) })}
          </Text>
        </Text>
        <PlanStatusBadge book={book} />
      </Row>
      {status || hasLoggedReading(book, logs) ? (
        <ProgressChart records={records} total={total} summary={summary} />
      ) : (
        <ProgressBar fraction={current / total} label={t('tab.progressLabel')} />
      )}
      {book.status !== 'finished' && (
        <Column gap="xs">
          <Text variant="label">{summary}</Text>
          {!book.isPaused && <ForecastNote records={records} endDate={status?.schedule.endDate} />}
        </Column>
      )}
    </Card>
  );
}

// Nested text inherits the tight letter spacing of the title.
const styles = StyleSheet.create({ total: { letterSpacing: 0 } });
