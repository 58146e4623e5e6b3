import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  IconButton,
  MonthGrid,
  Row,
  SegmentedControl,
  Text,
  Touchable,
} from '@/components';
import { addMonths, getMonthStart, getWeekday, listDates } from '@/domain/dates';
import { getLatestEndDate, updateExcludedDates } from '@/domain/planning/readingDays';
import type { ScheduleDraft } from '@/domain/planning/schedule';
import type { CalendarDate } from '@/domain/records';
import { useFormat } from '@/i18n/format';
import { createStyles, radii, sizes } from '@/theme';

import { usePlanText } from '../usePlanText';
import { usePlanValues } from './usePlanValues';

const MODES = ['single', 'range'] as const;

interface DaysOffPickerProps {
  startDate: CalendarDate;
  schedule: ScheduleDraft | undefined;
  onDone(): void;
}

export function DaysOffPicker({ startDate, schedule, onDone }: DaysOffPickerProps): ReactNode {
  const { t } = useTranslation(['planning', 'common']);
  const styles = useStyles();
  const format = useFormat();
  const { formatSummary } = usePlanText();
  const { values, updateValues } = usePlanValues();
  const { excludedDates, excludedWeekdays } = values;
  const [month, setMonth] = useState(getMonthStart(startDate));
  const [mode, setMode] = useState<(typeof MODES)[number]>('single');
  const [rangeStart, setRangeStart] = useState<CalendarDate | null>(null);
  const milestoneDates = new Set(schedule?.milestones.map(({ date }) => date));

  const setExcluded = (dates: CalendarDate[], isExcluded: boolean) =>
    updateValues({ excludedDates: updateExcludedDates(excludedDates, dates, isExcluded) });

  function selectDate(date: CalendarDate): void {
    if (mode === 'single') {
      setExcluded([date], !excludedDates.includes(date));
    } else if (rangeStart === null) {
      setRangeStart(date);
      setExcluded([date], true);
    } else {
      setExcluded([...listDates(rangeStart, date), ...listDates(date, rangeStart)], true);
      setRangeStart(null);
    }
  }

  function renderDay(date: CalendarDate): ReactNode {
    const isSelected = date >= startDate && excludedDates.includes(date);
    const isOff = isSelected || excludedWeekdays.includes(getWeekday(date));
    const isPlanned = milestoneDates.has(date);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={format.formatDate(date, 'long')}
        disabled={date < startDate}
        onPress={() => selectDate(date)}
        style={styles.target}
      >
        <Column style={[styles.day, isPlanned && styles.planned, isSelected && styles.selected]}>
          <Text
            variant="gridLabel"
            color={isSelected ? 'background' : isPlanned ? 'accent' : 'textMuted'}
            style={isOff && styles.offLabel}
          >
            {Number(date.slice(8))}
          </Text>
        </Column>
      </Touchable>
    );
  }

  const hint = mode === 'single' ? mode : rangeStart ? 'rangeEnd' : 'rangeStart';
  return (
    <>
      <Column gap="sm">
        <SegmentedControl
          options={MODES.map((value) => ({ value, label: t(`daysOff.modes.${value}`) }))}
          value={mode}
          onChange={(selected) => {
            setMode(selected);
            setRangeStart(null);
          }}
        />
        <Text variant="small" color="textMuted" align="center" aria-live="polite">
          {t(`daysOff.hints.${hint}`)}
        </Text>
      </Column>
      <Column style={styles.calendar}>
        <Row justify="space-between">
          <IconButton
            icon={ChevronLeft}
            label={t('daysOff.previousMonth')}
            disabled={month <= startDate}
            onPress={() => setMonth(addMonths(month, -1))}
          />
          <Text variant="heading">{format.formatDate(month, 'monthYear')}</Text>
          <IconButton
            icon={ChevronRight}
            label={t('daysOff.nextMonth')}
            disabled={addMonths(month, 1) > getLatestEndDate(startDate)}
            onPress={() => setMonth(addMonths(month, 1))}
          />
        </Row>
        <MonthGrid month={month} renderDay={renderDay} />
      </Column>
      {schedule && (
        <Text variant="bodyMedium" align="center">
          {formatSummary(schedule)}
        </Text>
      )}
      <Row gap="sm">
        <Button
          variant="secondary"
          label={t('common:actions.clear')}
          onPress={() => {
            setRangeStart(null);
            setExcluded(
              excludedDates.filter((date) => date >= startDate),
              false,
            );
          }}
        />
        <Button label={t('common:actions.done')} onPress={onDone} style={styles.done} />
      </Row>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  // The height of six weeks, so that the month buttons stay put from month to month.
  calendar: { minHeight: 7 * sizes.touchTarget + 28 },
  target: { height: sizes.touchTarget, padding: 2 },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.field },
  planned: { backgroundColor: colors.accentTint },
  selected: { backgroundColor: colors.text },
  offLabel: { textDecorationLine: 'line-through' },
  done: { flex: 1 },
}));
