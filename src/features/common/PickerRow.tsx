import { type ReactNode, useState } from 'react';

import { ListRow, type ListRowProps } from '@/components';
import { getLocalDate, getLocalInstant, getLocalTime } from '@/domain/dates';
import type { CalendarDate, TimeOfDay } from '@/domain/records';
import { useFormat } from '@/i18n/format';
import type { DateTimePickerProps } from '@/platform/core';
import { useServices, useToday } from '@/runtime/hooks';

type RowProps = Omit<ListRowProps, 'value' | 'onPress'> & {
  /** Shown while the value is null. */
  placeholder?: string;
};

function PickerRow(props: {
  row: ListRowProps;
  picker: Omit<DateTimePickerProps, 'isVisible' | 'onCancel'>;
}): ReactNode {
  const { DateTimePicker } = useServices();
  const [isVisible, setVisible] = useState(false);
  return (
    <>
      <ListRow {...props.row} onPress={() => setVisible(true)} />
      <DateTimePicker
        {...props.picker}
        isVisible={isVisible}
        onCancel={() => setVisible(false)}
        onConfirm={(value) => {
          setVisible(false);
          props.picker.onConfirm(value);
        }}
      />
    </>
  );
}

interface DateRowProps extends RowProps {
  date: CalendarDate | null;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onChange(date: CalendarDate): unknown;
}

/** A row that opens the system's date picker. */
export function DateRow(props: DateRowProps): ReactNode {
  const { date, minimumDate, maximumDate, placeholder, onChange, ...row } = props;
  const format = useFormat();
  const today = useToday();
  return (
    <PickerRow
      row={{ ...row, value: date ? format.formatRelativeDate(date, today) : placeholder }}
      picker={{
        mode: 'date',
        value: getLocalInstant(date ?? today, '12:00'),
        minimumDate: minimumDate ? getLocalInstant(minimumDate) : undefined,
        maximumDate: maximumDate ? getLocalInstant(maximumDate, '23:59') : undefined,
        onConfirm: (value) => onChange(getLocalDate(value)),
      }}
    />
  );
}

interface TimeRowProps extends RowProps {
  time: TimeOfDay | null;
  onChange(time: TimeOfDay): unknown;
}

/** A row that opens the system's time picker. */
export function TimeRow({ time, placeholder, onChange, ...row }: TimeRowProps): ReactNode {
  const format = useFormat();
  const today = useToday();
  return (
    <PickerRow
      row={{ ...row, value: time ? format.formatTime(time) : placeholder }}
      picker={{
        mode: 'time',
        value: getLocalInstant(today, time ?? '09:00'),
        onConfirm: (value) => onChange(getLocalTime(value)),
      }}
    />
  );
}
