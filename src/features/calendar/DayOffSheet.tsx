import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ListGroup,
  ListRow,
  Sheet,
  type SheetControl,
  SwitchRow,
  Text,
  useToast,
} from '@/components';
import { getWeekday } from '@/domain/dates';
import { previewDateExcluded, setDateExcluded } from '@/domain/planning/exclusions';
import type { PlannedBook } from '@/domain/planning/replan';
import type { CalendarDate } from '@/domain/records';
import { useUndoableCommit } from '@/features/progress/useUndoableCommit';
import { useFormat } from '@/i18n/format';
import { useAccount, useToday } from '@/runtime/hooks';

interface DayOffSheetProps extends SheetControl {
  date: CalendarDate;
  /** The books whose plans run on `date`. */
  plannedBooks: PlannedBook[];
}

/** Excludes a date from a plan, or restores it. */
export function DayOffSheet({ date, plannedBooks, ...sheet }: DayOffSheetProps): ReactNode {
  const { t } = useTranslation(['calendar', 'planning']);
  const format = useFormat();
  const today = useToday();
  const commit = useUndoableCommit();
  const showToast = useToast();
  const { store } = useAccount().library;
  const weekday = getWeekday(date);

  function setExcluded({ book }: PlannedBook, isExcluded: boolean): void {
    const error = previewDateExcluded(store.getState(), book.id, date, isExcluded, today)?.error;
    if (error) {
      showToast({ message: t(`planning:errors.${error}`), isError: true });
      return;
    }
    const message = t(isExcluded ? 'dayOff.excluded' : 'dayOff.restored', { title: book.title });
    void commit(setDateExcluded(book.id, date, isExcluded), message);
  }

  return (
    <Sheet {...sheet} title={format.formatDate(date, 'long')}>
      <Text color="textMuted">{t('dayOff.message')}</Text>
      <ListGroup>
        {plannedBooks.map((planned) => {
          const { id, title } = planned.book;
          const { excludedWeekdays, excludedDates } = planned.status.schedule;
          if (excludedWeekdays.includes(weekday)) {
            const subtitle = t('dayOff.weekday', {
              weekday: format.formatWeekday(weekday, 'long'),
            });
            return <ListRow key={id} title={title} subtitle={subtitle} />;
          }
          const isReadingDay = !excludedDates.includes(date);
          return (
            <SwitchRow
              key={id}
              title={title}
              subtitle={t(isReadingDay ? 'dayOff.reading' : 'dayOff.off')}
              isOn={isReadingDay}
              onChange={(isOn) => setExcluded(planned, !isOn)}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
