import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';
import { countDaysBetween } from '@/domain/dates';
import { forecastFinish } from '@/domain/planning/forecast';
import type { BookRecords } from '@/domain/planning/replan';
import type { CalendarDate } from '@/domain/records';
import { useToday } from '@/runtime/hooks';

import { usePlanText } from '../usePlanText';

interface ForecastRowProps {
  records: BookRecords;
  /** The plan's end date, which the forecast is compared with. */
  endDate: CalendarDate | undefined;
}

export function ForecastRow({ records, endDate }: ForecastRowProps): ReactNode {
  const { t } = useTranslation('planning');
  const { formatDay, formatPace } = usePlanText();
  const forecast = forecastFinish(records, useToday());
  if (!forecast) {
    return null;
  }
  const { dailyPace, finishDate } = forecast;
  const roundedPace = dailyPace < 1 ? 1 / Math.round(1 / dailyPace) : Math.round(dailyPace);
  const sentences: string[] = [
    t('tab.forecast', { pace: formatPace(roundedPace, records.book.progress.unit) }),
  ];
  if (endDate) {
    const delay = countDaysBetween(endDate, finishDate);
    const key = delay > 0 ? 'tab.forecastLate' : 'tab.forecastEarly';
    sentences.push(delay === 0 ? t('tab.forecastOnTime') : t(key, { count: Math.abs(delay) }));
  }
  return (
    <ListGroup>
      <ListRow
        icon={TrendingUp}
        tone="info"
        title={t('tab.forecastTitle', { date: formatDay(finishDate) })}
        subtitle={sentences.join(' ')}
      />
    </ListGroup>
  );
}
