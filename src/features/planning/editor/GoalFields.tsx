import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipRow,
  Column,
  FormField,
  ListGroup,
  ListRow,
  SegmentedControl,
  Sheet,
} from '@/components';
import { getLatestEndDate } from '@/domain/planning/readingDays';
import { countReadingDays, getDailyPace, type ScheduleDraft } from '@/domain/planning/schedule';
import type { CalendarDate } from '@/domain/records';
import { DateRow } from '@/features/common/PickerRow';
import { useSheet } from '@/features/common/useSheet';
import { useToday } from '@/runtime/hooks';

import { DaysOffPicker } from './DaysOffPicker';
import { getEndDate, type PlanValues } from './planForm';
import { usePlanValues } from './usePlanValues';

const MODES = ['endDate', 'pace'] as const;
const PRESETS = ['week', 'fortnight', 'month'] as const;

interface GoalFieldsProps {
  startDate: CalendarDate;
  schedule: ScheduleDraft | undefined;
}

/** The mode, the dates or pace, and the days off. */
export function GoalFields({ startDate, schedule }: GoalFieldsProps): ReactNode {
  const { t } = useTranslation('planning');
  const today = useToday();
  const daysOffSheet = useSheet();
  const { control, values, updateValues } = usePlanValues();
  const { mode, endRule } = values;
  const dayOffCount = values.excludedDates.filter((date) => date >= startDate).length;

  /** The new mode starts from the previewed schedule, so the plan does not jump. */
  function selectMode(selected: PlanValues['mode']): void {
    updateValues({ mode: selected });
    if (schedule && selected === 'pace') {
      updateValues({ dailyPace: String(Math.ceil(getDailyPace(schedule))) });
    } else if (schedule && mode === 'pace') {
      updateValues({ endRule: 'date', endDate: schedule.endDate });
    }
  }

  function selectDayCount(): void {
    const dayCount = schedule ? String(countReadingDays(schedule)) : values.dayCount;
    updateValues({ endRule: 'dayCount', dayCount });
  }

  return (
    <Column gap="md">
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`editor.modes.${value}`) }))}
        value={mode}
        onChange={selectMode}
      />
      {mode === 'endDate' && (
        <ChipRow>
          {PRESETS.map((preset) => (
            <Chip
              key={preset}
              label={t(`editor.presets.${preset}`)}
              isSelected={endRule === preset}
              onPress={() => updateValues({ endRule: preset })}
            />
          ))}
          <Chip
            label={t('editor.countDays')}
            isSelected={endRule === 'dayCount'}
            onPress={selectDayCount}
          />
        </ChipRow>
      )}
      {(mode === 'pace' || endRule === 'dayCount') && (
        <FormField
          key={mode}
          control={control}
          name={mode === 'pace' ? 'dailyPace' : 'dayCount'}
          label={mode === 'pace' ? t(`editor.dailyPace.${values.unit}`) : t('editor.dayCount')}
          keyboardType="number-pad"
          selectTextOnFocus
        />
      )}
      <ListGroup>
        <DateRow
          title={t('editor.start')}
          date={startDate}
          minimumDate={today}
          maximumDate={getLatestEndDate(today)}
          onChange={(date) => updateValues({ startDate: date })}
        />
        {mode === 'endDate' && (
          <DateRow
            title={t('editor.finishBy')}
            date={getEndDate(values, startDate)}
            minimumDate={today}
            maximumDate={getLatestEndDate(startDate)}
            onChange={(endDate) => updateValues({ endRule: 'date', endDate })}
          />
        )}
        <ListRow
          title={t('daysOff.title')}
          value={dayOffCount > 0 ? t('daysOff.count', { count: dayOffCount }) : t('daysOff.none')}
          onPress={daysOffSheet.open}
        />
      </ListGroup>
      <Sheet {...daysOffSheet.control} title={t('daysOff.title')}>
        <DaysOffPicker startDate={startDate} schedule={schedule} onDone={daysOffSheet.close} />
      </Sheet>
    </Column>
  );
}
