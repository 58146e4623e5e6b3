import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row, Text } from '@/components';
import { countDaysBetween } from '@/domain/dates';
import { forecastFinish } from '@/domain/planning/forecast';
import type { BookRecords } from '@/domain/planning/replan';
import type { CalendarDate } from '@/domain/records';
import { useToday } from '@/runtime/hooks';
import { useTheme } from '@/theme';

import { usePlanText } from '../usePlanText';

interface ForecastNoteProps {
  records: BookRecords;
  /** The plan's end date, which the forecast is compared with. */
  endDate: CalendarDate | undefined;
}

export function ForecastNote({ records, endDate }: ForecastNoteProps): ReactNode {
  const { t } = useTranslation('planning');
  const { formatDay, formatPace } = usePlanText();
  const { colors } = useTheme();
  const forecast = forecastFinish(records, useToday());
  if (!forecast) {
    return null;
  }
  const { dailyPace, finishDate } = forecast;
  const roundedPace = dailyPace < 1 ? 1 / Math.round(1 / dailyPace) : Math.round(dailyPace);
  const pace = formatPace(roundedPace, records.book.progress.unit);
  const delay = endDate ? countDaysBetween(endDate, finishDate) : 0;
  const comparison = delay === 0 ? 'plain' : delay > 0 ? 'late' : 'early';
  return (
    <Row gap="sm" align="flex-start">
      <TrendingUp size={16} color={colors.info} />
      <Text variant="small" color="textMuted" style={styles.text}>
        {t(`tab.forecast.${comparison}`, {
          pace,
          date: formatDay(finishDate),
          count: Math.abs(delay),
        })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
