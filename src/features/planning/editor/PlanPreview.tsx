import Layers from 'lucide-react-native/icons/layers';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, Column, ListGroup, Row, SwitchRow, Text } from '@/components';
import { getCombinedLoad } from '@/domain/planning/dailyLoad';
import {
  countSpareDays,
  getDailyPace,
  getFinishDate,
  listMilestoneRanges,
  type ScheduleDraft,
} from '@/domain/planning/schedule';
import type { Book } from '@/domain/records';
import { useFormat } from '@/i18n/format';
import { useToday } from '@/runtime/hooks';
import { createStyles, spacing } from '@/theme';

import { usePlannedBooks } from '../usePlannedBooks';
import { usePlanText } from '../usePlanText';
import { DayBars } from './DayBars';
import { usePlanValues } from './usePlanValues';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 30;

interface PlanPreviewProps {
  book: Book;
  schedule: ScheduleDraft;
}

function CombinedLoadBanner({ book, schedule }: PlanPreviewProps): ReactNode {
  const { t } = useTranslation('planning');
  const { formatAmount } = useFormat();
  const { formatDay } = usePlanText();
  const progress = { unit: schedule.unit, total: schedule.total, current: schedule.startValue };
  const load = getCombinedLoad({ ...book, progress }, schedule, usePlannedBooks());
  if (!load) {
    return null;
  }
  const { otherBookCount, uncountedBookCount, averagePageCount, peak } = load;
  const sentences = [
    t('preview.load', { amount: formatAmount(averagePageCount, 'pages') }),
    peak.pageCount > averagePageCount &&
      t('preview.loadPeak', {
        date: formatDay(peak.date),
        amount: formatAmount(peak.pageCount, 'pages'),
      }),
    uncountedBookCount > 0 && t('preview.loadUncounted', { count: uncountedBookCount }),
  ];
  return (
    <Banner
      icon={Layers}
      title={t('preview.loadTitle', { count: otherBookCount })}
      message={peak.pageCount > 0 ? sentences.filter(Boolean).join(' ') : t('preview.loadOverlap')}
    />
  );
}

export function PlanPreview({ book, schedule }: PlanPreviewProps): ReactNode {
  const { t } = useTranslation('planning');
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const { formatDay, formatPace, formatRange } = usePlanText();
  const { updateValues } = usePlanValues();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const ranges = listMilestoneRanges(schedule);
  const spareDayCount = countSpareDays(schedule);
  const setEven = (isEven: boolean) => updateValues({ distribution: isEven ? 'even' : 'fixed' });

  return (
    <>
      <Card>
        <Column aria-live="polite">
          <Text variant="title">{formatPace(getDailyPace(schedule), schedule.unit)}</Text>
          <Text variant="small" color="textMuted">
            {t('preview.details', {
              count: ranges.length,
              date: formatDay(getFinishDate(schedule)),
            })}
          </Text>
        </Column>
        {spareDayCount > 0 && (
          <Banner
            message={t('preview.early', { count: spareDayCount })}
            action={{ label: t('spreadEvenly'), onPress: () => setEven(true) }}
          />
        )}
        <DayBars ranges={ranges} />
        <Column gap="md" style={styles.ranges}>
          {ranges.slice(0, rowCount).map((range) => (
            <Row key={range.date} accessible wrap justify="space-between">
              <Text>{format.formatRelativeDate(range.date, today)}</Text>
              <Text variant="small" color="textMuted">
                {formatRange(range, schedule.unit)}
              </Text>
            </Row>
          ))}
        </Column>
        {ranges.length > rowCount && (
          <Button
            isCompact
            variant="link"
            label={t('preview.showMore')}
            onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
            style={styles.showMore}
          />
        )}
      </Card>
      <CombinedLoadBanner book={book} schedule={schedule} />
      {schedule.mode === 'endDate' && (
        <ListGroup>
          <SwitchRow
            title={t('spreadEvenly')}
            subtitle={t('spreadEvenlyHint')}
            isOn={schedule.distribution === 'even'}
            onChange={setEven}
          />
        </ListGroup>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  ranges: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  showMore: { marginVertical: -spacing.sm },
}));
