import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { DateTimePickerProps } from '../core';

export function DateTimePicker({ value, ...props }: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  // On iOS the wheel shows the nearest allowed date, but an untouched wheel confirms `date` as it is.
  const minimumTime = props.minimumDate?.getTime() ?? -Infinity;
  const maximumTime = props.maximumDate?.getTime() ?? Infinity;
  const date = new Date(Math.min(Math.max(value.getTime(), minimumTime), maximumTime));
  return (
    <DateTimePickerModal
      {...props}
      date={date}
      cancelTextIOS={t('actions.cancel')}
      confirmTextIOS={t('actions.done')}
    />
  );
}
