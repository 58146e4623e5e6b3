import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { DateTimePickerProps } from '../core';

export function DateTimePicker({ value, ...props }: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <DateTimePickerModal
      {...props}
      date={value}
      cancelTextIOS={t('actions.cancel')}
      confirmTextIOS={t('actions.done')}
    />
  );
}
